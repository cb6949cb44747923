"""HTTP clients that act as a holder or a partner."""

import threading
import uuid
from concurrent.futures import ThreadPoolExecutor

from cauce.auth.sessions import ACCESS_TOKEN_LIFETIME

PASSWORD = "correcto 2027"
PIN = "482915"
WRONG_PIN = "000001"


def generate_key():
    return str(uuid.uuid4())


def get_result(response):
    assert response.status_code == 200, response.text
    return response.json()


def get_refusal(response):
    """Return the HTTP status and the reason code, which is None for a success."""
    return response.status_code, response.json()["code"] if response.is_error else None


def call_concurrently(functions):
    barrier = threading.Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


class BearerClient:
    def __init__(self, server, token):
        self.server = server
        self.token = token

    def request(self, method, path, *, key=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        if key is not None:
            headers["Idempotency-Key"] = key
        return self.server.client.request(method, path, headers=headers, **options)

    def get(self, path, **parameters):
        return self.request("GET", path, params=parameters)

    def post(self, path, body=None, key=None):
        return self.request("POST", path, json=body, key=key)


class PartnerClient(BearerClient):
    def __init__(self, server, credentials):
        super().__init__(server, credentials.api_key)
        self.id = credentials.id

    def redeem(self, code, purchase_cents=5_000, key=None):
        body = {"code": code, "purchaseCents": purchase_cents}
        return self.post("/partner/withdrawals/redeem", body, key or generate_key())


class HolderClient(BearerClient):
    """Renews its access token once the clock has passed its lifetime."""

    def __init__(self, server, user, access_token, refresh_token):
        super().__init__(server, access_token)
        self.id, self.curp, self.username = user.id, user.curp, user.username
        self.refresh_token = refresh_token
        self._renewed_at = server.clock.now()

    def request(self, method, path, **options):
        if self.server.clock.now() - self._renewed_at >= ACCESS_TOKEN_LIFETIME:
            self.token = get_result(self.refresh())["accessToken"]
            self._renewed_at = self.server.clock.now()
        return super().request(method, path, **options)

    def refresh(self, **fields):
        body = {"refreshToken": self.refresh_token, **fields}
        return self.server.client.post("/refresh", json=body)

    def set_pin(self, pin, **fields):
        return self.request("PUT", "/me/pin", json={"pin": pin, **fields})

    def get_balances(self):
        """Return the balance and the available balance, in centavos."""
        balance = get_result(self.get("/balance"))
        return balance["balanceCents"], balance["availableCents"]

    def list_movements(self, **parameters):
        return get_result(self.get("/movements", **parameters))["items"]

    def collect(self, deposit_id, key=None):
        return self.post(f"/deposits/{deposit_id}/collect", key=key or generate_key())

    def withdraw(self, chain, amount_cents, pin=PIN, key=None):
        body = {"channel": "store", "chainId": chain.id, "amountCents": amount_cents, "pin": pin}
        return self.post("/withdrawals", body, key or generate_key())

    def cancel_token(self, token_id):
        return self.post(f"/withdrawals/{token_id}/cancel")
