"""The routes behind the Support panel."""

from fastapi import APIRouter, Depends

from cauce.database import Transaction
from cauce.deletion import erasure
from cauce.deletion.models import DeletionStatus
from cauce.deletion.schemas import OperatorDeletionRequest
from cauce.disputes import resolution
from cauce.disputes.models import CaseStatus
from cauce.schemas import AmountCents, ApiModel
from dev.server.router import State, require_loopback_caller

router = APIRouter(prefix="/simulator/support", dependencies=[Depends(require_loopback_caller)])


class SupportQueue(ApiModel):
    cases: list[resolution.OperatorCase]
    deletions: list[OperatorDeletionRequest]


class CaseAnswer(ApiModel):
    response: str
    refund_cents: AmountCents | None = None


def _get_queue(transaction: Transaction) -> SupportQueue:
    return SupportQueue(
        cases=resolution.list_cases_by_status(transaction, CaseStatus.OPEN),
        deletions=erasure.list_requests(transaction, DeletionStatus.PENDING),
    )


@router.get("/queue")
async def get_support_queue(state: State) -> SupportQueue:
    return await state.database.run_read_transaction(_get_queue)


@router.post("/cases/{folio}/resolve", status_code=204)
async def resolve_case(folio: str, body: CaseAnswer, state: State) -> None:
    refund = resolution.Refund(body.refund_cents) if body.refund_cents else None
    await state.database.run_write_transaction(
        resolution.resolve_case, folio, body.response, refund
    )


@router.post("/deletions/{folio}/erase", status_code=204)
async def erase_account(folio: str, state: State) -> None:
    await state.database.run_write_transaction(erasure.erase_account, folio)
