"""Column declarations, and the search for the header row that names them."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from cauce.imports.errors import ImportFileError, quote_text
from cauce.imports.sources import HEADER_SEARCH_ROW_COUNT, Row, Table
from cauce.text import fold_text

# A currency or a date format after the name, as in "Monto (MXN)", does not change the column.
HEADER_SUFFIX_PATTERN = re.compile(r"\((mxn|pesos|s|dd/mm/(aa|yy)+)\)", re.IGNORECASE)
HEADER_SEPARATOR_PATTERN = re.compile(r"[\s_.:*()$-]+")
HEADER_STOP_WORDS = {"de", "del"}


@dataclass(frozen=True)
class Column:
    """A column that an importer reads.

    `parse` gets the text of a non-empty cell and raises `ValueError` with a cause that reads
    after the value, such as "is not a date". An empty cell is an error, or None if
    `allows_empty`. A column that is not `is_required` may be absent from the header. No error
    quotes a cell of a column that `is_secret`. A line break or tab inside a cell becomes a space,
    or is an error if the column `is_single_line`.
    """

    name: str
    parse: Callable[[str], object]
    aliases: Sequence[str] = ()
    allows_empty: bool = False
    is_required: bool = True
    is_secret: bool = False
    is_single_line: bool = False


@dataclass(frozen=True)
class Header:
    table: Table
    row_number: int
    cells: Row
    indexes_by_name: dict[str, int]

    def get_column_label(self, column_name: str) -> str:
        """Return the column's name, followed by the file's heading for it if that differs."""
        heading = self.cells[self.indexes_by_name[column_name]].strip()
        return column_name if heading == column_name else f"{column_name} ({quote_text(heading)})"

    def get_ignored_headings(self) -> list[str]:
        used_indexes = set(self.indexes_by_name.values())
        return [
            cell.strip()
            for index, cell in enumerate(self.cells)
            if index not in used_indexes and cell.strip()
        ]


def find_header(tables: Sequence[Table], columns: Sequence[Column]) -> Header:
    """Return the first row that names every required column, in the one table that has one."""
    names_by_heading = {
        _normalize_heading(heading): column.name
        for column in columns
        for heading in (column.name, *column.aliases)
    }
    required_names = {column.name for column in columns if column.is_required}
    candidates = [
        header
        for table in tables
        if (header := _find_closest_row(table, names_by_heading, required_names))
    ]
    if not candidates:
        raise ImportFileError(
            f"the file is empty or has no header in its first {HEADER_SEARCH_ROW_COUNT} rows; "
            f"expected the columns {_list_required_names(columns)}, "
            "separated in a CSV file by commas, semicolons or tabs"
        )
    headers = [header for header in candidates if required_names <= header.indexes_by_name.keys()]
    if not headers:
        closest_header = max(candidates, key=lambda header: len(header.indexes_by_name))
        raise ImportFileError(_describe_missing_columns(closest_header, columns))
    sheet_names = [header.table.sheet_name for header in headers if header.table.sheet_name]
    if len(sheet_names) > 1:
        raise ImportFileError(
            f"the sheets {', '.join(map(quote_text, sheet_names))} all have the expected columns; "
            "save each sheet that should be imported as its own file"
        )
    _check_repeated_columns(headers[0], names_by_heading)
    return headers[0]


def _normalize_heading(heading: str) -> str:
    words = HEADER_SEPARATOR_PATTERN.split(HEADER_SUFFIX_PATTERN.sub("", heading))
    return "".join(word for word in map(fold_text, words) if word not in HEADER_STOP_WORDS)


def _find_closest_row(
    table: Table, names_by_heading: dict[str, str], required_names: set[str]
) -> Header | None:
    headers = []
    for row_number, cells in enumerate(table.first_rows, start=1):
        indexes_by_name = {
            name: index
            for index, cell in enumerate(cells)
            if (name := names_by_heading.get(_normalize_heading(cell)))
        }
        if indexes_by_name:
            headers.append(Header(table, row_number, cells, indexes_by_name))
    return max(
        headers,
        key=lambda header: len(required_names & header.indexes_by_name.keys()),
        default=None,
    )


def _list_required_names(columns: Sequence[Column]) -> str:
    return ", ".join(
        f"{column.name} (or {column.aliases[0]})" if column.aliases else column.name
        for column in columns
        if column.is_required
    )


def _describe_missing_columns(header: Header, columns: Sequence[Column]) -> str:
    missing_columns = [column for column in columns if column.name not in header.indexes_by_name]
    headings = ", ".join(quote_text(cell) for cell in header.cells if cell.strip())
    return (
        f"row {header.row_number}: the header has no column "
        f"{_list_required_names(missing_columns)}; it has {headings}"
    )


def _check_repeated_columns(header: Header, names_by_heading: dict[str, str]) -> None:
    for index, cell in enumerate(header.cells):
        name = names_by_heading.get(_normalize_heading(cell))
        if name and (other_index := header.indexes_by_name[name]) != index:
            raise ImportFileError(
                f"row {header.row_number}: {quote_text(cell)} and "
                f"{quote_text(header.cells[other_index])} (columns {index + 1} and "
                f"{other_index + 1}) both mean {name}; rename or delete one of them"
            )
