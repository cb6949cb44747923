from typing import Annotated

import typer

from cauce.cli.output import print_json_line
from cauce.cli.support import open_command_database
from cauce.deletion import erasure
from cauce.deletion.models import DeletionStatus


def list_deletions(status: DeletionStatus = DeletionStatus.PENDING) -> None:
    """Print the deletion requests, oldest first, as one JSON object a line."""
    with open_command_database() as database, database.begin_read() as transaction:
        requests = erasure.list_requests(transaction, status)
    for request in requests:
        print_json_line(request)


def erase_account(folio: Annotated[str, typer.Argument(metavar="FOLIO")]) -> None:
    """Erase the contact, credential, device and location data of a due deletion request."""
    with open_command_database() as database, database.begin_write() as transaction:
        erasure.erase_account(transaction, folio.upper())
    typer.echo(f"Erased the data of request {folio.upper()}.")
