"""A payment holds the money, calls the gateway outside any transaction, and then settles."""

import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import bindparam, insert, select, update

from cauce.bills.gateway import BillerGateway, Paid, PaymentOrder
from cauce.bills.models import bill_payments
from cauce.bills.schemas import AmountDue, BillPaymentBody
from cauce.database import Database, Transaction
from cauce.errors import CauceError, DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account
from cauce.ledger.details import MovementDetails, update_details
from cauce.ledger.history import get_movement
from cauce.ledger.holds import capture_hold, create_hold, release_hold
from cauce.ledger.models import FailureReason, MovementStatus, MovementType, movements
from cauce.ledger.postings import NewMovement
from cauce.ledger.schemas import Movement
from cauce.notifications.models import NotificationType
from cauce.notifications.schemas import NotificationValues
from cauce.notifications.service import record_notification

# Longer than the gateway's timeout, so that the delay is also the lease of an attempt.
FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 600
RETRY_BATCH_SIZE = 20

logger = structlog.get_logger()

_IS_PAYMENT = bill_payments.c.movement_id == bindparam("payment_id")
_INSERT_PAYMENT = insert(bill_payments)
_UPDATE_PAYMENT = update(bill_payments).where(_IS_PAYMENT)
_SELECT_ACCOUNT_ID = select(bill_payments.c.account_id).where(_IS_PAYMENT)
_SELECT_PENDING_ORDER = (
    select(bill_payments, movements.c.amount_cents, movements.c.fee_cents, movements.c.counterparty)
    .join(movements, movements.c.id == bill_payments.c.movement_id)
    .where(_IS_PAYMENT, movements.c.status == MovementStatus.PENDING.value)
)
_LOCK_DUE_PAYMENTS = (
    select(bill_payments.c.movement_id, bill_payments.c.attempt_count)
    .where(bill_payments.c.next_attempt_at <= bindparam("now"))
    .order_by(bill_payments.c.next_attempt_at)
    .limit(RETRY_BATCH_SIZE)
    .with_for_update(skip_locked=True)
)


def require_payable(due: AmountDue, body: BillPaymentBody) -> None:
    """Check that the holder agreed to exactly what the biller quotes now."""
    if due.amount_cents == 0:
        raise DomainError(ErrorCode.BILL_NOTHING_DUE, "Biller reports no amount due")
    if body.amount_cents != due.amount_cents or body.fee_cents not in (None, due.fee_cents):
        raise DomainError(
            ErrorCode.BILL_AMOUNT_CHANGED,
            f"Expected amountCents {due.amount_cents} and feeCents {due.fee_cents}",
            {
                "amountCents": due.amount_cents,
                "feeCents": due.fee_cents,
                "totalCents": due.amount_cents + due.fee_cents,
            },
        )
    if due.recent_payment and not body.confirm_duplicate:
        raise DomainError(
            ErrorCode.DUPLICATE_BILL_PAYMENT,
            "Bill has a pending payment or one in the last 24 hours; set confirmDuplicate",
            due.recent_payment.model_dump(),
        )


def hold_payment(transaction: Transaction, account: LockedAccount, due: AmountDue) -> str:
    """Reserve the amount due and the fee, and return the pending movement's id."""
    details = MovementDetails(reference=due.reference)
    movement = NewMovement(
        MovementType.BILL_PAYMENT, due.amount_cents, due.biller.name, due.fee_cents, details
    )
    movement_id = create_hold(transaction, account, movement, expires_at=None)
    payment = {
        "movement_id": movement_id,
        "account_id": account.id,
        "biller_id": due.biller.id,
        "reference": due.reference,
        "attempt_count": 1,
        "next_attempt_at": transaction.now + timedelta(seconds=FIRST_RETRY_DELAY_SECONDS),
    }
    transaction.execute(_INSERT_PAYMENT, payment)
    return movement_id


async def send_payment(
    database: Database, gateway: BillerGateway, movement_id: str
) -> Movement | None:
    """Submit a pending payment, and return its movement if the gateway's reply settled it."""
    parameters = {"payment_id": movement_id}
    order = await database.run_read_transaction(
        Transaction.find_model, PaymentOrder, _SELECT_PENDING_ORDER, parameters
    )
    reply = await gateway.submit_payment(order) if order else None
    if reply is None:
        return None
    confirmation_number = reply.confirmation_number if isinstance(reply, Paid) else None
    return await database.run_write_transaction(settle_payment, movement_id, confirmation_number)


async def resend_payments(database: Database, gateway: BillerGateway) -> None:
    while movement_ids := await database.run_write_transaction(_lease_due_payments):
        await asyncio.gather(*(send_payment(database, gateway, item) for item in movement_ids))


def settle_payment(
    transaction: Transaction, movement_id: str, confirmation_number: str | None
) -> Movement:
    """Capture a payment that has a `confirmation_number`, and release one that has none.

    The first outcome stands: a request, a worker and the operator may all report one.
    """
    account_id = transaction.execute(_SELECT_ACCOUNT_ID, {"payment_id": movement_id}).scalar_one()
    account = lock_account(transaction, account_id)
    movement = get_movement(transaction, account.id, movement_id)
    if movement.status != MovementStatus.PENDING:
        if (movement.status == MovementStatus.FAILED) != (confirmation_number is None):
            logger.error("bill_outcome_conflict", movement_id=movement_id, status=movement.status)
        return movement

    if confirmation_number is not None:
        details = MovementDetails(confirmation_number=confirmation_number)
        update_details(transaction, movement_id, details)
    paid_cents = 0 if confirmation_number is None else movement.amount_cents
    end_payment_hold(transaction, account, movement_id, paid_cents)
    return get_movement(transaction, account.id, movement_id)


def end_payment_hold(
    transaction: Transaction, account: LockedAccount, movement_id: str, paid_cents: int
) -> None:
    """Capture or release a pending payment, and stop resending it. No bill is paid in part."""
    parameters = {"payment_id": movement_id}
    order = transaction.execute(_SELECT_PENDING_ORDER, parameters).one()
    if paid_cents == order.amount_cents:
        capture_hold(transaction, account, movement_id, paid_cents, f"biller:{order.biller_id}")
    elif paid_cents == 0:
        release_hold(transaction, account, movement_id, FailureReason.DECLINED)
        values = NotificationValues(
            movement_id=movement_id,
            amount_cents=order.amount_cents + order.fee_cents,
            counterparty=order.counterparty,
        )
        record_notification(transaction, account.id, NotificationType.BILL_DECLINED, values)
    else:
        raise CauceError(f"this bill settles for 0 or {order.amount_cents} cents, got {paid_cents}")
    settlement = {"next_attempt_at": None, "paid_at": transaction.now if paid_cents else None}
    transaction.execute(_UPDATE_PAYMENT, parameters | settlement)


def _lease_due_payments(transaction: Transaction) -> list[str]:
    """Schedule the next attempt before making this one, so that a crash loses no payment."""
    rows = transaction.execute(_LOCK_DUE_PAYMENTS, {"now": transaction.now}).all()
    for row in rows:
        delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**row.attempt_count
        delay = timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
        attempt = {
            "payment_id": row.movement_id,
            "attempt_count": row.attempt_count + 1,
            "next_attempt_at": transaction.now + delay,
        }
        transaction.execute(_UPDATE_PAYMENT, attempt)
    return [row.movement_id for row in rows]
