"""Reservations of money for a pending movement. A hold has its movement's id."""

from datetime import datetime

from sqlalchemy import bindparam, delete, insert, select, update

from cauce.database import Transaction
from cauce.ledger.accounts import (
    IS_HOLD_ACTIVE,
    LockedAccount,
    lock_accounts,
    require_debit_allowed,
)
from cauce.ledger.models import FailureReason, MovementStatus, holds, movements
from cauce.ledger.notifications import notify_completion
from cauce.ledger.postings import (
    Entry,
    NewMovement,
    build_debit_entries,
    create_movement,
    post_entries,
)

EXPIRY_BATCH_SIZE = 100

_IS_HOLD = (holds.c.movement_id == bindparam("movement_id")) & (
    holds.c.account_id == bindparam("account_id")
)
_IS_HOLD_EXPIRED = holds.c.expires_at <= bindparam("now")
_INSERT_HOLD = insert(holds)
_DELETE_ACTIVE_HOLD = delete(holds).where(_IS_HOLD, IS_HOLD_ACTIVE).returning(holds.c.amount_cents)
_DELETE_EXPIRED_HOLD = delete(holds).where(_IS_HOLD, _IS_HOLD_EXPIRED)
_CLEAR_EXPIRY = (
    update(holds)
    .where(
        holds.c.movement_id == bindparam("hold_id"),
        holds.c.account_id == bindparam("owner_id"),
        IS_HOLD_ACTIVE,
    )
    .values(expires_at=None)
)
_SELECT_EXPIRED_HOLDS = (
    select(holds.c.movement_id, holds.c.account_id).where(_IS_HOLD_EXPIRED).limit(EXPIRY_BATCH_SIZE)
)
_UPDATE_MOVEMENT = update(movements).where(movements.c.id == bindparam("movement_id"))
_COMPLETE_MOVEMENT = _UPDATE_MOVEMENT.returning(
    movements.c.type, movements.c.counterparty, movements.c.fee_cents
)


def create_hold(
    transaction: Transaction,
    account: LockedAccount,
    movement: NewMovement,
    expires_at: datetime | None,
) -> str:
    """Reserve the amount and the fee, and return the id of the pending movement."""
    total_cents = movement.amount_cents + movement.fee_cents
    require_debit_allowed(transaction, account, total_cents)
    movement_id = create_movement(transaction, account, movement, MovementStatus.PENDING)
    hold = {
        "movement_id": movement_id,
        "account_id": account.id,
        "amount_cents": total_cents,
        "expires_at": expires_at,
    }
    transaction.execute(_INSERT_HOLD, hold)
    return movement_id


def capture_hold(
    transaction: Transaction,
    account: LockedAccount,
    movement_id: str,
    amount_cents: int,
    destination_account: str,
) -> None:
    """Debit `amount_cents` and the fee, complete the movement, and release the remainder."""
    held_cents = _delete_active_hold(transaction, account, movement_id)
    completion = {
        "movement_id": movement_id,
        "status": MovementStatus.COMPLETED,
        "amount_cents": amount_cents,
    }
    movement_type, counterparty, fee_cents = transaction.execute(
        _COMPLETE_MOVEMENT, completion
    ).one()
    total_cents = amount_cents + fee_cents
    if total_cents > held_cents:
        raise ValueError(f"capture of {total_cents} cents exceeds the hold of {held_cents}")
    payment = Entry(movement_id, destination_account, amount_cents)
    post_entries(transaction, build_debit_entries(account, payment, fee_cents))
    notify_completion(
        transaction,
        account,
        movement_id,
        movement_type=movement_type,
        total_cents=total_cents,
        counterparty=counterparty,
    )


def clear_hold_expiry(transaction: Transaction, account: LockedAccount, movement_id: str) -> None:
    """Make an active hold last until a capture or a release ends it."""
    parameters = {"hold_id": movement_id, "owner_id": account.id, "now": transaction.now}
    if not transaction.execute(_CLEAR_EXPIRY, parameters).rowcount:
        raise ValueError(f"movement {movement_id} has no active hold on account {account.id}")


def release_hold(
    transaction: Transaction, account: LockedAccount, movement_id: str, reason: FailureReason
) -> None:
    _delete_active_hold(transaction, account, movement_id)
    _fail_movement(transaction, movement_id, reason)


def finalize_expired_holds(transaction: Transaction) -> int:
    """Store, for one batch, the failure that reads already derive. Return the batch's size."""
    expired_holds = transaction.execute(_SELECT_EXPIRED_HOLDS, {"now": transaction.now}).all()
    lock_accounts(transaction, (hold.account_id for hold in expired_holds))
    for hold in expired_holds:
        # The hold may have been captured while this transaction waited for the lock.
        parameters = {**hold._asdict(), "now": transaction.now}
        if transaction.execute(_DELETE_EXPIRED_HOLD, parameters).rowcount:
            _fail_movement(transaction, hold.movement_id, FailureReason.EXPIRED)
    return len(expired_holds)


def _delete_active_hold(transaction: Transaction, account: LockedAccount, movement_id: str) -> int:
    """Return the held amount. Callers check the movement's status first, to name their refusal."""
    parameters = {"movement_id": movement_id, "account_id": account.id, "now": transaction.now}
    held_cents = transaction.execute(_DELETE_ACTIVE_HOLD, parameters).scalar()
    if held_cents is None:
        raise ValueError(f"movement {movement_id} has no active hold on account {account.id}")
    return int(held_cents)


def _fail_movement(transaction: Transaction, movement_id: str, reason: FailureReason) -> None:
    failure = {"status": MovementStatus.FAILED, "failure_reason": reason}
    transaction.execute(_UPDATE_MOVEMENT, {"movement_id": movement_id, **failure})
