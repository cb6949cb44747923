from typing import Literal

from cauce.api.routing import create_router
from cauce.schemas import ApiModel

router = create_router("health")


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")
