from sqlalchemy import Column, Index, Integer, LargeBinary, Table

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata

# Undelivered messages only: delivery deletes the row.
outbox_messages = Table(
    "outbox_messages",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("topic", ENUM_TYPE, nullable=False),
    Column("encrypted_payload", LargeBinary, nullable=False),
    Column("failure_count", Integer, nullable=False),
    Column("next_attempt_at", UtcDateTime, nullable=False),
    Column("expires_at", UtcDateTime),
    Column("created_at", UtcDateTime, nullable=False),
    Index(None, "topic", "next_attempt_at"),
)
