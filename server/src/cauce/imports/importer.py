"""What an importer declares, and what an import reports."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import Table

from cauce.database import Transaction
from cauce.imports.columns import Column
from cauce.imports.reader import Values

# A row of the importer's table, by database column ("field", as opposed to a file's column).
Record = dict[str, Any]
# Called with the stage, the number of rows done, and their total once it is known.
ProgressCallback = Callable[[str, int, int | None], None]


def allow_update(stored: Record, record: Record) -> bool:
    return True


@dataclass(frozen=True)
class Importer:
    table: Table
    columns: Sequence[Column]
    # Turns a row's parsed cells into a record; may raise ColumnError.
    build_record: Callable[[Values], Record]
    # The fields of a unique constraint, in its order. A key is inserted at most once.
    key_fields: Sequence[str]
    # Each field that an update writes, with the file column to name when two rows differ in it.
    compared_fields: Mapping[str, str]
    # Decides on a stored record that differs from the file's; may raise ColumnError.
    should_update: Callable[[Record, Record], bool] = allow_update
    # Constants that an update also writes, by field.
    reset_values: Mapping[str, Any] = field(default_factory=dict)
    # Runs when every row is valid and before any write; may raise ImportFileError.
    check_file: Callable[[], None] | None = None
    # The field, in centavos, that the summary adds up.
    amount_field: str | None = None
    # Runs in the transaction of each written batch.
    finish_batch: Callable[[Transaction, Sequence[Record]], None] | None = None

    def get_key(self, record: Record) -> tuple[Any, ...]:
        return tuple(record[name] for name in self.key_fields)

    def get_amount_cents(self, record: Record) -> int:
        return int(record[self.amount_field]) if self.amount_field else 0

    def find_different_column(self, record: Record, other_record: Record) -> str | None:
        for name, column_name in self.compared_fields.items():
            if record[name] != other_record[name]:
                return column_name
        return None


@dataclass
class ImportSummary:
    """`row_count` is the sum of the other counts. The totals count a repeated row once."""

    row_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    duplicate_count: int = 0
    total_cents: int = 0
    created_total_cents: int = 0
    ignored_headings: list[str] = field(default_factory=list)
