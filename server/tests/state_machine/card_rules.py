from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from hypothesis import strategies
from hypothesis.stateful import Bundle, initialize, multiple, rule

from cauce.gift_cards.reconciliation import GIFT_CARD_CHECKS
from cauce.ledger.reconciliation import find_violations
from tests.state_machine.base import ACCOUNTS, AccountModel, HoldModel, LedgerMachine
from tests.support import cards

GIFT_CARD_CENTS = 150_000
AMOUNTS_CENTS = strategies.sampled_from([40_000, 1, 150_000, 300_001])

AUTHORIZATIONS = Bundle("authorizations")


@dataclass
class AuthorizationModel:
    id: str
    account: AccountModel
    refundable_cents: int = 0

    def predict_refusal(self):
        return None if self.account.has_active_hold(self.id) else "authorization_not_pending"


class CardRules(LedgerMachine):
    @initialize()
    def create_processor_and_stock(self):
        self.processor = cards.create_processor(self.server)
        self.unsold_codes = ["PXL-0001", "PXL-0002"]
        cards.create_brand(self.server)
        cards.stock_codes(self.server, self.unsold_codes, GIFT_CARD_CENTS)

    def settle_purchase(self, authorization, expected_code, *arguments):
        send = partial(cards.settle_purchase, self.processor, authorization.id, *arguments)
        return self.send_request(send, expected_code)

    @rule(account=ACCOUNTS)
    def buy_gift_card(self, account):
        expected_code = None if self.unsold_codes else "gift_card_sold_out"
        if account.get_available_cents() < GIFT_CARD_CENTS:
            expected_code = "insufficient_funds"
        send = partial(cards.buy_gift_card, account.holder, GIFT_CARD_CENTS)
        if gift_card := self.send_request(send, expected_code):
            account.balance_cents -= GIFT_CARD_CENTS
            response = cards.reveal_gift_code(account.holder, gift_card["id"])
            self.unsold_codes.remove(response.json()["redemptionCode"])
        with self.server.database.begin_read() as transaction:
            assert list(find_violations(transaction, GIFT_CARD_CHECKS)) == []

    @rule(target=AUTHORIZATIONS, account=ACCOUNTS, amount_cents=AMOUNTS_CENTS)
    def authorize_card_purchase(self, account, amount_cents):
        card = cards.reveal_card(account.holder)
        is_affordable = amount_cents <= account.get_available_cents()
        send = partial(cards.authorize_purchase, self.processor, card, amount_cents)
        result = self.send_request(send, None if is_affordable else "insufficient_funds")
        if result is None:
            return multiple()
        expires_at = self.server.clock.now() + timedelta(days=7)
        account.holds[result["id"]] = HoldModel(amount_cents, expires_at)
        return AuthorizationModel(result["id"], account)

    @rule(authorization=AUTHORIZATIONS, amount_cents=AMOUNTS_CENTS)
    def capture_card_purchase(self, authorization, amount_cents):
        account = authorization.account
        expected_code = authorization.predict_refusal()
        if expected_code is None and amount_cents > account.holds[authorization.id].amount_cents:
            expected_code = "capture_exceeds_hold"
        if self.settle_purchase(authorization, expected_code, "capture", amount_cents):
            del account.holds[authorization.id]
            account.balance_cents -= amount_cents
            authorization.refundable_cents = amount_cents

    @rule(authorization=AUTHORIZATIONS)
    def reverse_card_purchase(self, authorization):
        if self.settle_purchase(authorization, authorization.predict_refusal(), "reverse"):
            del authorization.account.holds[authorization.id]

    @rule(authorization=AUTHORIZATIONS, amount_cents=AMOUNTS_CENTS)
    def refund_card_purchase(self, authorization, amount_cents):
        is_refundable = amount_cents <= authorization.refundable_cents
        expected_code = None if is_refundable else "refund_exceeds_capture"
        if self.settle_purchase(authorization, expected_code, "refund", amount_cents):
            authorization.refundable_cents -= amount_cents
            authorization.account.balance_cents += amount_cents
