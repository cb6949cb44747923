"""Records every operator command in the audit log."""

import getpass
import os
import socket
from collections.abc import Callable, Mapping
from contextlib import closing
from datetime import datetime
from functools import wraps
from typing import Annotated

import typer
from sqlalchemy.exc import DBAPIError

from cauce import audit
from cauce.cli.output import print_json_line
from cauce.cli.support import DAY_FORMATS, open_command_database
from cauce.clock import SystemClock, get_day_start
from cauce.config import load_settings
from cauce.database import Database

Command = Callable[..., None]

# Only these values are stored, so a new parameter cannot leak a secret or a holder's text.
RECORDED_PARAMETERS = {
    *("confirmation_number", "curp", "day", "delivered_cents", "dry_run", "file", "folio"),
    *("host", "max_withdraw_cents", "name", "overlap_hours", "partner_id", "partner_type"),
    *("period", "port", "program", "refund", "since", "status", "workers"),
}
# An operator needs these when the disk is full; any other command runs only once recorded.
EMERGENCY_COMMANDS = {"backup", "reconcile", "serve"}


def audit_command(name: str, command: Command) -> Command:
    """Return `command` with its start and its exit status recorded. Output is never recorded."""

    @wraps(command)
    def run_command(**parameters: object) -> None:
        is_migration = name == "migrate"
        if is_migration:
            # The log's table may not exist before.
            command(**parameters)
        event_id = _record_start(name, parameters)
        exit_status = 1
        try:
            if not is_migration:
                command(**parameters)
            exit_status = 0
        finally:
            if event_id:
                _record_exit_status(event_id, exit_status)

    return run_command


def list_audit_events(
    since: Annotated[datetime, typer.Option(formats=DAY_FORMATS, help="The first day to list.")],
) -> None:
    """Print the operator commands since a day, oldest first, as one JSON object a line."""
    with open_command_database() as database, database.begin_read() as transaction:
        for event in audit.list_events(transaction, get_day_start(since.date())):
            print_json_line(event)


def _get_operator() -> str:
    try:
        user = os.environ.get("SUDO_USER") or getpass.getuser()
    except (KeyError, OSError):
        # A container's uid often has no name.
        user = str(os.getuid())
    return f"{user}@{socket.gethostname()}"


def _format_argument(value: object) -> str:
    # A file name that is not UTF-8 holds lone surrogates, which JSON output cannot encode.
    return str(value).encode(errors="backslashreplace").decode()


def _record_start(name: str, parameters: Mapping[str, object]) -> str | None:
    arguments = {
        key: _format_argument(value) if key in RECORDED_PARAMETERS else "(omitted)"
        for key, value in parameters.items()
        if value is not None
    }
    with open_command_database() as database:
        try:
            with database.begin_write() as transaction:
                return audit.record_start(transaction, _get_operator(), name, arguments)
        except DBAPIError as error:
            if name not in EMERGENCY_COMMANDS:
                raise
            _print_warning(error)
            return None


def _record_exit_status(event_id: str, exit_status: int) -> None:
    # The command has taken effect, so a failure here must not report it as failed.
    try:
        with (
            closing(Database(load_settings(), SystemClock())) as database,
            database.begin_write() as transaction,
        ):
            audit.record_exit_status(transaction, event_id, exit_status)
    except DBAPIError as error:
        _print_warning(error)


def _print_warning(error: DBAPIError) -> None:
    typer.echo(f"Warning: the audit log could not be written: {error.orig}", err=True)
