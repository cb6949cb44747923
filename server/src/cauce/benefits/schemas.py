from datetime import datetime

from cauce.benefits.models import DepositStatus
from cauce.schemas import ApiModel


class Deposit(ApiModel):
    """A deposit with status `available` can be collected from `availableAt` on."""

    id: str
    program: str
    period: str
    amount_cents: int
    status: DepositStatus
    available_at: datetime
    expires_at: datetime | None


class DepositList(ApiModel):
    items: list[Deposit]
