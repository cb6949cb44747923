from functools import partial

import pytest

from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.counters import Teller, issue_branch_code

NOT_FOUND = (404, "token_not_found")


@pytest.fixture
def teller(server):
    return Teller(server)


@pytest.fixture
def code(holder):
    return get_result(issue_branch_code(holder, 123_456))["code"]


def build_other_curp(index):
    return f"OXCA55010{index}HYNYHN04"


def test_code_has_eight_digits(code):
    assert code.isdigit()
    assert len(code) == 8


def test_redemption_debits_any_centavo_amount_and_names_the_branch(holder, teller, code):
    assert get_result(teller.redeem(code, holder.curp.lower()))["amountCents"] == 123_456
    assert holder.get_balances() == (176_544, 176_544)
    assert holder.list_movements()[0]["counterparty"] == "Sucursal Centro"


@pytest.mark.parametrize(
    ("language", "expected"), [("es", "Cualquier sucursal"), ("en", "Any branch")]
)
def test_unredeemed_code_names_its_counterparty_in_the_holders_language(holder, language, expected):
    holder.request("PUT", "/me/language", json={"language": language})

    issue_branch_code(holder, 100)

    assert holder.list_movements()[0]["counterparty"] == expected


def test_redemption_without_a_curp_is_invalid(teller, code):
    assert get_refusal(teller.redeem(code, None)) == (422, "invalid_request")


def test_wrong_curp_leaves_the_code_usable(holder, teller, code):
    assert get_refusal(teller.redeem(code, build_other_curp(1))) == NOT_FOUND
    assert teller.redeem(code, holder.curp).status_code == 200


def test_five_wrong_curps_block_the_code_for_15_minutes(holder, teller, code, clock):
    for index in range(5):
        assert get_refusal(teller.redeem(code, build_other_curp(index))) == NOT_FOUND

    assert get_refusal(teller.redeem(code, holder.curp)) == (429, "rate_limited")
    clock.advance(minutes=15)
    assert teller.redeem(code, holder.curp).status_code == 200


def test_concurrent_guesses_for_one_curp_stop_at_five(holder, teller, code):
    guesses = [partial(teller.redeem, f"{index:09}", holder.curp) for index in range(9)]

    refusals = sorted(map(get_refusal, call_concurrently(guesses)))

    assert refusals == [NOT_FOUND] * 5 + [(429, "rate_limited")] * 4


def test_successful_redemptions_are_not_limited(holder, teller):
    codes = [get_result(issue_branch_code(holder, 100))["code"] for _ in range(6)]

    assert {teller.redeem(code, holder.curp).status_code for code in codes} == {200}


@pytest.mark.parametrize(("seconds", "expected_code"), [(7_199, None), (7_200, "token_expired")])
def test_code_lasts_two_hours(holder, teller, code, seconds, expected_code):
    holder.server.clock.advance(seconds=seconds)

    assert get_refusal(teller.redeem(code, holder.curp))[1] == expected_code


def test_store_cannot_redeem_a_branch_code(chain, code):
    assert get_refusal(chain.redeem(code)) == NOT_FOUND


def test_branch_cannot_redeem_a_store_code(holder, chain, teller):
    store_code = get_result(holder.withdraw(chain, 10_000))["code"]

    assert get_refusal(teller.redeem(store_code, holder.curp)) == NOT_FOUND


def test_concurrent_redemptions_have_one_winner(holder, teller, code):
    responses = call_concurrently([partial(teller.redeem, code, holder.curp)] * 8)

    expected = [(200, None)] + [(409, "token_already_redeemed")] * 7
    assert sorted(map(get_refusal, responses)) == expected


def test_redemption_racing_with_its_own_cancellation_agrees_with_it(holder, teller, code):
    key = generate_key()

    redemption, cancellation = call_concurrently(
        [
            partial(teller.redeem, code, holder.curp, key),
            partial(teller.client.post, f"/requests/{key}/cancel"),
        ]
    )

    outcome = (redemption.status_code, get_result(cancellation)["status"], holder.get_balances()[0])
    assert outcome in [(200, "completed", 176_544), (409, "cancelled", 300_000)]
