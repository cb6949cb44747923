from datetime import datetime

from cauce.schemas import ApiModel


class DeletionRequest(ApiModel):
    folio: str
    requested_at: datetime
    erasable_at: datetime


class OperatorDeletionRequest(DeletionRequest):
    curp: str
    balance_cents: int
    closed_at: datetime | None


class DeletionOverview(ApiModel):
    """The pending request, what blocks one, and what the holder would leave behind."""

    request: DeletionRequest | None
    balance_cents: int
    pending_movement_count: int
    open_case_count: int
    uncollected_deposit_cents: int
    has_gift_cards: bool
