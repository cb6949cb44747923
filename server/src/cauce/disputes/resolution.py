"""The operator's side of a case."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, select, update

from cauce.database import Transaction
from cauce.disputes.models import CaseReason, CaseStatus, dispute_cases
from cauce.disputes.schemas import Case
from cauce.disputes.service import get_case
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import lock_account
from cauce.ledger.models import MovementType, movements
from cauce.ledger.refunds import refund_movement
from cauce.notifications.models import NotificationType
from cauce.notifications.schemas import NotificationValues
from cauce.notifications.service import record_notification
from cauce.schemas import ApiModel
from cauce.users.models import users

# The operator funds a refund, and recovers it from the counterparty outside the ledger.
DISPUTE_ACCOUNT = "disputes"

_cases = dispute_cases.c
_SELECT_QUEUE = (
    select(
        _cases.folio,
        _cases.created_at,
        users.c.curp,
        users.c.full_name,
        movements.c.folio.label("movement_folio"),
        movements.c.type.label("movement_type"),
        movements.c.counterparty,
        movements.c.amount_cents,
        _cases.reason,
        _cases.note,
        _cases.response,
    )
    .join_from(dispute_cases, movements, movements.c.id == _cases.movement_id)
    .join(users, users.c.id == _cases.user_id)
    .where(_cases.status == bindparam("status"))
    .order_by(_cases.created_at, _cases.id)
)
_SELECT_BY_FOLIO = select(_cases.id, _cases.user_id).where(_cases.folio == bindparam("folio"))
_UPDATE_CASE = update(dispute_cases).where(_cases.id == bindparam("case_id"))


class OperatorCase(ApiModel):
    folio: str
    created_at: datetime
    curp: str
    full_name: str
    movement_folio: str
    movement_type: MovementType
    counterparty: str
    amount_cents: int
    reason: CaseReason
    note: str | None
    response: str | None


@dataclass(frozen=True)
class Refund:
    # None refunds all that is left of the movement.
    amount_cents: int | None = None


def list_cases_by_status(transaction: Transaction, status: CaseStatus) -> list[OperatorCase]:
    return transaction.fetch_models(OperatorCase, _SELECT_QUEUE, {"status": status})


def resolve_case(
    transaction: Transaction, folio: str, response: str, refund: Refund | None
) -> Case:
    row = transaction.execute(_SELECT_BY_FOLIO, {"folio": folio}).first()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"No case has the folio {folio!r}")
    account = lock_account(transaction, row.user_id)
    case = get_case(transaction, account.id, row.id)
    if case.status != CaseStatus.OPEN:
        raise DomainError(ErrorCode.CASE_ALREADY_RESOLVED, f"Case {folio} is already {case.status}")

    refund_id = refund and refund_movement(
        transaction, account, case.movement.id, refund.amount_cents, DISPUTE_ACCOUNT
    )
    status = CaseStatus.REFUNDED if refund else CaseStatus.CLOSED
    transaction.execute(
        _UPDATE_CASE,
        {
            "case_id": case.id,
            "status": status,
            "response": response,
            "refund_movement_id": refund_id,
            "resolved_at": transaction.now,
        },
    )
    values = NotificationValues(counterparty=case.movement.counterparty, reason=status)
    record_notification(transaction, account.id, NotificationType.DISPUTE_RESOLVED, values)
    return get_case(transaction, account.id, case.id)
