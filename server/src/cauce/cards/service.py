"""The holder's side of the digital card."""

from datetime import date, datetime, timedelta

from pydantic import BaseModel
from sqlalchemy import bindparam, select, update

from cauce.cards.credentials import (
    PAN_PURPOSE,
    compute_expiry_date,
    derive_cvv,
    format_expiry,
    generate_pan,
)
from cauce.cards.models import LockReason, cards
from cauce.cards.schemas import Card, RevealedCard
from cauce.clock import get_program_day
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account, require_not_frozen

CVV_LIFETIME = timedelta(seconds=300)

_IS_CARD = cards.c.account_id == bindparam("owner_id")
_SELECT_STORED_CARD = select(cards).where(_IS_CARD)
_SELECT_CARD = select(
    cards.c.last4, cards.c.lock_reason.is_not(None).label("locked"), cards.c.lock_reason
).where(_IS_CARD)
_UPDATE_CARD = update(cards).where(_IS_CARD)


class StoredCard(BaseModel):
    encrypted_pan: bytes
    expires_on: date
    lock_reason: LockReason | None
    reveal_count: int
    cvv_expires_at: datetime | None
    cvv_failure_count: int


def hash_pan(transaction: Transaction, pan: str) -> bytes:
    return transaction.keyring.compute_hash(PAN_PURPOSE, pan)


def find_card(transaction: Transaction, account_id: str) -> Card | None:
    return transaction.find_model(Card, _SELECT_CARD, {"owner_id": account_id})


def get_stored_card(transaction: Transaction, account: LockedAccount) -> StoredCard:
    card = transaction.find_model(StoredCard, _SELECT_STORED_CARD, {"owner_id": account.id})
    if card is None:
        raise DomainError(ErrorCode.CARD_NOT_FOUND, "Card was erased during the request")
    return card


def update_card(transaction: Transaction, account: LockedAccount, **values: object) -> None:
    transaction.execute(_UPDATE_CARD, {"owner_id": account.id, **values})


def issue_card(transaction: Transaction, account_id: str) -> Card:
    """Return the account's card, which is created on first use. A taken number is drawn again."""
    while (card := find_card(transaction, account_id)) is None:
        pan = generate_pan(transaction.settings.card_bin)
        new_card = {
            "account_id": account_id,
            "pan_hash": hash_pan(transaction, pan),
            "encrypted_pan": transaction.keyring.encrypt(PAN_PURPOSE, pan),
            "last4": pan[-4:],
            "expires_on": compute_expiry_date(get_program_day(transaction.now)),
            "reveal_count": 0,
            "cvv_failure_count": 0,
        }
        transaction.insert_if_absent(cards, new_card)
    return card


def lock_card(transaction: Transaction, account: LockedAccount, reason: LockReason) -> None:
    """Also ends the current CVV, so unlocking allows no purchase until the PIN reveals another."""
    update_card(transaction, account, lock_reason=reason, cvv_expires_at=None, cvv_failure_count=0)


def set_card_locked(transaction: Transaction, account_id: str, is_locked: bool) -> Card:
    account = lock_account(transaction, account_id)
    last4 = issue_card(transaction, account_id).last4
    if is_locked:
        lock_card(transaction, account, LockReason.HOLDER)
        return Card(last4=last4, locked=True, lock_reason=LockReason.HOLDER)
    update_card(transaction, account, lock_reason=None)
    return Card(last4=last4, locked=False, lock_reason=None)


def reveal_card(transaction: Transaction, account: LockedAccount) -> RevealedCard:
    """Issue a CVV that differs from the previous one, and renew a card that would expire."""
    require_not_frozen(account)
    if issue_card(transaction, account.id).locked:
        raise DomainError(ErrorCode.CARD_LOCKED, "Card is locked")

    card = get_stored_card(transaction, account)
    reveal_count = card.reveal_count
    previous_cvv = cvv = derive_cvv(transaction.keyring, account.id, reveal_count)
    while cvv == previous_cvv:
        reveal_count += 1
        cvv = derive_cvv(transaction.keyring, account.id, reveal_count)

    today = get_program_day(transaction.now)
    expires_on = card.expires_on if card.expires_on > today else compute_expiry_date(today)
    cvv_expires_at = transaction.now + CVV_LIFETIME
    update_card(
        transaction,
        account,
        reveal_count=reveal_count,
        cvv_expires_at=cvv_expires_at,
        expires_on=expires_on,
    )
    return RevealedCard(
        pan=transaction.keyring.decrypt(PAN_PURPOSE, card.encrypted_pan),
        expiry=format_expiry(expires_on),
        cvv=cvv,
        cvv_expires_at=cvv_expires_at,
    )
