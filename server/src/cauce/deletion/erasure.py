"""Carries out a deletion request. Identity and ledger rows stay, as the law requires."""

from collections.abc import Sequence

from sqlalchemy import bindparam, delete, select, update

from cauce.auth.models import recovery_tokens
from cauce.auth.phones import forget_phones
from cauce.bills.saved_references import erase_saved_references
from cauce.cards.models import cards
from cauce.database import Parameters, Transaction
from cauce.deletion.messages import erase_queued_messages
from cauce.deletion.models import DeletionStatus, deletion_requests
from cauce.deletion.schemas import OperatorDeletionRequest
from cauce.deletion.service import close_request, get_overview, require_settled_account
from cauce.disputes.models import dispute_cases
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.models import accounts
from cauce.notifications.devices import erase_devices
from cauce.notifications.service import erase_notifications
from cauce.registration.models import registration_tokens, roster_entries
from cauce.registration.verification import delete_codes
from cauce.transfers.radar import erase_presence
from cauce.users.models import users
from cauce.workflows.access import lock_holder

_requests = deletion_requests.c
_SELECT_REQUESTS = (
    select(deletion_requests, users.c.curp, accounts.c.balance_cents)
    .join_from(deletion_requests, users)
    .join(accounts)
    .where(_requests.status == bindparam("status"))
    .order_by(_requests.requested_at)
)
_SELECT_OWNER = select(_requests.user_id).where(_requests.folio == bindparam("folio"))
# What no feature's own function erases. Each statement takes `owner_id` or `owner_curp`.
_ERASURE_STATEMENTS = (
    delete(cards).where(cards.c.account_id == bindparam("owner_id")),
    delete(recovery_tokens).where(recovery_tokens.c.user_id == bindparam("owner_id")),
    delete(registration_tokens).where(registration_tokens.c.curp == bindparam("owner_curp")),
    update(dispute_cases)
    .where(dispute_cases.c.user_id == bindparam("owner_id"))
    .values(note=None, response=None),
    update(roster_entries)
    .where(roster_entries.c.curp == bindparam("owner_curp"))
    .values(email=None),
    update(users)
    .where(users.c.id == bindparam("owner_id"))
    .values(email=None, verified_email=None, password_hash=None, pin_hash=None),
)
_CLEAR_ERASED_ROSTER_EMAILS = (
    update(roster_entries)
    .where(
        roster_entries.c.curp.in_(
            select(users.c.curp).where(
                users.c.curp.in_(bindparam("curps", expanding=True)),
                users.c.password_hash.is_(None),
            )
        )
    )
    .values(email=None)
)


def list_requests(
    transaction: Transaction, status: DeletionStatus
) -> list[OperatorDeletionRequest]:
    return transaction.fetch_models(OperatorDeletionRequest, _SELECT_REQUESTS, {"status": status})


def erase_account(transaction: Transaction, folio: str) -> None:
    user_id = transaction.execute(_SELECT_OWNER, {"folio": folio}).scalar()
    if user_id is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"No deletion request has the folio {folio!r}")
    _, identity = lock_holder(transaction, user_id)
    overview = get_overview(transaction, user_id)
    if overview.request is None or overview.request.folio != folio:
        raise DomainError(ErrorCode.ERASURE_NOT_DUE, f"Request {folio} is cancelled or erased")
    if transaction.now < overview.request.erasable_at:
        erasable_at = overview.request.erasable_at.isoformat(timespec="seconds")
        raise DomainError(
            ErrorCode.ERASURE_NOT_DUE, f"Holder can cancel request {folio} until {erasable_at}"
        )
    # A refund may have arrived since the request.
    require_settled_account(overview)

    erase_queued_messages(transaction, identity)
    erase_devices(transaction, user_id)
    forget_phones(transaction, user_id)
    erase_presence(transaction, user_id)
    erase_notifications(transaction, user_id)
    erase_saved_references(transaction, user_id)
    delete_codes(transaction, identity.curp)
    for statement in _ERASURE_STATEMENTS:
        transaction.execute(statement, {"owner_id": user_id, "owner_curp": identity.curp})
    close_request(transaction, user_id, DeletionStatus.ERASED)


def clear_erased_roster_emails(transaction: Transaction, entries: Sequence[Parameters]) -> None:
    """Erase again each address that a roster import has just brought back."""
    transaction.execute(
        _CLEAR_ERASED_ROSTER_EMAILS, {"curps": [entry["curp"] for entry in entries]}
    )
