"""Reads and validates the catalogue, a TOML file of billers and gift-card brands."""

import tomllib
from decimal import Decimal
from pathlib import Path
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    model_validator,
)

from cauce.bills.formats import MAX_DIGIT_COUNT, REFERENCE_MARK, count_digits
from cauce.bills.models import BillerCategory
from cauce.gift_cards.models import GiftCardCategory
from cauce.imports.amounts import parse_amount_cents
from cauce.imports.cells import parse_text
from cauce.imports.errors import MAX_REPORTED_ERRORS, ImportFileError, describe_errors, quote_text

MAX_FILE_BYTES = 1_000_000


def _parse_pesos(value: object) -> int:
    return parse_amount_cents(str(value))


def _parse_fee(value: object) -> int:
    return 0 if value == 0 else _parse_pesos(value)


def _check_digit_count(digit_format: str) -> str:
    if count_digits(digit_format) > MAX_DIGIT_COUNT:
        raise ValueError(f"has more than {MAX_DIGIT_COUNT} digits")
    return digit_format


EntryId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9][a-z0-9-]{0,31}$")]
Text = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(parse_text)]
ReferenceFormat = Annotated[
    str, StringConstraints(pattern=r"^[0-9#]+( [0-9#]+)*$"), AfterValidator(_check_digit_count)
]
BarcodeFormat = Annotated[
    str, StringConstraints(pattern=r"^[0-9#R]+( [0-9#R]+)*$"), AfterValidator(_check_digit_count)
]


class CatalogEntry(BaseModel):
    """Its field names are the table's columns; an alias is the key in the file."""

    model_config = ConfigDict(extra="forbid")

    name: Text


class BillerEntry(CatalogEntry):
    category: BillerCategory
    hint: Text
    fee_cents: Annotated[int, BeforeValidator(_parse_fee), Field(alias="fee")] = 0
    reference_formats: list[ReferenceFormat] = Field(min_length=1)
    barcode_formats: list[BarcodeFormat] = []

    @model_validator(mode="after")
    def check_barcodes_contain_a_reference(self) -> Self:
        digit_counts = sorted(set(map(count_digits, self.reference_formats)))
        for barcode_format in self.barcode_formats:
            if (mark_count := barcode_format.count(REFERENCE_MARK)) not in digit_counts:
                raise ValueError(
                    f"barcode format {quote_text(barcode_format)} marks {mark_count} digits with "
                    f"R, but a reference has {' or '.join(map(str, digit_counts))}"
                )
        return self


class BrandEntry(CatalogEntry):
    category: GiftCardCategory
    color: Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
    instructions: Text
    denominations_cents: Annotated[
        list[Annotated[int, BeforeValidator(_parse_pesos)]],
        Field(alias="denominations", min_length=1),
        AfterValidator(lambda values: sorted(set(values))),
    ]


class Catalog(BaseModel):
    """A section that is None is absent from the file."""

    model_config = ConfigDict(extra="forbid")

    billers: dict[EntryId, BillerEntry] | None = None
    gift_card_brands: dict[EntryId, BrandEntry] | None = None


def read_catalog(path: Path) -> Catalog:
    """Return the whole catalogue, or raise ImportFileError."""
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileError(f"the file is larger than {MAX_FILE_BYTES:,} bytes")
    try:
        document = tomllib.loads(content.decode("utf-8-sig"), parse_float=Decimal)
    except ValueError as error:
        raise ImportFileError(f"the file is not TOML in UTF-8: {error}") from error
    if not document:
        raise ImportFileError("the file has no [billers.ID] or [gift_card_brands.ID] table")
    try:
        return Catalog.model_validate(document)
    except ValidationError as error:
        lines = [
            f"{quote_text('.'.join(map(str, problem['loc'])))}: "
            + problem["msg"].removeprefix("Value error, ")
            for problem in error.errors()
        ]
        raise ImportFileError(describe_errors(lines[:MAX_REPORTED_ERRORS], len(lines))) from error
