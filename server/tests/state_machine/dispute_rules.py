from hypothesis import strategies
from hypothesis.stateful import rule

from cauce.disputes.resolution import Refund
from tests.state_machine.base import ACCOUNTS, LedgerMachine
from tests.support.cases import answer_case, create_case

DISPUTED_CENTS = 10_000


class DisputeRules(LedgerMachine):
    @rule(account=ACCOUNTS, refund_cents=strategies.sampled_from([DISPUTED_CENTS, 1, 0]))
    def dispute_payment(self, account, refund_cents):
        if account.get_available_cents() < DISPUTED_CENTS:
            return
        case = create_case(account.holder, DISPUTED_CENTS)
        answer_case(self.server, case["folio"], Refund(refund_cents) if refund_cents else None)
        account.balance_cents += refund_cents - DISPUTED_CENTS
