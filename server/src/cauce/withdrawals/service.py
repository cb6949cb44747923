"""The holder's side of withdrawal tokens."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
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
from cauce.schemas import Language
from cauce.users.models import users
from cauce.users.service import get_user
from cauce.withdrawals.models import WithdrawalChannel, withdrawal_tokens
from cauce.withdrawals.schemas import Token, TokenList, TokenStatus

STORE_TOKEN_LIFETIME = timedelta(minutes=10)
BRANCH_TOKEN_LIFETIME = timedelta(hours=2)
# The counterparty until a redemption names the branch.
ANY_BRANCH_NAMES: Mapping[Language, str] = {"es": "Cualquier sucursal", "en": "Any branch"}
CODE_PURPOSE = "withdrawal_code"

_SELECT_TOKENS = select(
    withdrawal_tokens,
    partners.c.name.label("chain_name"),
    merchant_chains.c.min_purchase_cents,
    movements.c.amount_cents,
    holds.c.expires_at.label("hold_expires_at"),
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
# An ATM order has no code for the holder to show.
_SELECT_ISSUED_TOKENS = _SELECT_TOKENS.where(
    holds.c.account_id == bindparam("account_id"),
    IS_HOLD_ACTIVE,
    withdrawal_tokens.c.channel != WithdrawalChannel.ATM.value,
).order_by(holds.c.movement_id.desc())
_SELECT_LANGUAGE = select(users.c.language).where(users.c.id == bindparam("user_id"))


@dataclass(frozen=True)
class TokenTerms:
    channel: WithdrawalChannel
    lifetime: timedelta
    # What a partner must know besides the code to find the token: a chain id or a CURP.
    scope: str
    digit_count: int = 12
    chain_id: str | None = None


def hash_code(transaction: Transaction, scope: str, code: str) -> bytes:
    """Hash `code` with its scope, so that nobody outside the scope can even find the token."""
    return transaction.keyring.compute_hash(CODE_PURPOSE, scope, code)


def translate_name(transaction: Transaction, user_id: str, names: Mapping[Language, str]) -> str:
    return names[transaction.execute(_SELECT_LANGUAGE, {"user_id": user_id}).scalar_one()]


def issue_token(
    transaction: Transaction, account: LockedAccount, movement: NewMovement, terms: TokenTerms
) -> str:
    """Reserve the amount and return the id that the token and its pending movement share."""
    expires_at = transaction.now + terms.lifetime
    movement_id = create_hold(transaction, account, movement, expires_at)
    # Draw codes until one is new to the scope, so that a code never names two tokens.
    while True:
        code = generate_digits(terms.digit_count)
        token = {
            "movement_id": movement_id,
            "channel": terms.channel,
            "chain_id": terms.chain_id,
            "code_hash": hash_code(transaction, terms.scope, code),
            "encrypted_code": transaction.keyring.encrypt(CODE_PURPOSE, code),
            "expires_at": expires_at,
        }
        if transaction.insert_if_absent(withdrawal_tokens, token):
            return movement_id


def issue_store_token(
    transaction: Transaction, account: LockedAccount, chain_id: str, amount_cents: int
) -> str:
    chain = get_chain(transaction, chain_id)
    if amount_cents > chain.max_withdraw_cents:
        raise DomainError(
            ErrorCode.CHAIN_LIMIT_EXCEEDED,
            f"amountCents {amount_cents} exceeds the chain's limit of {chain.max_withdraw_cents}",
            {"limitCents": chain.max_withdraw_cents},
        )
    movement = NewMovement(MovementType.STORE_WITHDRAWAL, amount_cents, chain.name)
    terms = TokenTerms(WithdrawalChannel.STORE, STORE_TOKEN_LIFETIME, chain_id, chain_id=chain_id)
    return issue_token(transaction, account, movement, terms)


def issue_branch_token(transaction: Transaction, account: LockedAccount, amount_cents: int) -> str:
    counterparty = translate_name(transaction, account.id, ANY_BRANCH_NAMES)
    movement = NewMovement(MovementType.BRANCH_WITHDRAWAL, amount_cents, counterparty)
    curp = get_user(transaction, account.id).curp
    terms = TokenTerms(WithdrawalChannel.BRANCH, BRANCH_TOKEN_LIFETIME, curp, digit_count=8)
    return issue_token(transaction, account, movement, terms)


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


def _derive_status(row: Row[*tuple[Any, ...]]) -> TokenStatus:
    if row.movement_status == MovementStatus.FAILED:
        is_expired = row.failure_reason == FailureReason.EXPIRED
        return TokenStatus.EXPIRED if is_expired else TokenStatus.CANCELLED
    # An order that an ATM has taken is still pending, but its hold no longer expires.
    return TokenStatus.ISSUED if row.hold_expires_at else TokenStatus.REDEEMED


def _build_token(transaction: Transaction, row: Row[*tuple[Any, ...]]) -> Token:
    return Token(
        id=row.movement_id,
        channel=row.channel,
        merchant_chain=row.chain_name,
        min_purchase_cents=row.min_purchase_cents,
        amount_cents=row.amount_cents,
        code=transaction.keyring.decrypt(CODE_PURPOSE, row.encrypted_code),
        expires_at=row.expires_at,
        status=_derive_status(row),
        movement_id=row.movement_id,
    )
