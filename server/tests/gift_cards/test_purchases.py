from collections import Counter
from functools import partial

import pytest
from sqlalchemy import delete, update

from cauce.disputes.resolution import DISPUTE_ACCOUNT
from cauce.gift_cards.models import gift_card_brands, gift_codes
from cauce.gift_cards.reconciliation import GIFT_CARD_CHECKS
from cauce.ledger.accounts import lock_account
from cauce.ledger.reconciliation import find_violations
from cauce.ledger.refunds import refund_movement
from tests.support.cards import buy_gift_card, create_brand, reveal_gift_code, stock_codes
from tests.support.clients import (
    WRONG_PIN,
    call_concurrently,
    generate_key,
    get_refusal,
    get_result,
)
from tests.support.factories import create_holder, freeze_account

CODE = "PXL-7q2M-0004"


@pytest.fixture(autouse=True)
def stock_one_code(server):
    create_brand(server)
    stock_codes(server, [CODE])


@pytest.fixture
def gift_card(holder):
    return get_result(buy_gift_card(holder))


def get_stock(holder):
    (brand,) = get_result(holder.get("/giftcards/brands"))["items"]
    return {item["denominationCents"]: item["isInStock"] for item in brand["denominations"]}


def refund_gift_card(holder, gift_card, amount_cents=None):
    with holder.server.database.begin_write() as transaction:
        account = lock_account(transaction, holder.id)
        refund_movement(transaction, account, gift_card["id"], amount_cents, DISPUTE_ACCOUNT)


def test_catalogue_marks_each_denomination_by_its_stock(holder):
    assert get_stock(holder) == {10_000: True, 150_000: False}


def test_selling_the_last_code_sells_out_its_denomination(holder, gift_card):
    assert get_stock(holder)[10_000] is False


def test_catalogue_omits_a_retired_brand(server, holder):
    server.execute(update(gift_card_brands).values(is_active=False))

    assert get_result(holder.get("/giftcards/brands"))["items"] == []


def test_purchase_debits_the_denomination(holder, gift_card):
    movement = get_result(holder.get(f"/movements/{gift_card['movementId']}"))

    assert (movement["type"], movement["status"]) == ("giftCard", "completed")
    assert holder.get_balances() == (290_000, 290_000)


def test_reveal_returns_the_code_as_it_was_stocked(holder, gift_card):
    assert get_result(reveal_gift_code(holder, gift_card["id"])) == {"redemptionCode": CODE}


def test_only_the_reveal_returns_the_code(holder, gift_card):
    paths = ["/giftcards", f"/giftcards/{gift_card['id']}", "/movements", "/notifications"]

    assert CODE not in str([gift_card, *(get_result(holder.get(path)) for path in paths)])


@pytest.mark.parametrize(
    ("options", "expected_code"),
    [
        ({"denomination_cents": 150_000}, "gift_card_sold_out"),
        ({"denomination_cents": 9_999}, "gift_card_not_offered"),
        ({"brand_id": "unknown"}, "gift_card_not_offered"),
        ({"pin": WRONG_PIN}, "invalid_pin"),
    ],
)
def test_refused_purchase_moves_no_money(holder, options, expected_code):
    assert get_refusal(buy_gift_card(holder, **options))[1] == expected_code
    assert holder.get_balances() == (300_000, 300_000)
    assert holder.list_movements(type="giftCard") == []


def test_buyer_without_funds_takes_no_code(server):
    holder = create_holder(server, 9_999)

    assert get_refusal(buy_gift_card(holder)) == (422, "insufficient_funds")
    assert get_stock(holder)[10_000] is True


def test_retired_brand_is_not_sold(server, holder):
    server.execute(update(gift_card_brands).values(is_active=False))

    assert get_refusal(buy_gift_card(holder)) == (404, "gift_card_not_offered")


def test_card_of_a_retired_brand_stays_available(server, holder, gift_card):
    server.execute(update(gift_card_brands).values(is_active=False))

    assert reveal_gift_code(holder, gift_card["id"]).status_code == 200


def test_replay_returns_the_same_card(holder):
    purchase = partial(buy_gift_card, holder, key=generate_key())

    assert get_result(purchase()) == get_result(purchase())


def test_concurrent_buyers_never_share_a_code(server):
    stock_codes(server, ["PXL-0002", "PXL-0003"])
    holders = [create_holder(server, 10_000) for _ in range(10)]

    responses = call_concurrently([partial(buy_gift_card, holder) for holder in holders])

    sold_codes = [
        get_result(reveal_gift_code(holder, response.json()["id"]))["redemptionCode"]
        for holder, response in zip(holders, responses, strict=True)
        if response.is_success
    ]
    assert sorted(sold_codes) == ["PXL-0002", "PXL-0003", CODE]
    assert Counter(holder.get_balances()[0] for holder in holders) == {0: 3, 10_000: 7}


def test_reveal_needs_the_pin(holder, gift_card):
    assert get_refusal(reveal_gift_code(holder, gift_card["id"], WRONG_PIN)) == (403, "invalid_pin")


def test_frozen_account_reveals_no_code(holder, gift_card):
    freeze_account(holder)

    assert get_refusal(reveal_gift_code(holder, gift_card["id"])) == (409, "account_frozen")


@pytest.mark.parametrize(
    ("refund_cents", "expected_refusal"),
    [(9_999, (200, None)), (10_000, (409, "gift_card_refunded"))],
)
def test_only_a_full_refund_ends_the_reveal(holder, gift_card, refund_cents, expected_refusal):
    refund_gift_card(holder, gift_card, refund_cents)

    assert get_refusal(reveal_gift_code(holder, gift_card["id"])) == expected_refusal


def test_list_omits_a_refunded_card(holder, gift_card):
    refund_gift_card(holder, gift_card)

    assert get_result(holder.get("/giftcards"))["items"] == []


def test_refunded_code_is_not_sold_again(holder, gift_card):
    refund_gift_card(holder, gift_card)

    assert get_refusal(buy_gift_card(holder)) == (409, "gift_card_sold_out")


def test_another_holder_cannot_reveal_the_code(server, gift_card):
    response = reveal_gift_code(create_holder(server), gift_card["id"])

    assert get_refusal(response) == (404, "not_found")


def test_list_omits_the_cards_of_other_holders(server, gift_card):
    assert get_result(create_holder(server).get("/giftcards"))["items"] == []


def test_pages_list_each_card_once_newest_first(server, holder):
    stock_codes(server, [f"PXL-{index:04}" for index in range(20)])
    ids = [get_result(buy_gift_card(holder))["id"] for _ in range(21)]

    first_page = get_result(holder.get("/giftcards"))
    last_page = get_result(holder.get("/giftcards", cursor=first_page["nextCursor"]))

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == ids[::-1]
    assert last_page["nextCursor"] is None


def test_reconciliation_finds_a_purchase_without_its_code(server, holder, gift_card):
    server.execute(delete(gift_codes))

    with server.database.begin_read() as transaction:
        violations = list(find_violations(transaction, GIFT_CARD_CHECKS))

    assert violations == [
        f"account {holder.id}: movement {gift_card['id']} paid 10000 cents for a gift code worth 0"
    ]
