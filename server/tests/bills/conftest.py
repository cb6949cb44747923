from contextlib import closing

import pytest

from cauce.bills.gateway import BillerGateway
from tests.support.biller_gateway import DISCONNECT, GatewayStandIn
from tests.support.bills import AMOUNT_CENTS, create_biller, pay_bill
from tests.support.clients import get_result
from tests.support.server import Server


@pytest.fixture
def gateway():
    with closing(GatewayStandIn(AMOUNT_CENTS)) as stand_in:
        yield stand_in


@pytest.fixture
def server(settings, gateway):
    with closing(Server(settings, biller_gateway=BillerGateway(gateway.url))) as server:
        create_biller(server)
        yield server


@pytest.fixture
def pending_payment(holder, gateway):
    """A payment that the biller made, and whose response was lost. The gateway then recovers."""
    gateway.payment_fault = DISCONNECT
    movement = get_result(pay_bill(holder))
    gateway.payment_fault = None
    return movement
