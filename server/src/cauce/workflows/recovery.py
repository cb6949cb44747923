"""The way back into an account: CURP, verification code, new password."""

from dataclasses import replace

from cauce.auth.alerts import send_alert
from cauce.auth.identities import Identity, update_identity
from cauce.auth.passwords import PASSWORD_LIMIT
from cauce.auth.recovery_tokens import (
    RecoveryGrant,
    create_recovery_token,
    get_recovery_grant,
    store_recovery_token,
)
from cauce.auth.schemas import NewPassword
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount
from cauce.ledger.models import AccountStatus
from cauce.ledger.recovery_limit import (
    AccountState,
    get_account_state,
    lift_recovery_limit,
    start_recovery_limit,
)
from cauce.notifications.models import NotificationType
from cauce.registration import verification
from cauce.registration.schemas import CodeDelivery, EmailStatus
from cauce.schemas import ApiModel, Language, OpaqueToken
from cauce.users.models import UserStatus
from cauce.workflows.access import lock_holder, lock_holder_by_curp, revoke_access


class RecoveryVerification(ApiModel):
    recovery_token: str
    username: str


class RecoveryBody(ApiModel):
    recovery_token: OpaqueToken
    password: NewPassword


def request_code(transaction: Transaction, curp: str, language: Language) -> CodeDelivery:
    account, identity = lock_holder_by_curp(transaction, curp)
    # One answer for both cases, so that a stranger does not learn that the account is frozen.
    if identity.verified_email is None or account.status == AccountStatus.FROZEN:
        return CodeDelivery(masked_email=None, email_status=EmailStatus.UNAVAILABLE)
    return verification.send_email_code(transaction, curp, identity.verified_email, language)


def verify_identity(transaction: Transaction, curp: str, code: str) -> RecoveryVerification:
    _, identity = lock_holder_by_curp(transaction, curp)
    is_emailed = verification.verify_code(transaction, curp, code) is not None
    token = create_recovery_token(transaction, RecoveryGrant(identity.user_id, is_emailed))
    return RecoveryVerification(recovery_token=token, username=identity.username)


def recover_account(
    transaction: Transaction, body: RecoveryBody, password_hash: str
) -> AccountState:
    """Set the password. A repeat with the same token and password changes nothing."""
    token = body.recovery_token
    account, identity = lock_holder(transaction, get_recovery_grant(transaction, token).user_id)
    # Again under the lock: a freeze or another recovery may have revoked the token.
    grant = get_recovery_grant(transaction, token)
    request_hash = transaction.keyring.compute_hash("recovery", token, body.password)
    if grant.request_hash is None:
        _replace_credentials(transaction, account, identity, password_hash)
        if grant.is_emailed:
            start_recovery_limit(transaction, account.id)
        else:
            lift_recovery_limit(transaction, account.id)
            verification.delete_codes(transaction, identity.curp)
        store_recovery_token(transaction, token, replace(grant, request_hash=request_hash))
    elif grant.request_hash != request_hash:
        raise DomainError(ErrorCode.INVALID_RECOVERY_TOKEN, "recoveryToken is already used")
    return get_account_state(transaction, account.id)


def _replace_credentials(
    transaction: Transaction, account: LockedAccount, identity: Identity, password_hash: str
) -> None:
    # A thief may know the PIN, so the holder creates another after signing in.
    update_identity(transaction, account.id, password_hash=password_hash, pin_hash=None)
    # Only an erased account has no password. A pending deletion is the holder's to cancel.
    if identity.password_hash is None:
        update_identity(transaction, account.id, status=UserStatus.ACTIVE)
    PASSWORD_LIMIT.clear_attempts(transaction, identity.username)
    revoke_access(transaction, account, identity)
    send_alert(transaction, identity, NotificationType.ACCOUNT_RECOVERED)
