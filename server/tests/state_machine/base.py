"""The model and the invariants that the rules of every operation share.

A rule predicts its reason code from the model, sends its request through `send_request`, and
updates the model when the request is accepted.
"""

from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial

from hypothesis import strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
)

from cauce.ledger.models import accounts, holds, ledger_entries, movements
from cauce.ledger.reconciliation import find_violations
from tests.support.clients import HolderClient, generate_key, get_refusal
from tests.support.factories import create_holder

MONEY_TABLES = (accounts, holds, ledger_entries, movements)

ACCOUNTS = Bundle("accounts")


@dataclass
class HoldModel:
    amount_cents: int
    expires_at: datetime | None


@dataclass
class AccountModel:
    holder: HolderClient
    balance_cents: int
    holds: dict[str, HoldModel] = field(default_factory=dict)

    def has_active_hold(self, movement_id):
        hold = self.holds.get(movement_id)
        now = self.holder.server.clock.now()
        return hold is not None and (hold.expires_at is None or hold.expires_at > now)

    def get_available_cents(self):
        active_ids = filter(self.has_active_hold, self.holds)
        return self.balance_cents - sum(self.holds[key].amount_cents for key in active_ids)

    def predict_debit_refusal(self, amount_cents):
        return "insufficient_funds" if amount_cents > self.get_available_cents() else None


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, server):
        super().__init__()
        self.server = server
        self.accounts = []
        self.sent_requests = []

    def teardown(self):
        self.server.close()

    def fetch_money_rows(self):
        return [self.server.fetch_rows(table) for table in MONEY_TABLES]

    def check_response(self, send, expected_code):
        """Return the result, or None after checking that the refusal changed nothing."""
        rows_before = self.fetch_money_rows() if expected_code else None
        response = send()
        assert get_refusal(response)[1] == expected_code
        if expected_code is None:
            return response.json()
        assert self.fetch_money_rows() == rows_before
        return None

    def send_request(self, send, expected_code):
        """Like `check_response`, with an idempotency key that `replay_request` reuses."""
        send_with_key = partial(send, key=generate_key())
        self.sent_requests.append((send_with_key, expected_code))
        return self.check_response(send_with_key, expected_code)

    @initialize(target=ACCOUNTS, balance_cents=strategies.sampled_from([150_000, 1, 500_000]))
    def create_accounts(self, balance_cents):
        for amount_cents in (balance_cents, 300_000):
            holder = create_holder(self.server, amount_cents)
            self.accounts.append(AccountModel(holder, amount_cents))
        return multiple(*self.accounts)

    @rule(seconds=strategies.sampled_from([1, 299, 300, 599, 600]))
    def advance_clock(self, seconds):
        self.server.clock.advance(seconds=seconds)

    @rule(account=ACCOUNTS)
    def advance_clock_to_next_expiry(self, account):
        clock = self.server.clock
        deadlines = [hold.expires_at for hold in account.holds.values() if hold.expires_at]
        clock.time = min((time for time in deadlines if time > clock.time), default=clock.time)

    @rule()
    def run_worker(self):
        self.server.finalize_holds()

    @precondition(lambda self: self.sent_requests)
    @rule(index=strategies.integers(min_value=0))
    def replay_request(self, index):
        send, expected_code = self.sent_requests[index % len(self.sent_requests)]
        rows_before = self.fetch_money_rows()

        assert get_refusal(send())[1] == expected_code
        assert self.fetch_money_rows() == rows_before

    @invariant()
    def check_balances_match_the_model(self):
        for account in self.accounts:
            available_cents = account.get_available_cents()
            assert available_cents >= 0
            assert account.holder.get_balances() == (account.balance_cents, available_cents)

    @invariant()
    def check_entries_sum_to_zero_and_to_each_balance(self):
        totals = Counter()
        for entry in self.server.fetch_rows(ledger_entries):
            totals[entry.account_id] += entry.amount_cents
        assert totals.total() == 0
        for account in self.accounts:
            assert totals[account.holder.id] == account.balance_cents

    @invariant()
    def check_reconciliation_passes(self):
        with self.server.database.begin_read() as transaction:
            assert list(find_violations(transaction)) == []
