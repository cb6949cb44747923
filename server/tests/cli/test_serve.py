"""One holder's journey through a real `cauce serve` process, with its worker and SMTP."""

import re
from datetime import UTC, datetime
from pathlib import Path

import pytest

from cauce.migrations.tables import metadata
from tests.support.clients import PASSWORD, PIN, BearerClient, generate_key, get_result
from tests.support.factories import CURP, create_deposit_for_curp, create_roster_entry
from tests.support.processes import TIMEOUT_SECONDS
from tests.support.registration import check_curp, register, sign_in, verify_code
from tests.support.server import SECRET_KEY


@pytest.fixture
def live_server(start_server, smtp_sink):
    smtp_sink.start()
    return start_server()


def receive_text(smtp_sink, pattern):
    body = smtp_sink.messages.get(timeout=TIMEOUT_SECONDS).get_content()
    return re.search(pattern, body).group(1)


def register_and_withdraw(live_server, smtp_sink, chain):
    """Return every secret that crossed the API."""
    check_curp(live_server)
    code = receive_text(smtp_sink, r"(\d{8})")
    registration_token = get_result(verify_code(live_server, code))["registrationToken"]
    register(live_server, registration_token)
    session = get_result(sign_in(live_server, receive_text(smtp_sink, r"usuario es: (\w+)")))

    holder = BearerClient(live_server, session["accessToken"])
    (deposit,) = get_result(holder.get("/home"))["deposits"]
    holder.post(f"/deposits/{deposit['id']}/collect", key=generate_key())
    holder.request("PUT", "/me/pin", json={"pin": PIN})
    body = {"channel": "store", "chainId": chain.id, "amountCents": 50_000, "pin": PIN}
    token = get_result(holder.post("/withdrawals", body, generate_key()))
    chain.server = live_server
    get_result(chain.redeem(token["code"]))
    tokens = [registration_token, session["accessToken"], session["refreshToken"], chain.token]
    return [SECRET_KEY, PASSWORD, code, token["code"], *tokens]


def read_stored_bytes(server):
    """Return the SQLite file with its WAL, or on PostgreSQL the text of every row."""
    url = server.database.engine.url
    if url.get_backend_name() == "sqlite":
        return b"".join(Path(url.database + suffix).read_bytes() for suffix in ("", "-wal"))
    rows = [tuple(row) for table in metadata.sorted_tables for row in server.fetch_rows(table)]
    return repr(rows).encode()


def test_journey_leaves_no_secret_in_the_logs_or_the_database(
    server, live_server, smtp_sink, chain
):
    create_roster_entry(server)
    create_deposit_for_curp(server, CURP, available_at=datetime(2000, 1, 1, tzinfo=UTC))

    secrets = register_and_withdraw(live_server, smtp_sink, chain)

    logs = live_server.stop_and_read_logs()
    stored_bytes = read_stored_bytes(server)
    assert '"path": "/partner/withdrawals/redeem"' in logs
    assert CURP.encode() in stored_bytes
    assert [secret for secret in secrets if secret in logs] == []
    assert [secret for secret in secrets if secret.encode() in stored_bytes] == []
    # Six digits can occur by chance inside an id or a timestamp.
    assert not re.search(rf"(?<![\w.]){PIN}\b", logs + stored_bytes.decode("latin-1"))
