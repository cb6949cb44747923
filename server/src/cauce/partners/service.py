from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, insert, select

from cauce.attempts import AttemptLimit
from cauce.crypto import generate_id, generate_token, hash_token
from cauce.database import Transaction
from cauce.errors import CauceError, DomainError, ErrorCode
from cauce.partners.models import PartnerType, merchant_chains, partners
from cauce.partners.schemas import Chain, ChainList, PartnerCredentials

MIN_PURCHASE_CENTS = 5_000
MAX_WITHDRAW_CENTS = 400_000
MAX_NAME_LENGTH = 80
# All the tills of a chain share one key, so the limit leaves room for their typing errors.
UNKNOWN_CODE_LIMIT = AttemptLimit("unknown_code", max_count=60, window=timedelta(minutes=1))

_SELECT_BY_API_KEY = select(partners.c.id, partners.c.type).where(
    (partners.c.api_key_hash == bindparam("api_key_hash"))
    | (
        (partners.c.previous_key_hash == bindparam("api_key_hash"))
        & (partners.c.previous_key_expires_at > bindparam("now"))
    )
)
_SELECT_CHAINS = (
    select(merchant_chains, partners.c.name)
    .join_from(merchant_chains, partners)
    .where(partners.c.api_key_hash.is_not(None))
)
_SELECT_ALL_CHAINS = _SELECT_CHAINS.order_by(partners.c.name)
_SELECT_CHAIN = _SELECT_CHAINS.where(merchant_chains.c.id == bindparam("chain_id"))


@dataclass(frozen=True)
class AuthenticatedPartner:
    id: str
    type: PartnerType

    @property
    def ledger_account(self) -> str:
        return f"partner:{self.id}"


def create_partner(
    transaction: Transaction,
    partner_type: PartnerType,
    name: str,
    max_withdraw_cents: int | None = None,
) -> PartnerCredentials:
    """Create a partner and return its API key, which cannot be read again."""
    name = " ".join(name.split())
    if not (name.isprintable() and 1 <= len(name) <= MAX_NAME_LENGTH):
        raise CauceError(f"name must have 1 to {MAX_NAME_LENGTH} printable characters")
    if max_withdraw_cents is not None and partner_type != PartnerType.STORE:
        raise CauceError(f"max_withdraw_cents applies to type store, not {partner_type}")

    credentials = PartnerCredentials(id=generate_id(), api_key=generate_token())
    partner = {
        "id": credentials.id,
        "type": partner_type,
        "name": name,
        "api_key_hash": hash_token(credentials.api_key),
        "created_at": transaction.now,
    }
    if not transaction.insert_if_absent(partners, partner):
        raise CauceError(f"a partner of type {partner_type} named {name!r} already exists")
    if partner_type == PartnerType.STORE:
        chain = {
            "id": credentials.id,
            "min_purchase_cents": MIN_PURCHASE_CENTS,
            "max_withdraw_cents": max_withdraw_cents or MAX_WITHDRAW_CENTS,
        }
        transaction.execute(insert(merchant_chains), chain)
    return credentials


def authenticate_partner(transaction: Transaction, api_key: str) -> AuthenticatedPartner:
    parameters = {"api_key_hash": hash_token(api_key), "now": transaction.now}
    row = transaction.execute(_SELECT_BY_API_KEY, parameters).first()
    if row is None:
        raise DomainError(ErrorCode.INVALID_TOKEN, "Bearer token is unknown or expired")
    return AuthenticatedPartner(row.id, PartnerType(row.type))


def authorize_partner(
    transaction: Transaction, partner: AuthenticatedPartner, allowed_types: Collection[PartnerType]
) -> None:
    if partner.type not in allowed_types:
        raise DomainError(
            ErrorCode.PARTNER_NOT_ALLOWED, f"A partner of type {partner.type} cannot make this call"
        )
    if retry_at := UNKNOWN_CODE_LIMIT.find_blocked_until(transaction, partner.id):
        raise DomainError(
            ErrorCode.RATE_LIMITED, "Partner sent too many unknown codes", {"retryAt": retry_at}
        )


def count_unknown_code(transaction: Transaction, partner: AuthenticatedPartner) -> None:
    """Count a guess. Follow it with a CommittingError, or the count is rolled back."""
    UNKNOWN_CODE_LIMIT.count_attempt(transaction, partner.id)


def list_chains(transaction: Transaction) -> ChainList:
    return ChainList(items=transaction.fetch_models(Chain, _SELECT_ALL_CHAINS))


def get_chain(transaction: Transaction, chain_id: str) -> Chain:
    chain = transaction.find_model(Chain, _SELECT_CHAIN, {"chain_id": chain_id})
    if chain is None:
        raise DomainError(ErrorCode.CHAIN_NOT_FOUND, "chainId is not a participating chain")
    return chain
