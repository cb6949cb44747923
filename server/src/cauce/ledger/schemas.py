from datetime import datetime
from typing import Literal

from cauce.ledger.details import MovementDetails, Omittable
from cauce.ledger.models import FailureReason, MovementStatus, MovementType
from cauce.schemas import ApiModel


class Balance(ApiModel):
    balance_cents: int
    available_cents: int
    currency: Literal["MXN"]


class Movement(ApiModel):
    id: str
    type: MovementType
    direction: Literal["in", "out"]
    amount_cents: int
    fee_cents: int
    counterparty: str
    folio: str
    status: MovementStatus
    failure_reason: FailureReason | None
    details: Omittable[MovementDetails] = None
    created_at: datetime


class MovementPage(ApiModel):
    items: list[Movement]
    next_cursor: str | None


class MovementSummary(ApiModel):
    in_cents: int
    out_cents: int
    # Fees included. A type without movements is absent.
    cents_by_type: dict[MovementType, int]
