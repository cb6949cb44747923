import pytest

from tests.support.bills import BARCODE, BILLER_ID, REFERENCE, create_biller
from tests.support.clients import get_refusal, get_result


def list_matches(holder, payload):
    scan = get_result(holder.post("/scans", {"payload": payload}))
    assert scan["type"] == "bill"
    return [(match["biller"]["id"], match["reference"]) for match in scan["matches"]]


def test_barcode_names_its_biller_and_reference(holder):
    assert list_matches(holder, BARCODE) == [(BILLER_ID, REFERENCE)]


def test_ambiguous_barcode_lists_every_active_biller(server, holder):
    other_formats = ["RRRRRRRRRRRR ##################"]
    create_biller(server, "other", barcode_formats=other_formats)
    create_biller(server, "retired", barcode_formats=other_formats, is_active=False)

    assert list_matches(holder, BARCODE) == [(BILLER_ID, REFERENCE), ("other", BARCODE[:12])]


def test_barcode_must_contain_a_valid_reference(server, holder):
    create_biller(server, "other", reference_formats=["9###########"])

    assert list_matches(holder, BARCODE) == [(BILLER_ID, REFERENCE)]


@pytest.mark.parametrize("payload", [BARCODE[:-1], "02" + BARCODE[2:], "https://example.com/1"])
def test_code_of_no_biller_is_unsupported(holder, payload):
    assert get_refusal(holder.post("/scans", {"payload": payload}))[1] == "unsupported_scan_payload"
