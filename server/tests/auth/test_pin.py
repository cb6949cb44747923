from collections import Counter
from functools import partial

import pytest

from tests.support.clients import PASSWORD, PIN, WRONG_PIN, call_concurrently, get_refusal
from tests.support.factories import create_holder
from tests.support.registration import sign_in

NEW_PIN = "730164"
PASSWORD_REQUIRED = (403, "password_required")


def get_attempts_left(response):
    assert get_refusal(response) == (403, "invalid_pin")
    return response.json()["details"]["attemptsLeft"]


@pytest.mark.parametrize(("seconds", "expected"), [(300, (204, None)), (301, PASSWORD_REQUIRED)])
def test_first_pin_needs_no_password_for_five_minutes(server, clock, seconds, expected):
    holder = create_holder(server, pin=None)
    clock.advance(seconds=seconds)

    assert get_refusal(holder.set_pin(PIN)) == expected


def test_refresh_does_not_reopen_the_first_pin_window(server, clock):
    holder = create_holder(server, pin=None)
    clock.advance(minutes=11)

    assert get_refusal(holder.set_pin(PIN)) == PASSWORD_REQUIRED


def test_replacing_a_pin_needs_the_password(holder):
    assert get_refusal(holder.set_pin(NEW_PIN)) == PASSWORD_REQUIRED


def test_password_replaces_the_pin(holder, chain):
    assert holder.set_pin(NEW_PIN, password=PASSWORD).status_code == 204

    assert holder.withdraw(chain, 100, pin=PIN).status_code == 403
    assert holder.withdraw(chain, 100, pin=NEW_PIN).status_code == 200


def test_wrong_password_keeps_the_pin(holder, chain):
    response = holder.set_pin(NEW_PIN, password="incorrecta 1")

    assert get_refusal(response) == (401, "invalid_credentials")
    assert holder.withdraw(chain, 100, pin=PIN).status_code == 200


def test_wrong_passwords_share_the_sign_in_lock(server, holder):
    for _ in range(5):
        holder.set_pin(NEW_PIN, password="incorrecta 1")

    assert get_refusal(sign_in(server, holder.username)) == (423, "account_locked")


@pytest.mark.parametrize("pin", ["12345", "1234567", "12345a", "123456\n", "١٢٣٤٥٦", 123456])
def test_pin_must_be_six_digits(holder, pin):
    assert get_refusal(holder.set_pin(pin, password=PASSWORD)) == (422, "invalid_request")


def test_debit_without_a_pin_is_refused(server, chain):
    holder = create_holder(server, balance_cents=100, pin=None)

    assert get_refusal(holder.withdraw(chain, 100)) == (409, "pin_not_set")


def test_fifth_wrong_pin_ends_the_session(holder, chain):
    responses = [holder.withdraw(chain, 100, pin=WRONG_PIN) for _ in range(5)]

    assert list(map(get_attempts_left, responses)) == [4, 3, 2, 1, 0]
    assert get_refusal(holder.withdraw(chain, 100)) == (401, "invalid_token")
    assert get_refusal(holder.refresh(pin=PIN)) == (401, "session_ended")


def test_unlock_and_debits_share_the_failure_count(holder, chain):
    holder.refresh(pin=WRONG_PIN)

    assert get_attempts_left(holder.withdraw(chain, 100, pin=WRONG_PIN)) == 3


def test_refresh_without_a_pin_keeps_the_failure_count(holder):
    holder.refresh(pin=WRONG_PIN)
    holder.refresh()

    assert get_attempts_left(holder.refresh(pin=WRONG_PIN)) == 3


def test_right_pin_resets_the_count_even_if_the_debit_is_refused(holder, chain):
    holder.refresh(pin=WRONG_PIN)
    assert get_refusal(holder.withdraw(chain, 300_001)) == (422, "insufficient_funds")

    assert get_attempts_left(holder.refresh(pin=WRONG_PIN)) == 4


def test_concurrent_guesses_get_five_attempts(holder, chain):
    guesses = [
        partial(holder.withdraw, chain, 100, WRONG_PIN),
        partial(holder.refresh, pin=WRONG_PIN),
    ]

    responses = call_concurrently(guesses * 8)

    assert Counter(response.status_code for response in responses) == {403: 5, 401: 11}
