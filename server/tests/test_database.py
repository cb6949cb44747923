import re

import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import CheckConstraint, event, inspect

from cauce.crypto import Keyring
from cauce.errors import CommittingError, DomainError, ErrorCode
from cauce.ledger.accounts import get_balance
from cauce.migrations.tables import metadata
from cauce.users.models import users
from tests.support.clients import get_result
from tests.support.factories import create_deposit, create_roster_entry, credit_account
from tests.support.registration import register, request_registration_token, sign_in


def test_migrations_create_the_tables_of_the_models(database):
    with database.begin_read() as transaction:
        assert compare_metadata(MigrationContext.configure(transaction.connection), metadata) == []


def test_migrations_create_the_check_constraints_of_the_models(database):
    inspector = inspect(database.engine)

    assert {
        constraint["name"]
        for name in metadata.tables
        for constraint in inspector.get_check_constraints(name)
    } == {
        constraint.name
        for table in metadata.sorted_tables
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }


@pytest.mark.parametrize(
    ("error_class", "expected_language"), [(DomainError, "es"), (CommittingError, "en")]
)
def test_only_a_committing_error_keeps_its_writes(server, holder, error_class, expected_language):
    def write_and_refuse():
        with server.database.begin_write() as transaction:
            transaction.execute(users.update().values(language="en"))
            raise error_class(ErrorCode.NOT_FOUND, "Refusal")

    with pytest.raises(error_class):
        write_and_refuse()

    assert server.fetch_rows(users)[0].language == expected_language


def test_read_transaction_sees_one_snapshot(database, holder):
    with database.begin_read() as transaction:
        balance = get_balance(transaction, holder.id)
        credit_account(holder, 100)

        assert get_balance(transaction, holder.id) == balance


def test_sqlite_commits_are_durable_and_check_foreign_keys(sqlite_engine):
    with sqlite_engine.connect() as connection:
        values = [
            connection.exec_driver_sql(f"PRAGMA {name}").scalar()
            for name in ("journal_mode", "synchronous", "foreign_keys")
        ]

    assert values == ["wal", 2, 1]


def exercise_queries(server, holder, chain):
    create_roster_entry(server)
    sign_in(server, get_result(register(server, request_registration_token(server)))["username"])
    holder.collect(create_deposit(holder))
    chain.redeem(get_result(holder.withdraw(chain, 100))["code"])
    holder.cancel_token(get_result(holder.withdraw(chain, 100))["id"])
    holder.withdraw(chain, 100)
    server.clock.advance(minutes=10)
    for path in ("/home", "/deposits", "/movements", "/movements/summary"):
        holder.get(path)
    holder.list_movements(type="benefit,refund")
    server.finalize_holds()
    server.delete_expired_rows()


def test_no_query_scans_a_table_or_sorts_a_page(server, sqlite_engine, holder, chain):
    statements = {}

    @event.listens_for(sqlite_engine, "before_cursor_execute")
    def record_statement(_connection, _cursor, sql, parameters, _context, _is_many):
        if re.match("SELECT|UPDATE|DELETE", sql):
            statements[sql] = parameters

    exercise_queries(server, holder, chain)

    with sqlite_engine.connect() as connection:
        slow_steps = [
            (step.detail, sql)
            for sql, parameters in statements.items()
            for step in connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {sql}", parameters)
            if re.match("SCAN (?!CONSTANT ROW)", step.detail)
            or ("TEMP B-TREE" in step.detail and sql.startswith("SELECT") and "LIMIT" in sql)
        ]
    assert slow_steps == []


def test_keyed_hash_depends_on_the_key_the_purpose_and_value_boundaries():
    keyring = Keyring("a" * 32)

    hashes = {
        keyring.compute_hash("pin", "1", "23"),
        keyring.compute_hash("pin", "12", "3"),
        keyring.compute_hash("code", "1", "23"),
        Keyring("b" * 32).compute_hash("pin", "1", "23"),
    }

    assert len(hashes) == 4
