"""Reference and barcode formats, which have one character per digit.

A digit stands for itself and `#` for any digit. In a barcode format, `R` stands for a digit of
the reference. Spaces only group the digits.
"""

import re
from collections.abc import Iterable
from functools import lru_cache

MAX_DIGIT_COUNT = 32
REFERENCE_MARK = "R"


def count_digits(digit_format: str) -> int:
    return len(digit_format.replace(" ", ""))


@lru_cache(maxsize=4_096)
def _build_pattern(digit_format: str) -> str:
    compact_format = digit_format.replace(" ", "")
    return re.sub("[#R]+", lambda run: f"[0-9]{{{len(run[0])}}}", compact_format)


def build_pattern(digit_formats: Iterable[str]) -> str:
    """Return a regular expression, valid in JavaScript too, that matches any of the formats."""
    return f"^(?:{'|'.join(map(_build_pattern, digit_formats))})$"


def matches_format(digit_format: str, digits: str) -> bool:
    return len(digits) == count_digits(digit_format) and bool(
        re.fullmatch(_build_pattern(digit_format), digits)
    )


def extract_reference(barcode_format: str, barcode: str) -> str:
    pairs = zip(barcode_format.replace(" ", ""), barcode, strict=True)
    return "".join(digit for mark, digit in pairs if mark == REFERENCE_MARK)
