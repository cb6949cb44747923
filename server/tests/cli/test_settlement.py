import csv
from datetime import UTC, datetime

import pytest

from tests.support.clients import get_result
from tests.support.counters import Till, pay_qr
from tests.support.factories import create_chain, create_deposit

DAY = "2026-01-31"


@pytest.fixture
def read_report(run_command):
    def run_report(day=DAY):
        output = run_command("settlement-report", day).stdout_bytes
        assert output.startswith(b"\xef\xbb\xbf")
        return list(csv.reader(output.decode("utf-8-sig").splitlines()))[1:]

    return run_report


@pytest.fixture(autouse=True)
def last_minute_of_the_day(holder, clock):
    clock.time = datetime(2026, 2, 1, 5, 59, tzinfo=UTC)


def test_partner_is_owed_its_payouts_and_sales_less_its_refunds(holder, chain, read_report):
    till = Till(chain)
    chain.redeem(get_result(holder.withdraw(chain, 50_000))["code"])
    till.refund(get_result(pay_qr(holder, till.create_qr(), 10_050))["id"], 2_000)
    holder.withdraw(chain, 700)

    assert read_report() == [
        [DAY, f"partner:{chain.id}", "Abarrotes Sol", "3", "600.50", "20.00", "580.50"]
    ]


def test_program_owes_only_what_was_collected(holder, read_report):
    holder.collect(create_deposit(holder, 300_000))
    create_deposit(holder, 100)

    assert read_report() == [
        [DAY, "program:pension", "Pensión", "1", "0.00", "3000.00", "-3000.00"]
    ]


def test_day_ends_at_midnight_in_mexico_city(holder, clock, read_report):
    holder.collect(create_deposit(holder, 100))
    clock.advance(minutes=1)
    holder.collect(create_deposit(holder, 200))

    assert [read_report(day)[0][5] for day in (DAY, "2026-02-01")] == ["1.00", "2.00"]


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+52 Sol", "'+52 Sol"),
        ("-Sol", "'-Sol"),
        ("@Sol", "'@Sol"),
        ("Sol; =1+1", "Sol;' =1+1"),
        ('Sol-Luna, "24"', 'Sol-Luna, "24"'),
    ],
)
def test_name_cannot_become_a_formula(server, holder, read_report, name, expected_cell):
    chain = create_chain(server, name)
    chain.redeem(get_result(holder.withdraw(chain, 50_000))["code"])

    assert read_report()[0][2] == expected_cell


def test_future_day_is_refused(run_command):
    result = run_command("settlement-report", "9999-12-31")

    assert (result.exit_code, result.stdout) == (1, "")
