from datetime import timedelta
from typing import Annotated

import typer

from cauce.cli.output import print_json_line
from cauce.cli.support import open_command_database
from cauce.partners import keys, service
from cauce.partners.models import PartnerType

MAX_OVERLAP_HOURS = 7 * 24

PartnerIdArgument = Annotated[str, typer.Argument(metavar="ID")]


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
    print_json_line(credentials)


def list_partners() -> None:
    """Print every partner, without its key, as one JSON object a line."""
    with open_command_database() as database, database.begin_read() as transaction:
        partners = keys.list_partners(transaction)
    for partner in partners:
        print_json_line(partner)


def rotate_partner_key(
    partner_id: PartnerIdArgument,
    overlap_hours: Annotated[
        int, typer.Option(min=0, max=MAX_OVERLAP_HOURS, help="How long the old key still works.")
    ] = 0,
) -> None:
    """Replace a partner's API key, and print its id and new key as JSON."""
    with open_command_database() as database, database.begin_write() as transaction:
        credentials = keys.rotate_api_key(transaction, partner_id, timedelta(hours=overlap_hours))
    print_json_line(credentials)


def revoke_partner_key(partner_id: PartnerIdArgument) -> None:
    """Refuse a partner's keys, and hide a chain from holders, until its key is rotated."""
    with open_command_database() as database, database.begin_write() as transaction:
        keys.revoke_api_keys(transaction, partner_id)
    typer.echo("Key revoked.")
