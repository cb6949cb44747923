"""Peso amounts as spreadsheets write them."""

import re
import unicodedata
from decimal import Decimal

from cauce.schemas import MAX_AMOUNT_CENTS

CURRENCY_PATTERN = re.compile(r"^(mxn?)? ?\$? ?| ?(\$|mxn|m\.? ?n\.?|pesos)$")
EXPONENT_PATTERN = re.compile(r"\d(?:[.,](?P<decimals>\d+))?e(?P<exponent>[+-]?\d\d?)")
THREE_DECIMALS_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")
# Digit groups come first, so 1,500 is 1500 as it is everywhere in Mexico.
AMOUNT_PATTERNS = [
    re.compile(pattern, re.ASCII)
    for pattern in (
        r"([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d+))?",
        r"([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?",
        r"(\d+)(?:\.(\d+)|,(\d\d?|\d{4}))?",
    )
]


def parse_amount_cents(text: str) -> int:
    """Parse a positive amount in pesos, with a decimal point or a decimal comma."""
    number = CURRENCY_PATTERN.sub("", unicodedata.normalize("NFKC", text).lower())
    if exponent_match := EXPONENT_PATTERN.fullmatch(number):
        number = _expand_exponent(exponent_match)
    elif THREE_DECIMALS_PATTERN.fullmatch(number):
        raise ValueError(
            "is ambiguous: the point may separate thousands or decimals; "
            "write it with two decimals, as in 1500.00"
        )
    match = next(filter(None, (pattern.fullmatch(number) for pattern in AMOUNT_PATTERNS)), None)
    if match is None:
        raise ValueError("is not a positive amount in pesos, such as 3000.00 or $3,000.00")
    whole_part, *fractions = match.groups(default="")
    fraction = "".join(fractions).rstrip("0")
    if len(fraction) > 2:
        raise ValueError("has a fraction of a centavo; round it to two decimals")
    amount_cents = int(re.sub(r"\D", "", whole_part) + fraction.ljust(2, "0"))
    if not 0 < amount_cents <= MAX_AMOUNT_CENTS:
        raise ValueError(f"is not between $0.01 and {format_pesos(MAX_AMOUNT_CENTS)}")
    return amount_cents


def _expand_exponent(match: re.Match[str]) -> str:
    # A spreadsheet saves the rounded digits that it shows: 6245 becomes 6.25E+03.
    if len(match["decimals"] or "") - int(match["exponent"]) < 2:
        raise ValueError("is in scientific notation that omits digits; format it as a number")
    return f"{Decimal(match[0].replace(',', '.')):.6f}"


def format_pesos(amount_cents: int) -> str:
    pesos, centavos = divmod(amount_cents, 100)
    return f"${pesos:,}.{centavos:02d}"
