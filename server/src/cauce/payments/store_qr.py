"""A chain's QR codes. A payload only names a record, which gives the merchant and the amount."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Row, bindparam, insert, select, update

from cauce.crypto import generate_id
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount
from cauce.ledger.details import MovementDetails
from cauce.ledger.models import MovementType
from cauce.ledger.postings import NewMovement, post_debit
from cauce.partners.models import PartnerType, partners
from cauce.partners.service import AuthenticatedPartner
from cauce.payments.emv import build_payload, is_emv_payload, parse_payload
from cauce.payments.models import StoreQrStatus, store_qr_codes
from cauce.payments.schemas import StoreQr, StoreQrBody, StoreScan
from cauce.payments.service import list_qr_payments, record_payment

DYNAMIC_QR_LIFETIME = timedelta(minutes=10)

_IS_QR = store_qr_codes.c.id == bindparam("qr_id")
_INSERT_QR = insert(store_qr_codes)
_SELECT_QR = (
    select(store_qr_codes, partners.c.name)
    .join(partners, partners.c.id == store_qr_codes.c.chain_id)
    # A revoked chain's printed codes stay on its counters, and must take no more payments.
    .where(_IS_QR, partners.c.api_key_hash.is_not(None))
)
_LOCK_QR = _SELECT_QR.with_for_update(of=store_qr_codes, key_share=True)
_UPDATE_OPEN_QR = update(store_qr_codes).where(
    _IS_QR, store_qr_codes.c.status == StoreQrStatus.OPEN.value
)


def create_qr(transaction: Transaction, chain: AuthenticatedPartner, terms: StoreQrBody) -> StoreQr:
    qr_id = generate_id()
    qr_code = {
        "id": qr_id,
        "chain_id": chain.id,
        "location": terms.location,
        "amount_cents": terms.amount_cents,
        "expires_at": transaction.now + DYNAMIC_QR_LIFETIME if terms.amount_cents else None,
        "status": StoreQrStatus.OPEN,
    }
    transaction.execute(_INSERT_QR, qr_code)
    return get_qr(transaction, chain, qr_id)


def get_qr(
    transaction: Transaction, chain: AuthenticatedPartner, qr_id: str, before_id: str | None = None
) -> StoreQr:
    row = transaction.execute(_SELECT_QR, {"qr_id": qr_id}).first()
    if row is None or row.chain_id != chain.id:
        raise DomainError(ErrorCode.NOT_FOUND, "Chain has no QR code with this id")
    return StoreQr(
        id=row.id,
        payload=build_payload(row.id, row.name, row.amount_cents),
        amount_cents=row.amount_cents,
        expires_at=row.expires_at,
        status=_derive_status(transaction, row),
        payments=list_qr_payments(transaction, qr_id, before_id),
    )


def cancel_qr(transaction: Transaction, chain: AuthenticatedPartner, qr_id: str) -> StoreQr:
    """Block later payments. The result is final: a paid code is returned as it is."""
    if get_qr(transaction, chain, qr_id).status != StoreQrStatus.PAID:
        transaction.execute(_UPDATE_OPEN_QR, {"qr_id": qr_id, "status": StoreQrStatus.CANCELLED})
    return get_qr(transaction, chain, qr_id)


def resolve_store_scan(transaction: Transaction, _user_id: str, payload: str) -> StoreScan | None:
    if not is_emv_payload(payload):
        return None
    code = parse_payload(payload)
    row = _require_payable(
        transaction, transaction.execute(_SELECT_QR, {"qr_id": code.qr_id}).first()
    )
    if code.amount_cents != row.amount_cents:
        raise DomainError(ErrorCode.INVALID_SCAN_PAYLOAD, "Amount differs from the chain's record")
    return StoreScan(
        type="store",
        store_qr_id=row.id,
        name=row.name,
        location=row.location,
        amount_cents=row.amount_cents,
    )


def pay_qr(transaction: Transaction, account: LockedAccount, qr_id: str, amount_cents: int) -> str:
    # The row's lock gives a race with another holder or a cancellation one winner.
    row = _require_payable(transaction, transaction.execute(_LOCK_QR, {"qr_id": qr_id}).first())
    if row.amount_cents not in (None, amount_cents):
        raise DomainError(
            ErrorCode.AMOUNT_MISMATCH,
            f"amountCents {amount_cents} differs from the code's amount of {row.amount_cents}",
            {"amountCents": row.amount_cents},
        )
    if row.amount_cents:
        transaction.execute(_UPDATE_OPEN_QR, {"qr_id": qr_id, "status": StoreQrStatus.PAID})
    details = MovementDetails(location=row.location) if row.location else None
    movement = NewMovement(MovementType.STORE_PAYMENT, amount_cents, row.name, details=details)
    chain = AuthenticatedPartner(row.chain_id, PartnerType.STORE)
    movement_id = post_debit(transaction, account, movement, chain.ledger_account)
    record_payment(transaction, movement_id, chain.id, qr_id)
    return movement_id


def _derive_status(transaction: Transaction, row: Row[*tuple[Any, ...]]) -> StoreQrStatus:
    if row.status == StoreQrStatus.OPEN and row.expires_at and row.expires_at <= transaction.now:
        return StoreQrStatus.EXPIRED
    return StoreQrStatus(row.status)


def _require_payable(
    transaction: Transaction, row: Row[*tuple[Any, ...]] | None
) -> Row[*tuple[Any, ...]]:
    if row is None:
        raise DomainError(ErrorCode.MERCHANT_NOT_PARTICIPATING, "No chain issued this QR code")
    status = _derive_status(transaction, row)
    if status == StoreQrStatus.PAID:
        raise DomainError(ErrorCode.STORE_QR_ALREADY_PAID, "QR code is paid")
    if status != StoreQrStatus.OPEN:
        raise DomainError(ErrorCode.STORE_QR_EXPIRED, f"QR code is {status}")
    return row
