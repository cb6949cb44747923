"""A sample holder's saved references and past bill payments."""

from datetime import date, timedelta

from cauce.bills.billers import identify_bill
from cauce.bills.gateway import Quote
from cauce.bills.payments import hold_payment, settle_payment
from cauce.bills.quotes import build_amount_due
from cauce.bills.saved_references import save_reference
from cauce.bills.schemas import SavedReferenceBody
from cauce.clock import get_day_start
from cauce.crypto import generate_digits
from cauce.database import Transaction
from cauce.ledger.accounts import lock_account
from dev.server.history import travel_to_time

ELECTRICITY = SavedReferenceBody(biller_id="cfe", reference="012345678901", alias="Luz de casa")
WATER = SavedReferenceBody(biller_id="agua-del-valle", reference="10482276", alias="Agua")
PAYMENTS_BY_DAYS_AGO = {64: (ELECTRICITY, 24_300), 19: (WATER, 14_850), 4: (ELECTRICITY, 26_700)}


def create_bill_history(transaction: Transaction, user_id: str, today: date) -> None:
    for saved in (ELECTRICITY, WATER):
        save_reference(transaction, user_id, saved)
    for days_ago, (saved, amount_cents) in PAYMENTS_BY_DAYS_AGO.items():
        paid_at = get_day_start(today - timedelta(days=days_ago)) + timedelta(hours=18, minutes=5)
        _pay_bill(travel_to_time(transaction, paid_at), user_id, saved, amount_cents)


def _pay_bill(
    transaction: Transaction, user_id: str, saved: SavedReferenceBody, amount_cents: int
) -> None:
    account = lock_account(transaction, user_id)
    bill = identify_bill(transaction, saved.biller_id, saved.reference)
    quote = Quote(status="found", amount_cents=amount_cents)
    due = build_amount_due(transaction, user_id, bill, quote)
    movement_id = hold_payment(transaction, account, due)
    settle_payment(transaction, movement_id, confirmation_number=generate_digits(9))
