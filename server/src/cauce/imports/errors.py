"""Errors of the file importers."""

from bisect import insort
from dataclasses import dataclass
from operator import attrgetter

from cauce.errors import CauceError

MAX_REPORTED_ERRORS = 20
MAX_QUOTED_LENGTH = 60


class ImportFileError(CauceError):
    """The file cannot be imported. The message names the cause."""


class ColumnError(ValueError):
    """A row is invalid in `column_name`, in view of its other cells or of the database."""

    def __init__(self, column_name: str, cause: str) -> None:
        super().__init__(cause)
        self.column_name = column_name


@dataclass(frozen=True)
class RowError:
    """`row_number` is the number that a spreadsheet program shows for the row."""

    row_number: int
    column_label: str
    cause: str


class RowErrorCollector:
    """Counts every error and keeps the earliest ones, so memory does not grow with the file."""

    def __init__(self) -> None:
        self._error_count = 0
        self._earliest_errors: list[RowError] = []

    def add_error(self, error: RowError) -> None:
        self._error_count += 1
        insort(self._earliest_errors, error, key=attrgetter("row_number"))
        del self._earliest_errors[MAX_REPORTED_ERRORS:]

    def raise_if_any(self) -> None:
        if not self._error_count:
            return
        lines = [
            f"row {error.row_number}, column {error.column_label}: {error.cause}"
            for error in self._earliest_errors
        ]
        raise ImportFileError(describe_errors(lines, self._error_count))


def describe_errors(lines: list[str], error_count: int) -> str:
    """`lines` describes the first of the `error_count` errors."""
    if omitted_count := error_count - len(lines):
        lines = [*lines, f"... and {omitted_count:,} more"]
    noun = "error" if error_count == 1 else "errors"
    heading = f"the file has {error_count:,} {noun}, so nothing was written:"
    return "\n  ".join([heading, *lines])


def quote_text(text: str) -> str:
    """Quote text from a file for a message: shortened, with control characters escaped."""
    return repr(text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}...")
