"""Races and failures that only PostgreSQL has. Each test forces its interleaving with a lock."""

import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import event, text

from cauce.auth.phones import forget_phones
from cauce.bills.models import saved_references
from cauce.ledger.accounts import lock_account
from cauce.users import service as users_service
from cauce.users.models import users
from tests.support.bills import BILLER_ID, REFERENCE, create_biller
from tests.support.clients import generate_key, get_refusal, get_result
from tests.support.factories import create_holder, create_roster_entry
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.registration import register, request_registration_token
from tests.support.transfers import register_device

pytestmark = pytest.mark.usefixtures("postgresql_engine")

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND :pid = ANY(pg_blocking_pids(pid))"
)
# Each test schema's connections have an application_name of their own.
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
    " WHERE application_name = current_setting('application_name') AND pid <> pg_backend_pid()"
)


@contextmanager
def begin_competing_write(database):
    """Yield a transaction, and a function that starts a request and returns once it is blocked."""
    with ThreadPoolExecutor(1) as executor, database.begin_write() as transaction:
        parameters = {"pid": transaction.execute(text("SELECT pg_backend_pid()")).scalar()}

        def start_blocked_request(send_request):
            future = executor.submit(send_request)
            wait_until(lambda: transaction.execute(COUNT_BLOCKED_CONNECTIONS, parameters).scalar())
            return future

        yield transaction, start_blocked_request


def test_deadlocked_write_is_run_again(server, database):
    account_ids = [create_holder(server).id for _ in range(2)]
    barrier = threading.Barrier(2, timeout=TIMEOUT_SECONDS)
    attempts = []

    def lock_in_order(transaction, first_id, second_id):
        attempts.append(first_id)
        lock_account(transaction, first_id)
        if attempts.count(first_id) == 1:
            barrier.wait()
        return lock_account(transaction, second_id).id

    async def run_opposing_writes():
        return await asyncio.gather(
            database.run_write_transaction(lock_in_order, *account_ids),
            database.run_write_transaction(lock_in_order, *account_ids[::-1]),
        )

    assert asyncio.run(run_opposing_writes()) == account_ids[::-1]
    assert len(attempts) > 2


def test_username_taken_during_a_registration_is_replaced(server, database, holder, monkeypatch):
    create_roster_entry(server)
    token = request_registration_token(server)
    monkeypatch.setattr(users_service, "generate_digits", lambda count: "7" * count)

    with begin_competing_write(database) as (transaction, start_blocked_request):
        transaction.execute(users.update().values(username="maria7777"))
        registration = start_blocked_request(lambda: register(server, token))

    assert get_result(registration.result())["username"] == "maria77777"


def test_device_of_a_session_that_just_ended_is_refused(database, holder):
    with begin_competing_write(database) as (transaction, start_blocked_request):
        forget_phones(transaction, holder.id)
        request = start_blocked_request(lambda: register_device(holder))

    assert get_refusal(request.result()) == (401, "invalid_token")


def test_write_that_waited_for_a_revocation_is_refused(server, database, holder):
    create_biller(server)
    body = {"alias": "Luz", "billerId": BILLER_ID, "reference": REFERENCE}

    with begin_competing_write(database) as (transaction, start_blocked_request):
        lock_account(transaction, holder.id)
        request = start_blocked_request(lambda: holder.post("/saved-references", body))
        forget_phones(transaction, holder.id)

    assert get_refusal(request.result()) == (401, "invalid_token")
    assert server.fetch_rows(saved_references) == []


def test_connection_lost_during_a_debit_is_a_503_and_the_retry_posts_once(database, holder, chain):
    key = generate_key()

    with begin_competing_write(database) as (transaction, start_blocked_request):
        lock_account(transaction, holder.id)
        request = start_blocked_request(lambda: holder.withdraw(chain, 10_000, key=key))
        transaction.execute(TERMINATE_CONNECTIONS)

    assert get_refusal(request.result()) == (503, "database_unavailable")
    assert "Retry-After" in request.result().headers
    get_result(holder.withdraw(chain, 10_000, key=key))
    assert holder.get_balances() == (300_000, 290_000)


def test_connection_lost_at_the_commit_acknowledges_nothing(postgresql_engine, holder, chain):
    @event.listens_for(postgresql_engine, "commit", once=True)
    def terminate_connections(_connection):
        with postgresql_engine.connect() as connection:
            connection.execute(TERMINATE_CONNECTIONS)

    assert get_refusal(holder.withdraw(chain, 10_000)) == (503, "database_unavailable")
    assert holder.get_balances() == (300_000, 300_000)


def test_one_failed_request_replaces_every_dead_connection(postgresql_engine, holder):
    with postgresql_engine.connect() as connection:
        with postgresql_engine.connect(), postgresql_engine.connect():
            pass
        connection.execute(TERMINATE_CONNECTIONS)

    assert [holder.get("/balance").status_code for _ in range(4)] == [503, 200, 200, 200]
