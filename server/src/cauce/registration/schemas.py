from datetime import date
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import StringConstraints

from cauce.auth.schemas import NewPassword
from cauce.schemas import ApiModel, Curp, Email, Language, OpaqueToken


class EmailStatus(StrEnum):
    SENT = "sent"
    DAILY_LIMIT_REACHED = "daily_limit_reached"
    NO_EMAIL = "no_email"
    UNAVAILABLE = "unavailable"


class CurpCheckBody(ApiModel):
    curp: Curp
    language: Language = "es"


class CodeDelivery(ApiModel):
    masked_email: str | None
    email_status: EmailStatus


class VerificationCodeBody(ApiModel):
    verification_code: Annotated[str, StringConstraints(pattern=r"^[0-9]{8}$")]


class VerificationBody(VerificationCodeBody):
    curp: Curp


class VerificationResult(ApiModel):
    registration_token: str
    full_name: str
    birth_date: date
    email: str | None


class RegistrationBody(ApiModel):
    registration_token: OpaqueToken
    email: Email | None = None
    password: NewPassword
    accepted_terms: Literal[True]
    accepted_privacy: Literal[True]
    language: Language = "es"


class RegistrationResult(ApiModel):
    username: str
