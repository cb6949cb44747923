"""Holders' accounts: their lock, status and available balance."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import BigInteger, bindparam, cast, func, insert, or_, select

from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.models import AccountStatus, accounts, holds
from cauce.ledger.recovery_limit import is_limit_active, require_within_recovery_limit
from cauce.ledger.schemas import Balance

# A hold ends by its timestamp, whether or not the worker has deleted it.
IS_HOLD_ACTIVE = or_(holds.c.expires_at.is_(None), holds.c.expires_at > bindparam("now"))
HELD_CENTS = (
    select(cast(func.coalesce(func.sum(holds.c.amount_cents), 0), BigInteger))
    .where(holds.c.account_id == accounts.c.id, IS_HOLD_ACTIVE)
    .scalar_subquery()
)

_IS_ACCOUNT = accounts.c.id == bindparam("account_id")
_LOCK_ACCOUNT = (
    select(accounts.c.status, accounts.c.limited_until)
    .where(_IS_ACCOUNT)
    .with_for_update(key_share=True)
)
_SELECT_BALANCE = select(accounts.c.balance_cents, HELD_CENTS).where(_IS_ACCOUNT)


@dataclass(frozen=True)
class LockedAccount:
    """An account that this transaction has locked. Every ledger write takes one."""

    id: str
    status: AccountStatus
    limited_until: datetime | None


def create_account(transaction: Transaction, user_id: str) -> None:
    account = {"id": user_id, "balance_cents": 0, "status": AccountStatus.ACTIVE}
    transaction.execute(insert(accounts), account)


def lock_accounts(transaction: Transaction, account_ids: Iterable[str]) -> dict[str, LockedAccount]:
    """Lock in id order, which rules out deadlocks, and only then read the clock."""
    locked_accounts = {}
    for account_id in sorted(set(account_ids)):
        status, limited_until = transaction.execute(_LOCK_ACCOUNT, {"account_id": account_id}).one()
        locked_accounts[account_id] = LockedAccount(
            account_id, AccountStatus(status), limited_until
        )
    transaction.refresh_time()
    return locked_accounts


def lock_account(transaction: Transaction, account_id: str) -> LockedAccount:
    return lock_accounts(transaction, [account_id])[account_id]


def get_balance(transaction: Transaction, account_id: str) -> Balance:
    parameters = {"account_id": account_id, "now": transaction.now}
    balance_cents, held_cents = transaction.execute(_SELECT_BALANCE, parameters).one()
    return Balance(
        balance_cents=balance_cents, available_cents=balance_cents - held_cents, currency="MXN"
    )


def require_not_frozen(account: LockedAccount) -> None:
    if account.status == AccountStatus.FROZEN:
        raise DomainError(ErrorCode.ACCOUNT_FROZEN, "Account is frozen and refuses debits")


def require_debit_allowed(
    transaction: Transaction, account: LockedAccount, amount_cents: int
) -> None:
    """The one check that every debit passes."""
    require_not_frozen(account)
    available_cents = get_balance(transaction, account.id).available_cents
    if amount_cents > available_cents:
        raise DomainError(
            ErrorCode.INSUFFICIENT_FUNDS,
            f"Debit of {amount_cents} cents exceeds the available {available_cents}",
            {"availableCents": available_cents},
        )
    if is_limit_active(transaction, account.limited_until):
        require_within_recovery_limit(transaction, account.id, amount_cents)
