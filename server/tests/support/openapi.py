"""Builds a well-formed request for any operation of the OpenAPI document."""

import json
import re

import pytest

from cauce.app import create_api
from cauce.partners.models import PartnerType
from tests.support.clients import PASSWORD, PIN, generate_key
from tests.support.factories import CURP, EMAIL, create_partner_client

DOCUMENT = create_api().openapi()
SCHEMAS = DOCUMENT["components"]["schemas"]
# Keyed by method and path, such as "GET /cases/{case_id}".
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, methods in DOCUMENT["paths"].items()
    for method, operation in methods.items()
}
# A well-formed value for each body field of the API.
FIELD_VALUES = {
    "acceptedPrivacy": True,
    "acceptedTerms": True,
    "alias": "Casa",
    "amountCents": 100,
    "atmSessionId": "unknown",
    "billerId": "unknown",
    "brandId": "unknown",
    "chainId": "unknown",
    "channel": "store",
    "code": "0" * 12,
    "confirmDuplicate": False,
    "curp": CURP,
    "cvv": "123",
    "denominationCents": 10_000,
    "deviceId": "device",
    "deviceName": "Moto E",
    "dispensedCents": 0,
    "email": EMAIL,
    "expiry": "01/30",
    "feeCents": 0,
    "language": "es",
    "lat": 20.72,
    "lng": -103.39,
    "location": "Centro",
    "locked": True,
    "merchantName": "Tienda en línea",
    "movementId": "unknown",
    "newPassword": PASSWORD,
    "note": "Nota",
    "pan": "4" * 16,
    "password": PASSWORD,
    "payload": "unknown",
    "pin": PIN,
    "platform": "android",
    "purchaseCents": 5_000,
    "pushToken": "token",
    "radarVisible": True,
    "reason": "other",
    "recipientToken": "unknown",
    "recoveryToken": "unknown",
    "reference": "0" * 12,
    "refreshToken": "unknown",
    "registrationToken": "unknown",
    "sequence": 0,
    "storeQrId": "unknown",
    "username": "nobody",
    "verificationCode": "0" * 8,
}
QUERY_VALUES = {"ref": "0" * 12}
PARTNER_TYPES_BY_SEGMENT = {"atm": PartnerType.ATM, "card": PartnerType.CARD}


def get_allowed_caller(holder, route):
    if " /partner/" not in route:
        return holder
    partner_type = PARTNER_TYPES_BY_SEGMENT.get(route.split("/")[2], PartnerType.STORE)
    return create_partner_client(holder.server, partner_type, "Socio")


def parametrize_routes(is_included):
    return pytest.mark.parametrize("route", list(filter(is_included, OPERATIONS)))


def get_schemes(route):
    return {name for requirement in OPERATIONS[route].get("security", []) for name in requirement}


def build_body(route):
    if "requestBody" not in OPERATIONS[route]:
        return {}
    reference = OPERATIONS[route]["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return {name: FIELD_VALUES[name] for name in SCHEMAS[reference.split("/")[-1]]["properties"]}


def send_request(caller, route, *, path_value=None, query=(), headers=(), content=None, **fields):
    """`content` replaces the body; `query`, `headers` and `fields` replace single values."""
    method, path = route.split()
    required_query = {
        parameter["name"]: QUERY_VALUES[parameter["name"]]
        for parameter in OPERATIONS[route].get("parameters", [])
        if parameter["in"] == "query" and parameter["required"]
    }
    return caller.server.client.request(
        method,
        re.sub(r"\{\w+\}", path_value or generate_key(), path),
        params=required_query | dict(query),
        content=content or json.dumps(build_body(route) | fields),
        headers={
            "Authorization": f"Bearer {caller.token}".strip(),
            "Content-Type": "application/json",
            "Idempotency-Key": generate_key(),
            **dict(headers),
        },
    )
