"""An ATM's session, from its QR code to the holder's order."""

import re
from datetime import timedelta
from typing import Any

from sqlalchemy import Row, bindparam, delete, select, update

from cauce.crypto import generate_digits, generate_id
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount
from cauce.ledger.details import MovementDetails
from cauce.ledger.models import MovementType
from cauce.ledger.postings import NewMovement
from cauce.partners.models import partners
from cauce.partners.service import AuthenticatedPartner
from cauce.withdrawals.models import WithdrawalChannel, atm_sessions
from cauce.withdrawals.schemas import AtmScan
from cauce.withdrawals.service import TokenTerms, issue_token

SESSION_LIFETIME = timedelta(minutes=5)
# How long the ATM has to take an order.
ORDER_LIFETIME = timedelta(minutes=2)
UNUSED_SESSION_RETENTION = timedelta(days=1)
LIMIT_CENTS = 900_000
MULTIPLE_CENTS = 5_000
CODE_DIGIT_COUNT = 12
CODE_PATTERN = re.compile(f"(?P<prefix>ATM)?(?P<digits>[0-9]{{{CODE_DIGIT_COUNT}}})")

_IS_SESSION = atm_sessions.c.id == bindparam("session_id")
_IS_UNUSED = atm_sessions.c.movement_id.is_(None)
_SELECT_SESSIONS = select(atm_sessions, partners.c.name).join_from(atm_sessions, partners)
_SELECT_BY_ID = _SELECT_SESSIONS.where(_IS_SESSION)
_SELECT_BY_CODE = _SELECT_SESSIONS.where(atm_sessions.c.code == bindparam("code"))
_UPDATE_OPEN_SESSION = update(atm_sessions).where(
    _IS_SESSION, _IS_UNUSED, ~atm_sessions.c.is_cancelled
)
_DELETE_UNUSED = delete(atm_sessions).where(
    _IS_UNUSED, atm_sessions.c.expires_at < bindparam("cutoff")
)


def format_code(digits: str) -> str:
    return f"ATM {digits[:4]} {digits[4:8]} {digits[8:]}"


def open_session(transaction: Transaction, partner: AuthenticatedPartner, location: str) -> str:
    session_id = generate_id()
    session = {
        "id": session_id,
        "partner_id": partner.id,
        "location": location,
        "expires_at": transaction.now + SESSION_LIFETIME,
        "is_cancelled": False,
    }
    while True:
        code = generate_digits(CODE_DIGIT_COUNT)
        if transaction.insert_if_absent(atm_sessions, session | {"code": code}):
            return session_id


def cancel_open_session(transaction: Transaction, session_id: str) -> None:
    """Block a later order. A session that already has one is left as it is."""
    transaction.execute(_UPDATE_OPEN_SESSION, {"session_id": session_id, "is_cancelled": True})


def resolve_atm_scan(transaction: Transaction, _user_id: str, payload: str) -> AtmScan | None:
    match = CODE_PATTERN.fullmatch(re.sub(r"[\s-]", "", payload).upper())
    if match is None:
        return None
    row = transaction.execute(_SELECT_BY_CODE, {"code": match["digits"]}).first()
    try:
        session = _require_open(transaction, row)
    except DomainError:
        if match["prefix"]:
            raise
        # Digits that name no open session may be a bill's.
        return None
    return AtmScan(
        type="atm",
        atm_session_id=session.id,
        name=session.name,
        location=session.location,
        expires_at=session.expires_at,
        limit_cents=LIMIT_CENTS,
        multiple_cents=MULTIPLE_CENTS,
    )


def order_cash(
    transaction: Transaction, account: LockedAccount, session_id: str, amount_cents: int
) -> str:
    """Hold the amount for the session's ATM, and return the id of the pending movement."""
    _require_dispensable(amount_cents)
    session = _require_open(
        transaction, transaction.execute(_SELECT_BY_ID, {"session_id": session_id}).first()
    )
    details = MovementDetails(
        requested_cents=amount_cents, location=session.location, atm_stage="ordered"
    )
    movement = NewMovement(MovementType.ATM_WITHDRAWAL, amount_cents, session.name, details=details)
    terms = TokenTerms(WithdrawalChannel.ATM, ORDER_LIFETIME, session_id)
    movement_id = issue_token(transaction, account, movement, terms)
    # The account's lock does not cover another holder's order or the ATM's cancellation.
    order = {"session_id": session_id, "movement_id": movement_id}
    if not transaction.execute(_UPDATE_OPEN_SESSION, order).rowcount:
        raise DomainError(ErrorCode.ATM_SESSION_USED, "ATM session ended during this request")
    return movement_id


def delete_unused_atm_sessions(transaction: Transaction) -> None:
    transaction.execute(_DELETE_UNUSED, {"cutoff": transaction.now - UNUSED_SESSION_RETENTION})


def _require_open(
    transaction: Transaction, session: Row[*tuple[Any, ...]] | None
) -> Row[*tuple[Any, ...]]:
    if session is None:
        raise DomainError(ErrorCode.ATM_SESSION_NOT_FOUND, "No ATM session has this id or code")
    if session.movement_id:
        raise DomainError(ErrorCode.ATM_SESSION_USED, "ATM session already has an order")
    if session.is_cancelled or session.expires_at <= transaction.now:
        raise DomainError(ErrorCode.ATM_SESSION_EXPIRED, "ATM session is expired or cancelled")
    return session


def _require_dispensable(amount_cents: int) -> None:
    if amount_cents > LIMIT_CENTS:
        raise DomainError(
            ErrorCode.ATM_LIMIT_EXCEEDED,
            f"amountCents {amount_cents} exceeds the ATM limit of {LIMIT_CENTS}",
            {"limitCents": LIMIT_CENTS},
        )
    if amount_cents % MULTIPLE_CENTS:
        raise DomainError(
            ErrorCode.ATM_AMOUNT_NOT_MULTIPLE,
            f"amountCents {amount_cents} is not a multiple of {MULTIPLE_CENTS}",
            {"multipleCents": MULTIPLE_CENTS},
        )
