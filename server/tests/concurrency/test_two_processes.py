"""Races between two server processes, which share only the database."""

from collections import Counter

import pytest
from sqlalchemy import update

from cauce.bills.models import bill_payments
from cauce.notifications.email import OutgoingEmail, enqueue_email
from cauce.outbox.models import outbox_messages
from tests.support.biller_gateway import DISCONNECT
from tests.support.bills import TOTAL_CENTS, create_biller, pay_bill
from tests.support.cards import (
    authorize_purchase,
    buy_gift_card,
    create_brand,
    create_processor,
    reveal_card,
    settle_purchase,
    stock_codes,
)
from tests.support.clients import WRONG_PIN, generate_key, get_refusal, get_result
from tests.support.factories import EMAIL, create_deposit, create_holder
from tests.support.processes import wait_until
from tests.support.transfers import get_recipient_token, list_notifications, send_to_token

SUCCESS = (200, None)

# One pytest worker runs them all, so the processes start once.
pytestmark = pytest.mark.xdist_group("two_processes")


def count_outcomes(responses):
    return Counter(map(get_refusal, responses))


def build_transfer(sender, recipient, amount_cents, **options):
    token = get_recipient_token(recipient)
    return sender, lambda client: send_to_token(client, token, amount_cents, **options)


def test_one_of_twenty_debits_of_the_whole_balance_succeeds(server, chain, race_requests):
    holder = create_holder(server, 50_000)
    withdrawal = (holder, lambda client: client.withdraw(chain, 50_000))
    transfer = build_transfer(holder, create_holder(server), 50_000)

    responses = race_requests([withdrawal] * 10 + [transfer] * 10)

    assert count_outcomes(responses) == {SUCCESS: 1, (422, "insufficient_funds"): 19}
    assert holder.get_balances()[1] == 0


def test_opposing_transfers_complete_without_deadlock(server, processes, race_requests):
    first, second = create_holder(server, 10_000), create_holder(server, 10_000)
    transfers = [build_transfer(first, second, 100), build_transfer(second, first, 300)]

    responses = race_requests(transfers * 5 + transfers[::-1] * 5)

    assert count_outcomes(responses) == {SUCCESS: 20}
    assert [first.get_balances()[0], second.get_balances()[0]] == [12_000, 8_000]
    assert not any("write_conflict" in process.read_logs() for process in processes)


def test_transfers_stop_at_the_daily_limit(server, race_requests):
    sender = create_holder(server, 5_000_000)
    transfers = [build_transfer(sender, create_holder(server), 300_000) for _ in range(10)]

    responses = race_requests(transfers)

    assert count_outcomes(responses) == {SUCCESS: 3, (422, "daily_limit_exceeded"): 7}


def test_one_idempotency_key_posts_one_movement(server, holder, race_requests):
    transfer = build_transfer(holder, create_holder(server), 10_000, key=generate_key())

    responses = race_requests([transfer] * 10)

    assert len({get_result(response)["id"] for response in responses}) == 1
    assert holder.get_balances() == (290_000, 290_000)


def test_request_and_its_cancellation_agree(server, holder, race_requests):
    recipient = create_holder(server)

    def race_cancellation(key):
        transfer = build_transfer(holder, recipient, 100, key=key)
        cancellation = (holder, lambda client: client.post(f"/requests/{key}/cancel"))
        response, outcome = race_requests([transfer, cancellation])
        return get_refusal(response), get_result(outcome)["status"]

    outcomes = Counter(race_cancellation(generate_key()) for _ in range(10))

    assert set(outcomes) <= {(SUCCESS, "completed"), ((409, "request_cancelled"), "cancelled")}
    assert recipient.get_balances()[0] == 100 * outcomes[SUCCESS, "completed"]


def test_token_is_either_redeemed_or_cancelled(holder, chain, race_requests):
    def race_cancellation(token):
        redemption = (chain, lambda client: client.redeem(token["code"]))
        cancellation = (holder, lambda client: client.cancel_token(token["id"]))
        return tuple(map(get_refusal, race_requests([redemption, cancellation])))

    outcomes = Counter(
        race_cancellation(get_result(holder.withdraw(chain, 10_000))) for _ in range(10)
    )

    redeemed = (SUCCESS, (409, "token_already_redeemed"))
    assert set(outcomes) <= {redeemed, ((409, "token_cancelled"), SUCCESS)}
    assert set(holder.get_balances()) == {300_000 - 10_000 * outcomes[redeemed]}


def test_deposit_is_collected_once(holder, race_requests):
    deposit_id = create_deposit(holder)

    responses = race_requests([(holder, lambda client: client.collect(deposit_id))] * 10)

    assert count_outcomes(responses) == {SUCCESS: 1, (409, "deposit_already_collected"): 9}


def test_last_gift_code_is_sold_once(server, race_requests):
    create_brand(server)
    stock_codes(server, ["PXL-0001"])
    buyers = [create_holder(server, 10_000) for _ in range(10)]

    responses = race_requests([(buyer, buy_gift_card) for buyer in buyers])

    assert count_outcomes(responses) == {SUCCESS: 1, (409, "gift_card_sold_out"): 9}
    assert sum(buyer.get_balances()[0] for buyer in buyers) == 90_000


def test_refunds_total_at_most_the_capture(server, holder, race_requests):
    processor = create_processor(server)
    purchase_id = get_result(authorize_purchase(processor, reveal_card(holder), 20_000))["id"]
    get_result(settle_purchase(processor, purchase_id, "capture", 20_000))
    refund = (processor, lambda client: settle_purchase(client, purchase_id, "refund", 8_000))

    responses = race_requests([refund] * 10)

    assert count_outcomes(responses) == {SUCCESS: 2, (422, "refund_exceeds_capture"): 8}


def test_session_gets_five_pin_guesses(holder, chain, race_requests):
    guess = (holder, lambda client: client.withdraw(chain, 100, pin=WRONG_PIN))

    responses = race_requests([guess] * 12)

    assert count_outcomes(responses) == {(403, "invalid_pin"): 5, (401, "invalid_token"): 7}


def test_each_outbox_message_is_delivered_once(server, smtp_sink):
    subjects = [f"Aviso {number:02}" for number in range(60)]

    with server.database.begin_write() as transaction:
        for subject in subjects:
            enqueue_email(transaction, OutgoingEmail(recipient=EMAIL, subject=subject, body=""))

    wait_until(lambda: not server.fetch_rows(outbox_messages))
    assert sorted(message["Subject"] for message in smtp_sink.messages.queue) == subjects


def test_each_pending_bill_is_resent_by_one_worker_and_debited_once(server, holder, gateway):
    create_biller(server)
    gateway.payment_fault = DISCONNECT
    for _ in range(8):
        get_result(pay_bill(holder, confirmDuplicate=True))

    gateway.payment_fault = None
    server.execute(update(bill_payments).values(next_attempt_at=server.clock.now()))

    wait_until(lambda: holder.get_balances()[0] == holder.get_balances()[1])
    assert holder.get_balances()[0] == 300_000 - 8 * TOTAL_CENTS
    leased_count = sum(row.attempt_count for row in server.fetch_rows(bill_payments))
    assert gateway.count_payment_requests() <= leased_count


def test_each_deposit_is_announced_once(server):
    holder = create_holder(server)

    for _ in range(10):
        create_deposit(holder)

    wait_until(lambda: len(list_notifications(holder)) >= 10)
    assert len(list_notifications(holder)) == 10
