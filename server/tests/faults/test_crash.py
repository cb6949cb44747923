"""SIGKILL, which gives the server no chance to finish anything."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

from sqlalchemy import update

from cauce.bills.models import bill_payments
from tests.support.biller_gateway import HANG, GatewayStandIn
from tests.support.bills import AMOUNT_CENTS, TOTAL_CENTS, create_biller, pay_bill
from tests.support.factories import create_holder
from tests.support.load import TRANSFER_COUNT, TransferLoad, get_acknowledged_ids
from tests.support.processes import wait_until


def test_kill_under_load_loses_no_acknowledged_transfer(start_server):
    server = start_server()
    load = TransferLoad(server)

    acknowledged_ids = get_acknowledged_ids(load.send_transfers(server.kill))
    server.restart()

    assert 0 < len(acknowledged_ids) < TRANSFER_COUNT
    assert acknowledged_ids <= load.get_stored_ids()
    load.assert_retries_post_each_transfer_once()


def test_bill_paid_just_before_a_kill_is_debited_once(start_server):
    with closing(GatewayStandIn(AMOUNT_CENTS)) as gateway, ThreadPoolExecutor(1) as executor:
        server = start_server(biller_gateway_url=gateway.url)
        create_biller(server)
        holder = create_holder(server, TOTAL_CENTS)
        gateway.payment_fault = HANG
        executor.submit(pay_bill, holder)
        wait_until(lambda: gateway.outcomes)

        server.kill()
        gateway.payment_fault = None
        server.execute(update(bill_payments).values(next_attempt_at=server.clock.now()))
        server.restart()

        wait_until(lambda: holder.get_balances() == (0, 0))
        assert list(gateway.outcomes) == [holder.list_movements(type="billPayment")[0]["id"]]
