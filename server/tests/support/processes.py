"""Real `cauce` processes on loopback."""

import copy
import itertools
import os
import socket
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path

import httpx2

from cauce.clock import SystemClock
from cauce.migrations.runner import open_database
from cauce.workflows.reconciliation import find_all_violations
from tests.support.server import SECRET_KEY, ServerDatabase, build_settings

CAUCE_PATH = Path(sys.executable).with_name("cauce")
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05
# Below the ephemeral range, from which the system assigns ports to other sockets.
FIRST_PORT = 15_000
PORTS_PER_WORKER = 250
# The start differs between test runs that overlap.
PORT_COUNTER = itertools.count(os.getpid())


def wait_until(predicate):
    """Poll for a state of another process."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"condition is still false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    """Return a port that no other test draws before the server has started and bound it."""
    worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
    first_port = FIRST_PORT + worker_index * PORTS_PER_WORKER
    for count in itertools.islice(PORT_COUNTER, PORTS_PER_WORKER):
        port = first_port + count % PORTS_PER_WORKER
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise OSError(f"no free port among the {PORTS_PER_WORKER} from {first_port}")


def build_environment(database_url, **settings):
    settings |= {"database_url": database_url, "secret_key": SECRET_KEY}
    return os.environ | {f"CAUCE_{name.upper()}": str(value) for name, value in settings.items()}


def route_client(client, server):
    """Return a copy of a holder's or a partner's client that calls `server`."""
    routed_client = copy.copy(client)
    routed_client.server = server
    return routed_client


class ServerProcess(ServerDatabase):
    """`cauce serve`, with the members that the factories and the clients expect of a server."""

    def __init__(self, database_url, directory, smtp_sink, **settings):
        self.clock = SystemClock()
        self.database = open_database(build_settings(database_url), self.clock)
        self.port = find_free_port()
        self.log_path = directory / f"server-{self.port}.log"
        smtp = {"smtp_host": "127.0.0.1", "smtp_port": smtp_sink.port, "smtp_starttls": False}
        self._environment = build_environment(database_url, **smtp, **settings)
        self.client = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}",
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # Reusing a connection would race with the server's idle timeout.
            limits=httpx2.Limits(max_keepalive_connections=0),
        )
        self.start()

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                [CAUCE_PATH, "serve", "--port", str(self.port)],
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_until_ready(self):
        wait_until(self._is_ready)

    def kill(self):
        self.process.kill()
        self.process.wait(TIMEOUT_SECONDS)

    def read_logs(self):
        return self.log_path.read_text("utf-8")

    def stop_and_read_logs(self):
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)
        return self.read_logs()

    def restart(self):
        self.kill()
        self.start()
        self.wait_until_ready()

    def list_violations(self):
        with self.database.begin_read() as transaction:
            return list(find_all_violations(transaction))

    def close(self):
        self.kill()
        self.client.close()
        self.database.close()

    def _is_ready(self):
        assert self.process.poll() is None, self.read_logs()
        with suppress(httpx2.ConnectError):
            return self.client.get("/health").is_success
