import pytest

from tests.support.clients import get_refusal, get_result
from tests.support.factories import create_deposit
from tests.support.recovery import (
    check_curp,
    freeze_account,
    get_account_state,
    recover_account,
    request_recovery_code,
    request_recovery_token,
    set_password,
    sign_in_again,
    unfreeze_account,
    verify_code,
)


@pytest.fixture
def frozen_holder(holder):
    freeze_account(holder)
    sign_in_again(holder)
    return holder


def test_home_reports_the_frozen_status(frozen_holder):
    assert get_account_state(frozen_holder)["status"] == "frozen"


def test_debit_is_refused(frozen_holder, chain):
    assert get_refusal(frozen_holder.withdraw(chain, 100)) == (409, "account_frozen")


def test_benefit_is_still_credited(frozen_holder):
    get_result(frozen_holder.collect(create_deposit(frozen_holder, 5_000)))

    assert frozen_holder.get_balances() == (305_000, 305_000)


def test_emailed_recovery_is_unavailable(frozen_holder):
    assert get_result(check_curp(frozen_holder))["emailStatus"] == "unavailable"


def test_code_emailed_before_the_freeze_is_void(holder):
    code = request_recovery_code(holder)

    freeze_account(holder)

    assert get_refusal(verify_code(holder, code))[1] == "invalid_verification_code"


def test_emailed_recovery_in_progress_is_void(holder):
    token = request_recovery_token(holder)

    freeze_account(holder)

    assert get_refusal(set_password(holder, token))[1] == "invalid_recovery_token"


def test_institution_code_recovers_without_unfreezing(frozen_holder):
    assert recover_account(frozen_holder, "institution")["status"] == "frozen"


def test_unfreezing_allows_debits(frozen_holder, chain):
    unfreeze_account(frozen_holder)

    assert get_refusal(frozen_holder.withdraw(chain, 100)) == (200, None)


def test_each_change_of_status_sends_one_email(server, holder):
    for change_status in (freeze_account, freeze_account, unfreeze_account, unfreeze_account):
        change_status(holder)

    assert [email.subject for email in server.receive_emails()] == [
        "Detuvimos tu cuenta de Cauce",
        "Reactivamos tu cuenta de Cauce",
    ]
