"""For each path with an id, a function that creates the resource and returns its owner and id."""

from cauce.partners.models import PartnerType
from tests.support.bills import BILLER_ID, REFERENCE, create_biller
from tests.support.cards import (
    authorize_purchase,
    buy_gift_card,
    create_brand,
    create_processor,
    reveal_card,
    stock_codes,
)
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
    create_brand(holder.server)
    stock_codes(holder.server, ["ABCD-EFGH-1234"])
    return holder, get_result(buy_gift_card(holder))["id"]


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
    processor = create_processor(holder.server)
    card = reveal_card(holder)
    return processor, get_result(authorize_purchase(processor, card))["id"]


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
