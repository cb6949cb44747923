from typing import Annotated

import typer

from cauce.cli.output import print_json_line
from cauce.cli.support import open_command_database
from cauce.workflows import unresolved


def list_unresolved_movements() -> None:
    """Print each movement that awaits a partner's outcome as a JSON line, oldest first."""
    with open_command_database() as database, database.begin_read() as transaction:
        for movement in unresolved.list_unresolved_movements(transaction):
            print_json_line(movement)


def settle_movement(
    folio: Annotated[str, typer.Argument(metavar="FOLIO")],
    delivered_cents: Annotated[
        int, typer.Option(min=0, help="What the partner's records show as delivered; 0 for none.")
    ],
    confirmation_number: Annotated[
        str | None, typer.Option(help="The biller's confirmation number, for the receipt.")
    ] = None,
) -> None:
    """End an unresolved movement: debit what was delivered, release the rest, and print it."""
    with open_command_database() as database, database.begin_write() as transaction:
        movement = unresolved.settle_movement(
            transaction, folio, delivered_cents, confirmation_number
        )
    print_json_line(movement)
