"""The ledger's invariants, as queries for the rows that break them."""

from collections.abc import Iterator, Mapping

from sqlalchemy import BigInteger, Executable, case, cast, func, select

from cauce.database import Transaction
from cauce.ledger.accounts import HELD_CENTS
from cauce.ledger.models import (
    CREDIT_TYPES,
    MovementStatus,
    MovementType,
    accounts,
    holds,
    ledger_entries,
    movements,
    refunds,
)
from cauce.ledger.postings import FEE_ACCOUNT

_ENTRY_TOTAL = func.coalesce(func.sum(ledger_entries.c.amount_cents), 0)
_MOVEMENT_TOTAL = movements.c.amount_cents + movements.c.fee_cents
_EXPECTED_ENTRY_TOTAL = case(
    (movements.c.status.in_([MovementStatus.PENDING, MovementStatus.FAILED]), 0),
    (movements.c.type.in_(CREDIT_TYPES), _MOVEMENT_TOTAL),
    else_=-_MOVEMENT_TOTAL,
)
_EXPECTED_HELD_CENTS = case(
    (movements.c.status == MovementStatus.PENDING, _MOVEMENT_TOTAL), else_=0
)
_MOVEMENT_HELD_CENTS = func.coalesce(holds.c.amount_cents, 0)
_ACCOUNT_TOTALS = (
    select(ledger_entries.c.account_id, _ENTRY_TOTAL.label("total_cents"))
    .group_by(ledger_entries.c.account_id)
    .subquery()
)
_ACCOUNT_ENTRY_TOTAL = func.coalesce(_ACCOUNT_TOTALS.c.total_cents, 0)

_REFUND_TOTALS = (
    select(refunds.c.original_movement_id, func.sum(movements.c.amount_cents).label("total_cents"))
    .join(movements, movements.c.id == refunds.c.movement_id)
    .group_by(refunds.c.original_movement_id)
    .subquery()
)
_REFUNDED_CENTS = func.coalesce(_REFUND_TOTALS.c.total_cents, 0)
# The figure that limits further refunds.
_RECORDED_REFUND_CENTS = func.coalesce(
    cast(movements.c.details["refunded_cents"].as_string(), BigInteger), 0
)
_ORIGINALS = movements.alias("originals")

# Each message is formatted with the columns of its query.
_CHECKS: dict[str, Executable] = {
    "account {}: posting {}: entries sum to {} cents, expected 0": (
        select(func.min(movements.c.account_id), ledger_entries.c.posting_id, _ENTRY_TOTAL)
        .outerjoin_from(ledger_entries, movements)
        .group_by(ledger_entries.c.posting_id)
        .having(_ENTRY_TOTAL != 0)
    ),
    "account {}: balance is {} cents, but its entries sum to {}": (
        select(accounts.c.id, accounts.c.balance_cents, _ACCOUNT_ENTRY_TOTAL)
        .outerjoin(_ACCOUNT_TOTALS, _ACCOUNT_TOTALS.c.account_id == accounts.c.id)
        .where(accounts.c.balance_cents != _ACCOUNT_ENTRY_TOTAL)
    ),
    "account {}: balance is {} cents, less than its active holds of {}": (
        select(accounts.c.id, accounts.c.balance_cents, HELD_CENTS).where(
            accounts.c.balance_cents < HELD_CENTS
        )
    ),
    "account {}: entries of movement {} sum to {} cents, expected {}": (
        select(movements.c.account_id, movements.c.id, _ENTRY_TOTAL, _EXPECTED_ENTRY_TOTAL)
        .outerjoin(
            ledger_entries,
            (ledger_entries.c.movement_id == movements.c.id)
            & (ledger_entries.c.account_id == movements.c.account_id),
        )
        .group_by(movements.c.id)
        .having(_ENTRY_TOTAL != _EXPECTED_ENTRY_TOTAL)
    ),
    "account {}: movement {}: refunds total {} of its {} cents, and its status is {}": (
        select(
            movements.c.account_id,
            movements.c.id,
            _REFUNDED_CENTS,
            _MOVEMENT_TOTAL,
            movements.c.status,
        )
        .outerjoin(_REFUND_TOTALS, _REFUND_TOTALS.c.original_movement_id == movements.c.id)
        .where(
            case(
                (movements.c.status == MovementStatus.REVERSED, _REFUNDED_CENTS != _MOVEMENT_TOTAL),
                (
                    movements.c.status == MovementStatus.COMPLETED,
                    _REFUNDED_CENTS >= _MOVEMENT_TOTAL,
                ),
                else_=_REFUNDED_CENTS != 0,
            )
        )
    ),
    "account {}: movement {} holds {} cents, expected {}": (
        select(movements.c.account_id, movements.c.id, _MOVEMENT_HELD_CENTS, _EXPECTED_HELD_CENTS)
        .outerjoin(
            holds,
            (holds.c.movement_id == movements.c.id)
            & (holds.c.account_id == movements.c.account_id),
        )
        .where(_MOVEMENT_HELD_CENTS != _EXPECTED_HELD_CENTS)
    ),
    "account {}: has an entry of movement {}, which belongs to account {}": (
        select(ledger_entries.c.account_id, movements.c.id, movements.c.account_id)
        .outerjoin_from(ledger_entries, movements)
        .where(
            ledger_entries.c.account_id.is_not(None),
            ledger_entries.c.account_id.is_distinct_from(movements.c.account_id),
        )
    ),
    "account {}: transfer {} has an entry on the external account {}": (
        select(movements.c.account_id, movements.c.id, ledger_entries.c.external_account)
        .join_from(ledger_entries, movements)
        .where(
            ledger_entries.c.external_account.is_not(None),
            movements.c.type.in_([MovementType.TRANSFER_OUT, MovementType.TRANSFER_IN]),
        )
    ),
    "account {}: movement {} posted {} cents of fees, expected {}": (
        select(movements.c.account_id, movements.c.id, _ENTRY_TOTAL, movements.c.fee_cents)
        .join_from(ledger_entries, movements)
        .where(ledger_entries.c.external_account == FEE_ACCOUNT)
        .group_by(movements.c.id)
        .having(movements.c.fee_cents != _ENTRY_TOTAL)
    ),
    "account {}: refund {} is linked to no debit of this account": (
        select(movements.c.account_id, movements.c.id)
        .outerjoin(refunds, refunds.c.movement_id == movements.c.id)
        .outerjoin(
            _ORIGINALS,
            (_ORIGINALS.c.id == refunds.c.original_movement_id)
            & (_ORIGINALS.c.account_id == movements.c.account_id)
            & _ORIGINALS.c.type.not_in(CREDIT_TYPES),
        )
        .where(movements.c.type == MovementType.REFUND, _ORIGINALS.c.id.is_(None))
    ),
    "account {}: movement {} records {} refunded cents, but its refunds total {}": (
        select(movements.c.account_id, movements.c.id, _RECORDED_REFUND_CENTS, _REFUNDED_CENTS)
        .outerjoin(_REFUND_TOTALS, _REFUND_TOTALS.c.original_movement_id == movements.c.id)
        .where(movements.c.status == MovementStatus.COMPLETED)
        .where(_RECORDED_REFUND_CENTS != _REFUNDED_CENTS)
    ),
}


def find_violations(
    transaction: Transaction, checks: Mapping[str, Executable] = _CHECKS
) -> Iterator[str]:
    for message, statement in checks.items():
        for row in transaction.execute(statement, {"now": transaction.now}):
            yield message.format(*row)
