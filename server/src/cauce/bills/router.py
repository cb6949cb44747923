from typing import Annotated

from fastapi import Depends, Request

from cauce.api.callers import Holder, HolderCaller
from cauce.api.money import IdempotencyKey, run_debit
from cauce.api.routing import create_router
from cauce.bills import billers, payments, quotes, saved_references
from cauce.bills.gateway import BillerGateway, Quote
from cauce.bills.schemas import (
    AliasBody,
    AmountDue,
    Bill,
    BillerList,
    BillPaymentBody,
    ReferenceText,
    SavedReference,
    SavedReferenceBody,
    SavedReferenceList,
)
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount
from cauce.ledger.history import get_movement
from cauce.ledger.schemas import Movement
from cauce.schemas import ResourceId

router = create_router("bills")


async def get_biller_gateway(request: Request) -> BillerGateway | None:
    gateway: BillerGateway | None = request.app.state.biller_gateway
    return gateway


Gateway = Annotated[BillerGateway | None, Depends(get_biller_gateway)]


@router.get("/billers")
async def list_billers(holder: Holder, gateway: Gateway) -> BillerList:
    items = await holder.run_read(lambda transaction, _: billers.list_billers(transaction))
    return BillerList(items=items, is_available=gateway is not None)


@router.get("/billers/{biller_id}/due")
async def get_amount_due(
    biller_id: ResourceId, ref: ReferenceText, holder: Holder, gateway: Gateway
) -> AmountDue:
    bill, quote = await _quote_bill(holder, gateway, biller_id, ref)
    return await holder.run_read(quotes.build_amount_due, bill, quote)


@router.post("/bills/pay")
async def pay_bill(
    body: BillPaymentBody, holder: Holder, key: IdempotencyKey, gateway: Gateway
) -> Movement:
    """Return the movement: completed, failed, or pending if the biller's outcome is unknown."""
    quoted_bill: tuple[Bill, Quote] | DomainError
    try:
        quoted_bill = await _quote_bill(holder, gateway, body.biller_id, body.reference)
    except DomainError as error:
        quoted_bill = error

    def hold_payment(transaction: Transaction, account: LockedAccount) -> str:
        # Raised only here, so that a replay returns its first outcome whatever the biller says.
        if isinstance(quoted_bill, DomainError):
            raise quoted_bill
        due = quotes.build_amount_due(transaction, account.id, *quoted_bill)
        payments.require_payable(due, body)
        return payments.hold_payment(transaction, account, due)

    movement = await run_debit(holder, key, body, hold_payment, render=get_movement)
    if gateway is None:
        return movement
    return await payments.send_payment(holder.database, gateway, movement.id) or movement


@router.get("/saved-references")
async def list_saved_references(holder: Holder) -> SavedReferenceList:
    return await holder.run_read(saved_references.list_saved_references)


@router.post("/saved-references")
async def save_reference(body: SavedReferenceBody, holder: Holder) -> SavedReference:
    return await holder.run_write(saved_references.save_reference, body)


@router.patch("/saved-references/{saved_id}")
async def rename_saved_reference(
    saved_id: ResourceId, body: AliasBody, holder: Holder
) -> SavedReference:
    return await holder.run_write(saved_references.rename_saved_reference, saved_id, body.alias)


@router.delete("/saved-references/{saved_id}", status_code=204)
async def delete_saved_reference(saved_id: ResourceId, holder: Holder) -> None:
    await holder.run_write(saved_references.delete_saved_reference, saved_id)


async def _quote_bill(
    holder: HolderCaller, gateway: BillerGateway | None, biller_id: str, reference_text: str
) -> tuple[Bill, Quote]:
    bill = await holder.run_write(quotes.authorize_quote, biller_id, reference_text)
    if gateway is None:
        raise DomainError(ErrorCode.BILLS_UNAVAILABLE, "CAUCE_BILLER_GATEWAY_URL is not set")
    return bill, await gateway.fetch_quote(bill.biller.id, bill.reference)
