from enum import StrEnum

from sqlalchemy import Column, ForeignKey, Index, String, Table, Text

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class CaseReason(StrEnum):
    NOT_RECOGNIZED = "notRecognized"
    CASH_NOT_RECEIVED = "cashNotReceived"
    NOT_DELIVERED = "notDelivered"
    WRONG_AMOUNT = "wrongAmount"
    DUPLICATE_CHARGE = "duplicateCharge"
    SCAM = "scam"
    OTHER = "other"


class CaseStatus(StrEnum):
    OPEN = "open"
    REFUNDED = "refunded"
    CLOSED = "closed"


# Every write holds the holder's account lock, which keeps a movement to one open case.
dispute_cases = Table(
    "dispute_cases",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("folio", String(14), nullable=False, unique=True),
    Column("user_id", ID_TYPE, ForeignKey("users.id"), nullable=False),
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), nullable=False),
    Column("reason", ENUM_TYPE, nullable=False),
    Column("note", Text),
    Column("status", ENUM_TYPE, nullable=False),
    # The operator's answer, which the holder reads.
    Column("response", Text),
    Column("refund_movement_id", ID_TYPE, ForeignKey("movements.id")),
    Column("created_at", UtcDateTime, nullable=False),
    Column("resolved_at", UtcDateTime),
    Index(None, "user_id", "id"),
    Index(None, "status", "created_at"),
)
