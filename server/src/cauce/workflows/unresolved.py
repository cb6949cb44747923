"""Pending movements whose outcome a partner owes, and which only the operator can otherwise end."""

from collections.abc import Callable, Mapping

from sqlalchemy import bindparam, select

from cauce.bills.payments import end_payment_hold
from cauce.database import Transaction
from cauce.errors import CauceError
from cauce.ledger.accounts import LockedAccount, lock_account
from cauce.ledger.details import MovementDetails, update_details
from cauce.ledger.history import get_movement
from cauce.ledger.models import MovementType, holds, movements
from cauce.ledger.schemas import Movement
from cauce.withdrawals.atm_orders import settle_atm_order

# Takes the movement id and the cents that were delivered; 0 releases the whole hold.
Settler = Callable[[Transaction, LockedAccount, str, int], None]

SETTLERS: Mapping[MovementType, Settler] = {
    MovementType.ATM_WITHDRAWAL: settle_atm_order,
    MovementType.BILL_PAYMENT: end_payment_hold,
}

_SELECT_UNRESOLVED = (
    select(movements.c.id, movements.c.account_id, movements.c.type)
    .join_from(holds, movements)
    .where(holds.c.expires_at.is_(None), movements.c.type.in_(SETTLERS))
)
_SELECT_OLDEST_FIRST = _SELECT_UNRESOLVED.order_by(movements.c.created_at)
_SELECT_BY_FOLIO = _SELECT_UNRESOLVED.where(movements.c.folio == bindparam("folio"))


def list_unresolved_movements(transaction: Transaction) -> list[Movement]:
    rows = transaction.execute(_SELECT_OLDEST_FIRST).all()
    return [get_movement(transaction, row.account_id, row.id) for row in rows]


def settle_movement(
    transaction: Transaction,
    folio: str,
    delivered_cents: int,
    confirmation_number: str | None = None,
) -> Movement:
    parameters = {"folio": folio.strip().upper()}
    if row := transaction.execute(_SELECT_BY_FOLIO, parameters).first():
        account = lock_account(transaction, row.account_id)
        # The partner's report may have arrived while this transaction waited for the lock.
        if transaction.execute(_SELECT_BY_FOLIO, parameters).first():
            if confirmation_number:
                details = MovementDetails(confirmation_number=confirmation_number)
                update_details(transaction, row.id, details)
            SETTLERS[row.type](transaction, account, row.id, delivered_cents)
            return get_movement(transaction, account.id, row.id)
    raise CauceError(f"no unresolved movement has folio {folio!r}")
