"""Tells a holder about each movement at the moment that it completes."""

from cauce.database import Transaction
from cauce.ledger.accounts import LockedAccount
from cauce.ledger.models import CREDIT_TYPES
from cauce.notifications.models import NotificationType
from cauce.notifications.schemas import NotificationValues
from cauce.notifications.service import record_notification


def notify_completion(
    transaction: Transaction,
    account: LockedAccount,
    movement_id: str,
    *,
    movement_type: str,
    total_cents: int,
    counterparty: str,
) -> None:
    values = NotificationValues(
        movement_id=movement_id,
        movement_type=movement_type,
        amount_cents=total_cents,
        counterparty=counterparty,
    )
    is_credit = movement_type in CREDIT_TYPES
    notification_type = NotificationType.CREDIT if is_credit else NotificationType.DEBIT
    record_notification(transaction, account.id, notification_type, values)
