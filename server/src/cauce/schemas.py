"""Base classes and field types of the HTTP API."""

from typing import Annotated, Literal, Self

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, JsonValue, StringConstraints
from pydantic.alias_generators import to_camel

from cauce.curp import CURP_PATTERN, parse_curp
from cauce.errors import DomainError, ErrorCode

# Far above any real amount, and low enough that sums stay exact in JavaScript.
MAX_AMOUNT_CENTS = 10_000_000_000
MAX_EMAIL_LENGTH = 254


def parse_email(text: str) -> str:
    """Return the normalized address, or raise ValueError. Not every relay supports SMTPUTF8."""
    address = validate_email(
        text.strip(), allow_smtputf8=False, check_deliverability=False, test_environment=True
    )
    return address.ascii_email or address.normalized


# Every input string has a constraint, which also makes pydantic refuse lone surrogates.
AmountCents = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_CENTS)]
ResourceId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
OpaqueToken = Annotated[str, StringConstraints(min_length=1, max_length=256)]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
Curp = Annotated[
    str,
    StringConstraints(max_length=64),
    AfterValidator(parse_curp),
    Field(
        description="Lower case, spaces and hyphens are normalized before the pattern applies.",
        json_schema_extra={"pattern": f"^{CURP_PATTERN.pattern}$"},
    ),
]
Email = Annotated[str, StringConstraints(max_length=MAX_EMAIL_LENGTH), AfterValidator(parse_email)]
Language = Literal["es", "en"]


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


class PinBody(ApiModel):
    pin: Pin


class DebitBody(PinBody):
    """Base of every request body that takes money out of an account."""


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    details: dict[str, JsonValue]

    @classmethod
    def from_error(cls, error: DomainError) -> Self:
        return cls(code=error.code, message=error.message, details=error.details)
