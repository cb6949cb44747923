"""The record of operator commands."""

from collections.abc import Iterator, Mapping
from datetime import datetime

from sqlalchemy import JSON, Column, Integer, Table, Text, insert, select, update

from cauce.columns import ID_TYPE, UtcDateTime, metadata
from cauce.crypto import generate_id
from cauce.database import Transaction
from cauce.schemas import ApiModel

audit_events = Table(
    "audit_events",
    metadata,
    Column("id", ID_TYPE, primary_key=True),
    Column("started_at", UtcDateTime, nullable=False, index=True),
    Column("operator", Text, nullable=False),
    Column("command", Text, nullable=False),
    Column("arguments", JSON, nullable=False),
    # NULL while the command runs, and permanently if its process is killed.
    Column("exit_status", Integer),
)


class AuditEvent(ApiModel):
    started_at: datetime
    operator: str
    command: str
    arguments: dict[str, str]
    exit_status: int | None


def record_start(
    transaction: Transaction, operator: str, command: str, arguments: Mapping[str, str]
) -> str:
    event_id = generate_id()
    event = {"operator": operator, "command": command, "arguments": arguments}
    transaction.execute(
        insert(audit_events), {"id": event_id, "started_at": transaction.now, **event}
    )
    return event_id


def record_exit_status(transaction: Transaction, event_id: str, exit_status: int) -> None:
    statement = update(audit_events).where(audit_events.c.id == event_id)
    transaction.execute(statement, {"exit_status": exit_status})


def list_events(transaction: Transaction, since: datetime) -> Iterator[AuditEvent]:
    statement = select(audit_events).where(audit_events.c.started_at >= since)
    for row in transaction.execute(statement.order_by("started_at", "id")):
        yield AuditEvent(**{name: getattr(row, name) for name in AuditEvent.model_fields})
