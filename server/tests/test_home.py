from datetime import timedelta

import pytest

from tests.support.clients import get_result
from tests.support.factories import create_chain, create_deposit, create_holder, credit_account

MAX_HOME_BYTES = 4096
LONG_PROGRAM = "Pensión para el Bienestar de las Personas Adultas Mayores"
LONG_CHAIN_NAME = "Supermercados del Centro"


def test_home_of_a_new_holder_is_empty(server):
    holder = create_holder(server)

    assert get_result(holder.get("/home")) == {
        "user": get_result(holder.get("/me")),
        "account": {"status": "active", "recoveryLimit": None},
        "balance": {"balanceCents": 0, "availableCents": 0, "currency": "MXN"},
        "deposits": [],
        "nextDeposit": None,
        "activeTokens": [],
        "movements": [],
        "inbox": {"lastSequence": 0, "unreadCount": 0},
    }


def test_home_lists_only_collectable_deposits(holder, clock):
    expected_ids = [
        create_deposit(holder),
        create_deposit(holder, expires_at=clock.now() + timedelta(days=1)),
    ]
    holder.collect(create_deposit(holder))
    create_deposit(holder, expires_at=clock.now())
    create_deposit(holder, available_at=clock.now() + timedelta(days=1))

    deposits = get_result(holder.get("/home"))["deposits"]

    assert [deposit["id"] for deposit in deposits] == expected_ids


def test_next_deposit_is_the_earliest_future_one(holder, clock):
    create_deposit(holder, available_at=clock.now() + timedelta(days=60))
    expected_id = create_deposit(holder, available_at=clock.now() + timedelta(days=2))
    create_deposit(holder)

    assert get_result(holder.get("/home"))["nextDeposit"]["id"] == expected_id


def test_home_shows_the_last_five_movements(holder):
    for amount_cents in range(1, 7):
        credit_account(holder, amount_cents)

    movements = get_result(holder.get("/home"))["movements"]

    assert [movement["amountCents"] for movement in movements] == [6, 5, 4, 3, 2]


def test_home_shows_issued_tokens_and_their_reservation(holder, chain):
    token = get_result(holder.withdraw(chain, 50_000))

    home = get_result(holder.get("/home"))

    assert (home["activeTokens"], home["balance"]["availableCents"]) == ([token], 250_000)


@pytest.mark.parametrize(("deposit_count", "token_count"), [(6, 0), (3, 3), (0, 6)])
def test_home_with_six_deposits_and_tokens_fits_its_size_limit(
    server, clock, deposit_count, token_count
):
    holder = create_holder(server, 10_000_000)
    chain = create_chain(server, LONG_CHAIN_NAME)
    terms = {
        "program": LONG_PROGRAM,
        "period": "noviembre-diciembre 2026",
        "expires_at": clock.now() + timedelta(days=90),
    }
    for _ in range(5):
        holder.collect(create_deposit(holder, **terms))
    create_deposit(holder, available_at=clock.now() + timedelta(days=30), **terms)
    for _ in range(deposit_count):
        create_deposit(holder, **terms)
    for _ in range(token_count):
        holder.withdraw(chain, 100_000)

    response = holder.get("/home")

    home = get_result(response)
    assert (len(home["deposits"]), len(home["activeTokens"])) == (deposit_count, token_count)
    assert len(response.content) <= MAX_HOME_BYTES
