"""Two `cauce serve` processes on one database, shared by the tests of a module."""

from contextlib import ExitStack, closing
from functools import partial
from itertools import cycle

import pytest

from cauce.migrations.runner import migrate_database
from tests.support.biller_gateway import GatewayStandIn
from tests.support.bills import AMOUNT_CENTS
from tests.support.clients import call_concurrently
from tests.support.factories import create_chain
from tests.support.processes import ServerProcess, route_client
from tests.support.server import build_settings
from tests.support.smtp_sink import SmtpSink


@pytest.fixture(scope="module")
def smtp_sink():
    with closing(SmtpSink()) as sink:
        sink.start()
        yield sink


@pytest.fixture(scope="module")
def gateway():
    with closing(GatewayStandIn(AMOUNT_CENTS)) as stand_in:
        yield stand_in


@pytest.fixture(scope="module")
def processes(storage, tmp_path_factory, smtp_sink, gateway):
    url, directory = storage.create_empty_url(), tmp_path_factory.mktemp("logs")
    migrate_database(build_settings(url))
    with ExitStack() as stack:
        processes = [
            stack.enter_context(
                closing(ServerProcess(url, directory, smtp_sink, biller_gateway_url=gateway.url))
            )
            for _ in range(2)
        ]
        for process in processes:
            process.wait_until_ready()
        yield processes


@pytest.fixture
def server(processes):
    """The first process. Every test must leave the ledger's invariants intact."""
    yield processes[0]
    assert processes[0].list_violations() == []


@pytest.fixture(scope="module")
def chain(processes):
    return create_chain(processes[0])


@pytest.fixture
def race_requests(processes):
    """Run each `(client, function)` as `function(client)`, at once, on alternate processes."""

    def send_requests(calls):
        return call_concurrently(
            [
                partial(function, route_client(client, process))
                for (client, function), process in zip(calls, cycle(processes))
            ]
        )

    return send_requests
