from cauce.api.callers import Holder
from cauce.api.routing import create_router
from cauce.workflows import home

router = create_router("workflows")


@router.get("/home")
async def get_home(holder: Holder) -> home.Home:
    return await holder.run_read(home.get_home)
