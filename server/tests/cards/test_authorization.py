from collections import Counter
from functools import partial

import pytest

from tests.support.cards import authorize_purchase, reveal_card, set_card_locked
from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.factories import freeze_account

INVALID_CVV = (422, "invalid_cvv")
WRONG_CVV = "0000"


def send_wrong_cvvs(processor, card, count):
    for _ in range(count):
        assert get_refusal(authorize_purchase(processor, card, cvv=WRONG_CVV)) == INVALID_CVV


def list_declines(holder):
    items = get_result(holder.get("/notifications"))["items"]
    return [item["values"] for item in items if item["type"] == "cardDeclined"]


def test_authorization_holds_the_amount(holder, processor, card):
    get_result(authorize_purchase(processor, card, 20_000))

    assert holder.get_balances() == (300_000, 280_000)


def test_holder_sees_a_pending_purchase_with_the_trimmed_merchant_name(holder, processor, card):
    authorize_purchase(processor, card, merchantName=" EL FARO    MX ")

    (movement,) = holder.list_movements(type="cardPurchase")

    assert (movement["counterparty"], movement["status"]) == ("EL FARO MX", "pending")


@pytest.mark.parametrize(("seconds", "expected"), [(299.999, (200, None)), (300, INVALID_CVV)])
def test_cvv_is_valid_for_exactly_300_seconds(processor, card, clock, seconds, expected):
    clock.advance(seconds=seconds)

    assert get_refusal(authorize_purchase(processor, card)) == expected


def test_new_reveal_invalidates_the_previous_cvv(holder, processor, card):
    reveal_card(holder)

    assert get_refusal(authorize_purchase(processor, card)) == INVALID_CVV


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"pan": "9999990000000006"}, "card_not_found"),
        ({"expiry": "02/31"}, "invalid_expiry"),
        ({"amountCents": 300_001}, "insufficient_funds"),
        ({"amountCents": 0}, "invalid_request"),
        ({"amountCents": 1.5}, "invalid_request"),
        ({"cvv": "١٢٣"}, "invalid_request"),
        ({"merchantName": " "}, "invalid_request"),
        ({"merchantName": "A\u202eB"}, "invalid_request"),
        ({"merchantName": "A" * 81}, "invalid_request"),
    ],
)
def test_invalid_purchase_holds_nothing(holder, processor, card, fields, expected_code):
    assert get_refusal(authorize_purchase(processor, card, **fields))[1] == expected_code
    assert holder.get_balances() == (300_000, 300_000)


def test_decline_does_not_tell_the_processor_the_balance(processor, card):
    assert "300000" not in authorize_purchase(processor, card, 400_000).text


def test_locked_card_is_declined(holder, processor, card):
    set_card_locked(holder, True)

    assert get_refusal(authorize_purchase(processor, card)) == (409, "card_locked")


def test_unlocking_does_not_restore_the_cvv(holder, processor, card):
    set_card_locked(holder, True)
    set_card_locked(holder, False)

    assert get_refusal(authorize_purchase(processor, card)) == INVALID_CVV


def test_frozen_account_is_declined(holder, processor, card):
    freeze_account(holder)

    assert get_refusal(authorize_purchase(processor, card)) == (409, "account_frozen")


@pytest.mark.parametrize(("failure_count", "expected_reason"), [(4, None), (5, "cvvFailures")])
def test_fifth_wrong_cvv_locks_the_card(holder, processor, card, failure_count, expected_reason):
    send_wrong_cvvs(processor, card, failure_count)

    assert get_result(holder.get("/card"))["lockReason"] == expected_reason


def test_correct_cvv_resets_the_failure_count(processor, card):
    send_wrong_cvvs(processor, card, 4)
    get_result(authorize_purchase(processor, card))
    send_wrong_cvvs(processor, card, 4)

    assert authorize_purchase(processor, card).status_code == 200


def test_replayed_wrong_cvv_counts_once(processor, card):
    key = generate_key()
    for _ in range(5):
        authorize_purchase(processor, card, key=key, cvv=WRONG_CVV)

    assert authorize_purchase(processor, card).status_code == 200


def test_concurrent_guesses_get_five_attempts(processor, card):
    guess = partial(authorize_purchase, processor, card, cvv=WRONG_CVV)

    codes = Counter(get_refusal(response)[1] for response in call_concurrently([guess] * 12))

    assert codes == {"invalid_cvv": 5, "card_locked": 7}


def test_concurrent_purchases_cannot_overdraw(processor, card):
    purchase = partial(authorize_purchase, processor, card, 300_000)

    codes = Counter(get_refusal(response)[1] for response in call_concurrently([purchase] * 8))

    assert codes == {None: 1, "insufficient_funds": 7}


def test_replay_after_the_cvv_expired_returns_the_authorization(processor, card, clock):
    key = generate_key()
    authorization = get_result(authorize_purchase(processor, card, key=key))
    clock.advance(minutes=6)

    assert get_result(authorize_purchase(processor, card, key=key)) == authorization


def test_store_cannot_authorize(chain, card):
    assert get_refusal(authorize_purchase(chain, card)) == (403, "partner_not_allowed")


def test_holder_is_notified_of_a_decline(holder, processor, card):
    authorize_purchase(processor, card, 400_000)

    (decline,) = list_declines(holder)

    assert (decline["reason"], decline["amountCents"]) == ("insufficient_funds", 400_000)


def test_declines_notify_at_most_ten_times_an_hour(holder, processor, card):
    for _ in range(12):
        authorize_purchase(processor, card, 400_000)

    assert len(list_declines(holder)) == 10
