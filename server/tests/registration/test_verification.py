from collections import Counter
from datetime import UTC, datetime
from functools import partial

import pytest

from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.factories import CURP, create_roster_entry
from tests.support.registration import (
    check_curp,
    register,
    request_email_code,
    request_institution_code,
    verify_code,
)

WRONG_CODE = "00000000"
ACCEPTED = (200, None)
INVALID = (422, "invalid_verification_code")
EXCEEDED = (429, "verification_attempts_exceeded")


@pytest.fixture(autouse=True)
def roster_entry(server):
    create_roster_entry(server)


def guess_wrong_code(server, guess_count):
    for _ in range(guess_count):
        verify_code(server, WRONG_CODE)


def test_code_is_refused_when_none_was_issued(server):
    assert get_refusal(verify_code(server, WRONG_CODE)) == INVALID


@pytest.mark.parametrize(("seconds", "expected"), [(599, ACCEPTED), (600, INVALID)])
def test_email_code_lasts_ten_minutes(server, clock, seconds, expected):
    code = request_email_code(server)
    clock.advance(seconds=seconds)

    assert get_refusal(verify_code(server, code)) == expected


@pytest.mark.parametrize(("guess_count", "expected"), [(4, ACCEPTED), (5, EXCEEDED)])
def test_email_code_allows_five_attempts(server, guess_count, expected):
    code = request_email_code(server)
    guess_wrong_code(server, guess_count)

    assert get_refusal(verify_code(server, code)) == expected


def test_concurrent_guesses_get_five_attempts(server):
    request_email_code(server)

    responses = call_concurrently([partial(verify_code, server, WRONG_CODE)] * 12)

    assert Counter(map(get_refusal, responses)) == {INVALID: 5, EXCEEDED: 7}


def test_email_code_survives_a_lost_response(server):
    code = request_email_code(server)
    verify_code(server, code)

    assert get_refusal(verify_code(server, code)) == ACCEPTED


def test_code_that_registered_an_account_cannot_recover_it(server):
    code = request_email_code(server)
    get_result(register(server, get_result(verify_code(server, code))["registrationToken"]))

    response = server.client.post("/recovery/verify", json={"curp": CURP, "verificationCode": code})

    assert get_refusal(response) == INVALID


def test_resend_replaces_the_code_and_restores_the_attempts(server):
    first_code = request_email_code(server)
    guess_wrong_code(server, 5)
    second_code = request_email_code(server)

    assert get_refusal(verify_code(server, first_code)) == INVALID
    assert get_refusal(verify_code(server, second_code)) == ACCEPTED


def test_code_of_another_curp_is_refused(server):
    create_roster_entry(server, "OXCA550101HYNYHN04")
    request_email_code(server)
    other_code = request_email_code(server, "OXCA550101HYNYHN04")

    assert get_refusal(verify_code(server, other_code)) == INVALID


def test_sixth_code_of_a_day_is_not_sent_and_the_fifth_still_works(server):
    codes = [request_email_code(server) for _ in range(5)]

    assert get_result(check_curp(server))["emailStatus"] == "daily_limit_reached"
    assert len(server.receive_emails()) == 5
    assert get_refusal(verify_code(server, codes[-1])) == ACCEPTED


def test_daily_limit_ends_at_midnight_in_mexico_city(server, clock):
    for _ in range(5):
        check_curp(server)

    clock.time = datetime(2027, 1, 16, 5, 59, tzinfo=UTC)
    assert get_result(check_curp(server))["emailStatus"] == "daily_limit_reached"
    clock.advance(minutes=1)
    assert get_result(check_curp(server))["emailStatus"] == "sent"


@pytest.mark.parametrize(("hours", "expected"), [(167, ACCEPTED), (168, INVALID)])
def test_institution_code_lasts_seven_days(server, clock, hours, expected):
    code = request_institution_code(server)
    clock.advance(hours=hours)

    assert get_refusal(verify_code(server, code)) == expected


def test_institution_code_survives_a_lost_response(server):
    code = request_institution_code(server)
    verify_code(server, code)

    assert get_refusal(verify_code(server, code)) == ACCEPTED


def test_institution_code_works_while_an_email_code_is_live(server):
    code = request_institution_code(server)
    request_email_code(server)

    assert get_refusal(verify_code(server, code)) == ACCEPTED


def test_exhausted_email_codes_do_not_disable_the_institution_code(server):
    code = request_institution_code(server)
    for _ in range(5):
        check_curp(server)
        guess_wrong_code(server, 5)

    assert get_refusal(verify_code(server, code)) == ACCEPTED


def test_institution_code_allows_ten_attempts_an_hour(server, clock):
    code = request_institution_code(server)
    guess_wrong_code(server, 10)

    assert verify_code(server, code).json()["details"] == {"retryAt": "2027-01-15T19:00:00Z"}
    clock.advance(hours=1)
    assert get_refusal(verify_code(server, code)) == ACCEPTED
