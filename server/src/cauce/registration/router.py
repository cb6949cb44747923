from cauce.api.callers import Anonymous, RequestDatabase
from cauce.api.routing import create_router
from cauce.auth.passwords import hash_password
from cauce.ledger.recovery_limit import AccountState
from cauce.registration import service
from cauce.registration.schemas import (
    CodeDelivery,
    CurpCheckBody,
    RegistrationBody,
    RegistrationResult,
    VerificationBody,
    VerificationResult,
)
from cauce.workflows import recovery

router = create_router("registration")


@router.post("/register/check", dependencies=[Anonymous])
async def check_curp(body: CurpCheckBody, database: RequestDatabase) -> CodeDelivery:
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


@router.post("/recovery/check", dependencies=[Anonymous])
async def request_recovery_code(body: CurpCheckBody, database: RequestDatabase) -> CodeDelivery:
    """E-mail a verification code to the account's last verified address."""
    return await database.run_write_transaction(recovery.request_code, body.curp, body.language)


@router.post("/recovery/verify", dependencies=[Anonymous])
async def verify_recovery_code(
    body: VerificationBody, database: RequestDatabase
) -> recovery.RecoveryVerification:
    return await database.run_write_transaction(
        recovery.verify_identity, body.curp, body.verification_code
    )


@router.post("/recovery", dependencies=[Anonymous])
async def recover_account(body: recovery.RecoveryBody, database: RequestDatabase) -> AccountState:
    """Set the password, erase the PIN, end every session and cancel the issued codes."""
    password_hash = await hash_password(body.password)
    return await database.run_write_transaction(recovery.recover_account, body, password_hash)
