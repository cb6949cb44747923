from functools import partial

import pytest
from sqlalchemy import update

from cauce.notifications import templates
from cauce.users.models import users
from tests.support.clients import PASSWORD, call_concurrently, get_refusal, get_result
from tests.support.factories import CURP, EMAIL, create_holder, create_roster_entry
from tests.support.recovery import (
    NEW_PASSWORD,
    check_curp,
    recover_account,
    request_recovery_code,
    request_recovery_token,
    set_password,
    sign_in_again,
    verify_code,
)
from tests.support.registration import register, request_registration_token, sign_in

ACCEPTED = (200, None)
INVALID_CODE = (422, "invalid_verification_code")
INVALID_TOKEN = (422, "invalid_recovery_token")


def update_user(holder, **columns):
    holder.server.execute(update(users).where(users.c.id == holder.id).values(**columns))


def test_check_reveals_only_a_masked_address(holder):
    assert get_result(check_curp(holder)) == {
        "maskedEmail": "m***@example.com",
        "emailStatus": "sent",
    }


def test_curp_without_an_account_is_refused(server):
    create_roster_entry(server)

    response = server.client.post("/recovery/check", json={"curp": CURP})

    assert get_refusal(response) == (422, "curp_not_registered")


def test_code_goes_to_the_last_verified_address(server, holder):
    update_user(holder, email="typo@example.com")

    check_curp(holder)

    assert [email.recipient for email in server.receive_emails()] == [EMAIL]


def test_unverified_address_receives_no_code(server, holder):
    update_user(holder, verified_email=None)

    assert get_result(check_curp(holder)) == {"maskedEmail": None, "emailStatus": "unavailable"}
    assert server.receive_emails() == []


@pytest.mark.parametrize("channel", ["email", "institution"])
def test_verified_code_reveals_the_username(holder, channel):
    code = request_recovery_code(holder, channel)

    assert get_result(verify_code(holder, code))["username"] == holder.username


def test_code_of_another_holder_is_refused(server, holder):
    request_recovery_code(holder)
    code = request_recovery_code(create_holder(server))

    assert get_refusal(verify_code(holder, code)) == INVALID_CODE


def test_five_wrong_codes_disable_the_emailed_code(holder):
    code = request_recovery_code(holder)
    for _ in range(5):
        verify_code(holder, "00000000")

    assert get_refusal(verify_code(holder, code)) == (429, "verification_attempts_exceeded")


def test_recovery_replaces_the_password(server, holder):
    set_password(holder, request_recovery_token(holder))

    assert get_refusal(sign_in(server, holder.username)) == (401, "invalid_credentials")
    assert get_refusal(sign_in(server, holder.username, NEW_PASSWORD)) == ACCEPTED


def test_recovery_erases_the_pin(holder):
    set_password(holder, request_recovery_token(holder))
    sign_in_again(holder, NEW_PASSWORD)

    assert get_result(holder.get("/me"))["hasPin"] is False


def test_recovery_clears_a_lockout(server, holder):
    for _ in range(5):
        sign_in(server, holder.username, "wrong 1234")

    set_password(holder, request_recovery_token(holder))

    assert get_refusal(sign_in(server, holder.username, NEW_PASSWORD)) == ACCEPTED


def test_verifying_a_code_does_not_clear_a_lockout(server, holder):
    for _ in range(5):
        sign_in(server, holder.username, "wrong 1234")

    request_recovery_token(holder)

    assert get_refusal(sign_in(server, holder.username)) == (423, "account_locked")


def test_recovery_notifies_the_holder(server, holder):
    set_password(holder, request_recovery_token(holder))

    assert server.receive_emails()[-1].subject == "Tu cuenta de Cauce se recuperó"
    sign_in_again(holder, NEW_PASSWORD)
    assert get_result(holder.get("/notifications"))["items"][1]["type"] == "accountRecovered"


def test_weak_password_leaves_the_token_usable(holder):
    token = request_recovery_token(holder)

    assert get_refusal(set_password(holder, token, "short1")) == (422, "invalid_request")
    assert get_refusal(set_password(holder, token)) == ACCEPTED


@pytest.mark.parametrize(("seconds", "expected"), [(1799, ACCEPTED), (1800, INVALID_TOKEN)])
def test_token_lasts_thirty_minutes(clock, holder, seconds, expected):
    token = request_recovery_token(holder)
    clock.advance(seconds=seconds)

    assert get_refusal(set_password(holder, token)) == expected


def test_repeated_request_ends_no_new_session(holder):
    token = request_recovery_token(holder)
    expected = get_result(set_password(holder, token))
    sign_in_again(holder, NEW_PASSWORD)

    assert get_result(set_password(holder, token)) == expected
    assert get_refusal(holder.get("/me")) == ACCEPTED


def test_token_sets_only_one_password(holder):
    token = request_recovery_token(holder)

    responses = call_concurrently(
        [partial(set_password, holder, token, f"password {index}") for index in range(4)]
    )

    assert sorted(map(get_refusal, responses)) == [ACCEPTED] + [INVALID_TOKEN] * 3


def test_registration_token_recovers_nothing(server, holder):
    create_roster_entry(server)
    token = request_registration_token(server)
    get_result(register(server, token))

    assert get_refusal(set_password(holder, token)) == INVALID_TOKEN


def test_emailed_code_survives_a_lost_response(holder):
    code = request_recovery_code(holder)
    verify_code(holder, code)

    token = get_result(verify_code(holder, code))["recoveryToken"]

    assert get_refusal(set_password(holder, token)) == ACCEPTED


@pytest.mark.parametrize("channel", ["email", "institution"])
def test_code_recovers_once(holder, channel):
    code = request_recovery_code(holder, channel)
    set_password(holder, get_result(verify_code(holder, code))["recoveryToken"])

    assert get_refusal(verify_code(holder, code)) == INVALID_CODE


def test_emailed_recovery_leaves_the_institution_code_valid(holder):
    code = request_recovery_code(holder, "institution")

    recover_account(holder, "email")

    assert get_refusal(verify_code(holder, code)) == ACCEPTED


def test_institution_recovery_revokes_an_emailed_token(holder):
    token = request_recovery_token(holder, "email")

    recover_account(holder, "institution")

    assert get_refusal(set_password(holder, token, PASSWORD)) == INVALID_TOKEN


def erase_credentials(holder):
    erased_columns = dict.fromkeys(["email", "verified_email", "password_hash", "pin_hash"])
    update_user(holder, status="deletionRequested", **erased_columns)


def test_account_without_a_password_refuses_sign_in(server, holder):
    erase_credentials(holder)

    assert get_refusal(sign_in(server, holder.username)) == (401, "invalid_credentials")


def test_institution_code_reopens_an_erased_account(holder):
    erase_credentials(holder)

    recover_account(holder, "institution")

    assert get_result(holder.get("/me"))["status"] == "active"


def test_recovery_leaves_a_deletion_request_pending(holder):
    update_user(holder, status="deletionRequested")

    recover_account(holder)

    assert get_result(holder.get("/me"))["status"] == "deletionRequested"


def test_no_email_contains_a_link():
    bodies = [
        body
        for template in vars(templates).values()
        if isinstance(template, templates.EmailTemplate)
        for body in template.bodies.values()
    ]

    assert len(bodies) > 10
    assert [body for body in bodies if "://" in body or "www." in body] == []
