"""Parsers of text, CURP, e-mail and yes/no cells."""

import re
from functools import lru_cache

from cauce.curp import parse_curp
from cauce.schemas import parse_email
from cauce.text import fold_text

MAX_TEXT_LENGTH = 200
PLAIN_EMAIL_PATTERN = re.compile(r"(?=.{1,64}@)([a-z0-9_-]+(?:\.[a-z0-9_-]+)*)@([a-z0-9.-]{1,64})")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
MOJIBAKE_PATTERN = re.compile(
    "|".join(
        [
            # The replacement character, which stands for a byte that could not be decoded.
            "\ufffd",
            # UTF-8 decoded as Windows-1252. The reader has removed the soft hyphen that ends í.
            *(character.encode().decode("cp1252") for character in "áéóúüñÉÓÚÜÑ\ufffd"),
            "(?<=[a-z])Ã|â€",
            # Spanish letters of Excel's "CSV (Macintosh)" and "CSV (MS-DOS)", decoded likewise.
            "(?<=[A-Za-z])[‡Ž\u201a„¡¢£¤¥]|i\u2014n",
        ]
    )
)
TRUE_WORDS = {"si", "s", "true", "verdadero", "yes", "y", "1", "aceptado", "aceptada"}
FALSE_WORDS = {"no", "n", "false", "falso", "0", "rechazado", "rechazada"}


def parse_text(text: str) -> str:
    """Refuse damaged text: a damaged program name would identify a second deposit."""
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"is longer than {MAX_TEXT_LENGTH} characters")
    if not text.isascii() and MOJIBAKE_PATTERN.search(text):
        raise ValueError("has characters damaged by a wrong encoding; export the file again")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("has a control character")
    if not any(map(str.isalnum, text)):
        raise ValueError("has no letter or digit")
    return text


def parse_curp_cell(text: str) -> str:
    try:
        return parse_curp(text)
    except ValueError as error:
        if "total" in text.lower():
            raise ValueError("is not a CURP; delete the totals row") from error
        raise ValueError(f"is not a CURP: {error}") from error


@lru_cache(maxsize=4_096)
def _parse_email_domain(domain: str) -> str:
    return parse_email(f"user@{domain}").removeprefix("user@")


def parse_email_cell(text: str) -> str:
    try:
        # Validating a domain costs more than the rest of a row, and a roster has few domains.
        if match := PLAIN_EMAIL_PATTERN.fullmatch(text):
            return f"{match[1]}@{_parse_email_domain(match[2])}"
        return parse_email(text)
    except ValueError as error:
        raise ValueError(
            f"is not an e-mail address; correct it or leave it empty. {error}"
        ) from error


def parse_boolean(text: str) -> bool:
    word = fold_text(text)
    if word not in TRUE_WORDS and word not in FALSE_WORDS:
        raise ValueError("is neither yes nor no; write sí, no, true or false")
    return word in TRUE_WORDS
