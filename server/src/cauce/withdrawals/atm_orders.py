"""The ATM's side of an order. Only the cash that it reports as dispensed is debited."""

from typing import Any

from sqlalchemy import Row, bindparam, select

from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account, require_not_frozen
from cauce.ledger.details import MovementDetails, update_details
from cauce.ledger.history import get_movement
from cauce.ledger.holds import capture_hold, clear_hold_expiry, release_hold
from cauce.ledger.models import FailureReason, MovementStatus, movements
from cauce.ledger.schemas import Movement
from cauce.partners.models import PartnerType
from cauce.partners.service import AuthenticatedPartner
from cauce.withdrawals.atm_sessions import cancel_open_session, format_code
from cauce.withdrawals.models import atm_sessions
from cauce.withdrawals.schemas import AtmSession, AtmSessionStatus

_STATUS_BY_FAILURE_REASON: dict[FailureReason | None, AtmSessionStatus] = {
    FailureReason.EXPIRED: AtmSessionStatus.EXPIRED,
    FailureReason.CANCELLED: AtmSessionStatus.CANCELLED,
}

_SELECT_SESSIONS = select(atm_sessions, movements.c.account_id).outerjoin(movements)
_SELECT_OWN_SESSION = _SELECT_SESSIONS.where(
    atm_sessions.c.id == bindparam("session_id"),
    atm_sessions.c.partner_id == bindparam("partner_id"),
)
_SELECT_BY_ORDER = _SELECT_SESSIONS.where(atm_sessions.c.movement_id == bindparam("movement_id"))


def get_session(
    transaction: Transaction, partner: AuthenticatedPartner, session_id: str
) -> AtmSession:
    return _build_session(transaction, _get_own_row(transaction, partner, session_id))


def get_session_of_order(transaction: Transaction, movement_id: str) -> AtmSession:
    row = transaction.execute(_SELECT_BY_ORDER, {"movement_id": movement_id}).one()
    return _build_session(transaction, row)


def take_order(transaction: Transaction, partner: AuthenticatedPartner, session_id: str) -> str:
    """Allow the ATM to dispense, once. From here only a report ends the hold."""
    account, movement_id = _lock_order(transaction, partner, session_id, AtmSessionStatus.ORDERED)
    require_not_frozen(account)
    clear_hold_expiry(transaction, account, movement_id)
    update_details(transaction, movement_id, MovementDetails(atm_stage="taken"))
    return movement_id


def report_dispense(
    transaction: Transaction, partner: AuthenticatedPartner, session_id: str, dispensed_cents: int
) -> str:
    account, movement_id = _lock_order(transaction, partner, session_id, AtmSessionStatus.TAKEN)
    settle_atm_order(transaction, account, movement_id, dispensed_cents)
    return movement_id


def settle_atm_order(
    transaction: Transaction, account: LockedAccount, movement_id: str, dispensed_cents: int
) -> None:
    """Debit what a taken order dispensed, and release the rest."""
    held_cents = get_movement(transaction, account.id, movement_id).amount_cents
    if dispensed_cents > held_cents:
        raise DomainError(
            ErrorCode.CAPTURE_EXCEEDS_HOLD,
            f"Dispensed amount of {dispensed_cents} cents exceeds the order of {held_cents}",
            {"heldCents": held_cents},
        )
    if dispensed_cents == 0:
        release_hold(transaction, account, movement_id, FailureReason.NOT_DISPENSED)
        return
    session = transaction.execute(_SELECT_BY_ORDER, {"movement_id": movement_id}).one()
    partner = AuthenticatedPartner(session.partner_id, PartnerType.ATM)
    capture_hold(transaction, account, movement_id, dispensed_cents, partner.ledger_account)


def cancel_session(
    transaction: Transaction, partner: AuthenticatedPartner, session_id: str
) -> AtmSession:
    """End a session whose order, if any, is not taken. Any other is returned as it is."""
    if get_session(transaction, partner, session_id).status == AtmSessionStatus.OPEN:
        cancel_open_session(transaction, session_id)
    row = _get_own_row(transaction, partner, session_id)
    if row.movement_id:
        account = lock_account(transaction, row.account_id)
        if _build_session(transaction, row).status == AtmSessionStatus.ORDERED:
            release_hold(transaction, account, row.movement_id, FailureReason.CANCELLED)
    return _build_session(transaction, row)


def _get_own_row(
    transaction: Transaction, partner: AuthenticatedPartner, session_id: str
) -> Row[*tuple[Any, ...]]:
    parameters = {"session_id": session_id, "partner_id": partner.id}
    row = transaction.execute(_SELECT_OWN_SESSION, parameters).first()
    if row is None:
        raise DomainError(ErrorCode.ATM_SESSION_NOT_FOUND, "Partner has no session with this id")
    return row


def _lock_order(
    transaction: Transaction,
    partner: AuthenticatedPartner,
    session_id: str,
    expected_status: AtmSessionStatus,
) -> tuple[LockedAccount, str]:
    row = _get_own_row(transaction, partner, session_id)
    account = lock_account(transaction, row.account_id) if row.movement_id else None
    status = _build_session(transaction, row).status
    if account is None or status != expected_status:
        raise DomainError(
            ErrorCode.ATM_ORDER_NOT_AVAILABLE,
            f"Session is {status}, expected {expected_status}",
            {"status": status},
        )
    return account, row.movement_id


def _build_session(transaction: Transaction, row: Row[*tuple[Any, ...]]) -> AtmSession:
    session = AtmSession(
        id=row.id,
        code=format_code(row.code),
        expires_at=row.expires_at,
        status=AtmSessionStatus.OPEN,
        requested_cents=None,
        dispensed_cents=None,
        folio=None,
    )
    if row.movement_id:
        _set_order_fields(session, get_movement(transaction, row.account_id, row.movement_id))
    elif row.is_cancelled:
        session.status = AtmSessionStatus.CANCELLED
    elif row.expires_at <= transaction.now:
        session.status = AtmSessionStatus.EXPIRED
    return session


def _set_order_fields(session: AtmSession, order: Movement) -> None:
    details = order.details or MovementDetails()
    session.requested_cents = details.requested_cents
    session.folio = order.folio
    if order.status == MovementStatus.PENDING:
        is_taken = details.atm_stage == "taken"
        session.status = AtmSessionStatus.TAKEN if is_taken else AtmSessionStatus.ORDERED
    elif order.failure_reason in _STATUS_BY_FAILURE_REASON:
        session.status = _STATUS_BY_FAILURE_REASON[order.failure_reason]
    else:
        session.status = AtmSessionStatus.REPORTED
        session.dispensed_cents = 0 if order.failure_reason else order.amount_cents
