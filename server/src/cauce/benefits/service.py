from sqlalchemy import bindparam, case, or_, select, update

from cauce.benefits.models import DepositStatus, benefit_deposits
from cauce.benefits.schemas import Deposit, DepositList
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount
from cauce.ledger.models import MovementType
from cauce.ledger.postings import NewMovement, post_credit
from cauce.text import fold_text
from cauce.users.models import UserStatus, users
from cauce.users.service import get_user

_deposits = benefit_deposits.c
_IS_EXPIRED = (_deposits.status == DepositStatus.AVAILABLE.value) & (
    _deposits.expires_at <= bindparam("now")
)
_CURRENT_STATUS = case((_IS_EXPIRED, DepositStatus.EXPIRED.value), else_=_deposits.status)
_IS_DEPOSIT = _deposits.id == bindparam("deposit_id")
_SELECT_OWNED = (
    select(
        _deposits.id,
        _deposits.program,
        _deposits.period,
        _deposits.amount_cents,
        _CURRENT_STATUS.label("status"),
        _deposits.available_at,
        _deposits.expires_at,
    )
    .join_from(users, benefit_deposits, users.c.curp == _deposits.curp)
    .where(users.c.id == bindparam("user_id"))
)
_SELECT_NEWEST_FIRST = _SELECT_OWNED.where(
    _deposits.status != DepositStatus.CANCELLED.value
).order_by(_deposits.available_at.desc(), _deposits.id.desc())
_SELECT_UNCOLLECTED = _SELECT_OWNED.where(
    _deposits.status == DepositStatus.AVAILABLE.value,
    or_(_deposits.expires_at.is_(None), ~_IS_EXPIRED),
).order_by(_deposits.available_at, _deposits.id)
_LOCK_DEPOSIT = _SELECT_OWNED.where(_IS_DEPOSIT).with_for_update(of=benefit_deposits)
_UPDATE_DEPOSIT = update(benefit_deposits).where(_IS_DEPOSIT)


def list_deposits(transaction: Transaction, user_id: str) -> DepositList:
    parameters = {"user_id": user_id, "now": transaction.now}
    return DepositList(items=transaction.fetch_models(Deposit, _SELECT_NEWEST_FIRST, parameters))


def list_uncollected_deposits(transaction: Transaction, user_id: str) -> list[Deposit]:
    """Return the deposits that are collectable now or in the future, earliest first."""
    parameters = {"user_id": user_id, "now": transaction.now}
    return transaction.fetch_models(Deposit, _SELECT_UNCOLLECTED, parameters)


def collect_deposit(transaction: Transaction, account: LockedAccount, deposit_id: str) -> str:
    """Credit the deposit and return the movement id."""
    if get_user(transaction, account.id).status == UserStatus.DELETION_REQUESTED:
        raise DomainError(ErrorCode.DELETION_REQUESTED, "Account is blocked by a deletion request")
    parameters = {"user_id": account.id, "deposit_id": deposit_id, "now": transaction.now}
    deposit = transaction.find_model(Deposit, _LOCK_DEPOSIT, parameters)
    if deposit is None:
        raise DomainError(ErrorCode.NOT_FOUND, "Holder has no deposit with this id")
    _require_collectable(transaction, deposit)

    counterparty = f"{deposit.program} {deposit.period}"
    movement = NewMovement(MovementType.BENEFIT, deposit.amount_cents, counterparty)
    source_account = f"program:{fold_text(deposit.program)}"
    movement_id = post_credit(transaction, account, movement, source_account)
    transaction.execute(
        _UPDATE_DEPOSIT,
        {"deposit_id": deposit_id, "status": DepositStatus.COLLECTED, "movement_id": movement_id},
    )
    return movement_id


def _require_collectable(transaction: Transaction, deposit: Deposit) -> None:
    if deposit.status == DepositStatus.COLLECTED:
        raise DomainError(ErrorCode.DEPOSIT_ALREADY_COLLECTED, "Deposit was already collected")
    if deposit.status == DepositStatus.CANCELLED:
        raise DomainError(ErrorCode.DEPOSIT_CANCELLED, "Deposit was cancelled by the operator")
    if deposit.status == DepositStatus.EXPIRED:
        raise DomainError(
            ErrorCode.DEPOSIT_EXPIRED, "Deposit has expired", {"expiresAt": deposit.expires_at}
        )
    if deposit.available_at > transaction.now:
        raise DomainError(
            ErrorCode.DEPOSIT_NOT_AVAILABLE,
            "Deposit is not available yet",
            {"availableAt": deposit.available_at},
        )
