from enum import StrEnum

from sqlalchemy import Column, ForeignKey, Integer, Table, Text

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class NotificationType(StrEnum):
    CREDIT = "credit"
    DEBIT = "debit"
    CARD_DECLINED = "cardDeclined"
    BILL_DECLINED = "billDeclined"
    DEPOSIT_AVAILABLE = "depositAvailable"
    DISPUTE_RESOLVED = "disputeResolved"
    NEW_SIGN_IN = "newSignIn"
    PIN_CHANGED = "pinChanged"
    PASSWORD_CHANGED = "passwordChanged"
    EMAIL_CHANGED = "emailChanged"
    SESSION_REVOKED = "sessionRevoked"
    ACCOUNT_RECOVERED = "accountRecovered"
    ACCOUNT_FROZEN = "accountFrozen"
    ACCOUNT_UNFROZEN = "accountUnfrozen"


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


notifications = Table(
    "notifications",
    metadata,
    Column("user_id", ID_TYPE, ForeignKey("users.id"), primary_key=True),
    # Counts from 1 for each holder, without gaps and in commit order.
    Column("sequence", Integer, primary_key=True, autoincrement=False),
    Column("type", ENUM_TYPE, nullable=False),
    Column("values_json", Text, nullable=False),
    Column("created_at", UtcDateTime, nullable=False),
)

# The holder has read every notification up to `sequence`.
read_markers = Table(
    "read_markers",
    metadata,
    Column("user_id", ID_TYPE, ForeignKey("users.id"), primary_key=True),
    Column("sequence", Integer, nullable=False),
)

# The cascade removes a phone however its session ends: sign-out, revocation or expiry.
devices = Table(
    "devices",
    metadata,
    Column("push_token", Text, primary_key=True),
    Column(
        "session_id",
        ID_TYPE,
        ForeignKey("sessions.id", ondelete="CASCADE"),
        nullable=False,
        index=True,
    ),
    Column("user_id", ID_TYPE, ForeignKey("users.id"), nullable=False, index=True),
    Column("platform", ENUM_TYPE, nullable=False),
)
