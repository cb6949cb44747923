"""Gift codes. A code is encrypted as soon as its row is read, and no message quotes a cell."""

import re

from sqlalchemy import select

from cauce.database import Database
from cauce.gift_cards.inventory import protect_code
from cauce.gift_cards.models import gift_card_brands, gift_codes
from cauce.imports.amounts import format_pesos, parse_amount_cents
from cauce.imports.columns import Column
from cauce.imports.dates import is_spreadsheet_date
from cauce.imports.errors import ColumnError, ImportFileError
from cauce.imports.importer import Importer, Record
from cauce.imports.reader import Values
from cauce.text import fold_text

MIN_CODE_LENGTH = 6
MAX_CODE_LENGTH = 64
SPREADSHEET_DIGIT_COUNT = 15
CODE_PATTERN = re.compile(r"[A-Za-z0-9]+([ -][A-Za-z0-9]+)*")
FORMATTED_NUMBER_PATTERN = re.compile(r"[\d.,]+E[+-]\d+|\d+([.,]\d+)+", re.IGNORECASE)
# With or without spaces as thousands separators.
INTEGER_PATTERN = re.compile(r"\d+|\d{1,3}( \d{3})+")
ORIGINAL_FILE_HINT = "import the supplier's original file without saving it in a spreadsheet"


def _parse_code(text: str) -> str:
    if FORMATTED_NUMBER_PATTERN.fullmatch(text):
        raise ValueError(f"was converted to a number and has lost digits; {ORIGINAL_FILE_HINT}")
    if not (CODE_PATTERN.fullmatch(text) and MIN_CODE_LENGTH <= len(text) <= MAX_CODE_LENGTH):
        raise ValueError(
            f"is not {MIN_CODE_LENGTH} to {MAX_CODE_LENGTH} letters and digits, "
            "optionally grouped by hyphens or spaces"
        )
    if not INTEGER_PATTERN.fullmatch(text) and is_spreadsheet_date(text):
        raise ValueError(f"was converted to a date; {ORIGINAL_FILE_HINT}")
    return text


class _NumericCodeCheck:
    """Detects all-digit codes that a spreadsheet converted to numbers, which no one row shows.

    The conversion removes leading zeros and zeroes every digit after the 15th, in a whole column.
    One code that kept either therefore proves its brand's codes intact.
    """

    def __init__(self) -> None:
        self._lengths_by_brand_id: dict[str, set[int]] = {}
        self._intact_brand_ids: set[str] = set()

    def add_code(self, brand_id: str, code: str) -> None:
        if INTEGER_PATTERN.fullmatch(code):
            digits = code.replace(" ", "")
            self._lengths_by_brand_id.setdefault(brand_id, set()).add(len(digits))
            if digits.startswith("0") or digits[SPREADSHEET_DIGIT_COUNT:].strip("0"):
                self._intact_brand_ids.add(brand_id)

    def require_intact_codes(self) -> None:
        for brand_id, lengths in self._lengths_by_brand_id.items():
            if brand_id in self._intact_brand_ids:
                continue
            if max(lengths) > SPREADSHEET_DIGIT_COUNT:
                cause = f"have only zeros after digit {SPREADSHEET_DIGIT_COUNT}"
                remedy = "add more of the brand's codes to it, even stocked ones"
            elif len(lengths) > 1:
                cause = f"have {min(lengths)} to {max(lengths)} digits and no leading zero"
                remedy = "import each length from a file of its own"
            else:
                continue
            raise ImportFileError(
                f"the all-digit codes of brand {brand_id} {cause}, as a spreadsheet leaves them, "
                f"so nothing was written; {ORIGINAL_FILE_HINT}. If this is that file, {remedy}"
            )


def _refuse_reassignment(stored: Record, record: Record) -> bool:
    raise ColumnError(
        "code",
        f"is already imported for brand {stored['brand_id']} "
        f"at {format_pesos(stored['denomination_cents'])}",
    )


def build_gift_code_importer(database: Database) -> Importer:
    with database.begin_read() as transaction:
        brands = transaction.execute(select(gift_card_brands)).all()
        keyring = transaction.keyring
    denominations_by_brand_id = {brand.id: brand.denominations_cents for brand in brands}
    ids_by_name: dict[str, set[str]] = {}
    for brand in brands:
        for name in (brand.id, brand.name):
            ids_by_name.setdefault(fold_text(name), set()).add(brand.id)
    numeric_code_check = _NumericCodeCheck()

    def parse_brand_id(text: str) -> str:
        if text in denominations_by_brand_id:
            return text
        brand_ids = sorted(ids_by_name.get(fold_text(text), ()))
        if not brand_ids:
            raise ValueError("is not the id or name of a brand; add it with import-catalog")
        if len(brand_ids) > 1:
            raise ValueError(f"names several brands; write one of the ids {', '.join(brand_ids)}")
        return brand_ids[0]

    def build_record(values: Values) -> Record:
        offered_cents = denominations_by_brand_id[values["brand"]]
        if values["denomination"] not in offered_cents:
            raise ColumnError(
                "denomination",
                f"brand {values['brand']} offers only "
                f"{', '.join(map(format_pesos, offered_cents))}",
            )
        numeric_code_check.add_code(values["brand"], values["code"])
        return {
            "brand_id": values["brand"],
            "denomination_cents": values["denomination"],
            **protect_code(keyring, values["code"]),
        }

    return Importer(
        table=gift_codes,
        # Every column is secret, because a shifted row puts its code in another one.
        columns=[
            Column("brand", parse_brand_id, ["marca", "brand_id"], is_secret=True),
            Column(
                "denomination",
                parse_amount_cents,
                ["denominación", "monto", "importe", "valor", "amount"],
                is_secret=True,
            ),
            Column(
                "code",
                _parse_code,
                ["código", "código de canje", "redemption_code"],
                is_secret=True,
                # Two codes in one cell would otherwise be sold as one code grouped by a space.
                is_single_line=True,
            ),
        ],
        build_record=build_record,
        key_fields=["code_hash"],
        compared_fields={"brand_id": "brand", "denomination_cents": "denomination"},
        should_update=_refuse_reassignment,
        check_file=numeric_code_check.require_intact_codes,
        amount_field="denomination_cents",
    )
