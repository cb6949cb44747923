import typer

from cauce.cli.support import report_errors
from cauce.config import load_settings
from cauce.migrations.runner import migrate_database


def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    with report_errors():
        migrate_database(load_settings())
    typer.echo("The schema is up to date.")
