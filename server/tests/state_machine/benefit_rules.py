from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from hypothesis import strategies
from hypothesis.stateful import Bundle, rule

from tests.state_machine.base import ACCOUNTS, AccountModel, LedgerMachine
from tests.support.factories import create_deposit

DEPOSITS = Bundle("deposits")


@dataclass
class DepositModel:
    id: str
    account: AccountModel
    amount_cents: int
    available_at: datetime
    expires_at: datetime
    is_collected: bool = False

    def predict_refusal(self, now):
        if self.is_collected:
            return "deposit_already_collected"
        if now >= self.expires_at:
            return "deposit_expired"
        return "deposit_not_available" if now < self.available_at else None


class BenefitRules(LedgerMachine):
    @rule(
        target=DEPOSITS,
        account=ACCOUNTS,
        amount_cents=strategies.integers(1, 620_000),
        delay_seconds=strategies.sampled_from([0, 300]),
    )
    def schedule_deposit(self, account, amount_cents, delay_seconds):
        available_at = self.server.clock.now() + timedelta(seconds=delay_seconds)
        dates = {"available_at": available_at, "expires_at": available_at + timedelta(minutes=15)}
        deposit_id = create_deposit(account.holder, amount_cents, **dates)
        return DepositModel(deposit_id, account, amount_cents, **dates)

    @rule(deposit=DEPOSITS)
    def collect_deposit(self, deposit):
        expected_code = deposit.predict_refusal(self.server.clock.now())
        if self.send_request(partial(deposit.account.holder.collect, deposit.id), expected_code):
            deposit.is_collected = True
            deposit.account.balance_cents += deposit.amount_cents
