import pytest

from cauce.disputes.resolution import Refund
from cauce.errors import DomainError
from cauce.ledger.reconciliation import find_violations
from tests.support.cases import RESPONSE, answer_case, create_case, open_case
from tests.support.clients import call_concurrently, get_result
from tests.support.factories import credit_account


@pytest.fixture
def case(holder):
    """An open case on a debit of 500 pesos, which leaves 2,500."""
    return create_case(holder)


def fetch_case(holder, case):
    return get_result(holder.get(f"/cases/{case['id']}"))


def test_full_refund_is_a_linked_movement_and_reverses_the_original(server, holder, case):
    answer_case(server, case["folio"], Refund())

    resolved_case = fetch_case(holder, case)
    assert resolved_case["status"] == "refunded"
    assert resolved_case["movement"]["status"] == "reversed"
    assert resolved_case["refund"]["details"]["originalFolio"] == case["movement"]["folio"]
    assert holder.get_balances() == (300_000, 300_000)


def test_partial_refund_leaves_the_original_completed(server, holder, case):
    answer_case(server, case["folio"], Refund(20_000))

    assert fetch_case(holder, case)["movement"]["status"] == "completed"
    assert holder.get_balances() == (270_000, 270_000)


def test_refund_keeps_the_ledger_invariants(server, case):
    answer_case(server, case["folio"], Refund())

    with server.database.begin_read() as transaction:
        assert list(find_violations(transaction)) == []


def test_case_closed_without_a_refund_shows_the_response(server, holder, case):
    answer_case(server, case["folio"])

    resolved_case = fetch_case(holder, case)
    assert (resolved_case["status"], resolved_case["response"]) == ("closed", RESPONSE)
    assert holder.get_balances() == (250_000, 250_000)


def test_holder_is_notified_of_the_resolution(server, holder, case):
    answer_case(server, case["folio"])

    notification = get_result(holder.get("/notifications"))["items"][0]
    assert (notification["type"], notification["values"]["reason"]) == ("disputeResolved", "closed")


def test_refund_above_the_debit_leaves_the_case_open(server, holder, case):
    with pytest.raises(DomainError, match="50000 cents left"):
        answer_case(server, case["folio"], Refund(50_001))

    assert fetch_case(holder, case)["status"] == "open"


def test_credit_cannot_be_refunded(server, holder):
    folio = get_result(open_case(holder, credit_account(holder, 100)))["folio"]

    with pytest.raises(DomainError, match="0 cents left"):
        answer_case(server, folio, Refund())


def test_concurrent_resolutions_refund_once(server, holder, case):
    def attempt_resolution():
        try:
            return answer_case(server, case["folio"], Refund(10_000)).status
        except DomainError as error:
            return error.code

    outcomes = call_concurrently([attempt_resolution] * 4)

    assert sorted(outcomes) == ["case_already_resolved"] * 3 + ["refunded"]
    assert holder.get_balances() == (260_000, 260_000)
