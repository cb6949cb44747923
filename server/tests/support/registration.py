"""The registration steps, over HTTP."""

import re

from cauce.registration.verification import issue_institution_code
from tests.support.clients import PASSWORD, get_result
from tests.support.factories import CURP, EMAIL


def check_curp(server, curp=CURP, **fields):
    return server.client.post("/register/check", json={"curp": curp, **fields})


def request_email_code(server, curp=CURP):
    get_result(check_curp(server, curp))
    return re.search(r"\d{8}", server.receive_emails()[-1].body).group()


def request_institution_code(server, curp=CURP):
    with server.database.begin_write() as transaction:
        return issue_institution_code(transaction, curp)


def verify_code(server, code, curp=CURP):
    return server.client.post("/register/verify", json={"curp": curp, "verificationCode": code})


def request_registration_token(server, curp=CURP):
    code = request_email_code(server, curp)
    return get_result(verify_code(server, code, curp))["registrationToken"]


def register(server, token, **overrides):
    body = {
        "registrationToken": token,
        "email": EMAIL,
        "password": PASSWORD,
        "acceptedTerms": True,
        "acceptedPrivacy": True,
    }
    return server.client.post("/register", json=body | overrides)


def sign_in(server, username, password=PASSWORD):
    return server.client.post("/login", json={"username": username, "password": password})
