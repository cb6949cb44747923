from functools import partial

import pytest

from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.counters import Atm, order_cash
from tests.support.factories import freeze_account

NOT_AVAILABLE = (409, "atm_order_not_available")


@pytest.fixture(autouse=True)
def order(holder, session):
    return get_result(order_cash(holder, session, 200_000))


@pytest.fixture
def taken_session(atm, session):
    return get_result(atm.take_order(session))


@pytest.mark.parametrize("dispensed_cents", [200_000, 150_000, 0])
def test_only_dispensed_cash_is_debited(holder, atm, taken_session, dispensed_cents):
    state = get_result(atm.report_dispense(taken_session, dispensed_cents))

    assert (state["status"], state["dispensedCents"]) == ("reported", dispensed_cents)
    assert holder.get_balances() == (300_000 - dispensed_cents,) * 2


def test_partial_dispense_keeps_the_requested_amount_for_the_receipt(holder, atm, taken_session):
    atm.report_dispense(taken_session, 150_000)

    movement = holder.list_movements()[0]
    assert (movement["amountCents"], movement["details"]["requestedCents"]) == (150_000, 200_000)


def test_empty_dispense_fails_the_movement(holder, atm, taken_session):
    atm.report_dispense(taken_session, 0)

    assert holder.list_movements()[0]["failureReason"] == "notDispensed"


def test_report_above_the_order_is_refused(atm, taken_session):
    assert get_refusal(atm.report_dispense(taken_session, 200_001)) == (422, "capture_exceeds_hold")


def test_report_before_taking_the_order_is_refused(atm, session):
    assert get_refusal(atm.report_dispense(session, 200_000)) == NOT_AVAILABLE


def test_session_without_an_order_cannot_be_taken(atm):
    assert atm.take_order(atm.open_session()).json()["details"] == {"status": "open"}


@pytest.mark.parametrize(
    ("seconds", "expected", "available_cents"),
    [(119, (200, None), 100_000), (120, NOT_AVAILABLE, 300_000)],
)
def test_order_waits_two_minutes(holder, atm, session, seconds, expected, available_cents):
    holder.server.clock.advance(seconds=seconds)

    assert get_refusal(atm.take_order(session)) == expected
    assert holder.get_balances() == (300_000, available_cents)


def test_taken_order_stays_pending_without_a_report(server, holder, taken_session):
    server.clock.advance(days=30)
    server.finalize_holds()

    assert holder.list_movements()[0]["status"] == "pending"
    assert holder.get_balances() == (300_000, 100_000)


def test_neither_side_can_cancel_a_taken_order(holder, atm, order, taken_session):
    assert get_refusal(holder.cancel_token(order["id"])) == (409, "token_already_redeemed")
    assert get_result(atm.cancel_session(taken_session))["status"] == "taken"


def test_atm_cancels_an_order_that_it_has_not_taken(holder, atm, session):
    assert get_result(atm.cancel_session(session))["status"] == "cancelled"
    assert holder.get_balances() == (300_000, 300_000)


def test_order_of_a_frozen_account_cannot_be_taken(holder, atm, session):
    freeze_account(holder)

    assert get_refusal(atm.take_order(session)) == (409, "account_frozen")


def test_report_is_accepted_after_the_account_is_frozen(holder, atm, taken_session):
    freeze_account(holder)

    assert get_result(atm.report_dispense(taken_session, 200_000))["status"] == "reported"


def test_concurrent_takes_have_one_winner(atm, session):
    responses = call_concurrently([partial(atm.take_order, session)] * 6)

    assert sorted(map(get_refusal, responses)) == [(200, None)] + [NOT_AVAILABLE] * 5


def test_concurrent_reports_debit_once(holder, atm, taken_session):
    responses = call_concurrently([partial(atm.report_dispense, taken_session, 50_000)] * 6)

    assert sorted(map(get_refusal, responses)) == [(200, None)] + [NOT_AVAILABLE] * 5
    assert holder.get_balances() == (250_000, 250_000)


def test_take_racing_with_cancellation_has_one_winner(holder, atm, session, order):
    take, cancellation = call_concurrently(
        [partial(atm.take_order, session), partial(holder.cancel_token, order["id"])]
    )

    outcome = (take.status_code, cancellation.status_code, holder.get_balances()[1])
    assert outcome in [(200, 409, 100_000), (409, 200, 300_000)]


def test_take_racing_with_expiry_has_one_winner(server, holder, atm, session):
    def expire_order():
        server.clock.advance(minutes=2)
        server.finalize_holds()

    take, _ = call_concurrently([partial(atm.take_order, session), expire_order])

    assert (take.status_code, holder.get_balances()[1]) in [(200, 100_000), (409, 300_000)]


def test_take_that_arrives_after_its_cancellation_is_refused(atm, session):
    key = generate_key()
    atm.client.post(f"/requests/{key}/cancel")

    assert get_refusal(atm.take_order(session, key)) == (409, "request_cancelled")


def test_another_network_cannot_see_or_act_on_the_session(server, session):
    other_atm = Atm(server, "Cajeros del Norte")

    responses = [
        other_atm.get_session(session),
        other_atm.take_order(session),
        other_atm.report_dispense(session, 0),
        other_atm.cancel_session(session),
    ]

    assert set(map(get_refusal, responses)) == {(404, "atm_session_not_found")}
