from enum import StrEnum

from sqlalchemy import Column, LargeBinary, String, Table, Text

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class RequestStatus(StrEnum):
    COMPLETED = "completed"
    REFUSED = "refused"
    CANCELLED = "cancelled"


idempotency_records = Table(
    "idempotency_records",
    metadata,
    # A user id or a partner id.
    Column("caller_id", ID_TYPE, primary_key=True),
    Column("idempotency_key", String(36), primary_key=True),
    # NULL when the key was cancelled before its request arrived.
    Column("request_hash", LargeBinary),
    Column("status", ENUM_TYPE, nullable=False),
    Column("movement_id", ID_TYPE),
    Column("error_json", Text),
    Column("created_at", UtcDateTime, nullable=False),
)
