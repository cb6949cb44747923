from functools import partial

import pytest

from cauce.errors import DomainError, ErrorCode
from cauce.withdrawals import service
from tests.support.clients import (
    WRONG_PIN,
    call_concurrently,
    generate_key,
    get_refusal,
    get_result,
)
from tests.support.factories import create_deposit, create_holder, credit_account

REUSED = (409, "idempotency_key_reused")


@pytest.fixture
def key():
    return generate_key()


def fail_after_the_hold(monkeypatch, error):
    def raise_error(*_args):
        raise error

    monkeypatch.setattr(service, "generate_digits", raise_error)


def test_concurrent_requests_with_one_key_share_one_result(holder, chain, key):
    responses = call_concurrently([partial(holder.withdraw, chain, 50_000, key=key)] * 10)

    assert list(map(get_result, responses)) == [responses[0].json()] * 10
    assert holder.get_balances() == (300_000, 250_000)


def test_key_with_another_amount_is_refused(holder, chain, key):
    holder.withdraw(chain, 50_000, key=key)

    assert get_refusal(holder.withdraw(chain, 50_001, key=key)) == REUSED
    assert holder.get_balances() == (300_000, 250_000)


def test_key_with_another_path_is_refused(holder, key):
    holder.collect(create_deposit(holder), key)

    assert get_refusal(holder.collect(create_deposit(holder), key)) == REUSED


def test_key_is_case_insensitive(holder, chain, key):
    token = get_result(holder.withdraw(chain, 100, key=key))

    assert get_result(holder.withdraw(chain, 100, key=key.upper())) == token


def test_key_is_scoped_to_its_caller(server, holder, chain, key):
    other_holder = create_holder(server, balance_cents=100)
    holder.withdraw(chain, 100, key=key)

    assert get_refusal(other_holder.get(f"/requests/{key}")) == (404, "request_not_found")
    other_holder.withdraw(chain, 100, key=key)
    assert other_holder.get_balances() == (100, 0)


@pytest.mark.parametrize("key", [None, "", "not-a-uuid"])
def test_money_call_needs_a_uuid_key(holder, key):
    error = holder.post(f"/deposits/{create_deposit(holder)}/collect", key=key).json()

    assert error["details"]["fields"][0]["field"] == "Idempotency-Key"


def test_replay_renders_the_current_state(holder, chain, key):
    token = get_result(holder.withdraw(chain, 100, key=key))
    chain.redeem(token["code"])

    assert get_result(holder.withdraw(chain, 100, key=key)) == token | {"status": "redeemed"}


def test_replay_repeats_a_refusal_that_no_longer_applies(holder, chain, key):
    refusal = holder.withdraw(chain, 300_001, key=key)
    credit_account(holder, 1)

    replay = holder.withdraw(chain, 300_001, key=key)

    assert (replay.status_code, replay.json()) == (422, refusal.json())


def test_wrong_pin_does_not_consume_the_key(holder, chain, key):
    holder.withdraw(chain, 100, pin=WRONG_PIN, key=key)

    assert get_refusal(holder.get(f"/requests/{key}")) == (404, "request_not_found")
    assert holder.withdraw(chain, 100, key=key).status_code == 200


def test_refusal_undoes_the_writes_of_its_operation(holder, chain, key, monkeypatch):
    fail_after_the_hold(monkeypatch, DomainError(ErrorCode.CHAIN_NOT_FOUND, "Late refusal"))

    holder.withdraw(chain, 100, key=key)

    assert get_result(holder.get(f"/requests/{key}"))["status"] == "refused"
    assert holder.get_balances() == (300_000, 300_000)


def test_crash_leaves_no_trace_and_the_key_usable(holder, chain, key, monkeypatch):
    with monkeypatch.context() as patch:
        fail_after_the_hold(patch, RuntimeError())
        assert get_refusal(holder.withdraw(chain, 100, key=key)) == (500, "internal_error")

    assert holder.withdraw(chain, 100, key=key).status_code == 200
    assert holder.get_balances() == (300_000, 299_900)


def test_outcome_of_an_accepted_request_names_its_movement(holder, chain, key):
    movement_id = get_result(holder.withdraw(chain, 100, key=key))["movementId"]

    expected = {"status": "completed", "movementId": movement_id, "error": None}
    assert get_result(holder.get(f"/requests/{key}")) == expected


def test_outcome_of_a_refused_request_holds_its_error(holder, chain, key):
    error = holder.withdraw(chain, 300_001, key=key).json()

    expected = {"status": "refused", "movementId": None, "error": error}
    assert get_result(holder.get(f"/requests/{key}")) == expected


def test_cancelled_key_blocks_a_late_request(holder, chain, key):
    assert get_result(holder.post(f"/requests/{key}/cancel"))["status"] == "cancelled"

    assert get_refusal(holder.withdraw(chain, 100, key=key)) == (409, "request_cancelled")
    assert holder.get_balances() == (300_000, 300_000)


def test_cancelling_a_completed_request_returns_its_outcome(holder, chain, key):
    holder.withdraw(chain, 100, key=key)

    assert get_result(holder.post(f"/requests/{key}/cancel"))["status"] == "completed"
    assert holder.get_balances() == (300_000, 299_900)


def test_cancellation_racing_with_its_request_agrees_with_it(holder, chain, key):
    withdrawal, cancellation = call_concurrently(
        [
            partial(holder.withdraw, chain, 100, key=key),
            partial(holder.post, f"/requests/{key}/cancel"),
        ]
    )

    outcome = (withdrawal.status_code, get_result(cancellation)["status"])
    assert outcome in [(200, "completed"), (409, "cancelled")]


def test_partner_replay_returns_the_same_redemption(holder, chain, key):
    code = get_result(holder.withdraw(chain, 100))["code"]

    assert get_result(chain.redeem(code, key=key)) == get_result(chain.redeem(code, key=key))
    assert get_result(chain.get(f"/requests/{key}"))["status"] == "completed"


def test_partner_cancellation_blocks_a_late_redemption(holder, chain, key):
    code = get_result(holder.withdraw(chain, 100))["code"]
    chain.post(f"/requests/{key}/cancel")

    assert get_refusal(chain.redeem(code, key=key)) == (409, "request_cancelled")
