from enum import StrEnum

from sqlalchemy import (
    JSON,
    BigInteger,
    Boolean,
    Column,
    ForeignKey,
    Index,
    Integer,
    String,
    Table,
    Text,
    UniqueConstraint,
)

from cauce.bills.formats import MAX_DIGIT_COUNT
from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata

REFERENCE_TYPE = String(MAX_DIGIT_COUNT)


class BillerCategory(StrEnum):
    ELECTRICITY = "electricity"
    WATER = "water"
    GAS = "gas"
    PHONE = "phone"
    TV = "tv"
    INTERNET = "internet"
    CATALOG_SALES = "catalogSales"


billers = Table(
    "billers",
    metadata,
    # Chosen by the operator, and shared with the biller gateway.
    Column("id", ID_TYPE, primary_key=True),
    Column("name", Text, nullable=False),
    Column("category", ENUM_TYPE, nullable=False),
    Column("hint", Text, nullable=False),
    Column("fee_cents", BigInteger, nullable=False),
    Column("reference_formats", JSON, nullable=False),
    Column("barcode_formats", JSON, nullable=False),
    Column("is_active", Boolean, nullable=False),
)

# A payment's id, amount and status are those of its movement.
bill_payments = Table(
    "bill_payments",
    metadata,
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), primary_key=True),
    Column("account_id", ID_TYPE, ForeignKey("accounts.id"), nullable=False),
    Column("biller_id", ID_TYPE, ForeignKey("billers.id"), nullable=False),
    Column("reference", REFERENCE_TYPE, nullable=False),
    Column("attempt_count", Integer, nullable=False),
    # NULL once the payment is settled.
    Column("next_attempt_at", UtcDateTime, index=True),
    # When the biller's confirmation arrived, which can be days after the movement began.
    Column("paid_at", UtcDateTime),
    Index(None, "account_id", "biller_id", "reference"),
)

saved_references = Table(
    "saved_references",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("user_id", ID_TYPE, ForeignKey("users.id"), nullable=False),
    Column("biller_id", ID_TYPE, ForeignKey("billers.id"), nullable=False),
    Column("reference", REFERENCE_TYPE, nullable=False),
    Column("alias", Text, nullable=False),
    UniqueConstraint("user_id", "biller_id", "reference"),
)
