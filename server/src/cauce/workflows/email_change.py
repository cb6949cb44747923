"""Changes or verifies the address that recovery codes go to."""

from cauce.auth.alerts import send_alert
from cauce.auth.identities import Identity, update_identity
from cauce.auth.passwords import PasswordCheck, require_valid_password
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import require_not_frozen
from cauce.ledger.recovery_limit import is_limit_active
from cauce.notifications.models import NotificationType
from cauce.registration import verification
from cauce.registration.models import VerificationChannel
from cauce.registration.schemas import CodeDelivery
from cauce.users.schemas import User
from cauce.users.service import get_user
from cauce.workflows.access import lock_holder, revoke_mailbox_proofs


def request_email_change(
    transaction: Transaction, user_id: str, email: str, check: PasswordCheck | None
) -> CodeDelivery:
    """E-mail a code to `email`. Only the account's own address needs no password `check`."""
    identity = _lock_changeable_identity(transaction, user_id)
    if check is not None:
        require_valid_password(transaction, check)
    elif email != identity.email:
        raise DomainError(ErrorCode.PASSWORD_REQUIRED, "password is required to change the email")
    return verification.send_email_code(
        transaction, identity.curp, email, identity.language, VerificationChannel.NEW_EMAIL
    )


def confirm_email_change(transaction: Transaction, user_id: str, code: str) -> User:
    identity = _lock_changeable_identity(transaction, user_id)
    email = verification.verify_code(
        transaction, identity.curp, code, [VerificationChannel.NEW_EMAIL]
    )
    verification.delete_code(transaction, identity.curp, VerificationChannel.NEW_EMAIL)
    update_identity(transaction, user_id, email=email, verified_email=email)
    if email != identity.verified_email:
        revoke_mailbox_proofs(transaction, identity)
        send_alert(transaction, identity, NotificationType.EMAIL_CHANGED)
    return get_user(transaction, user_id)


def _lock_changeable_identity(transaction: Transaction, user_id: str) -> Identity:
    account, identity = lock_holder(transaction, user_id)
    require_not_frozen(account)
    if is_limit_active(transaction, account.limited_until):
        raise DomainError(
            ErrorCode.EMAIL_CHANGE_BLOCKED,
            "email cannot change during the limit after an e-mailed recovery",
            {"endsAt": account.limited_until},
        )
    return identity
