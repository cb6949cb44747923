import re
from functools import partial

import pytest

from cauce.disputes.service import MAX_OPEN_CASE_COUNT
from cauce.paging import PAGE_SIZE
from tests.support.cases import answer_case, create_case, create_debit, open_case
from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.factories import create_holder, freeze_account


def list_case_ids(holder, **filters):
    return [case["id"] for case in get_result(holder.get("/cases", **filters))["items"]]


def test_new_case_is_open_and_has_a_folio(holder):
    movement_id = create_debit(holder)

    case = get_result(open_case(holder, movement_id, note=" Eran 50 pesos\n"))

    assert re.fullmatch(r"R-\w{4}-\w{4}-\w\w", case["folio"])
    assert (case["status"], case["note"]) == ("open", "Eran 50 pesos")
    assert case["movement"]["id"] == movement_id


def test_cases_are_listed_newest_first(holder, clock):
    first_case = create_case(holder)
    clock.advance(seconds=1)
    second_case = create_case(holder)

    assert list_case_ids(holder) == [second_case["id"], first_case["id"]]


def test_cursor_continues_after_a_full_page(server, holder):
    oldest_case = create_case(holder, 100)
    answer_case(server, oldest_case["folio"])
    for _ in range(PAGE_SIZE):
        create_case(holder, 100)

    first_page = get_result(holder.get("/cases"))

    assert len(first_page["items"]) == PAGE_SIZE
    assert list_case_ids(holder, cursor=first_page["nextCursor"]) == [oldest_case["id"]]


def test_list_is_filtered_by_movement(holder):
    case = create_case(holder)
    create_case(holder)

    assert list_case_ids(holder, movementId=case["movement"]["id"]) == [case["id"]]


def test_list_omits_another_holders_cases(server, holder):
    create_case(holder)

    assert list_case_ids(create_holder(server)) == []


def test_another_holders_movement_cannot_be_reported(server, holder):
    response = open_case(create_holder(server), create_debit(holder))

    assert get_refusal(response) == (404, "not_found")


def test_concurrent_repeats_open_one_case(holder):
    send = partial(open_case, holder, create_debit(holder))

    responses = call_concurrently([send] * 6)

    assert {get_result(response)["id"] for response in responses} == set(list_case_ids(holder))
    assert len(list_case_ids(holder)) == 1


def test_different_report_of_a_movement_with_an_open_case_is_refused(holder):
    case = create_case(holder)

    response = open_case(holder, case["movement"]["id"], note="Otra cosa")

    assert get_refusal(response) == (409, "case_already_open")
    assert response.json()["details"] == {"folio": case["folio"]}


def test_movement_can_be_reported_again_after_its_case_is_closed(server, holder):
    case = create_case(holder)
    answer_case(server, case["folio"])

    assert get_result(open_case(holder, case["movement"]["id"]))["id"] != case["id"]


def test_case_past_the_open_limit_is_refused(holder):
    for _ in range(MAX_OPEN_CASE_COUNT):
        create_case(holder, 100)

    assert get_refusal(open_case(holder, create_debit(holder))) == (409, "case_limit_exceeded")


@pytest.mark.parametrize(("note", "status"), [("ñ" * 500, 200), ("ñ" * 501, 422), ("a\0b", 422)])
def test_note_is_validated(holder, note, status):
    assert open_case(holder, create_debit(holder), note=note).status_code == status


def test_frozen_holder_can_report_a_problem(holder):
    movement_id = create_debit(holder)
    freeze_account(holder)

    assert get_result(open_case(holder, movement_id))["status"] == "open"
