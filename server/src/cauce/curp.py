"""The CURP, Mexico's population registry code."""

import re

# Deliberately loose: stricter patterns reject issued codes, so the roster decides.
CURP_PATTERN = re.compile(r"[A-Z]{4}[0-9]{6}[A-Z0-9]{8}")
CHECK_DIGIT_ALPHABET = "0123456789ABCDEFGHIJKLMNÑOPQRSTUVWXYZ"


def parse_curp(text: str) -> str:
    """Return `text` in upper case without spaces or hyphens, or raise ValueError."""
    curp = re.sub(r"[\s-]", "", text).upper()
    if not CURP_PATTERN.fullmatch(curp):
        raise ValueError("a CURP has 4 letters, 6 digits and 8 letters or digits")
    return curp


def has_valid_check_digit(curp: str) -> bool:
    weighted_sum = sum(
        CHECK_DIGIT_ALPHABET.index(character) * (18 - index)
        for index, character in enumerate(curp[:17])
    )
    return curp[17] == str(-weighted_sum % 10)
