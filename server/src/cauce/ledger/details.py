"""Facts that only some kinds of movement have, shown on the receipt."""

from typing import Annotated, Literal, TypeVar

from pydantic import Field
from sqlalchemy import bindparam, select, update

from cauce.database import Transaction
from cauce.ledger.models import movements
from cauce.schemas import ApiModel

Value = TypeVar("Value")
# An absent fact is left out of responses and of the stored JSON.
Omittable = Annotated[Value | None, Field(exclude_if=lambda value: value is None)]

_IS_MOVEMENT = movements.c.id == bindparam("movement_id")
_SELECT_DETAILS = select(movements.c.details).where(_IS_MOVEMENT)
_UPDATE_DETAILS = update(movements).where(_IS_MOVEMENT)


class MovementDetails(ApiModel):
    # The amount that was held, where the captured amount may be lower.
    requested_cents: Omittable[int] = None
    # What a card purchase had held, when the merchant captured less.
    authorized_cents: Omittable[int] = None
    # The total of this movement's refunds.
    refunded_cents: Omittable[int] = None
    # For a refund, the folio of the refunded movement.
    original_folio: Omittable[str] = None
    reference: Omittable[str] = None
    confirmation_number: Omittable[str] = None
    # The name of the ATM or the store.
    location: Omittable[str] = None
    atm_stage: Omittable[Literal["ordered", "taken"]] = None


def update_details(transaction: Transaction, movement_id: str, details: MovementDetails) -> None:
    """Merge `details` into the stored ones. The caller holds the lock of the movement's account."""
    parameters = {"movement_id": movement_id}
    stored_details = transaction.execute(_SELECT_DETAILS, parameters).scalar_one() or {}
    merged_details = stored_details | details.model_dump(by_alias=False)
    transaction.execute(_UPDATE_DETAILS, {**parameters, "details": merged_details})
