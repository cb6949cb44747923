from enum import StrEnum

from sqlalchemy import (
    JSON,
    BigInteger,
    CheckConstraint,
    Column,
    ForeignKey,
    Index,
    String,
    Table,
    Text,
    text,
)

from cauce.columns import ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class AccountStatus(StrEnum):
    ACTIVE = "active"
    FROZEN = "frozen"


class MovementType(StrEnum):
    BENEFIT = "benefit"
    STORE_WITHDRAWAL = "storeWithdrawal"
    ATM_WITHDRAWAL = "atmWithdrawal"
    BRANCH_WITHDRAWAL = "branchWithdrawal"
    STORE_PAYMENT = "storePayment"
    BILL_PAYMENT = "billPayment"
    GIFT_CARD = "giftCard"
    CARD_PURCHASE = "cardPurchase"
    TRANSFER_OUT = "transferOut"
    TRANSFER_IN = "transferIn"
    REFUND = "refund"


CREDIT_TYPES = (MovementType.BENEFIT, MovementType.TRANSFER_IN, MovementType.REFUND)


class MovementStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"
    REVERSED = "reversed"


class FailureReason(StrEnum):
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    DECLINED = "declined"
    NOT_DISPENSED = "notDispensed"


# A holder has one account, and the account's id is the user's id.
accounts = Table(
    "accounts",
    metadata,
    Column("id", ID_TYPE, ForeignKey("users.id"), primary_key=True),
    Column("balance_cents", BigInteger, nullable=False),
    Column("status", ENUM_TYPE, nullable=False),
    # The period of the limit that follows an e-mailed recovery.
    Column("limited_since", UtcDateTime),
    Column("limited_until", UtcDateTime),
    CheckConstraint("balance_cents >= 0", name="balance_not_negative"),
)

movements = Table(
    "movements",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("account_id", ID_TYPE, ForeignKey("accounts.id"), nullable=False),
    Column("type", ENUM_TYPE, nullable=False),
    Column("amount_cents", BigInteger, nullable=False),
    Column("fee_cents", BigInteger, nullable=False),
    Column("counterparty", Text, nullable=False),
    Column("folio", String(12), nullable=False, unique=True),
    Column("status", ENUM_TYPE, nullable=False),
    Column("failure_reason", ENUM_TYPE),
    # The fields of MovementDetails.
    Column("details", JSON(none_as_null=True)),
    Column("created_at", UtcDateTime, nullable=False),
    CheckConstraint("amount_cents > 0 AND fee_cents >= 0", name="amounts_valid"),
    # The trailing type lets a filtered page skip rows without reading them.
    Index(None, "account_id", "created_at", "id", "type"),
)

# Append-only. An entry belongs to a holder's account or to an external one, such as a chain's.
ledger_entries = Table(
    "ledger_entries",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("posting_id", ID_TYPE, nullable=False),
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), nullable=False, index=True),
    Column("account_id", ID_TYPE, ForeignKey("accounts.id")),
    Column("external_account", Text),
    Column("amount_cents", BigInteger, nullable=False),
    Column("created_at", UtcDateTime, nullable=False),
    CheckConstraint("amount_cents <> 0", name="amount_not_zero"),
    CheckConstraint("(account_id IS NULL) <> (external_account IS NULL)", name="one_account"),
    Index(
        None,
        "created_at",
        sqlite_where=text("external_account IS NOT NULL"),
        postgresql_where=text("external_account IS NOT NULL"),
    ),
)

# One row per pending movement. Capture and release delete it and record the outcome there.
holds = Table(
    "holds",
    metadata,
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), primary_key=True),
    Column("account_id", ID_TYPE, ForeignKey("accounts.id"), nullable=False),
    Column("amount_cents", BigInteger, nullable=False),
    # NULL for a hold that only a capture or a release can end.
    Column("expires_at", UtcDateTime, index=True),
    CheckConstraint("amount_cents > 0", name="amount_positive"),
    Index(None, "account_id", "expires_at", "amount_cents"),
)

refunds = Table(
    "refunds",
    metadata,
    Column("movement_id", ID_TYPE, ForeignKey("movements.id"), primary_key=True),
    Column("original_movement_id", ID_TYPE, ForeignKey("movements.id"), nullable=False),
)
