"""Runs an importer: validates the whole file, and only then writes."""

import time
from collections.abc import Iterable, Iterator, Sequence
from contextlib import ExitStack
from itertools import chain
from pathlib import Path

from sqlalchemy import bindparam, insert, update
from sqlalchemy.exc import IntegrityError

from cauce.database import Database, Transaction
from cauce.imports.columns import find_header
from cauce.imports.errors import ImportFileError
from cauce.imports.importer import Importer, ImportSummary, ProgressCallback
from cauce.imports.planner import Change, ImportPlanner
from cauce.imports.sources import open_tables
from cauce.imports.spool import ItemT, sort_on_disk, split_batches, spool_items

WRITE_BATCH_SIZE = 1_000
PROGRESS_INTERVAL_ROW_COUNT = 50_000


def ignore_progress(stage: str, completed_count: int, total_count: int | None) -> None:
    return None


def import_file(
    database: Database,
    importer: Importer,
    path: Path,
    *,
    dry_run: bool = False,
    report_progress: ProgressCallback = ignore_progress,
) -> ImportSummary:
    """Import `path`, or raise ImportFileError. After an interruption, run it again."""

    def track_progress(stage: str, items: Iterable[ItemT], total: int | None) -> Iterator[ItemT]:
        count = 0
        for count, item in enumerate(items, start=1):
            yield item
            if count % PROGRESS_INTERVAL_ROW_COUNT == 0:
                report_progress(stage, count, total)
        if count % PROGRESS_INTERVAL_ROW_COUNT:
            report_progress(stage, count, total)

    with ExitStack() as stack:
        header = find_header(stack.enter_context(open_tables(path)), importer.columns)
        planner = ImportPlanner(database, importer, header)
        summary = planner.summary
        # Key order makes duplicates adjacent, and index access sequential at any file size.
        records = stack.enter_context(
            sort_on_disk(track_progress("Reading", planner.read_records(), None))
        )
        changes = planner.plan_changes(track_progress("Checking", records, summary.row_count))
        batches = stack.enter_context(spool_items(split_batches(changes, WRITE_BATCH_SIZE)))
        planner.errors.raise_if_any()
        if importer.check_file:
            importer.check_file()
        if summary.row_count == 0:
            raise ImportFileError(
                f"the file has no rows below the header in row {header.row_number}"
            )
        if not dry_run:
            change_count = summary.created_count + summary.updated_count
            changes = track_progress("Writing", chain.from_iterable(batches), change_count)
            _write_changes(database, importer, changes)
    return summary


def _write_changes(database: Database, importer: Importer, changes: Iterable[Change]) -> None:
    for batch in split_batches(changes, WRITE_BATCH_SIZE):
        try:
            with database.begin_write() as transaction:
                start_time = time.monotonic()
                _write_batch(transaction, importer, batch)
        except IntegrityError as error:
            raise ImportFileError(
                "another import wrote some of these rows after they were validated, so this one "
                "stopped; run it again to write the remaining rows"
            ) from error
        if database.engine.dialect.name == "sqlite":
            # SQLite's writers poll for the one write lock; leave it free half of the time.
            time.sleep(time.monotonic() - start_time)


def _write_batch(transaction: Transaction, importer: Importer, batch: Sequence[Change]) -> None:
    table = importer.table
    if new_records := [change.record for change in batch if change.is_insert]:
        transaction.execute(insert(table), new_records)
    update_parameters = [
        {name: change.record[name] for name in importer.compared_fields}
        | dict(importer.reset_values)
        | {f"stored_{name}": change.record[name] for name in importer.key_fields}
        for change in batch
        if not change.is_insert
    ]
    if update_parameters:
        conditions = [table.c[name] == bindparam(f"stored_{name}") for name in importer.key_fields]
        transaction.execute(update(table).where(*conditions), update_parameters)
    if importer.finish_batch:
        importer.finish_batch(transaction, [change.record for change in batch])
