"""These rules need several steps in a row, which the whole wallet's machine rarely draws."""

from hypothesis import seed
from hypothesis.stateful import run_state_machine_as_test

from tests.state_machine.atm_rules import AtmRules
from tests.state_machine.counter_rules import CounterRules
from tests.state_machine.test_ledger_machine import SETTINGS
from tests.support.server import Server, build_settings


class CashMachine(AtmRules, CounterRules):
    pass


def test_any_sequence_of_cash_operations_keeps_the_ledger_invariants(storage):
    @seed(2027)
    def create_machine():
        return CashMachine(Server(build_settings(storage.create_migrated_url())))

    run_state_machine_as_test(create_machine, settings=SETTINGS)
