from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from cauce.cli.output import print_json_line
from cauce.cli.support import exit_with_error, open_command_database
from cauce.disputes import resolution
from cauce.disputes.models import CaseStatus
from cauce.disputes.resolution import Refund
from cauce.disputes.schemas import CaseText
from cauce.imports.amounts import parse_amount_cents


def list_cases(status: CaseStatus = CaseStatus.OPEN) -> None:
    """Print the reported problems, oldest first, as one JSON object a line."""
    with open_command_database() as database, database.begin_read() as transaction:
        cases = resolution.list_cases_by_status(transaction, status)
    for case in cases:
        print_json_line(case)


def resolve_case(
    folio: Annotated[str, typer.Argument(metavar="FOLIO")],
    refund: Annotated[str, typer.Option(help="all, none, or an amount in pesos.")],
    response: Annotated[str, typer.Option(help="The answer that the holder reads.")],
) -> None:
    """Answer an open case, notify its holder, and print the result as JSON."""
    parsed_refund, parsed_response = _parse_refund(refund), _parse_response(response)
    with open_command_database() as database, database.begin_write() as transaction:
        case = resolution.resolve_case(transaction, folio.upper(), parsed_response, parsed_refund)
    print_json_line(case)


def _parse_refund(text: str) -> Refund | None:
    if text == "none":
        return None
    try:
        return Refund(None if text == "all" else parse_amount_cents(text))
    except ValueError as error:
        exit_with_error(f"--refund {text!r} {error}")


def _parse_response(text: str) -> str:
    if not text.strip():
        exit_with_error("--response is empty")
    try:
        return TypeAdapter[str](CaseText).validate_python(text)
    except ValidationError as error:
        exit_with_error(f"--response: {error.errors()[0]['msg']}")
