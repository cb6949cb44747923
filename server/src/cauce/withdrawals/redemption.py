"""The partner's side of withdrawal tokens."""

from sqlalchemy import bindparam, select

from cauce.database import Transaction
from cauce.errors import CommittingError, DomainError, ErrorCode
from cauce.ledger.accounts import lock_account, require_not_frozen
from cauce.ledger.holds import capture_hold
from cauce.ledger.models import movements
from cauce.partners.service import AuthenticatedPartner, count_unknown_code
from cauce.withdrawals.models import withdrawal_tokens
from cauce.withdrawals.schemas import Redemption, Token, TokenStatus
from cauce.withdrawals.service import get_token, hash_code

_REFUSAL_BY_STATUS = {
    TokenStatus.REDEEMED: ErrorCode.TOKEN_ALREADY_REDEEMED,
    TokenStatus.EXPIRED: ErrorCode.TOKEN_EXPIRED,
    TokenStatus.CANCELLED: ErrorCode.TOKEN_CANCELLED,
}

_SELECT_BY_CODE = (
    select(movements.c.id, movements.c.account_id)
    .join_from(withdrawal_tokens, movements)
    .where(withdrawal_tokens.c.code_hash == bindparam("code_hash"))
)
_SELECT_REDEMPTION = select(movements.c.amount_cents, movements.c.folio).where(
    movements.c.id == bindparam("movement_id")
)


def redeem_store_token(
    transaction: Transaction, partner: AuthenticatedPartner, code: str, purchase_cents: int
) -> str:
    """Debit the token's amount in favour of the chain, and return the movement id."""
    code_hash = hash_code(transaction, partner.id, code)
    movement = transaction.execute(_SELECT_BY_CODE, {"code_hash": code_hash}).first()
    if movement is None:
        count_unknown_code(transaction, partner)
        raise CommittingError(ErrorCode.TOKEN_NOT_FOUND, "code matches no token of this chain")

    # The lock gives a race with cancellation, expiry or another redemption one winner.
    account = lock_account(transaction, movement.account_id)
    token = get_token(transaction, account.id, movement.id)
    _require_redeemable(token, purchase_cents)
    require_not_frozen(account)
    capture_hold(transaction, account, movement.id, token.amount_cents, partner.ledger_account)
    return token.movement_id


def get_redemption(transaction: Transaction, movement_id: str) -> Redemption:
    row = transaction.execute(_SELECT_REDEMPTION, {"movement_id": movement_id}).one()
    return Redemption(amount_cents=row.amount_cents, folio=row.folio)


def _require_redeemable(token: Token, purchase_cents: int) -> None:
    if token.status != TokenStatus.ISSUED:
        raise DomainError(_REFUSAL_BY_STATUS[token.status], f"Token is {token.status}")
    if token.min_purchase_cents and purchase_cents < token.min_purchase_cents:
        raise DomainError(
            ErrorCode.MINIMUM_PURCHASE_NOT_MET,
            f"purchaseCents {purchase_cents} is below the minimum of {token.min_purchase_cents}",
            {"minPurchaseCents": token.min_purchase_cents},
        )
