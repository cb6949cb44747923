"""Loads a workbook with its shared strings packed, so that a full sheet fits in memory."""

from array import array
from typing import IO, Any

from openpyxl.reader.excel import ExcelReader
from openpyxl.xml.constants import SHARED_STRINGS, SHEET_MAIN_NS
from openpyxl.xml.functions import iterparse

STRING_TAG, RUN_TAG, TEXT_TAG = (f"{{{SHEET_MAIN_NS}}}{name}" for name in ("si", "r", "t"))


class _PackedStrings:
    """Takes 4 bytes a string beyond its UTF-8, where openpyxl's list takes about 140."""

    def __init__(self, source: IO[bytes]) -> None:
        self._bytes = bytearray()
        self._offsets = array("I", [0])
        events = iterparse(source, ("start", "end"))
        _, root = next(events)
        for event, element in events:
            if event == "end" and element.tag == STRING_TAG:
                # Text with mixed formatting is split into runs.
                for part in (element, *element.findall(RUN_TAG)):
                    self._bytes += part.findtext(TEXT_TAG, "").replace("_x005F_", "_").encode()
                self._offsets.append(len(self._bytes))
                root.clear()

    def __getitem__(self, index: int) -> str:
        return self._bytes[self._offsets[index] : self._offsets[index + 1]].decode()


# openpyxl has no type information.
class _WorkbookReader(ExcelReader):  # type: ignore[misc]
    def read_strings(self) -> None:
        if part := self.package.find(SHARED_STRINGS):
            with self.archive.open(part.PartName.removeprefix("/")) as source:
                self.shared_strings = _PackedStrings(source)


def load_workbook(file: IO[bytes]) -> Any:
    """Return a read-only workbook in which a formula gives its saved result."""
    reader = _WorkbookReader(file, read_only=True, data_only=True)
    reader.read()
    return reader.wb
