"""Verification codes, which prove that the caller is the person behind a CURP."""

from datetime import timedelta

from sqlalchemy import bindparam, delete, insert, select

from cauce.attempts import AttemptLimit
from cauce.clock import PROGRAM_TIME_ZONE
from cauce.crypto import generate_digits
from cauce.database import Transaction
from cauce.errors import CommittingError, ErrorCode
from cauce.notifications.email import enqueue_email
from cauce.notifications.templates import VERIFICATION_CODE_EMAIL
from cauce.registration.models import VerificationChannel, verification_codes
from cauce.registration.roster import lock_accepted_entry
from cauce.schemas import Language

CODE_DIGIT_COUNT = 8
HASH_PURPOSE = "verification_code"
LIFETIMES = {
    VerificationChannel.EMAIL: timedelta(minutes=10),
    VerificationChannel.INSTITUTION: timedelta(days=7),
}
GUESS_LIMITS = {
    VerificationChannel.EMAIL: AttemptLimit("email_code", 5, LIFETIMES[VerificationChannel.EMAIL]),
    VerificationChannel.INSTITUTION: AttemptLimit("institution_code", 10, timedelta(hours=1)),
}
DAILY_EMAIL_LIMIT = AttemptLimit("emailed_codes", 5, timedelta(days=1))

_IS_CURP = verification_codes.c.curp == bindparam("curp")
_SELECT_LIVE_CODES = (
    select(verification_codes)
    .where(_IS_CURP, verification_codes.c.expires_at > bindparam("now"))
    .order_by(verification_codes.c.channel != VerificationChannel.EMAIL.value)
)
_INSERT_CODE = insert(verification_codes)
_DELETE_CODES = delete(verification_codes).where(_IS_CURP)
_DELETE_CODE = _DELETE_CODES.where(verification_codes.c.channel == bindparam("channel"))
_DELETE_EXPIRED = delete(verification_codes).where(
    verification_codes.c.expires_at <= bindparam("now")
)


def issue_institution_code(transaction: Transaction, curp: str) -> str:
    lock_accepted_entry(transaction, curp)
    return _replace_code(transaction, curp, VerificationChannel.INSTITUTION, email=None)


def send_email_code(transaction: Transaction, curp: str, email: str, language: Language) -> bool:
    """Queue a new code for `email`. Past the daily limit, return False and keep the last one."""
    day = transaction.now.astimezone(PROGRAM_TIME_ZONE).date()
    if not DAILY_EMAIL_LIMIT.count_attempt(transaction, f"{curp} {day}").is_allowed:
        return False
    code = _replace_code(transaction, curp, VerificationChannel.EMAIL, email)
    lifetime = LIFETIMES[VerificationChannel.EMAIL]
    minutes = lifetime // timedelta(minutes=1)
    message = VERIFICATION_CODE_EMAIL.render_email(email, language, code=code, minutes=minutes)
    enqueue_email(transaction, message, expires_at=transaction.now + lifetime)
    return True


def verify_code(transaction: Transaction, curp: str, code: str) -> str | None:
    """Return the address that `code` was e-mailed to, or None for an institution code.

    A guess is charged to the e-mailed code while that has attempts left, and only then to the
    institution code, so that mistyping the former never disables the latter.
    """
    parameters = {"curp": curp, "now": transaction.now}
    candidates = list(transaction.execute(_SELECT_LIVE_CODES, parameters))
    while candidates:
        attempt = GUESS_LIMITS[candidates[0].channel].count_attempt(transaction, curp)
        if attempt.is_allowed:
            break
        del candidates[0]
        if not candidates:
            raise CommittingError(
                ErrorCode.VERIFICATION_ATTEMPTS_EXCEEDED,
                "Too many wrong verification codes for this curp",
                {"retryAt": attempt.resets_at},
            )

    for candidate in candidates:
        if transaction.keyring.verify_hash(candidate.code_hash, HASH_PURPOSE, curp, code):
            # An institution code takes a visit to replace, so it outlives a lost response.
            # The step that it authorizes ends it with `delete_codes`.
            if candidate.channel == VerificationChannel.INSTITUTION:
                return None
            transaction.execute(_DELETE_CODE, {"curp": curp, "channel": candidate.channel})
            return str(candidate.email)
    raise CommittingError(
        ErrorCode.INVALID_VERIFICATION_CODE, "verificationCode is incorrect or expired"
    )


def delete_codes(transaction: Transaction, curp: str) -> None:
    transaction.execute(_DELETE_CODES, {"curp": curp})


def delete_expired_codes(transaction: Transaction) -> None:
    transaction.execute(_DELETE_EXPIRED, {"now": transaction.now})


def _replace_code(
    transaction: Transaction, curp: str, channel: VerificationChannel, email: str | None
) -> str:
    code = generate_digits(CODE_DIGIT_COUNT)
    transaction.execute(_DELETE_CODE, {"curp": curp, "channel": channel})
    transaction.execute(
        _INSERT_CODE,
        {
            "curp": curp,
            "channel": channel,
            "code_hash": transaction.keyring.compute_hash(HASH_PURPOSE, curp, code),
            "email": email,
            "expires_at": transaction.now + LIFETIMES[channel],
        },
    )
    GUESS_LIMITS[channel].clear_attempts(transaction, curp)
    return code
