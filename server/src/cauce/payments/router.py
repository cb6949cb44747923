from functools import partial

from cauce.api.callers import Holder, Partner
from cauce.api.money import IdempotencyKey, run_debit, run_partner_operation
from cauce.api.partner_calls import run_partner_read, run_partner_write
from cauce.api.routing import create_router
from cauce.ledger.history import get_movement
from cauce.ledger.schemas import Movement
from cauce.partners.models import PartnerType
from cauce.payments import service, store_qr
from cauce.payments.schemas import (
    PaymentBody,
    PaymentCodeBody,
    PaymentRedemptionBody,
    RefundBody,
    StorePayment,
    StoreQr,
    StoreQrBody,
)
from cauce.schemas import ResourceId
from cauce.withdrawals.redemption import get_partner_receipt
from cauce.withdrawals.schemas import PartnerReceipt, Token
from cauce.withdrawals.service import get_token

router = create_router("payments")


@router.post("/payments")
async def pay_store_qr(body: PaymentBody, holder: Holder, key: IdempotencyKey) -> Movement:
    operation = partial(store_qr.pay_qr, qr_id=body.store_qr_id, amount_cents=body.amount_cents)
    return await run_debit(holder, key, body, operation, render=get_movement)


@router.post("/payments/codes")
async def create_payment_code(body: PaymentCodeBody, holder: Holder, key: IdempotencyKey) -> Token:
    operation = partial(service.issue_payment_code, amount_cents=body.amount_cents)
    return await run_debit(holder, key, body, operation, render=get_token)


@router.post("/partner/payments/redeem")
async def redeem_payment_code(
    body: PaymentRedemptionBody, partner: Partner, key: IdempotencyKey
) -> StorePayment:
    operation = partial(service.redeem_payment_code, code=body.code, amount_cents=body.amount_cents)
    return await run_partner_operation(
        partner, key, body, operation, render=service.get_payment, allowed_types={PartnerType.STORE}
    )


@router.get("/partner/payments/{payment_id}")
async def get_store_payment(payment_id: ResourceId, partner: Partner) -> StorePayment:
    get_payment = partial(service.get_own_payment, payment_id=payment_id)
    return await run_partner_read(partner, PartnerType.STORE, get_payment)


@router.post("/partner/payments/{payment_id}/refunds")
async def refund_store_payment(
    payment_id: ResourceId, body: RefundBody, partner: Partner, key: IdempotencyKey
) -> PartnerReceipt:
    operation = partial(
        service.refund_payment, payment_id=payment_id, amount_cents=body.amount_cents
    )
    return await run_partner_operation(
        partner, key, body, operation, render=get_partner_receipt, allowed_types={PartnerType.STORE}
    )


@router.post("/partner/qr-codes")
async def create_store_qr(body: StoreQrBody, partner: Partner) -> StoreQr:
    create_qr = partial(store_qr.create_qr, terms=body)
    return await run_partner_write(partner, PartnerType.STORE, create_qr)


@router.get("/partner/qr-codes/{qr_id}")
async def get_store_qr(
    qr_id: ResourceId, partner: Partner, before: ResourceId | None = None
) -> StoreQr:
    """With `before`, a payment's id, `payments` has only older ones."""
    get_qr = partial(store_qr.get_qr, qr_id=qr_id, before_id=before)
    return await run_partner_read(partner, PartnerType.STORE, get_qr)


@router.post("/partner/qr-codes/{qr_id}/cancel")
async def cancel_store_qr(qr_id: ResourceId, partner: Partner) -> StoreQr:
    cancel_qr = partial(store_qr.cancel_qr, qr_id=qr_id)
    return await run_partner_write(partner, PartnerType.STORE, cancel_qr)
