from enum import StrEnum

from sqlalchemy import Column, ForeignKey, LargeBinary, Table

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class WithdrawalChannel(StrEnum):
    STORE = "store"
    ATM = "atm"
    BRANCH = "branch"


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
