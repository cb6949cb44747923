import asyncio
import re
from contextlib import closing

import pytest
from pydantic import ValidationError

from cauce.bills.gateway import BillerGateway
from cauce.bills.quotes import QUOTE_LIMIT
from cauce.errors import DomainError
from cauce.gateways import create_gateways
from tests.support.biller_gateway import DISCONNECT, HANG
from tests.support.bills import (
    AMOUNT_CENTS,
    BARCODE,
    BILLER_ID,
    FEE_CENTS,
    REFERENCE,
    create_biller,
    pay_bill,
    request_amount_due,
)
from tests.support.clients import get_refusal, get_result
from tests.support.factories import create_holder
from tests.support.server import Server, build_settings


def test_list_has_only_active_billers(server, holder):
    create_biller(server, "retired", is_active=False)

    assert [item["id"] for item in get_result(holder.get("/billers"))["items"]] == [BILLER_ID]


@pytest.mark.parametrize(
    ("digits", "is_match"), [(REFERENCE, True), (BARCODE, True), (REFERENCE + "1", False)]
)
def test_ref_pattern_matches_references_and_barcodes(holder, digits, is_match):
    [biller] = get_result(holder.get("/billers"))["items"]

    assert bool(re.search(biller["refPattern"], digits)) == is_match


def test_amount_due_comes_from_the_biller_and_not_from_the_barcode(holder):
    due = get_result(request_amount_due(holder, BARCODE))

    assert (due["amountCents"], due["feeCents"]) == (AMOUNT_CENTS, FEE_CENTS)
    assert (due["dueDate"], due["recentPayment"]) == ("2027-01-20", None)


@pytest.mark.parametrize("text", [REFERENCE, "012 345-678 901", BARCODE])
def test_gateway_receives_the_bare_reference_in_the_body(holder, gateway, text):
    request_amount_due(holder, text)

    expected_body = {"billerId": BILLER_ID, "reference": REFERENCE}
    assert gateway.requests == [("POST", "/v1/quotes", expected_body)]


@pytest.mark.parametrize(
    "text", ["", REFERENCE[1:], "01234567890a", "\u0660" * 12, "02" + BARCODE[2:], "\0" * 12]
)
def test_invalid_reference_is_refused_without_a_gateway_call(holder, gateway, text):
    assert get_refusal(request_amount_due(holder, text)) == (422, "invalid_bill_reference")
    assert gateway.requests == []


def test_retired_biller_is_not_found(server, holder):
    create_biller(server, "retired", is_active=False)

    assert get_refusal(request_amount_due(holder, biller_id="retired")) == (404, "biller_not_found")


def test_reference_that_the_biller_lacks_is_unknown(holder, gateway):
    gateway.quote_fault = (200, b'{"status": "unknownReference"}')

    assert get_refusal(request_amount_due(holder)) == (404, "unknown_bill_reference")


@pytest.mark.parametrize(
    "fault",
    [
        DISCONNECT,
        (404, b""),
        (503, b'{"status": "found", "amountCents": 100}'),
        (200, b"<html>"),
        (200, b'{"status": "found"}'),
        (200, b'{"status": "found", "amountCents": -1}'),
        (200, b'{"status": "found", "amountCents": 286.5}'),
    ],
)
def test_unusable_quote_makes_the_biller_unavailable(holder, gateway, fault):
    gateway.quote_fault = fault

    assert get_refusal(request_amount_due(holder)) == (424, "biller_unavailable")


def test_quote_timeout_makes_the_biller_unavailable(gateway):
    gateway.quote_fault = HANG
    client = BillerGateway(gateway.url, timeout_seconds=0.05)

    with pytest.raises(DomainError, match="no quote"):
        asyncio.run(client.fetch_quote(BILLER_ID, REFERENCE))


def test_quotes_over_the_hourly_limit_are_refused(holder):
    for _ in range(QUOTE_LIMIT.max_count):
        get_result(request_amount_due(holder))

    assert get_refusal(request_amount_due(holder)) == (429, "rate_limited")


def test_gateway_receives_the_configured_token(settings, gateway):
    overrides = {"biller_gateway_url": gateway.url, "biller_gateway_token": "gateway-token"}
    configured = build_settings(settings.database_url, smtp_host="127.0.0.1", **overrides)
    client = create_gateways(configured).biller

    asyncio.run(client.fetch_quote(BILLER_ID, REFERENCE))

    assert gateway.authorization == "Bearer gateway-token"


def test_gateway_url_must_be_http(settings):
    with pytest.raises(ValidationError, match="biller_gateway_url"):
        build_settings(settings.database_url, biller_gateway_url="gateway")


def test_server_without_a_gateway_reports_bills_unavailable(settings):
    with closing(Server(settings)) as server:
        create_biller(server)
        holder = create_holder(server, balance_cents=300_000)

        assert get_result(holder.get("/billers"))["isAvailable"] is False
        assert get_refusal(request_amount_due(holder)) == (424, "bills_unavailable")
        assert get_refusal(pay_bill(holder)) == (424, "bills_unavailable")
