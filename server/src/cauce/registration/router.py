from cauce.api.callers import Anonymous, RequestDatabase
from cauce.api.routing import create_router
from cauce.auth.passwords import hash_password
from cauce.registration import service
from cauce.registration.schemas import (
    CurpCheckBody,
    CurpCheckResult,
    RegistrationBody,
    RegistrationResult,
    VerificationBody,
    VerificationResult,
)

router = create_router("registration")


@router.post("/register/check", dependencies=[Anonymous])
async def check_curp(body: CurpCheckBody, database: RequestDatabase) -> CurpCheckResult:
    """Check the roster and e-mail a verification code. Calling it again sends a new code."""
    return await database.run_write_transaction(service.check_curp, body.curp, body.language)


@router.post("/register/verify", dependencies=[Anonymous])
async def verify_identity(body: VerificationBody, database: RequestDatabase) -> VerificationResult:
    return await database.run_write_transaction(
        service.verify_identity, body.curp, body.verification_code
    )


@router.post("/register", dependencies=[Anonymous])
async def register_holder(body: RegistrationBody, database: RequestDatabase) -> RegistrationResult:
    password_hash = await hash_password(body.password)
    return await database.run_write_transaction(service.register_holder, body, password_hash)
