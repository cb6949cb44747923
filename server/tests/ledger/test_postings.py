import pytest
from sqlalchemy.exc import IntegrityError

from cauce import folios
from cauce.errors import DomainError
from cauce.ledger.accounts import lock_account
from cauce.ledger.holds import capture_hold, create_hold, release_hold
from cauce.ledger.models import FailureReason, MovementType, ledger_entries
from cauce.ledger.postings import Entry, NewMovement, post_entries
from tests.support.clients import get_result
from tests.support.factories import create_holder, credit_account


def call_locked(holder, function, *args):
    with holder.server.database.begin_write() as transaction:
        return function(transaction, lock_account(transaction, holder.id), *args)


def hold_bill(holder, amount_cents, fee_cents=0, expires_at=None):
    movement = NewMovement(MovementType.BILL_PAYMENT, amount_cents, "Luz", fee_cents)
    return call_locked(holder, create_hold, movement, expires_at)


def post_amounts(transaction, account, movement_id, holder_cents, external_cents):
    entries = [Entry(movement_id, account, holder_cents), Entry(movement_id, "x", external_cents)]
    post_entries(transaction, entries)


def test_unbalanced_posting_is_rejected(holder):
    with pytest.raises(ValueError, match="sum to 0"):
        call_locked(holder, post_amounts, credit_account(holder, 1), 100, -99)


def test_database_rejects_a_negative_balance(holder):
    with pytest.raises(IntegrityError):
        call_locked(holder, post_amounts, credit_account(holder, 1), -300_002, 300_002)


def test_folio_collision_draws_another_folio(holder, monkeypatch):
    drawn_folios = iter([holder.list_movements()[0]["folio"], "AAAA-AAAA-AA"])
    monkeypatch.setattr(folios, "_generate_folio", lambda: next(drawn_folios))

    credit_account(holder, 100)

    assert holder.list_movements()[0]["folio"] == "AAAA-AAAA-AA"


def test_hold_needs_funds_for_the_fee_too(holder):
    with pytest.raises(DomainError, match="exceeds the available"):
        hold_bill(holder, 300_000, fee_cents=1)


def test_capture_posts_the_amount_and_the_fee_separately(server, holder):
    movement_id = hold_bill(holder, 20_000, fee_cents=800)

    call_locked(holder, capture_hold, movement_id, 20_000, "biller:luz")

    entries = [row for row in server.fetch_rows(ledger_entries) if row.movement_id == movement_id]
    amounts = {entry.external_account or entry.account_id: entry.amount_cents for entry in entries}
    assert amounts == {holder.id: -20_800, "biller:luz": 20_000, "fees": 800}
    assert get_result(holder.get("/movements/summary"))["outCents"] == 20_800


def test_partial_capture_releases_the_remainder(holder):
    movement_id = hold_bill(holder, 200_000)

    call_locked(holder, capture_hold, movement_id, 150_000, "biller:luz")

    assert holder.get_balances() == (150_000, 150_000)
    assert holder.list_movements()[0]["amountCents"] == 150_000


def test_capture_cannot_exceed_the_hold(holder):
    with pytest.raises(ValueError, match="exceeds the hold"):
        call_locked(holder, capture_hold, hold_bill(holder, 100), 101, "biller:luz")


def test_released_hold_cannot_be_captured(holder):
    movement_id = hold_bill(holder, 100)
    call_locked(holder, release_hold, movement_id, FailureReason.CANCELLED)

    with pytest.raises(ValueError, match="no active hold"):
        call_locked(holder, capture_hold, movement_id, 100, "biller:luz")


def test_expired_hold_cannot_be_captured(holder, clock):
    movement_id = hold_bill(holder, 100, expires_at=clock.now())

    with pytest.raises(ValueError, match="no active hold"):
        call_locked(holder, capture_hold, movement_id, 100, "biller:luz")


def test_hold_cannot_be_captured_from_another_account(server, holder):
    other_holder = create_holder(server, balance_cents=100)

    with pytest.raises(ValueError, match="no active hold"):
        call_locked(other_holder, capture_hold, hold_bill(holder, 100), 100, "biller:luz")


def test_hold_without_an_expiry_outlasts_the_worker(server, holder, clock):
    hold_bill(holder, 100)
    clock.advance(days=30)

    server.finalize_holds()

    assert holder.get_balances() == (300_000, 299_900)


def test_clock_is_read_after_the_account_lock(database, holder, clock):
    with database.begin_write() as transaction:
        clock.advance(seconds=5)
        lock_account(transaction, holder.id)

        assert transaction.now == clock.now()
