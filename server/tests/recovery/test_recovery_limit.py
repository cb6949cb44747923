from functools import partial

import pytest

from tests.support.clients import call_concurrently, get_refusal, get_result
from tests.support.factories import credit_account
from tests.support.recovery import get_account_state, recover_account

ACCEPTED = (200, None)
OVER_LIMIT = (422, "recovery_limit_exceeded")


def spend_cash(holder, chain, amount_cents):
    get_result(chain.redeem(get_result(holder.withdraw(chain, amount_cents))["code"]))


def get_remaining_cents(holder):
    return get_account_state(holder)["recoveryLimit"]["remainingCents"]


def test_emailed_recovery_starts_the_limit(holder):
    expected = {"limitCents": 100_000, "remainingCents": 100_000, "endsAt": "2027-01-16T18:00:00Z"}

    assert recover_account(holder)["recoveryLimit"] == expected


@pytest.mark.parametrize(("amount_cents", "expected"), [(40_000, ACCEPTED), (40_001, OVER_LIMIT)])
def test_debits_total_at_most_a_thousand_pesos(holder, chain, amount_cents, expected):
    recover_account(holder)
    spend_cash(holder, chain, 60_000)

    assert get_refusal(holder.withdraw(chain, amount_cents)) == expected


def test_refusal_says_what_remains(holder, chain):
    recover_account(holder)
    holder.withdraw(chain, 60_000)

    assert holder.withdraw(chain, 50_000).json()["details"]["remainingCents"] == 40_000


def test_concurrent_debits_share_the_limit(holder, chain):
    recover_account(holder)

    responses = call_concurrently([partial(holder.withdraw, chain, 50_000)] * 5)

    assert sorted(map(get_refusal, responses)) == [ACCEPTED] * 2 + [OVER_LIMIT] * 3


def test_cancelled_and_expired_codes_do_not_count(clock, holder, chain):
    recover_account(holder)
    holder.cancel_token(get_result(holder.withdraw(chain, 30_000))["id"])
    holder.withdraw(chain, 30_000)

    clock.advance(minutes=10)

    assert get_remaining_cents(holder) == 100_000


def test_credits_and_earlier_debits_do_not_count(clock, holder, chain):
    spend_cash(holder, chain, 60_000)
    clock.advance(seconds=1)
    recover_account(holder)

    credit_account(holder, 5_000)

    assert get_remaining_cents(holder) == 100_000


@pytest.mark.parametrize(("seconds", "expected"), [(86_399, OVER_LIMIT), (86_400, ACCEPTED)])
def test_limit_lasts_24_hours(clock, holder, chain, seconds, expected):
    recover_account(holder)
    clock.advance(seconds=seconds)

    assert get_refusal(holder.withdraw(chain, 200_000)) == expected


def test_second_emailed_recovery_grants_no_new_allowance(clock, holder, chain):
    recover_account(holder)
    spend_cash(holder, chain, 100_000)
    clock.advance(minutes=1)

    recover_account(holder)

    assert get_remaining_cents(holder) == 0


def test_institution_code_lifts_the_limit(holder, chain):
    recover_account(holder, "email")

    recover_account(holder, "institution")

    assert get_refusal(holder.withdraw(chain, 200_000)) == ACCEPTED
