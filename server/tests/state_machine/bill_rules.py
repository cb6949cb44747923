import asyncio
from dataclasses import dataclass
from functools import partial

from hypothesis import strategies
from hypothesis.stateful import initialize, rule

from cauce.bills.gateway import BillerGateway
from cauce.bills.payments import MAX_RETRY_DELAY_SECONDS, resend_payments
from tests.state_machine.base import ACCOUNTS, AccountModel, HoldModel, LedgerMachine
from tests.support.biller_gateway import DISCONNECT, GatewayStandIn
from tests.support.bills import AMOUNT_CENTS, TOTAL_CENTS, create_biller, pay_bill


@dataclass
class BillModel:
    id: str
    account: AccountModel
    is_paid: bool

    def settle(self):
        del self.account.holds[self.id]
        if self.is_paid:
            self.account.balance_cents -= TOTAL_CENTS


class BillRules(LedgerMachine):
    """Between rules the gateway drops every payment's reply, so a replay settles nothing."""

    def __init__(self, server):
        super().__init__(server)
        self.stand_in = GatewayStandIn(AMOUNT_CENTS)
        self.pending_bills = []

    def teardown(self):
        self.stand_in.close()
        super().teardown()

    @initialize()
    def connect_biller(self):
        self.gateway = self.server.app.state.biller_gateway = BillerGateway(self.stand_in.url)
        create_biller(self.server)

    @rule(account=ACCOUNTS, is_paid=strategies.booleans(), is_reply_lost=strategies.booleans())
    def submit_bill_payment(self, account, is_paid, is_reply_lost):
        self.stand_in.payment_status = "paid" if is_paid else "declined"
        self.stand_in.payment_fault = DISCONNECT if is_reply_lost else None
        is_affordable = account.get_available_cents() >= TOTAL_CENTS
        send = partial(pay_bill, account.holder, confirmDuplicate=True)
        movement = self.send_request(send, None if is_affordable else "insufficient_funds")
        self.stand_in.payment_fault = DISCONNECT
        if movement:
            account.holds[movement["id"]] = HoldModel(TOTAL_CENTS, expires_at=None)
            bill = BillModel(movement["id"], account, is_paid)
            if is_reply_lost:
                self.pending_bills.append(bill)
            else:
                bill.settle()

    @rule()
    def resend_bill_payments(self):
        self.server.clock.advance(seconds=MAX_RETRY_DELAY_SECONDS)
        self.stand_in.payment_fault = None
        asyncio.run(resend_payments(self.server.database, self.gateway))
        self.stand_in.payment_fault = DISCONNECT
        while self.pending_bills:
            self.pending_bills.pop().settle()
