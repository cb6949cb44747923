"""The partner's side of tokens."""

from datetime import timedelta

from sqlalchemy import bindparam, select, update

from cauce.attempts import AttemptLimit
from cauce.database import Transaction
from cauce.errors import CommittingError, DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account, require_not_frozen
from cauce.ledger.holds import capture_hold
from cauce.ledger.models import movements
from cauce.partners.models import partners
from cauce.partners.service import AuthenticatedPartner, count_unknown_code
from cauce.withdrawals.models import withdrawal_tokens
from cauce.withdrawals.schemas import PartnerReceipt, Token, TokenStatus
from cauce.withdrawals.service import get_token, hash_code

# Counted both for the code and for the CURP, so that knowing one does not help guess the other.
BRANCH_ATTEMPT_LIMIT = AttemptLimit("branch_redemption", max_count=5, window=timedelta(minutes=15))

_REFUSAL_BY_STATUS = {
    TokenStatus.REDEEMED: ErrorCode.TOKEN_ALREADY_REDEEMED,
    TokenStatus.EXPIRED: ErrorCode.TOKEN_EXPIRED,
    TokenStatus.CANCELLED: ErrorCode.TOKEN_CANCELLED,
}

_IS_MOVEMENT = movements.c.id == bindparam("movement_id")
_SELECT_BY_CODE = (
    select(movements.c.id, movements.c.account_id)
    .join_from(withdrawal_tokens, movements)
    .where(withdrawal_tokens.c.code_hash == bindparam("code_hash"))
)
_SELECT_RECEIPT = select(movements.c.amount_cents, movements.c.folio).where(_IS_MOVEMENT)
_PARTNER_NAME = select(partners.c.name).where(partners.c.id == bindparam("partner_id"))
_SET_COUNTERPARTY = (
    update(movements).where(_IS_MOVEMENT).values(counterparty=_PARTNER_NAME.scalar_subquery())
)


def lock_issued_token(
    transaction: Transaction, partner: AuthenticatedPartner, scope: str, code: str
) -> tuple[LockedAccount, Token]:
    """Return a redeemable token and its account, or raise the reason why there is none."""
    code_hash = hash_code(transaction, scope, code)
    movement = transaction.execute(_SELECT_BY_CODE, {"code_hash": code_hash}).first()
    if movement is None:
        count_unknown_code(transaction, partner)
        raise CommittingError(ErrorCode.TOKEN_NOT_FOUND, "No token matches this request")

    # The lock gives a race with cancellation, expiry or another redemption one winner.
    account = lock_account(transaction, movement.account_id)
    token = get_token(transaction, account.id, movement.id)
    if token.status != TokenStatus.ISSUED:
        raise DomainError(_REFUSAL_BY_STATUS[token.status], f"Token is {token.status}")
    require_not_frozen(account)
    return account, token


def capture_open_token(
    transaction: Transaction,
    partner: AuthenticatedPartner,
    account: LockedAccount,
    token_id: str,
    amount_cents: int,
) -> None:
    """Debit a token that any partner of its kind could redeem, and name this one on the receipt."""
    transaction.execute(_SET_COUNTERPARTY, {"movement_id": token_id, "partner_id": partner.id})
    capture_hold(transaction, account, token_id, amount_cents, partner.ledger_account)


def redeem_store_token(
    transaction: Transaction, partner: AuthenticatedPartner, code: str, purchase_cents: int
) -> str:
    """Debit the token's amount in favour of the chain, and return the movement id."""
    account, token = lock_issued_token(transaction, partner, partner.id, code)
    if token.min_purchase_cents and purchase_cents < token.min_purchase_cents:
        raise DomainError(
            ErrorCode.MINIMUM_PURCHASE_NOT_MET,
            f"purchaseCents {purchase_cents} is below the minimum of {token.min_purchase_cents}",
            {"minPurchaseCents": token.min_purchase_cents},
        )
    capture_hold(transaction, account, token.id, token.amount_cents, partner.ledger_account)
    return token.movement_id


def redeem_branch_token(
    transaction: Transaction, partner: AuthenticatedPartner, code: str, curp: str
) -> str:
    """Debit the token of the holder with `curp`, and return the movement id."""
    # Only token_not_found commits these counts; any other refusal rolls them back.
    for subject in (code, curp):
        BRANCH_ATTEMPT_LIMIT.require_attempt(transaction, subject)
    account, token = lock_issued_token(transaction, partner, curp, code)
    capture_open_token(transaction, partner, account, token.id, token.amount_cents)
    for subject in (code, curp):
        BRANCH_ATTEMPT_LIMIT.clear_attempts(transaction, subject)
    return token.movement_id


def get_partner_receipt(transaction: Transaction, movement_id: str) -> PartnerReceipt:
    row = transaction.execute(_SELECT_RECEIPT, {"movement_id": movement_id}).one()
    return PartnerReceipt(amount_cents=row.amount_cents, folio=row.folio)
