import re

import pytest

from cauce.transfers.models import radar_presences
from cauce.transfers.radar import RELOCATION_LIMIT, UPDATE_LIMIT
from tests.support.clients import get_refusal, get_result
from tests.support.factories import create_holder
from tests.support.transfers import list_nearby, publish_position, send_to_token, set_visibility


@pytest.fixture
def searcher(holder):
    publish_position(holder)
    return holder


def create_neighbor(server, north_meters=50, east_meters=0):
    neighbor = create_holder(server)
    set_visibility(neighbor, True)
    publish_position(neighbor, north_meters, east_meters)
    return neighbor


def test_holder_is_hidden_by_default(server, searcher):
    publish_position(create_holder(server), north_meters=50)

    assert list_nearby(searcher) == []


def test_list_omits_the_caller(searcher):
    set_visibility(searcher, True)

    assert list_nearby(searcher) == []


def test_listed_holder_can_be_paid(server, searcher):
    neighbor = create_neighbor(server)

    get_result(send_to_token(searcher, list_nearby(searcher)[0]["recipientToken"], 20_000))

    assert neighbor.get_balances() == (20_000, 20_000)


def test_list_reveals_no_id_or_coordinates(server, searcher):
    create_neighbor(server)

    (item,) = list_nearby(searcher)

    assert set(item) == {"recipientToken", "alias", "distanceMeters", "bearingDegrees"}


def test_alias_is_the_one_on_the_recipients_own_screen(server, searcher):
    neighbor = create_neighbor(server)

    alias = list_nearby(searcher)[0]["alias"]

    assert re.fullmatch(r"María L\. · \d{4}", alias)
    assert alias == get_result(neighbor.get("/me/receive-code"))["alias"]


@pytest.mark.parametrize(
    ("north_meters", "east_meters", "expected_distance", "expected_bearing"),
    [
        (1, 0, 25, 0),
        (40, 35, 50, 45),
        (-5, 110, 100, 90),
        (-199, 0, 200, 180),
        (0, -199, 200, 270),
        (199, -2, 200, 0),
    ],
)
def test_distance_and_bearing_are_rounded(
    server, searcher, north_meters, east_meters, expected_distance, expected_bearing
):
    create_neighbor(server, north_meters, east_meters)

    (item,) = list_nearby(searcher)

    assert (item["distanceMeters"], item["bearingDegrees"]) == (expected_distance, expected_bearing)


@pytest.mark.parametrize("offset_meters", [(201, 0), (-201, 0), (0, 201), (145, 145)])
def test_holder_beyond_200_meters_is_not_listed(server, searcher, offset_meters):
    create_neighbor(server, *offset_meters)

    assert list_nearby(searcher) == []


def test_nearest_holder_is_first(server, searcher):
    for north_meters in (150, 50, 100):
        create_neighbor(server, north_meters)

    assert [item["distanceMeters"] for item in list_nearby(searcher)] == [50, 100, 150]


@pytest.mark.parametrize(("seconds", "expected_count"), [(599, 1), (600, 0)])
def test_position_is_listed_for_ten_minutes(server, holder, clock, seconds, expected_count):
    create_neighbor(server)
    clock.advance(seconds=seconds)
    publish_position(holder)

    assert len(list_nearby(holder)) == expected_count


def test_turning_visibility_off_deletes_the_position(server):
    neighbor = create_neighbor(server)

    assert set_visibility(neighbor, False)["radarVisible"] is False
    assert server.fetch_rows(radar_presences) == []


def test_worker_purges_only_stale_positions(server, holder, clock):
    create_neighbor(server)
    clock.advance(minutes=10)
    publish_position(holder)

    server.delete_expired_rows()

    assert [row.user_id for row in server.fetch_rows(radar_presences)] == [holder.id]


def test_search_without_a_position_is_refused(holder):
    assert get_refusal(holder.get("/radar/nearby")) == (409, "position_required")


@pytest.mark.parametrize(
    "body", [{"lat": 91, "lng": 0}, {"lat": 0, "lng": -181}, {"lat": "20", "lng": 0}, {"lat": 20}]
)
def test_invalid_position_is_refused(holder, body):
    response = holder.request("PUT", "/radar/presence", json=body)

    assert get_refusal(response) == (422, "invalid_request")


def test_search_works_at_a_pole(holder):
    holder.request("PUT", "/radar/presence", json={"lat": 90, "lng": 180})

    assert list_nearby(holder) == []


def test_updates_are_limited_per_minute(holder):
    statuses = [publish_position(holder).status_code for _ in range(UPDATE_LIMIT.max_count + 1)]

    assert statuses == [204] * UPDATE_LIMIT.max_count + [429]


def test_slow_sweep_is_limited_per_day(holder, clock):
    statuses = []
    for step in range(RELOCATION_LIMIT.max_count + 1):
        clock.advance(seconds=30)
        statuses.append(publish_position(holder, north_meters=400 * step).status_code)

    assert statuses == [204] * RELOCATION_LIMIT.max_count + [429]


def test_stationary_holder_is_not_limited_per_day(holder, clock):
    statuses = set()
    for _ in range(RELOCATION_LIMIT.max_count + 1):
        clock.advance(seconds=30)
        statuses.add(publish_position(holder).status_code)

    assert statuses == {204}
