from typing import Annotated

import typer

from cauce.cli.support import open_command_database
from cauce.partners import service
from cauce.partners.models import PartnerType


def create_partner(
    partner_type: Annotated[PartnerType, typer.Option("--type")],
    name: Annotated[str, typer.Option(help="The name that holders see.")],
    max_withdraw_cents: Annotated[
        int | None,
        typer.Option(
            min=1,
            max=service.MAX_WITHDRAW_CENTS,
            help="A store's limit per withdrawal; the maximum by default.",
        ),
    ] = None,
) -> None:
    """Create a partner, and print its id and API key as JSON. The key is shown only once."""
    with open_command_database() as database, database.begin_write() as transaction:
        credentials = service.create_partner(transaction, partner_type, name, max_withdraw_cents)
    typer.echo(credentials.model_dump_json())
