"""The inventory's invariant, for `find_violations`."""

from sqlalchemy import Executable, func, select

from cauce.gift_cards.models import gift_codes
from cauce.ledger.models import MovementType, movements

_CODE_CENTS = func.coalesce(gift_codes.c.denomination_cents, 0)

GIFT_CARD_CHECKS: dict[str, Executable] = {
    "account {}: movement {} paid {} cents for a gift code worth {}": (
        select(movements.c.account_id, movements.c.id, movements.c.amount_cents, _CODE_CENTS)
        .outerjoin(
            gift_codes,
            (gift_codes.c.movement_id == movements.c.id)
            & (gift_codes.c.account_id == movements.c.account_id),
        )
        .where(movements.c.type == MovementType.GIFT_CARD, movements.c.amount_cents != _CODE_CENTS)
    ),
}
