from collections import Counter
from functools import partial

from hypothesis import strategies
from hypothesis.stateful import invariant, rule

from cauce.clock import PROGRAM_TIME_ZONE
from cauce.ledger.models import ledger_entries
from cauce.notifications.models import notifications
from tests.state_machine.base import ACCOUNTS, LedgerMachine
from tests.support.transfers import get_recipient_token, send_to_token


class TransferRules(LedgerMachine):
    def __init__(self, server):
        super().__init__(server)
        self.sent_cents = Counter()

    def get_daily_key(self, account):
        return account.holder.id, self.server.clock.now().astimezone(PROGRAM_TIME_ZONE).date()

    def predict_transfer_refusal(self, sender, recipient, amount_cents):
        if sender is recipient:
            return "self_transfer"
        if amount_cents > 500_000:
            return "transfer_limit_exceeded"
        if self.sent_cents[self.get_daily_key(sender)] + amount_cents > 1_000_000:
            return "daily_limit_exceeded"
        return "insufficient_funds" if amount_cents > sender.get_available_cents() else None

    @rule(
        sender=ACCOUNTS,
        recipient=ACCOUNTS,
        amount_cents=strategies.sampled_from([1, 150_000, 300_000, 500_000, 500_001]),
    )
    def send_transfer(self, sender, recipient, amount_cents):
        token = get_recipient_token(recipient.holder)
        expected_code = self.predict_transfer_refusal(sender, recipient, amount_cents)
        if self.send_request(
            partial(send_to_token, sender.holder, token, amount_cents), expected_code
        ):
            sender.balance_cents -= amount_cents
            recipient.balance_cents += amount_cents
            self.sent_cents[self.get_daily_key(sender)] += amount_cents

    @invariant()
    def check_each_balance_change_has_one_notification(self):
        entries = self.server.fetch_rows(ledger_entries)
        rows = self.server.fetch_rows(notifications)

        assert Counter(row.user_id for row in rows if row.type in ("credit", "debit")) == Counter(
            entry.account_id for entry in entries if entry.account_id
        )
