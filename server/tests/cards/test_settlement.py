from functools import partial

import pytest

from tests.support.cards import (
    authorize_purchase,
    create_processor,
    set_card_locked,
    settle_purchase,
)
from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.factories import freeze_account

NOT_PENDING = (409, "authorization_not_pending")


@pytest.fixture
def authorization_id(processor, card):
    return get_result(authorize_purchase(processor, card, 20_000))["id"]


@pytest.fixture
def send_settlement(processor, authorization_id):
    return partial(settle_purchase, processor, authorization_id)


def test_capture_debits_the_amount(holder, send_settlement):
    assert get_result(send_settlement("capture", 20_000))["status"] == "captured"
    assert holder.get_balances() == (280_000, 280_000)


def test_partial_capture_releases_the_remainder(holder, send_settlement):
    send_settlement("capture", 15_000)

    assert holder.get_balances() == (285_000, 285_000)


def test_receipt_of_a_partial_capture_states_the_authorized_amount(holder, send_settlement):
    send_settlement("capture", 15_000)

    movement = holder.list_movements(type="cardPurchase")[0]

    assert (movement["amountCents"], movement["details"]) == (15_000, {"authorizedCents": 20_000})


def test_capture_above_the_authorization_is_refused(send_settlement):
    assert get_refusal(send_settlement("capture", 20_001)) == (422, "capture_exceeds_hold")


def test_capture_without_an_amount_is_refused(send_settlement):
    assert get_refusal(send_settlement("capture")) == (422, "invalid_request")


@pytest.mark.parametrize("block_card", [freeze_account, partial(set_card_locked, is_locked=True)])
def test_later_block_does_not_prevent_the_capture(holder, send_settlement, block_card):
    block_card(holder)

    assert send_settlement("capture", 20_000).status_code == 200


def test_reversal_releases_the_hold(holder, send_settlement):
    assert get_result(send_settlement("reverse"))["status"] == "reversed"
    assert holder.get_balances() == (300_000, 300_000)


def test_concurrent_captures_and_reversals_have_one_winner(send_settlement):
    calls = [partial(send_settlement, "capture", 5_000), partial(send_settlement, "reverse")] * 4

    outcomes = sorted(get_refusal(response) for response in call_concurrently(calls))

    assert outcomes == [(200, None)] + [NOT_PENDING] * 7


def test_authorization_can_be_captured_until_its_seventh_day_ends(send_settlement, clock):
    clock.advance(days=7, seconds=-1)

    assert send_settlement("capture", 20_000).status_code == 200


def test_stale_authorization_is_released_after_seven_days(holder, send_settlement, clock):
    clock.advance(days=7)

    assert holder.get_balances() == (300_000, 300_000)
    assert send_settlement("capture", 20_000).json()["details"] == {"status": "expired"}


def test_refunds_add_up_to_the_captured_amount(holder, send_settlement):
    send_settlement("capture", 15_000)

    statuses = [get_result(send_settlement("refund", cents))["status"] for cents in (5_000, 10_000)]

    assert statuses == ["captured", "refunded"]
    assert holder.get_balances() == (300_000, 300_000)


def test_refund_above_the_captured_amount_is_refused(send_settlement):
    send_settlement("capture", 15_000)

    assert get_refusal(send_settlement("refund", 15_001)) == (422, "refund_exceeds_capture")


def test_uncaptured_authorization_cannot_be_refunded(send_settlement):
    assert get_refusal(send_settlement("refund", 1)) == (422, "refund_exceeds_capture")


def test_replayed_refund_credits_once(holder, send_settlement):
    send_settlement("capture", 20_000)
    key = generate_key()

    for _ in range(2):
        get_result(send_settlement("refund", 5_000, key))

    assert holder.get_balances() == (285_000, 285_000)


@pytest.mark.parametrize("action", ["capture", "reverse", "refund"])
def test_another_processor_cannot_find_the_authorization(server, authorization_id, action):
    response = settle_purchase(create_processor(server, "Otra"), authorization_id, action, 100)

    assert get_refusal(response) == (404, "not_found")


def test_processor_cannot_capture_a_withdrawal_hold(holder, chain, processor):
    token = get_result(holder.withdraw(chain, 50_000))

    response = settle_purchase(processor, token["movementId"], "capture", 50_000)

    assert get_refusal(response) == (404, "not_found")
