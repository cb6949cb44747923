from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from cauce.schemas import MAX_AMOUNT_CENTS, AmountCents, ApiModel, DebitBody, ResourceId
from cauce.withdrawals.models import WithdrawalChannel


class TokenStatus(StrEnum):
    ISSUED = "issued"
    REDEEMED = "redeemed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Token(ApiModel):
    id: str
    channel: WithdrawalChannel
    merchant_chain: str | None
    min_purchase_cents: int | None
    amount_cents: int
    code: str
    expires_at: datetime
    status: TokenStatus
    movement_id: str


class TokenList(ApiModel):
    items: list[Token]


class WithdrawalBody(DebitBody):
    channel: Literal["store"]
    chain_id: ResourceId
    amount_cents: AmountCents


class RedemptionBody(ApiModel):
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,32}$")]
    purchase_cents: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]


class Redemption(ApiModel):
    amount_cents: int
    folio: str
