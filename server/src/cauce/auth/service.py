from datetime import timedelta

from cauce.auth import sessions
from cauce.auth.passwords import PasswordCheck, require_valid_password
from cauce.auth.pins import store_pin, verify_pin
from cauce.auth.schemas import LoginResult, RefreshResult
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.users.service import get_user

FIRST_PIN_WINDOW = timedelta(minutes=5)


def sign_in(transaction: Transaction, check: PasswordCheck) -> LoginResult:
    user_id = require_valid_password(transaction, check)
    access_token, refresh_token = sessions.create_session(transaction, user_id)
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
    session = sessions.authenticate_holder(transaction, access_token)
    is_recent_sign_in = transaction.now - session.signed_in_at <= FIRST_PIN_WINDOW
    if check is not None:
        require_valid_password(transaction, check)
    elif not is_recent_sign_in or get_user(transaction, session.user_id).has_pin:
        raise DomainError(ErrorCode.PASSWORD_REQUIRED, "password is required to set this PIN")
    store_pin(transaction, session.user_id, pin)
    sessions.set_pin_failure_count(transaction, session, 0)
