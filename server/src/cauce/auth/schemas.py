from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from cauce.schemas import ApiModel, OpaqueToken, Pin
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


class LoginBody(ApiModel):
    username: Username
    password: Password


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


class PinBody(ApiModel):
    pin: Pin
    password: Password | None = None
