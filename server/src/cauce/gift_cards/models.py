from enum import StrEnum

from sqlalchemy import (
    JSON,
    BigInteger,
    Boolean,
    Column,
    ForeignKey,
    Index,
    LargeBinary,
    String,
    Table,
    Text,
)

from cauce.columns import ENUM_TYPE, ID_TYPE, metadata


class GiftCardCategory(StrEnum):
    GAMING = "gaming"
    RIDES = "rides"
    ENTERTAINMENT = "entertainment"
    FOOD = "food"
    SHOPPING = "shopping"


gift_card_brands = Table(
    "gift_card_brands",
    metadata,
    # Chosen by the operator; it must be a valid ResourceId, such as "pixel-play".
    Column("id", ID_TYPE, primary_key=True),
    Column("name", Text, nullable=False),
    Column("category", ENUM_TYPE, nullable=False),
    # "#RRGGBB", the background of the brand's tile.
    Column("color", String(7), nullable=False),
    # A list of distinct integers in ascending order.
    Column("denominations_cents", JSON, nullable=False),
    # How to redeem a code, in the holder's words.
    Column("instructions", Text, nullable=False),
    Column("is_active", Boolean, nullable=False),
)

# The inventory. A code is in stock until it has the movement that bought it.
gift_codes = Table(
    "gift_codes",
    metadata,
    Column("code_hash", LargeBinary, primary_key=True),
    Column("brand_id", ID_TYPE, ForeignKey("gift_card_brands.id"), nullable=False),
    Column("denomination_cents", BigInteger, nullable=False),
    Column("encrypted_code", LargeBinary, nullable=False),
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), unique=True),
    Column("account_id", ID_TYPE, ForeignKey("accounts.id")),
    Index(None, "brand_id", "denomination_cents", "movement_id"),
    Index(None, "account_id", "movement_id"),
)
