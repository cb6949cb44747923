import json

import pytest

from tests.support.clients import get_refusal, get_result
from tests.support.counters import Atm, order_cash


@pytest.fixture
def atm(server):
    return Atm(server)


@pytest.fixture
def taken_session(holder, atm):
    session = atm.open_session()
    order_cash(holder, session, 200_000)
    return get_result(atm.take_order(session))


def test_list_has_only_orders_that_an_atm_took(run_command, holder, atm, chain, taken_session):
    order_cash(holder, atm.open_session(), 5_000)
    holder.withdraw(chain, 5_000)

    lines = run_command("list-unresolved").stdout.splitlines()

    assert [json.loads(line)["folio"] for line in lines] == [taken_session["folio"]]


@pytest.mark.parametrize("delivered_cents", [200_000, 50_000, 0])
def test_settle_debits_what_was_delivered(run_command, holder, taken_session, delivered_cents):
    run_command("settle", taken_session["folio"], "--delivered-cents", str(delivered_cents))

    assert holder.get_balances() == (300_000 - delivered_cents,) * 2
    assert run_command("list-unresolved").stdout == ""


def test_settle_refuses_more_than_the_order(run_command, taken_session):
    result = run_command("settle", taken_session["folio"], "--delivered-cents", "200001")

    assert result.exit_code == 1
    assert "exceeds the order of 200000" in result.stderr


def test_settle_refuses_a_reported_order(run_command, atm, taken_session):
    atm.report_dispense(taken_session, 0)

    result = run_command("settle", taken_session["folio"], "--delivered-cents", "200000")

    assert result.exit_code == 1
    assert "no unresolved movement" in result.stderr


def test_report_after_a_settlement_is_refused(run_command, atm, taken_session):
    run_command("settle", taken_session["folio"], "--delivered-cents", "0")

    assert get_refusal(atm.report_dispense(taken_session, 200_000))[1] == "atm_order_not_available"
