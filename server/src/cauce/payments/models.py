from enum import StrEnum

from sqlalchemy import BigInteger, Column, ForeignKey, Index, Table, Text

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class StoreQrStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    CANCELLED = "cancelled"
    # Derived from `expires_at`, and never stored.
    EXPIRED = "expired"


store_qr_codes = Table(
    "store_qr_codes",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("chain_id", ID_TYPE, ForeignKey("merchant_chains.id"), nullable=False),
    Column("location", Text),
    # Both are NULL for a static code, which is paid any number of times.
    Column("amount_cents", BigInteger),
    Column("expires_at", UtcDateTime),
    Column("status", ENUM_TYPE, nullable=False),
)

# The chain that received a completed payment, and so may read and refund it.
store_payments = Table(
    "store_payments",
    metadata,
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), primary_key=True),
    Column("chain_id", ID_TYPE, ForeignKey("merchant_chains.id"), nullable=False),
    # NULL if the cashier scanned the holder's code.
    Column("qr_id", ID_TYPE, ForeignKey("store_qr_codes.id")),
    Index(None, "qr_id", "movement_id"),
)
