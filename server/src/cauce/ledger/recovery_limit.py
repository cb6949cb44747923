"""The cap on debits after an e-mailed recovery, since a stolen phone holds the mailbox too."""

from datetime import datetime, timedelta

from sqlalchemy import BigInteger, bindparam, cast, func, select, update

from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.history import CURRENT_STATUS, MOVEMENTS_WITH_HOLDS
from cauce.ledger.models import CREDIT_TYPES, AccountStatus, MovementStatus, accounts, movements
from cauce.schemas import ApiModel

RECOVERY_LIMIT_CENTS = 100_000
RECOVERY_LIMIT_DURATION = timedelta(hours=24)

_IS_ACCOUNT = accounts.c.id == bindparam("account_id")
_SELECT_STATE = select(accounts.c.status, accounts.c.limited_since, accounts.c.limited_until).where(
    _IS_ACCOUNT
)
_UPDATE_ACCOUNT = update(accounts).where(_IS_ACCOUNT)
_SUM_DEBITS = (
    select(
        cast(
            func.coalesce(func.sum(movements.c.amount_cents + movements.c.fee_cents), 0), BigInteger
        )
    )
    .select_from(MOVEMENTS_WITH_HOLDS)
    .where(
        movements.c.account_id == bindparam("account_id"),
        movements.c.created_at >= bindparam("start"),
        movements.c.type.not_in([credit.value for credit in CREDIT_TYPES]),
        CURRENT_STATUS.is_distinct_from(MovementStatus.FAILED.value),
    )
)


class RecoveryLimit(ApiModel):
    limit_cents: int
    remaining_cents: int
    ends_at: datetime


class AccountState(ApiModel):
    status: AccountStatus
    recovery_limit: RecoveryLimit | None


def get_account_state(transaction: Transaction, account_id: str) -> AccountState:
    account = transaction.execute(_SELECT_STATE, {"account_id": account_id}).one()
    if not is_limit_active(transaction, account.limited_until):
        return AccountState(status=account.status, recovery_limit=None)
    parameters = {"account_id": account_id, "start": account.limited_since, "now": transaction.now}
    debited_cents = transaction.execute(_SUM_DEBITS, parameters).scalar_one()
    limit = RecoveryLimit(
        limit_cents=RECOVERY_LIMIT_CENTS,
        remaining_cents=max(0, RECOVERY_LIMIT_CENTS - debited_cents),
        ends_at=account.limited_until,
    )
    return AccountState(status=account.status, recovery_limit=limit)


def is_limit_active(transaction: Transaction, limited_until: datetime | None) -> bool:
    return limited_until is not None and limited_until > transaction.now


def require_within_recovery_limit(
    transaction: Transaction, account_id: str, amount_cents: int
) -> None:
    limit = get_account_state(transaction, account_id).recovery_limit
    if limit and amount_cents > limit.remaining_cents:
        raise DomainError(
            ErrorCode.RECOVERY_LIMIT_EXCEEDED,
            f"Debit of {amount_cents} cents exceeds the {limit.remaining_cents} that remain of "
            "the limit after an e-mailed recovery",
            limit.model_dump(),
        )


def start_recovery_limit(transaction: Transaction, account_id: str) -> None:
    """Start the limit. A running one is extended, so another recovery grants no new allowance."""
    account = transaction.execute(_SELECT_STATE, {"account_id": account_id}).one()
    is_running = is_limit_active(transaction, account.limited_until)
    period = {
        "limited_since": account.limited_since if is_running else transaction.now,
        "limited_until": transaction.now + RECOVERY_LIMIT_DURATION,
    }
    transaction.execute(_UPDATE_ACCOUNT, {"account_id": account_id, **period})


def lift_recovery_limit(transaction: Transaction, account_id: str) -> None:
    period = {"limited_since": None, "limited_until": None}
    transaction.execute(_UPDATE_ACCOUNT, {"account_id": account_id, **period})
