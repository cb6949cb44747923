from cauce.api.callers import Holder
from cauce.api.routing import create_router
from cauce.deletion import service
from cauce.deletion.schemas import DeletionOverview, DeletionRequest
from cauce.schemas import PinBody

router = create_router("deletion")


@router.get("/me/deletion")
async def get_deletion_overview(holder: Holder) -> DeletionOverview:
    return await holder.run_read(service.get_overview)


@router.post("/me/deletion")
async def request_deletion(body: PinBody, holder: Holder) -> DeletionRequest:
    return await holder.database.run_write_transaction(
        service.request_deletion, holder.token, body.pin
    )


@router.post("/me/deletion/cancel", status_code=204)
async def cancel_deletion(holder: Holder) -> None:
    await holder.database.run_write_transaction(service.cancel_deletion, holder.token)
