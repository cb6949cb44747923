import asyncio
import json
from contextlib import closing

import pytest
from sqlalchemy import update

from cauce.bills import payments
from cauce.bills.gateway import BillerGateway
from cauce.bills.models import billers
from tests.support.biller_gateway import CONFIRMATION_NUMBER, DISCONNECT, HANG
from tests.support.bills import AMOUNT_CENTS, TOTAL_CENTS, pay_bill
from tests.support.clients import call_concurrently, get_result
from tests.support.factories import freeze_account
from tests.support.server import Server

HELD_BALANCES = (300_000, 300_000 - TOTAL_CENTS)
DEBITED_BALANCES = (300_000 - TOTAL_CENTS,) * 2


def resend_after(server, **duration):
    server.clock.advance(**duration)
    server.resend_bill_payments()


def get_newest_movement(holder):
    return holder.list_movements(type="billPayment")[0]


def list_declines(holder):
    items = get_result(holder.get("/notifications"))["items"]
    return [item["values"] for item in items if item["type"] == "billDeclined"]


@pytest.mark.parametrize(
    "fault",
    [
        DISCONNECT,
        (500, b""),
        (400, b'{"status": "declined"}'),
        (202, b""),
        (200, b"<html>"),
        (200, b'{"status": "paid"}'),
        (200, b'{"status": "declined", "movementId": "another"}'),
    ],
)
def test_unusable_reply_leaves_the_payment_pending(holder, gateway, fault):
    gateway.payment_fault = fault

    assert get_result(pay_bill(holder))["status"] == "pending"
    assert holder.get_balances() == HELD_BALANCES


def test_timeout_leaves_the_payment_pending(database, holder, gateway, pending_payment):
    gateway.payment_fault = HANG
    client = BillerGateway(gateway.url, timeout_seconds=0.05)

    assert asyncio.run(payments.send_payment(database, client, pending_payment["id"])) is None
    assert holder.get_balances() == HELD_BALANCES


def test_worker_completes_a_payment_without_paying_twice(server, holder, gateway, pending_payment):
    resend_after(server, seconds=10)

    assert get_newest_movement(holder)["details"]["confirmationNumber"] == CONFIRMATION_NUMBER
    assert holder.get_balances() == DEBITED_BALANCES
    assert gateway.outcomes == {pending_payment["id"]: "paid"}


def test_worker_releases_a_payment_that_was_declined(server, holder, gateway, pending_payment):
    gateway.outcomes[pending_payment["id"]] = "declined"

    resend_after(server, seconds=10)

    assert get_newest_movement(holder)["status"] == "failed"
    assert holder.get_balances() == (300_000, 300_000)


def test_holder_is_notified_of_a_late_decline(server, holder, gateway, pending_payment):
    gateway.outcomes[pending_payment["id"]] = "declined"

    resend_after(server, seconds=10)

    (decline,) = list_declines(holder)
    assert (decline["movementId"], decline["amountCents"]) == (pending_payment["id"], TOTAL_CENTS)


@pytest.mark.parametrize(("paid_cents", "expected_count"), [(0, 1), (AMOUNT_CENTS, 0)])
def test_operator_settlement_notifies_a_decline_only_if_unpaid(
    holder, run_command, pending_payment, paid_cents, expected_count
):
    run_command("settle", pending_payment["folio"], f"--delivered-cents={paid_cents}")

    assert len(list_declines(holder)) == expected_count


@pytest.mark.parametrize("failing_step", ["send_payment", "settle_payment"])
def test_payment_survives_a_crash(settings, holder, gateway, monkeypatch, failing_step):
    with monkeypatch.context() as patch:
        patch.setattr(payments, failing_step, lambda *_arguments: 1 / 0)
        assert pay_bill(holder).status_code == 500
    assert holder.get_balances() == HELD_BALANCES

    with closing(Server(settings, biller_gateway=BillerGateway(gateway.url))) as restarted_server:
        resend_after(restarted_server, seconds=10)

    assert holder.get_balances() == DEBITED_BALANCES
    assert list(gateway.outcomes.values()) == ["paid"]


@pytest.mark.usefixtures("pending_payment")
def test_retry_delay_doubles_up_to_ten_minutes(server, gateway):
    gateway.payment_fault = (503, b"")

    for request_count, delay in enumerate([10, 20, 40, 80, 160, 320, 600, 600], start=1):
        resend_after(server, seconds=delay - 1)
        assert gateway.count_payment_requests() == request_count
        resend_after(server, seconds=1)
        assert gateway.count_payment_requests() == request_count + 1


def test_settled_payment_is_not_resent(server, holder, gateway):
    pay_bill(holder)

    resend_after(server, days=1)

    assert gateway.count_payment_requests() == 1


@pytest.mark.usefixtures("pending_payment")
def test_concurrent_workers_resend_once(server, holder, gateway):
    server.clock.advance(seconds=10)

    call_concurrently([server.resend_bill_payments] * 4)

    assert gateway.count_payment_requests() == 2
    assert holder.get_balances() == DEBITED_BALANCES


@pytest.mark.usefixtures("pending_payment")
def test_hold_of_a_pending_payment_never_expires(server, holder):
    server.clock.advance(days=60)
    server.finalize_holds()

    assert holder.get_balances() == HELD_BALANCES


@pytest.mark.usefixtures("pending_payment")
def test_payment_settles_after_a_freeze_and_the_billers_retirement(server, holder):
    freeze_account(holder)
    server.execute(update(billers).values(is_active=False))

    resend_after(server, seconds=10)

    assert holder.get_balances() == DEBITED_BALANCES


def test_first_outcome_stands(database, holder):
    movement = get_result(pay_bill(holder))

    with database.begin_write() as transaction:
        payments.settle_payment(transaction, movement["id"], confirmation_number=None)

    assert get_newest_movement(holder) == movement


def test_operator_lists_a_pending_payment(run_command, pending_payment):
    assert json.loads(run_command("list-unresolved").stdout) == pending_payment


@pytest.mark.parametrize(
    ("paid_cents", "expected_balances"), [(AMOUNT_CENTS, DEBITED_BALANCES), (0, (300_000,) * 2)]
)
def test_operator_settlement_ends_the_hold_and_the_resends(
    server, holder, gateway, run_command, pending_payment, paid_cents, expected_balances
):
    run_command("settle", pending_payment["folio"], f"--delivered-cents={paid_cents}")
    resend_after(server, hours=1)

    assert holder.get_balances() == expected_balances
    assert gateway.count_payment_requests() == 1


def test_operator_records_the_confirmation_number(holder, run_command, pending_payment):
    options = [f"--delivered-cents={AMOUNT_CENTS}", "--confirmation-number=A-77"]

    run_command("settle", pending_payment["folio"], *options)

    assert get_newest_movement(holder)["details"]["confirmationNumber"] == "A-77"


def test_operator_cannot_settle_part_of_a_bill(holder, run_command, pending_payment):
    result = run_command("settle", pending_payment["folio"], "--delivered-cents=100")

    assert (result.exit_code, holder.get_balances()) == (1, HELD_BALANCES)
    assert f"0 or {AMOUNT_CENTS} cents" in result.stderr
