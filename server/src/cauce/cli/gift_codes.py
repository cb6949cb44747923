from cauce.cli.imports import DryRunOption, FileArgument, run_importer
from cauce.cli.support import open_command_database
from cauce.imports.gift_codes import build_gift_code_importer


def import_gift_codes(file: FileArgument, dry_run: DryRunOption = False) -> None:
    """Stock gift codes: brand (id or name), denomination (pesos), code."""
    with open_command_database() as database:
        importer = build_gift_code_importer(database)
    run_importer(importer, file, dry_run)
