from datetime import datetime

from cauce.gift_cards.models import GiftCardCategory
from cauce.schemas import AmountCents, ApiModel, DebitBody, ResourceId


class Denomination(ApiModel):
    denomination_cents: int
    is_in_stock: bool


class Brand(ApiModel):
    id: str
    name: str
    category: GiftCardCategory
    color: str
    instructions: str
    denominations: list[Denomination]


class BrandList(ApiModel):
    items: list[Brand]


class GiftCardBody(DebitBody):
    brand_id: ResourceId
    denomination_cents: AmountCents


class GiftCard(ApiModel):
    """A purchase without its code: a replay of the purchase does not check the PIN."""

    id: str
    movement_id: str
    brand_id: str
    brand: str
    category: GiftCardCategory
    color: str
    instructions: str
    denomination_cents: int
    created_at: datetime


class GiftCardPage(ApiModel):
    items: list[GiftCard]
    next_cursor: str | None


class RevealedGiftCode(ApiModel):
    redemption_code: str
