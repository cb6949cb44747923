import asyncio
from collections import Counter
from contextlib import closing
from functools import partial

import pytest

from cauce.auth.passwords import check_password, compute_password_hash, require_valid_password
from cauce.errors import DomainError
from cauce.users.models import users
from tests.support.clients import PASSWORD, call_concurrently, get_refusal, get_result
from tests.support.factories import create_holder
from tests.support.registration import sign_in
from tests.support.server import Server

INVALID = (401, "invalid_credentials")
LOCKED = (423, "account_locked")


def fail_sign_in(server, username, failure_count):
    return [sign_in(server, username, "incorrecta 1") for _ in range(failure_count)]


def test_username_ignores_case_and_surrounding_spaces(server):
    create_holder(server, username="maria123")

    assert get_result(sign_in(server, "Maria123 "))["user"]["username"] == "maria123"


def test_password_is_not_trimmed(server, holder):
    assert get_refusal(sign_in(server, holder.username, PASSWORD + " ")) == INVALID


def test_password_matches_whether_or_not_its_accents_are_composed(server, holder):
    server.execute(users.update().values(password_hash=compute_password_hash("contraseña1")))

    assert sign_in(server, holder.username, "contrasen\u0303a1").status_code == 200


def test_password_is_stored_as_argon2id(server, holder):
    assert server.fetch_rows(users)[0].password_hash.startswith("$argon2id$v=19$m=19456,t=2,")


def test_fifth_failure_locks_for_fifteen_minutes(server, holder):
    responses = fail_sign_in(server, holder.username, 5)

    assert list(map(get_refusal, responses)) == [INVALID] * 4 + [LOCKED]
    assert responses[-1].json()["details"] == {"lockedUntil": "2027-01-15T18:15:00Z"}


def test_unknown_username_gets_the_same_answers_as_a_wrong_password(server, holder):
    known_responses = fail_sign_in(server, holder.username, 6)
    unknown_responses = fail_sign_in(server, "nobody", 6)

    assert [response.json() for response in unknown_responses] == [
        response.json() for response in known_responses
    ]


def test_lock_refuses_the_right_password_until_its_deadline(server, clock, holder):
    fail_sign_in(server, holder.username, 5)

    clock.advance(seconds=899)
    assert get_refusal(sign_in(server, holder.username)) == LOCKED
    clock.advance(seconds=1)
    assert sign_in(server, holder.username).status_code == 200


def test_lock_survives_a_restart(server, settings, holder):
    fail_sign_in(server, holder.username, 5)

    with closing(Server(settings)) as restarted_server:
        assert get_refusal(sign_in(restarted_server, holder.username)) == LOCKED


def test_lock_runs_from_the_fifth_failure(server, clock, holder):
    fail_sign_in(server, holder.username, 4)
    clock.advance(hours=1)

    (response,) = fail_sign_in(server, holder.username, 1)

    assert response.json()["details"] == {"lockedUntil": "2027-01-15T19:15:00Z"}


def test_success_resets_the_failure_count(server, holder):
    fail_sign_in(server, holder.username, 4)
    assert sign_in(server, holder.username).status_code == 200

    assert get_refusal(fail_sign_in(server, holder.username, 1)[0]) == INVALID


def test_lock_ends_no_session(server, holder):
    fail_sign_in(server, holder.username, 5)

    assert holder.get("/me").status_code == 200


def test_concurrent_guesses_get_five_attempts(server, holder):
    responses = call_concurrently([partial(sign_in, server, holder.username, "incorrecta")] * 12)

    assert Counter(map(get_refusal, responses)) == {INVALID: 4, LOCKED: 8}


def test_right_guess_hashed_before_the_lock_is_refused_after_it(server, database, holder):
    check = asyncio.run(check_password(database, holder.username, PASSWORD))
    fail_sign_in(server, holder.username, 5)

    with pytest.raises(DomainError, match="locked"):
        asyncio.run(database.run_write_transaction(require_valid_password, check))


def test_password_replaced_while_it_was_hashed_is_refused(server, database, holder):
    check = asyncio.run(check_password(database, holder.username, PASSWORD))
    server.execute(users.update().values(password_hash=compute_password_hash("otra clave 1")))

    with pytest.raises(DomainError, match="incorrect"):
        asyncio.run(database.run_write_transaction(require_valid_password, check))
