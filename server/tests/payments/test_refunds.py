from functools import partial

import pytest
from sqlalchemy import update

from cauce.ledger.models import MovementStatus, movements
from cauce.ledger.reconciliation import find_violations
from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.counters import pay_qr
from tests.support.factories import freeze_account

EXCESSIVE = (422, "refund_exceeds_capture")


@pytest.fixture
def payment_id(holder, till):
    return get_result(pay_qr(holder, till.create_qr(), 10_000))["id"]


def test_partial_refund_is_a_credit_linked_to_the_payment(holder, till, payment_id):
    till.refund(payment_id, 4_000)

    refund, payment = holder.list_movements()[:2]
    assert (refund["type"], refund["details"]) == ("refund", {"originalFolio": payment["folio"]})
    assert (payment["status"], payment["details"]) == ("completed", {"refundedCents": 4_000})
    assert holder.get_balances() == (294_000, 294_000)


def test_refund_of_the_remainder_reverses_the_payment(holder, till, payment_id):
    till.refund(payment_id, 4_000)

    assert get_result(till.refund(payment_id))["amountCents"] == 6_000
    assert get_result(holder.get(f"/movements/{payment_id}"))["status"] == "reversed"


@pytest.mark.parametrize(("first_cents", "second_cents"), [(4_000, 6_001), (10_000, None)])
def test_refunds_never_exceed_the_payment(till, payment_id, first_cents, second_cents):
    till.refund(payment_id, first_cents)

    assert get_refusal(till.refund(payment_id, second_cents)) == EXCESSIVE


def test_misspelled_amount_does_not_refund_everything(till, payment_id):
    path = f"/partner/payments/{payment_id}/refunds"

    response = till.client.post(path, {"amount": 4_000}, generate_key())

    assert get_refusal(response) == (422, "invalid_request")


def test_concurrent_refunds_stop_at_the_payment(till, payment_id):
    responses = call_concurrently([partial(till.refund, payment_id, 4_000)] * 6)

    assert sorted(map(get_refusal, responses)) == [(200, None)] * 2 + [EXCESSIVE] * 4
    assert get_result(till.get_payment(payment_id))["refundedCents"] == 8_000


def test_retried_refund_credits_once(holder, till, payment_id):
    key = generate_key()

    first, second = (get_result(till.refund(payment_id, 4_000, key)) for _ in range(2))

    assert first == second
    assert holder.get_balances() == (294_000, 294_000)


def test_frozen_account_receives_a_refund(holder, till, payment_id):
    freeze_account(holder)

    assert till.refund(payment_id).status_code == 200


def test_summary_counts_a_reversed_payment_and_its_refund(holder, till, payment_id):
    till.refund(payment_id)

    assert get_result(holder.get("/movements/summary")) == {
        "inCents": 310_000,
        "outCents": 10_000,
        "centsByType": {"benefit": 300_000, "refund": 10_000, "storePayment": 10_000},
    }


def test_summary_adds_up_to_the_balance_after_a_partial_refund(holder, till, payment_id):
    till.refund(payment_id, 4_000)

    summary = get_result(holder.get("/movements/summary"))

    assert summary["inCents"] - summary["outCents"] == holder.get_balances()[0] == 294_000


def test_another_chain_cannot_see_or_refund_the_payment(other_till, payment_id):
    responses = [other_till.get_payment(payment_id), other_till.refund(payment_id)]

    assert set(map(get_refusal, responses)) == {(404, "not_found")}


def test_reconciliation_reports_a_reversal_without_its_refunds(server, payment_id):
    statement = update(movements).where(movements.c.id == payment_id)
    server.execute(statement.values(status=MovementStatus.REVERSED))

    with server.database.begin_read() as transaction:
        (violation,) = find_violations(transaction)

    assert "refunds total 0 of its 10000 cents" in violation
