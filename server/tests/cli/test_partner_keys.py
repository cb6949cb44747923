import json
from datetime import UTC, datetime

import pytest

from tests.support.clients import BearerClient, generate_key, get_refusal, get_result
from tests.support.counters import Till, pay_qr


@pytest.fixture
def rotate_key(server, chain, run_command):
    def run_rotation(*options):
        output = run_command("rotate-partner-key", chain.id, *options).stdout
        return BearerClient(server, json.loads(output)["apiKey"])

    return run_rotation


def is_authenticated(client):
    return client.get(f"/requests/{generate_key()}").status_code != 401


def test_listing_shows_revocation_and_no_key(chain, run_command):
    run_command("revoke-partner-key", chain.id)

    assert json.loads(run_command("list-partners").stdout) == {
        "id": chain.id,
        "type": "store",
        "name": "Abarrotes Sol",
        "isRevoked": True,
        "maxWithdrawCents": 400_000,
    }


def test_rotation_replaces_the_key_at_once(chain, rotate_key):
    new_client = rotate_key()

    assert (is_authenticated(chain), is_authenticated(new_client)) == (False, True)


def test_old_key_works_until_the_overlap_ends(chain, clock, rotate_key):
    rotate_key("--overlap-hours", "2")
    # Commands read the system clock.
    clock.time = datetime.now(UTC)

    clock.advance(hours=1)
    assert is_authenticated(chain)
    clock.advance(hours=1)
    assert not is_authenticated(chain)


def test_revocation_ends_both_keys_of_an_overlap(chain, clock, rotate_key, run_command):
    new_client = rotate_key("--overlap-hours", "2")
    clock.time = datetime.now(UTC)

    run_command("revoke-partner-key", chain.id)

    assert (is_authenticated(chain), is_authenticated(new_client)) == (False, False)


def test_rotation_restores_a_partner_but_not_its_revoked_key(chain, clock, rotate_key, run_command):
    run_command("revoke-partner-key", chain.id)
    clock.time = datetime.now(UTC)

    new_client = rotate_key("--overlap-hours", "2")

    assert (is_authenticated(chain), is_authenticated(new_client)) == (False, True)


def test_revoked_chain_takes_no_money_from_holders(holder, chain, run_command):
    qr_code = Till(chain).create_qr()

    run_command("revoke-partner-key", chain.id)

    assert get_result(holder.get("/chains"))["items"] == []
    assert get_refusal(holder.withdraw(chain, 10_000)) == (404, "chain_not_found")
    assert get_refusal(pay_qr(holder, qr_code, 10_000)) == (422, "merchant_not_participating")


@pytest.mark.parametrize("command", ["rotate-partner-key", "revoke-partner-key"])
def test_unknown_partner_is_reported(run_command, command):
    result = run_command(command, "unknown")

    assert (result.exit_code, result.stdout) == (1, "")
    assert "no partner has the id 'unknown'" in result.stderr
