from functools import partial

import pytest

from cauce.registration.models import consents, roster_entries
from cauce.users import service as users_service
from cauce.users.models import users
from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.factories import CURP, EMAIL, FULL_NAME, create_holder, create_roster_entry
from tests.support.registration import (
    check_curp,
    register,
    request_email_code,
    request_institution_code,
    request_registration_token,
    sign_in,
    verify_code,
)


@pytest.fixture
def token(server):
    create_roster_entry(server)
    return request_registration_token(server)


def test_check_returns_only_a_masked_email(server):
    create_roster_entry(server)

    assert check_curp(server).json() == {"maskedEmail": "m***@example.com", "emailStatus": "sent"}


def test_verification_returns_the_roster_data(server):
    create_roster_entry(server)

    result = get_result(verify_code(server, request_email_code(server)))

    assert (result["fullName"], result["birthDate"], result["email"]) == (
        FULL_NAME,
        "1955-01-01",
        EMAIL,
    )


@pytest.mark.parametrize(
    ("roster_curp", "typed_curp"),
    [
        ("OXCA550101HYNYHN04", "OXCA550101HYNYHN04"),
        ("LOPA080229XDFPRLA6", "LOPA080229XDFPRLA6"),
        ("LOPA080229XDFPRLA6", "lopa080229xdfprla6"),
        ("LOPA080229XDFPRLA6", " LOPA 080229-XDFPRLA6 "),
    ],
)
def test_roster_curp_registers_and_signs_in(server, roster_curp, typed_curp):
    create_roster_entry(server, roster_curp)
    token = request_registration_token(server, typed_curp)

    username = get_result(register(server, token))["username"]

    assert get_result(sign_in(server, username))["user"]["curp"] == roster_curp


@pytest.mark.parametrize("curp", ["", CURP[:-1], CURP + "1", "1" + CURP[1:], CURP[:-1] + "\0"])
def test_malformed_curp_is_refused(server, curp):
    assert get_refusal(check_curp(server, curp)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("curp", "is_valid"), [("OXCA550101HYNYHN04", True), ("OXCA550101HYNYHN05", False)]
)
def test_unknown_curp_is_refused_with_a_check_digit_hint(server, curp, is_valid):
    error = check_curp(server, curp).json()

    assert (error["code"], error["details"]) == (
        "curp_not_in_roster",
        {"checkDigitValid": is_valid},
    )


def test_curp_that_is_not_accepted_is_refused(server):
    create_roster_entry(server, accepted=False)

    assert get_refusal(check_curp(server)) == (422, "curp_not_in_roster")


def test_acceptance_withdrawn_after_verification_stops_registration(server, token):
    server.execute(roster_entries.update().values(accepted=False))

    assert get_refusal(register(server, token)) == (422, "curp_not_in_roster")


def test_registered_curp_is_refused(server, token):
    register(server, token)

    assert get_refusal(check_curp(server)) == (409, "curp_already_registered")


def test_username_is_emailed_to_the_address_of_step_three(server, token):
    username = get_result(register(server, token, email="hija@example.com"))["username"]

    email = server.receive_emails()[-1]
    assert email.recipient == "hija@example.com"
    assert f"Tu usuario es: {username}" in email.body


def test_edited_address_does_not_count_as_verified(server, token):
    register(server, token, email="hija@example.com")

    assert server.fetch_rows(users)[0].verified_email == EMAIL


def test_language_selects_the_text_of_both_emails(server, token):
    check_curp(server, language="en")
    server.deliver_outbox()
    register(server, token, language="en")

    subjects = [email.subject for email in server.receive_emails()[-2:]]
    assert subjects == ["Your Cauce code", "Your Cauce username"]


def test_person_without_a_mailbox_registers_with_an_institution_code(server):
    create_roster_entry(server, email=None)
    assert check_curp(server).json() == {"maskedEmail": None, "emailStatus": "no_email"}
    token = get_result(verify_code(server, request_institution_code(server)))["registrationToken"]

    assert get_result(register(server, token, email=None))["username"].startswith("maria")
    assert server.receive_emails() == []


def test_consent_to_both_documents_is_recorded(server, clock, token):
    register(server, token)

    recorded = [(row.document, row.accepted_at) for row in server.fetch_rows(consents)]
    assert recorded == [("privacy", clock.now()), ("terms", clock.now())]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("acceptedTerms", False),
        ("acceptedPrivacy", False),
        ("password", "abcde12"),
        ("password", "abcdefgh"),
        ("password", "12345678"),
        ("password", "a1" * 65),
        ("email", "maria"),
        ("email", "maria@example.com\r\nBcc: other@example.com"),
    ],
)
def test_invalid_field_is_named_and_leaves_the_token_usable(server, token, field, value):
    fields = register(server, token, **{field: value}).json()["details"]["fields"]

    assert [problem["field"] for problem in fields] == [field]
    assert register(server, token, password="abcdefg1").status_code == 200


def test_repeated_registration_returns_the_same_username_and_sends_one_email(server, token):
    assert get_result(register(server, token)) == get_result(register(server, token))
    assert len(server.receive_emails()) == 2


def test_used_token_cannot_set_another_password(server, token):
    register(server, token)

    response = register(server, token, password="otra clave 1")

    assert get_refusal(response) == (409, "curp_already_registered")


def test_unknown_token_is_refused(server):
    assert get_refusal(register(server, "unknown")) == (422, "invalid_registration_token")


def test_token_expires_after_thirty_minutes(server, clock, token):
    clock.advance(minutes=30)

    assert get_refusal(register(server, token)) == (422, "invalid_registration_token")


def test_concurrent_registrations_of_one_curp_create_one_user(server, token):
    tokens = [token, request_registration_token(server), request_registration_token(server)]

    responses = call_concurrently([partial(register, server, token) for token in tokens])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_username_collision_adds_a_digit(server, token, monkeypatch):
    create_holder(server, username="maria7777")
    monkeypatch.setattr(users_service, "generate_digits", lambda digit_count: "7" * digit_count)

    assert get_result(register(server, token)) == {"username": "maria77777"}
