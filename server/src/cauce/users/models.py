from enum import StrEnum

from sqlalchemy import Boolean, Column, Date, LargeBinary, Table, Text

from cauce.columns import CURP_TYPE, ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class UserStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    LOCKED = "locked"
    DELETION_REQUESTED = "deletionRequested"


users = Table(
    "users",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("curp", CURP_TYPE, nullable=False, unique=True),
    Column("full_name", Text, nullable=False),
    Column("given_name", Text, nullable=False),
    Column("birth_date", Date, nullable=False),
    Column("email", Text),
    # The last address at which the holder proved to receive a code.
    Column("verified_email", Text),
    Column("language", ENUM_TYPE, nullable=False),
    Column("username", Text, nullable=False, unique=True),
    # NULL once the holder's data is erased.
    Column("password_hash", Text),
    Column("pin_hash", LargeBinary),
    Column("radar_visible", Boolean, nullable=False, default=False),
    Column("status", ENUM_TYPE, nullable=False),
    Column("created_at", UtcDateTime, nullable=False),
)
