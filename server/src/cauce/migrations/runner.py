"""Applies the migrations, and opens a database only when it is ready for this code."""

from contextlib import closing
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import func, inspect, select

from cauce.clock import Clock, SystemClock
from cauce.config import Settings
from cauce.database import Database, Transaction
from cauce.errors import ConfigurationError
from cauce.secret_key import record_secret_key, secret_key_fingerprints, verify_secret_key

# The key of a PostgreSQL advisory lock: "cauce" in ASCII.
MIGRATION_LOCK_KEY = 0x6361756365


def _create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "cauce:migrations")
    return config


def _get_sqlite_path(database: Database) -> Path | None:
    engine = database.engine
    return Path(str(engine.url.database)) if engine.dialect.name == "sqlite" else None


def migrate_database(settings: Settings) -> None:
    """Create or upgrade the schema in one transaction. Concurrent calls run one at a time."""
    with closing(Database(settings, SystemClock())) as database:
        if path := _get_sqlite_path(database):
            # SQLite would create the file, and so its WAL, readable by every local user.
            path.touch(mode=0o600)
        with database.begin_write() as transaction:
            if database.engine.dialect.name == "postgresql":
                transaction.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
            if inspect(transaction.connection).has_table(secret_key_fingerprints.name):
                verify_secret_key(transaction)
            config = _create_alembic_config()
            config.attributes["connection"] = transaction.connection
            command.upgrade(config, "head")
            record_secret_key(transaction)


def _verify_schema_revision(transaction: Transaction) -> None:
    current_revision = MigrationContext.configure(transaction.connection).get_current_revision()
    expected_revision = ScriptDirectory.from_config(_create_alembic_config()).get_current_head()
    if current_revision != expected_revision:
        raise ConfigurationError(
            f"database schema revision is {current_revision}, expected {expected_revision}; "
            "run `cauce migrate`"
        )


def open_database(settings: Settings, clock: Clock) -> Database:
    """Return the database after checking its schema revision and its secret key."""
    database = Database(settings, clock)
    try:
        # Connecting would create the file, with a mode that `migrate_database` then keeps.
        if (path := _get_sqlite_path(database)) and not path.exists():
            raise ConfigurationError(
                f"{path} does not exist; check CAUCE_DATABASE_URL or run `cauce migrate`"
            )
        with database.begin_read() as transaction:
            _verify_schema_revision(transaction)
            verify_secret_key(transaction)
    except Exception:
        database.close()
        raise
    return database
