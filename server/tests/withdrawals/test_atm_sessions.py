from functools import partial

import pytest

from cauce.withdrawals.models import atm_sessions
from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.counters import order_cash, scan_payload, send_debit
from tests.support.factories import create_holder


def test_scan_names_the_atm_and_its_limits(holder, session):
    assert get_result(scan_payload(holder, session["code"])) == {
        "type": "atm",
        "atmSessionId": session["id"],
        "name": "Cajeros del Valle",
        "location": "Plaza Sur",
        "expiresAt": session["expiresAt"],
        "limitCents": 900_000,
        "multipleCents": 5_000,
    }


def test_typed_code_may_differ_in_case_and_separators(holder, session):
    typed_code = session["code"].lower().replace(" ", "-")

    assert get_result(scan_payload(holder, typed_code))["atmSessionId"] == session["id"]


def test_typed_code_may_omit_its_prefix(holder, session):
    digits = session["code"].removeprefix("ATM")

    assert get_result(scan_payload(holder, digits))["atmSessionId"] == session["id"]


def test_digits_of_an_ended_session_are_left_to_other_formats(holder, atm, session):
    atm.cancel_session(session)

    response = scan_payload(holder, session["code"].removeprefix("ATM"))

    assert get_refusal(response)[1] == "unsupported_scan_payload"


def test_unknown_code_is_refused(holder):
    response = scan_payload(holder, "ATM 0000 0000 0000")

    assert get_refusal(response) == (404, "atm_session_not_found")


def test_order_holds_the_amount_and_reaches_the_atm(holder, atm, session):
    get_result(order_cash(holder, session, 200_000))

    state = get_result(atm.get_session(session))
    assert (state["status"], state["requestedCents"]) == ("ordered", 200_000)
    assert holder.get_balances() == (300_000, 100_000)


def test_order_is_not_a_code_to_show_on_home(holder, session):
    get_result(order_cash(holder, session, 5_000))

    assert get_result(holder.get("/home"))["activeTokens"] == []


@pytest.mark.parametrize(
    ("amount_cents", "expected_code"),
    [
        (900_000, None),
        (905_000, "atm_limit_exceeded"),
        (5_000, None),
        (4_999, "atm_amount_not_multiple"),
        (12_500, "atm_amount_not_multiple"),
    ],
)
def test_amount_is_a_multiple_of_50_pesos_up_to_9000(server, session, amount_cents, expected_code):
    holder = create_holder(server, 1_000_000)

    assert get_refusal(order_cash(holder, session, amount_cents))[1] == expected_code


def test_refused_order_leaves_the_session_open(holder, session):
    assert get_refusal(order_cash(holder, session, 305_000))[1] == "insufficient_funds"
    assert order_cash(holder, session, 300_000).status_code == 200


@pytest.mark.parametrize(("seconds", "expected_code"), [(299, None), (300, "atm_session_expired")])
def test_session_lasts_five_minutes(holder, session, clock, seconds, expected_code):
    clock.advance(seconds=seconds)

    assert get_refusal(order_cash(holder, session, 5_000))[1] == expected_code


def test_concurrent_orders_of_different_holders_have_one_winner(server, session):
    holders = [create_holder(server, 5_000) for _ in range(6)]

    responses = call_concurrently([partial(order_cash, each, session, 5_000) for each in holders])

    assert sorted(map(get_refusal, responses)) == [(200, None)] + [(409, "atm_session_used")] * 5
    assert sorted(each.get_balances()[1] for each in holders) == [0] + [5_000] * 5


def test_order_racing_with_cancellation_leaves_no_hold(holder, atm, session):
    _, cancellation = call_concurrently(
        [partial(order_cash, holder, session, 5_000), partial(atm.cancel_session, session)]
    )

    assert get_result(cancellation)["status"] == "cancelled"
    assert holder.get_balances() == (300_000, 300_000)


@pytest.mark.parametrize("channel", ["store", "atm"])
def test_withdrawal_without_its_destination_is_invalid(holder, channel):
    response = send_debit(holder, "/withdrawals", channel=channel, amountCents=5_000)

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize("location", ["", " ", "a\nb", "a\0b", "a\u202eb", "a" * 81])
def test_unprintable_location_is_refused(atm, location):
    response = atm.client.post("/partner/atm/sessions", {"location": location})

    assert get_refusal(response) == (422, "invalid_request")


def test_store_cannot_open_a_session(chain):
    response = chain.post("/partner/atm/sessions", {"location": "Plaza Sur"})

    assert get_refusal(response) == (403, "partner_not_allowed")


def test_worker_deletes_only_old_sessions_without_an_order(server, holder, atm, session):
    order_cash(holder, session, 5_000)
    atm.open_session()
    server.clock.advance(days=2)
    recent_session = atm.open_session()

    server.delete_expired_rows()

    remaining_ids = [row.id for row in server.fetch_rows(atm_sessions)]
    assert remaining_ids == [session["id"], recent_session["id"]]
