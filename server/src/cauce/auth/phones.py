"""The phones on which a holder has signed in."""

from sqlalchemy import bindparam, delete, select

from cauce.auth.models import known_devices, sessions
from cauce.auth.schemas import SignedInPhone, SignedInPhoneList
from cauce.auth.sessions import ACCESS_TOKEN_LIFETIME, authenticate_holder
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.notifications.models import NotificationType
from cauce.notifications.service import record_notification

MAX_SESSION_COUNT = 20

_IS_OWNED = sessions.c.user_id == bindparam("user_id")
_NEWEST_FIRST = (sessions.c.access_expires_at.desc(), sessions.c.id.desc())
_SELECT_SESSIONS = (
    select(sessions.c.id, sessions.c.device_name, sessions.c.access_expires_at)
    .where(_IS_OWNED, sessions.c.refresh_expires_at > bindparam("now"))
    .order_by(*_NEWEST_FIRST)
)
_DELETE_SESSIONS = delete(sessions).where(_IS_OWNED)
_DELETE_SESSION = _DELETE_SESSIONS.where(sessions.c.id == bindparam("session_id"))
_DELETE_OTHER_SESSIONS = _DELETE_SESSIONS.where(sessions.c.id != bindparam("session_id"))
_DELETE_DEVICE_SESSION = _DELETE_SESSIONS.where(sessions.c.device_hash == bindparam("device_hash"))
_DELETE_IDLEST_SESSIONS = delete(sessions).where(
    sessions.c.id.in_(
        select(sessions.c.id).where(_IS_OWNED).order_by(*_NEWEST_FIRST).offset(MAX_SESSION_COUNT)
    )
)
_DELETE_KNOWN_DEVICES = delete(known_devices).where(known_devices.c.user_id == bindparam("user_id"))


def hash_device_id(transaction: Transaction, user_id: str, device_id: str) -> bytes:
    """Hash with the user, so that the table does not show which holders share a phone."""
    return transaction.keyring.compute_hash("device", user_id, device_id)


def claim_device(transaction: Transaction, user_id: str, device_hash: bytes) -> bool:
    """End the session that an offline sign-out left on this phone. Return whether it is new."""
    device = {"user_id": user_id, "device_hash": device_hash}
    transaction.execute(_DELETE_DEVICE_SESSION, device)
    return transaction.insert_if_absent(known_devices, device)


def end_excess_sessions(transaction: Transaction, user_id: str) -> None:
    transaction.execute(_DELETE_IDLEST_SESSIONS, {"user_id": user_id})


def list_phones(transaction: Transaction, access_token: str) -> SignedInPhoneList:
    session = authenticate_holder(transaction, access_token)
    parameters = {"user_id": session.user_id, "now": transaction.now}
    phones = [
        SignedInPhone(
            id=row.id,
            device_name=row.device_name,
            last_used_at=row.access_expires_at - ACCESS_TOKEN_LIFETIME,
            is_current=row.id == session.id,
        )
        for row in transaction.execute(_SELECT_SESSIONS, parameters)
    ]
    return SignedInPhoneList(items=sorted(phones, key=lambda phone: not phone.is_current))


def end_session(transaction: Transaction, user_id: str, session_id: str) -> None:
    parameters = {"user_id": user_id, "session_id": session_id}
    if not transaction.execute(_DELETE_SESSION, parameters).rowcount:
        raise DomainError(ErrorCode.NOT_FOUND, "Holder has no session with this id")
    record_notification(transaction, user_id, NotificationType.SESSION_REVOKED)


def end_other_sessions(transaction: Transaction, user_id: str, session_id: str) -> None:
    transaction.execute(_DELETE_OTHER_SESSIONS, {"user_id": user_id, "session_id": session_id})


def forget_phones(transaction: Transaction, user_id: str) -> None:
    """End every session, and treat the next sign-in of each phone as a new phone's."""
    transaction.execute(_DELETE_SESSIONS, {"user_id": user_id})
    transaction.execute(_DELETE_KNOWN_DEVICES, {"user_id": user_id})
