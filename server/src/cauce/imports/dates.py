"""ISO and day-first dates, and the periods that a spreadsheet has mistaken for dates."""

import re
from datetime import date, datetime, time

MIN_YEAR = 1900
MAX_YEAR = 2099
MONTH_NAMES = [
    "enero ene january jan",
    "febrero feb february",
    "marzo mar march",
    "abril abr april apr",
    "mayo may",
    "junio jun june",
    "julio jul july",
    "agosto ago august aug",
    "septiembre sep sept september",
    "octubre oct october",
    "noviembre nov november",
    "diciembre dic december dec",
]
MONTHS_BY_NAME = {
    name: month for month, names in enumerate(MONTH_NAMES, start=1) for name in names.split()
}
MONTH_NAME = "|".join(MONTHS_BY_NAME)
MONTH_ABBREVIATION = "|".join(name for name in MONTHS_BY_NAME if len(name) == 3 or name == "sept")
WEEKDAY = "lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo"
TIME_SUFFIX = (
    r"(?:[ t](?P<clock>\d\d?:\d\d(?::\d\d(?:\.\d+)?)?)"
    r" ?(?:(?P<meridiem>[ap])\.? ?m\.?|(?P<offset>z|[+-]\d\d(?::?\d\d)?))?)?"
)
YEAR = r"(?P<year>\d{4}|\d\d)"
DATE_PATTERNS = [
    re.compile(pattern + TIME_SUFFIX, re.ASCII)
    for pattern in (
        r"(?P<year>\d{4})(?P<separator>[-/.])(?P<month>\d\d?)(?P=separator)(?P<day>\d\d?)",
        rf"(?P<day>\d\d?)(?P<separator>[-/.])(?P<month>\d\d?)(?P=separator){YEAR}",
        rf"(?:(?:{WEEKDAY}),? )?(?P<day>\d\d?)(?: de |[-/ ])"
        rf"(?P<month>{MONTH_NAME})\.?(?: del? |[-/ ]){YEAR}",
    )
]
# The day numbers of the years 2000 to 2099 in a cell that has lost its date format.
SERIAL_NUMBERS = range(36_526, 73_051)
# Excel shows a typed 2027-01 as ene-27, and a typed 1-2 as 01-feb.
PARTIAL_DATE_PATTERN = re.compile(
    rf"({MONTH_ABBREVIATION})\.?-\d\d|\d\d?-({MONTH_ABBREVIATION})\.?"
)


def parse_datetime(text: str, century_start_year: int = 2000) -> datetime:
    """Parse a date with an optional time. The result is naive unless `text` has a UTC offset.

    A two-digit year, which LibreOffice writes by default, counts from `century_start_year`.
    """
    match = _match_date(text.lower())
    if match is None:
        if text.isdecimal() and len(text) == 5:
            raise ValueError("is a spreadsheet serial number; format the column as a date")
        raise ValueError("is not a date; write it as 2027-01-31 or 31/01/2027")
    year = int(match["year"]) + (century_start_year if len(match["year"]) == 2 else 0)
    month = MONTHS_BY_NAME.get(match["month"]) or int(match["month"])
    day = int(match["day"])
    if day <= 12 < month:
        raise ValueError(f"has month {month}; month-first dates are not read, use 31/01/2027")
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValueError(f"is not in the years {MIN_YEAR} to {MAX_YEAR}")
    try:
        return datetime.combine(date(year, month, day), _parse_time(match))
    except ValueError as error:
        raise ValueError(f"is not a valid date: {error}") from error


def is_spreadsheet_date(text: str) -> bool:
    """Return whether `text` has a form in which spreadsheet programs save a date cell."""
    lower_text = text.lower()
    if lower_text.isdecimal():
        return int(lower_text) in SERIAL_NUMBERS
    return bool(_match_date(lower_text) or PARTIAL_DATE_PATTERN.fullmatch(lower_text))


def _match_date(lower_text: str) -> re.Match[str] | None:
    return next(filter(None, (pattern.fullmatch(lower_text) for pattern in DATE_PATTERNS)), None)


def _parse_time(match: re.Match[str]) -> time:
    if not match["clock"]:
        return time.min
    hour, minutes_and_seconds = match["clock"].split(":", 1)
    if match["meridiem"]:
        hour = str(int(hour) % 12 + (12 if match["meridiem"] == "p" else 0))
    offset = (match["offset"] or "").upper()
    return time.fromisoformat(f"{hour:0>2}:{minutes_and_seconds}{offset}")
