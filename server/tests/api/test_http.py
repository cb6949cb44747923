import json
from contextlib import closing

import pytest
from fastapi.testclient import TestClient

from cauce.api.middleware import MAX_BODY_BYTES
from cauce.ledger import accounts
from tests.support.clients import get_refusal
from tests.support.factories import CURP, create_holder
from tests.support.server import Server, build_settings

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def limited_server(settings):
    settings = build_settings(settings.database_url, anonymous_requests_per_minute=2)
    with closing(Server(settings)) as server:
        yield server


def check_curp_from(server, address):
    client = TestClient(server.app, client=(address, 50_000))
    return client.post("/register/check", json={"curp": CURP})


@pytest.mark.parametrize("path", ["/health", "/unknown", "/balance", "/login"])
def test_every_response_has_the_server_time_and_forbids_caching(client, path):
    headers = client.get(path).headers

    assert (headers["X-Server-Time"], headers["Cache-Control"]) == ("1800036000000", "no-store")


def test_unknown_path_has_the_error_body(client):
    expected = {"code": "not_found", "message": "Not Found", "details": {}}
    assert client.get("/unknown").json() == expected


def test_wrong_method_has_the_error_body(client):
    assert get_refusal(client.get("/login")) == (405, "method_not_allowed")


def test_unexpected_exception_is_answered_without_its_text(holder, monkeypatch):
    monkeypatch.setattr(accounts, "get_balance", lambda *_args: int("internal detail"))

    response = holder.get("/balance")

    assert get_refusal(response) == (500, "internal_error")
    assert "internal detail" not in response.text
    assert "X-Server-Time" in response.headers


def test_validation_error_names_the_field_without_its_value(client):
    response = client.post("/login", json={"username": "maria", "password": "secreto" * 20})

    fields = [{"field": "password", "reason": "string_too_long"}]
    assert response.json()["details"] == {"fields": fields}
    assert "secreto" not in response.text


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 10_000, b"9" * 10_000],
    ids=["empty", "truncated", "array", "null", "binary", "nested", "long_integer"],
)
def test_unreadable_body_is_an_invalid_request(client, content):
    response = client.post("/login", content=content, headers=JSON_HEADERS)

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_size_is_limited(client, is_chunked, excess_bytes, expected_status):
    body = json.dumps({"refreshToken": "token"}).encode().ljust(MAX_BODY_BYTES + excess_bytes)

    content = iter([body]) if is_chunked else body
    response = client.post("/logout", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_anonymous_requests_are_limited_for_the_rest_of_the_minute(limited_server):
    responses = [check_curp_from(limited_server, "192.0.2.1") for _ in range(3)]

    assert [response.status_code for response in responses] == [422, 422, 429]
    assert responses[-1].json()["details"] == {"retryAt": "2027-01-15T18:01:00Z"}
    limited_server.clock.advance(minutes=1)
    assert check_curp_from(limited_server, "192.0.2.1").status_code == 422


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 422),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 422),
        ("2001:db8::1", "2001:db8:0:1::1", 422),
        ("2001:db8::1", "2001:db8::2", 429),
    ],
)
def test_limit_is_per_ipv4_address_or_ipv6_network(
    limited_server, first_address, second_address, expected_status
):
    for _ in range(2):
        check_curp_from(limited_server, first_address)

    assert check_curp_from(limited_server, second_address).status_code == expected_status


def test_limit_spares_a_signed_in_holder_at_the_same_address(limited_server):
    holder = create_holder(limited_server)
    for _ in range(3):
        limited_server.client.post("/register/check", json={"curp": CURP})

    assert [holder.get("/home").status_code, holder.refresh().status_code] == [200, 200]
