"""The recovery steps over HTTP, and support's commands."""

import re

from cauce.workflows import freeze
from tests.support.clients import PASSWORD, PIN, get_result
from tests.support.registration import request_institution_code, sign_in

NEW_PASSWORD = "renovada 2028"


def read_emailed_code(server):
    return re.search(r"\d{8}", server.receive_emails()[-1].body).group()


def check_curp(holder):
    return holder.server.client.post("/recovery/check", json={"curp": holder.curp})


def request_recovery_code(holder, channel="email"):
    if channel == "institution":
        return request_institution_code(holder.server, holder.curp)
    get_result(check_curp(holder))
    return read_emailed_code(holder.server)


def verify_code(holder, code):
    body = {"curp": holder.curp, "verificationCode": code}
    return holder.server.client.post("/recovery/verify", json=body)


def request_recovery_token(holder, channel="email"):
    return get_result(verify_code(holder, request_recovery_code(holder, channel)))["recoveryToken"]


def set_password(holder, token, password=NEW_PASSWORD):
    return holder.server.client.post(
        "/recovery", json={"recoveryToken": token, "password": password}
    )


def sign_in_again(holder, password=PASSWORD):
    """Give `holder` the tokens of a new session."""
    session = get_result(sign_in(holder.server, holder.username, password))
    holder.token, holder.refresh_token = session["accessToken"], session["refreshToken"]


def recover_account(holder, channel="email"):
    """Recover with the same password, then sign in and set the same PIN."""
    state = get_result(set_password(holder, request_recovery_token(holder, channel), PASSWORD))
    sign_in_again(holder)
    assert holder.set_pin(PIN).status_code == 204
    return state


def freeze_account(holder):
    with holder.server.database.begin_write() as transaction:
        freeze.freeze_account(transaction, holder.curp)


def unfreeze_account(holder):
    with holder.server.database.begin_write() as transaction:
        freeze.unfreeze_account(transaction, holder.curp)


def get_account_state(holder):
    return get_result(holder.get("/home"))["account"]
