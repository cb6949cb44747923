from functools import partial

import pytest

from cauce.bills.saved_references import MAX_SAVED_REFERENCE_COUNT, erase_saved_references
from tests.support.bills import BARCODE, BILLER_ID, REFERENCE
from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.factories import create_holder


def save_reference(holder, reference=REFERENCE, alias="Luz de casa"):
    body = {"billerId": BILLER_ID, "reference": reference, "alias": alias}
    return holder.post("/saved-references", body)


def list_saved(holder):
    items = get_result(holder.get("/saved-references"))["items"]
    return [(item["alias"], item["reference"]) for item in items]


@pytest.fixture
def saved_path(holder):
    return f"/saved-references/{get_result(save_reference(holder))['id']}"


def test_barcode_is_saved_as_its_reference(holder):
    save_reference(holder, BARCODE, alias="  Luz de mamá ")

    assert list_saved(holder) == [("Luz de mamá", REFERENCE)]


def test_saving_a_reference_again_renames_it(holder):
    save_reference(holder)
    save_reference(holder, alias="Casa")

    assert list_saved(holder) == [("Casa", REFERENCE)]


def test_holder_renames_a_reference(holder, saved_path):
    holder.request("PATCH", saved_path, json={"alias": "Casa"})

    assert list_saved(holder) == [("Casa", REFERENCE)]


def test_holder_deletes_a_reference(holder, saved_path):
    holder.request("DELETE", saved_path)

    assert list_saved(holder) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_holders_reference_is_not_found(server, holder, saved_path, method):
    response = create_holder(server).request(method, saved_path, json={"alias": "Casa"})

    assert get_refusal(response) == (404, "not_found")
    assert list_saved(holder) == [("Luz de casa", REFERENCE)]


@pytest.mark.parametrize("alias", ["", "   ", "a" * 41, "a\0b", "a\nb"])
def test_invalid_alias_is_refused(holder, alias):
    assert get_refusal(save_reference(holder, alias=alias)) == (422, "invalid_request")


def test_invalid_reference_is_not_saved(holder):
    assert get_refusal(save_reference(holder, "123")) == (422, "invalid_bill_reference")


def test_concurrent_saves_stop_at_the_limit(holder):
    references = [f"{index:012}" for index in range(MAX_SAVED_REFERENCE_COUNT + 1)]

    responses = call_concurrently([partial(save_reference, holder, item) for item in references])

    assert max(map(get_refusal, responses)) == (409, "saved_reference_limit_exceeded")
    assert len(list_saved(holder)) == MAX_SAVED_REFERENCE_COUNT


def test_erasure_removes_only_that_holders_references(server, database, holder):
    other_holder = create_holder(server)
    save_reference(holder)
    save_reference(other_holder)

    with database.begin_write() as transaction:
        erase_saved_references(transaction, holder.id)

    assert (len(list_saved(holder)), len(list_saved(other_holder))) == (0, 1)
