import re
from collections import Counter
from functools import partial

import pytest

from cauce.ledger.holds import EXPIRY_BATCH_SIZE
from cauce.ledger.models import movements
from cauce.withdrawals import service
from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.factories import create_chain, create_holder, freeze_account


def get_movement_state(holder, token):
    movement = get_result(holder.get(f"/movements/{token['movementId']}"))
    return movement["status"], movement["failureReason"]


def test_chains_are_listed_by_name_with_their_limits(server, holder, chain):
    small_chain = create_chain(server, "Mini Luna", max_withdraw_cents=100_000)

    assert [tuple(item.values()) for item in get_result(holder.get("/chains"))["items"]] == [
        (chain.id, "Abarrotes Sol", 5_000, 400_000),
        (small_chain.id, "Mini Luna", 5_000, 100_000),
    ]


def test_token_has_twelve_digits_and_the_terms_of_its_chain(holder, chain):
    token = get_result(holder.withdraw(chain, 50_000))

    assert re.fullmatch(r"[0-9]{12}", token["code"])
    assert token == {
        "id": token["id"],
        "channel": "store",
        "merchantChain": "Abarrotes Sol",
        "minPurchaseCents": 5_000,
        "amountCents": 50_000,
        "code": token["code"],
        "expiresAt": "2027-01-15T18:10:00Z",
        "status": "issued",
        "movementId": token["movementId"],
    }


def test_token_reserves_its_amount_as_a_pending_movement(holder, chain):
    token = get_result(holder.withdraw(chain, 50_000))

    assert holder.get_balances() == (300_000, 250_000)
    assert get_movement_state(holder, token) == ("pending", None)


def test_amount_may_reach_the_chain_limit_but_not_pass_it(server, holder):
    chain = create_chain(server, max_withdraw_cents=100_000)

    error = holder.withdraw(chain, 100_001).json()

    assert (error["code"], error["details"]) == ("chain_limit_exceeded", {"limitCents": 100_000})
    assert holder.withdraw(chain, 100_000).status_code == 200


def test_minimum_amount_is_one_centavo(holder, chain):
    token = holder.withdraw(chain, 1).json()

    assert chain.redeem(token["code"]).json()["amountCents"] == 1


def test_reserved_money_cannot_be_withdrawn_again(holder, chain):
    holder.withdraw(chain, 299_999)

    error = holder.withdraw(chain, 2).json()

    assert (error["code"], error["details"]) == ("insufficient_funds", {"availableCents": 1})
    assert holder.withdraw(chain, 1).status_code == 200


@pytest.mark.parametrize("amount_cents", [0, -5, 1.5, 100.0, "100", True, None, 2**63])
def test_invalid_amount_creates_no_movement(holder, chain, amount_cents):
    assert get_refusal(holder.withdraw(chain, amount_cents)) == (422, "invalid_request")
    assert len(holder.list_movements()) == 1


def test_unknown_chain_is_refused(holder, chain):
    chain.id = "unknown"

    assert get_refusal(holder.withdraw(chain, 100)) == (404, "chain_not_found")


def test_frozen_account_refuses_a_withdrawal(holder, chain):
    freeze_account(holder)

    assert get_refusal(holder.withdraw(chain, 100)) == (409, "account_frozen")


def test_one_of_twenty_simultaneous_debits_of_the_whole_balance_succeeds(server, chain):
    holder = create_holder(server, balance_cents=50_000)

    responses = call_concurrently([partial(holder.withdraw, chain, 50_000)] * 20)

    assert Counter(map(get_refusal, responses)) == {(200, None): 1, (422, "insufficient_funds"): 19}
    assert holder.get_balances() == (50_000, 0)


def test_token_is_still_issued_one_second_before_expiry(holder, chain, clock):
    token = get_result(holder.withdraw(chain, 50_000))
    clock.advance(seconds=599)

    assert get_result(holder.get("/withdrawals")) == {"items": [token]}


@pytest.mark.parametrize("has_worker_run", [False, True])
def test_token_expires_after_ten_minutes(server, holder, chain, has_worker_run):
    token = get_result(holder.withdraw(chain, 50_000))
    server.clock.advance(minutes=10)
    if has_worker_run:
        server.finalize_holds()

    assert get_result(holder.get(f"/withdrawals/{token['id']}"))["status"] == "expired"
    assert get_movement_state(holder, token) == ("failed", "expired")
    assert get_result(holder.get("/withdrawals")) == {"items": []}
    assert holder.get_balances() == (300_000, 300_000)


def test_worker_stores_the_failure_of_more_than_one_batch(server, holder, chain):
    token_count = EXPIRY_BATCH_SIZE + 1
    for _ in range(token_count):
        holder.withdraw(chain, 100)
    server.clock.advance(minutes=10)

    server.finalize_holds()

    statuses = Counter(row.status for row in server.fetch_rows(movements))
    assert statuses == {"completed": 1, "failed": token_count}


def test_cancelling_releases_the_amount(holder, chain):
    token = get_result(holder.withdraw(chain, 50_000))

    assert get_result(holder.cancel_token(token["id"]))["status"] == "cancelled"
    assert get_movement_state(holder, token) == ("failed", "cancelled")
    assert holder.get_balances() == (300_000, 300_000)


def test_cancelling_can_be_repeated(holder, chain):
    token_id = get_result(holder.withdraw(chain, 50_000))["id"]

    assert get_result(holder.cancel_token(token_id)) == get_result(holder.cancel_token(token_id))


def test_cancelling_an_expired_token_returns_it_expired(holder, chain, clock):
    token_id = get_result(holder.withdraw(chain, 50_000))["id"]
    clock.advance(minutes=10)

    assert get_result(holder.cancel_token(token_id))["status"] == "expired"


def test_redeemed_token_cannot_be_cancelled(holder, chain):
    token = get_result(holder.withdraw(chain, 50_000))
    chain.redeem(token["code"])

    assert get_refusal(holder.cancel_token(token["id"])) == (409, "token_already_redeemed")


def test_token_of_another_holder_is_not_found(server, holder, chain):
    token_id = get_result(holder.withdraw(chain, 50_000))["id"]
    other_holder = create_holder(server)

    assert get_refusal(other_holder.get(f"/withdrawals/{token_id}")) == (404, "not_found")
    assert get_refusal(other_holder.cancel_token(token_id)) == (404, "not_found")
    assert get_result(other_holder.get("/withdrawals")) == {"items": []}


def test_code_collision_draws_another_code(holder, chain, monkeypatch):
    codes = iter(["1" * 12, "1" * 12, "2" * 12])
    monkeypatch.setattr(service, "generate_digits", lambda _digit_count: next(codes))
    holder.withdraw(chain, 100)

    assert get_result(holder.withdraw(chain, 100))["code"] == "2" * 12
