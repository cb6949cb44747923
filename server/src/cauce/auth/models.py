from sqlalchemy import Boolean, Column, ForeignKey, Integer, LargeBinary, Table, Text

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
    Column("device_hash", LargeBinary),
    Column("device_name", Text),
    Column("created_at", UtcDateTime, nullable=False),
)

# Outlives the phone's session, so that only its first sign-in sends an e-mail.
known_devices = Table(
    "known_devices",
    metadata,
    Column("user_id", ID_TYPE, ForeignKey("users.id"), primary_key=True),
    Column("device_hash", LargeBinary, primary_key=True),
)

# The latest token for each kind of verification code; a new one replaces it.
recovery_tokens = Table(
    "recovery_tokens",
    metadata,
    Column("user_id", ID_TYPE, ForeignKey("users.id"), primary_key=True),
    Column("is_emailed", Boolean, primary_key=True),
    Column("token_hash", LargeBinary, nullable=False, unique=True),
    # Keyed hash of the token and the password it set, to recognize a repeated request.
    Column("request_hash", LargeBinary),
    Column("expires_at", UtcDateTime, nullable=False),
)
