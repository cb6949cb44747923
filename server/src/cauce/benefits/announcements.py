"""Tells holders when a deposit becomes collectable."""

from sqlalchemy import bindparam, false, select, update

from cauce.benefits.models import DepositStatus, benefit_deposits
from cauce.database import Transaction
from cauce.notifications.models import NotificationType
from cauce.notifications.schemas import NotificationValues
from cauce.notifications.service import record_notification
from cauce.users.models import UserStatus, users

ANNOUNCEMENT_BATCH_SIZE = 200

_deposits = benefit_deposits.c
_LOCK_DUE_DEPOSITS = (
    select(benefit_deposits, users.c.id.label("user_id"))
    .outerjoin(
        users,
        (users.c.curp == _deposits.curp) & (users.c.status != UserStatus.DELETION_REQUESTED.value),
    )
    .where(_deposits.is_announced == false(), _deposits.available_at <= bindparam("now"))
    .limit(ANNOUNCEMENT_BATCH_SIZE)
    .with_for_update(of=benefit_deposits, skip_locked=True)
)
_MARK_ANNOUNCED = (
    update(benefit_deposits)
    .where(_deposits.id.in_(bindparam("deposit_ids", expanding=True)))
    .values(is_announced=True)
)


def announce_deposits(transaction: Transaction) -> int:
    """Process one batch and return its size. Whoever registers later sees the deposit on Home."""
    deposits = transaction.execute(_LOCK_DUE_DEPOSITS, {"now": transaction.now}).all()
    if not deposits:
        return 0
    collectable_deposits = [
        deposit
        for deposit in deposits
        if deposit.user_id is not None
        and deposit.status == DepositStatus.AVAILABLE
        and (deposit.expires_at is None or deposit.expires_at > transaction.now)
    ]
    # Appending to an inbox can wait for a transfer, which takes its holders in id order too.
    for deposit in sorted(collectable_deposits, key=lambda deposit: deposit.user_id):
        values = NotificationValues(
            amount_cents=deposit.amount_cents, counterparty=f"{deposit.program} {deposit.period}"
        )
        record_notification(
            transaction, deposit.user_id, NotificationType.DEPOSIT_AVAILABLE, values
        )
    transaction.execute(_MARK_ANNOUNCED, {"deposit_ids": [deposit.id for deposit in deposits]})
    return len(deposits)
