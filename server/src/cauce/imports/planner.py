"""Validates a file against itself and the database, and lists the writes that it needs."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, NamedTuple

from sqlalchemy import bindparam, select

from cauce.database import Database
from cauce.imports.columns import Header
from cauce.imports.errors import ColumnError, RowError, RowErrorCollector
from cauce.imports.importer import Importer, ImportSummary, Record
from cauce.imports.reader import read_values
from cauce.imports.spool import split_batches

LOOKUP_BATCH_SIZE = 1_000


class KeyedRecord(NamedTuple):
    """Sorts by key and then by row number."""

    key: tuple[Any, ...]
    row_number: int
    record: Record


class Change(NamedTuple):
    is_insert: bool
    record: Record


class ImportPlanner:
    """Its iterators fill `summary` and `errors` as they are consumed."""

    def __init__(self, database: Database, importer: Importer, header: Header) -> None:
        self.summary = ImportSummary(ignored_headings=header.get_ignored_headings())
        self.errors = RowErrorCollector()
        self._database = database
        self._importer = importer
        self._header = header

    def read_records(self) -> Iterator[KeyedRecord]:
        for row_number, values in read_values(self._header, self._importer.columns, self.errors):
            self.summary.row_count += 1
            try:
                record = self._importer.build_record(values)
            except ColumnError as error:
                self._add_error(row_number, error)
            else:
                yield KeyedRecord(self._importer.get_key(record), row_number, record)

    def plan_changes(self, sorted_records: Iterable[KeyedRecord]) -> Iterator[Change]:
        for batch in split_batches(self._drop_duplicates(sorted_records), LOOKUP_BATCH_SIZE):
            stored_records = self._load_stored_records(batch)
            for key, row_number, record in batch:
                try:
                    change = self._plan_change(stored_records.get(key), record)
                except ColumnError as error:
                    self._add_error(row_number, error)
                else:
                    if change:
                        yield change

    def _plan_change(self, stored: Record | None, record: Record) -> Change | None:
        importer = self._importer
        amount_cents = importer.get_amount_cents(record)
        self.summary.total_cents += amount_cents
        if stored is None:
            self.summary.created_count += 1
            self.summary.created_total_cents += amount_cents
            return Change(is_insert=True, record=record)
        if importer.find_different_column(stored, record) and importer.should_update(
            stored, record
        ):
            self.summary.updated_count += 1
            return Change(is_insert=False, record=record)
        self.summary.unchanged_count += 1
        return None

    def _drop_duplicates(self, sorted_records: Iterable[KeyedRecord]) -> Iterator[KeyedRecord]:
        key_description = ", ".join(name.removesuffix("_key") for name in self._importer.key_fields)
        first: KeyedRecord | None = None
        for item in sorted_records:
            if first is None or item.key != first.key:
                first = item
                yield item
                continue
            self.summary.duplicate_count += 1
            if column_name := self._importer.find_different_column(first.record, item.record):
                cause = f"differs from row {first.row_number}, which has the same {key_description}"
                self._add_error(item.row_number, ColumnError(column_name, cause))

    def _load_stored_records(self, batch: Sequence[KeyedRecord]) -> dict[tuple[Any, ...], Record]:
        # Filters by the first key field alone: SQLite scans the table for a row-value IN.
        table = self._importer.table
        first_key_field = table.c[self._importer.key_fields[0]]
        statement = select(table).where(first_key_field.in_(bindparam("values", expanding=True)))
        with self._database.begin_read() as transaction:
            result = transaction.execute(statement, {"values": [item.key[0] for item in batch]})
            records = [dict(row) for row in result.mappings()]
        return {self._importer.get_key(record): record for record in records}

    def _add_error(self, row_number: int, error: ColumnError) -> None:
        column_label = self._header.get_column_label(error.column_name)
        self.errors.add_error(RowError(row_number, column_label, str(error)))
