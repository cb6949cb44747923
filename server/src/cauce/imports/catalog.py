"""Makes the billers and the gift-card brands equal to the catalogue file's."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path

from sqlalchemy import Table, insert, select, update

from cauce.bills.models import billers
from cauce.database import Database, Transaction
from cauce.gift_cards.models import gift_card_brands
from cauce.imports.catalog_file import CatalogEntry, read_catalog


@dataclass
class SectionChanges:
    """The ids of a section's entries, by what the import does to them."""

    new: list[str] = field(default_factory=list)
    updated: list[str] = field(default_factory=list)
    retired: list[str] = field(default_factory=list)
    unchanged: list[str] = field(default_factory=list)


def import_catalog_file(
    database: Database, path: Path, *, dry_run: bool = False
) -> dict[str, SectionChanges]:
    """Import each section that the file has, in one transaction, or raise ImportFileError."""
    catalog = read_catalog(path)
    sections = ((billers, catalog.billers), (gift_card_brands, catalog.gift_card_brands))
    with database.begin_write() as transaction:
        changes = {
            table.name: _import_section(transaction, table, entries)
            for table, entries in sections
            if entries is not None
        }
        if dry_run:
            transaction.connection.rollback()
    return changes


def _import_section(
    transaction: Transaction, table: Table, entries: Mapping[str, CatalogEntry]
) -> SectionChanges:
    stored_rows = {row["id"]: dict(row) for row in transaction.execute(select(table)).mappings()}
    changes = SectionChanges()
    for entry_id, entry in entries.items():
        row = {"id": entry_id, **entry.model_dump(mode="json"), "is_active": True}
        if entry_id not in stored_rows:
            changes.new.append(entry_id)
            transaction.execute(insert(table), row)
        elif stored_rows[entry_id] != row:
            changes.updated.append(entry_id)
            transaction.execute(update(table).where(table.c.id == entry_id), row)
        else:
            changes.unchanged.append(entry_id)

    # Retired rows stay, because past purchases and pending payments refer to them.
    changes.retired = sorted(
        entry_id
        for entry_id, row in stored_rows.items()
        if row["is_active"] and entry_id not in entries
    )
    transaction.execute(update(table).where(table.c.id.in_(changes.retired)), {"is_active": False})
    return changes
