from cauce.idempotency.models import RequestStatus
from cauce.schemas import ApiModel, ErrorBody


class RequestOutcome(ApiModel):
    """`completed` means that the request was accepted; its movement may still be pending."""

    status: RequestStatus
    movement_id: str | None
    error: ErrorBody | None
