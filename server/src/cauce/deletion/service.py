"""A holder's request to delete their data. It blocks the account until it is cancelled."""

from datetime import timedelta

from sqlalchemy import bindparam, func, select, update

from cauce.auth.identities import update_identity
from cauce.auth.phones import end_other_sessions
from cauce.auth.pins import verify_pin
from cauce.auth.sessions import authenticate_holder
from cauce.benefits.service import list_uncollected_deposits
from cauce.database import Transaction
from cauce.deletion.emails import DELETION_REQUESTED_EMAIL
from cauce.deletion.models import DeletionStatus, deletion_requests
from cauce.deletion.schemas import DeletionOverview, DeletionRequest
from cauce.disputes.service import count_open_cases
from cauce.errors import DomainError, ErrorCode
from cauce.folios import insert_with_folio
from cauce.gift_cards.service import list_gift_cards
from cauce.ledger.accounts import IS_HOLD_ACTIVE, get_balance
from cauce.ledger.models import holds
from cauce.notifications.email import enqueue_email
from cauce.transfers.radar import erase_presence
from cauce.users.models import UserStatus
from cauce.workflows.access import lock_holder

FOLIO_PREFIX = "E-"
# Time to undo a mistake, or a request made by whoever took the phone.
CANCELLATION_PERIOD = timedelta(days=7)

_requests = deletion_requests.c
_IS_PENDING = (_requests.user_id == bindparam("owner_id")) & (
    _requests.status == DeletionStatus.PENDING.value
)
_SELECT_PENDING = select(deletion_requests).where(_IS_PENDING)
_UPDATE_PENDING = update(deletion_requests).where(_IS_PENDING)
_COUNT_ACTIVE_HOLDS = select(func.count()).where(
    holds.c.account_id == bindparam("account_id"), IS_HOLD_ACTIVE
)


def get_overview(transaction: Transaction, user_id: str) -> DeletionOverview:
    hold_parameters = {"account_id": user_id, "now": transaction.now}
    deposits = list_uncollected_deposits(transaction, user_id)
    return DeletionOverview(
        request=transaction.find_model(DeletionRequest, _SELECT_PENDING, {"owner_id": user_id}),
        balance_cents=get_balance(transaction, user_id).balance_cents,
        pending_movement_count=transaction.execute(
            _COUNT_ACTIVE_HOLDS, hold_parameters
        ).scalar_one(),
        open_case_count=count_open_cases(transaction, user_id),
        uncollected_deposit_cents=sum(deposit.amount_cents for deposit in deposits),
        has_gift_cards=bool(list_gift_cards(transaction, user_id, None).items),
    )


def require_settled_account(overview: DeletionOverview) -> None:
    """Refuse while the holder has money or an open case. A pending movement is money too."""
    if overview.balance_cents:
        raise DomainError(
            ErrorCode.BALANCE_NOT_ZERO,
            f"Balance is {overview.balance_cents} cents; deletion requires 0",
            {
                "balanceCents": overview.balance_cents,
                "pendingMovementCount": overview.pending_movement_count,
            },
        )
    if overview.open_case_count:
        raise DomainError(
            ErrorCode.CASE_PENDING, f"Open case count is {overview.open_case_count}; expected 0"
        )


def request_deletion(transaction: Transaction, access_token: str, pin: str) -> DeletionRequest:
    """Block the account and end its other sessions. A repeat returns the pending request."""
    session = authenticate_holder(transaction, access_token)
    account, identity = lock_holder(transaction, session.user_id)
    verify_pin(transaction, session, pin)
    overview = get_overview(transaction, account.id)
    if overview.request:
        return overview.request
    require_settled_account(overview)

    values = {
        "user_id": account.id,
        "status": DeletionStatus.PENDING,
        "requested_at": transaction.now,
        "erasable_at": transaction.now + CANCELLATION_PERIOD,
    }
    folio = insert_with_folio(transaction, deletion_requests, values, FOLIO_PREFIX)
    update_identity(transaction, account.id, status=UserStatus.DELETION_REQUESTED)
    end_other_sessions(transaction, account.id, session.id)
    erase_presence(transaction, account.id)
    if identity.verified_email:
        email = DELETION_REQUESTED_EMAIL.render_email(
            identity.verified_email,
            identity.language,
            folio=folio,
            day_count=CANCELLATION_PERIOD.days,
        )
        enqueue_email(transaction, email)
    return DeletionRequest.model_validate({**values, "folio": folio})


def cancel_deletion(transaction: Transaction, access_token: str) -> None:
    lock_holder(transaction, authenticate_holder(transaction, access_token).user_id)
    # Again under the lock: an erasure that held it has ended this session.
    user_id = authenticate_holder(transaction, access_token).user_id
    close_request(transaction, user_id, DeletionStatus.CANCELLED)
    update_identity(transaction, user_id, status=UserStatus.ACTIVE)


def close_request(transaction: Transaction, user_id: str, status: DeletionStatus) -> None:
    closure = {"owner_id": user_id, "status": status, "closed_at": transaction.now}
    transaction.execute(_UPDATE_PENDING, closure)
