"""Six months of a holder's movements, made by the real services at past instants."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import cycle

from cauce.benefits.service import collect_deposit, list_uncollected_deposits
from cauce.clock import get_day_start
from cauce.database import Transaction
from cauce.ledger.accounts import lock_account
from cauce.partners.models import PartnerType
from cauce.partners.schemas import Chain
from cauce.partners.service import AuthenticatedPartner, list_chains
from cauce.withdrawals.redemption import redeem_store_token
from cauce.withdrawals.service import cancel_token, get_token, issue_store_token
from dev.server.clock import FixedClock
from dev.server.schemas import NewDeposit

HISTORY_DAY_COUNT = 174
PENSION_PROGRAM = "Pensión para Personas Mayores"
FOOD_PROGRAM = "Apoyo Alimentario"
# A program pays every 62 days, so that no two payments fall in one two-month period.
BENEFITS_BY_DAYS_AGO = {
    **dict.fromkeys(range(HISTORY_DAY_COUNT, 0, -62), (PENSION_PROGRAM, 620_000)),
    **dict.fromkeys(range(130, 0, -62), (FOOD_PROGRAM, 190_000)),
}
WITHDRAWAL_DAYS_AGO = frozenset([*range(1, HISTORY_DAY_COUNT, 4), 2, 3, 35, 47, 96, 110, 152])
WITHDRAWAL_PESOS = (1_200, 200, 350, 500, 150, 800, 100, 300, 450, 250, 600, 120, 400)
CANCELLED_DAYS_AGO = frozenset([3, 77])
EXPIRED_DAYS_AGO = frozenset([9, 121])


def travel_to_time(transaction: Transaction, instant: datetime) -> Transaction:
    """Return the same database transaction with its clock stopped at `instant`."""
    return Transaction(
        transaction.connection, FixedClock(instant), transaction.keyring, transaction.settings
    )


def list_history_deposits(curp: str) -> list[NewDeposit]:
    return [
        NewDeposit(curp=curp, program=program, amount_cents=cents, available_in_days=-days_ago)
        for days_ago, (program, cents) in BENEFITS_BY_DAYS_AGO.items()
    ]


def collect_available_deposits(transaction: Transaction, user_id: str) -> None:
    for deposit in list_uncollected_deposits(transaction, user_id):
        if deposit.available_at <= transaction.now:
            collect_deposit(transaction, lock_account(transaction, user_id), deposit.id)


def create_history(transaction: Transaction, user_id: str, today: date) -> None:
    """Collect the deposits of `list_history_deposits` and withdraw most of the money.

    One transaction keeps the running worker from expiring a past token before its redemption.
    """
    withdrawals = _generate_withdrawals(list_chains(transaction).items)
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        morning = get_day_start(today - timedelta(days=days_ago)) + timedelta(hours=9)
        if days_ago in BENEFITS_BY_DAYS_AGO:
            collected_at = morning + timedelta(minutes=days_ago % 60)
            collect_available_deposits(travel_to_time(transaction, collected_at), user_id)
        if days_ago in WITHDRAWAL_DAYS_AGO:
            withdrawn_at = morning + timedelta(hours=1, minutes=days_ago * 137 % 600)
            past_transaction = travel_to_time(transaction, withdrawn_at)
            _create_withdrawal(past_transaction, user_id, days_ago, *next(withdrawals))


def _generate_withdrawals(chains: list[Chain]) -> Iterator[tuple[Chain, int]]:
    for chain, pesos in zip(cycle(chains), cycle(WITHDRAWAL_PESOS)):
        yield chain, min(pesos * 100, chain.max_withdraw_cents)


def _create_withdrawal(
    transaction: Transaction, user_id: str, days_ago: int, chain: Chain, amount_cents: int
) -> None:
    account = lock_account(transaction, user_id)
    token_id = issue_store_token(transaction, account, chain.id, amount_cents)
    if days_ago in CANCELLED_DAYS_AGO:
        cancel_token(transaction, user_id, token_id)
    elif days_ago not in EXPIRED_DAYS_AGO:
        partner = AuthenticatedPartner(chain.id, PartnerType.STORE)
        code = get_token(transaction, user_id, token_id).code
        redeem_store_token(transaction, partner, code, chain.min_purchase_cents)
