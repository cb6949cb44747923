"""Recovery and freezing change what every other rule predicts, so they have their own machine."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import partial

from hypothesis import seed, settings, strategies
from hypothesis.stateful import initialize, rule, run_state_machine_as_test

from tests.state_machine.base import ACCOUNTS, HoldModel, LedgerMachine
from tests.state_machine.test_ledger_machine import SETTINGS
from tests.support import recovery
from tests.support.factories import create_chain
from tests.support.server import Server, build_settings


@dataclass
class SecurityModel:
    is_frozen: bool = False
    limited_until: datetime | None = None
    limited_debit_cents: int = 0
    emailed_code_count: int = 0
    codes: dict[str, str] = field(default_factory=dict)


class SecurityMachine(LedgerMachine):
    @initialize()
    def create_store_chain(self):
        self.chain = create_chain(self.server)
        self.models = {}

    def get_model(self, account):
        model = self.models.setdefault(account.holder.id, SecurityModel())
        if model.limited_until and model.limited_until <= self.server.clock.now():
            model.limited_until = None
        return model

    @rule(account=ACCOUNTS, amount_cents=strategies.sampled_from([40_000, 60_000, 100_001]))
    def issue_token(self, account, amount_cents):
        model = self.get_model(account)
        held_cents = account.balance_cents - account.get_available_cents()
        expected_code = None
        if model.is_frozen:
            expected_code = "account_frozen"
        elif amount_cents > account.get_available_cents():
            expected_code = "insufficient_funds"
        elif (
            model.limited_until and model.limited_debit_cents + held_cents + amount_cents > 100_000
        ):
            expected_code = "recovery_limit_exceeded"
        send = partial(account.holder.withdraw, self.chain, amount_cents)
        if token := self.send_request(send, expected_code):
            expires_at = self.server.clock.now() + timedelta(minutes=10)
            account.holds[token["id"]] = HoldModel(amount_cents, expires_at)
            model.codes[token["id"]] = token["code"]

    @rule(account=ACCOUNTS)
    def redeem_tokens(self, account):
        model = self.get_model(account)
        for token_id in list(filter(account.has_active_hold, account.holds)):
            self.send_request(partial(self.chain.redeem, model.codes[token_id]), None)
            amount_cents = account.holds.pop(token_id).amount_cents
            account.balance_cents -= amount_cents
            model.limited_debit_cents += amount_cents

    @rule(account=ACCOUNTS, is_emailed=strategies.booleans())
    def recover_account(self, account, is_emailed):
        self.server.clock.advance(seconds=1)
        model = self.get_model(account)
        if is_emailed and not model.is_frozen and model.emailed_code_count < 5:
            recovery.recover_account(account.holder, "email")
            model.emailed_code_count += 1
            if model.limited_until is None:
                model.limited_debit_cents = 0
            model.limited_until = self.server.clock.now() + timedelta(hours=24)
        else:
            recovery.recover_account(account.holder, "institution")
            model.limited_until = None
        account.holds.clear()

    @rule(account=ACCOUNTS)
    def toggle_frozen_status(self, account):
        model = self.get_model(account)
        model.is_frozen = not model.is_frozen
        if model.is_frozen:
            recovery.freeze_account(account.holder)
            recovery.sign_in_again(account.holder)
            account.holds.clear()
        else:
            recovery.unfreeze_account(account.holder)

    @rule()
    def advance_clock_half_a_day(self):
        self.server.clock.advance(hours=12)


def test_recovery_and_freezing_keep_the_ledger_invariants(storage):
    @seed(2027)
    def create_machine():
        return SecurityMachine(Server(build_settings(storage.create_migrated_url())))

    run_state_machine_as_test(create_machine, settings=settings(SETTINGS, max_examples=10))
