"""A server process whose writes really fail, under the kernel's limit on file size."""

import sys
from functools import partial

import pytest

from cauce.notifications.email import OutgoingEmail, enqueue_email
from tests.support.clients import get_refusal
from tests.support.factories import EMAIL, create_holder
from tests.support.load import TransferLoad, get_acknowledged_ids
from tests.support.processes import TIMEOUT_SECONDS

resource = pytest.importorskip("resource")
pytestmark = [
    pytest.mark.skipif(sys.platform != "linux", reason="prlimit is Linux only"),
    pytest.mark.usefixtures("sqlite_engine"),
]


def limit_file_size(server, byte_count):
    resource.prlimit(
        server.process.pid, resource.RLIMIT_FSIZE, (byte_count, resource.RLIM_INFINITY)
    )


def test_disk_that_fills_under_load_loses_no_acknowledged_transfer(start_server):
    server = start_server()
    load = TransferLoad(server)

    responses = load.send_transfers(partial(limit_file_size, server, 100_000))

    assert set(map(get_refusal, responses)) == {(200, None), (503, "database_unavailable")}
    assert get_acknowledged_ids(responses) == load.get_stored_ids()
    limit_file_size(server, resource.RLIM_INFINITY)
    load.assert_retries_post_each_transfer_once()


def test_server_whose_log_is_on_the_full_disk_reads_and_recovers(start_server, smtp_sink, chain):
    smtp_sink.start()
    server = start_server()
    holder = create_holder(server, 10_000)

    limit_file_size(server, 0)
    with server.database.begin_write() as transaction:
        enqueue_email(transaction, OutgoingEmail(recipient=EMAIL, subject="Aviso", body=""))
    refusals = {get_refusal(holder.withdraw(chain, 100)) for _ in range(20)}
    balances = holder.get_balances()
    limit_file_size(server, resource.RLIM_INFINITY)

    assert refusals == {(503, "database_unavailable")}
    assert balances == (10_000, 10_000)
    assert smtp_sink.messages.get(timeout=TIMEOUT_SECONDS)["Subject"] == "Aviso"
