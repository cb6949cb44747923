from fastapi import Request

from cauce.api.callers import Anonymous, Holder, HolderCaller, RequestDatabase, admit_refresh_token
from cauce.api.routing import create_router
from cauce.auth import phones, service
from cauce.auth.identities import update_identity
from cauce.auth.passwords import PasswordCheck, check_password, hash_password
from cauce.auth.schemas import (
    EmailChangeBody,
    LanguageBody,
    LoginBody,
    LoginResult,
    LogoutBody,
    PasswordChangeBody,
    PinChangeBody,
    RefreshBody,
    RefreshResult,
    SignedInPhoneList,
)
from cauce.auth.sessions import revoke_refresh_token
from cauce.registration.schemas import CodeDelivery, VerificationCodeBody
from cauce.schemas import ResourceId
from cauce.users.schemas import User
from cauce.users.service import get_user
from cauce.workflows import email_change

router = create_router("auth")


async def _check_holder_password(holder: HolderCaller, password: str) -> PasswordCheck:
    user = await holder.run_read(get_user)
    return await check_password(holder.database, user.username, password)


@router.post("/login", dependencies=[Anonymous])
async def sign_in(body: LoginBody, database: RequestDatabase) -> LoginResult:
    check = await check_password(database, body.username, body.password)
    return await database.run_write_transaction(service.sign_in, check, body)


@router.post("/refresh")
async def refresh_session(
    body: RefreshBody, request: Request, database: RequestDatabase
) -> RefreshResult:
    admit_refresh_token(request, body.refresh_token)
    return await database.run_write_transaction(
        service.refresh_session, body.refresh_token, body.pin
    )


@router.post("/logout", status_code=204)
async def sign_out(body: LogoutBody, request: Request, database: RequestDatabase) -> None:
    admit_refresh_token(request, body.refresh_token)
    await database.run_write_transaction(revoke_refresh_token, body.refresh_token)


@router.put("/me/pin", status_code=204)
async def set_pin(body: PinChangeBody, holder: Holder) -> None:
    check = await _check_holder_password(holder, body.password) if body.password else None
    await holder.database.run_write_transaction(service.set_pin, holder.token, body.pin, check)


@router.put("/me/password", status_code=204)
async def change_password(body: PasswordChangeBody, holder: Holder) -> None:
    """Replace the password and end the holder's other sessions."""
    check = await _check_holder_password(holder, body.password)
    password_hash = await hash_password(body.new_password)
    await holder.database.run_write_transaction(
        service.change_password, holder.token, check, password_hash
    )


@router.post("/me/email")
async def request_email_change(body: EmailChangeBody, holder: Holder) -> CodeDelivery:
    """E-mail a code to the new address. The account keeps the old one until it is verified."""
    check = await _check_holder_password(holder, body.password) if body.password else None
    return await holder.run_write(email_change.request_email_change, body.email, check)


@router.post("/me/email/verify")
async def confirm_email_change(body: VerificationCodeBody, holder: Holder) -> User:
    return await holder.run_write(email_change.confirm_email_change, body.verification_code)


@router.put("/me/language", status_code=204)
async def set_language(body: LanguageBody, holder: Holder) -> None:
    """Set the language of the holder's e-mails."""
    await holder.run_write(update_identity, language=body.language)


@router.get("/me/sessions")
async def list_phones(holder: Holder) -> SignedInPhoneList:
    return await holder.database.run_read_transaction(phones.list_phones, holder.token)


@router.delete("/me/sessions/{session_id}", status_code=204)
async def end_session(session_id: ResourceId, holder: Holder) -> None:
    await holder.run_write(phones.end_session, session_id)
