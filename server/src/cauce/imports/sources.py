"""Opens a CSV or XLSX file as streams of rows of text."""

import csv
import zipfile
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from functools import partial
from itertools import islice
from pathlib import Path
from typing import Any

import charset_normalizer
import openpyxl

from cauce.imports.errors import ImportFileError

MAX_FILE_MEGABYTES = 300
# openpyxl keeps every shared string and each row's format in memory, even when read-only.
MAX_UNCOMPRESSED_MEGABYTES = 120
HEADER_SEARCH_ROW_COUNT = 50
# In order of precedence: any UTF-8 text also decodes as Windows-1252, to the wrong characters.
ENCODINGS = ["utf_16", "utf_8", "cp1252"]
ENCODING_SAMPLE_BYTES = 65_536
DELIMITERS = ",;\t"
XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
SAVE_AS_HINT = "save it as 'CSV UTF-8' or as XLSX without a password"

Row = list[str]


@dataclass(frozen=True)
class Table:
    """A worksheet, or a CSV file split at one of `DELIMITERS` (then `sheet_name` is None)."""

    sheet_name: str | None
    first_rows: list[Row]
    read_rows: Callable[[], Iterator[Row]]


@contextmanager
def open_tables(path: Path) -> Iterator[list[Table]]:
    """Yield every table that `path` may hold. The content decides the format, not the name."""
    if not path.is_file():
        raise ImportFileError(f"{path} does not exist or is not a regular file")
    _check_size("the file", path.stat().st_size, MAX_FILE_MEGABYTES, "split it into several files")
    with path.open("rb") as file:
        signature = file.read(len(XLSX_SIGNATURE))
    if signature == XLS_SIGNATURE:
        raise ImportFileError(f"the file is an XLS or an encrypted workbook; {SAVE_AS_HINT}")
    if signature == XLSX_SIGNATURE:
        with _open_worksheets(path) as tables:
            yield tables
    else:
        encoding = _detect_encoding(path)
        yield [_open_csv_table(path, encoding, delimiter) for delimiter in DELIMITERS]


def _check_size(subject: str, byte_count: int, max_megabytes: int, remedy: str) -> None:
    if byte_count > max_megabytes * 1_000_000:
        raise ImportFileError(
            f"{subject} has {byte_count:,} bytes and the limit is {max_megabytes} MB; {remedy}"
        )


def _read_encoding_sample(path: Path) -> bytes:
    """Return the first block that is not plain ASCII; decoding a whole file takes 5x its size."""
    with path.open("rb") as file:
        blocks = iter(partial(file.read, ENCODING_SAMPLE_BYTES), b"")
        sample = next((block for block in blocks if not block.isascii()), b"")
        # Ending on an ASCII byte at an even offset splits no character.
        for byte_pair in islice(iter(partial(file.read, 2), b""), ENCODING_SAMPLE_BYTES):
            if sample[-1:].isascii():
                break
            sample += byte_pair
        return sample


def _detect_encoding(path: Path) -> str:
    # The default threshold expects prose and rejects rows of identifiers as noise.
    matches = charset_normalizer.from_bytes(
        _read_encoding_sample(path), cp_isolation=ENCODINGS, threshold=float("inf")
    )
    if not matches:
        raise ImportFileError(f"the file is not UTF-8, Windows-1252 or UTF-16 text; {SAVE_AS_HINT}")
    encoding = min((match.encoding for match in matches), key=ENCODINGS.index)
    return "utf_8_sig" if encoding == "utf_8" else encoding


def _open_csv_table(path: Path, encoding: str, delimiter: str) -> Table:
    read_rows = partial(_read_csv_rows, path, encoding, delimiter)
    # Quoting is not checked yet: with the wrong delimiter, valid quotes look misplaced.
    first_rows = list(islice(read_rows(strict=False), HEADER_SEARCH_ROW_COUNT))
    return Table(None, first_rows, read_rows)


def _read_csv_rows(
    path: Path, encoding: str, delimiter: str, *, strict: bool = True
) -> Iterator[Row]:
    # An undecodable byte becomes U+FFFD, which the cell parsers refuse by row and column.
    with path.open(encoding=encoding, errors="replace", newline="") as file:
        row_number = 1
        try:
            for row in csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=strict):
                yield row
                row_number += 1
        except csv.Error as error:
            if strict:
                raise ImportFileError(
                    f"row {row_number} is not valid CSV ({error}); check its quotation marks"
                ) from error


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except ImportFileError:
        raise
    # openpyxl has no error type of its own: zip, zlib, XML and look-up errors pass through it.
    except Exception as error:
        raise ImportFileError(
            f"the file is not a readable XLSX workbook ({error}); {SAVE_AS_HINT}"
        ) from error


def _check_workbook_size(path: Path) -> None:
    with zipfile.ZipFile(path) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
    remedy = "save the sheet as 'CSV UTF-8', which may be larger"
    _check_size("the uncompressed workbook", byte_count, MAX_UNCOMPRESSED_MEGABYTES, remedy)


@contextmanager
def _open_worksheets(path: Path) -> Iterator[list[Table]]:
    # Given a path, openpyxl would refuse any extension but its own.
    with path.open("rb") as file:
        with _translate_workbook_errors():
            _check_workbook_size(path)
            workbook = openpyxl.load_workbook(
                file, read_only=True, data_only=True, keep_links=False
            )
        with closing(workbook):
            yield [
                _open_worksheet(worksheet)
                for worksheet in workbook.worksheets
                if worksheet.sheet_state == "visible"
            ]


def _open_worksheet(worksheet: Any) -> Table:
    # Some exporters declare a range smaller than the data, at which openpyxl would stop.
    worksheet.reset_dimensions()

    def read_rows() -> Iterator[Row]:
        with _translate_workbook_errors():
            for values in worksheet.iter_rows(values_only=True):
                yield [_format_cell_value(value) for value in values]

    return Table(worksheet.title, list(islice(read_rows(), HEADER_SEARCH_ROW_COUNT)), read_rows)


def _format_cell_value(value: object) -> str:
    if value is None:
        return ""
    # Excel keeps 15 significant digits; any beyond them are binary rounding error.
    return f"{value:.15g}" if isinstance(value, float) else str(value)
