"""Durable counters that limit guesses and repeated requests, across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

from sqlalchemy import (
    Column,
    Executable,
    Integer,
    LargeBinary,
    Table,
    bindparam,
    case,
    delete,
    select,
    update,
)

from cauce.columns import UtcDateTime, metadata
from cauce.database import Transaction, build_insert
from cauce.errors import DomainError, ErrorCode

attempt_counters = Table(
    "attempt_counters",
    metadata,
    # Hashed because a subject can be a password typed into the username field.
    Column("subject_hash", LargeBinary, primary_key=True),
    Column("attempt_count", Integer, nullable=False),
    Column("resets_at", UtcDateTime, nullable=False, index=True),
)

_IS_SUBJECT = attempt_counters.c.subject_hash == bindparam("key")
_IS_ELAPSED = attempt_counters.c.resets_at <= bindparam("now")
_SELECT_RESET_TIME = select(attempt_counters.c.resets_at).where(
    _IS_SUBJECT, ~_IS_ELAPSED, attempt_counters.c.attempt_count >= bindparam("max_count")
)
_UPDATE_COUNTER = update(attempt_counters).where(_IS_SUBJECT)
_DELETE_COUNTER = delete(attempt_counters).where(_IS_SUBJECT)
_DELETE_ELAPSED = delete(attempt_counters).where(_IS_ELAPSED)


@cache
def _build_increment(dialect_name: str) -> Executable:
    statement = build_insert(dialect_name, attempt_counters)
    columns = attempt_counters.c
    return statement.on_conflict_do_update(
        index_elements=[columns.subject_hash],
        set_={
            "attempt_count": case((_IS_ELAPSED, 1), else_=columns.attempt_count + 1),
            "resets_at": case((_IS_ELAPSED, statement.excluded.resets_at), else_=columns.resets_at),
        },
    ).returning(columns.attempt_count, columns.resets_at)


@dataclass(frozen=True)
class Attempt:
    is_allowed: bool
    is_last: bool
    resets_at: datetime


@dataclass(frozen=True)
class AttemptLimit:
    """At most `max_count` attempts per subject in a `window` that starts at the first one.

    With `lockout`, the last allowed attempt blocks the subject for that long instead.
    """

    name: str
    max_count: int
    window: timedelta
    lockout: timedelta | None = None

    def count_attempt(self, transaction: Transaction, subject: str) -> Attempt:
        """Count one attempt. The row stays locked, so concurrent attempts are serialized."""
        key = self._hash_subject(transaction, subject)
        attempt_count, resets_at = transaction.execute(
            _build_increment(transaction.connection.dialect.name),
            {
                "subject_hash": key,
                "attempt_count": 1,
                "resets_at": transaction.now + self.window,
                "now": transaction.now,
            },
        ).one()
        is_last = attempt_count == self.max_count
        if is_last and self.lockout:
            resets_at = transaction.now + self.lockout
            transaction.execute(_UPDATE_COUNTER, {"key": key, "resets_at": resets_at})
        return Attempt(attempt_count <= self.max_count, is_last, resets_at)

    def require_attempt(self, transaction: Transaction, subject: str) -> None:
        """Count one attempt, and refuse it with `rate_limited` if it is over the limit."""
        attempt = self.count_attempt(transaction, subject)
        if not attempt.is_allowed:
            raise DomainError(
                ErrorCode.RATE_LIMITED,
                f"Caller exceeded the {self.name} limit of {self.max_count}",
                {"retryAt": attempt.resets_at},
            )

    def find_blocked_until(self, transaction: Transaction, subject: str) -> datetime | None:
        key = self._hash_subject(transaction, subject)
        parameters = {"key": key, "now": transaction.now, "max_count": self.max_count}
        return transaction.execute(_SELECT_RESET_TIME, parameters).scalar()

    def clear_attempts(self, transaction: Transaction, subject: str) -> None:
        transaction.execute(_DELETE_COUNTER, {"key": self._hash_subject(transaction, subject)})

    def _hash_subject(self, transaction: Transaction, subject: str) -> bytes:
        return transaction.keyring.compute_hash("attempt_limit", self.name, subject)


def delete_elapsed_counters(transaction: Transaction) -> None:
    transaction.execute(_DELETE_ELAPSED, {"now": transaction.now})
