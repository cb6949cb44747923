"""Bad bodies, queries and headers for every operation in the OpenAPI document."""

import json

from cauce.api.middleware import MAX_BODY_BYTES
from tests.support.clients import get_refusal
from tests.support.openapi import (
    OPERATIONS,
    build_body,
    get_allowed_caller,
    parametrize_routes,
    send_request,
)

INVALID_REQUEST = (422, "invalid_request")
UNREADABLE_BODIES = [b"{", b"[]", b'"text"', b"\xff\xfe\xfd", b"[" * 10_000, b"9" * 10_000]
# JSON text, since some of these have no Python value that encodes to them.
EXTREME_VALUES = ["null", "true", "NaN", "-Infinity", "1e999", "-1", str(2**31), '""', '" "']
QUERY_TEXTS = [
    *("\0", "a\0b", "%", "ñ😀", "9" * 5_000, "-1", str(2**31), str(2**63), "NaN", ",", "a.b"),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
]


def list_parameters(route, location):
    parameters = OPERATIONS[route].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def has_body(route):
    return "requestBody" in OPERATIONS[route]


@parametrize_routes(has_body)
def test_unreadable_body_is_an_invalid_request(holder, route):
    caller = get_allowed_caller(holder, route)

    responses = [send_request(caller, route, content=content) for content in UNREADABLE_BODIES]

    assert set(map(get_refusal, responses)) == {INVALID_REQUEST}


def test_oversized_body_is_refused_by_every_route_that_reads_one(holder):
    content = b"{}".ljust(MAX_BODY_BYTES + 1)

    refusals = {
        get_refusal(send_request(holder, route, content=content))
        for route in filter(has_body, OPERATIONS)
    }

    assert refusals == {(413, "request_too_large")}


def test_body_of_another_media_type_is_an_invalid_request(holder):
    refusals = {
        get_refusal(
            send_request(holder, route, content=b"\xff", headers={"Content-Type": media_type})
        )
        for route in filter(has_body, OPERATIONS)
        for media_type in ("text/plain", "multipart/form-data", "application/json; charset=x")
    }

    assert refusals == {INVALID_REQUEST}


@parametrize_routes(has_body)
def test_extreme_field_value_causes_no_server_error(holder, route):
    caller = get_allowed_caller(holder, route)

    def build_content(name, value):
        return json.dumps(build_body(route) | {name: "VALUE"}).replace('"VALUE"', value)

    failures = [
        (name, value)
        for name in build_body(route)
        for value in EXTREME_VALUES
        if send_request(caller, route, content=build_content(name, value)).is_server_error
    ]

    assert failures == []


@parametrize_routes(lambda route: list_parameters(route, "query"))
def test_malformed_query_parameter_causes_no_server_error(holder, route):
    failures = [
        (name, text)
        for name in list_parameters(route, "query")
        for text in QUERY_TEXTS
        if send_request(holder, route, query={name: text}).is_server_error
    ]

    assert failures == []


def test_malformed_idempotency_key_is_an_invalid_request(holder):
    refusals = {
        get_refusal(send_request(holder, route, headers={"Idempotency-Key": key}))
        for route in OPERATIONS
        if "Idempotency-Key" in list_parameters(route, "header")
        for key in (b"", b"\xff\xfe", b"9" * 5_000)
    }

    assert refusals == {INVALID_REQUEST}


def test_malformed_bearer_token_is_an_invalid_token(holder):
    refusals = {
        get_refusal(send_request(holder, route, headers={"Authorization": b"Bearer " + token}))
        for route in OPERATIONS
        if "security" in OPERATIONS[route]
        for token in (b"\xff\xfe", b"9" * 5_000)
    }

    assert refusals == {(401, "invalid_token")}
