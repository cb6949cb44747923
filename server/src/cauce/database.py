"""Engines, transactions and the threads that run them."""

import sqlite3
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from functools import cache
from types import GenericAlias
from typing import Any, Concatenate, ParamSpec, TypeVar

import structlog
from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    URL,
    Connection,
    CursorResult,
    Engine,
    Executable,
    Table,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

from cauce.batching import BatchAbortedError, BatchExecutor
from cauce.clock import Clock
from cauce.config import Settings
from cauce.crypto import Keyring
from cauce.errors import CommittingError

Arguments = ParamSpec("Arguments")
Result = TypeVar("Result")
Model = TypeVar("Model", bound=BaseModel)
Parameters = Mapping[str, Any]

SQLITE_BUSY_TIMEOUT_SECONDS = 30
SQLITE_BATCH_SIZE = 64
SQLITE_CACHE_KIB = 16 * 1024
CONFLICT_RETRY_COUNT = 2
# How PostgreSQL reports a lost race: deadlock, unique violation and foreign key violation.
# The loser is rolled back, and on a rerun its checks see what the winner committed.
CONFLICT_SQLSTATES = ("40P01", "23505", "23503")
POSTGRESQL_THREAD_COUNT = 4

logger = structlog.get_logger()


def build_insert(dialect_name: str, table: Table) -> sqlite.Insert | postgresql.Insert:
    """Return an INSERT that has the `on_conflict_*` methods, which both engines spell alike."""
    return sqlite.insert(table) if dialect_name == "sqlite" else postgresql.insert(table)


@cache
def _build_insert_if_absent(dialect_name: str, table: Table) -> Executable:
    statement = build_insert(dialect_name, table).on_conflict_do_nothing()
    return statement.execution_options(preserve_rowcount=True)


@cache
def _build_list_adapter(model: type[BaseModel]) -> TypeAdapter[list[Any]]:
    return TypeAdapter(GenericAlias(list, model))


class Transaction:
    """What a service needs: a connection, the keys, and one instant `now` for all its checks."""

    def __init__(
        self, connection: Connection, clock: Clock, keyring: Keyring, settings: Settings
    ) -> None:
        self.settings = settings
        self.connection = connection
        self.keyring = keyring
        self.now = clock.now()
        self._clock = clock

    def refresh_time(self) -> None:
        """Read the clock again, after a wait for a lock has made `now` stale."""
        self.now = self._clock.now()

    def execute(
        self, statement: Executable, parameters: Parameters | Sequence[Parameters] | None = None
    ) -> CursorResult[*tuple[Any, ...]]:
        return self.connection.execute(statement, parameters)

    def fetch_models(
        self, model: type[Model], statement: Executable, parameters: Parameters | None = None
    ) -> list[Model]:
        """Return one `model` per row; the statement's column names are the field names."""
        result = self.execute(statement, parameters)
        names = tuple(result.keys())
        rows = [dict(zip(names, row, strict=True)) for row in result.all()]
        return _build_list_adapter(model).validate_python(rows, by_alias=False, by_name=True)

    def find_model(
        self, model: type[Model], statement: Executable, parameters: Parameters
    ) -> Model | None:
        return next(iter(self.fetch_models(model, statement, parameters)), None)

    def insert_if_absent(self, table: Table, values: Parameters) -> bool:
        """Insert a row, or return False if a unique constraint already has its key."""
        statement = _build_insert_if_absent(self.connection.dialect.name, table)
        return self.execute(statement, values).rowcount == 1

    @contextmanager
    def begin_savepoint(self) -> Iterator[None]:
        """Undo the block's writes if it raises anything but CommittingError."""
        self._control_savepoint("SAVEPOINT")
        try:
            yield
        except CommittingError:
            raise
        except Exception:
            self._control_savepoint("ROLLBACK TO SAVEPOINT")
            raise
        finally:
            self._control_savepoint("RELEASE SAVEPOINT")

    def _control_savepoint(self, command: str) -> None:
        # Plain SQL, because `begin_nested` compiles a new statement on every call.
        try:
            self.connection.exec_driver_sql(f"{command} block")
        except SQLAlchemyError as error:
            # After an error such as a full disk, SQLite has rolled back the whole transaction.
            raise BatchAbortedError(f"{command} failed") from error


def _configure_sqlite(connection: sqlite3.Connection, _record: object) -> None:
    # The driver's implicit BEGIN is deferred and skips SELECT, so `_begin` issues its own.
    connection.isolation_level = None
    try:
        connection.execute("PRAGMA journal_mode = WAL")
    except sqlite3.OperationalError as error:
        # Another process is making the same switch, which the file then stores for both.
        if error.sqlite_errorcode != sqlite3.SQLITE_BUSY:
            raise
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute(f"PRAGMA cache_size = -{SQLITE_CACHE_KIB}")


def _create_engine(url: URL) -> Engine:
    if url.get_backend_name() == "postgresql":
        return create_engine(url, hide_parameters=True, pool_size=2 * POSTGRESQL_THREAD_COUNT)
    engine = create_engine(
        url,
        hide_parameters=True,
        connect_args={"timeout": SQLITE_BUSY_TIMEOUT_SECONDS},
        # A commit invalidates the page cache of every other connection.
        pool_use_lifo=True,
    )
    event.listen(engine, "connect", _configure_sqlite)
    return engine


def _commit_transaction(connection: Connection) -> None:
    try:
        connection.commit()
    except Exception:
        # The pool would otherwise reuse the connection with its transaction still open.
        connection.invalidate()
        raise


class Database:
    """Commands use `begin_*`; routes and the worker use `run_*_transaction`."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.engine = _create_engine(make_url(settings.database_url))
        self._clock = clock
        self._keyring = Keyring(settings.secret_key.get_secret_value())
        self._settings = settings
        if self.engine.dialect.name == "sqlite":
            self._begin_read_sql = "BEGIN"
            self._begin_write_sql = "BEGIN IMMEDIATE"
            thread_count, batch_size = 1, SQLITE_BATCH_SIZE
        else:
            self._begin_read_sql = "SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY"
            self._begin_write_sql = "SET TRANSACTION ISOLATION LEVEL READ COMMITTED"
            # Requests that shared a transaction would take their row locks out of order.
            thread_count, batch_size = POSTGRESQL_THREAD_COUNT, 1
        self.read_executor = BatchExecutor(self.begin_read, thread_count, batch_size)
        self.write_executor = BatchExecutor(self.begin_write, thread_count, batch_size)

    @contextmanager
    def begin_read(self) -> Iterator[Transaction]:
        """Open a consistent snapshot that blocks no writer."""
        with self.engine.connect() as connection:
            connection.exec_driver_sql(self._begin_read_sql)
            yield Transaction(connection, self._clock, self._keyring, self._settings)

    @contextmanager
    def begin_write(self) -> Iterator[Transaction]:
        """Open a transaction that commits on success or CommittingError, and else rolls back."""
        with self.engine.connect() as connection:
            connection.exec_driver_sql(self._begin_write_sql)
            try:
                yield Transaction(connection, self._clock, self._keyring, self._settings)
            except CommittingError:
                _commit_transaction(connection)
                raise
            _commit_transaction(connection)

    async def run_read_transaction(
        self,
        function: Callable[Concatenate[Transaction, Arguments], Result],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        def call_function(transaction: Transaction) -> Result:
            transaction.refresh_time()
            return function(transaction, *args, **kwargs)

        return await self.read_executor.submit_job(call_function)

    async def run_write_transaction(
        self,
        function: Callable[Concatenate[Transaction, Arguments], Result],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        """Run `function` atomically, and return or raise only once the outcome is durable."""

        def call_function(transaction: Transaction) -> Result:
            transaction.refresh_time()
            with transaction.begin_savepoint():
                return function(transaction, *args, **kwargs)

        for _ in range(CONFLICT_RETRY_COUNT):
            try:
                return await self.write_executor.submit_job(call_function)
            except DBAPIError as error:
                sqlstate = getattr(error.orig, "sqlstate", None)
                if sqlstate not in CONFLICT_SQLSTATES:
                    raise
                logger.warning("write_conflict", sqlstate=sqlstate)
        return await self.write_executor.submit_job(call_function)

    def close(self) -> None:
        self.read_executor.shutdown()
        self.write_executor.shutdown()
        self.engine.dispose()
