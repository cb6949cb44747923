from sqlalchemy import Column, ForeignKey, Integer, LargeBinary, Table

from cauce.columns import ID_TYPE, UtcDateTime, metadata

# One row per signed-in phone. Ending a session deletes its row.
sessions = Table(
    "sessions",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("user_id", ID_TYPE, ForeignKey("users.id"), nullable=False, index=True),
    Column("access_token_hash", LargeBinary, nullable=False, unique=True),
    Column("access_expires_at", UtcDateTime, nullable=False),
    Column("refresh_token_hash", LargeBinary, nullable=False, unique=True),
    Column("refresh_expires_at", UtcDateTime, nullable=False, index=True),
    Column("pin_failure_count", Integer, nullable=False),
    Column("created_at", UtcDateTime, nullable=False),
)
