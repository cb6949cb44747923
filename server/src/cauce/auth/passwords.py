"""Password hashing and the lockout that all password checks share.

Argon2 is too slow for a transaction, so a check has two steps: `check_password` compares, and
`require_valid_password` counts the attempt before it reveals the result. Concurrent guesses
therefore learn no more than sequential ones.
"""

import asyncio
import threading
import unicodedata
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import bindparam, select

from cauce.attempts import AttemptLimit
from cauce.auth.identities import Identity, lock_identity_by_username
from cauce.database import Database, Result, Transaction
from cauce.errors import CommittingError, ErrorCode, ServerBusyError
from cauce.users.models import users

PASSWORD_LIMIT = AttemptLimit(
    "password", max_count=5, window=timedelta(days=1), lockout=timedelta(minutes=15)
)
# About three seconds of work for the two threads.
MAX_PENDING_HASHES = 256

_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_executor = ThreadPoolExecutor(2, "argon2")
_executor_capacity = threading.BoundedSemaphore(MAX_PENDING_HASHES)

_SELECT_HASH = select(users.c.password_hash).where(users.c.username == bindparam("username"))


@dataclass(frozen=True)
class PasswordCheck:
    username: str
    # The stored hash that the password matched, or None if it matched nothing.
    matched_hash: str | None


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they compose accented letters.
    return unicodedata.normalize("NFKC", password)


def compute_password_hash(password: str) -> str:
    return _hasher.hash(_normalize_password(password))


def _is_password_match(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # An unknown username takes as long as a wrong password.
        compute_password_hash(password)
        return False
    try:
        return _hasher.verify(password_hash, _normalize_password(password))
    except VerifyMismatchError:
        return False


def _find_password_hash(transaction: Transaction, username: str) -> str | None:
    return transaction.execute(_SELECT_HASH, {"username": username}).scalar()


async def _run_argon2(function: Callable[[], Result]) -> Result:
    if not _executor_capacity.acquire(blocking=False):
        raise ServerBusyError("password hashing")
    try:
        return await asyncio.get_running_loop().run_in_executor(_executor, function)
    finally:
        _executor_capacity.release()


async def hash_password(password: str) -> str:
    """Run `compute_password_hash` off the event loop."""
    return await _run_argon2(partial(compute_password_hash, password))


async def check_password(database: Database, username: str, password: str) -> PasswordCheck:
    password_hash = await database.run_read_transaction(_find_password_hash, username)
    is_match = await _run_argon2(partial(_is_password_match, password_hash, password))
    return PasswordCheck(username, password_hash if is_match else None)


def require_valid_password(transaction: Transaction, check: PasswordCheck) -> Identity:
    """Return the locked identity, or raise. Unknown usernames get a lockout too, to hide them."""
    identity = lock_identity_by_username(transaction, check.username)
    attempt = PASSWORD_LIMIT.count_attempt(transaction, check.username)
    # An erased account has no hash, which must not equal a failed comparison's None.
    is_match = check.matched_hash is not None
    if (
        attempt.is_allowed
        and is_match
        and identity
        and identity.password_hash == check.matched_hash
    ):
        PASSWORD_LIMIT.clear_attempts(transaction, check.username)
        return identity
    if attempt.is_last or not attempt.is_allowed:
        raise CommittingError(
            ErrorCode.ACCOUNT_LOCKED,
            f"Password checks are locked after {PASSWORD_LIMIT.max_count} failures",
            {"lockedUntil": attempt.resets_at},
        )
    raise CommittingError(ErrorCode.INVALID_CREDENTIALS, "username or password is incorrect")
