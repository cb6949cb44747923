from contextlib import closing
from datetime import timedelta

import pytest

from cauce.notifications.email import OutgoingEmail, SmtpMailer, enqueue_email
from cauce.outbox import service
from cauce.outbox.models import outbox_messages
from tests.support.clients import call_concurrently
from tests.support.server import Server, build_settings

EMAIL = OutgoingEmail(recipient="maria@example.com", subject="Tu código", body="Hola, María\n")


@pytest.fixture
def smtp_options():
    return {"smtp_starttls": False}


@pytest.fixture
def server(settings, smtp_sink, smtp_options):
    settings = build_settings(
        settings.database_url, smtp_host="127.0.0.1", smtp_port=smtp_sink.port, **smtp_options
    )
    with closing(Server(settings, SmtpMailer(settings))) as server:
        yield server


def queue_email(server, expires_at=None):
    with server.database.begin_write() as transaction:
        enqueue_email(transaction, EMAIL, expires_at)


def test_email_arrives_with_its_accents(server, smtp_sink):
    smtp_sink.start()
    queue_email(server)

    server.deliver_outbox()

    message = smtp_sink.messages.get_nowait()
    assert (message["To"], message["Subject"]) == ("maria@example.com", "Tu código")
    assert message.get_content().strip() == "Hola, María"


def test_email_is_retried_after_smtp_comes_back(server, smtp_sink, clock):
    queue_email(server)
    server.deliver_outbox()
    smtp_sink.start()
    clock.advance(seconds=2)

    server.deliver_outbox()

    assert smtp_sink.messages.qsize() == 1
    assert server.fetch_rows(outbox_messages) == []


def test_retry_delay_doubles_up_to_five_minutes(server, clock):
    queue_email(server)
    delays = []

    for _ in range(10):
        server.deliver_outbox()
        next_attempt_at = server.fetch_rows(outbox_messages)[0].next_attempt_at
        delays.append((next_attempt_at - clock.now()).total_seconds())
        clock.time = next_attempt_at

    assert delays == [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]


def test_expired_message_is_discarded_unsent(server, smtp_sink, clock):
    smtp_sink.start()
    queue_email(server, expires_at=clock.now() + timedelta(minutes=10))
    clock.advance(minutes=10)

    server.deliver_outbox()

    assert (smtp_sink.messages.qsize(), server.fetch_rows(outbox_messages)) == (0, [])


@pytest.mark.parametrize(
    ("reply", "expected_count"),
    [("550 5.1.1 no such user", 0), ("450 4.2.0 greylisted", 1), ("554 5.7.1 relay denied", 1)],
)
def test_only_a_bad_address_ends_the_retries(server, smtp_sink, reply, expected_count):
    smtp_sink.recipient_reply = reply
    smtp_sink.start()
    queue_email(server)

    server.deliver_outbox()

    assert len(server.fetch_rows(outbox_messages)) == expected_count


@pytest.mark.parametrize("smtp_options", [{}])
def test_by_default_nothing_is_sent_without_starttls(server, smtp_sink):
    smtp_sink.start()
    queue_email(server)

    server.deliver_outbox()

    assert smtp_sink.messages.qsize() == 0


def test_concurrent_workers_deliver_each_message_once(server, smtp_sink):
    smtp_sink.start()
    for _ in range(20):
        queue_email(server)

    call_concurrently([server.deliver_outbox] * 3)

    assert smtp_sink.messages.qsize() == 20


def test_message_of_a_crashed_worker_is_delivered_after_its_lease(server, smtp_sink, clock):
    smtp_sink.start()
    queue_email(server)
    with server.database.begin_write() as transaction:
        service._lease_messages(transaction, "email")

    server.deliver_outbox()
    assert smtp_sink.messages.qsize() == 0
    clock.time += service.LEASE_DURATION
    server.deliver_outbox()
    assert smtp_sink.messages.qsize() == 1
