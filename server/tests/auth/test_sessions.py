from unittest.mock import ANY

import pytest

from cauce.auth.models import sessions
from tests.support.clients import BearerClient, get_refusal, get_result
from tests.support.registration import sign_in

INVALID_TOKEN = (401, "invalid_token")
SESSION_ENDED = (401, "session_ended")


def sign_out(holder):
    return holder.server.client.post("/logout", json={"refreshToken": holder.refresh_token})


def test_me_returns_the_user(holder):
    assert get_result(holder.get("/me")) == {
        "id": holder.id,
        "curp": holder.curp,
        "fullName": "María López Pérez",
        "givenName": "María",
        "birthDate": "1955-01-01",
        "email": "maria@example.com",
        "verifiedEmail": "maria@example.com",
        "username": holder.username,
        "status": "active",
        "hasPin": True,
        "alias": ANY,
        "radarVisible": False,
        "createdAt": "2027-01-15T18:00:00Z",
    }


@pytest.mark.parametrize(("seconds", "expected"), [(599, (200, None)), (600, INVALID_TOKEN)])
def test_access_token_lasts_ten_minutes(server, clock, holder, seconds, expected):
    clock.advance(seconds=seconds)

    assert get_refusal(BearerClient(server, holder.token).get("/me")) == expected


def test_refresh_replaces_the_access_token(server, holder):
    access_token = get_result(holder.refresh())["accessToken"]

    assert BearerClient(server, access_token).get("/me").status_code == 200
    assert get_refusal(holder.get("/me")) == INVALID_TOKEN


def test_refresh_token_is_not_an_access_token(server, holder):
    assert get_refusal(BearerClient(server, holder.refresh_token).get("/me")) == INVALID_TOKEN


def test_session_ends_after_ninety_idle_days(clock, holder):
    clock.advance(days=90)

    assert get_refusal(holder.refresh()) == SESSION_ENDED


def test_refresh_restarts_the_idle_timeout(clock, holder):
    clock.advance(days=89)
    holder.refresh()
    clock.advance(days=89)

    assert holder.refresh().status_code == 200


def test_sign_out_revokes_both_tokens(holder):
    sign_out(holder)

    assert get_refusal(holder.get("/me")) == INVALID_TOKEN
    assert get_refusal(holder.refresh()) == SESSION_ENDED


def test_sign_out_can_be_repeated(holder):
    assert [sign_out(holder).status_code, sign_out(holder).status_code] == [204, 204]


def test_sign_out_leaves_other_phones_signed_in(server, holder):
    other_token = get_result(sign_in(server, holder.username))["accessToken"]

    sign_out(holder)

    assert BearerClient(server, other_token).get("/me").status_code == 200


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (90, 0)])
def test_worker_deletes_only_expired_sessions(server, clock, holder, days, expected_count):
    clock.advance(days=days)

    server.delete_expired_rows()

    assert len(server.fetch_rows(sessions)) == expected_count
