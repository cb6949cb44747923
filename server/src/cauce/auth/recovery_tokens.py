"""The proof that a verification code was accepted, which the new password is then sent with."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, delete, insert, select

from cauce.auth.models import recovery_tokens
from cauce.crypto import generate_token, hash_token
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode

RECOVERY_TOKEN_LIFETIME = timedelta(minutes=30)

_SELECT_TOKEN = select(
    recovery_tokens.c.user_id, recovery_tokens.c.is_emailed, recovery_tokens.c.request_hash
).where(
    recovery_tokens.c.token_hash == bindparam("token_hash"),
    recovery_tokens.c.expires_at > bindparam("now"),
)
_INSERT_TOKEN = insert(recovery_tokens)
_DELETE_TOKEN = delete(recovery_tokens).where(
    recovery_tokens.c.user_id == bindparam("user_id"),
    recovery_tokens.c.is_emailed == bindparam("is_emailed"),
)


@dataclass(frozen=True)
class RecoveryGrant:
    user_id: str
    is_emailed: bool
    # Set once the token is used.
    request_hash: bytes | None = None


def create_recovery_token(transaction: Transaction, grant: RecoveryGrant) -> str:
    token = generate_token()
    store_recovery_token(transaction, token, grant)
    return token


def store_recovery_token(transaction: Transaction, token: str, grant: RecoveryGrant) -> None:
    delete_recovery_token(transaction, grant.user_id, is_emailed=grant.is_emailed)
    expires_at = transaction.now + RECOVERY_TOKEN_LIFETIME
    transaction.execute(
        _INSERT_TOKEN, {**vars(grant), "token_hash": hash_token(token), "expires_at": expires_at}
    )


def get_recovery_grant(transaction: Transaction, token: str) -> RecoveryGrant:
    parameters = {"token_hash": hash_token(token), "now": transaction.now}
    row = transaction.execute(_SELECT_TOKEN, parameters).first()
    if row is None:
        raise DomainError(ErrorCode.INVALID_RECOVERY_TOKEN, "recoveryToken is unknown or expired")
    return RecoveryGrant(*row)


def delete_recovery_token(transaction: Transaction, user_id: str, *, is_emailed: bool) -> None:
    transaction.execute(_DELETE_TOKEN, {"user_id": user_id, "is_emailed": is_emailed})
