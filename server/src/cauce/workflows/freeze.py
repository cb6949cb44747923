"""Support's way to stop all debits of an account."""

from sqlalchemy import bindparam, update

from cauce.auth.alerts import send_alert
from cauce.database import Transaction
from cauce.ledger.models import AccountStatus, accounts
from cauce.notifications.models import NotificationType
from cauce.workflows.access import lock_holder_by_curp, revoke_access

_UPDATE_ACCOUNT = update(accounts).where(accounts.c.id == bindparam("account_id"))


def freeze_account(transaction: Transaction, curp: str) -> None:
    """Freeze the account. A repeat ends the sessions that started since."""
    account, identity = lock_holder_by_curp(transaction, curp)
    revoke_access(transaction, account, identity)
    if account.status != AccountStatus.FROZEN:
        _set_status(transaction, account.id, AccountStatus.FROZEN)
        send_alert(transaction, identity, NotificationType.ACCOUNT_FROZEN)


def unfreeze_account(transaction: Transaction, curp: str) -> None:
    account, identity = lock_holder_by_curp(transaction, curp)
    if account.status == AccountStatus.FROZEN:
        _set_status(transaction, account.id, AccountStatus.ACTIVE)
        send_alert(transaction, identity, NotificationType.ACCOUNT_UNFROZEN)


def _set_status(transaction: Transaction, account_id: str, status: AccountStatus) -> None:
    transaction.execute(_UPDATE_ACCOUNT, {"account_id": account_id, "status": status})
