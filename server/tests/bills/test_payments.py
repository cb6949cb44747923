from functools import partial

import pytest

from tests.support.biller_gateway import CONFIRMATION_NUMBER
from tests.support.bills import (
    AMOUNT_CENTS,
    BARCODE,
    BILLER_ID,
    FEE_CENTS,
    REFERENCE,
    TOTAL_CENTS,
    pay_bill,
    request_amount_due,
)
from tests.support.clients import (
    WRONG_PIN,
    call_concurrently,
    generate_key,
    get_refusal,
    get_result,
)
from tests.support.factories import create_holder, freeze_account

DUPLICATE_REFUSAL = (409, "duplicate_bill_payment")


def test_payment_returns_a_receipt_with_the_confirmation_number(holder):
    movement = get_result(pay_bill(holder, reference=BARCODE))

    assert (movement["type"], movement["status"]) == ("billPayment", "completed")
    assert movement["details"] == {
        "reference": REFERENCE,
        "confirmationNumber": CONFIRMATION_NUMBER,
    }


def test_payment_debits_the_amount_and_the_fee(holder):
    pay_bill(holder)

    assert holder.get_balances() == (300_000 - TOTAL_CENTS,) * 2


def test_gateway_receives_the_amount_without_the_fee(holder, gateway):
    movement = get_result(pay_bill(holder))

    expected_body = {"billerId": BILLER_ID, "reference": REFERENCE, "amountCents": AMOUNT_CENTS}
    assert gateway.requests[-1] == ("PUT", f"/v1/payments/{movement['id']}", expected_body)


def test_declined_payment_fails_and_releases_the_money(holder, gateway):
    gateway.payment_status = "declined"

    movement = get_result(pay_bill(holder))

    assert (movement["status"], movement["failureReason"]) == ("failed", "declined")
    assert holder.get_balances() == (300_000, 300_000)


@pytest.mark.parametrize(
    "fields",
    [{"amountCents": AMOUNT_CENTS - 1}, {"amountCents": AMOUNT_CENTS + 1}, {"feeCents": 0}],
)
def test_terms_other_than_the_current_ones_are_refused(holder, gateway, fields):
    error = pay_bill(holder, **fields).json()

    assert error["code"] == "bill_amount_changed"
    assert error["details"] == {
        "amountCents": AMOUNT_CENTS,
        "feeCents": FEE_CENTS,
        "totalCents": TOTAL_CENTS,
    }
    assert gateway.outcomes == {}


def test_bill_with_nothing_due_is_refused(holder, gateway):
    gateway.amount_cents = 0

    assert get_refusal(pay_bill(holder)) == (409, "bill_nothing_due")


def test_unavailable_biller_is_refused_before_any_hold(holder, gateway):
    gateway.quote_fault = (503, b"")

    assert get_refusal(pay_bill(holder)) == (424, "biller_unavailable")
    assert holder.get_balances() == (300_000, 300_000)


@pytest.mark.parametrize(
    ("balance_cents", "expected_code"),
    [(TOTAL_CENTS, None), (TOTAL_CENTS - 1, "insufficient_funds")],
)
def test_balance_must_cover_the_fee(server, balance_cents, expected_code):
    assert get_refusal(pay_bill(create_holder(server, balance_cents)))[1] == expected_code


def test_wrong_pin_sends_no_payment(holder, gateway):
    assert get_refusal(pay_bill(holder, pin=WRONG_PIN)) == (403, "invalid_pin")
    assert gateway.outcomes == {}


def test_frozen_account_cannot_pay(holder):
    freeze_account(holder)

    assert get_refusal(pay_bill(holder)) == (409, "account_frozen")


def test_replay_returns_the_receipt_while_the_biller_is_down(holder, gateway):
    key = generate_key()
    movement = get_result(pay_bill(holder, key))
    gateway.quote_fault = (503, b"")

    assert get_result(pay_bill(holder, key)) == movement
    assert gateway.count_payment_requests() == 1


def test_concurrent_requests_with_one_key_pay_once(holder, gateway):
    responses = call_concurrently([partial(pay_bill, holder, generate_key())] * 8)

    assert {get_result(response)["id"] for response in responses} == set(gateway.outcomes)
    assert holder.get_balances() == (300_000 - TOTAL_CENTS,) * 2


def test_concurrent_requests_with_their_own_keys_pay_once(holder):
    responses = call_concurrently([partial(pay_bill, holder)] * 8)

    assert sorted(map(get_refusal, responses)) == [(200, None)] + [DUPLICATE_REFUSAL] * 7


def test_barcode_and_typed_reference_are_one_bill(holder):
    pay_bill(holder, reference=BARCODE)

    assert get_refusal(pay_bill(holder, reference=REFERENCE)) == DUPLICATE_REFUSAL


@pytest.mark.parametrize(
    ("seconds", "expected_refusal"), [(86_399, DUPLICATE_REFUSAL), (86_400, (200, None))]
)
def test_duplicate_warning_lasts_24_hours(holder, clock, seconds, expected_refusal):
    pay_bill(holder)
    clock.advance(seconds=seconds)

    assert get_refusal(pay_bill(holder)) == expected_refusal


@pytest.mark.usefixtures("pending_payment")
def test_pending_payment_is_a_duplicate_at_any_age(holder, clock):
    clock.advance(days=3)

    assert get_refusal(pay_bill(holder)) == DUPLICATE_REFUSAL


@pytest.mark.usefixtures("pending_payment")
def test_duplicate_warning_starts_when_a_pending_payment_completes(server, holder):
    server.clock.advance(days=3)
    server.resend_bill_payments()

    assert get_refusal(pay_bill(holder)) == DUPLICATE_REFUSAL


def test_confirmed_duplicate_is_paid(holder):
    pay_bill(holder)

    assert get_result(pay_bill(holder, confirmDuplicate=True))["status"] == "completed"


def test_declined_payment_is_not_a_duplicate(holder, gateway):
    gateway.payment_status = "declined"
    pay_bill(holder)
    gateway.payment_status = "paid"

    assert get_result(pay_bill(holder))["status"] == "completed"


def test_another_reference_is_not_a_duplicate(holder):
    pay_bill(holder)

    assert get_result(pay_bill(holder, reference="9" * 12))["status"] == "completed"


def test_quote_names_a_recent_payment_only_to_its_payer(server, holder):
    movement = get_result(pay_bill(holder))

    assert get_result(request_amount_due(holder))["recentPayment"]["movementId"] == movement["id"]
    assert get_result(request_amount_due(create_holder(server)))["recentPayment"] is None
