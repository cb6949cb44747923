"""What both recovery and freezing take from whoever has the holder's phone."""

from functools import partial

import pytest

from cauce.partners.models import PartnerType
from tests.support.clients import (
    PASSWORD,
    PIN,
    BearerClient,
    call_concurrently,
    generate_key,
    get_refusal,
    get_result,
)
from tests.support.factories import create_holder, create_partner_client
from tests.support.recovery import (
    freeze_account,
    recover_account,
    request_recovery_token,
    set_password,
    sign_in_again,
    unfreeze_account,
)


def freeze_and_unfreeze(holder):
    freeze_account(holder)
    unfreeze_account(holder)
    sign_in_again(holder)


@pytest.fixture(params=[recover_account, freeze_and_unfreeze])
def revoke_access(request):
    return request.param


@pytest.fixture
def atm(server):
    return create_partner_client(server, PartnerType.ATM, "Cajeros Sol")


def place_atm_order(holder, atm):
    session_id = get_result(atm.post("/partner/atm/sessions", {"location": "Centro"}))["id"]
    order = {"channel": "atm", "atmSessionId": session_id, "amountCents": 50_000, "pin": PIN}
    get_result(holder.post("/withdrawals", order, generate_key()))
    return f"/partner/atm/sessions/{session_id}"


def test_sessions_end(server, holder, revoke_access):
    thief, refresh_token = BearerClient(server, holder.token), holder.refresh_token

    revoke_access(holder)

    assert get_refusal(thief.get("/me")) == (401, "invalid_token")
    assert get_refusal(holder.refresh(refreshToken=refresh_token)) == (401, "session_ended")


def test_issued_code_is_cancelled(holder, chain, revoke_access):
    code = get_result(holder.withdraw(chain, 50_000))["code"]

    revoke_access(holder)

    assert get_refusal(chain.redeem(code)) == (409, "token_cancelled")
    assert holder.get_balances() == (300_000, 300_000)


def test_other_holders_keep_their_sessions_and_codes(server, holder, chain, revoke_access):
    other_holder = create_holder(server, balance_cents=50_000)
    other_holder.withdraw(chain, 50_000)

    revoke_access(holder)

    assert other_holder.get_balances() == (50_000, 0)


def test_atm_order_not_yet_taken_is_cancelled(holder, atm, revoke_access):
    place_atm_order(holder, atm)

    revoke_access(holder)

    assert holder.get_balances() == (300_000, 300_000)


def test_atm_order_already_taken_is_still_debited(holder, atm, revoke_access):
    session_path = place_atm_order(holder, atm)
    get_result(atm.post(f"{session_path}/take", key=generate_key()))

    revoke_access(holder)

    get_result(atm.post(f"{session_path}/report", {"dispensedCents": 50_000}, generate_key()))
    assert holder.get_balances() == (250_000, 250_000)


def test_revealed_cvv_stops_working(server, holder, revoke_access):
    processor = create_partner_client(server, PartnerType.CARD, "Procesador")
    card = get_result(holder.post("/card/reveal", {"pin": PIN}))
    purchase = {name: card[name] for name in ("pan", "expiry", "cvv")}
    purchase |= {"amountCents": 1_000, "merchantName": "Tienda"}

    revoke_access(holder)

    response = processor.post("/partner/card/authorizations", purchase, generate_key())
    assert get_refusal(response)[1] == "invalid_cvv"


def test_redemption_racing_with_recovery_has_one_winner(holder, chain):
    code = get_result(holder.withdraw(chain, 50_000))["code"]
    token = request_recovery_token(holder)

    redemption, recovery = call_concurrently(
        [partial(chain.redeem, code), partial(set_password, holder, token, PASSWORD)]
    )

    get_result(recovery)
    sign_in_again(holder)
    expected_cents = 250_000 if redemption.is_success else 300_000
    assert holder.get_balances() == (expected_cents, expected_cents)
