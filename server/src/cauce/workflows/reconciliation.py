"""The invariants between the ledger and each feature's records."""

from collections.abc import Iterator

from sqlalchemy import Executable, Table, func, or_, select

from cauce.benefits.models import DepositStatus, benefit_deposits
from cauce.bills.models import bill_payments
from cauce.cards.models import card_authorizations
from cauce.database import Transaction
from cauce.gift_cards.reconciliation import GIFT_CARD_CHECKS
from cauce.ledger.models import MovementStatus, MovementType, ledger_entries, movements, refunds
from cauce.ledger.reconciliation import find_violations
from cauce.payments.models import StoreQrStatus, store_payments, store_qr_codes
from cauce.users.models import users
from cauce.withdrawals.models import atm_sessions, withdrawal_tokens

_deposits = benefit_deposits.c
_entries = ledger_entries.c
_IS_COLLECTED = _deposits.status == DepositStatus.COLLECTED
_DEPOSIT_TOTALS = (
    select(_deposits.movement_id, func.sum(_deposits.amount_cents).label("total_cents"))
    .where(_IS_COLLECTED)
    .group_by(_deposits.movement_id)
    .subquery()
)
_DEPOSITED_CENTS = func.coalesce(_DEPOSIT_TOTALS.c.total_cents, 0)
_QR_PAYMENT_COUNT = func.count(store_payments.c.movement_id)


def _select_misdirected_entries(table: Table, column_name: str, kind: str) -> Executable:
    """Find payments and refunds posted to another `kind` of account than `table` names."""
    expected_account = f"{kind}:" + table.c[column_name]
    payment_id = func.coalesce(refunds.c.original_movement_id, _entries.movement_id)
    return (
        select(movements.c.account_id, movements.c.id, _entries.external_account, expected_account)
        .join_from(ledger_entries, movements)
        .outerjoin(refunds, refunds.c.movement_id == _entries.movement_id)
        .join(table, table.c.movement_id == payment_id)
        .where(
            _entries.external_account.startswith(f"{kind}:"),
            _entries.external_account != expected_account,
        )
    )


_FEATURE_CHECKS: dict[str, Executable] = {
    "account {}: movement {} took {} cents from a program, but its collected deposits total {}": (
        select(movements.c.account_id, movements.c.id, -_entries.amount_cents, _DEPOSITED_CENTS)
        .join_from(ledger_entries, movements)
        .outerjoin(_DEPOSIT_TOTALS, _DEPOSIT_TOTALS.c.movement_id == movements.c.id)
        .where(
            _entries.external_account.startswith("program:"),
            _entries.amount_cents + _DEPOSITED_CENTS != 0,
        )
    ),
    "account {}: deposit {} has status {}, which its movement {} does not match": (
        select(
            func.coalesce(users.c.id, _deposits.curp),
            _deposits.id,
            _deposits.status,
            _deposits.movement_id,
        )
        .outerjoin_from(benefit_deposits, users, users.c.curp == _deposits.curp)
        .outerjoin(
            movements,
            (movements.c.id == _deposits.movement_id)
            & (movements.c.account_id == users.c.id)
            & (movements.c.type == MovementType.BENEFIT),
        )
        .where(
            or_(
                _IS_COLLECTED & movements.c.id.is_(None),
                ~_IS_COLLECTED & _deposits.movement_id.is_not(None),
            )
        )
    ),
    "account {}: pending bill payment {} is not scheduled for another attempt": (
        select(movements.c.account_id, movements.c.id)
        .join_from(bill_payments, movements)
        .where(
            movements.c.status == MovementStatus.PENDING, bill_payments.c.next_attempt_at.is_(None)
        )
    ),
    "account partner:{}: single-use QR code {} has status {} and {} payments": (
        select(
            store_qr_codes.c.chain_id,
            store_qr_codes.c.id,
            store_qr_codes.c.status,
            _QR_PAYMENT_COUNT,
        )
        .outerjoin_from(store_qr_codes, store_payments)
        .where(store_qr_codes.c.amount_cents.is_not(None))
        .group_by(store_qr_codes.c.id)
        .having(
            or_(
                (store_qr_codes.c.status == StoreQrStatus.PAID) & (_QR_PAYMENT_COUNT != 1),
                (store_qr_codes.c.status != StoreQrStatus.PAID) & (_QR_PAYMENT_COUNT != 0),
            )
        )
    ),
    **{
        f"account {{}}: movement {{}} was posted to {{}}, but {table.name} names {{}}": (
            _select_misdirected_entries(table, column_name, kind)
        )
        for table, column_name, kind in (
            (withdrawal_tokens, "chain_id", "partner"),
            (atm_sessions, "partner_id", "partner"),
            (store_payments, "chain_id", "partner"),
            (card_authorizations, "partner_id", "partner"),
            (bill_payments, "biller_id", "biller"),
        )
    },
    **GIFT_CARD_CHECKS,
}


def find_all_violations(transaction: Transaction) -> Iterator[str]:
    yield from find_violations(transaction)
    yield from find_violations(transaction, _FEATURE_CHECKS)
