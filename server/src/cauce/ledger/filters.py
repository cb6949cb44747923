"""Query parameters of the movement history. An empty parameter counts as absent."""

import base64
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, PlainValidator

from cauce.clock import get_day_end, get_day_start
from cauce.ledger.models import MovementType

EARLIEST_TIME = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(9000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True, order=True)
class Cursor:
    """A position in the history's order; a page holds the movements before it."""

    created_at: datetime
    movement_id: str


def encode_cursor(cursor: Cursor) -> str:
    text = f"{cursor.created_at.isoformat()} {cursor.movement_id}"
    return base64.urlsafe_b64encode(text.encode()).decode()


def _decode_cursor(text: str) -> Cursor:
    if not text:
        return Cursor(LATEST_TIME, "")
    instant, movement_id = base64.urlsafe_b64decode(text).decode("ascii").split(" ")
    if not movement_id.isalnum():
        raise ValueError("cursor is malformed")
    return Cursor(_parse_instant(instant), movement_id)


def _parse_instant(text: str) -> datetime:
    instant = datetime.fromisoformat(text)
    if instant.tzinfo is None:
        raise ValueError("an instant needs a UTC offset")
    return min(max(instant, EARLIEST_TIME), LATEST_TIME)


def _parse_bound(text: str, convert_day: Callable[[date], datetime]) -> datetime:
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        day = date.fromisoformat(text)
        return convert_day(min(max(day, EARLIEST_TIME.date()), LATEST_TIME.date()))
    return _parse_instant(text)


def _parse_start(text: str) -> datetime:
    return _parse_bound(text, get_day_start) if text else EARLIEST_TIME


def _parse_end(text: str) -> datetime:
    return _parse_bound(text, get_day_end) if text else LATEST_TIME


def _parse_types(values: list[str]) -> frozenset[MovementType]:
    return frozenset(MovementType(name) for text in values for name in text.split(",") if name)


class PeriodFilter(BaseModel):
    """An absent parameter is parsed as "", which gives the widest bound."""

    model_config = ConfigDict(validate_default=True)

    start: Annotated[
        datetime,
        PlainValidator(_parse_start, json_schema_input_type=str),
        Field("", alias="from", description="Inclusive: an instant or a day in Mexico City."),
    ]
    end: Annotated[
        datetime,
        PlainValidator(_parse_end, json_schema_input_type=str),
        Field("", alias="to", description="An instant (exclusive) or a day (inclusive)."),
    ]


class MovementFilter(PeriodFilter):
    cursor: Annotated[Cursor, PlainValidator(_decode_cursor, json_schema_input_type=str), Field("")]
    types: Annotated[
        frozenset[MovementType],
        PlainValidator(_parse_types, json_schema_input_type=str),
        Field("", alias="type", description="Movement types, joined by commas."),
    ]
