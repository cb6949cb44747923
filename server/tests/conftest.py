import os
from contextlib import ExitStack, closing

import pytest
from typer.testing import CliRunner

from cauce.cli.main import app
from tests.support.databases import PostgresqlStorage, SqliteStorage
from tests.support.factories import create_chain, create_holder
from tests.support.processes import ServerProcess
from tests.support.server import SECRET_KEY, Server, build_settings
from tests.support.smtp_sink import SmtpSink


@pytest.fixture(scope="session")
def storage(tmp_path_factory):
    """PostgreSQL when CAUCE_TEST_DATABASE_URL is set, and SQLite files otherwise."""
    url = os.environ.get("CAUCE_TEST_DATABASE_URL")
    with pytest.MonkeyPatch.context() as patch:
        for name in [name for name in os.environ if name.startswith("CAUCE_")]:
            patch.delenv(name)
        with closing(
            PostgresqlStorage(url) if url else SqliteStorage(tmp_path_factory.mktemp("databases"))
        ) as storage:
            yield storage


@pytest.fixture
def settings(storage):
    return build_settings(storage.create_migrated_url())


@pytest.fixture
def server(settings):
    with closing(Server(settings)) as server:
        yield server


@pytest.fixture
def database(server):
    return server.database


@pytest.fixture
def sqlite_engine(database):
    if database.engine.dialect.name != "sqlite":
        pytest.skip("specific to SQLite")
    return database.engine


@pytest.fixture
def postgresql_engine(database):
    if database.engine.dialect.name != "postgresql":
        pytest.skip("specific to PostgreSQL")
    return database.engine


@pytest.fixture
def clock(server):
    return server.clock


@pytest.fixture
def client(server):
    return server.client


@pytest.fixture
def holder(server):
    """A signed-in holder with a PIN and 3,000 pesos."""
    return create_holder(server, balance_cents=300_000)


@pytest.fixture
def chain(server):
    return create_chain(server)


@pytest.fixture
def smtp_sink():
    with closing(SmtpSink()) as sink:
        yield sink


@pytest.fixture
def start_server(settings, tmp_path, smtp_sink):
    """A function that starts `cauce serve` on the test's database, with the given settings."""
    with ExitStack() as stack:

        def start_process(**overrides):
            process = ServerProcess(settings.database_url, tmp_path, smtp_sink, **overrides)
            stack.enter_context(closing(process)).wait_until_ready()
            return process

        yield start_process


@pytest.fixture
def environment(settings):
    return {"CAUCE_DATABASE_URL": settings.database_url, "CAUCE_SECRET_KEY": SECRET_KEY}


@pytest.fixture
def run_command(environment):
    def invoke_command(*arguments, **overrides):
        return CliRunner().invoke(
            app, arguments, env=environment | overrides, catch_exceptions=False
        )

    return invoke_command
