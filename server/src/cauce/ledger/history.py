"""Reads of movements, newest first."""

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Executable,
    String,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    tuple_,
)

from cauce.columns import ID_TYPE, UtcDateTime
from cauce.database import Parameters, Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.filters import Cursor, MovementFilter, PeriodFilter, encode_cursor
from cauce.ledger.models import (
    CREDIT_TYPES,
    FailureReason,
    MovementStatus,
    MovementType,
    holds,
    movements,
)
from cauce.ledger.schemas import Movement, MovementPage, MovementSummary
from cauce.paging import PAGE_QUERY_LIMIT, split_page


def _inline_constant(text: str) -> ColumnElement[str]:
    """Put a constant of the source into the SQL, which saves binding it on every execution."""
    return literal_column(f"'{text}'", String)


# A movement whose hold has expired reads as failed before the worker stores that.
MOVEMENTS_WITH_HOLDS = movements.outerjoin(holds, holds.c.movement_id == movements.c.id)
_IS_EXPIRED = holds.c.expires_at <= bindparam("now")
CURRENT_STATUS = case((_IS_EXPIRED, MovementStatus.FAILED.value), else_=movements.c.status)
CURRENT_FAILURE_REASON = case(
    (_IS_EXPIRED, FailureReason.EXPIRED.value), else_=movements.c.failure_reason
)

_DIRECTION = case(
    {_inline_constant(credit): _inline_constant("in") for credit in CREDIT_TYPES},
    value=movements.c.type,
    else_=_inline_constant("out"),
)
_IS_OWNED = movements.c.account_id == bindparam("account_id")
_SELECT_MOVEMENTS = (
    select(
        movements.c.id,
        movements.c.type,
        _DIRECTION.label("direction"),
        movements.c.amount_cents,
        movements.c.fee_cents,
        movements.c.counterparty,
        movements.c.folio,
        CURRENT_STATUS.label("status"),
        CURRENT_FAILURE_REASON.label("failure_reason"),
        movements.c.details,
        movements.c.created_at,
    )
    .select_from(MOVEMENTS_WITH_HOLDS)
    .where(_IS_OWNED)
)
_SELECT_MOVEMENT = _SELECT_MOVEMENTS.where(movements.c.id == bindparam("movement_id"))
_SELECT_NEWEST = _SELECT_MOVEMENTS.order_by(
    movements.c.created_at.desc(), movements.c.id.desc()
).limit(bindparam("limit"))
_SELECT_PAGE = _SELECT_NEWEST.where(
    movements.c.created_at >= bindparam("start"),
    tuple_(movements.c.created_at, movements.c.id)
    < tuple_(bindparam("end", type_=UtcDateTime), bindparam("end_id", type_=ID_TYPE)),
)
_SELECT_PAGE_OF_TYPES = _SELECT_PAGE.where(movements.c.type.in_(bindparam("types", expanding=True)))
_SUM_BY_TYPE = (
    select(
        movements.c.type,
        cast(func.sum(movements.c.amount_cents + movements.c.fee_cents), BigInteger),
    )
    .where(
        _IS_OWNED,
        movements.c.created_at >= bindparam("start"),
        movements.c.created_at < bindparam("end"),
        # A reversed debit counts as money out, since its refunds count as money in.
        movements.c.status != MovementStatus.PENDING.value,
        movements.c.status != MovementStatus.FAILED.value,
    )
    .group_by(movements.c.type)
)


def _fetch_movements(
    transaction: Transaction, statement: Executable, parameters: Parameters
) -> list[Movement]:
    return transaction.fetch_models(Movement, statement, {**parameters, "now": transaction.now})


def get_movement(transaction: Transaction, account_id: str, movement_id: str) -> Movement:
    parameters = {"account_id": account_id, "movement_id": movement_id}
    matches = _fetch_movements(transaction, _SELECT_MOVEMENT, parameters)
    if not matches:
        raise DomainError(ErrorCode.NOT_FOUND, "Account has no movement with this id")
    return matches[0]


def list_recent_movements(transaction: Transaction, account_id: str, limit: int) -> list[Movement]:
    return _fetch_movements(transaction, _SELECT_NEWEST, {"account_id": account_id, "limit": limit})


def list_movements(
    transaction: Transaction, account_id: str, filters: MovementFilter
) -> MovementPage:
    # No id sorts before "", so this position excludes the end instant itself.
    end = min(Cursor(filters.end, ""), filters.cursor)
    items = _fetch_movements(
        transaction,
        _SELECT_PAGE_OF_TYPES if filters.types else _SELECT_PAGE,
        {
            "account_id": account_id,
            "start": filters.start,
            "end": end.created_at,
            "end_id": end.movement_id,
            "types": list(filters.types),
            "limit": PAGE_QUERY_LIMIT,
        },
    )
    page, next_cursor = split_page(
        items, lambda item: encode_cursor(Cursor(item.created_at, item.id))
    )
    return MovementPage(items=page, next_cursor=next_cursor)


def summarize_movements(
    transaction: Transaction, account_id: str, period: PeriodFilter
) -> MovementSummary:
    parameters = {
        "account_id": account_id,
        "start": period.start,
        "end": period.end,
    }
    summary = MovementSummary(in_cents=0, out_cents=0, cents_by_type={})
    for movement_type, total_cents in transaction.execute(_SUM_BY_TYPE, parameters):
        summary.cents_by_type[MovementType(movement_type)] = total_cents
        if movement_type in CREDIT_TYPES:
            summary.in_cents += total_cents
        else:
            summary.out_cents += total_cents
    return summary
