"""A sample holder's past case."""

from datetime import date, timedelta

from cauce.clock import get_day_start
from cauce.database import Transaction
from cauce.disputes.models import CaseReason
from cauce.disputes.resolution import Refund, resolve_case
from cauce.disputes.schemas import CaseBody
from cauce.disputes.service import open_case
from cauce.ledger.filters import MovementFilter
from cauce.ledger.history import list_movements
from cauce.ledger.models import MovementType
from dev.server.history import travel_to_time

CASE_DAYS_AGO = 30


def create_case_history(transaction: Transaction, user_id: str, today: date) -> None:
    """Report the last store withdrawal of a month ago, and refund 50 pesos two days later."""
    last_day = today - timedelta(days=CASE_DAYS_AGO)
    filters = MovementFilter.model_validate(
        {"to": last_day.isoformat(), "type": [MovementType.STORE_WITHDRAWAL]}
    )
    body = CaseBody(
        movement_id=list_movements(transaction, user_id, filters).items[0].id,
        reason=CaseReason.WRONG_AMOUNT,
        note="En la caja me dieron 50 pesos de menos.",
    )
    opened_at = get_day_start(last_day) + timedelta(days=1, hours=10)
    case = open_case(travel_to_time(transaction, opened_at), user_id, body)
    resolve_case(
        travel_to_time(transaction, opened_at + timedelta(days=2)),
        case.folio,
        "La tienda revisó su caja y confirmó el faltante.",
        Refund(5_000),
    )
