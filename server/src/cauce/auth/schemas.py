from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from cauce.schemas import ApiModel, Email, Language, OpaqueToken, Pin
from cauce.users.schemas import User

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def _require_letter_and_digit(password: str) -> str:
    if not (any(map(str.isalpha, password)) and any(map(str.isdecimal, password))):
        raise ValueError("password needs a letter and a digit")
    return password


Username = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=128, pattern=r"^[^\x00]+$"),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(_require_letter_and_digit),
]
DeviceName = Annotated[str, StringConstraints(max_length=64, pattern=r"^[^\x00-\x1f]+$")]


class LoginBody(ApiModel):
    username: Username
    password: Password
    # Without it, every sign-in counts as a new phone's.
    device_id: OpaqueToken | None = None
    device_name: DeviceName | None = None


class LoginResult(ApiModel):
    access_token: str
    refresh_token: str
    user: User


class RefreshBody(ApiModel):
    refresh_token: OpaqueToken
    pin: Pin | None = None


class RefreshResult(ApiModel):
    access_token: str
    user: User


class LogoutBody(ApiModel):
    refresh_token: OpaqueToken


class PinChangeBody(ApiModel):
    pin: Pin
    password: Password | None = None


class PasswordChangeBody(ApiModel):
    password: Password
    new_password: NewPassword


class EmailChangeBody(ApiModel):
    email: Email
    password: Password | None = None


class LanguageBody(ApiModel):
    language: Language


class SignedInPhone(ApiModel):
    id: str
    device_name: str | None
    last_used_at: datetime
    is_current: bool


class SignedInPhoneList(ApiModel):
    items: list[SignedInPhone]
