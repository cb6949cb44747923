"""What every command shares: opening the database and reporting a failure."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import NoReturn

import typer
from alembic.util import CommandError
from sqlalchemy.exc import DBAPIError

from cauce.clock import SystemClock
from cauce.config import load_settings
from cauce.database import Database
from cauce.errors import CauceError
from cauce.migrations.runner import open_database

DAY_FORMATS = ["%Y-%m-%d"]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn an expected failure into its message on stderr and exit status 1."""
    try:
        yield
    except BrokenPipeError:
        # Typer exits silently when a reader such as `head` closes stdout.
        raise
    except (CauceError, CommandError, OSError) as error:
        exit_with_error(str(error))
    except UnicodeEncodeError as error:
        exit_with_error(f"an argument or the locale is not valid UTF-8: {error}")
    except DBAPIError as error:
        exit_with_error(f"database operation failed: {error.orig}")


@contextmanager
def open_command_database() -> Iterator[Database]:
    """Open the configured database; failures in the block are reported by `report_errors`."""
    with report_errors(), closing(open_database(load_settings(), SystemClock())) as database:
        yield database
