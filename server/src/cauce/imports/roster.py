"""The roster: the people whom the institution has accepted or rejected."""

from datetime import date, datetime

from cauce.clock import PROGRAM_TIME_ZONE
from cauce.deletion.erasure import clear_erased_roster_emails
from cauce.imports.cells import parse_boolean, parse_curp_cell, parse_email_cell, parse_text
from cauce.imports.columns import Column
from cauce.imports.dates import parse_datetime
from cauce.imports.errors import ColumnError, quote_text
from cauce.imports.importer import Importer, Record
from cauce.imports.reader import Values
from cauce.registration.models import roster_entries
from cauce.text import fold_text

# This character of a CURP is a digit for people born before 2000, and a letter for the rest.
CURP_CENTURY_INDEX = 16
SURNAME_ALIASES = {
    "first_surname": ["apellido paterno", "primer apellido", "paterno", "apellidos", "apellido"],
    "second_surname": ["apellido materno", "segundo apellido", "materno"],
}

ROSTER_COLUMNS = [
    Column("curp", parse_curp_cell),
    Column("full_name", parse_text, ["nombre", "nombre completo", "nombres", "name"]),
    # Parsed with the whole row, because the CURP gives the century of a two-digit year.
    Column("birth_date", str, ["fecha de nacimiento", "nacimiento", "date of birth"]),
    Column(
        "email",
        parse_email_cell,
        ["correo", "correo electrónico", "email address"],
        allows_empty=True,
    ),
    Column("accepted", parse_boolean, ["aceptado", "aceptada"]),
    *(
        Column(name, parse_text, aliases, allows_empty=True, is_required=False)
        for name, aliases in SURNAME_ALIASES.items()
    ),
]


def _build_full_name(values: Values) -> str:
    """Append the surname columns, beside which "nombre" holds only the given names."""
    name: str = values["full_name"]
    surnames = " ".join(values[column] for column in SURNAME_ALIASES if values[column])
    if not surnames:
        return name
    name_words, surname_words = (
        " ".join(["", *map(fold_text, text.replace(",", " ").split()), ""])
        for text in (name, surnames)
    )
    return name if surname_words in name_words else f"{name} {surnames}"


def _parse_birth_date(text: str, curp: str) -> date:
    century_start_year = 1900 if curp[CURP_CENTURY_INDEX].isdigit() else 2000
    try:
        birth_date = parse_datetime(text, century_start_year).date()
    except ValueError as error:
        raise ColumnError("birth_date", f"{quote_text(text)} {error}") from error
    if birth_date > datetime.now(PROGRAM_TIME_ZONE).date():
        raise ColumnError("birth_date", f"{quote_text(text)} is {birth_date}, in the future")
    return birth_date


def _build_roster_entry(values: Values) -> Record:
    return {
        "curp": values["curp"],
        "full_name": _build_full_name(values),
        "birth_date": _parse_birth_date(values["birth_date"], values["curp"]),
        "email": values["email"],
        "accepted": values["accepted"],
    }


# Registration copies an entry into `users`, so an update never reaches a holder's e-mail.
ROSTER_IMPORTER = Importer(
    table=roster_entries,
    columns=ROSTER_COLUMNS,
    build_record=_build_roster_entry,
    key_fields=["curp"],
    finish_batch=clear_erased_roster_emails,
    compared_fields={name: name for name in ("full_name", "birth_date", "email", "accepted")},
)
