from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.state_machine.atm_rules import AtmRules
from tests.state_machine.benefit_rules import BenefitRules
from tests.state_machine.bill_rules import BillRules
from tests.state_machine.card_rules import CardRules
from tests.state_machine.counter_rules import CounterRules
from tests.state_machine.dispute_rules import DisputeRules
from tests.state_machine.store_withdrawal_rules import StoreWithdrawalRules
from tests.state_machine.transfer_rules import TransferRules
from tests.support.server import Server, build_settings

SETTINGS = settings(
    max_examples=30,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)


class WalletMachine(
    TransferRules,
    AtmRules,
    CounterRules,
    CardRules,
    DisputeRules,
    BillRules,
    BenefitRules,
    StoreWithdrawalRules,
):
    """A new operation adds its rules class to these bases."""


def test_any_sequence_of_operations_keeps_the_ledger_invariants(storage):
    @seed(2027)
    def create_machine():
        return WalletMachine(Server(build_settings(storage.create_migrated_url())))

    run_state_machine_as_test(create_machine, settings=SETTINGS)
