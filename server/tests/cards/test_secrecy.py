"""After a card's and a gift code's whole life, neither is readable on the server."""

from pathlib import Path

import pytest
import structlog
from structlog.testing import LogCapture

from cauce.idempotency.models import idempotency_records
from cauce.migrations.tables import metadata
from tests.support.cards import (
    authorize_purchase,
    buy_gift_card,
    create_brand,
    create_processor,
    reveal_gift_code,
    settle_purchase,
    stock_codes,
)
from tests.support.clients import get_result

GIFT_CODE = "PXL7Q2M9K4TZ"


@pytest.fixture(autouse=True)
def log_entries(monkeypatch):
    capture = LogCapture()
    monkeypatch.setattr(structlog, "get_logger", lambda: structlog.wrap_logger(None, [capture]))
    return capture.entries


@pytest.fixture(autouse=True)
def use_card_and_gift_code(log_entries, server, holder, processor, card):
    authorization = get_result(authorize_purchase(processor, card))
    get_result(settle_purchase(processor, authorization["id"], "capture", 20_000))
    authorize_purchase(processor, card, 400_000)
    authorize_purchase(processor, card, expiry="invalid")
    create_brand(server)
    stock_codes(server, [GIFT_CODE])
    get_result(reveal_gift_code(holder, get_result(buy_gift_card(holder))["id"]))


def list_column_texts(server):
    rows = [row for table in metadata.sorted_tables for row in server.fetch_rows(table)]
    values = [value for row in rows for value in row]
    return [value.decode("latin-1") if isinstance(value, bytes) else str(value) for value in values]


def test_database_files_have_no_card_number_or_gift_code(database, holder, card):
    if database.engine.dialect.name != "sqlite":
        pytest.skip("The files of a PostgreSQL server are not reachable")
    path = Path(database.engine.url.database)

    content = b"".join(file.read_bytes() for file in path.parent.glob(f"{path.name}*"))

    assert holder.username.encode() in content
    assert card["pan"].encode() not in content
    assert GIFT_CODE.encode() not in content


def test_no_column_has_the_card_number_or_the_gift_code(server, card):
    assert [
        text for text in list_column_texts(server) if card["pan"] in text or GIFT_CODE in text
    ] == []


def test_no_column_has_the_cvv(server, card):
    cvv = card["cvv"]

    assert [text for text in list_column_texts(server) if text == cvv or f'"{cvv}"' in text] == []


def test_logs_have_no_card_number_gift_code_or_cvv(log_entries, card):
    log_text = repr(log_entries)

    assert "/card/reveal" in log_text
    assert [text for text in (card["pan"], GIFT_CODE, repr(card["cvv"])) if text in log_text] == []


def test_idempotency_hash_does_not_depend_on_the_cvv(server, card):
    processor = create_processor(server, "Otra")
    for cvv in (card["cvv"], "0000"):
        authorize_purchase(processor, card, cvv=cvv)

    rows = [row for row in server.fetch_rows(idempotency_records) if row.caller_id == processor.id]

    assert rows[0].request_hash == rows[1].request_hash


def test_validation_error_does_not_echo_the_card(processor, card):
    assert card["pan"] not in authorize_purchase(processor, card, pan=f"{card['pan']}x").text
