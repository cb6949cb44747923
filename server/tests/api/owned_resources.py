"""For each path with an id, a function that creates the resource and returns its owner and id."""

from sqlalchemy import insert

from cauce.gift_cards.inventory import protect_code
from cauce.gift_cards.models import gift_card_brands, gift_codes
from cauce.partners.models import PartnerType
from tests.support.bills import BILLER_ID, REFERENCE, create_biller
from tests.support.cases import create_case, create_debit
from tests.support.clients import PIN, generate_key, get_result
from tests.support.factories import create_chain, create_deposit, create_partner_client


def post_resource(caller, path, **body):
    return get_result(caller.post(path, body, generate_key()))


def create_withdrawal(holder):
    return holder, get_result(holder.withdraw(create_chain(holder.server), 10_000))["id"]


def create_request(holder):
    key = generate_key()
    get_result(holder.collect(create_deposit(holder), key))
    return holder, key


def create_saved_reference(holder):
    create_biller(holder.server)
    body = {"alias": "Luz", "billerId": BILLER_ID, "reference": REFERENCE}
    return holder, post_resource(holder, "/saved-references", **body)["id"]


def create_gift_card(holder):
    brand = {"id": "juego", "name": "Juego", "category": "gaming", "color": "#000000"}
    offer = {"denominations_cents": [10_000], "instructions": "", "is_active": True}
    with holder.server.database.begin_write() as transaction:
        transaction.execute(insert(gift_card_brands), brand | offer)
        code = protect_code(transaction.keyring, "ABCD-EFGH-1234")
        stock = {"brand_id": "juego", "denomination_cents": 10_000}
        transaction.execute(insert(gift_codes), code | stock)
    body = {"brandId": "juego", "denominationCents": 10_000, "pin": PIN}
    return holder, post_resource(holder, "/giftcards", **body)["id"]


def create_atm_order(holder):
    atm = create_partner_client(holder.server, PartnerType.ATM, "Cajero")
    session_id = post_resource(atm, "/partner/atm/sessions", location="Centro")["id"]
    body = {"channel": "atm", "atmSessionId": session_id, "amountCents": 10_000, "pin": PIN}
    post_resource(holder, "/withdrawals", **body)
    return atm, session_id


def create_store_qr(holder):
    chain = create_chain(holder.server)
    return chain, post_resource(chain, "/partner/qr-codes")["id"]


def create_store_payment(holder):
    chain, qr_id = create_store_qr(holder)
    body = {"storeQrId": qr_id, "amountCents": 10_000, "pin": PIN}
    return chain, post_resource(holder, "/payments", **body)["id"]


def create_card_authorization(holder):
    processor = create_partner_client(holder.server, PartnerType.CARD, "Procesador")
    card = post_resource(holder, "/card/reveal", pin=PIN)
    body = {name: card[name] for name in ("pan", "expiry", "cvv")}
    body |= {"amountCents": 10_000, "merchantName": "Tienda"}
    return processor, post_resource(processor, "/partner/card/authorizations", **body)["id"]


def get_session(holder):
    return holder, get_result(holder.get("/me/sessions"))["items"][0]["id"]


# Keyed by the part of the path before the id.
HOLDER_RESOURCES = {
    "/cases/": lambda holder: (holder, create_case(holder)["id"]),
    "/deposits/": lambda holder: (holder, create_deposit(holder)),
    "/giftcards/": create_gift_card,
    "/me/sessions/": get_session,
    "/movements/": lambda holder: (holder, create_debit(holder)),
    "/requests/": create_request,
    "/saved-references/": create_saved_reference,
    "/withdrawals/": create_withdrawal,
}
PARTNER_RESOURCES = {
    "/partner/atm/sessions/": (PartnerType.ATM, create_atm_order),
    "/partner/card/authorizations/": (PartnerType.CARD, create_card_authorization),
    "/partner/payments/": (PartnerType.STORE, create_store_payment),
    "/partner/qr-codes/": (PartnerType.STORE, create_store_qr),
}
