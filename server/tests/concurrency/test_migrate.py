import sqlite3
from contextlib import closing

import pytest
from sqlalchemy import make_url, select

from cauce.clock import SystemClock
from cauce.database import Database
from tests.support.migrations import migrate_concurrently
from tests.support.server import build_settings


def test_simultaneous_migrations_both_succeed(storage):
    settings = build_settings(storage.create_empty_url())

    assert migrate_concurrently(settings, process_count=2) == [0, 0]


@pytest.mark.usefixtures("sqlite_engine")
def test_new_sqlite_file_opens_while_another_process_has_its_write_lock(storage):
    """SQLite refuses the switch to WAL at once in this state, whatever the busy timeout."""
    url = storage.create_empty_url()
    with (
        closing(sqlite3.connect(make_url(url).database)) as other_connection,
        closing(Database(build_settings(url), SystemClock())) as database,
    ):
        other_connection.execute("BEGIN IMMEDIATE")

        with database.begin_read() as transaction:
            assert transaction.execute(select(1)).scalar() == 1
