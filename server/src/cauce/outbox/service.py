"""Messages written in a business transaction and delivered later, at least once."""

import asyncio
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy import bindparam, delete, insert, select, update

from cauce.crypto import generate_id
from cauce.database import Database, Transaction
from cauce.outbox.models import outbox_messages

BATCH_SIZE = 8
# Longer than any delivery, so that another process retries only after a crash.
LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY_SECONDS = 2
MAX_RETRY_DELAY_SECONDS = 300
ENCRYPTION_PURPOSE = "outbox_payload"

Handler = Callable[[str], None]

logger = structlog.get_logger()

_IS_MESSAGE = outbox_messages.c.id == bindparam("message_id")
_INSERT_MESSAGE = insert(outbox_messages)
_UPDATE_MESSAGE = update(outbox_messages).where(_IS_MESSAGE)
_DELETE_MESSAGE = delete(outbox_messages).where(_IS_MESSAGE)
_LOCK_DUE_MESSAGES = (
    select(outbox_messages)
    .where(
        outbox_messages.c.topic == bindparam("topic"),
        outbox_messages.c.next_attempt_at <= bindparam("now"),
    )
    .order_by(outbox_messages.c.next_attempt_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)


class UndeliverableError(Exception):
    """Raised by a handler when no retry can succeed."""


@dataclass(frozen=True)
class _Message:
    id: str
    topic: str
    payload: str
    failure_count: int
    is_expired: bool


def enqueue_message(
    transaction: Transaction, topic: str, payload: str, expires_at: datetime | None = None
) -> None:
    transaction.execute(
        _INSERT_MESSAGE,
        {
            "id": generate_id(),
            "topic": topic,
            "encrypted_payload": transaction.keyring.encrypt(ENCRYPTION_PURPOSE, payload),
            "failure_count": 0,
            "next_attempt_at": transaction.now,
            "expires_at": expires_at,
            "created_at": transaction.now,
        },
    )


async def deliver_messages(database: Database, topic: str, handler: Handler) -> None:
    """Hand every due message of `topic` to `handler`, outside any transaction."""
    while messages := await database.run_write_transaction(_lease_messages, topic):
        results = await asyncio.gather(
            *(asyncio.to_thread(_attempt_delivery, message, handler) for message in messages)
        )
        await database.run_write_transaction(_record_results, messages, results)


def _lease_messages(transaction: Transaction, topic: str) -> list[_Message]:
    rows = transaction.execute(_LOCK_DUE_MESSAGES, {"topic": topic, "now": transaction.now}).all()
    lease_end = transaction.now + LEASE_DURATION
    for row in rows:
        transaction.execute(_UPDATE_MESSAGE, {"message_id": row.id, "next_attempt_at": lease_end})
    return [
        _Message(
            id=row.id,
            topic=row.topic,
            payload=transaction.keyring.decrypt(ENCRYPTION_PURPOSE, row.encrypted_payload),
            failure_count=row.failure_count,
            is_expired=row.expires_at is not None and row.expires_at <= transaction.now,
        )
        for row in rows
    ]


def _attempt_delivery(message: _Message, handler: Handler) -> bool:
    """Return whether the message is finished with, as opposed to due for a retry."""
    log = logger.bind(message_id=message.id, topic=message.topic)
    if message.is_expired:
        log.warning("outbox_message_expired")
        return True
    try:
        handler(message.payload)
    except UndeliverableError:
        log.warning("outbox_message_undeliverable")
    except Exception as error:
        # Only the type is logged, since a server's reply can quote the message.
        log.warning("outbox_delivery_failed", error_type=type(error).__name__)
        return False
    return True


def _record_results(
    transaction: Transaction, messages: Sequence[_Message], results: Sequence[bool]
) -> None:
    for message, is_finished in zip(messages, results, strict=True):
        if is_finished:
            transaction.execute(_DELETE_MESSAGE, {"message_id": message.id})
            continue
        delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**message.failure_count
        retry_delay = timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
        retry = {
            "message_id": message.id,
            "failure_count": message.failure_count + 1,
            "next_attempt_at": transaction.now + retry_delay,
        }
        transaction.execute(_UPDATE_MESSAGE, retry)
