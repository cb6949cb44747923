"""Benefit deposits, unique by CURP, program and period."""

import re
from datetime import UTC, datetime
from functools import lru_cache

from cauce.benefits.models import DepositStatus, benefit_deposits
from cauce.clock import PROGRAM_TIME_ZONE, get_day_end
from cauce.imports.amounts import format_pesos, parse_amount_cents
from cauce.imports.cells import parse_curp_cell, parse_text
from cauce.imports.columns import Column
from cauce.imports.dates import is_spreadsheet_date, parse_datetime
from cauce.imports.errors import ColumnError
from cauce.imports.importer import Importer, Record
from cauce.imports.reader import Values
from cauce.text import fold_text

# Every column but the CURP repeats a few values over the whole file.
cache_values = lru_cache(maxsize=4_096)

DASH_PATTERN = re.compile("[\u2010-\u2015\u2212]")
LOST_LETTER_PATTERN = re.compile(r"\?\w")


def replace_dashes(text: str) -> str:
    # Word processors replace a typed hyphen with a dash.
    return DASH_PATTERN.sub("-", text)


def _parse_key_text(text: str) -> str:
    """Parse a part of the deposit's key, in which an accidental difference would pay twice."""
    if LOST_LETTER_PATTERN.search(text):
        raise ValueError("has '?' in place of a letter lost to an encoding; export the file again")
    return replace_dashes(parse_text(text))


def _parse_period(text: str) -> str:
    period = _parse_key_text(text)
    if is_spreadsheet_date(period):
        raise ValueError(
            "is a date, probably a period that Excel converted, and could pay that period twice; "
            "format the column as text and type the period again, as in 2027-01"
        )
    return period


def _parse_program_time(text: str) -> datetime:
    instant = parse_datetime(text)
    if instant.tzinfo is None:
        return instant.replace(tzinfo=PROGRAM_TIME_ZONE)
    return instant.astimezone(PROGRAM_TIME_ZONE)


def _parse_available_at(text: str) -> datetime:
    return _parse_program_time(text).astimezone(UTC)


def _parse_expires_at(text: str) -> datetime:
    return get_day_end(_parse_program_time(text).date())


DEPOSIT_COLUMNS = [
    Column("curp", parse_curp_cell),
    Column("program", cache_values(_parse_key_text), ["programa"]),
    Column("period", cache_values(_parse_period), ["periodo", "bimestre"]),
    Column("amount", cache_values(parse_amount_cents), ["monto", "importe"]),
    Column(
        "available_at",
        cache_values(_parse_available_at),
        ["fecha de pago", "fecha de depósito", "disponible desde", "payment date"],
    ),
    Column(
        "expires_at",
        cache_values(_parse_expires_at),
        [
            "fecha de vencimiento",
            "vencimiento",
            "vence",
            "vigencia",
            "fecha de vigencia",
            "fecha límite",
            "fecha límite de cobro",
            "caducidad",
            "fecha de caducidad",
            "expira",
            "fecha de expiración",
            "expires",
            "expiry date",
            "expiration date",
        ],
        allows_empty=True,
        is_required=False,
    ),
]

_fold_key_text = cache_values(fold_text)


def _build_deposit(values: Values) -> Record:
    if values["expires_at"] and values["expires_at"] <= values["available_at"]:
        raise ColumnError("expires_at", "the deposit would expire before available_at")
    return {
        "curp": values["curp"],
        "program": values["program"],
        "period": values["period"],
        "program_key": _fold_key_text(values["program"]),
        "period_key": _fold_key_text(values["period"]),
        "amount_cents": values["amount"],
        "available_at": values["available_at"],
        "expires_at": values["expires_at"],
    }


def _should_reschedule_deposit(stored: Record, deposit: Record) -> bool:
    """A file may change the dates of a deposit that is neither collected nor cancelled."""
    if stored["amount_cents"] != deposit["amount_cents"]:
        raise ColumnError(
            "amount",
            f"{format_pesos(deposit['amount_cents'])} differs from the "
            f"{format_pesos(stored['amount_cents'])} already imported for this curp, program "
            "and period",
        )
    return bool(stored["status"] == DepositStatus.AVAILABLE)


DEPOSIT_IMPORTER = Importer(
    table=benefit_deposits,
    columns=DEPOSIT_COLUMNS,
    build_record=_build_deposit,
    key_fields=["curp", "program_key", "period_key"],
    compared_fields={
        "amount_cents": "amount",
        "available_at": "available_at",
        "expires_at": "expires_at",
    },
    should_update=_should_reschedule_deposit,
    reset_values={"is_announced": False},
    amount_field="amount_cents",
)
