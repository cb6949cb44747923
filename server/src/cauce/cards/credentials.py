"""A card's number, expiry and CVV."""

from calendar import monthrange
from datetime import date

from cauce.crypto import Keyring, generate_digits

PAN_LENGTH = 16
PAN_PURPOSE = "card_number"
VALIDITY_YEAR_COUNT = 4


def compute_luhn_digit(digits: str) -> str:
    total = 0
    for index, digit in enumerate(reversed(digits)):
        total += sum(divmod(int(digit) * (2 - index % 2), 10))
    return str(-total % 10)


def generate_pan(card_bin: str) -> str:
    digits = card_bin + generate_digits(PAN_LENGTH - len(card_bin) - 1)
    return digits + compute_luhn_digit(digits)


def compute_expiry_date(issued_on: date) -> date:
    year = issued_on.year + VALIDITY_YEAR_COUNT
    return date(year, issued_on.month, monthrange(year, issued_on.month)[1])


def format_expiry(expires_on: date) -> str:
    return f"{expires_on:%m/%y}"


def derive_cvv(keyring: Keyring, account_id: str, reveal_count: int) -> str:
    digest = keyring.compute_hash("card_cvv", account_id, str(reveal_count))
    return f"{int.from_bytes(digest) % 1000:03d}"
