from enum import StrEnum

from sqlalchemy import Column, ForeignKey, Index, String, Table

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class DeletionStatus(StrEnum):
    PENDING = "pending"
    CANCELLED = "cancelled"
    ERASED = "erased"


# Every write holds the holder's account lock, which keeps a holder to one pending request.
deletion_requests = Table(
    "deletion_requests",
    metadata,
    Column("folio", String(14), primary_key=True),
    Column("user_id", ID_TYPE, ForeignKey("users.id"), nullable=False, index=True),
    Column("status", ENUM_TYPE, nullable=False),
    Column("requested_at", UtcDateTime, nullable=False),
    Column("erasable_at", UtcDateTime, nullable=False),
    Column("closed_at", UtcDateTime),
    Index(None, "status", "requested_at"),
)
