from typing import Annotated

import typer

from cauce.cli.imports import DryRunOption, FileArgument, run_importer
from cauce.cli.support import open_command_database
from cauce.imports.gift_codes import (
    MAX_CODE_LENGTH,
    MIN_CODE_LENGTH,
    CodeFormat,
    build_gift_code_importer,
)

DigitCountOption = Annotated[
    int | None,
    typer.Option(
        min=MIN_CODE_LENGTH,
        max=MAX_CODE_LENGTH,
        help="The length that the supplier states for codes made only of digits.",
    ),
]
TrailingZerosOption = Annotated[
    bool,
    typer.Option(
        "--allow-trailing-zeros",
        help="Accept codes with only zeros after digit 15: no spreadsheet has saved the file.",
    ),
]


def import_gift_codes(
    file: FileArgument,
    dry_run: DryRunOption = False,
    digit_count: DigitCountOption = None,
    allow_trailing_zeros: TrailingZerosOption = False,
) -> None:
    """Stock gift codes: brand (id or name), denomination (pesos), code."""
    with open_command_database() as database:
        importer = build_gift_code_importer(database, CodeFormat(digit_count, allow_trailing_zeros))
    run_importer(importer, file, dry_run)
