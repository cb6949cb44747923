import base64
import re
from datetime import UTC, datetime

import pytest

from tests.support.clients import get_refusal, get_result
from tests.support.factories import create_holder, credit_account


def list_all_ids(holder, between_pages=lambda: None, **parameters):
    """Return the movement ids of each page."""
    pages, cursor = [], ""
    while cursor is not None:
        page = get_result(holder.get("/movements", cursor=cursor, **parameters))
        pages.append([movement["id"] for movement in page["items"]])
        cursor = page["nextCursor"]
        between_pages()
    return pages


def test_pages_show_each_of_45_simultaneous_movements_once_despite_inserts(server):
    holder = create_holder(server)
    expected_ids = [credit_account(holder, 100) for _ in range(45)][::-1]

    pages = list_all_ids(holder, between_pages=lambda: credit_account(holder, 100))

    assert pages == [expected_ids[:20], expected_ids[20:40], expected_ids[40:]]


def test_exactly_one_full_page_has_no_next_cursor(holder):
    for _ in range(19):
        credit_account(holder, 100)

    assert [len(page) for page in list_all_ids(holder)] == [20]


def test_filters_apply_to_every_page(holder, chain, clock):
    holder.withdraw(chain, 100)
    for _ in range(21):
        credit_account(holder, 100)
    clock.advance(days=1)
    credit_account(holder, 100)

    pages = list_all_ids(holder, type="benefit", to="2027-01-15")

    assert [len(page) for page in pages] == [20, 2]


@pytest.mark.parametrize(
    ("type_filter", "expected"),
    [
        ("", ["storeWithdrawal", "benefit"]),
        ("benefit", ["benefit"]),
        ("storeWithdrawal,atmWithdrawal", ["storeWithdrawal"]),
        ("giftCard", []),
    ],
)
def test_type_filter_selects_movements(holder, chain, type_filter, expected):
    holder.withdraw(chain, 100)

    assert [movement["type"] for movement in holder.list_movements(type=type_filter)] == expected


@pytest.mark.parametrize(
    ("period", "expected_count"),
    [
        ({"from": "2027-01-31", "to": "2027-01-31"}, 1),
        ({"from": "2027-02-01"}, 0),
        ({"to": "2027-01-30"}, 0),
        ({"from": "2027-01-31T21:30:00-06:00"}, 1),
        ({"from": "2027-02-01T03:30:00.001Z"}, 0),
        ({"to": "2027-02-01T03:30:00Z"}, 0),
        ({"to": "2027-02-01T04:30:01+01:00"}, 1),
        ({"from": "", "to": ""}, 1),
        ({"from": "0001-01-01", "to": "9999-12-31"}, 1),
        ({"from": "0001-01-01T00:00:00+14:00", "to": "9999-12-31T23:59:59-12:00"}, 1),
    ],
)
def test_period_selects_a_late_evening_movement_in_mexico_city(
    server, clock, period, expected_count
):
    clock.time = datetime(2027, 2, 1, 3, 30, tzinfo=UTC)
    holder = create_holder(server, balance_cents=100)

    assert len(holder.list_movements(**period)) == expected_count
    assert get_result(holder.get("/movements/summary", **period))["inCents"] == 100 * expected_count


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("type", "salary"),
        ("from", "yesterday"),
        ("from", "2027-02-30"),
        ("to", "2027-01-31T21:30:00"),
        ("cursor", "ñ"),
        ("cursor", "abc"),
        ("cursor", base64.urlsafe_b64encode(b"2027-01-01T00:00:00Z a\0b").decode()),
    ],
)
def test_invalid_parameter_is_named(holder, name, value):
    error = holder.get("/movements", **{name: value}).json()

    assert error["details"] == {"fields": [{"field": name, "reason": "value_error"}]}


def test_summary_counts_only_completed_movements(holder, chain):
    chain.redeem(get_result(holder.withdraw(chain, 50_000))["code"])
    holder.cancel_token(get_result(holder.withdraw(chain, 700))["id"])
    holder.withdraw(chain, 30)

    assert get_result(holder.get("/movements/summary")) == {
        "inCents": 300_000,
        "outCents": 50_000,
        "centsByType": {"benefit": 300_000, "storeWithdrawal": 50_000},
    }


def test_movement_of_another_holder_is_not_found(server, holder):
    movement_id = credit_account(create_holder(server), 100)

    assert get_refusal(holder.get(f"/movements/{movement_id}")) == (404, "not_found")


def test_folio_has_three_groups_without_ambiguous_letters(holder):
    folio = holder.list_movements()[0]["folio"]

    assert re.fullmatch(r"\w{4}-\w{4}-\w{2}", folio)
    assert not set(folio) & set("ILOU")
