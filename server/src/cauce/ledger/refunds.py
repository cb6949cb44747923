"""The one way to return money that a movement debited."""

from sqlalchemy import bindparam, update

from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount
from cauce.ledger.details import MovementDetails, update_details
from cauce.ledger.history import get_movement
from cauce.ledger.models import MovementStatus, MovementType, movements, refunds
from cauce.ledger.postings import NewMovement, post_credit
from cauce.ledger.schemas import Movement

_DEBITED_STATUSES = (MovementStatus.COMPLETED, MovementStatus.REVERSED)

_INSERT_REFUND = refunds.insert()
_REVERSE_MOVEMENT = (
    update(movements)
    .where(movements.c.id == bindparam("movement_id"))
    .values(status=MovementStatus.REVERSED.value)
)


def get_refunded_cents(movement: Movement) -> int:
    return (movement.details and movement.details.refunded_cents) or 0


def get_refundable_cents(movement: Movement) -> int:
    """Return what `movement` debited, fee included, less its refunds."""
    if movement.direction == "in" or movement.status not in _DEBITED_STATUSES:
        return 0
    return movement.amount_cents + movement.fee_cents - get_refunded_cents(movement)


def refund_movement(
    transaction: Transaction,
    account: LockedAccount,
    movement_id: str,
    amount_cents: int | None,
    source_account: str,
) -> str:
    """Credit `amount_cents`, or all that is refundable if None, and return the refund's id."""
    original = get_movement(transaction, account.id, movement_id)
    refundable_cents = get_refundable_cents(original)
    if amount_cents is None:
        amount_cents = refundable_cents
    if not 0 < amount_cents <= refundable_cents:
        raise DomainError(
            ErrorCode.REFUND_EXCEEDS_CAPTURE,
            f"Movement {original.folio} has {refundable_cents} cents left to refund",
            {"refundableCents": refundable_cents},
        )

    refund = NewMovement(
        MovementType.REFUND,
        amount_cents,
        original.counterparty,
        details=MovementDetails(original_folio=original.folio),
    )
    refund_id = post_credit(transaction, account, refund, source_account)
    transaction.execute(
        _INSERT_REFUND, {"movement_id": refund_id, "original_movement_id": movement_id}
    )
    refunded_cents = get_refunded_cents(original) + amount_cents
    update_details(transaction, movement_id, MovementDetails(refunded_cents=refunded_cents))
    if amount_cents == refundable_cents:
        transaction.execute(_REVERSE_MOVEMENT, {"movement_id": movement_id})
    return refund_id
