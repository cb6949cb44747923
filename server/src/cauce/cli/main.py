"""The `cauce` command."""

import typer

from cauce.cli import (
    cases,
    catalog,
    database,
    deletions,
    gift_codes,
    holders,
    imports,
    partners,
    server,
    unresolved,
)

app = typer.Typer(
    help="Run and operate the Cauce server. Settings come from CAUCE_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

app.command("migrate")(database.migrate_schema)
app.command("serve")(server.serve_api)
app.command("import-roster")(imports.import_roster)
app.command("import-deposits")(imports.import_deposits)
app.command("import-catalog")(catalog.import_catalog)
app.command("import-gift-codes")(gift_codes.import_gift_codes)
app.command("issue-verification-code")(holders.issue_verification_code)
app.command("freeze-account")(holders.freeze_account)
app.command("unfreeze-account")(holders.unfreeze_account)
app.command("list-cases")(cases.list_cases)
app.command("resolve-case")(cases.resolve_case)
app.command("list-deletions")(deletions.list_deletions)
app.command("erase-account")(deletions.erase_account)
app.command("create-partner")(partners.create_partner)
app.command("list-unresolved")(unresolved.list_unresolved_movements)
app.command("settle")(unresolved.settle_movement)
app.command("reconcile")(database.reconcile_ledger)
app.command("export-openapi")(server.export_openapi)
