"""The injectable clock and the program's calendar days."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

PROGRAM_TIME_ZONE = ZoneInfo("America/Mexico_City")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_program_day(instant: datetime) -> date:
    """Return the day of `instant` in Mexico City."""
    return instant.astimezone(PROGRAM_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    """Return the first instant of `day` in Mexico City, in UTC."""
    return datetime.combine(day, time.min, PROGRAM_TIME_ZONE).astimezone(UTC)


def get_day_end(day: date) -> datetime:
    """Return the exclusive end of `day` in Mexico City, in UTC."""
    return get_day_start(day + timedelta(days=1))
