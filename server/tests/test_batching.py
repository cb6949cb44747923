"""Requests that share one SQLite transaction must behave as if each had its own."""

import asyncio
import threading

import pytest
from sqlalchemy import event, insert
from sqlalchemy.exc import OperationalError

from cauce.batching import BatchAbortedError
from cauce.errors import CommittingError, DomainError, ErrorCode
from cauce.registration.models import roster_entries
from tests.support.factories import BIRTH_DATE

TIMEOUT_SECONDS = 60

pytestmark = pytest.mark.usefixtures("sqlite_engine")


def build_write(name, error=None):
    def insert_entry(transaction):
        entry = {"curp": name, "full_name": name, "birth_date": BIRTH_DATE, "accepted": True}
        transaction.execute(insert(roster_entries), entry)
        if error:
            raise error
        return name

    return insert_entry


async def yield_to_tasks():
    """Return once every callback that is ready now has run."""
    has_run = asyncio.Event()
    asyncio.get_running_loop().call_soon(has_run.set)
    await has_run.wait()


def run_as_one_batch(database, functions, while_queued=lambda _tasks: None):
    """Queue `functions` while the write thread is busy, and return their results or errors."""
    is_busy, is_queued = threading.Event(), threading.Event()

    def block_thread(_transaction):
        is_busy.set()
        is_queued.wait(TIMEOUT_SECONDS)

    async def run_functions():
        blocker = asyncio.create_task(database.run_write_transaction(block_thread))
        await asyncio.to_thread(is_busy.wait, TIMEOUT_SECONDS)
        tasks = [asyncio.create_task(database.run_write_transaction(call)) for call in functions]
        await yield_to_tasks()
        while_queued(tasks)
        await yield_to_tasks()
        is_queued.set()
        return (await asyncio.gather(blocker, *tasks, return_exceptions=True))[1:]

    return asyncio.run(run_functions())


def list_stored_names(server):
    return [row.curp for row in server.fetch_rows(roster_entries)]


def test_queued_writes_share_one_commit(database):
    commits = []
    event.listen(database.engine, "commit", commits.append)

    results = run_as_one_batch(database, [build_write(name) for name in "abc"])

    assert results == ["a", "b", "c"]
    assert len(commits) == 2  # The blocker's and the batch's.


def test_failure_undoes_only_its_own_writes(server):
    errors = [
        DomainError(ErrorCode.NOT_FOUND, "Refusal"),
        RuntimeError(),
        CommittingError(ErrorCode.NOT_FOUND, "Refusal"),
    ]

    results = run_as_one_batch(
        server.database, list(map(build_write, "abcde", [None, *errors, None]))
    )

    assert results == ["a", *errors, "e"]
    assert list_stored_names(server) == ["a", "d", "e"]


def test_failed_commit_acknowledges_no_write(server):
    error = OSError("disk full")

    def fail_commit(_connection):
        raise error

    def arm_failure(transaction):
        event.listen(transaction.connection, "commit", fail_commit)

    results = run_as_one_batch(server.database, [build_write("a"), arm_failure])

    assert results == [error, error]
    assert list_stored_names(server) == []


def test_transaction_rolled_back_by_sqlite_fails_the_whole_batch(server):
    def lose_transaction(transaction):
        transaction.connection.exec_driver_sql("ROLLBACK")
        raise OSError("disk full")

    results = run_as_one_batch(
        server.database, [build_write("a"), lose_transaction, build_write("b")]
    )

    assert [type(result) for result in results] == [BatchAbortedError] * 3
    assert list_stored_names(server) == []


def test_full_disk_stores_exactly_the_acknowledged_writes_of_a_batch(server, sqlite_engine):
    @event.listens_for(sqlite_engine, "checkout")
    def limit_page_count(connection, _record, _proxy):
        # SQLite raises a limit below the current size to that size.
        connection.execute("PRAGMA max_page_count = 1")

    results = run_as_one_batch(server.database, list(map(build_write, ["a", "b" * 500_000, "c"])))

    assert isinstance(results[1], BatchAbortedError | OperationalError)
    assert list_stored_names(server) == [result for result in results if isinstance(result, str)]


def test_write_cancelled_in_the_queue_is_skipped(server):
    run_as_one_batch(
        server.database, [build_write("a"), build_write("b")], lambda tasks: tasks[0].cancel()
    )

    assert list_stored_names(server) == ["b"]


def test_each_write_reads_the_clock_afresh(database, clock):
    functions = [lambda _transaction: clock.advance(seconds=1), lambda transaction: transaction.now]

    assert run_as_one_batch(database, functions)[1] == clock.now()
