"""A real server process whose SMTP relay, push gateway or biller is down, and then returns."""

from contextlib import closing

from cauce.outbox.models import outbox_messages
from tests.support.biller_gateway import DISCONNECT, GatewayStandIn
from tests.support.bills import AMOUNT_CENTS, TOTAL_CENTS, create_biller, pay_bill
from tests.support.clients import get_refusal, get_result
from tests.support.factories import EMAIL, create_holder, create_roster_entry
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.push_sink import PushSink
from tests.support.registration import register, request_institution_code, verify_code
from tests.support.transfers import register_device, send_transfer


def wait_for_failed_delivery(server):
    wait_until(lambda: any(row.failure_count for row in server.fetch_rows(outbox_messages)))


def test_username_of_a_registration_during_an_smtp_outage_arrives_later(start_server, smtp_sink):
    server = start_server()
    create_roster_entry(server)
    token = get_result(verify_code(server, request_institution_code(server)))["registrationToken"]

    username = get_result(register(server, token))["username"]
    wait_for_failed_delivery(server)
    smtp_sink.start()

    message = smtp_sink.messages.get(timeout=TIMEOUT_SECONDS)
    assert message["To"] == EMAIL
    assert username in message.get_content()


def test_push_of_a_transfer_during_a_gateway_outage_arrives_later(start_server):
    with closing(PushSink()) as push_sink:
        server = start_server(push_gateway_url=push_sink.url)
        sender, recipient = create_holder(server, 20_000), create_holder(server)
        register_device(recipient, "phone-1")
        push_sink.status = 502

        get_result(send_transfer(sender, recipient, 20_000))
        wait_for_failed_delivery(server)
        push_sink.status = 204

        wait_until(lambda: not server.fetch_rows(outbox_messages))
        (message,) = [message for message in push_sink.messages if message["devices"]]
        assert message["notification"]["values"]["amountCents"] == 20_000


def test_bill_refused_during_a_biller_outage_can_be_paid_later(start_server):
    with closing(GatewayStandIn(AMOUNT_CENTS)) as gateway:
        server = start_server(biller_gateway_url=gateway.url)
        create_biller(server)
        holder = create_holder(server, TOTAL_CENTS)
        gateway.quote_fault = DISCONNECT

        refusal = get_refusal(pay_bill(holder))
        gateway.quote_fault = None

        assert refusal == (424, "biller_unavailable")
        assert get_result(pay_bill(holder))["status"] == "completed"
