"""Takes an account away from whoever holds its phone: shared by recovery and freezing."""

from sqlalchemy import bindparam, select

from cauce.auth.identities import Identity, find_user_id, lock_identity
from cauce.auth.phones import forget_phones
from cauce.auth.recovery_tokens import delete_recovery_token
from cauce.cards.service import update_card
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account
from cauce.ledger.holds import release_hold
from cauce.ledger.models import FailureReason, holds
from cauce.registration.models import VerificationChannel
from cauce.registration.verification import delete_code
from cauce.transfers.radar import erase_presence
from cauce.withdrawals.models import withdrawal_tokens

# The hold of an order that an ATM has taken has no expiry: the cash may be out already.
_SELECT_ISSUED_TOKEN_IDS = (
    select(holds.c.movement_id)
    .join(withdrawal_tokens, withdrawal_tokens.c.movement_id == holds.c.movement_id)
    .where(holds.c.account_id == bindparam("account_id"), holds.c.expires_at > bindparam("now"))
)


def lock_holder(transaction: Transaction, user_id: str) -> tuple[LockedAccount, Identity]:
    return lock_account(transaction, user_id), lock_identity(transaction, user_id)


def lock_holder_by_curp(transaction: Transaction, curp: str) -> tuple[LockedAccount, Identity]:
    user_id = find_user_id(transaction, curp)
    if user_id is None:
        raise DomainError(ErrorCode.CURP_NOT_REGISTERED, "curp has no account")
    return lock_holder(transaction, user_id)


def revoke_mailbox_proofs(transaction: Transaction, identity: Identity) -> None:
    """Void what was e-mailed, and what an e-mailed code earned. An institution code stays."""
    delete_code(transaction, identity.curp, VerificationChannel.EMAIL)
    delete_code(transaction, identity.curp, VerificationChannel.NEW_EMAIL)
    delete_recovery_token(transaction, identity.user_id, is_emailed=True)


def revoke_access(transaction: Transaction, account: LockedAccount, identity: Identity) -> None:
    """End every session, and void each code that one of them could have seen."""
    revoke_mailbox_proofs(transaction, identity)
    forget_phones(transaction, account.id)
    erase_presence(transaction, account.id)
    # A card number buys nothing without a current CVV, and a new one takes the PIN.
    update_card(transaction, account, cvv_expires_at=None)
    parameters = {"account_id": account.id, "now": transaction.now}
    for token_id in transaction.execute(_SELECT_ISSUED_TOKEN_IDS, parameters).scalars().all():
        release_hold(transaction, account, token_id, FailureReason.CANCELLED)
