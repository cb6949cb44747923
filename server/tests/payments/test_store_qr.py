from functools import partial

import pytest

from cauce.payments.emv import build_payload
from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.counters import pay_qr, scan_payload
from tests.support.factories import create_holder, freeze_account


@pytest.fixture
def qr_code(till):
    return till.create_qr(15_050)


def test_scan_gives_the_chain_and_the_amount(holder, qr_code):
    assert get_result(scan_payload(holder, qr_code["payload"])) == {
        "type": "store",
        "storeQrId": qr_code["id"],
        "name": "Abarrotes Sol",
        "location": None,
        "amountCents": 15_050,
    }


def test_merchant_name_comes_from_the_record_and_not_from_the_payload(holder, qr_code):
    payload = build_payload(qr_code["id"], "Gobierno Federal", 15_050)

    assert get_result(scan_payload(holder, payload))["name"] == "Abarrotes Sol"


def test_payload_with_an_altered_amount_is_invalid(holder, qr_code):
    payload = build_payload(qr_code["id"], "Abarrotes Sol", 100)

    assert get_refusal(scan_payload(holder, payload)) == (422, "invalid_scan_payload")


def test_payment_debits_the_holder_and_reaches_the_chain(holder, till, qr_code):
    movement = get_result(pay_qr(holder, qr_code, 15_050))

    state = get_result(till.get_qr(qr_code))
    assert (state["status"], state["payments"][0]["folio"]) == ("paid", movement["folio"])
    assert holder.get_balances() == (284_950, 284_950)


def test_payment_of_another_amount_is_refused(holder, qr_code):
    assert get_refusal(pay_qr(holder, qr_code, 15_049)) == (422, "amount_mismatch")


def test_refused_payment_leaves_the_code_open(server, till, qr_code):
    response = pay_qr(create_holder(server, 15_049), qr_code, 15_050)

    assert get_refusal(response) == (422, "insufficient_funds")
    assert get_result(till.get_qr(qr_code))["status"] == "open"


def test_frozen_account_cannot_pay(holder, qr_code):
    freeze_account(holder)

    assert get_refusal(pay_qr(holder, qr_code, 15_050)) == (409, "account_frozen")


@pytest.mark.parametrize(("seconds", "expected_code"), [(599, None), (600, "store_qr_expired")])
def test_dynamic_code_lasts_ten_minutes(holder, qr_code, clock, seconds, expected_code):
    clock.advance(seconds=seconds)

    assert get_refusal(pay_qr(holder, qr_code, 15_050))[1] == expected_code


def test_static_code_takes_any_number_of_payments(holder, till, clock):
    qr_code = till.create_qr()
    pay_qr(holder, qr_code, 100)
    clock.advance(days=30)
    pay_qr(holder, qr_code, 200)

    payments = get_result(till.get_qr(qr_code))["payments"]
    assert [payment["amountCents"] for payment in payments] == [200, 100]


def test_chain_pages_through_every_payment_of_a_static_code(holder, till, clock):
    qr_code = till.create_qr()
    for amount_cents in range(1, 23):
        clock.advance(seconds=1)
        pay_qr(holder, qr_code, amount_cents)
    first_page = get_result(till.get_qr(qr_code))["payments"]

    response = till.client.get(f"/partner/qr-codes/{qr_code['id']}", before=first_page[-1]["id"])

    assert [payment["amountCents"] for payment in get_result(response)["payments"]] == [2, 1]


def test_misspelled_amount_does_not_create_a_static_code(till):
    response = till.client.post("/partner/qr-codes", {"amount": 4_200})

    assert get_refusal(response) == (422, "invalid_request")


def test_concurrent_payments_of_a_dynamic_code_have_one_winner(server, qr_code):
    holders = [create_holder(server, 15_050) for _ in range(6)]

    responses = call_concurrently([partial(pay_qr, each, qr_code, 15_050) for each in holders])

    expected = [(200, None)] + [(409, "store_qr_already_paid")] * 5
    assert sorted(map(get_refusal, responses)) == expected


def test_payment_racing_with_cancellation_has_one_winner(holder, till, qr_code):
    payment, cancellation = call_concurrently(
        [partial(pay_qr, holder, qr_code, 15_050), partial(till.cancel_qr, qr_code)]
    )

    outcome = (payment.status_code, get_result(cancellation)["status"], holder.get_balances()[0])
    assert outcome in [(200, "paid", 284_950), (409, "cancelled", 300_000)]


def test_another_chain_cannot_see_or_cancel_the_code(holder, other_till, qr_code):
    responses = [other_till.get_qr(qr_code), other_till.cancel_qr(qr_code)]

    assert set(map(get_refusal, responses)) == {(404, "not_found")}
    assert pay_qr(holder, qr_code, 15_050).status_code == 200
