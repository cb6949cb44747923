from datetime import datetime
from typing import Literal

from pydantic import Field

from cauce.schemas import AmountCents, ApiModel, DebitBody, OpaqueToken


class VisibilityBody(ApiModel):
    radar_visible: bool = Field(strict=True)


class Position(ApiModel):
    lat: float = Field(strict=True, ge=-90, le=90, allow_inf_nan=False)
    lng: float = Field(strict=True, ge=-180, le=180, allow_inf_nan=False)


class Recipient(ApiModel):
    recipient_token: str
    alias: str


class RecipientScan(Recipient):
    type: Literal["recipient"]


class NearbyHolder(Recipient):
    distance_meters: int
    bearing_degrees: int


class NearbyHolderList(ApiModel):
    items: list[NearbyHolder]


class ReceiveCode(Recipient):
    expires_at: datetime


class TransferLimits(ApiModel):
    transfer_limit_cents: int
    daily_limit_cents: int
    remaining_today_cents: int


class TransferBody(DebitBody):
    recipient_token: OpaqueToken
    amount_cents: AmountCents
