from enum import StrEnum

from sqlalchemy import BigInteger, Column, ForeignKey, LargeBinary, Table, Text, UniqueConstraint

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class PartnerType(StrEnum):
    STORE = "store"
    ATM = "atm"
    BRANCH = "branch"
    CARD = "card"


partners = Table(
    "partners",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("type", ENUM_TYPE, nullable=False),
    Column("name", Text, nullable=False),
    # NULL while the partner is revoked.
    Column("api_key_hash", LargeBinary, unique=True),
    # The key before a rotation, accepted while the partner's systems switch over.
    Column("previous_key_hash", LargeBinary, unique=True),
    Column("previous_key_expires_at", UtcDateTime),
    Column("created_at", UtcDateTime, nullable=False),
    UniqueConstraint("type", "name"),
)

# The withdrawal terms of a store partner, whose id the chain shares.
merchant_chains = Table(
    "merchant_chains",
    metadata,
    Column("id", ID_TYPE, ForeignKey("partners.id"), primary_key=True),
    Column("min_purchase_cents", BigInteger, nullable=False),
    Column("max_withdraw_cents", BigInteger, nullable=False),
)
