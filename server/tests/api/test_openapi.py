"""Checks driven by the OpenAPI document, so that a new route cannot escape them."""

import json
import re
from pathlib import Path

import pytest

from cauce.app import create_api
from cauce.errors import ErrorCode
from tests.support.clients import PASSWORD, PIN, BearerClient, generate_key, get_refusal
from tests.support.factories import CURP, EMAIL

DOCUMENT = create_api().openapi()
SCHEMAS = DOCUMENT["components"]["schemas"]
OPERATIONS = [
    pytest.param(method, path, operation, id=operation["operationId"])
    for path, methods in DOCUMENT["paths"].items()
    for method, operation in methods.items()
]
PUBLIC_PATHS = {
    "/health",
    "/login",
    "/logout",
    "/recovery",
    "/recovery/check",
    "/recovery/verify",
    "/refresh",
    "/register",
    "/register/check",
    "/register/verify",
}
# A well-formed value for each body field of the API.
FIELD_VALUES = {
    "acceptedPrivacy": True,
    "acceptedTerms": True,
    "amountCents": 100,
    "atmSessionId": "unknown",
    "dispensedCents": 0,
    "location": "Centro",
    "payload": "unknown",
    "storeQrId": "unknown",
    "chainId": "unknown",
    "channel": "store",
    "code": "0" * 12,
    "curp": CURP,
    "deviceId": "device",
    "deviceName": "Moto E",
    "email": EMAIL,
    "language": "es",
    "newPassword": PASSWORD,
    "password": PASSWORD,
    "pin": PIN,
    "purchaseCents": 5_000,
    "recoveryToken": "unknown",
    "refreshToken": "unknown",
    "registrationToken": "unknown",
    "username": "nobody",
    "verificationCode": "0" * 8,
}
MALFORMED_VALUES = ["abc\0def1", "abc\ud800def1", "a1" * 2_000, 2**63, -(2**63) - 1, 1e308, [], {}]


def get_schemes(operation):
    return {name for requirement in operation.get("security", []) for name in requirement}


def build_body(operation):
    if "requestBody" not in operation:
        return {}
    reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return {name: FIELD_VALUES[name] for name in SCHEMAS[reference.split("/")[-1]]["properties"]}


def send_request(caller, method, path, body, path_value=None):
    url = re.sub(r"\{\w+\}", path_value or generate_key(), path)
    headers = {
        "Authorization": f"Bearer {caller.token}".strip(),
        "Content-Type": "application/json",
        "Idempotency-Key": generate_key(),
    }
    return caller.server.client.request(method, url, content=json.dumps(body), headers=headers)


def test_committed_document_is_current():
    committed = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))

    assert committed == DOCUMENT, "run `cauce export-openapi openapi.json`"


def test_document_lists_every_reason_code():
    assert SCHEMAS["ErrorCode"]["enum"] == list(ErrorCode)


def test_only_the_known_paths_are_public():
    public_paths = {
        path
        for path, methods in DOCUMENT["paths"].items()
        if not all(map(get_schemes, methods.values()))
    }

    assert public_paths == PUBLIC_PATHS


@pytest.mark.parametrize(
    ("method", "path", "operation"), [case for case in OPERATIONS if get_schemes(case.values[2])]
)
def test_route_refuses_other_credentials(server, holder, chain, method, path, operation):
    callers = {"holderAccessToken": holder, "partnerApiKey": chain}
    wrong_callers = [BearerClient(server, ""), BearerClient(server, "unknown")]
    wrong_callers += [callers[name] for name in callers.keys() - get_schemes(operation)]

    responses = [
        send_request(caller, method, path, build_body(operation)) for caller in wrong_callers
    ]

    assert set(map(get_refusal, responses)) == {(401, "invalid_token")}


@pytest.mark.parametrize(
    ("method", "path", "operation"),
    [case for case in OPERATIONS if "requestBody" in case.values[2]],
)
def test_malformed_field_causes_no_server_error(holder, chain, method, path, operation):
    caller = chain if path.startswith("/partner/") else holder
    body = build_body(operation)

    failures = [
        (name, value)
        for name in body
        for value in MALFORMED_VALUES
        if send_request(caller, method, path, body | {name: value}).is_server_error
    ]

    assert failures == []


@pytest.mark.parametrize(
    ("method", "path", "operation"), [case for case in OPERATIONS if "{" in case.values[1]]
)
def test_malformed_path_parameter_is_an_invalid_request(holder, method, path, operation):
    responses = [
        send_request(holder, method, path, build_body(operation), path_value)
        for path_value in ("a%00b", "%ED%A0%80", "9" * 2_000)
    ]

    assert set(map(get_refusal, responses)) == {(422, "invalid_request")}
