from pathlib import Path
from typing import Annotated

import typer

from cauce.cli.support import open_command_database
from cauce.imports.amounts import format_pesos
from cauce.imports.deposits import DEPOSIT_IMPORTER
from cauce.imports.errors import quote_text
from cauce.imports.importer import Importer
from cauce.imports.roster import ROSTER_IMPORTER
from cauce.imports.runner import import_file

FileArgument = Annotated[Path, typer.Argument(help="A CSV or XLSX file.", show_default=False)]
DryRunOption = Annotated[
    bool, typer.Option("--dry-run", help="Validate the file and print its summary; write nothing.")
]


def import_roster(file: FileArgument, dry_run: DryRunOption = False) -> None:
    """Add or update roster entries: curp, full_name, birth_date, email, accepted."""
    run_importer(ROSTER_IMPORTER, file, dry_run)


def import_deposits(file: FileArgument, dry_run: DryRunOption = False) -> None:
    """Add deposits: curp, program, period, amount (pesos), available_at, optional expires_at."""
    run_importer(DEPOSIT_IMPORTER, file, dry_run)


def print_import_outcome(dry_run: bool) -> None:
    typer.echo("Dry run: the file is valid, and nothing was written." if dry_run else "Imported.")


def _print_progress(stage: str, completed_count: int, total_count: int | None) -> None:
    total = "" if total_count is None else f" of {total_count:,}"
    typer.echo(f"{stage}: {completed_count:,}{total} rows", err=True)


def run_importer(importer: Importer, path: Path, dry_run: bool) -> None:
    with open_command_database() as database:
        summary = import_file(
            database, importer, path, dry_run=dry_run, report_progress=_print_progress
        )
    print_import_outcome(dry_run)
    typer.echo(
        f"Rows: {summary.row_count:,} ({summary.created_count:,} new, "
        f"{summary.updated_count:,} updated, {summary.unchanged_count:,} unchanged, "
        f"{summary.duplicate_count:,} repeated in the file)"
    )
    if importer.amount_field:
        typer.echo(
            f"Total: {format_pesos(summary.total_cents)} "
            f"({format_pesos(summary.created_total_cents)} new)"
        )
    if summary.ignored_headings:
        typer.echo(f"Ignored columns: {', '.join(map(quote_text, summary.ignored_headings))}")
