"""The amount due, which always comes from the biller."""

from datetime import timedelta

from sqlalchemy import bindparam, select

from cauce.attempts import AttemptLimit
from cauce.bills.billers import identify_bill
from cauce.bills.gateway import Quote
from cauce.bills.models import bill_payments
from cauce.bills.schemas import AmountDue, Bill, RecentPayment
from cauce.database import Transaction
from cauce.ledger.models import MovementStatus, movements

DUPLICATE_WINDOW = timedelta(hours=24)
# A quote reveals what a reference owes, so one holder cannot enumerate references.
QUOTE_LIMIT = AttemptLimit("bill_quote", max_count=60, window=timedelta(hours=1))

# A pending payment counts at any age, since it may still be paid.
_SELECT_RECENT_PAYMENT = (
    select(
        bill_payments.c.movement_id,
        movements.c.amount_cents,
        movements.c.status,
        movements.c.created_at,
    )
    .join(movements, movements.c.id == bill_payments.c.movement_id)
    .where(
        bill_payments.c.account_id == bindparam("account_id"),
        bill_payments.c.biller_id == bindparam("biller_id"),
        bill_payments.c.reference == bindparam("reference"),
        (movements.c.status == MovementStatus.PENDING.value)
        | (movements.c.status == MovementStatus.COMPLETED.value)
        & (bill_payments.c.paid_at > bindparam("window_start")),
    )
    .order_by(bill_payments.c.movement_id.desc())
    .limit(1)
)


def authorize_quote(
    transaction: Transaction, account_id: str, biller_id: str, reference_text: str
) -> Bill:
    """Return the bill to ask the gateway about, and count the request."""
    bill = identify_bill(transaction, biller_id, reference_text)
    QUOTE_LIMIT.require_attempt(transaction, account_id)
    return bill


def build_amount_due(
    transaction: Transaction, account_id: str, bill: Bill, quote: Quote
) -> AmountDue:
    parameters = {
        "account_id": account_id,
        "biller_id": bill.biller.id,
        "reference": bill.reference,
        "window_start": transaction.now - DUPLICATE_WINDOW,
    }
    return AmountDue(
        biller=bill.biller,
        reference=bill.reference,
        amount_cents=quote.amount_cents,
        fee_cents=bill.biller.fee_cents,
        due_date=quote.due_date,
        recent_payment=transaction.find_model(RecentPayment, _SELECT_RECENT_PAYMENT, parameters),
    )
