from typing import Annotated

import typer

from cauce.cli.support import exit_with_error, open_command_database
from cauce.curp import parse_curp
from cauce.registration.verification import issue_institution_code


def issue_verification_code(curp: Annotated[str, typer.Argument(metavar="CURP")]) -> None:
    """Print a verification code, valid for 7 days, for a person whom you have identified."""
    try:
        curp = parse_curp(curp)
    except ValueError as error:
        exit_with_error(str(error))
    with open_command_database() as database, database.begin_write() as transaction:
        code = issue_institution_code(transaction, curp)
    typer.echo(code)
