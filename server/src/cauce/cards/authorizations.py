"""The card processor's side: authorize, capture, reverse and refund."""

import hmac
from datetime import timedelta

from sqlalchemy import bindparam, insert, select

from cauce.attempts import AttemptLimit
from cauce.cards.credentials import derive_cvv, format_expiry
from cauce.cards.models import LockReason, card_authorizations, cards
from cauce.cards.schemas import Authorization, AuthorizationBody, AuthorizationStatus
from cauce.cards.service import StoredCard, get_stored_card, hash_pan, lock_card, update_card
from cauce.database import Transaction
from cauce.errors import CommittingError, DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account
from cauce.ledger.details import MovementDetails, update_details
from cauce.ledger.history import get_movement
from cauce.ledger.holds import capture_hold, create_hold, release_hold
from cauce.ledger.models import FailureReason, MovementStatus, MovementType, movements
from cauce.ledger.postings import NewMovement
from cauce.ledger.refunds import get_refunded_cents, refund_movement
from cauce.ledger.schemas import Movement
from cauce.notifications.models import NotificationType
from cauce.notifications.schemas import NotificationValues
from cauce.notifications.service import record_notification
from cauce.partners.service import AuthenticatedPartner

AUTHORIZATION_LIFETIME = timedelta(days=7)
MAX_CVV_FAILURE_COUNT = 5
# Whoever has a card's number could otherwise flood its holder's inbox.
DECLINE_NOTIFICATION_LIMIT = AttemptLimit("card_decline", max_count=10, window=timedelta(hours=1))

_STATUS_BY_MOVEMENT_STATUS = {
    MovementStatus.PENDING: AuthorizationStatus.AUTHORIZED,
    MovementStatus.COMPLETED: AuthorizationStatus.CAPTURED,
    MovementStatus.REVERSED: AuthorizationStatus.REFUNDED,
    MovementStatus.FAILED: AuthorizationStatus.REVERSED,
}

_SELECT_CARD_OWNER = select(cards.c.account_id).where(cards.c.pan_hash == bindparam("pan_hash"))
_INSERT_AUTHORIZATION = insert(card_authorizations)
_SELECT_AUTHORIZATION = (
    select(movements.c.account_id, card_authorizations.c.partner_id)
    .join_from(card_authorizations, movements)
    .where(card_authorizations.c.movement_id == bindparam("authorization_id"))
)


def authorize_purchase(
    transaction: Transaction, partner: AuthenticatedPartner, purchase: AuthorizationBody
) -> str:
    """Hold the amount and return the id that the authorization and its movement share."""
    pan_hash = hash_pan(transaction, purchase.pan)
    account_id = transaction.execute(_SELECT_CARD_OWNER, {"pan_hash": pan_hash}).scalar()
    if account_id is None:
        raise DomainError(ErrorCode.CARD_NOT_FOUND, "pan matches no card")

    account = lock_account(transaction, account_id)
    card = get_stored_card(transaction, account)
    movement = NewMovement(
        MovementType.CARD_PURCHASE, purchase.amount_cents, purchase.merchant_name
    )
    try:
        _verify_card(transaction, account, card, purchase)
        expires_at = transaction.now + AUTHORIZATION_LIFETIME
        movement_id = create_hold(transaction, account, movement, expires_at)
    except DomainError as error:
        _notify_decline(transaction, account, purchase, error.code)
        # The original message and details can state the holder's balance.
        raise CommittingError(error.code, f"Purchase declined: {error.code}") from error
    transaction.execute(
        _INSERT_AUTHORIZATION, {"movement_id": movement_id, "partner_id": partner.id}
    )
    return movement_id


def capture_authorization(
    transaction: Transaction,
    partner: AuthenticatedPartner,
    authorization_id: str,
    amount_cents: int,
) -> str:
    """A later lock or freeze does not prevent this: the merchant was promised the money."""
    account = _lock_authorization(transaction, partner, authorization_id)
    authorized_cents = _get_pending_movement(transaction, account, authorization_id).amount_cents
    if amount_cents > authorized_cents:
        raise DomainError(
            ErrorCode.CAPTURE_EXCEEDS_HOLD,
            f"amountCents {amount_cents} exceeds the authorized {authorized_cents}",
            {"authorizedCents": authorized_cents},
        )
    if amount_cents < authorized_cents:
        details = MovementDetails(authorized_cents=authorized_cents)
        update_details(transaction, authorization_id, details)
    capture_hold(transaction, account, authorization_id, amount_cents, partner.ledger_account)
    return authorization_id


def reverse_authorization(
    transaction: Transaction, partner: AuthenticatedPartner, authorization_id: str
) -> str:
    account = _lock_authorization(transaction, partner, authorization_id)
    movement = _get_pending_movement(transaction, account, authorization_id)
    release_hold(transaction, account, movement.id, FailureReason.CANCELLED)
    return authorization_id


def refund_authorization(
    transaction: Transaction,
    partner: AuthenticatedPartner,
    authorization_id: str,
    amount_cents: int,
) -> str:
    account = _lock_authorization(transaction, partner, authorization_id)
    refund_movement(transaction, account, authorization_id, amount_cents, partner.ledger_account)
    return authorization_id


def get_authorization(transaction: Transaction, authorization_id: str) -> Authorization:
    row = transaction.execute(_SELECT_AUTHORIZATION, {"authorization_id": authorization_id}).one()
    movement = get_movement(transaction, row.account_id, authorization_id)
    return Authorization(
        id=movement.id,
        status=_derive_status(movement),
        amount_cents=movement.amount_cents,
        refunded_cents=get_refunded_cents(movement),
        folio=movement.folio,
    )


def _verify_card(
    transaction: Transaction, account: LockedAccount, card: StoredCard, purchase: AuthorizationBody
) -> None:
    if card.lock_reason:
        raise DomainError(ErrorCode.CARD_LOCKED, "Card is locked")
    if purchase.expiry != format_expiry(card.expires_on):
        _count_failure(transaction, account, card)
        raise DomainError(ErrorCode.INVALID_EXPIRY, "expiry is not the card's")

    is_cvv_active = card.cvv_expires_at is not None and transaction.now < card.cvv_expires_at
    expected_cvv = derive_cvv(transaction.keyring, account.id, card.reveal_count)
    if not (is_cvv_active and hmac.compare_digest(purchase.cvv, expected_cvv)):
        _count_failure(transaction, account, card)
        raise DomainError(ErrorCode.INVALID_CVV, "cvv is incorrect or has expired")
    if card.cvv_failure_count:
        update_card(transaction, account, cvv_failure_count=0)


def _count_failure(transaction: Transaction, account: LockedAccount, card: StoredCard) -> None:
    failure_count = card.cvv_failure_count + 1
    if failure_count < MAX_CVV_FAILURE_COUNT:
        update_card(transaction, account, cvv_failure_count=failure_count)
    else:
        lock_card(transaction, account, LockReason.CVV_FAILURES)


def _notify_decline(
    transaction: Transaction, account: LockedAccount, purchase: AuthorizationBody, reason: ErrorCode
) -> None:
    if DECLINE_NOTIFICATION_LIMIT.count_attempt(transaction, account.id).is_allowed:
        values = NotificationValues(
            amount_cents=purchase.amount_cents, counterparty=purchase.merchant_name, reason=reason
        )
        record_notification(transaction, account.id, NotificationType.CARD_DECLINED, values)


def _lock_authorization(
    transaction: Transaction, partner: AuthenticatedPartner, authorization_id: str
) -> LockedAccount:
    row = transaction.execute(_SELECT_AUTHORIZATION, {"authorization_id": authorization_id}).first()
    if row is None or row.partner_id != partner.id:
        raise DomainError(ErrorCode.NOT_FOUND, "Partner has no authorization with this id")
    return lock_account(transaction, row.account_id)


def _get_pending_movement(
    transaction: Transaction, account: LockedAccount, authorization_id: str
) -> Movement:
    movement = get_movement(transaction, account.id, authorization_id)
    if (status := _derive_status(movement)) != AuthorizationStatus.AUTHORIZED:
        raise DomainError(
            ErrorCode.AUTHORIZATION_NOT_PENDING, f"Authorization is {status}", {"status": status}
        )
    return movement


def _derive_status(movement: Movement) -> AuthorizationStatus:
    if movement.failure_reason == FailureReason.EXPIRED:
        return AuthorizationStatus.EXPIRED
    return _STATUS_BY_MOVEMENT_STATUS[movement.status]
