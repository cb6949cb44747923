from functools import partial

import pytest

from cauce.partners.models import PartnerType
from tests.support.clients import call_concurrently, generate_key, get_refusal, get_result
from tests.support.factories import create_chain, create_partner_client, freeze_account

UNKNOWN_CODE = "0" * 12


@pytest.fixture
def token(holder, chain):
    return get_result(holder.withdraw(chain, 50_000))


def test_redemption_debits_the_holder(holder, chain, token):
    get_result(chain.redeem(token["code"]))

    assert holder.get_balances() == (250_000, 250_000)
    assert get_result(holder.get(f"/withdrawals/{token['id']}"))["status"] == "redeemed"


def test_cashier_and_holder_get_the_same_folio(holder, chain, token):
    redemption = get_result(chain.redeem(token["code"]))

    movement = holder.list_movements()[0]
    assert redemption == {"amountCents": 50_000, "folio": movement["folio"]}
    assert (movement["status"], movement["direction"]) == ("completed", "out")


def test_purchase_below_the_minimum_leaves_the_token_usable(chain, token):
    error = chain.redeem(token["code"], purchase_cents=4_999).json()

    assert error["code"] == "minimum_purchase_not_met"
    assert error["details"] == {"minPurchaseCents": 5_000}
    assert chain.redeem(token["code"], purchase_cents=5_000).status_code == 200


@pytest.mark.parametrize(
    ("seconds", "expected"), [(599, (200, None)), (600, (409, "token_expired"))]
)
def test_token_is_redeemable_for_ten_minutes(chain, token, clock, seconds, expected):
    clock.advance(seconds=seconds)

    assert get_refusal(chain.redeem(token["code"])) == expected


def test_redeemed_token_does_not_expire(server, holder, chain, token):
    chain.redeem(token["code"])
    server.clock.advance(minutes=10)
    server.finalize_holds()

    assert holder.list_movements()[0]["status"] == "completed"


def test_cancelled_token_is_refused(holder, chain, token):
    holder.cancel_token(token["id"])

    assert get_refusal(chain.redeem(token["code"])) == (409, "token_cancelled")


def test_token_of_a_frozen_account_is_refused(holder, chain, token):
    freeze_account(holder)

    assert get_refusal(chain.redeem(token["code"])) == (409, "account_frozen")


def test_another_chain_cannot_find_the_token(server, token):
    other_chain = create_chain(server, "Mini Luna")

    assert get_refusal(other_chain.redeem(token["code"])) == (404, "token_not_found")


def test_partner_of_another_type_is_refused(server, token):
    processor = create_partner_client(server, PartnerType.CARD, "Procesador")

    assert get_refusal(processor.redeem(token["code"])) == (403, "partner_not_allowed")


def test_concurrent_redemptions_have_one_winner(holder, chain, token):
    responses = call_concurrently([partial(chain.redeem, token["code"])] * 8)

    expected = [(200, None)] + [(409, "token_already_redeemed")] * 7
    assert sorted(map(get_refusal, responses)) == expected
    assert holder.get_balances() == (250_000, 250_000)


def test_redemption_racing_with_cancellation_has_one_winner(holder, chain, token):
    redemption, cancellation = call_concurrently(
        [partial(chain.redeem, token["code"]), partial(holder.cancel_token, token["id"])]
    )

    outcome = (redemption.status_code, cancellation.status_code, holder.get_balances())
    assert outcome in [(200, 409, (250_000, 250_000)), (409, 200, (300_000, 300_000))]


def test_redemption_racing_with_expiry_has_one_winner(server, holder, chain, token):
    def expire_token():
        server.clock.advance(minutes=10)
        server.finalize_holds()

    redemption, _ = call_concurrently([partial(chain.redeem, token["code"]), expire_token])

    outcome = (redemption.status_code, holder.get_balances())
    assert outcome in [(200, (250_000, 250_000)), (409, (300_000, 300_000))]


def test_sixty_unknown_codes_block_the_partner_for_the_minute(chain, token, clock):
    refusals = {get_refusal(chain.redeem(UNKNOWN_CODE)) for _ in range(60)}
    key = generate_key()

    assert refusals == {(404, "token_not_found")}
    assert get_refusal(chain.redeem(token["code"], key=key)) == (429, "rate_limited")
    clock.advance(minutes=1)
    assert chain.redeem(token["code"], key=key).status_code == 200
