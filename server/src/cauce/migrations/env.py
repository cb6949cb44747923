"""Alembic environment, for `cauce migrate` and for `alembic revision --autogenerate`."""

from contextlib import closing
from typing import Literal

from alembic import context
from sqlalchemy import Connection

from cauce.clock import SystemClock
from cauce.columns import UtcDateTime
from cauce.config import load_settings
from cauce.database import Database
from cauce.migrations.tables import metadata


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Keep application types out of migrations, which must not change with the code."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection, target_metadata=metadata, render_as_batch=True, render_item=render_item
    )
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with (
        closing(Database(load_settings(), SystemClock())) as database,
        database.begin_write() as transaction,
    ):
        run_migrations(transaction.connection)
