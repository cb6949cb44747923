from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints, computed_field

from cauce.bills.formats import build_pattern
from cauce.bills.models import BillerCategory
from cauce.ledger.models import MovementStatus
from cauce.schemas import MAX_AMOUNT_CENTS, AmountCents, ApiModel, DebitBody, ResourceId

MAX_ALIAS_LENGTH = 40

# A reference or a whole barcode. Spaces and hyphens are ignored.
ReferenceText = Annotated[str, StringConstraints(max_length=64)]
Alias = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_ALIAS_LENGTH, pattern=r"^\P{Cc}*$"
    ),
]


class Biller(ApiModel):
    id: str
    name: str
    category: BillerCategory
    hint: str
    fee_cents: int
    reference_formats: list[str]
    barcode_formats: list[str] = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def ref_pattern(self) -> str:
        """Matches the digits of a reference or of a whole barcode."""
        return build_pattern([*self.reference_formats, *self.barcode_formats])

    @computed_field  # type: ignore[prop-decorator]
    @property
    def accepts_scan(self) -> bool:
        return bool(self.barcode_formats)


class BillerList(ApiModel):
    """`isAvailable` is false on a server that has no biller gateway."""

    items: list[Biller]
    is_available: bool


class Bill(ApiModel):
    biller: Biller
    reference: str


class BillScan(ApiModel):
    """Has several matches when the barcode fits the formats of several billers."""

    type: Literal["bill"]
    matches: list[Bill]


class RecentPayment(ApiModel):
    movement_id: str
    amount_cents: int
    status: MovementStatus
    created_at: datetime


class AmountDue(Bill):
    """`amountCents` is 0 when nothing is due."""

    amount_cents: int
    fee_cents: int
    due_date: date | None
    recent_payment: RecentPayment | None


class BillPaymentBody(DebitBody):
    """`amountCents` and `feeCents` are those that the holder was shown."""

    biller_id: ResourceId
    reference: ReferenceText
    amount_cents: AmountCents
    fee_cents: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)] | None = None
    confirm_duplicate: Annotated[bool, Field(strict=True)] = False


class SavedReference(ApiModel):
    id: str
    biller_id: str
    biller_name: str
    category: BillerCategory
    alias: str
    reference: str


class SavedReferenceList(ApiModel):
    items: list[SavedReference]


class AliasBody(ApiModel):
    alias: Alias


class SavedReferenceBody(AliasBody):
    biller_id: ResourceId
    reference: ReferenceText
