"""Clients of the partners that a holder meets in person, and the holder's calls to them."""

from cauce.partners.models import PartnerType
from tests.support.clients import PIN, generate_key, get_result
from tests.support.factories import create_partner_client


def send_debit(holder, path, key=None, **fields):
    return holder.post(path, {"pin": PIN, **fields}, key or generate_key())


def scan_payload(holder, payload):
    return holder.post("/scans", {"payload": payload})


def order_cash(holder, session, amount_cents, key=None):
    fields = {"channel": "atm", "atmSessionId": session["id"], "amountCents": amount_cents}
    return send_debit(holder, "/withdrawals", key, **fields)


def issue_branch_code(holder, amount_cents, key=None):
    return send_debit(holder, "/withdrawals", key, channel="branch", amountCents=amount_cents)


def issue_payment_code(holder, amount_cents, key=None):
    return send_debit(holder, "/payments/codes", key, amountCents=amount_cents)


def pay_qr(holder, qr_code, amount_cents, key=None):
    return send_debit(holder, "/payments", key, storeQrId=qr_code["id"], amountCents=amount_cents)


class Atm:
    def __init__(self, server, name="Cajeros del Valle"):
        self.client = create_partner_client(server, PartnerType.ATM, name)

    def open_session(self):
        return get_result(self.client.post("/partner/atm/sessions", {"location": "Plaza Sur"}))

    def get_session(self, session):
        return self.client.get(f"/partner/atm/sessions/{session['id']}")

    def take_order(self, session, key=None):
        return self._post(session, "take", None, key)

    def report_dispense(self, session, dispensed_cents, key=None):
        return self._post(session, "report", {"dispensedCents": dispensed_cents}, key)

    def cancel_session(self, session):
        return self._post(session, "cancel", None, None)

    def _post(self, session, action, body, key):
        path = f"/partner/atm/sessions/{session['id']}/{action}"
        return self.client.post(path, body, key or generate_key())


class Teller:
    def __init__(self, server):
        self.client = create_partner_client(server, PartnerType.BRANCH, "Sucursal Centro")

    def redeem(self, code, curp, key=None):
        body = {"code": code, "curp": curp}
        return self.client.post("/partner/withdrawals/redeem", body, key or generate_key())


class Till:
    def __init__(self, chain):
        self.client = chain

    def create_qr(self, amount_cents=None):
        return get_result(self.client.post("/partner/qr-codes", {"amountCents": amount_cents}))

    def get_qr(self, qr_code):
        return self.client.get(f"/partner/qr-codes/{qr_code['id']}")

    def cancel_qr(self, qr_code):
        return self.client.post(f"/partner/qr-codes/{qr_code['id']}/cancel")

    def redeem(self, code, amount_cents=None, key=None):
        body = {"code": code, "amountCents": amount_cents}
        return self.client.post("/partner/payments/redeem", body, key or generate_key())

    def get_payment(self, payment_id):
        return self.client.get(f"/partner/payments/{payment_id}")

    def refund(self, payment_id, amount_cents=None, key=None):
        path = f"/partner/payments/{payment_id}/refunds"
        return self.client.post(path, {"amountCents": amount_cents}, key or generate_key())
