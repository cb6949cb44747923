from cauce.api.callers import Holder
from cauce.api.routing import create_router
from cauce.users import service
from cauce.users.schemas import User

router = create_router("users")


@router.get("/me")
async def get_user(holder: Holder) -> User:
    return await holder.run_read(service.get_user)
