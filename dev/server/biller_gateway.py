"""A stand-in for the biller gateway, served by the dev API and controlled by the simulator."""

import asyncio
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request
from pydantic import Field, JsonValue

from cauce.bills.gateway import TIMEOUT_SECONDS, Declined, Paid
from cauce.crypto import generate_digits
from cauce.errors import DomainError, ErrorCode
from cauce.schemas import ApiModel
from dev.server.router import State, require_loopback_caller

GATEWAY_PATH = "/simulator/biller-gateway"
DEFAULT_AMOUNT_CENTS = 28_600
DAYS_UNTIL_DUE = 9


class BillSetting(ApiModel):
    """`hang` pays the bill and then does not respond, which is the worst case for the caller."""

    behavior: Literal["pay", "decline", "hang", "unavailable", "unknownReference"] = "pay"
    amount_cents: Annotated[int, Field(ge=0)] = DEFAULT_AMOUNT_CENTS


class BillSettingBody(BillSetting):
    reference: str


class QuoteRequest(ApiModel):
    biller_id: str
    reference: str


class PaymentRequest(QuoteRequest):
    amount_cents: int


@dataclass
class BillerStandIn:
    """A paid bill stays due, as it does until a real biller posts the day's payments."""

    settings_by_reference: dict[str, BillSetting] = field(default_factory=dict)
    replies_by_movement_id: dict[str, Paid | Declined] = field(default_factory=dict)

    def get_setting(self, reference: str) -> BillSetting:
        setting = self.settings_by_reference.get(reference, BillSetting())
        if setting.behavior == "unavailable":
            raise DomainError(ErrorCode.INTERNAL_ERROR, "Simulated outage")
        return setting


async def get_stand_in(request: Request) -> BillerStandIn:
    stand_in: BillerStandIn = request.app.state.biller_stand_in
    return stand_in


StandIn = Annotated[BillerStandIn, Depends(get_stand_in)]

router = APIRouter(prefix=GATEWAY_PATH, dependencies=[Depends(require_loopback_caller)])


@router.post("/bills", status_code=204)
async def set_bill(body: BillSettingBody, stand_in: StandIn) -> None:
    stand_in.settings_by_reference[body.reference] = body


@router.post("/quotes")
async def quote_bill(body: QuoteRequest, stand_in: StandIn, state: State) -> dict[str, JsonValue]:
    setting = stand_in.get_setting(body.reference)
    if setting.behavior == "unknownReference":
        return {"status": "unknownReference"}
    due_date = state.clock.get_today() + timedelta(days=DAYS_UNTIL_DUE)
    return {"status": "found", "amountCents": setting.amount_cents, "dueDate": str(due_date)}


@router.put("/payments/{movement_id}")
async def pay_bill(movement_id: str, body: PaymentRequest, stand_in: StandIn) -> Paid | Declined:
    setting = stand_in.get_setting(body.reference)
    reply: Paid | Declined = Declined(status="declined", movement_id=movement_id)
    if setting.behavior in ("pay", "hang") and body.amount_cents == setting.amount_cents:
        reply = Paid(status="paid", movement_id=movement_id, confirmation_number=generate_digits(9))
    first_reply = stand_in.replies_by_movement_id.setdefault(movement_id, reply)
    if setting.behavior == "hang":
        await asyncio.sleep(TIMEOUT_SECONDS + 1)
    return first_reply
