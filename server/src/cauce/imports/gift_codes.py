"""Gift codes. A code is encrypted as soon as its row is read, and no message quotes a cell."""

import re
from dataclasses import dataclass

from sqlalchemy import select

from cauce.database import Database
from cauce.gift_cards.inventory import protect_code
from cauce.gift_cards.models import gift_card_brands, gift_codes
from cauce.imports.amounts import format_pesos, parse_amount_cents
from cauce.imports.columns import Column
from cauce.imports.dates import is_spreadsheet_date
from cauce.imports.errors import ColumnError
from cauce.imports.importer import Importer, Record
from cauce.imports.reader import Values
from cauce.text import fold_text

MIN_CODE_LENGTH = 6
MAX_CODE_LENGTH = 64
SPREADSHEET_DIGIT_COUNT = 15
CODE_PATTERN = re.compile(r"[A-Za-z0-9]+([ -][A-Za-z0-9]+)*")
FORMATTED_NUMBER_PATTERN = re.compile(r"[\d.,]+E[+-]\d+|\d+([.,]\d+)+", re.IGNORECASE)
ORIGINAL_FILE_HINT = "import the supplier's original file without saving it in a spreadsheet"


@dataclass(frozen=True)
class CodeFormat:
    """The operator's statement about all-digit codes, which a spreadsheet alters with no trace."""

    digit_count: int | None = None
    allows_trailing_zeros: bool = False

    def parse_code(self, text: str) -> str:
        if FORMATTED_NUMBER_PATTERN.fullmatch(text):
            raise ValueError(f"was converted to a number and has lost digits; {ORIGINAL_FILE_HINT}")
        if not (CODE_PATTERN.fullmatch(text) and MIN_CODE_LENGTH <= len(text) <= MAX_CODE_LENGTH):
            raise ValueError(
                f"is not {MIN_CODE_LENGTH} to {MAX_CODE_LENGTH} letters and digits, "
                "optionally grouped by hyphens or spaces"
            )
        if (digits := text.replace(" ", "")).isdigit():
            self._check_digits(digits)
        elif is_spreadsheet_date(text):
            raise ValueError(f"was converted to a date; {ORIGINAL_FILE_HINT}")
        return text

    def _check_digits(self, digits: str) -> None:
        if self.digit_count is None:
            raise ValueError(
                "has only digits, so a spreadsheet may have dropped its leading zeros; "
                "pass --digit-count with the length that the supplier states"
            )
        if len(digits) != self.digit_count:
            raise ValueError(
                f"has {len(digits)} digits instead of {self.digit_count}; {ORIGINAL_FILE_HINT}"
            )
        if set(digits[SPREADSHEET_DIGIT_COUNT:]) == {"0"} and not self.allows_trailing_zeros:
            raise ValueError(
                f"has only zeros after digit {SPREADSHEET_DIGIT_COUNT}, as a spreadsheet leaves "
                "it; if this is the supplier's original file, pass --allow-trailing-zeros"
            )


def _refuse_reassignment(stored: Record, record: Record) -> bool:
    raise ColumnError(
        "code",
        f"is already imported for brand {stored['brand_id']} "
        f"at {format_pesos(stored['denomination_cents'])}",
    )


def build_gift_code_importer(database: Database, code_format: CodeFormat) -> Importer:
    with database.begin_read() as transaction:
        brands = transaction.execute(select(gift_card_brands)).all()
        keyring = transaction.keyring
    denominations_by_brand_id = {brand.id: brand.denominations_cents for brand in brands}
    ids_by_name: dict[str, set[str]] = {}
    for brand in brands:
        for name in (brand.id, brand.name):
            ids_by_name.setdefault(fold_text(name), set()).add(brand.id)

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
                code_format.parse_code,
                ["código", "código de canje", "redemption_code"],
                is_secret=True,
            ),
        ],
        build_record=build_record,
        key_fields=["code_hash"],
        compared_fields={"brand_id": "brand", "denomination_cents": "denomination"},
        should_update=_refuse_reassignment,
        amount_field="denomination_cents",
    )
