from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from cauce.schemas import MAX_AMOUNT_CENTS, AmountCents, ApiModel, Curp, DebitBody, ResourceId
from cauce.withdrawals.models import WithdrawalChannel

TokenCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,32}$")]
CentsOrZero = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
# Shown to holders, so it has no control or format character.
Location = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^\P{C}{1,80}$")]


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
    channel: Literal["store", "atm", "branch"]
    chain_id: ResourceId | None = None
    atm_session_id: ResourceId | None = None
    amount_cents: AmountCents


class RedemptionBody(ApiModel):
    """A store sends `purchaseCents`, and a branch sends `curp`."""

    code: TokenCode
    purchase_cents: CentsOrZero | None = None
    curp: Curp | None = None


class PartnerReceipt(ApiModel):
    amount_cents: int
    folio: str


class AtmSessionStatus(StrEnum):
    OPEN = "open"
    ORDERED = "ordered"
    TAKEN = "taken"
    REPORTED = "reported"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class AtmSessionBody(ApiModel):
    location: Location


class AtmSession(ApiModel):
    id: str
    code: str = Field(description="The content of the QR code, also printed under it.")
    expires_at: datetime
    status: AtmSessionStatus
    requested_cents: int | None
    dispensed_cents: int | None
    folio: str | None


class AtmReportBody(ApiModel):
    dispensed_cents: CentsOrZero


class AtmScan(ApiModel):
    type: Literal["atm"]
    atm_session_id: str
    name: str
    location: str
    expires_at: datetime
    limit_cents: int
    multiple_cents: int
