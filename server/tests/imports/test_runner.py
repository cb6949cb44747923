from functools import partial

import pytest

from cauce.imports import runner, spool
from cauce.imports.errors import ImportFileError
from tests.imports.files import (
    DEPOSIT_HEADER,
    OTHER_CURP,
    build_deposit_line,
    build_deposit_lines,
    load_deposits,
)


@pytest.fixture(autouse=True)
def use_small_batches(monkeypatch):
    monkeypatch.setattr(runner, "WRITE_BATCH_SIZE", 2)
    monkeypatch.setattr(runner, "PROGRESS_INTERVAL_ROW_COUNT", 2)
    monkeypatch.setattr(spool, "SORT_RUN_ROW_COUNT", 2)


def call_after_first_batch(callback, stage, completed_count, total_count):
    if (stage, completed_count) == ("Writing", 2):
        callback()


def raise_interrupt():
    raise KeyboardInterrupt


def test_invalid_last_row_prevents_every_write(database, import_deposits):
    with pytest.raises(ImportFileError, match="row 7, column amount: the cell is empty"):
        import_deposits(*build_deposit_lines(5), build_deposit_line(amount=""))

    assert load_deposits(database) == []


def test_error_names_the_heading_that_the_file_uses(import_deposits):
    with pytest.raises(ImportFileError, match=r"column amount \('Monto'\): 'mil' is not"):
        import_deposits(
            build_deposit_line(amount="mil"), header=DEPOSIT_HEADER.replace("amount", "Monto")
        )


def test_errors_beyond_the_first_twenty_are_counted(import_deposits):
    with pytest.raises(ImportFileError, match=r"(?s)has 25 errors.*row 21, [^\n]*\n.* and 5 more"):
        import_deposits(*[build_deposit_line(amount="0")] * 25)


def test_conflict_between_distant_rows_is_found(import_deposits):
    with pytest.raises(ImportFileError, match="row 8, column amount: differs from row 2"):
        import_deposits(
            build_deposit_line(), *build_deposit_lines(5), build_deposit_line(amount="1")
        )


def test_dry_run_writes_nothing(database, import_deposits):
    import_deposits(build_deposit_line(), dry_run=True)

    assert load_deposits(database) == []


def test_summary_separates_new_money_from_the_total(import_deposits):
    import_deposits(build_deposit_line())

    summary = import_deposits(
        build_deposit_line(), build_deposit_line(curp=OTHER_CURP, amount="0.50"), dry_run=True
    )

    assert (summary.total_cents, summary.created_total_cents) == (300_050, 50)


def test_second_run_changes_nothing(database, import_deposits):
    import_deposits(*build_deposit_lines(5))
    deposits = load_deposits(database)

    summary = import_deposits(*build_deposit_lines(5))

    assert summary.unchanged_count == 5
    assert load_deposits(database) == deposits


def test_run_after_an_interruption_writes_only_the_remaining_rows(database, import_deposits):
    interrupt = partial(call_after_first_batch, raise_interrupt)
    with pytest.raises(KeyboardInterrupt):
        import_deposits(*build_deposit_lines(5), report_progress=interrupt)

    summary = import_deposits(*build_deposit_lines(5))

    assert (summary.unchanged_count, summary.created_count) == (2, 3)
    assert len(load_deposits(database)) == 5


def test_concurrent_import_of_the_same_rows_pays_nobody_twice(database, import_deposits):
    lines = build_deposit_lines(5)
    import_concurrently = partial(call_after_first_batch, lambda: import_deposits(*lines))

    with pytest.raises(ImportFileError, match="another import wrote"):
        import_deposits(*lines, report_progress=import_concurrently)

    assert len(load_deposits(database)) == 5


def test_progress_is_reported_for_each_stage(import_deposits):
    reports = []

    import_deposits(*build_deposit_lines(3), report_progress=lambda *args: reports.append(args))

    assert reports == [
        ("Reading", 2, None),
        ("Reading", 3, None),
        ("Checking", 2, 3),
        ("Checking", 3, 3),
        ("Writing", 2, 3),
        ("Writing", 3, 3),
    ]
