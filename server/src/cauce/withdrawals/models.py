from enum import StrEnum

from sqlalchemy import Boolean, Column, ForeignKey, LargeBinary, String, Table, Text

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class WithdrawalChannel(StrEnum):
    STORE = "store"
    ATM = "atm"
    BRANCH = "branch"
    # Pays for a purchase at any chain, and gives no cash.
    PAYMENT = "payment"


# A token's id, owner, amount and status are those of its movement, so they cannot disagree.
withdrawal_tokens = Table(
    "withdrawal_tokens",
    metadata,
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), primary_key=True),
    Column("channel", ENUM_TYPE, nullable=False),
    Column("chain_id", ID_TYPE, ForeignKey("merchant_chains.id")),
    Column("code_hash", LargeBinary, nullable=False, unique=True),
    Column("encrypted_code", LargeBinary, nullable=False),
    Column("expires_at", UtcDateTime, nullable=False),
)

atm_sessions = Table(
    "atm_sessions",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("partner_id", ID_TYPE, ForeignKey("partners.id"), nullable=False),
    # Not a secret: the ATM displays it, and it spends nothing.
    Column("code", String(12), nullable=False, unique=True),
    Column("location", Text, nullable=False),
    Column("expires_at", UtcDateTime, nullable=False),
    Column("is_cancelled", Boolean, nullable=False),
    # The session's one order.
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), unique=True),
)
