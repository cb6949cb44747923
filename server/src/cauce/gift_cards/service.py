"""A holder's gift cards. A purchase has its movement's id."""

from sqlalchemy import bindparam, select

from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.gift_cards.inventory import CODE_PURPOSE, assign_code, get_offered_brand_name
from cauce.gift_cards.models import gift_card_brands, gift_codes
from cauce.gift_cards.schemas import GiftCard, GiftCardPage, RevealedGiftCode
from cauce.ledger.accounts import LockedAccount, require_not_frozen
from cauce.ledger.models import MovementStatus, MovementType, movements
from cauce.ledger.postings import NewMovement, post_debit
from cauce.paging import PAGE_QUERY_LIMIT, split_page

_IS_OWNED = gift_codes.c.account_id == bindparam("account_id")
_IS_GIFT_CARD = gift_codes.c.movement_id == bindparam("gift_card_id")
# A purchase that is refunded in full is reversed. Its code is neither shown nor sold again.
_IS_PAID = movements.c.status == MovementStatus.COMPLETED.value
_SELECT_GIFT_CARDS = (
    select(
        movements.c.id,
        gift_codes.c.movement_id,
        gift_codes.c.brand_id,
        gift_card_brands.c.name.label("brand"),
        gift_card_brands.c.category,
        gift_card_brands.c.color,
        gift_card_brands.c.instructions,
        gift_codes.c.denomination_cents,
        movements.c.created_at,
    )
    .select_from(gift_codes.join(gift_card_brands).join(movements))
    .where(_IS_OWNED)
)
_SELECT_GIFT_CARD = _SELECT_GIFT_CARDS.where(_IS_GIFT_CARD)
_SELECT_FIRST_PAGE = (
    _SELECT_GIFT_CARDS.where(_IS_PAID)
    .order_by(gift_codes.c.movement_id.desc())
    .limit(PAGE_QUERY_LIMIT)
)
_SELECT_NEXT_PAGE = _SELECT_FIRST_PAGE.where(gift_codes.c.movement_id < bindparam("cursor"))
_SELECT_CODE = select(gift_codes.c.encrypted_code).join(movements).where(_IS_GIFT_CARD, _IS_PAID)


def buy_gift_card(
    transaction: Transaction, account: LockedAccount, brand_id: str, denomination_cents: int
) -> str:
    """Debit first, so that a buyer without funds never locks the last code."""
    brand_name = get_offered_brand_name(transaction, brand_id, denomination_cents)
    movement = NewMovement(MovementType.GIFT_CARD, denomination_cents, brand_name)
    movement_id = post_debit(transaction, account, movement, f"gift_card_brand:{brand_id}")
    assign_code(transaction, account, movement_id, brand_id, denomination_cents)
    return movement_id


def get_gift_card(transaction: Transaction, account_id: str, gift_card_id: str) -> GiftCard:
    parameters = {"account_id": account_id, "gift_card_id": gift_card_id}
    gift_card = transaction.find_model(GiftCard, _SELECT_GIFT_CARD, parameters)
    if gift_card is None:
        raise DomainError(ErrorCode.NOT_FOUND, "Holder has no gift card with this id")
    return gift_card


def list_gift_cards(transaction: Transaction, account_id: str, cursor: str | None) -> GiftCardPage:
    statement = _SELECT_NEXT_PAGE if cursor else _SELECT_FIRST_PAGE
    parameters = {"account_id": account_id, "cursor": cursor}
    items = transaction.fetch_models(GiftCard, statement, parameters)
    page, next_cursor = split_page(items, lambda gift_card: gift_card.id)
    return GiftCardPage(items=page, next_cursor=next_cursor)


def reveal_gift_code(
    transaction: Transaction, account: LockedAccount, gift_card_id: str
) -> RevealedGiftCode:
    gift_card = get_gift_card(transaction, account.id, gift_card_id)
    require_not_frozen(account)
    ciphertext = transaction.execute(_SELECT_CODE, {"gift_card_id": gift_card.id}).scalar()
    if ciphertext is None:
        raise DomainError(ErrorCode.GIFT_CARD_REFUNDED, "Gift card was refunded in full")
    return RevealedGiftCode(redemption_code=transaction.keyring.decrypt(CODE_PURPOSE, ciphertext))
