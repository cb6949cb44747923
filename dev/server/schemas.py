"""Bodies of the simulator's routes, which are also the formats of the files in dev/data."""

from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from cauce.auth.schemas import NewPassword
from cauce.partners.models import PartnerType
from cauce.schemas import AmountCents, ApiModel, Curp, Pin

MAX_DAY_COUNT = 366

DayOffset = Annotated[int, Field(ge=-MAX_DAY_COUNT, le=MAX_DAY_COUNT)]


class NewRosterEntry(ApiModel):
    curp: Curp
    full_name: str
    birth_date: date
    email: str | None
    accepted: bool


class NewDeposit(ApiModel):
    curp: Curp
    program: str
    # By default, the two-month period in which the deposit becomes available.
    period: str | None = None
    amount_cents: AmountCents
    available_in_days: DayOffset = 0
    expires_in_days: DayOffset | None = None


class Login(ApiModel):
    username: str
    password: NewPassword
    pin: Pin | None = None


class NewHolder(ApiModel):
    curp: Curp
    login: Login
    balance_cents: Annotated[int, Field(ge=0)] = 0
    # Past payments of one peso each, taken from balance_cents.
    payment_count: Annotated[int, Field(ge=0, le=10_000)] = 0
    has_history: bool = False


class NewPartner(ApiModel):
    type: PartnerType
    name: str
    max_withdraw_cents: int | None = None


class SamplePartner(NewPartner):
    id: str
    api_key: str


class PersonDefinition(ApiModel):
    curp: Curp
    description: str
    login: Login | None = None
    has_history: bool = False


class SamplePerson(PersonDefinition):
    full_name: str


class Samples(ApiModel):
    people: list[SamplePerson]
    partners: list[SamplePartner]


class ClockAdvance(ApiModel):
    seconds: Annotated[int, Field(gt=0, le=MAX_DAY_COUNT * 24 * 60 * 60)]


class ClockState(ApiModel):
    now: datetime


class Message(ApiModel):
    id: str
    to: str
    subject: str
    text: str


class Mailbox(ApiModel):
    items: list[Message]


class VerificationCodeRequest(ApiModel):
    curp: Curp


class VerificationCode(ApiModel):
    verification_code: str
