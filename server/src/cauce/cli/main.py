"""The `cauce` command."""

import typer

from cauce.cli import database

app = typer.Typer(
    help="Run and operate the Cauce server. Settings come from CAUCE_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

app.command("migrate")(database.migrate_schema)
