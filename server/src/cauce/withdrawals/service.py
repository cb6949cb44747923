"""The holder's side of withdrawal tokens."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row, bindparam, select

from cauce.crypto import generate_digits
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import IS_HOLD_ACTIVE, LockedAccount, lock_account
from cauce.ledger.history import CURRENT_FAILURE_REASON, CURRENT_STATUS, MOVEMENTS_WITH_HOLDS
from cauce.ledger.holds import create_hold, release_hold
from cauce.ledger.models import FailureReason, MovementStatus, MovementType, holds, movements
from cauce.ledger.postings import NewMovement
from cauce.partners.models import merchant_chains, partners
from cauce.partners.service import get_chain
from cauce.withdrawals.models import WithdrawalChannel, withdrawal_tokens
from cauce.withdrawals.schemas import Token, TokenList, TokenStatus

STORE_TOKEN_LIFETIME = timedelta(minutes=10)
STORE_CODE_DIGIT_COUNT = 12
CODE_PURPOSE = "withdrawal_code"

_SELECT_TOKENS = select(
    withdrawal_tokens,
    partners.c.name.label("chain_name"),
    merchant_chains.c.min_purchase_cents,
    movements.c.amount_cents,
    CURRENT_STATUS.label("movement_status"),
    CURRENT_FAILURE_REASON.label("failure_reason"),
).select_from(
    MOVEMENTS_WITH_HOLDS.join(withdrawal_tokens, withdrawal_tokens.c.movement_id == movements.c.id)
    .outerjoin(merchant_chains)
    .outerjoin(partners)
)
_SELECT_TOKEN = _SELECT_TOKENS.where(
    movements.c.id == bindparam("token_id"), movements.c.account_id == bindparam("account_id")
)
_SELECT_ISSUED_TOKENS = _SELECT_TOKENS.where(
    holds.c.account_id == bindparam("account_id"), IS_HOLD_ACTIVE
).order_by(holds.c.movement_id.desc())


def hash_code(transaction: Transaction, chain_id: str, code: str) -> bytes:
    """Hash `code` with its chain, so that no other partner can even find the token."""
    return transaction.keyring.compute_hash(CODE_PURPOSE, chain_id, code)


def issue_store_token(
    transaction: Transaction, account: LockedAccount, chain_id: str, amount_cents: int
) -> str:
    """Reserve the amount and return the id that the token and its pending movement share."""
    chain = get_chain(transaction, chain_id)
    if amount_cents > chain.max_withdraw_cents:
        raise DomainError(
            ErrorCode.CHAIN_LIMIT_EXCEEDED,
            f"amountCents {amount_cents} exceeds the chain's limit of {chain.max_withdraw_cents}",
            {"limitCents": chain.max_withdraw_cents},
        )
    expires_at = transaction.now + STORE_TOKEN_LIFETIME
    movement = NewMovement(MovementType.STORE_WITHDRAWAL, amount_cents, chain.name)
    movement_id = create_hold(transaction, account, movement, expires_at)
    _insert_store_token(transaction, movement_id, chain_id, expires_at)
    return movement_id


def get_token(transaction: Transaction, account_id: str, token_id: str) -> Token:
    parameters = {"account_id": account_id, "token_id": token_id, "now": transaction.now}
    row = transaction.execute(_SELECT_TOKEN, parameters).first()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, "Holder has no withdrawal token with this id")
    return _build_token(transaction, row)


def list_issued_tokens(transaction: Transaction, account_id: str) -> TokenList:
    parameters = {"account_id": account_id, "now": transaction.now}
    rows = transaction.execute(_SELECT_ISSUED_TOKENS, parameters)
    return TokenList(items=[_build_token(transaction, row) for row in rows])


def cancel_token(transaction: Transaction, account_id: str, token_id: str) -> Token:
    """Release an issued token. An expired or cancelled one is returned as it is."""
    account = lock_account(transaction, account_id)
    status = get_token(transaction, account_id, token_id).status
    if status == TokenStatus.REDEEMED:
        raise DomainError(ErrorCode.TOKEN_ALREADY_REDEEMED, "Token is redeemed")
    if status == TokenStatus.ISSUED:
        release_hold(transaction, account, token_id, FailureReason.CANCELLED)
    return get_token(transaction, account_id, token_id)


def _insert_store_token(
    transaction: Transaction, movement_id: str, chain_id: str, expires_at: datetime
) -> None:
    """Draw codes until one is new to the chain, so that a code never names two tokens."""
    while True:
        code = generate_digits(STORE_CODE_DIGIT_COUNT)
        token = {
            "movement_id": movement_id,
            "channel": WithdrawalChannel.STORE,
            "chain_id": chain_id,
            "code_hash": hash_code(transaction, chain_id, code),
            "encrypted_code": transaction.keyring.encrypt(CODE_PURPOSE, code),
            "expires_at": expires_at,
        }
        if transaction.insert_if_absent(withdrawal_tokens, token):
            return


def _derive_status(movement_status: str, failure_reason: str | None) -> TokenStatus:
    if movement_status == MovementStatus.PENDING:
        return TokenStatus.ISSUED
    if movement_status != MovementStatus.FAILED:
        return TokenStatus.REDEEMED
    return TokenStatus.EXPIRED if failure_reason == FailureReason.EXPIRED else TokenStatus.CANCELLED


def _build_token(transaction: Transaction, row: Row[*tuple[Any, ...]]) -> Token:
    return Token(
        id=row.movement_id,
        channel=row.channel,
        merchant_chain=row.chain_name,
        min_purchase_cents=row.min_purchase_cents,
        amount_cents=row.amount_cents,
        code=transaction.keyring.decrypt(CODE_PURPOSE, row.encrypted_code),
        expires_at=row.expires_at,
        status=_derive_status(row.movement_status, row.failure_reason),
        movement_id=row.movement_id,
    )
