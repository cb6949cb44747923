from datetime import timedelta
from functools import partial

import pytest

from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.factories import create_deposit, create_holder, freeze_account


@pytest.fixture
def holder(server):
    return create_holder(server, pin=None)


def test_collecting_credits_the_account(holder):
    get_result(holder.collect(create_deposit(holder)))

    assert holder.get_balances() == (300_000, 300_000)


def test_collecting_returns_the_receipt(holder):
    movement = get_result(holder.collect(create_deposit(holder)))

    assert holder.list_movements() == [movement]
    assert movement == {
        "id": movement["id"],
        "type": "benefit",
        "direction": "in",
        "amountCents": 300_000,
        "feeCents": 0,
        "counterparty": "Pensión 2027-1",
        "folio": movement["folio"],
        "status": "completed",
        "failureReason": None,
        "createdAt": "2027-01-15T18:00:00Z",
    }


def test_concurrent_collections_pay_once(holder):
    responses = call_concurrently([partial(holder.collect, create_deposit(holder))] * 8)

    expected = [(200, None)] + [(409, "deposit_already_collected")] * 7
    assert sorted(map(get_refusal, responses)) == expected
    assert holder.get_balances() == (300_000, 300_000)


def test_deposit_is_collectable_from_its_date(holder, clock):
    deposit_id = create_deposit(holder, available_at=clock.now() + timedelta(seconds=1))

    assert get_refusal(holder.collect(deposit_id)) == (409, "deposit_not_available")
    clock.advance(seconds=1)
    assert holder.collect(deposit_id).status_code == 200


@pytest.mark.parametrize(("seconds", "expected"), [(1, (200, None)), (0, (409, "deposit_expired"))])
def test_deposit_is_collectable_until_it_expires(holder, clock, seconds, expected):
    deposit_id = create_deposit(holder, expires_at=clock.now() + timedelta(seconds=seconds))

    assert get_refusal(holder.collect(deposit_id)) == expected


def test_deposit_of_another_holder_is_not_found(server, holder):
    deposit_id = create_deposit(create_holder(server))

    assert get_refusal(holder.collect(deposit_id)) == (404, "not_found")
    assert get_result(holder.get("/deposits")) == {"items": []}


def test_frozen_account_still_collects(holder):
    freeze_account(holder)

    assert holder.collect(create_deposit(holder)).status_code == 200


def test_list_shows_each_status_newest_first(holder, clock):
    expires_at = clock.now() + timedelta(minutes=1)
    holder.collect(create_deposit(holder, expires_at=expires_at))
    create_deposit(holder, expires_at=expires_at)
    create_deposit(holder)
    clock.advance(minutes=1)

    statuses = [deposit["status"] for deposit in get_result(holder.get("/deposits"))["items"]]
    assert statuses == ["available", "expired", "collected"]
