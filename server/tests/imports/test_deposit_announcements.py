import asyncio
from datetime import timedelta

import pytest

from tests.imports.files import build_deposit_line
from tests.support.transfers import list_notifications


def count_announcements(server, holder):
    asyncio.run(server.app.state.worker.announce_deposits())
    return sum(item["type"] == "depositAvailable" for item in list_notifications(holder))


@pytest.fixture
def schedule_deposit(holder, import_deposits):
    return lambda available_at: import_deposits(
        build_deposit_line(curp=holder.curp, available_at=available_at.isoformat())
    )


def test_postponed_deposit_is_announced_again_on_its_new_date(
    server, holder, clock, schedule_deposit
):
    schedule_deposit(clock.now())
    assert count_announcements(server, holder) == 1

    schedule_deposit(clock.now() + timedelta(minutes=5))
    assert count_announcements(server, holder) == 1
    clock.advance(minutes=5)

    assert count_announcements(server, holder) == 2


def test_unchanged_deposit_is_not_announced_again(server, holder, clock, schedule_deposit):
    schedule_deposit(clock.now())
    assert count_announcements(server, holder) == 1

    schedule_deposit(clock.now())

    assert count_announcements(server, holder) == 1
