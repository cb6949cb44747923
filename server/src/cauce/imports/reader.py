"""Reads the declared columns of a file's data rows."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import Any

from cauce.imports.columns import Column, Header
from cauce.imports.errors import RowError, RowErrorCollector, quote_text
from cauce.imports.sources import Row

# Zero-width characters, direction marks and soft hyphens from pasted text; NUL padding.
INVISIBLE_PATTERN = re.compile("[\x00\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
LINE_BREAK_OR_TAB_PATTERN = re.compile(r"[\t-\r\x1c-\x1f\x85\u2028\u2029]")
SPREADSHEET_ERROR_PATTERN = re.compile(r"#+|#N/[AD]|#[¡¿]?[A-Z/0]+[!?]|Err:\d+")

Values = dict[str, Any]


def read_values(
    header: Header, columns: Sequence[Column], errors: RowErrorCollector
) -> Iterator[tuple[int, Values]]:
    """Yield the number and parsed values of each valid row; report the others to `errors`."""
    indexed_columns = [
        (header.indexes_by_name[column.name], column)
        for column in columns
        if column.name in header.indexes_by_name
    ]
    empty_values: Values = dict.fromkeys(column.name for column in columns)
    rows = islice(enumerate(header.table.read_rows(), start=1), header.row_number, None)
    for row_number, cells in rows:
        # Concatenated files and printed reports repeat the header.
        if cells == header.cells or not _clean_cell("".join(cells)):
            continue
        if _has_shifted_cells(header, cells):
            cause = "is beyond the header; put values that contain the separator in quotes"
            errors.add_error(RowError(row_number, str(len(cells)), cause))
            continue
        values = empty_values.copy()
        is_valid = True
        for index, column in indexed_columns:
            cell = cells[index] if index < len(cells) else ""
            text = _clean_cell(cell)
            try:
                if column.is_single_line and LINE_BREAK_OR_TAB_PATTERN.search(cell.strip()):
                    raise ValueError("contains a line break or a tab; put one value in each row")
                values[column.name] = _parse_cell(column, text)
            except ValueError as error:
                subject = "the value" if column.is_secret else quote_text(text)
                cause = f"{subject} {error}" if text else str(error)
                errors.add_error(RowError(row_number, header.get_column_label(column.name), cause))
                is_valid = False
        if is_valid:
            yield row_number, values


def _clean_cell(cell: str) -> str:
    if not (cell.isascii() and cell.isprintable()):
        cell = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", cell))
    return " ".join(cell.split())


def _parse_cell(column: Column, text: str) -> object:
    if not text:
        if column.allows_empty:
            return None
        raise ValueError("the cell is empty")
    if SPREADSHEET_ERROR_PATTERN.fullmatch(text):
        raise ValueError("is a spreadsheet error value")
    return column.parse(text)


def _has_shifted_cells(header: Header, cells: Row) -> bool:
    """Detect a CSV value split at its separator: an unquoted 3,000.00 would be read as 3."""
    column_count = len(header.cells)
    if header.table.sheet_name is not None or len(cells) <= column_count:
        return False
    # Extra empty cells are harmless only if a parser checks what is in the last column.
    is_last_column_parsed = column_count - 1 in header.indexes_by_name.values()
    return not is_last_column_parsed or any(cell.strip() for cell in cells[column_count:])
