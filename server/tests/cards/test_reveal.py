from contextlib import closing
from datetime import datetime, timedelta
from functools import partial

import pytest

from cauce.cards.credentials import compute_luhn_digit
from tests.support.cards import authorize_purchase, reveal_card, set_card_locked
from tests.support.clients import PIN, WRONG_PIN, call_concurrently, get_refusal, get_result
from tests.support.factories import create_holder, freeze_account
from tests.support.server import Server, build_settings


@pytest.mark.parametrize("number", ["79927398713", "4111111111111111", "5555555555554444"])
def test_luhn_digit_matches_known_numbers(number):
    assert compute_luhn_digit(number[:-1]) == number[-1]


def test_number_has_16_digits_that_pass_luhn(card):
    assert card["pan"][15:] == compute_luhn_digit(card["pan"][:15])


def test_number_starts_with_the_configured_bin(settings):
    with closing(Server(build_settings(settings.database_url, card_bin="98765432"))) as server:
        assert reveal_card(create_holder(server))["pan"].startswith("98765432")


def test_number_of_another_holder_is_drawn_again(server, card, monkeypatch):
    numbers = iter([card["pan"], "9999990000000006"])
    monkeypatch.setattr("cauce.cards.service.generate_pan", lambda _: next(numbers))

    assert reveal_card(create_holder(server))["pan"] == "9999990000000006"


def test_masked_card_shows_only_the_last_four_digits(holder, card):
    expected_card = {"last4": card["pan"][-4:], "locked": False, "lockReason": None}

    assert get_result(holder.get("/card")) == expected_card


def test_concurrent_first_reads_issue_one_card(holder):
    responses = call_concurrently([partial(holder.get, "/card")] * 8)

    assert len({get_result(response)["last4"] for response in responses}) == 1


def test_cvv_expires_300_seconds_after_the_reveal(clock, card):
    assert datetime.fromisoformat(card["cvvExpiresAt"]) == clock.now() + timedelta(seconds=300)


def test_new_reveal_keeps_the_number_and_the_expiry(holder, card):
    new_card = reveal_card(holder)

    assert (new_card["pan"], new_card["expiry"]) == (card["pan"], "01/31")


def test_new_reveal_skips_a_cvv_equal_to_the_previous_one(holder, monkeypatch):
    cvvs = ["000", "111", "111", "222"]
    monkeypatch.setattr("cauce.cards.service.derive_cvv", lambda _, __, count: cvvs[count])

    assert [reveal_card(holder)["cvv"] for _ in range(2)] == ["111", "222"]


def test_reveal_renews_an_expired_card(holder, card, clock, processor):
    for _ in range(19):
        clock.advance(days=80)
        holder.get_balances()

    renewed_card = reveal_card(holder)

    assert renewed_card["expiry"] == "03/35"
    assert authorize_purchase(processor, renewed_card).status_code == 200


def test_reveal_needs_the_pin(holder):
    assert get_refusal(holder.post("/card/reveal", {"pin": WRONG_PIN})) == (403, "invalid_pin")


def test_five_wrong_pins_end_the_session(holder):
    for _ in range(5):
        holder.post("/card/reveal", {"pin": WRONG_PIN})

    assert holder.post("/card/reveal", {"pin": PIN}).status_code == 401


def test_locked_card_is_not_revealed(holder):
    set_card_locked(holder, True)

    assert get_refusal(holder.post("/card/reveal", {"pin": PIN})) == (409, "card_locked")


def test_card_of_a_frozen_account_is_not_revealed(holder):
    freeze_account(holder)

    assert get_refusal(holder.post("/card/reveal", {"pin": PIN})) == (409, "account_frozen")
