import asyncio
import threading
from contextlib import closing, contextmanager

import pytest

from cauce.api import admission, rate_limit
from cauce.auth import passwords
from cauce.database import POSTGRESQL_THREAD_COUNT
from tests.support.clients import PASSWORD, BearerClient, generate_key, get_refusal
from tests.support.factories import create_holder
from tests.support.server import Server, build_settings

BUSY = (503, "server_busy")
LIMITED = (429, "rate_limited")
TIMEOUT_SECONDS = 60


@pytest.fixture
def limited_server(settings):
    limits = {"anonymous_requests_per_minute": 1, "holder_requests_per_minute": 5}
    with closing(Server(build_settings(settings.database_url, **limits))) as server:
        yield server


@contextmanager
def fill_queue(executor):
    """Block every thread of `executor`, and queue as many jobs as admission allows."""
    is_busy, is_released = threading.Event(), threading.Event()

    def block_thread(_transaction):
        is_busy.set()
        is_released.wait(TIMEOUT_SECONDS)

    async def submit_jobs(job_count):
        return [executor.submit_job(block_thread) for _ in range(job_count)]

    async def wait_for_jobs(futures):
        await asyncio.gather(*futures)

    with asyncio.Runner() as runner:
        futures = runner.run(submit_jobs(1))
        is_busy.wait(TIMEOUT_SECONDS)
        futures += runner.run(submit_jobs(admission.MAX_QUEUED_JOBS + POSTGRESQL_THREAD_COUNT))
        try:
            yield
        finally:
            is_released.set()
            runner.run(wait_for_jobs(futures))


def test_full_write_queue_refuses_a_debit_and_leaves_its_key_unused(database, holder, chain):
    key = generate_key()

    with fill_queue(database.write_executor):
        response = holder.withdraw(chain, 10_000, key=key)

    assert (get_refusal(response), response.headers["Retry-After"]) == (BUSY, "5")
    assert holder.get_balances() == (300_000, 300_000)
    assert holder.withdraw(chain, 20_000, key=key).status_code == 200


def test_full_write_queue_spares_reads(database, holder):
    with fill_queue(database.write_executor):
        assert holder.get("/home").status_code == 200


def test_full_read_queue_refuses_every_kind_of_caller(database, client, holder, chain):
    with fill_queue(database.read_executor):
        responses = [holder.get("/home"), holder.refresh(), chain.redeem("1"), client.get("/ready")]

    assert set(map(get_refusal, responses)) == {BUSY}


def test_saturated_server_is_still_alive(database, client):
    with fill_queue(database.read_executor):
        assert client.get("/health").status_code == 200


def test_full_hashing_queue_refuses_sign_in_without_counting_a_failure(client, holder, monkeypatch):
    body = {"username": holder.username, "password": PASSWORD}
    capacity = threading.BoundedSemaphore(1)
    monkeypatch.setattr(passwords, "_executor_capacity", capacity)

    with capacity:
        refusals = {get_refusal(client.post("/login", json=body)) for _ in range(6)}

    assert refusals == {BUSY}
    assert [client.post("/login", json=body).status_code for _ in range(2)] == [200, 200]


def test_holder_is_limited_for_the_rest_of_the_minute(limited_server):
    holder = create_holder(limited_server)
    limited_server.clock.advance(minutes=1)

    statuses = [holder.get("/balance").status_code for _ in range(6)]
    limited_server.clock.advance(minutes=1)

    assert statuses == [200] * 5 + [429]
    assert holder.get("/balance").status_code == 200


def test_limited_holder_does_not_limit_another_at_the_same_address(limited_server):
    holder, other_holder = create_holder(limited_server), create_holder(limited_server)
    for _ in range(6):
        holder.get("/balance")

    assert other_holder.get("/balance").status_code == 200


def test_refreshes_are_limited_per_session(holder):
    for _ in range(admission.REFRESHES_PER_MINUTE):
        assert holder.refresh().status_code == 200

    assert get_refusal(holder.refresh()) == LIMITED


def test_unknown_tokens_are_limited_per_address_and_spare_an_active_holder(limited_server):
    holder = create_holder(limited_server)
    holder.get("/balance")

    responses = [
        BearerClient(limited_server, generate_key()).get("/balance")
        for _ in range(admission.TOKENS_PER_ANONYMOUS_REQUEST)
    ]

    assert [response.status_code for response in responses[-2:]] == [401, 429]
    assert holder.get("/balance").status_code == 200


def test_limiter_forgets_its_keys_at_the_size_limit(clock, monkeypatch):
    monkeypatch.setattr(rate_limit, "MAX_KEY_COUNT", 2)
    limiter = rate_limit.AddressRateLimiter(1, "requests", clock)

    for address in ("192.0.2.1", "192.0.2.2", "192.0.2.1"):
        limiter.count_request(address)

    with pytest.raises(rate_limit.DomainError):
        limiter.count_request("192.0.2.1")
