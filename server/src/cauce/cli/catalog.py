from dataclasses import asdict
from pathlib import Path
from typing import Annotated

import typer

from cauce.cli.imports import DryRunOption, print_import_outcome
from cauce.cli.support import open_command_database
from cauce.imports.catalog import import_catalog_file


def import_catalog(
    file: Annotated[Path, typer.Argument(help="A TOML file.", show_default=False)],
    dry_run: DryRunOption = False,
) -> None:
    """Add, update and retire billers and gift-card brands, so that they equal the file's."""
    with open_command_database() as database:
        changes_by_section = import_catalog_file(database, file, dry_run=dry_run)
    print_import_outcome(dry_run)
    for section, changes in changes_by_section.items():
        counts = ", ".join(f"{len(ids)} {outcome}" for outcome, ids in asdict(changes).items())
        typer.echo(f"{section}: {counts}")
        if changes.retired:
            typer.echo(f"  retired: {', '.join(changes.retired)}")
