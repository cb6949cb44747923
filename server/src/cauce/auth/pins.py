"""The holder's PIN.

Failures count per session: more guesses take a new session, hence the password, which can
replace the PIN anyway.
"""

from sqlalchemy import bindparam, select

from cauce.auth.identities import update_identity
from cauce.auth.models import sessions
from cauce.auth.sessions import Session, delete_session, set_pin_failure_count
from cauce.database import Transaction
from cauce.errors import CommittingError, DomainError, ErrorCode
from cauce.users.models import users

MAX_PIN_FAILURE_COUNT = 5
HASH_PURPOSE = "pin"

# The row lock serializes concurrent guesses.
_LOCK_PIN_STATE = (
    select(users.c.pin_hash, sessions.c.pin_failure_count)
    .join_from(sessions, users)
    .where(sessions.c.id == bindparam("session_id"))
    .with_for_update(of=sessions)
)


def store_pin(transaction: Transaction, user_id: str, pin: str) -> None:
    pin_hash = transaction.keyring.compute_hash(HASH_PURPOSE, user_id, pin)
    update_identity(transaction, user_id, pin_hash=pin_hash)


def verify_pin(transaction: Transaction, session: Session, pin: str) -> None:
    row = transaction.execute(_LOCK_PIN_STATE, {"session_id": session.id}).first()
    if row is None:
        raise DomainError(ErrorCode.INVALID_TOKEN, "Session ended during the request")
    pin_hash, failure_count = row
    if pin_hash is None:
        raise DomainError(ErrorCode.PIN_NOT_SET, "Holder has no PIN; set one with PUT /me/pin")
    if transaction.keyring.verify_hash(pin_hash, HASH_PURPOSE, session.user_id, pin):
        if failure_count:
            set_pin_failure_count(transaction, session, 0)
        return

    attempts_left = MAX_PIN_FAILURE_COUNT - failure_count - 1
    if attempts_left:
        set_pin_failure_count(transaction, session, failure_count + 1)
    else:
        delete_session(transaction, session)
    raise CommittingError(
        ErrorCode.INVALID_PIN, "pin is incorrect", {"attemptsLeft": attempts_left}
    )
