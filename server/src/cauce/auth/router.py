from cauce.api.callers import Anonymous, Holder, RequestDatabase
from cauce.api.routing import create_router
from cauce.auth import service
from cauce.auth.passwords import check_password
from cauce.auth.schemas import (
    LoginBody,
    LoginResult,
    LogoutBody,
    PinBody,
    RefreshBody,
    RefreshResult,
)
from cauce.auth.sessions import revoke_refresh_token
from cauce.users.service import get_user

router = create_router("auth")


@router.post("/login", dependencies=[Anonymous])
async def sign_in(body: LoginBody, database: RequestDatabase) -> LoginResult:
    check = await check_password(database, body.username, body.password)
    return await database.run_write_transaction(service.sign_in, check)


@router.post("/refresh")
async def refresh_session(body: RefreshBody, database: RequestDatabase) -> RefreshResult:
    return await database.run_write_transaction(
        service.refresh_session, body.refresh_token, body.pin
    )


@router.post("/logout", status_code=204)
async def sign_out(body: LogoutBody, database: RequestDatabase) -> None:
    await database.run_write_transaction(revoke_refresh_token, body.refresh_token)


@router.put("/me/pin", status_code=204)
async def set_pin(body: PinBody, holder: Holder) -> None:
    check = None
    if body.password is not None:
        user = await holder.run_read(get_user)
        check = await check_password(holder.database, user.username, body.password)
    await holder.database.run_write_transaction(service.set_pin, holder.token, body.pin, check)
