import pytest

from cauce.ledger.models import accounts, holds, ledger_entries, movements
from cauce.ledger.reconciliation import find_violations
from tests.support.clients import get_result


@pytest.fixture(autouse=True)
def history(holder, chain):
    chain.redeem(get_result(holder.withdraw(chain, 50_000))["code"])
    holder.cancel_token(get_result(holder.withdraw(chain, 700))["id"])
    holder.withdraw(chain, 30)


def list_violations(database):
    with database.begin_read() as transaction:
        return list(find_violations(transaction))


def test_consistent_ledger_has_no_violations(database):
    assert list_violations(database) == []


@pytest.mark.parametrize(
    ("corruption", "expected_text"),
    [
        (accounts.update().values(balance_cents=99), "balance is 99 cents, but its entries sum"),
        (holds.update().values(amount_cents=900_000), "less than its active holds of 900000"),
        (holds.delete(), "holds 0 cents, expected 30"),
        (movements.update().values(status="failed"), "sum to -50000 cents, expected 0"),
    ],
)
def test_corruption_is_reported_with_its_account(server, holder, corruption, expected_text):
    server.execute(corruption)

    matches = [text for text in list_violations(server.database) if expected_text in text]

    assert [text.split(":")[0] for text in matches] == [f"account {holder.id}"]


def test_unbalanced_posting_is_reported(server):
    server.execute(ledger_entries.delete().where(ledger_entries.c.amount_cents == 50_000))

    (violation,) = list_violations(server.database)

    assert violation.endswith("entries sum to -50000 cents, expected 0")
