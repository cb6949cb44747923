"""A history of any length, for measuring how the app scales."""

from datetime import timedelta

from cauce.database import Transaction
from cauce.ledger.accounts import lock_account
from cauce.ledger.models import MovementType
from cauce.ledger.postings import NewMovement, post_debit
from dev.server.history import HISTORY_DAY_COUNT, travel_to_time

PAYMENT = NewMovement(MovementType.STORE_PAYMENT, 100, "Abarrotes y Cremería La Guadalupana")


def create_long_history(transaction: Transaction, user_id: str, payment_count: int) -> None:
    """Debit one peso `payment_count` times, evenly over the sample history's period."""
    for index in range(payment_count):
        age = timedelta(days=HISTORY_DAY_COUNT - 1) * (index + 1) / payment_count
        past_transaction = travel_to_time(transaction, transaction.now - age)
        post_debit(past_transaction, lock_account(transaction, user_id), PAYMENT, "sample-store")
