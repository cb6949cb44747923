import asyncio

import pytest

from tests.imports.files import build_deposit_line, load_deposits
from tests.support.clients import get_refusal, get_result
from tests.support.transfers import list_notifications


@pytest.fixture
def deposit_id(database, holder, import_deposits):
    import_deposits(build_deposit_line(curp=holder.curp))
    return load_deposits(database)[0].id


@pytest.fixture
def cancel_deposit(holder, deposit_id, run_command):
    def run_cancellation(program="Pensión", period="2027-01"):
        return run_command("cancel-deposit", holder.curp, "--program", program, "--period", period)

    return run_cancellation


def test_cancelled_deposit_cannot_be_collected(holder, deposit_id, cancel_deposit):
    assert cancel_deposit().stdout == "Cancelled the deposit of $3,000.00.\n"
    assert get_refusal(holder.collect(deposit_id)) == (409, "deposit_cancelled")


def test_cancelled_deposit_is_neither_listed_nor_announced(server, holder, cancel_deposit):
    notifications = list_notifications(holder)

    cancel_deposit()
    asyncio.run(server.app.state.worker.announce_deposits())

    assert get_result(holder.get("/home"))["deposits"] == []
    assert get_result(holder.get("/deposits"))["items"] == []
    assert list_notifications(holder) == notifications


@pytest.mark.parametrize("available_at", ["2027-01-04", "2027-01-05"])
def test_import_does_not_restore_a_cancelled_deposit(
    database, holder, cancel_deposit, import_deposits, available_at
):
    cancel_deposit()

    summary = import_deposits(build_deposit_line(curp=holder.curp, available_at=available_at))

    assert summary.unchanged_count == 1
    assert [deposit.status for deposit in load_deposits(database)] == ["cancelled"]


def test_deposit_is_identified_as_in_a_file(cancel_deposit):
    assert cancel_deposit(program=" PENSION", period="2027\u201301").exit_code == 0


def test_collected_deposit_cannot_be_cancelled(database, holder, deposit_id, cancel_deposit):
    holder.collect(deposit_id)

    assert "already collected" in cancel_deposit().stderr
    assert load_deposits(database)[0].status == "collected"


def test_unknown_deposit_is_reported(cancel_deposit):
    result = cancel_deposit(period="2027-02")

    assert (result.exit_code, "has no deposit" in result.stderr) == (1, True)
