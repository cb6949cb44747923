"""Factories and calls for the digital card and gift cards."""

from sqlalchemy import insert

from cauce.gift_cards.inventory import protect_code
from cauce.gift_cards.models import gift_card_brands, gift_codes
from cauce.partners.models import PartnerType
from tests.support.clients import PIN, generate_key, get_result
from tests.support.factories import create_partner_client

BRAND_ID = "pixelandia"
AUTHORIZATIONS_PATH = "/partner/card/authorizations"


def reveal_card(holder):
    return get_result(holder.post("/card/reveal", {"pin": PIN}))


def set_card_locked(holder, is_locked):
    return get_result(holder.request("PATCH", "/card", json={"locked": is_locked}))


def create_processor(server, name="Procesadora"):
    return create_partner_client(server, PartnerType.CARD, name)


def authorize_purchase(processor, card, amount_cents=20_000, key=None, **overrides):
    body = {name: card[name] for name in ("pan", "expiry", "cvv")}
    body |= {"amountCents": amount_cents, "merchantName": "Librería El Faro"} | overrides
    return processor.post(AUTHORIZATIONS_PATH, body, key or generate_key())


def settle_purchase(processor, authorization_id, action, amount_cents=None, key=None):
    path = f"{AUTHORIZATIONS_PATH}/{authorization_id}/{action}"
    return processor.post(
        path, amount_cents and {"amountCents": amount_cents}, key or generate_key()
    )


def create_brand(server, brand_id=BRAND_ID, **overrides):
    brand = {
        "id": brand_id,
        "name": "Pixelandia México",
        "category": "gaming",
        "color": "#5B2FC9",
        "denominations_cents": [10_000, 150_000],
        "instructions": "Escribe el código en la tienda.",
        "is_active": True,
    }
    server.execute(insert(gift_card_brands).values(brand | overrides))


def stock_codes(server, codes, denomination_cents=10_000):
    product = {"brand_id": BRAND_ID, "denomination_cents": denomination_cents}
    with server.database.begin_write() as transaction:
        rows = [product | protect_code(transaction.keyring, code) for code in codes]
        transaction.execute(insert(gift_codes), rows)


def buy_gift_card(holder, denomination_cents=10_000, brand_id=BRAND_ID, pin=PIN, key=None):
    body = {"brandId": brand_id, "denominationCents": denomination_cents, "pin": pin}
    return holder.post("/giftcards", body, key or generate_key())


def reveal_gift_code(holder, gift_card_id, pin=PIN):
    return holder.post(f"/giftcards/{gift_card_id}/reveal", {"pin": pin})
