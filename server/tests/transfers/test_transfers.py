import base64
from datetime import UTC, datetime
from functools import partial

import pytest
from sqlalchemy import update

from cauce.transfers.recipients import TOKEN_PREFIX
from cauce.users.models import UserStatus, users
from tests.support.clients import (
    WRONG_PIN,
    call_concurrently,
    generate_key,
    get_refusal,
    get_result,
)
from tests.support.factories import create_holder, freeze_account
from tests.support.transfers import get_recipient_token, send_to_token, send_transfer


@pytest.fixture
def sender(server):
    return create_holder(server, balance_cents=3_000_000)


@pytest.fixture
def recipient(server):
    return create_holder(server)


def get_alias(holder):
    return get_result(holder.get("/me"))["alias"]


def get_remaining_cents(holder):
    return get_result(holder.get("/transfers/limits"))["remainingTodayCents"]


def test_transfer_debits_the_sender_and_credits_the_recipient(holder, recipient):
    get_result(send_transfer(holder, recipient, 20_000))

    assert holder.get_balances() == (280_000, 280_000)
    assert recipient.get_balances() == (20_000, 20_000)


def test_each_movement_names_the_other_party_by_alias(holder, recipient):
    sent = get_result(send_transfer(holder, recipient, 20_000))

    (received,) = recipient.list_movements()
    assert (sent["type"], sent["counterparty"]) == ("transferOut", get_alias(recipient))
    assert (received["type"], received["counterparty"]) == ("transferIn", get_alias(holder))


def test_transfer_to_oneself_is_refused(holder):
    assert get_refusal(send_transfer(holder, holder, 100)) == (422, "self_transfer")


@pytest.mark.parametrize(
    ("amount_cents", "expected_code"), [(500_000, None), (500_001, "transfer_limit_exceeded")]
)
def test_transfer_limit_is_5000_pesos(sender, recipient, amount_cents, expected_code):
    assert get_refusal(send_transfer(sender, recipient, amount_cents))[1] == expected_code


@pytest.mark.parametrize("amount_cents", [0, -5, 1.5, "100", 2**63])
def test_invalid_amount_is_refused(holder, recipient, amount_cents):
    assert get_refusal(send_transfer(holder, recipient, amount_cents)) == (422, "invalid_request")


def test_transfer_over_daily_limit_reports_what_is_left(sender, recipient):
    get_result(send_transfer(sender, recipient, 500_000))
    get_result(send_transfer(sender, recipient, 400_000))

    error = send_transfer(sender, recipient, 100_001).json()

    assert error["code"] == "daily_limit_exceeded"
    assert error["details"] == {"limitCents": 1_000_000, "remainingCents": 100_000}


def test_daily_limit_restarts_at_midnight_in_mexico_city(sender, recipient, clock):
    clock.time = datetime(2027, 1, 31, 20, 0, tzinfo=UTC)
    get_result(send_transfer(sender, recipient, 500_000))
    clock.time = datetime(2027, 2, 1, 3, 30, tzinfo=UTC)
    get_result(send_transfer(sender, recipient, 500_000))
    assert get_remaining_cents(sender) == 0

    clock.time = datetime(2027, 2, 1, 6, 0, tzinfo=UTC)
    get_result(send_transfer(sender, recipient, 100))

    assert get_remaining_cents(sender) == 999_900


def test_refused_transfer_does_not_count_towards_the_daily_limit(holder, recipient):
    assert get_refusal(send_transfer(holder, recipient, 300_001)) == (422, "insufficient_funds")

    assert get_remaining_cents(holder) == 1_000_000


def test_held_money_cannot_be_sent(holder, recipient, chain):
    get_result(holder.withdraw(chain, 250_000))

    assert get_refusal(send_transfer(holder, recipient, 50_001)) == (422, "insufficient_funds")


def test_concurrent_transfers_stay_within_the_daily_limit(sender, recipient):
    send = partial(send_to_token, sender, get_recipient_token(recipient), 300_000)

    codes = [get_refusal(response)[1] for response in call_concurrently([send] * 10)]

    assert (codes.count(None), codes.count("daily_limit_exceeded")) == (3, 7)
    assert recipient.get_balances() == (900_000, 900_000)


def test_concurrent_transfers_in_both_directions_all_succeed(holder, sender):
    calls = [
        partial(send_to_token, holder, get_recipient_token(sender), 100),
        partial(send_to_token, sender, get_recipient_token(holder), 100),
    ]

    responses = call_concurrently(calls * 10)

    assert {response.status_code for response in responses} == {200}
    assert holder.get_balances() == (300_000, 300_000)


def test_wrong_pin_moves_no_money(holder, recipient):
    assert get_refusal(send_transfer(holder, recipient, 100, pin=WRONG_PIN)) == (403, "invalid_pin")

    assert recipient.get_balances() == (0, 0)


def test_frozen_account_cannot_send(holder, recipient):
    freeze_account(holder)

    assert get_refusal(send_transfer(holder, recipient, 100)) == (409, "account_frozen")


def test_frozen_account_receives(holder, recipient):
    freeze_account(recipient)

    assert get_refusal(send_transfer(holder, recipient, 100)) == (200, None)


def test_transfer_to_a_deleted_account_is_refused(server, holder, recipient):
    token = get_recipient_token(recipient)
    statement = update(users).where(users.c.id == recipient.id)
    server.execute(statement.values(status=UserStatus.DELETION_REQUESTED))

    assert get_refusal(send_to_token(holder, token, 100)) == (409, "recipient_unavailable")


@pytest.mark.parametrize(
    ("seconds", "expected_code"), [(599, None), (600, "recipient_token_expired")]
)
def test_recipient_token_lasts_ten_minutes(holder, recipient, clock, seconds, expected_code):
    token = get_recipient_token(recipient)
    clock.advance(seconds=seconds)

    assert get_refusal(send_to_token(holder, token, 100))[1] == expected_code


def test_replay_after_the_token_expired_returns_the_original(holder, recipient, clock):
    send = partial(send_to_token, holder, get_recipient_token(recipient), 100, key=generate_key())
    expected_movement = get_result(send())
    clock.advance(hours=1)

    assert get_result(send()) == expected_movement
    assert recipient.get_balances() == (100, 100)


@pytest.mark.parametrize("token", ["x", "ñ", TOKEN_PREFIX, TOKEN_PREFIX + "A" * 96])
def test_token_that_the_server_did_not_issue_is_refused(holder, token):
    assert get_refusal(send_to_token(holder, token, 100)) == (422, "invalid_recipient_token")


def test_recipient_token_does_not_contain_the_user_id(recipient):
    token = get_recipient_token(recipient)

    assert recipient.id.encode() not in base64.urlsafe_b64decode(token.removeprefix(TOKEN_PREFIX))


def test_scanned_receive_code_resolves_to_the_alias(holder, recipient):
    token = get_recipient_token(recipient)

    assert get_result(holder.post("/scans", {"payload": token})) == {
        "type": "recipient",
        "recipientToken": token,
        "alias": get_alias(recipient),
    }


def test_scanning_ones_own_code_is_refused(holder):
    response = holder.post("/scans", {"payload": get_recipient_token(holder)})

    assert get_refusal(response) == (422, "self_transfer")
