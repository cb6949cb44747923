"""Checks of the document and of input handling, for every operation in the OpenAPI document."""

import json
from pathlib import Path

from cauce.errors import ErrorCode
from tests.support.clients import get_refusal
from tests.support.openapi import (
    DOCUMENT,
    OPERATIONS,
    SCHEMAS,
    build_body,
    get_allowed_caller,
    parametrize_routes,
    send_request,
)

MALFORMED_VALUES = ["abc\0def1", "abc\ud800def1", "a1" * 2_000, 2**63, -(2**63) - 1, 1e308, [], {}]


def test_committed_document_is_current():
    committed = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))

    assert committed == DOCUMENT, "run `cauce export-openapi openapi.json`"


def test_document_lists_every_reason_code():
    assert SCHEMAS["ErrorCode"]["enum"] == list(ErrorCode)


@parametrize_routes(lambda route: "requestBody" in OPERATIONS[route])
def test_malformed_field_causes_no_server_error(holder, route):
    caller = get_allowed_caller(holder, route)

    failures = [
        (name, value)
        for name in build_body(route)
        for value in MALFORMED_VALUES
        if send_request(caller, route, **{name: value}).is_server_error
    ]

    assert failures == []


@parametrize_routes(lambda route: "{" in route)
def test_malformed_path_parameter_is_an_invalid_request(holder, route):
    caller = get_allowed_caller(holder, route)

    responses = [
        send_request(caller, route, path_value=path_value)
        for path_value in ("a%00b", "%ED%A0%80", "9" * 2_000)
    ]

    assert set(map(get_refusal, responses)) == {(422, "invalid_request")}
