import asyncio
from datetime import timedelta

import pytest

from cauce.notifications.models import NotificationType
from cauce.notifications.service import erase_notifications, record_notification
from cauce.paging import PAGE_SIZE
from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.factories import (
    create_deposit,
    create_deposit_for_curp,
    create_holder,
    credit_account,
)
from tests.support.transfers import (
    get_recipient_token,
    list_notifications,
    send_to_token,
    send_transfer,
)


@pytest.fixture
def recipient(server):
    return create_holder(server)


def list_sequences(holder, **parameters):
    return [item["sequence"] for item in list_notifications(holder, **parameters)]


def list_types(holder):
    return [item["type"] for item in list_notifications(holder)]


def mark_read(holder, sequence):
    body = {"sequence": sequence}
    return get_result(holder.request("PUT", "/notifications/read-marker", json=body))


def announce_deposits(server):
    asyncio.run(server.app.state.worker.announce_deposits())


def test_recipient_is_notified_of_a_transfer(holder, recipient):
    get_result(send_transfer(holder, recipient, 20_000))

    (notification,) = list_notifications(recipient)
    (movement,) = recipient.list_movements()
    assert notification["type"] == "credit"
    assert notification["values"] == {
        "movementId": movement["id"],
        "movementType": "transferIn",
        "amountCents": 20_000,
        "counterparty": movement["counterparty"],
    }


def test_sender_is_notified_of_a_debit(holder, recipient):
    get_result(send_transfer(holder, recipient, 20_000))

    assert list_types(holder) == ["debit", "credit"]


def test_replayed_transfer_notifies_once(holder, recipient):
    token, key = get_recipient_token(recipient), generate_key()
    for _ in range(2):
        get_result(send_to_token(holder, token, 100, key=key))

    assert list_sequences(recipient) == [1]


def test_refused_transfer_notifies_nobody(holder, recipient):
    send_transfer(holder, recipient, 400_000)

    assert (list_types(holder), list_types(recipient)) == (["credit"], [])


def test_hold_is_notified_only_when_captured(holder, chain):
    code = get_result(holder.withdraw(chain, 50_000))["code"]
    assert list_types(holder) == ["credit"]

    get_result(chain.redeem(code))

    assert list_types(holder) == ["debit", "credit"]


def test_concurrent_notifications_get_consecutive_sequences(database, recipient):
    def record():
        with database.begin_write() as transaction:
            record_notification(transaction, recipient.id, NotificationType.PIN_CHANGED)

    call_concurrently([record] * 8)

    assert list_sequences(recipient) == list(range(8, 0, -1))


def test_poll_returns_only_newer_notifications(holder):
    credit_account(holder, 100)
    credit_account(holder, 100)

    assert list_sequences(holder, after=1) == [3, 2]


def test_empty_poll_is_30_bytes(holder):
    assert holder.get("/notifications", after=1).content == b'{"items":[],"nextCursor":null}'


def test_pages_list_each_notification_once(holder):
    for _ in range(PAGE_SIZE):
        credit_account(holder, 100)
    first_page = get_result(holder.get("/notifications"))
    credit_account(holder, 100)

    assert len(first_page["items"]) == PAGE_SIZE
    assert list_sequences(holder, cursor=first_page["nextCursor"]) == [1]


@pytest.mark.parametrize("parameters", [{"after": -1}, {"after": 2**31}, {"cursor": "x"}])
def test_invalid_filter_is_refused(holder, parameters):
    assert get_refusal(holder.get("/notifications", **parameters)) == (422, "invalid_request")


def test_read_marker_leaves_newer_notifications_unread(holder):
    credit_account(holder, 100)

    mark_read(holder, 1)

    assert [item["isRead"] for item in list_notifications(holder)] == [False, True]
    assert get_result(holder.get("/home"))["inbox"] == {"lastSequence": 2, "unreadCount": 1}


def test_read_marker_does_not_move_back(holder):
    mark_read(holder, 1)

    assert mark_read(holder, 0)["unreadCount"] == 0


def test_read_marker_does_not_cover_future_notifications(holder):
    mark_read(holder, 99)
    credit_account(holder, 100)

    assert get_result(holder.get("/home"))["inbox"]["unreadCount"] == 1


def test_erasure_empties_only_that_holders_inbox(database, holder, recipient):
    get_result(send_transfer(holder, recipient, 100))

    with database.begin_write() as transaction:
        erase_notifications(transaction, holder.id)

    assert (list_sequences(holder), list_sequences(recipient)) == ([], [1])


def test_deposit_is_announced_once_when_it_becomes_available(server, recipient, clock):
    create_deposit(recipient, available_at=clock.now() + timedelta(days=1))
    announce_deposits(server)
    assert list_types(recipient) == []

    clock.advance(days=1)
    announce_deposits(server)
    announce_deposits(server)

    assert list_types(recipient) == ["depositAvailable"]


def test_collected_or_expired_deposit_is_not_announced(server, recipient, clock):
    recipient.collect(create_deposit(recipient))
    create_deposit(recipient, expires_at=clock.now())

    announce_deposits(server)

    assert list_types(recipient) == ["credit"]


def test_deposits_of_unregistered_people_do_not_block_announcements(server, recipient):
    create_deposit_for_curp(server, "OXCA550101HYNYHN04")
    create_deposit(recipient)

    announce_deposits(server)

    assert list_types(recipient) == ["depositAvailable"]
