from collections.abc import Callable
from typing import Annotated

import typer

from cauce.cli.support import exit_with_error, open_command_database
from cauce.curp import parse_curp
from cauce.database import Result, Transaction
from cauce.registration.verification import issue_institution_code
from cauce.workflows import freeze

CurpArgument = Annotated[str, typer.Argument(metavar="CURP")]


def run_for_curp(function: Callable[[Transaction, str], Result], curp: str) -> Result:
    try:
        curp = parse_curp(curp)
    except ValueError as error:
        exit_with_error(str(error))
    with open_command_database() as database, database.begin_write() as transaction:
        return function(transaction, curp)


def issue_verification_code(curp: CurpArgument) -> None:
    """Print a verification code, valid for 7 days, for a person whom you have identified."""
    typer.echo(run_for_curp(issue_institution_code, curp))


def freeze_account(curp: CurpArgument) -> None:
    """Refuse all debits, end all sessions, cancel issued codes and disable e-mailed recovery."""
    run_for_curp(freeze.freeze_account, curp)
    typer.echo("Account frozen.")


def unfreeze_account(curp: CurpArgument) -> None:
    """Allow debits and e-mailed recovery again, for a holder whom you have identified."""
    run_for_curp(freeze.unfreeze_account, curp)
    typer.echo("Account active.")
