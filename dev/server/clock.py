from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from pathlib import Path

from cauce.clock import get_program_day


class AdjustableClock:
    """The system clock plus an offset, which is stored so that a restart never moves time back."""

    def __init__(self, offset_path: Path) -> None:
        self._offset_path = offset_path
        self._offset_seconds = int(offset_path.read_text()) if offset_path.exists() else 0

    def now(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._offset_seconds)

    def get_today(self) -> date:
        return get_program_day(self.now())

    def advance_time(self, seconds: int) -> None:
        self._offset_seconds += seconds
        self._offset_path.write_text(str(self._offset_seconds))


@dataclass(frozen=True)
class FixedClock:
    instant: datetime

    def now(self) -> datetime:
        return self.instant
