from enum import StrEnum

from sqlalchemy import Column, Date, ForeignKey, Integer, LargeBinary, String, Table

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class LockReason(StrEnum):
    HOLDER = "holder"
    CVV_FAILURES = "cvvFailures"


# An account has one card. Its row changes only under the account's lock.
cards = Table(
    "cards",
    metadata,
    Column("account_id", ID_TYPE, ForeignKey("accounts.id"), primary_key=True),
    Column("pan_hash", LargeBinary, nullable=False, unique=True),
    Column("encrypted_pan", LargeBinary, nullable=False),
    Column("last4", String(4), nullable=False),
    # The last day of the expiry month.
    Column("expires_on", Date, nullable=False),
    # NULL while the card is unlocked.
    Column("lock_reason", ENUM_TYPE),
    # With the server's key, this determines the current CVV, which is never stored.
    Column("reveal_count", Integer, nullable=False),
    Column("cvv_expires_at", UtcDateTime),
    Column("cvv_failure_count", Integer, nullable=False),
)

# An authorization's id, amount and status are those of its movement.
card_authorizations = Table(
    "card_authorizations",
    metadata,
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), primary_key=True),
    Column("partner_id", ID_TYPE, ForeignKey("partners.id"), nullable=False),
)
