"""The part of a user's row that proves who they are, and its lock.

Locks are taken in this order: account, user, attempt counters, sessions.
"""

from dataclasses import dataclass

from sqlalchemy import bindparam, select, update

from cauce.database import Transaction
from cauce.schemas import Language
from cauce.users.models import users

_LOCK_IDENTITY = select(
    users.c.id,
    users.c.curp,
    users.c.username,
    users.c.password_hash,
    users.c.email,
    users.c.verified_email,
    users.c.language,
).with_for_update(key_share=True)
_LOCK_BY_ID = _LOCK_IDENTITY.where(users.c.id == bindparam("user_id"))
_LOCK_BY_USERNAME = _LOCK_IDENTITY.where(users.c.username == bindparam("username"))
_SELECT_ID_BY_CURP = select(users.c.id).where(users.c.curp == bindparam("curp"))
_UPDATE_USER = update(users).where(users.c.id == bindparam("user_id"))


@dataclass(frozen=True)
class Identity:
    user_id: str
    curp: str
    username: str
    password_hash: str | None
    email: str | None
    verified_email: str | None
    language: Language


def lock_identity(transaction: Transaction, user_id: str) -> Identity:
    return Identity(*transaction.execute(_LOCK_BY_ID, {"user_id": user_id}).one())


def lock_identity_by_username(transaction: Transaction, username: str) -> Identity | None:
    row = transaction.execute(_LOCK_BY_USERNAME, {"username": username}).first()
    return Identity(*row) if row else None


def find_user_id(transaction: Transaction, curp: str) -> str | None:
    return transaction.execute(_SELECT_ID_BY_CURP, {"curp": curp}).scalar()


def update_identity(transaction: Transaction, user_id: str, /, **columns: object) -> None:
    transaction.execute(_UPDATE_USER, {"user_id": user_id, **columns})
