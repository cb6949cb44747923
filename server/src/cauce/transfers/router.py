from functools import partial

from cauce.api.callers import Holder
from cauce.api.money import IdempotencyKey, run_holder_operation
from cauce.api.routing import create_router
from cauce.ledger.history import get_movement
from cauce.ledger.schemas import Movement
from cauce.transfers import radar, recipients, service
from cauce.transfers.schemas import (
    NearbyHolderList,
    Position,
    ReceiveCode,
    TransferBody,
    TransferLimits,
    VisibilityBody,
)
from cauce.users.schemas import User

router = create_router("transfers")


@router.post("/transfers")
async def create_transfer(body: TransferBody, holder: Holder, key: IdempotencyKey) -> Movement:
    lock = partial(service.lock_parties, recipient_token=body.recipient_token)
    operation = partial(service.send_transfer, amount_cents=body.amount_cents)
    return await run_holder_operation(holder, key, body, lock, operation, get_movement)


@router.get("/transfers/limits")
async def get_transfer_limits(holder: Holder) -> TransferLimits:
    return await holder.run_read(service.get_transfer_limits)


@router.put("/radar/presence", status_code=204)
async def store_presence(body: Position, holder: Holder) -> None:
    await holder.run_write(radar.store_presence, body)


@router.get("/radar/nearby")
async def list_nearby_holders(holder: Holder) -> NearbyHolderList:
    return await holder.run_read(radar.list_nearby_holders)


@router.get("/me/receive-code")
async def get_receive_code(holder: Holder) -> ReceiveCode:
    return await holder.run_read(recipients.issue_receive_code)


@router.patch("/me")
async def update_user(body: VisibilityBody, holder: Holder) -> User:
    return await holder.run_write(radar.set_visibility, body.radar_visible)
