from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from cauce.ledger.models import MovementType
from cauce.ledger.reconciliation import find_violations
from cauce.paging import PAGE_SIZE
from dev.server.app import create_dev_app

DOCUMENTATION_ADDRESS = "192.0.2.10"


@contextmanager
def open_client(data_directory, caller_address="127.0.0.1"):
    """Call the application in process; `caller_address` is only the peer that it is told."""
    app = create_dev_app(data_directory, smtp_port=1, api_port=1)
    with TestClient(app, client=(caller_address, 50_000)) as client:
        yield client


@pytest.fixture
def client(tmp_path):
    with open_client(tmp_path) as client:
        yield client


def sign_in(client, username):
    response = client.post("/login", json={"username": username, "password": "Cauce2468"})
    client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"


@pytest.fixture
def seeded_movements(client):
    sign_in(client, "rosa1956")
    movements, cursor = [], ""
    while cursor is not None:
        page = client.get("/movements", params={"cursor": cursor}).json()
        movements += page["items"]
        cursor = page["nextCursor"]
    return movements


def test_seeded_ledger_reconciles(client):
    with client.app.state.database.begin_read() as transaction:
        assert list(find_violations(transaction)) == []


def test_seeded_history_fills_more_than_two_pages(seeded_movements):
    assert len(seeded_movements) > 2 * PAGE_SIZE


def test_seeded_history_has_every_movement_type(seeded_movements):
    assert {movement["type"] for movement in seeded_movements} == set(MovementType)


def test_seeded_history_has_cancelled_and_expired_movements(seeded_movements):
    assert {movement["failureReason"] for movement in seeded_movements} >= {"cancelled", "expired"}


def test_seeded_holder_has_a_deposit_to_collect_and_no_balance(client):
    sign_in(client, "jorge1952")

    home = client.get("/home").json()

    assert home["balance"]["balanceCents"] == 0
    assert [deposit["amountCents"] for deposit in home["deposits"]] == [300_000]


def test_repeated_deposit_is_refused(client):
    deposit = {"curp": "HELJ520903HJCRPR04", "program": "Apoyo", "amountCents": 100}
    client.post("/simulator/deposits", json=deposit)

    response = client.post("/simulator/deposits", json=deposit)

    assert response.json()["code"] == "invalid_request"


def test_restart_keeps_the_samples(tmp_path):
    with open_client(tmp_path) as client:
        expected_samples = client.get("/simulator/samples").json()

    with open_client(tmp_path) as client:
        assert client.get("/simulator/samples").json() == expected_samples


def test_restart_keeps_the_clock_offset(tmp_path):
    expected_minimum = datetime.now(UTC) + timedelta(days=1)
    with open_client(tmp_path) as client:
        client.post("/simulator/clock/advance", json={"seconds": 86_400})

    with open_client(tmp_path) as client:
        server_time = datetime.fromisoformat(client.get("/simulator/clock").json()["now"])

    assert server_time > expected_minimum


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/health", 200), ("/simulator/samples", 404)]
)
def test_remote_caller_reaches_the_api_but_not_the_simulator(tmp_path, path, expected_status):
    with open_client(tmp_path, DOCUMENTATION_ADDRESS) as client:
        assert client.get(path).status_code == expected_status
