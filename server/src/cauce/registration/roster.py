from dataclasses import dataclass
from datetime import date

from sqlalchemy import bindparam, select

from cauce.curp import has_valid_check_digit
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.registration.models import roster_entries

_LOCK_ACCEPTED_ENTRY = (
    select(roster_entries.c.full_name, roster_entries.c.birth_date, roster_entries.c.email)
    .where(roster_entries.c.curp == bindparam("curp"), roster_entries.c.accepted)
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class RosterEntry:
    curp: str
    full_name: str
    birth_date: date
    email: str | None


def lock_accepted_entry(transaction: Transaction, curp: str) -> RosterEntry:
    """Return the entry, locked so that the registration steps of one CURP take turns."""
    row = transaction.execute(_LOCK_ACCEPTED_ENTRY, {"curp": curp}).first()
    if row is None:
        raise DomainError(
            ErrorCode.CURP_NOT_IN_ROSTER,
            "curp is not an accepted roster entry",
            {"checkDigitValid": has_valid_check_digit(curp)},
        )
    return RosterEntry(curp, *row)
