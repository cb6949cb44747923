"""The ledger's invariants, as queries for the rows that break them."""

from collections.abc import Iterator, Mapping

from sqlalchemy import Executable, case, func, select

from cauce.database import Transaction
from cauce.ledger.accounts import HELD_CENTS
from cauce.ledger.models import (
    CREDIT_TYPES,
    MovementStatus,
    accounts,
    holds,
    ledger_entries,
    movements,
    refunds,
)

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

# Each message is formatted with the columns of its query.
_CHECKS: dict[str, Executable] = {
    "posting {}: entries sum to {} cents, expected 0": (
        select(ledger_entries.c.posting_id, _ENTRY_TOTAL)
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
    "movement {}: refunds total {} of its {} cents, and its status is {}": (
        select(movements.c.id, _REFUNDED_CENTS, _MOVEMENT_TOTAL, movements.c.status)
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
        .outerjoin(holds, holds.c.movement_id == movements.c.id)
        .where(_MOVEMENT_HELD_CENTS != _EXPECTED_HELD_CENTS)
    ),
}


def find_violations(
    transaction: Transaction, checks: Mapping[str, Executable] = _CHECKS
) -> Iterator[str]:
    for message, statement in checks.items():
        for row in transaction.execute(statement, {"now": transaction.now}):
            yield message.format(*row)
