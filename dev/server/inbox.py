from sqlalchemy import insert, select

from cauce.database import Transaction
from cauce.notifications.models import notifications
from cauce.notifications.service import erase_notifications, mark_notifications_read

UNREAD_COUNT = 2


def sort_inbox(transaction: Transaction, user_id: str) -> None:
    """Renumber by date, since each feature seeds its own past, and leave the newest unread."""
    statement = select(notifications).where(notifications.c.user_id == user_id)
    rows = transaction.execute(statement.order_by(notifications.c.created_at)).all()
    erase_notifications(transaction, user_id)
    transaction.execute(
        insert(notifications),
        [{**row._asdict(), "sequence": sequence} for sequence, row in enumerate(rows, start=1)],
    )
    mark_notifications_read(transaction, user_id, len(rows) - UNREAD_COUNT)
