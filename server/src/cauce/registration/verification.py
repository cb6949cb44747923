"""Verification codes, which prove that the caller is the person behind a CURP."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import bindparam, delete, insert, select

from cauce.attempts import AttemptLimit
from cauce.auth.identities import find_user_id, lock_identity
from cauce.clock import get_program_day
from cauce.crypto import generate_digits
from cauce.database import Transaction
from cauce.errors import CommittingError, ErrorCode
from cauce.notifications.email import enqueue_email
from cauce.notifications.templates import VERIFICATION_CODE_EMAIL
from cauce.registration.models import VerificationChannel, verification_codes
from cauce.registration.roster import lock_accepted_entry
from cauce.registration.schemas import CodeDelivery, EmailStatus
from cauce.schemas import Language

CODE_DIGIT_COUNT = 8
HASH_PURPOSE = "verification_code"
EMAIL_CODE_LIFETIME = timedelta(minutes=10)
IDENTITY_CHANNELS = (VerificationChannel.EMAIL, VerificationChannel.INSTITUTION)
LIFETIMES = {
    VerificationChannel.EMAIL: EMAIL_CODE_LIFETIME,
    VerificationChannel.NEW_EMAIL: EMAIL_CODE_LIFETIME,
    VerificationChannel.INSTITUTION: timedelta(days=7),
}
GUESS_LIMITS = {
    VerificationChannel.EMAIL: AttemptLimit("email_code", 5, EMAIL_CODE_LIFETIME),
    VerificationChannel.NEW_EMAIL: AttemptLimit("new_email_code", 5, EMAIL_CODE_LIFETIME),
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
    """Issue a code. A holder who has left the roster still gets one: the money is theirs."""
    if user_id := find_user_id(transaction, curp):
        lock_identity(transaction, user_id)
    else:
        lock_accepted_entry(transaction, curp)
    return _replace_code(transaction, curp, VerificationChannel.INSTITUTION, email=None)


def send_email_code(
    transaction: Transaction,
    curp: str,
    email: str,
    language: Language,
    channel: VerificationChannel = VerificationChannel.EMAIL,
) -> CodeDelivery:
    """Queue a new code for `email`. Past the channel's daily limit, keep the last one."""
    local_part, _, domain = email.rpartition("@")
    masked_email = f"{local_part[:1]}***@{domain}"
    day = get_program_day(transaction.now)
    if not DAILY_EMAIL_LIMIT.count_attempt(transaction, f"{curp} {channel} {day}").is_allowed:
        return CodeDelivery(masked_email=masked_email, email_status=EmailStatus.DAILY_LIMIT_REACHED)
    code = _replace_code(transaction, curp, channel, email)
    minutes = EMAIL_CODE_LIFETIME // timedelta(minutes=1)
    message = VERIFICATION_CODE_EMAIL.render_email(email, language, code=code, minutes=minutes)
    enqueue_email(transaction, message, expires_at=transaction.now + EMAIL_CODE_LIFETIME)
    return CodeDelivery(masked_email=masked_email, email_status=EmailStatus.SENT)


def verify_code(
    transaction: Transaction,
    curp: str,
    code: str,
    channels: Collection[VerificationChannel] = IDENTITY_CHANNELS,
) -> str | None:
    """Return the address that `code` was e-mailed to, or None for an institution code.

    A guess is charged to the e-mailed code while that has attempts left, and only then to the
    institution code, so that mistyping the former never disables the latter. The code
    stays valid, so that a lost response can be retried; the step that it authorizes deletes it.
    """
    parameters = {"curp": curp, "now": transaction.now}
    live_codes = transaction.execute(_SELECT_LIVE_CODES, parameters)
    candidates = [row for row in live_codes if row.channel in channels]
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
            email: str | None = candidate.email
            return email
    raise CommittingError(
        ErrorCode.INVALID_VERIFICATION_CODE, "verificationCode is incorrect or expired"
    )


def delete_code(transaction: Transaction, curp: str, channel: VerificationChannel) -> None:
    transaction.execute(_DELETE_CODE, {"curp": curp, "channel": channel})


def delete_codes(transaction: Transaction, curp: str) -> None:
    transaction.execute(_DELETE_CODES, {"curp": curp})


def delete_expired_codes(transaction: Transaction) -> None:
    transaction.execute(_DELETE_EXPIRED, {"now": transaction.now})


def _replace_code(
    transaction: Transaction, curp: str, channel: VerificationChannel, email: str | None
) -> str:
    code = generate_digits(CODE_DIGIT_COUNT)
    delete_code(transaction, curp, channel)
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
