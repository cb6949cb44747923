"""The `cauce` command."""

import typer

from cauce.cli import (
    audit,
    cases,
    catalog,
    database,
    deletions,
    deposits,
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

AUDITED_COMMANDS: dict[str, audit.Command] = {
    "migrate": database.migrate_schema,
    "serve": server.serve_api,
    "import-roster": imports.import_roster,
    "import-deposits": imports.import_deposits,
    "cancel-deposit": deposits.cancel_deposit,
    "import-catalog": catalog.import_catalog,
    "import-gift-codes": gift_codes.import_gift_codes,
    "issue-verification-code": holders.issue_verification_code,
    "freeze-account": holders.freeze_account,
    "unfreeze-account": holders.unfreeze_account,
    "list-cases": cases.list_cases,
    "resolve-case": cases.resolve_case,
    "list-deletions": deletions.list_deletions,
    "erase-account": deletions.erase_account,
    "create-partner": partners.create_partner,
    "list-partners": partners.list_partners,
    "rotate-partner-key": partners.rotate_partner_key,
    "revoke-partner-key": partners.revoke_partner_key,
    "list-unresolved": unresolved.list_unresolved_movements,
    "settle": unresolved.settle_movement,
    "reconcile": database.reconcile_ledger,
    "settlement-report": database.print_settlement_report,
    "backup": database.back_up_database,
    "list-audit-events": audit.list_audit_events,
}

for name, command in AUDITED_COMMANDS.items():
    app.command(name)(audit.audit_command(name, command))
# Opens no database.
app.command("export-openapi")(server.export_openapi)
