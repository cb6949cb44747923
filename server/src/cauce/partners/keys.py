"""The operator's view of partners, and the replacement and revocation of their API keys."""

from datetime import timedelta

from sqlalchemy import select, update

from cauce.crypto import generate_token, hash_token
from cauce.database import Transaction
from cauce.errors import CauceError
from cauce.partners.models import PartnerType, merchant_chains, partners
from cauce.partners.schemas import PartnerCredentials
from cauce.schemas import ApiModel


class PartnerSummary(ApiModel):
    id: str
    type: PartnerType
    name: str
    is_revoked: bool
    max_withdraw_cents: int | None


def list_partners(transaction: Transaction) -> list[PartnerSummary]:
    statement = select(
        partners.c.id,
        partners.c.type,
        partners.c.name,
        partners.c.api_key_hash.is_(None).label("is_revoked"),
        merchant_chains.c.max_withdraw_cents,
    ).outerjoin_from(partners, merchant_chains)
    return transaction.fetch_models(PartnerSummary, statement.order_by("type", "name"))


def rotate_api_key(
    transaction: Transaction, partner_id: str, overlap: timedelta
) -> PartnerCredentials:
    """Issue a new key, to a revoked partner too. The current key works for `overlap` more."""
    credentials = PartnerCredentials(id=partner_id, api_key=generate_token())
    _update_partner(
        transaction,
        partner_id,
        api_key_hash=hash_token(credentials.api_key),
        previous_key_hash=partners.c.api_key_hash if overlap else None,
        previous_key_expires_at=transaction.now + overlap,
    )
    return credentials


def revoke_api_keys(transaction: Transaction, partner_id: str) -> None:
    _update_partner(transaction, partner_id, api_key_hash=None, previous_key_hash=None)


def _update_partner(transaction: Transaction, partner_id: str, **values: object) -> None:
    statement = update(partners).where(partners.c.id == partner_id).values(values)
    if not transaction.execute(statement).rowcount:
        raise CauceError(f"no partner has the id {partner_id!r}; see `cauce list-partners`")
