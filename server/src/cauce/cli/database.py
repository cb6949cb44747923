from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer

from cauce.cli.support import DAY_FORMATS, exit_with_error, open_command_database, report_errors
from cauce.clock import get_program_day
from cauce.config import load_settings
from cauce.migrations.runner import migrate_database
from cauce.workflows.backup import create_backup
from cauce.workflows.reconciliation import find_all_violations
from cauce.workflows.settlement import build_settlement_csv


def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    with report_errors():
        migrate_database(load_settings())
    typer.echo("The schema is up to date.")


def reconcile_ledger() -> None:
    """Check every ledger invariant, and exit with status 1 if one is violated."""
    violation_count = 0
    with open_command_database() as database, database.begin_read() as transaction:
        for violation in find_all_violations(transaction):
            typer.echo(violation, err=True)
            violation_count += 1
    if violation_count:
        exit_with_error(f"ledger invariant violations: {violation_count}")
    typer.echo("Every ledger invariant holds.")


def back_up_database(
    file: Annotated[Path, typer.Argument(help="The file to create.", show_default=False)],
) -> None:
    """Write a consistent copy of a SQLite database, which may be in use."""
    with open_command_database() as database:
        create_backup(database, file)
    typer.echo("Backup written.")


def print_settlement_report(
    day: Annotated[
        datetime, typer.Argument(metavar="DATE", formats=DAY_FORMATS, help="A day in Mexico City.")
    ],
) -> None:
    """Print as CSV what each partner, biller, brand and program is owed, or owes, for a day."""
    with open_command_database() as database, database.begin_read() as transaction:
        today = get_program_day(transaction.now)
        if day.date() > today:
            exit_with_error(f"DATE {day.date()} is in the future")
        if day.date() == today:
            typer.echo("Warning: the day has not ended, so these totals can change.", err=True)
        report = build_settlement_csv(transaction, day.date())
    # Without the byte order mark, Excel reads accents as Windows-1252.
    typer.echo(report.encode("utf-8-sig"), nl=False)
