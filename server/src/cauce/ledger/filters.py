"""Query parameters of the movement history. An empty parameter counts as absent."""

import base64
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import BaseModel, Field, PlainValidator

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


def _decode_cursor(text: str) -> Cursor | None:
    if not text:
        return None
    instant, movement_id = base64.urlsafe_b64decode(text).decode("ascii").split(" ")
    if not movement_id.isalnum():
        raise ValueError("cursor is malformed")
    return Cursor(_parse_instant(instant), movement_id)


def _parse_instant(text: str) -> datetime:
    instant = datetime.fromisoformat(text)
    if instant.tzinfo is None:
        raise ValueError("an instant needs a UTC offset")
    return min(max(instant, EARLIEST_TIME), LATEST_TIME)


def _parse_bound(text: str, convert_day: Callable[[date], datetime]) -> datetime | None:
    if not text:
        return None
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        day = date.fromisoformat(text)
        return convert_day(min(max(day, EARLIEST_TIME.date()), LATEST_TIME.date()))
    return _parse_instant(text)


def _parse_start(text: str) -> datetime | None:
    return _parse_bound(text, get_day_start)


def _parse_end(text: str) -> datetime | None:
    return _parse_bound(text, get_day_end)


def _parse_types(values: list[str]) -> frozenset[MovementType]:
    return frozenset(MovementType(name) for text in values for name in text.split(",") if name)


def _parse_text(parse: Callable[..., object]) -> PlainValidator:
    return PlainValidator(parse, json_schema_input_type=str)


class PeriodFilter(BaseModel):
    start: Annotated[datetime | None, _parse_text(_parse_start)] = Field(
        default=None,
        alias="from",
        description="Inclusive: an instant with an offset, or a day in Mexico City.",
    )
    end: Annotated[datetime | None, _parse_text(_parse_end)] = Field(
        default=None,
        alias="to",
        description="An instant with an offset (exclusive), or a day in Mexico City (inclusive).",
    )


class MovementFilter(PeriodFilter):
    cursor: Annotated[Cursor | None, _parse_text(_decode_cursor)] = None
    types: Annotated[frozenset[MovementType], _parse_text(_parse_types)] = Field(
        default_factory=frozenset, alias="type", description="Movement types, joined by commas."
    )
