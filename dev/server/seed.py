"""Loads dev/data into an empty database."""

import csv
import json
from datetime import date
from pathlib import Path
from typing import TypeVar

from cauce.database import Database
from cauce.imports.catalog import import_catalog_file
from cauce.imports.roster import ROSTER_IMPORTER
from cauce.imports.runner import import_file
from cauce.partners.service import create_partner
from cauce.schemas import ApiModel
from dev.server.cards import stock_gift_codes
from dev.server.holders import create_sample_holder
from dev.server.institution import import_deposits
from dev.server.neighbors import create_neighbors, create_transfer_history
from dev.server.schemas import (
    NewDeposit,
    NewHolder,
    NewPartner,
    PersonDefinition,
    SamplePartner,
    SamplePerson,
    Samples,
)

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "data"
ROSTER_PATH = SAMPLE_DIRECTORY / "roster.csv"

Model = TypeVar("Model", bound=ApiModel)


def seed_database(database: Database, today: date) -> Samples:
    partners = [
        _create_sample_partner(database, partner)
        for partner in _read_models("partners.json", NewPartner)
    ]
    import_file(database, ROSTER_IMPORTER, ROSTER_PATH)
    import_catalog_file(database, SAMPLE_DIRECTORY / "billers.toml")
    import_catalog_file(database, SAMPLE_DIRECTORY / "gift_card_brands.toml")
    stock_gift_codes(database)
    people = _read_people()
    for person in people:
        if person.login:
            holder = NewHolder(curp=person.curp, login=person.login, has_history=person.has_history)
            create_sample_holder(database, today, holder)
    import_deposits(database, today, _read_models("deposits.json", NewDeposit))
    create_neighbors(database, today)
    for person in people:
        if person.login and person.has_history:
            create_transfer_history(database, today, person.login.username)
    return Samples(people=people, partners=partners)


def _read_models(file_name: str, model: type[Model]) -> list[Model]:
    items = json.loads((SAMPLE_DIRECTORY / file_name).read_bytes())
    return [model.model_validate(item) for item in items]


def _read_people() -> list[SamplePerson]:
    with ROSTER_PATH.open(encoding="utf-8", newline="") as file:
        names_by_curp = {row["curp"]: row["full_name"] for row in csv.DictReader(file)}
    return [
        SamplePerson(**dict(person), full_name=names_by_curp[person.curp])
        for person in _read_models("people.json", PersonDefinition)
    ]


def _create_sample_partner(database: Database, partner: NewPartner) -> SamplePartner:
    with database.begin_write() as transaction:
        credentials = create_partner(
            transaction, partner.type, partner.name, partner.max_withdraw_cents
        )
    return SamplePartner(**dict(partner), **dict(credentials))
