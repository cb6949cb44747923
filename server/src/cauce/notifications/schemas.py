from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from cauce.notifications.models import DevicePlatform, NotificationType
from cauce.schemas import ApiModel

MAX_SEQUENCE = 2**31 - 1


class NotificationValues(ApiModel):
    """What the app needs to word a notification. A lock screen shows it, so it holds no secret."""

    movement_id: str | None = None
    movement_type: str | None = None
    amount_cents: int | None = None
    counterparty: str | None = None
    # The reason code of a declined purchase, or the outcome of a dispute.
    reason: str | None = None


class Notification(ApiModel):
    sequence: int
    type: NotificationType
    values: NotificationValues
    is_read: bool
    created_at: datetime


class NotificationFilter(ApiModel):
    after: int = Field(default=0, ge=0, le=MAX_SEQUENCE, description="Exclusive lowest sequence.")
    cursor: int = Field(default=MAX_SEQUENCE, ge=1, le=MAX_SEQUENCE)


class NotificationPage(ApiModel):
    items: list[Notification]
    next_cursor: str | None


class InboxStatus(ApiModel):
    last_sequence: int
    unread_count: int


class ReadMarkerBody(ApiModel):
    sequence: int = Field(strict=True, ge=0, le=MAX_SEQUENCE)


class Device(ApiModel):
    push_token: Annotated[str, StringConstraints(pattern=r"^[!-~]{1,1024}$")]
    platform: DevicePlatform


class PushMessage(ApiModel):
    """The body that the push gateway receives."""

    devices: list[Device]
    notification: Notification
