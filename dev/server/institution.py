"""The program's institution, which hands the server files to import."""

import csv
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path
from tempfile import TemporaryDirectory

from cauce.database import Database
from cauce.errors import DomainError, ErrorCode
from cauce.imports.deposits import DEPOSIT_IMPORTER
from cauce.imports.errors import ImportFileError
from cauce.imports.importer import Importer
from cauce.imports.roster import ROSTER_IMPORTER
from cauce.imports.runner import import_file
from dev.server.schemas import NewDeposit, NewRosterEntry

PERIOD_NAMES = [
    "enero-febrero",
    "marzo-abril",
    "mayo-junio",
    "julio-agosto",
    "septiembre-octubre",
    "noviembre-diciembre",
]


def import_roster_entry(database: Database, entry: NewRosterEntry) -> None:
    _import_rows(database, ROSTER_IMPORTER, [dict(entry)])


def import_deposits(database: Database, today: date, deposits: Sequence[NewDeposit]) -> None:
    rows = [_build_deposit_row(today, deposit) for deposit in deposits]
    if _import_rows(database, DEPOSIT_IMPORTER, rows) < len(rows):
        raise DomainError(
            ErrorCode.INVALID_REQUEST, "A deposit with this curp, program and period exists"
        )


def _build_deposit_row(today: date, deposit: NewDeposit) -> dict[str, object]:
    payment_day = today + timedelta(days=deposit.available_in_days)
    default_period = f"{PERIOD_NAMES[(payment_day.month - 1) // 2]} {payment_day.year}"
    expires_in_days = deposit.expires_in_days
    return {
        "curp": deposit.curp,
        "program": deposit.program,
        "period": deposit.period or default_period,
        "amount": Decimal(deposit.amount_cents).scaleb(-2),
        "available_at": payment_day,
        "expires_at": None if expires_in_days is None else today + timedelta(days=expires_in_days),
    }


def _import_rows(
    database: Database, importer: Importer, rows: Sequence[Mapping[str, object]]
) -> int:
    """Import `rows` as a CSV file, and return how many were new."""
    with TemporaryDirectory() as directory:
        path = Path(directory, "rows.csv")
        with path.open("w", encoding="utf-8", newline="") as file:
            writer = csv.DictWriter(file, fieldnames=list(rows[0]))
            writer.writeheader()
            writer.writerows(rows)
        try:
            return import_file(database, importer, path).created_count
        except ImportFileError as error:
            raise DomainError(ErrorCode.INVALID_REQUEST, str(error)) from error
