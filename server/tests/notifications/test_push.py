import asyncio
from contextlib import closing

import pytest

from cauce.gateways import Gateways
from cauce.notifications.models import devices
from cauce.notifications.push import HttpPushSender
from cauce.outbox.models import outbox_messages
from cauce.worker import Worker
from tests.support.clients import get_refusal, get_result
from tests.support.factories import create_holder
from tests.support.push_sink import PushSink
from tests.support.server import build_settings
from tests.support.transfers import register_device, send_transfer


@pytest.fixture
def gateway():
    with closing(PushSink()) as sink:
        yield sink


def deliver_pushes(server, gateway):
    gateways = Gateways(mailer=server.mailer, push_sender=HttpPushSender(gateway.url))
    asyncio.run(Worker(server.database, gateways).deliver_pushes())


def list_device_owners(server):
    return [(row.push_token, row.user_id) for row in server.fetch_rows(devices)]


def test_session_keeps_only_its_latest_device(server, holder):
    register_device(holder, "phone-1")
    register_device(holder, "phone-2")

    assert list_device_owners(server) == [("phone-2", holder.id)]


def test_next_holder_of_a_phone_replaces_the_previous_one(server, holder):
    next_holder = create_holder(server)
    register_device(holder)

    register_device(next_holder)

    assert list_device_owners(server) == [("phone-1", next_holder.id)]


def test_sign_out_deletes_the_device(server, holder, client):
    register_device(holder)

    client.post("/logout", json={"refreshToken": holder.refresh_token})

    assert list_device_owners(server) == []


@pytest.mark.parametrize(("push_token", "platform"), [("", "ios"), ("a\0", "ios"), ("a", "web")])
def test_invalid_device_is_refused(holder, push_token, platform):
    assert get_refusal(register_device(holder, push_token, platform)) == (422, "invalid_request")


def test_nothing_is_queued_without_a_gateway(server, holder):
    get_result(send_transfer(holder, create_holder(server), 100))

    assert server.fetch_rows(outbox_messages) == []


class TestWithGateway:
    @pytest.fixture
    def settings(self, storage, gateway):
        return build_settings(storage.create_migrated_url(), push_gateway_url=gateway.url)

    @pytest.fixture
    def recipient(self, server):
        recipient = create_holder(server)
        register_device(recipient)
        return recipient

    def list_pushed_amounts(self, gateway):
        return [
            message["notification"]["values"]["amountCents"]
            for message in gateway.messages
            if message["devices"] == [{"pushToken": "phone-1", "platform": "android"}]
        ]

    def test_notification_is_posted_with_the_devices(self, server, gateway, holder, recipient):
        get_result(send_transfer(holder, recipient, 20_000))

        deliver_pushes(server, gateway)

        assert self.list_pushed_amounts(gateway) == [20_000]

    def test_failing_gateway_does_not_block_a_transfer(self, server, gateway, holder, recipient):
        gateway.status = 503

        get_result(send_transfer(holder, recipient, 20_000))
        deliver_pushes(server, gateway)

        assert recipient.get_balances() == (20_000, 20_000)

    def test_failed_post_is_retried(self, server, gateway, holder, recipient, clock):
        gateway.status = 503
        get_result(send_transfer(holder, recipient, 20_000))
        deliver_pushes(server, gateway)

        gateway.status = 204
        clock.advance(seconds=2)
        deliver_pushes(server, gateway)

        assert self.list_pushed_amounts(gateway) == [20_000]

    def test_email_job_does_not_wait_for_pushes(self, server, holder):
        expected_rows = server.fetch_rows(outbox_messages)

        asyncio.run(server.app.state.worker.deliver_emails())

        assert [row.topic for row in expected_rows] == ["push"]
        assert server.fetch_rows(outbox_messages) == expected_rows
