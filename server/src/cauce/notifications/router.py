from typing import Annotated

from fastapi import Query

from cauce.api.callers import Holder
from cauce.api.routing import create_router
from cauce.notifications import devices, service
from cauce.notifications.schemas import (
    Device,
    InboxStatus,
    NotificationFilter,
    NotificationPage,
    ReadMarkerBody,
)

router = create_router("notifications")


@router.get("/notifications", response_model_exclude_defaults=True)
async def list_notifications(
    filters: Annotated[NotificationFilter, Query()], holder: Holder
) -> NotificationPage:
    return await holder.run_read(service.list_notifications, filters)


@router.put("/notifications/read-marker")
async def mark_notifications_read(body: ReadMarkerBody, holder: Holder) -> InboxStatus:
    return await holder.run_write(service.mark_notifications_read, body.sequence)


@router.put("/me/device", status_code=204)
async def register_device(body: Device, holder: Holder) -> None:
    await holder.database.run_write_transaction(devices.register_device, holder.token, body)
