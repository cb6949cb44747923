"""`cauce reconcile` against a corruption of each invariant that spans features."""

import pytest

from cauce.benefits.models import benefit_deposits
from cauce.bills.models import bill_payments
from cauce.cards.models import card_authorizations
from cauce.ledger.models import holds, ledger_entries, movements, refunds
from cauce.payments.models import store_payments, store_qr_codes
from cauce.withdrawals.models import atm_sessions, withdrawal_tokens
from tests.support.bills import BILLER_ID, REFERENCE, create_biller
from tests.support.cards import authorize_purchase, create_processor, reveal_card, settle_purchase
from tests.support.clients import get_result
from tests.support.counters import Atm, Till, order_cash, pay_qr
from tests.support.factories import create_chain, create_deposit, create_holder
from tests.support.transfers import send_transfer

entries = ledger_entries.c


@pytest.fixture
def other_holder(server):
    return create_holder(server)


@pytest.fixture(autouse=True)
def history(server, holder, other_holder, chain):
    holder.collect(create_deposit(holder, 70_000))
    chain.redeem(get_result(holder.withdraw(chain, 50_000))["code"])
    till = Till(chain)
    till.refund(get_result(pay_qr(holder, till.create_qr(10_000), 10_000))["id"], 4_000)
    send_transfer(holder, other_holder, 900)
    atm = Atm(server)
    session = atm.open_session()
    order_cash(holder, session, 5_000)
    atm.take_order(session)
    atm.report_dispense(session, 5_000)
    processor = create_processor(server)
    purchase = get_result(authorize_purchase(processor, reveal_card(holder)))
    get_result(settle_purchase(processor, purchase["id"], "capture", 20_000))
    holder.withdraw(chain, 30)


@pytest.fixture
def assert_reported(server, holder, run_command):
    def corrupt_and_reconcile(corruption, expected_text, account_id=holder.id):
        server.execute(corruption)
        result = run_command("reconcile")
        lines = [line for line in result.stderr.splitlines() if expected_text in line]
        assert result.exit_code == 1
        assert [line.split(": ")[0] for line in lines] == [f"account {account_id}"]

    return corrupt_and_reconcile


def redirect_entry(amount_cents, external_account):
    statement = ledger_entries.update().where(entries.amount_cents == amount_cents)
    return statement.values(account_id=None, external_account=external_account)


def test_history_is_consistent(run_command):
    assert run_command("reconcile").exit_code == 0


@pytest.mark.parametrize(
    ("corruption", "expected_text"),
    [
        (benefit_deposits.delete(), "took 70000 cents from a program"),
        (benefit_deposits.update().values(amount_cents=5), "collected deposits total 5"),
        (benefit_deposits.update().values(status="available"), "has status available"),
        (benefit_deposits.update().values(movement_id=None), "its movement None does not match"),
        (refunds.delete(), "is linked to no debit"),
        (movements.update().values(details=None), "records 0 refunded cents"),
        (ledger_entries.delete().where(entries.amount_cents == 50_000), "sum to -50000 cents"),
        (redirect_entry(-900, "partner:1"), "has an entry on the external account partner:1"),
        (redirect_entry(50_000, "fees"), "posted 50000 cents of fees, expected 0"),
        (redirect_entry(-4_000, "partner:1"), "posted to partner:1, but store_payments names"),
    ],
)
def test_corruption_is_reported_with_its_account(assert_reported, corruption, expected_text):
    assert_reported(corruption, expected_text)


@pytest.mark.parametrize(
    "column",
    [withdrawal_tokens.c.chain_id, atm_sessions.c.partner_id, card_authorizations.c.partner_id],
    ids=str,
)
def test_payment_to_another_partner_is_reported(server, assert_reported, column):
    other_chain = create_chain(server, "Mini Luna")
    corruption = column.table.update().where(column.is_not(None)).values({column: other_chain.id})

    assert_reported(corruption, f"but {column.table.name} names")


def test_hold_on_another_account_is_reported(assert_reported, other_holder):
    assert_reported(holds.update().values(account_id=other_holder.id), "holds 0 cents, expected 30")


def test_entry_on_another_account_is_reported(assert_reported, other_holder):
    statement = ledger_entries.update().where(entries.amount_cents == -50_000)

    assert_reported(statement.values(account_id=other_holder.id), "belongs to", other_holder.id)


@pytest.mark.parametrize(
    "corruption", [store_qr_codes.update().values(status="open"), store_payments.delete()]
)
def test_qr_code_that_disagrees_with_its_payments_is_reported(assert_reported, chain, corruption):
    assert_reported(corruption, "single-use QR code", f"partner:{chain.id}")


def test_pending_bill_without_a_next_attempt_is_reported(server, holder, assert_reported):
    create_biller(server)
    corruption = bill_payments.insert().values(
        movement_id=server.fetch_rows(holds)[0].movement_id,
        account_id=holder.id,
        biller_id=BILLER_ID,
        reference=REFERENCE,
        attempt_count=1,
    )

    assert_reported(corruption, "is not scheduled for another attempt")
