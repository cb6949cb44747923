from functools import partial

import pytest

from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.counters import issue_payment_code


@pytest.fixture
def token(holder):
    return get_result(issue_payment_code(holder, 20_000))


def test_code_holds_its_amount_and_appears_on_home(holder, token):
    assert holder.get_balances() == (300_000, 280_000)
    assert get_result(holder.get("/home"))["activeTokens"] == [token]


@pytest.mark.parametrize(("amount_cents", "debited_cents"), [(None, 20_000), (18_750, 18_750)])
def test_redemption_debits_the_purchase(holder, till, token, amount_cents, debited_cents):
    assert get_result(till.redeem(token["code"], amount_cents))["amountCents"] == debited_cents
    assert holder.get_balances() == (300_000 - debited_cents,) * 2


def test_receipt_names_the_chain_that_redeemed_the_code(holder, other_till, token):
    other_till.redeem(token["code"])

    assert holder.list_movements()[0]["counterparty"] == "Mini Luna"


@pytest.mark.parametrize(
    ("language", "expected"), [("es", "Cualquier tienda"), ("en", "Any store")]
)
def test_unredeemed_code_names_its_counterparty_in_the_holders_language(holder, language, expected):
    holder.request("PUT", "/me/language", json={"language": language})

    issue_payment_code(holder, 100)

    assert holder.list_movements()[0]["counterparty"] == expected


def test_misspelled_amount_does_not_charge_the_whole_code(till, token):
    body = {"code": token["code"], "amount": 18_750}

    response = till.client.post("/partner/payments/redeem", body, generate_key())

    assert get_refusal(response) == (422, "invalid_request")


def test_purchase_above_the_code_is_refused(till, token):
    assert get_refusal(till.redeem(token["code"], 20_001)) == (422, "capture_exceeds_hold")


def test_expired_code_is_refused(till, token, clock):
    clock.advance(minutes=10)

    assert get_refusal(till.redeem(token["code"])) == (409, "token_expired")


def test_payment_code_gives_no_cash(chain, token):
    assert get_refusal(chain.redeem(token["code"])) == (404, "token_not_found")


def test_withdrawal_code_pays_for_nothing(holder, chain, till):
    code = get_result(holder.withdraw(chain, 10_000))["code"]

    assert get_refusal(till.redeem(code)) == (404, "token_not_found")


def test_two_chains_racing_for_a_code_have_one_winner(holder, till, other_till, token):
    responses = call_concurrently(
        [partial(each.redeem, token["code"]) for each in (till, other_till)]
    )

    assert sorted(map(get_refusal, responses)) == [(200, None), (409, "token_already_redeemed")]
    assert holder.get_balances() == (280_000, 280_000)
