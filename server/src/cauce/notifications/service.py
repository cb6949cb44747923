"""The holder's inbox: structured notifications under a per-holder sequence number."""

from functools import cache

from sqlalchemy import Executable, bindparam, delete, func, select

from cauce.database import Transaction, build_insert
from cauce.notifications.models import NotificationType, notifications, read_markers
from cauce.notifications.push import enqueue_push
from cauce.notifications.schemas import (
    InboxStatus,
    Notification,
    NotificationFilter,
    NotificationPage,
    NotificationValues,
)
from cauce.paging import PAGE_QUERY_LIMIT, split_page

_IS_OWNED = notifications.c.user_id == bindparam("owner_id")
_IS_MARKER_OWNED = read_markers.c.user_id == bindparam("owner_id")
_LAST_SEQUENCE = func.coalesce(
    select(func.max(notifications.c.sequence)).where(_IS_OWNED).scalar_subquery(), 0
)
_READ_SEQUENCE = func.coalesce(
    select(read_markers.c.sequence).where(_IS_MARKER_OWNED).scalar_subquery(), 0
)
_SELECT_STATUS = select(_LAST_SEQUENCE, _READ_SEQUENCE)
_SELECT_PAGE = (
    select(notifications, (notifications.c.sequence <= _READ_SEQUENCE).label("is_read"))
    .where(
        _IS_OWNED,
        notifications.c.sequence > bindparam("after"),
        notifications.c.sequence < bindparam("before"),
    )
    .order_by(notifications.c.sequence.desc())
    .limit(PAGE_QUERY_LIMIT)
)
_DELETE_NOTIFICATIONS = delete(notifications).where(_IS_OWNED)
_DELETE_MARKER = delete(read_markers).where(_IS_MARKER_OWNED)


@cache
def _build_append(dialect_name: str) -> Executable:
    return (
        build_insert(dialect_name, notifications)
        .values(user_id=bindparam("owner_id"), sequence=_LAST_SEQUENCE + 1)
        .on_conflict_do_nothing()
        .returning(notifications.c.sequence)
    )


@cache
def _build_marker_advance(dialect_name: str) -> Executable:
    statement = build_insert(dialect_name, read_markers)
    return statement.on_conflict_do_update(
        index_elements=[read_markers.c.user_id],
        set_={"sequence": statement.excluded.sequence},
        where=read_markers.c.sequence < statement.excluded.sequence,
    )


def record_notification(
    transaction: Transaction,
    user_id: str,
    notification_type: NotificationType,
    values: NotificationValues | None = None,
) -> None:
    """Append to the inbox. A transaction that also locks the holder's account does that first."""
    values = values or NotificationValues()
    statement = _build_append(transaction.connection.dialect.name)
    row = {
        "owner_id": user_id,
        "type": notification_type,
        "values_json": values.model_dump_json(exclude_none=True),
        "created_at": transaction.now,
    }
    sequence = None
    # On PostgreSQL a concurrent append can take the number; the insert waits for its commit.
    while sequence is None:
        sequence = transaction.execute(statement, row).scalar()

    if transaction.settings.push_gateway_url:
        notification = Notification(
            sequence=sequence,
            type=notification_type,
            values=values,
            is_read=False,
            created_at=transaction.now,
        )
        enqueue_push(transaction, user_id, notification)


def list_notifications(
    transaction: Transaction, user_id: str, filters: NotificationFilter
) -> NotificationPage:
    parameters = {"owner_id": user_id, "after": filters.after, "before": filters.cursor}
    rows = transaction.execute(_SELECT_PAGE, parameters).all()
    items = [
        Notification(
            sequence=row.sequence,
            type=row.type,
            values=NotificationValues.model_validate_json(row.values_json),
            is_read=row.is_read,
            created_at=row.created_at,
        )
        for row in rows
    ]
    page, next_cursor = split_page(items, lambda notification: str(notification.sequence))
    return NotificationPage(items=page, next_cursor=next_cursor)


def get_inbox_status(transaction: Transaction, user_id: str) -> InboxStatus:
    last_sequence, read_sequence = transaction.execute(_SELECT_STATUS, {"owner_id": user_id}).one()
    return InboxStatus(last_sequence=last_sequence, unread_count=last_sequence - read_sequence)


def mark_notifications_read(transaction: Transaction, user_id: str, sequence: int) -> InboxStatus:
    """Advance the read marker to `sequence`, but never past the newest notification."""
    last_sequence = get_inbox_status(transaction, user_id).last_sequence
    marker = {"user_id": user_id, "sequence": min(sequence, last_sequence)}
    transaction.execute(_build_marker_advance(transaction.connection.dialect.name), marker)
    return get_inbox_status(transaction, user_id)


def erase_notifications(transaction: Transaction, user_id: str) -> None:
    transaction.execute(_DELETE_NOTIFICATIONS, {"owner_id": user_id})
    transaction.execute(_DELETE_MARKER, {"owner_id": user_id})
