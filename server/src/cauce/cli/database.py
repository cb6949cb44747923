from itertools import chain

import typer

from cauce.cli.support import exit_with_error, open_command_database, report_errors
from cauce.config import load_settings
from cauce.gift_cards.reconciliation import GIFT_CARD_CHECKS
from cauce.ledger.reconciliation import find_violations
from cauce.migrations.runner import migrate_database


def migrate_schema() -> None:
    """Create or upgrade the database schema."""
    with report_errors():
        migrate_database(load_settings())
    typer.echo("The schema is up to date.")


def reconcile_ledger() -> None:
    """Check every ledger invariant, and exit with status 1 if one is violated."""
    violation_count = 0
    with open_command_database() as database, database.begin_read() as transaction:
        for violation in chain(
            find_violations(transaction), find_violations(transaction, GIFT_CARD_CHECKS)
        ):
            typer.echo(violation, err=True)
            violation_count += 1
    if violation_count:
        exit_with_error(f"ledger invariant violations: {violation_count}")
    typer.echo("Every ledger invariant holds.")
