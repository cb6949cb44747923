"""Every table that can refer to a holder is erased, or is retained on purpose."""

from datetime import date

import pytest
from sqlalchemy import insert, select

from cauce.bills.models import billers
from cauce.migrations.tables import metadata
from tests.support.cases import answer_case, create_case, erase_holder
from tests.support.factories import create_holder, create_roster_entry

DELETED_TABLES = {
    "cards",
    "devices",
    "known_devices",
    "notifications",
    "radar_presences",
    "read_markers",
    "recovery_tokens",
    "registration_tokens",
    "saved_references",
    "sessions",
    "verification_codes",
}
CLEARED_COLUMNS = {
    "dispute_cases": {"note", "response"},
    "roster_entries": {"email"},
    "users": {"email", "password_hash", "pin_hash", "verified_email"},
}
RETAINED_USER_COLUMNS = {
    *("id", "curp", "full_name", "given_name", "birth_date", "username"),
    *("language", "radar_visible", "status", "created_at"),
}
# Financial records, and the evidence of consent and of the deletion itself.
RETAINED_TABLES = {
    "accounts",
    "atm_sessions",
    "benefit_deposits",
    "bill_payments",
    "card_authorizations",
    "consents",
    "daily_transfer_totals",
    "deletion_requests",
    "gift_codes",
    "holds",
    "idempotency_records",
    "ledger_entries",
    "movements",
    "refunds",
    "store_payments",
    "withdrawal_tokens",
}
HOLDER_COLUMN_NAMES = ("user_id", "account_id", "caller_id", "curp")
SAMPLE_VALUES = {bool: True, bytes: b"1", date: date(2030, 1, 1), dict: [], float: 1.0, int: 1}


def refers_to_holder(table):
    return any(name in table.c for name in HOLDER_COLUMN_NAMES) or any(
        refers_to_holder(key.column.table)
        for key in table.foreign_keys
        if key.column.table is not table
    )


def fetch_holder_rows(holder, table_name):
    table = metadata.tables[table_name]
    name = next(name for name in HOLDER_COLUMN_NAMES if name in table.c)
    statement = select(table).where(table.c[name] == (holder.curp if name == "curp" else holder.id))
    with holder.server.database.begin_read() as transaction:
        return transaction.execute(statement).mappings().all()


def insert_sample_row(server, table, unique_text, keys):
    """Insert `keys`, and a value of the right type in each other required column."""
    values = SAMPLE_VALUES | {bytes: unique_text.encode()}

    def build_value(column):
        if column.name.endswith("_at"):
            return server.clock.now()
        return values.get(column.type.python_type, unique_text[-4:])

    required_values = {
        column.name: build_value(column) for column in table.c if not column.nullable
    }
    key_values = {name: value for name, value in keys.items() if name in table.c}
    server.execute(insert(table).values(required_values | key_values))


def create_holder_with_rows(server):
    """Return a holder who can be erased and has a row in every erased table."""
    holder = create_holder(server, balance_cents=100)
    create_roster_entry(server, holder.curp)
    answer_case(server, create_case(holder, 100, note="Vivo en la calle Pino 4")["folio"])
    insert_sample_row(server, billers, holder.curp, {"id": holder.username})
    keys = {
        "user_id": holder.id,
        "account_id": holder.id,
        "curp": holder.curp,
        "biller_id": holder.username,
        "push_token": holder.id,
        "id": holder.id,
        "platform": "android",
        "session_id": fetch_holder_rows(holder, "sessions")[0]["id"],
    }
    for name in DELETED_TABLES:
        if not fetch_holder_rows(holder, name):
            insert_sample_row(server, metadata.tables[name], holder.id, keys)
    return holder


@pytest.fixture
def erased_holder(server):
    holder = create_holder_with_rows(server)
    erase_holder(holder)
    return holder


def test_every_table_that_refers_to_a_holder_is_erased_or_retained():
    table_names = {table.name for table in metadata.tables.values() if refers_to_holder(table)}

    assert table_names == DELETED_TABLES | CLEARED_COLUMNS.keys() | RETAINED_TABLES


def test_every_user_column_is_erased_or_retained():
    column_names = set(metadata.tables["users"].c.keys())

    assert column_names == CLEARED_COLUMNS["users"] | RETAINED_USER_COLUMNS


def test_erasure_leaves_no_row_in_a_deleted_table(erased_holder):
    assert [name for name in DELETED_TABLES if fetch_holder_rows(erased_holder, name)] == []


@pytest.mark.parametrize(("table_name", "column_names"), CLEARED_COLUMNS.items())
def test_erasure_clears_the_personal_columns(erased_holder, table_name, column_names):
    (row,) = fetch_holder_rows(erased_holder, table_name)

    assert {row[name] for name in column_names} == {None}


def test_erasure_changes_no_row_of_another_holder(server):
    holder, other_holder = create_holder_with_rows(server), create_holder_with_rows(server)
    table_names = [*DELETED_TABLES, *CLEARED_COLUMNS]
    rows_before = [fetch_holder_rows(other_holder, name) for name in table_names]

    erase_holder(holder)

    assert [fetch_holder_rows(other_holder, name) for name in table_names] == rows_before
