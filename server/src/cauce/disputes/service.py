"""A holder's reports of a problem with a movement."""

from sqlalchemy import bindparam, func, select

from cauce.crypto import generate_id
from cauce.database import Transaction
from cauce.disputes.models import CaseStatus, dispute_cases
from cauce.disputes.schemas import Case, CaseBody, CaseFilter, CasePage, CaseSummary
from cauce.errors import DomainError, ErrorCode
from cauce.folios import insert_with_folio
from cauce.ledger.accounts import lock_account
from cauce.ledger.history import get_movement
from cauce.ledger.models import movements
from cauce.paging import PAGE_QUERY_LIMIT, split_page

FOLIO_PREFIX = "R-"
MAX_OPEN_CASE_COUNT = 20

_cases = dispute_cases.c
_IS_OWNED = _cases.user_id == bindparam("user_id")
_IS_OPEN = _cases.status == CaseStatus.OPEN.value
_SELECT_CASE = select(dispute_cases).where(_IS_OWNED, _cases.id == bindparam("case_id"))
_SELECT_OPEN_CASE = select(_cases.id, _cases.folio, _cases.reason, _cases.note).where(
    _IS_OWNED, _IS_OPEN, _cases.movement_id == bindparam("movement_id")
)
_COUNT_OPEN_CASES = select(func.count()).where(_IS_OWNED, _IS_OPEN)
_SELECT_SUMMARIES = (
    select(
        _cases.id,
        _cases.folio,
        _cases.reason,
        _cases.status,
        movements.c.counterparty,
        _cases.created_at,
    )
    .join_from(dispute_cases, movements, movements.c.id == _cases.movement_id)
    .where(_IS_OWNED)
    .order_by(_cases.id.desc())
    .limit(PAGE_QUERY_LIMIT)
)


def open_case(transaction: Transaction, user_id: str, body: CaseBody) -> Case:
    """Open a case, or return the open one that an identical request created."""
    lock_account(transaction, user_id)
    movement = get_movement(transaction, user_id, body.movement_id)
    note = body.note or None
    key = {"user_id": user_id, "movement_id": movement.id}
    if existing_case := transaction.execute(_SELECT_OPEN_CASE, key).first():
        if (existing_case.reason, existing_case.note) == (body.reason, note):
            return get_case(transaction, user_id, existing_case.id)
        raise DomainError(
            ErrorCode.CASE_ALREADY_OPEN,
            f"Movement {movement.folio} already has the open case {existing_case.folio}",
            {"folio": existing_case.folio},
        )
    if count_open_cases(transaction, user_id) >= MAX_OPEN_CASE_COUNT:
        raise DomainError(
            ErrorCode.CASE_LIMIT_EXCEEDED, f"Holder already has {MAX_OPEN_CASE_COUNT} open cases"
        )

    case_id = generate_id()
    values = {
        **key,
        "id": case_id,
        "reason": body.reason,
        "note": note,
        "status": CaseStatus.OPEN,
        "created_at": transaction.now,
    }
    insert_with_folio(transaction, dispute_cases, values, FOLIO_PREFIX)
    return get_case(transaction, user_id, case_id)


def get_case(transaction: Transaction, user_id: str, case_id: str) -> Case:
    row = transaction.execute(_SELECT_CASE, {"user_id": user_id, "case_id": case_id}).first()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, "Holder has no case with this id")
    refund_id = row.refund_movement_id
    return Case(
        **row._asdict(),
        movement=get_movement(transaction, user_id, row.movement_id),
        refund=get_movement(transaction, user_id, refund_id) if refund_id else None,
    )


def list_cases(transaction: Transaction, user_id: str, filters: CaseFilter) -> CasePage:
    statement = _SELECT_SUMMARIES
    if filters.cursor:
        statement = statement.where(_cases.id < filters.cursor)
    if filters.movement_id:
        statement = statement.where(_cases.movement_id == filters.movement_id)
    items = transaction.fetch_models(CaseSummary, statement, {"user_id": user_id})
    page, next_cursor = split_page(items, lambda case: case.id)
    return CasePage(items=page, next_cursor=next_cursor)


def count_open_cases(transaction: Transaction, user_id: str) -> int:
    return int(transaction.execute(_COUNT_OPEN_CASES, {"user_id": user_id}).scalar_one())
