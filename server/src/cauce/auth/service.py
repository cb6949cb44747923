from datetime import timedelta

from cauce.auth import phones, sessions
from cauce.auth.alerts import send_alert
from cauce.auth.identities import lock_identity, update_identity
from cauce.auth.passwords import PasswordCheck, require_valid_password
from cauce.auth.pins import store_pin, verify_pin
from cauce.auth.schemas import LoginBody, LoginResult, RefreshResult
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.notifications.models import NotificationType
from cauce.users.service import get_user

FIRST_PIN_WINDOW = timedelta(minutes=5)


def sign_in(transaction: Transaction, check: PasswordCheck, body: LoginBody) -> LoginResult:
    identity = require_valid_password(transaction, check)
    user_id = identity.user_id
    device_hash = (
        phones.hash_device_id(transaction, user_id, body.device_id) if body.device_id else None
    )
    if device_hash is None or phones.claim_device(transaction, user_id, device_hash):
        send_alert(transaction, identity, NotificationType.NEW_SIGN_IN)
    access_token, refresh_token = sessions.create_session(
        transaction, user_id, device_hash, body.device_name
    )
    phones.end_excess_sessions(transaction, user_id)
    user = get_user(transaction, user_id)
    return LoginResult(access_token=access_token, refresh_token=refresh_token, user=user)


def refresh_session(transaction: Transaction, refresh_token: str, pin: str | None) -> RefreshResult:
    session = sessions.lock_session(transaction, refresh_token)
    if pin is not None:
        verify_pin(transaction, session, pin)
    access_token = sessions.renew_access_token(transaction, session)
    return RefreshResult(access_token=access_token, user=get_user(transaction, session.user_id))


def set_pin(
    transaction: Transaction, access_token: str, pin: str, check: PasswordCheck | None
) -> None:
    """Set the PIN. Only a first PIN, soon after sign-in, needs no password `check`."""
    identity = lock_identity(
        transaction, sessions.authenticate_holder(transaction, access_token).user_id
    )
    # Again under the lock: a recovery that held it has ended this session and erased the PIN.
    session = sessions.authenticate_holder(transaction, access_token)
    has_pin = get_user(transaction, session.user_id).has_pin
    if check is not None:
        require_valid_password(transaction, check)
    elif has_pin or transaction.now - session.signed_in_at > FIRST_PIN_WINDOW:
        raise DomainError(ErrorCode.PASSWORD_REQUIRED, "password is required to set this PIN")
    store_pin(transaction, session.user_id, pin)
    sessions.set_pin_failure_count(transaction, session, 0)
    if has_pin:
        send_alert(transaction, identity, NotificationType.PIN_CHANGED)


def change_password(
    transaction: Transaction, access_token: str, check: PasswordCheck, new_password_hash: str
) -> None:
    session = sessions.authenticate_holder(transaction, access_token)
    identity = require_valid_password(transaction, check)
    update_identity(transaction, identity.user_id, password_hash=new_password_hash)
    phones.end_other_sessions(transaction, identity.user_id, session.id)
    send_alert(transaction, identity, NotificationType.PASSWORD_CHANGED)
