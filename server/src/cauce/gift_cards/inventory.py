"""The catalogue of brands and their stock of codes."""

from sqlalchemy import bindparam, select, update

from cauce.crypto import Keyring
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.gift_cards.models import gift_card_brands, gift_codes
from cauce.gift_cards.schemas import Brand, BrandList, Denomination
from cauce.ledger.accounts import LockedAccount

CODE_PURPOSE = "gift_code"

_SELECT_ACTIVE_BRANDS = select(gift_card_brands).where(gift_card_brands.c.is_active)
_SELECT_CATALOG = _SELECT_ACTIVE_BRANDS.order_by(gift_card_brands.c.name)
_SELECT_BRAND = _SELECT_ACTIVE_BRANDS.where(gift_card_brands.c.id == bindparam("brand_id"))
_SELECT_UNSOLD_CODE = (
    select(gift_codes.c.code_hash)
    .where(
        gift_codes.c.brand_id == bindparam("brand_id"),
        gift_codes.c.denomination_cents == bindparam("denomination_cents"),
        gift_codes.c.movement_id.is_(None),
    )
    .limit(1)
)
# Concurrent buyers take different codes instead of waiting for one.
_LOCK_UNSOLD_CODE = _SELECT_UNSOLD_CODE.with_for_update(skip_locked=True)
_UPDATE_CODE = update(gift_codes).where(gift_codes.c.code_hash == bindparam("key"))


def protect_code(keyring: Keyring, code: str) -> dict[str, bytes]:
    """Return the stored form of `code`. Case and grouping do not make it another code."""
    canonical_code = "".join(filter(str.isalnum, code)).upper()
    return {
        "code_hash": keyring.compute_hash(CODE_PURPOSE, canonical_code),
        "encrypted_code": keyring.encrypt(CODE_PURPOSE, code),
    }


def list_brands(transaction: Transaction) -> BrandList:
    return BrandList(
        items=[
            Brand(
                **brand._asdict(),
                denominations=[
                    _get_denomination(transaction, brand.id, denomination_cents)
                    for denomination_cents in brand.denominations_cents
                ],
            )
            for brand in transaction.execute(_SELECT_CATALOG).all()
        ]
    )


def get_offered_brand_name(transaction: Transaction, brand_id: str, denomination_cents: int) -> str:
    brand = transaction.execute(_SELECT_BRAND, {"brand_id": brand_id}).first()
    if brand is None or denomination_cents not in brand.denominations_cents:
        raise DomainError(
            ErrorCode.GIFT_CARD_NOT_OFFERED,
            f"The catalogue has no brand {brand_id} with denominationCents {denomination_cents}",
        )
    return str(brand.name)


def assign_code(
    transaction: Transaction,
    account: LockedAccount,
    movement_id: str,
    brand_id: str,
    denomination_cents: int,
) -> None:
    product = {"brand_id": brand_id, "denomination_cents": denomination_cents}
    code_hash = transaction.execute(_LOCK_UNSOLD_CODE, product).scalar()
    if code_hash is None:
        raise DomainError(
            ErrorCode.GIFT_CARD_SOLD_OUT,
            f"Brand {brand_id} has no code left with denominationCents {denomination_cents}",
        )
    sale = {"key": code_hash, "movement_id": movement_id, "account_id": account.id}
    transaction.execute(_UPDATE_CODE, sale)


def _get_denomination(
    transaction: Transaction, brand_id: str, denomination_cents: int
) -> Denomination:
    """One index probe, whereas grouping the stock would read every unsold code."""
    product = {"brand_id": brand_id, "denomination_cents": denomination_cents}
    is_in_stock = transaction.execute(_SELECT_UNSOLD_CODE, product).first() is not None
    return Denomination(denomination_cents=denomination_cents, is_in_stock=is_in_stock)
