from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from cauce.disputes.models import CaseReason, CaseStatus
from cauce.ledger.schemas import Movement
from cauce.schemas import ApiModel, ResourceId

MAX_TEXT_LENGTH = 500

# PostgreSQL cannot store NUL.
CaseText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH, pattern=r"^[^\x00]*$")
]


class CaseBody(ApiModel):
    movement_id: ResourceId
    reason: CaseReason
    note: CaseText | None = None


class CaseSummary(ApiModel):
    id: str
    folio: str
    reason: CaseReason
    status: CaseStatus
    counterparty: str
    created_at: datetime


class CaseFilter(ApiModel):
    cursor: ResourceId | None = None
    movement_id: ResourceId | None = None


class CasePage(ApiModel):
    items: list[CaseSummary]
    next_cursor: str | None


class Case(ApiModel):
    id: str
    folio: str
    reason: CaseReason
    note: str | None
    status: CaseStatus
    response: str | None
    movement: Movement
    refund: Movement | None
    created_at: datetime
    resolved_at: datetime | None
