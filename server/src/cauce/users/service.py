import re
from dataclasses import asdict, dataclass
from datetime import date

from sqlalchemy import bindparam, insert, select

from cauce.crypto import generate_digits, generate_id
from cauce.database import Transaction
from cauce.schemas import Language
from cauce.text import fold_text
from cauce.users.aliases import build_alias
from cauce.users.models import UserStatus, users
from cauce.users.names import extract_given_name
from cauce.users.schemas import User

USERNAME_MAX_LETTER_COUNT = 12
USERNAME_MIN_DIGIT_COUNT = 4

_SELECT_USER = select(
    users.c.id,
    users.c.curp,
    users.c.full_name,
    users.c.given_name,
    users.c.birth_date,
    users.c.email,
    users.c.verified_email,
    users.c.username,
    users.c.status,
    users.c.pin_hash.is_not(None).label("has_pin"),
    users.c.radar_visible,
    users.c.created_at,
).where(users.c.id == bindparam("user_id"))
_SELECT_USERNAME_BY_CURP = select(users.c.username).where(users.c.curp == bindparam("curp"))
_SELECT_ID_BY_USERNAME = select(users.c.id).where(users.c.username == bindparam("username"))


@dataclass(frozen=True, kw_only=True)
class NewUser:
    curp: str
    full_name: str
    birth_date: date
    username: str
    password_hash: str
    email: str | None
    verified_email: str | None
    language: Language


def create_user(transaction: Transaction, new_user: NewUser) -> str:
    user_id = generate_id()
    transaction.execute(
        insert(users),
        {
            **asdict(new_user),
            "id": user_id,
            "given_name": extract_given_name(new_user.full_name, new_user.curp),
            "status": UserStatus.ACTIVE,
            "created_at": transaction.now,
        },
    )
    return user_id


def generate_username(transaction: Transaction, given_name: str) -> str:
    """Return a free username such as maria4821; each collision adds a digit."""
    prefix = re.sub(r"[^a-z]", "", fold_text(given_name))[:USERNAME_MAX_LETTER_COUNT] or "cauce"
    username = prefix + generate_digits(USERNAME_MIN_DIGIT_COUNT)
    while transaction.execute(_SELECT_ID_BY_USERNAME, {"username": username}).first():
        username += generate_digits(1)
    return username


def get_user(transaction: Transaction, user_id: str) -> User:
    row = transaction.execute(_SELECT_USER, {"user_id": user_id}).one()
    alias = build_alias(transaction.keyring, user_id, row.given_name, row.curp)
    return User.model_validate({**row._asdict(), "alias": alias})


def find_username(transaction: Transaction, curp: str) -> str | None:
    return transaction.execute(_SELECT_USERNAME_BY_CURP, {"curp": curp}).scalar()
