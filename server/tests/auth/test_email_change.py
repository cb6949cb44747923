import pytest
from sqlalchemy import update

from cauce.users.models import users
from tests.support import recovery
from tests.support.clients import PASSWORD, get_refusal, get_result
from tests.support.factories import EMAIL

NEW_EMAIL = "nueva@example.com"
INVALID_CODE = (422, "invalid_verification_code")


def request_change(holder, email=NEW_EMAIL, password=PASSWORD):
    return holder.post("/me/email", {"email": email, "password": password})


def request_code(holder, **fields):
    get_result(request_change(holder, **fields))
    return recovery.read_emailed_code(holder.server)


def confirm_change(holder, code):
    return holder.post("/me/email/verify", {"verificationCode": code})


def get_addresses(holder):
    user = get_result(holder.get("/me"))
    return user["email"], user["verifiedEmail"]


def test_address_is_unchanged_until_the_code_is_verified(holder):
    request_code(holder)

    assert get_refusal(confirm_change(holder, "00000000")) == INVALID_CODE
    assert get_addresses(holder) == (EMAIL, EMAIL)


def test_code_replaces_the_address(holder):
    confirm_change(holder, request_code(holder))

    assert get_addresses(holder) == (NEW_EMAIL, NEW_EMAIL)


def test_code_verifies_an_unchanged_address_once(holder):
    code = request_code(holder, email=EMAIL)
    get_result(confirm_change(holder, code))

    assert get_refusal(confirm_change(holder, code)) == INVALID_CODE


def test_new_address_gets_the_code_and_the_old_one_a_notice(server, holder):
    confirm_change(holder, request_code(holder))

    assert [(email.recipient, email.subject) for email in server.receive_emails()] == [
        (NEW_EMAIL, "Tu código de Cauce"),
        (EMAIL, "Tu correo en Cauce cambió"),
    ]


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(None, "password_required"), ("wrong 1234", "invalid_credentials")],
)
def test_change_needs_the_password(server, holder, password, expected_code):
    assert get_refusal(request_change(holder, password=password))[1] == expected_code
    assert server.receive_emails() == []


def test_address_typed_at_registration_is_verified_without_the_password(server, holder):
    server.execute(update(users).values(email=NEW_EMAIL))

    confirm_change(holder, request_code(holder, password=None))

    assert get_addresses(holder) == (NEW_EMAIL, NEW_EMAIL)


def test_code_for_a_new_address_does_not_recover_the_account(holder):
    assert get_refusal(recovery.verify_code(holder, request_code(holder))) == INVALID_CODE


@pytest.mark.parametrize("channel", ["email", "institution"])
def test_recovery_code_does_not_verify_an_address(holder, channel):
    request_code(holder)

    code = recovery.request_recovery_code(holder, channel)

    assert get_refusal(confirm_change(holder, code)) == INVALID_CODE


def test_change_voids_a_recovery_code_in_the_old_mailbox(holder):
    code = recovery.request_recovery_code(holder)

    confirm_change(holder, request_code(holder))

    assert get_refusal(recovery.verify_code(holder, code)) == INVALID_CODE


def test_recovery_voids_a_pending_change(holder):
    code = request_code(holder)

    recovery.recover_account(holder, "institution")

    assert get_refusal(confirm_change(holder, code)) == INVALID_CODE


def test_daily_limit_is_separate_from_that_of_recovery(holder):
    statuses = [get_result(request_change(holder))["emailStatus"] for _ in range(6)]

    assert statuses == ["sent"] * 5 + ["daily_limit_reached"]
    assert get_result(recovery.check_curp(holder))["emailStatus"] == "sent"


@pytest.mark.parametrize(
    ("seconds", "expected_code"), [(86_399, "email_change_blocked"), (86_400, None)]
)
def test_address_is_fixed_for_24_hours_after_emailed_recovery(
    clock, holder, seconds, expected_code
):
    recovery.recover_account(holder)
    clock.advance(seconds=seconds)

    assert get_refusal(request_change(holder))[1] == expected_code


def test_frozen_account_keeps_its_address(holder):
    recovery.freeze_account(holder)
    recovery.sign_in_again(holder)

    assert get_refusal(request_change(holder)) == (409, "account_frozen")
