"""Proxy trust, logs and shutdown of a real `cauce serve` process."""

import json
import socket

import pytest

from tests.support.factories import CURP
from tests.support.processes import TIMEOUT_SECONDS, wait_until


def list_limited(server, forwarded_addresses):
    responses = [
        server.client.post(
            "/register/check", json={"curp": CURP}, headers={"X-Forwarded-For": text}
        )
        for text in forwarded_addresses
    ]
    return [response.status_code == 429 for response in responses]


@pytest.mark.parametrize("trusted_proxies", ["", "192.0.2.0/24"])
def test_forwarded_address_is_ignored_unless_the_peer_is_trusted(start_server, trusted_proxies):
    server = start_server(anonymous_requests_per_minute=1, trusted_proxies=trusted_proxies)

    assert list_limited(server, ["198.51.100.1", "198.51.100.2"]) == [False, True]


def test_limit_follows_the_address_that_a_trusted_proxy_appended(start_server):
    server = start_server(
        anonymous_requests_per_minute=1, trusted_proxies="127.0.0.1, 192.0.2.0/24"
    )
    headers = ["198.51.100.1", "198.51.100.2, 192.0.2.7", "203.0.113.9, 198.51.100.1"]

    assert list_limited(server, headers) == [False, False, True]


def test_wildcard_proxy_is_refused(run_command):
    result = run_command("serve", CAUCE_TRUSTED_PROXIES="*")

    assert (result.exit_code, "CAUCE_TRUSTED_PROXIES" in result.stderr) == (1, True)


def test_every_log_line_is_json_and_a_request_has_its_id(start_server):
    server = start_server()
    request_id = server.client.get("/unknown").headers["X-Request-Id"]

    lines = list(map(json.loads, server.stop_and_read_logs().splitlines()))

    (line,) = (line for line in lines if line.get("request_id") == request_id)
    assert (line["path"], line["status"], "duration_ms" in line) == ("/unknown", 404, True)


def test_request_in_progress_is_answered_after_sigterm(start_server):
    server = start_server()
    body = b'{"refreshToken": "token"}'
    head = (
        "POST /logout HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
        f"Content-Length: {len(body)}\r\nExpect: 100-continue\r\n\r\n"
    )
    with socket.create_connection(("127.0.0.1", server.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(head.encode())
        assert b"100 Continue" in connection.recv(1024)

        server.process.terminate()
        wait_until(lambda: "Shutting down" in server.log_path.read_text("utf-8"))
        connection.sendall(body)

        assert connection.recv(1024).startswith(b"HTTP/1.1 204")
    server.process.wait(TIMEOUT_SECONDS)
    assert "Application shutdown complete" in server.log_path.read_text("utf-8")
