from enum import StrEnum

from sqlalchemy import (
    BigInteger,
    Boolean,
    CheckConstraint,
    Column,
    ForeignKey,
    Index,
    Table,
    Text,
    UniqueConstraint,
)

from cauce.columns import CURP_TYPE, ENUM_TYPE, ID_TYPE, UtcDateTime, metadata
from cauce.crypto import generate_id


class DepositStatus(StrEnum):
    AVAILABLE = "available"
    COLLECTED = "collected"
    # Never listed to the holder.
    CANCELLED = "cancelled"
    # Never stored: derived from expires_at.
    EXPIRED = "expired"


benefit_deposits = Table(
    "benefit_deposits",
    metadata,
    Column("id", ID_TYPE, primary_key=True, default=generate_id),
    # Not a user id, because a deposit may precede registration.
    Column("curp", CURP_TYPE, nullable=False),
    Column("program", Text, nullable=False),
    Column("period", Text, nullable=False),
    # `fold_text` of program and period, so that another spelling cannot pay twice.
    Column("program_key", Text, nullable=False),
    Column("period_key", Text, nullable=False),
    Column("amount_cents", BigInteger, nullable=False),
    Column("status", ENUM_TYPE, nullable=False, default=DepositStatus.AVAILABLE.value),
    Column("available_at", UtcDateTime, nullable=False),
    # Exclusive: the first instant at which the deposit cannot be collected.
    Column("expires_at", UtcDateTime),
    Column("movement_id", ID_TYPE, ForeignKey("movements.id")),
    Column("is_announced", Boolean, nullable=False, default=False),
    Index(None, "is_announced", "available_at"),
    UniqueConstraint("curp", "program_key", "period_key"),
    CheckConstraint("amount_cents > 0", name="amount_positive"),
)
