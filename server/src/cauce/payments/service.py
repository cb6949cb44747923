"""Store payments: the holder's payment code, and the chain's records and refunds."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Row, bindparam, insert, select

from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account
from cauce.ledger.details import MovementDetails
from cauce.ledger.models import MovementType, movements
from cauce.ledger.postings import NewMovement
from cauce.ledger.refunds import refund_movement
from cauce.partners.service import AuthenticatedPartner
from cauce.payments.models import store_payments
from cauce.payments.schemas import StorePayment
from cauce.schemas import Language
from cauce.withdrawals.models import WithdrawalChannel
from cauce.withdrawals.redemption import capture_open_token, lock_issued_token
from cauce.withdrawals.service import STORE_TOKEN_LIFETIME, TokenTerms, issue_token, translate_name

# The counterparty until a redemption names the chain.
ANY_CHAIN_NAMES: Mapping[Language, str] = {"es": "Cualquier tienda", "en": "Any store"}
LISTED_PAYMENT_COUNT = 20
PAYMENT_CODE_TERMS = TokenTerms(WithdrawalChannel.PAYMENT, STORE_TOKEN_LIFETIME, scope="payment")

_INSERT_PAYMENT = insert(store_payments)
_SELECT_PAYMENTS = select(movements).join_from(store_payments, movements)
_SELECT_PAYMENT = _SELECT_PAYMENTS.where(store_payments.c.movement_id == bindparam("payment_id"))
_SELECT_OWN_PAYMENT = _SELECT_PAYMENT.where(store_payments.c.chain_id == bindparam("chain_id"))
_SELECT_PAYMENTS_OF_QR = (
    _SELECT_PAYMENTS.where(store_payments.c.qr_id == bindparam("qr_id"))
    .order_by(store_payments.c.movement_id.desc())
    .limit(LISTED_PAYMENT_COUNT)
)
_SELECT_OLDER_PAYMENTS_OF_QR = _SELECT_PAYMENTS_OF_QR.where(
    store_payments.c.movement_id < bindparam("before_id")
)


def issue_payment_code(transaction: Transaction, account: LockedAccount, amount_cents: int) -> str:
    counterparty = translate_name(transaction, account.id, ANY_CHAIN_NAMES)
    movement = NewMovement(MovementType.STORE_PAYMENT, amount_cents, counterparty)
    return issue_token(transaction, account, movement, PAYMENT_CODE_TERMS)


def redeem_payment_code(
    transaction: Transaction, chain: AuthenticatedPartner, code: str, amount_cents: int | None
) -> str:
    """Debit `amount_cents`, or the code's whole amount if None, and release the rest."""
    account, token = lock_issued_token(transaction, chain, PAYMENT_CODE_TERMS.scope, code)
    amount_cents = amount_cents or token.amount_cents
    if amount_cents > token.amount_cents:
        raise DomainError(
            ErrorCode.CAPTURE_EXCEEDS_HOLD,
            f"amountCents {amount_cents} exceeds the code's amount of {token.amount_cents}",
            {"heldCents": token.amount_cents},
        )
    capture_open_token(transaction, chain, account, token.id, amount_cents)
    record_payment(transaction, token.movement_id, chain.id, qr_id=None)
    return token.movement_id


def record_payment(
    transaction: Transaction, movement_id: str, chain_id: str, qr_id: str | None
) -> None:
    payment = {"movement_id": movement_id, "chain_id": chain_id, "qr_id": qr_id}
    transaction.execute(_INSERT_PAYMENT, payment)


def get_payment(transaction: Transaction, payment_id: str) -> StorePayment:
    return _build_payment(transaction.execute(_SELECT_PAYMENT, {"payment_id": payment_id}).one())


def get_own_payment(
    transaction: Transaction, chain: AuthenticatedPartner, payment_id: str
) -> StorePayment:
    return _build_payment(_get_own_row(transaction, chain, payment_id))


def list_qr_payments(
    transaction: Transaction, qr_id: str, before_id: str | None
) -> list[StorePayment]:
    statement = _SELECT_OLDER_PAYMENTS_OF_QR if before_id else _SELECT_PAYMENTS_OF_QR
    rows = transaction.execute(statement, {"qr_id": qr_id, "before_id": before_id})
    return [_build_payment(row) for row in rows]


def refund_payment(
    transaction: Transaction, chain: AuthenticatedPartner, payment_id: str, amount_cents: int | None
) -> str:
    account = lock_account(transaction, _get_own_row(transaction, chain, payment_id).account_id)
    return refund_movement(transaction, account, payment_id, amount_cents, chain.ledger_account)


def _get_own_row(
    transaction: Transaction, chain: AuthenticatedPartner, payment_id: str
) -> Row[*tuple[Any, ...]]:
    parameters = {"payment_id": payment_id, "chain_id": chain.id}
    row = transaction.execute(_SELECT_OWN_PAYMENT, parameters).first()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, "Chain has no payment with this id")
    return row


def _build_payment(row: Row[*tuple[Any, ...]]) -> StorePayment:
    return StorePayment(
        id=row.id,
        amount_cents=row.amount_cents,
        refunded_cents=MovementDetails.model_validate(row.details or {}).refunded_cents or 0,
        folio=row.folio,
        created_at=row.created_at,
    )
