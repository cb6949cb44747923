from functools import partial

from cauce.api.callers import Holder
from cauce.api.money import IdempotencyKey, run_debit
from cauce.api.routing import create_router
from cauce.gift_cards import inventory, service
from cauce.gift_cards.schemas import (
    BrandList,
    GiftCard,
    GiftCardBody,
    GiftCardPage,
    RevealedGiftCode,
)
from cauce.schemas import PinBody, ResourceId

router = create_router("gift cards")


@router.get("/giftcards/brands")
async def list_gift_card_brands(holder: Holder) -> BrandList:
    return await holder.run_read(lambda transaction, _: inventory.list_brands(transaction))


@router.post("/giftcards")
async def buy_gift_card(body: GiftCardBody, holder: Holder, key: IdempotencyKey) -> GiftCard:
    operation = partial(
        service.buy_gift_card, brand_id=body.brand_id, denomination_cents=body.denomination_cents
    )
    return await run_debit(holder, key, body, operation, render=service.get_gift_card)


@router.get("/giftcards")
async def list_gift_cards(holder: Holder, cursor: ResourceId | None = None) -> GiftCardPage:
    return await holder.run_read(service.list_gift_cards, cursor)


@router.get("/giftcards/{gift_card_id}")
async def get_gift_card(gift_card_id: ResourceId, holder: Holder) -> GiftCard:
    return await holder.run_read(service.get_gift_card, gift_card_id)


@router.post("/giftcards/{gift_card_id}/reveal")
async def reveal_gift_code(
    gift_card_id: ResourceId, body: PinBody, holder: Holder
) -> RevealedGiftCode:
    reveal_code = partial(service.reveal_gift_code, gift_card_id=gift_card_id)
    return await holder.run_with_pin(body.pin, reveal_code)
