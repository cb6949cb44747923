from functools import partial
from typing import Annotated

import typer

from cauce.benefits import cancellation
from cauce.cli.holders import CurpArgument, run_for_curp
from cauce.imports.amounts import format_pesos
from cauce.imports.deposits import replace_dashes


def cancel_deposit(
    curp: CurpArgument,
    program: Annotated[str, typer.Option(help="As in the imported file.")],
    period: Annotated[str, typer.Option(help="As in the imported file.")],
) -> None:
    """Cancel an uncollected deposit permanently: importing it again does not restore it."""
    cancel = partial(
        cancellation.cancel_deposit, program=replace_dashes(program), period=replace_dashes(period)
    )
    typer.echo(f"Cancelled the deposit of {format_pesos(run_for_curp(cancel, curp))}.")
