from datetime import datetime
from typing import Literal

from pydantic import ConfigDict, Field

from cauce.payments.models import StoreQrStatus
from cauce.schemas import AmountCents, ApiModel, DebitBody, ResourceId
from cauce.withdrawals.schemas import Location, TokenCode


class PaymentBody(DebitBody):
    store_qr_id: ResourceId
    amount_cents: AmountCents


class PaymentCodeBody(DebitBody):
    amount_cents: AmountCents


class StoreScan(ApiModel):
    type: Literal["store"]
    store_qr_id: str
    name: str
    location: str | None
    amount_cents: int | None = Field(description="Null if the holder chooses the amount.")


class OptionalAmountBody(ApiModel):
    """Refuses unknown fields: a misspelled `amountCents` must not select the default."""

    model_config = ConfigDict(extra="forbid")


class PaymentRedemptionBody(OptionalAmountBody):
    code: TokenCode
    amount_cents: AmountCents | None = Field(
        default=None, description="By default, the code's amount."
    )


class RefundBody(OptionalAmountBody):
    amount_cents: AmountCents | None = Field(
        default=None, description="By default, all that remains."
    )


class StorePayment(ApiModel):
    id: str
    amount_cents: int
    refunded_cents: int
    folio: str
    created_at: datetime


class StoreQrBody(OptionalAmountBody):
    amount_cents: AmountCents | None = Field(default=None, description="Absent for a static code.")
    location: Location | None = None


class StoreQr(ApiModel):
    id: str
    payload: str
    amount_cents: int | None
    expires_at: datetime | None
    status: StoreQrStatus
    payments: list[StorePayment] = Field(description="At most 20, newest first.")
