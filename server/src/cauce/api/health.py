from typing import Literal

import structlog
from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import SQLAlchemyError

from cauce.api.callers import Anonymous, RequestDatabase
from cauce.api.routing import create_router
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.notifications.email import EMAIL_TOPIC
from cauce.notifications.push import PUSH_TOPIC
from cauce.outbox.models import outbox_messages
from cauce.schemas import ApiModel

# Counting stops here, so that a probe stays cheap under any backlog.
MAX_REPORTED_BACKLOG = 100_000

router = create_router("health")
logger = structlog.get_logger()

_COUNT_MESSAGES = select(func.count()).select_from(
    select(outbox_messages.c.topic)
    .where(outbox_messages.c.topic == bindparam("topic"))
    .limit(MAX_REPORTED_BACKLOG)
    .subquery()
)


class Health(ApiModel):
    status: Literal["ok"]


class OutboxBacklog(ApiModel):
    email: int
    push: int


class Readiness(Health):
    outbox_backlog: OutboxBacklog


def _count_backlog(transaction: Transaction) -> OutboxBacklog:
    email_count, push_count = (
        transaction.execute(_COUNT_MESSAGES, {"topic": topic}).scalar_one()
        for topic in (EMAIL_TOPIC, PUSH_TOPIC)
    )
    return OutboxBacklog(email=email_count, push=push_count)


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/ready", dependencies=[Anonymous])
async def get_readiness(database: RequestDatabase) -> Readiness:
    """Answer 503 unless the database can be read. A backlog alone leaves the server ready."""
    try:
        backlog = await database.run_read_transaction(_count_backlog)
    except SQLAlchemyError:
        logger.exception("readiness_check_failed")
        raise DomainError(ErrorCode.NOT_READY, "The database cannot be read") from None
    return Readiness(status="ok", outbox_backlog=backlog)
