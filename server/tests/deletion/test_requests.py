from functools import partial

from tests.support.cases import create_case, request_deletion
from tests.support.clients import (
    WRONG_PIN,
    BearerClient,
    call_concurrently,
    get_refusal,
    get_result,
)
from tests.support.factories import create_deposit, create_holder
from tests.support.registration import sign_in


def get_overview(holder):
    return get_result(holder.get("/me/deletion"))


def test_deletion_with_one_centavo_is_refused(server):
    holder = create_holder(server, balance_cents=1)

    assert get_refusal(request_deletion(holder)) == (409, "balance_not_zero")
    assert get_overview(holder)["request"] is None


def test_deletion_with_the_whole_balance_on_hold_is_refused(holder, chain):
    get_result(holder.withdraw(chain, 300_000))

    assert get_refusal(request_deletion(holder)) == (409, "balance_not_zero")
    assert get_overview(holder)["pendingMovementCount"] == 1


def test_deletion_with_an_open_case_is_refused(holder):
    create_case(holder, 300_000)

    assert get_refusal(request_deletion(holder)) == (409, "case_pending")


def test_deletion_needs_the_pin(empty_holder):
    assert get_refusal(request_deletion(empty_holder, WRONG_PIN)) == (403, "invalid_pin")


def test_overview_totals_the_uncollected_deposits(empty_holder):
    create_deposit(empty_holder, 300_000)
    create_deposit(empty_holder, 50)

    assert get_overview(empty_holder)["uncollectedDepositCents"] == 300_050


def test_request_is_emailed_with_its_folio(server, empty_holder):
    folio = get_result(request_deletion(empty_holder))["folio"]

    assert folio in server.receive_emails()[-1].body


def test_concurrent_repeats_return_one_folio(empty_holder):
    responses = call_concurrently([partial(request_deletion, empty_holder)] * 4)

    assert len({get_result(response)["folio"] for response in responses}) == 1


def test_request_ends_the_other_sessions(server, empty_holder):
    login = get_result(sign_in(server, empty_holder.username))

    get_result(request_deletion(empty_holder))

    response = BearerClient(server, login["accessToken"]).get("/home")
    assert get_refusal(response) == (401, "invalid_token")


def test_sign_in_before_the_erasure_reports_the_request(server, empty_holder):
    get_result(request_deletion(empty_holder))

    login = get_result(sign_in(server, empty_holder.username))

    assert login["user"]["status"] == "deletionRequested"


def test_blocked_account_collects_no_deposit(empty_holder):
    get_result(request_deletion(empty_holder))

    response = empty_holder.collect(create_deposit(empty_holder))

    assert get_refusal(response) == (409, "deletion_requested")


def test_cancellation_unblocks_the_account(empty_holder):
    get_result(request_deletion(empty_holder))

    empty_holder.post("/me/deletion/cancel")

    assert get_overview(empty_holder)["request"] is None
    assert get_result(empty_holder.collect(create_deposit(empty_holder)))["status"] == "completed"


def test_request_racing_a_collection_never_blocks_an_account_with_money(empty_holder):
    collect = partial(empty_holder.collect, create_deposit(empty_holder))

    responses = call_concurrently([collect, partial(request_deletion, empty_holder)])

    assert sorted(response.status_code for response in responses) == [200, 409]
