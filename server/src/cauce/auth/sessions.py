"""Sessions and their bearer tokens, which are stored only as hashes."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, insert, select, update

from cauce.auth.models import sessions
from cauce.crypto import generate_id, generate_token, hash_token
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode

ACCESS_TOKEN_LIFETIME = timedelta(minutes=10)
SESSION_IDLE_TIMEOUT = timedelta(days=90)

_SELECT_SESSION = select(sessions.c.id, sessions.c.user_id, sessions.c.created_at)
_SELECT_BY_ACCESS_TOKEN = _SELECT_SESSION.where(
    sessions.c.access_token_hash == bindparam("token_hash"),
    sessions.c.access_expires_at > bindparam("now"),
)
_LOCK_BY_REFRESH_TOKEN = _SELECT_SESSION.where(
    sessions.c.refresh_token_hash == bindparam("token_hash"),
    sessions.c.refresh_expires_at > bindparam("now"),
).with_for_update()
_INSERT_SESSION = insert(sessions)
_UPDATE_SESSION = update(sessions).where(sessions.c.id == bindparam("session_id"))
_DELETE_SESSION = delete(sessions).where(sessions.c.id == bindparam("session_id"))
_DELETE_BY_REFRESH_TOKEN = delete(sessions).where(
    sessions.c.refresh_token_hash == bindparam("token_hash")
)
_DELETE_EXPIRED = delete(sessions).where(sessions.c.refresh_expires_at <= bindparam("now"))


@dataclass(frozen=True)
class Session:
    id: str
    user_id: str
    signed_in_at: datetime


def _build_renewal(transaction: Transaction, access_token: str) -> dict[str, bytes | datetime]:
    return {
        "access_token_hash": hash_token(access_token),
        "access_expires_at": transaction.now + ACCESS_TOKEN_LIFETIME,
        "refresh_expires_at": transaction.now + SESSION_IDLE_TIMEOUT,
    }


def create_session(
    transaction: Transaction,
    user_id: str,
    device_hash: bytes | None = None,
    device_name: str | None = None,
) -> tuple[str, str]:
    """Return the new session's access token and refresh token."""
    access_token, refresh_token = generate_token(), generate_token()
    transaction.execute(
        _INSERT_SESSION,
        {
            **_build_renewal(transaction, access_token),
            "id": generate_id(),
            "user_id": user_id,
            "refresh_token_hash": hash_token(refresh_token),
            "pin_failure_count": 0,
            "device_hash": device_hash,
            "device_name": device_name,
            "created_at": transaction.now,
        },
    )
    return access_token, refresh_token


def find_session(transaction: Transaction, access_token: str) -> Session | None:
    parameters = {"token_hash": hash_token(access_token), "now": transaction.now}
    row = transaction.execute(_SELECT_BY_ACCESS_TOKEN, parameters).first()
    return Session(*row) if row else None


def authenticate_holder(transaction: Transaction, access_token: str) -> Session:
    session = find_session(transaction, access_token)
    if session is None:
        raise DomainError(ErrorCode.INVALID_TOKEN, "Access token is unknown or expired")
    return session


def lock_session(transaction: Transaction, refresh_token: str) -> Session:
    parameters = {"token_hash": hash_token(refresh_token), "now": transaction.now}
    row = transaction.execute(_LOCK_BY_REFRESH_TOKEN, parameters).first()
    if row is None:
        raise DomainError(ErrorCode.SESSION_ENDED, "refreshToken is unknown, expired or revoked")
    return Session(*row)


def renew_access_token(transaction: Transaction, session: Session) -> str:
    """Replace the session's access token and restart its idle timeout."""
    access_token = generate_token()
    renewal = _build_renewal(transaction, access_token)
    transaction.execute(_UPDATE_SESSION, {"session_id": session.id, **renewal})
    return access_token


def set_pin_failure_count(transaction: Transaction, session: Session, failure_count: int) -> None:
    parameters = {"session_id": session.id, "pin_failure_count": failure_count}
    transaction.execute(_UPDATE_SESSION, parameters)


def delete_session(transaction: Transaction, session: Session) -> None:
    transaction.execute(_DELETE_SESSION, {"session_id": session.id})


def revoke_refresh_token(transaction: Transaction, refresh_token: str) -> None:
    transaction.execute(_DELETE_BY_REFRESH_TOKEN, {"token_hash": hash_token(refresh_token)})


def delete_expired_sessions(transaction: Transaction) -> None:
    transaction.execute(_DELETE_EXPIRED, {"now": transaction.now})
