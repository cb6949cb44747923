from functools import partial

from cauce.api.callers import Holder
from cauce.api.money import IdempotencyKey, run_credit
from cauce.api.routing import create_router
from cauce.benefits import service
from cauce.benefits.schemas import DepositList
from cauce.ledger.history import get_movement
from cauce.ledger.schemas import Movement
from cauce.schemas import ResourceId

router = create_router("benefits")


@router.get("/deposits")
async def list_deposits(holder: Holder) -> DepositList:
    return await holder.run_read(service.list_deposits)


@router.post("/deposits/{deposit_id}/collect")
async def collect_deposit(deposit_id: ResourceId, holder: Holder, key: IdempotencyKey) -> Movement:
    operation = partial(service.collect_deposit, deposit_id=deposit_id)
    return await run_credit(holder, key, operation, render=get_movement)
