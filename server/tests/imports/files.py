"""Builds import files and reads back what they wrote."""

from sqlalchemy import select

from cauce.benefits.models import benefit_deposits
from cauce.registration.models import roster_entries

CURP = "OXCA550101HYNYHN04"
OTHER_CURP = "LOPA080229XDFPRLA6"
DEPOSIT_CELLS = {
    "curp": CURP,
    "program": "Pensión",
    "period": "2027-01",
    "amount": "3000.00",
    "available_at": "2027-01-04",
    "expires_at": "",
}
ROSTER_CELLS = {
    "curp": CURP,
    "full_name": "Antonio Núñez Chan",
    "birth_date": "1955-01-01",
    "email": "antonio@example.com",
    "accepted": "true",
}
DEPOSIT_HEADER = ",".join(DEPOSIT_CELLS)
ROSTER_HEADER = ",".join(ROSTER_CELLS)


def build_deposit_line(**cells):
    return ",".join((DEPOSIT_CELLS | cells).values())


def build_roster_line(**cells):
    return ",".join((ROSTER_CELLS | cells).values())


def build_deposit_lines(row_count):
    return [build_deposit_line(curp=f"OXCA{index:06d}HYNYHN04") for index in range(row_count)]


def load_deposits(database):
    with database.begin_read() as transaction:
        return transaction.execute(select(benefit_deposits).order_by("curp", "period")).all()


def load_roster(database):
    with database.begin_read() as transaction:
        return transaction.execute(select(roster_entries).order_by("curp")).all()
