"""Finds in a sheet's XML what openpyxl's streaming reader cannot tell in advance."""

import re
from collections.abc import Iterator
from typing import IO
from zipfile import ZipFile

from openpyxl.utils import column_index_from_string

from beltround.core.body_limit import MEGABYTE
from beltround.register_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_ROW_NUMBER,
)
from beltround.register_import.refusals import build_row_limit_error
from beltround.register_import.tables import Cell

_MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"')


class MergedRows:
    """The cells that are merged with the one above, and so show its value."""

    def __init__(self) -> None:
        self._flags_by_column: dict[int, bytearray] = {}

    def add_range(self, column_index: int, first_row: int, last_row: int) -> None:
        last_row = min(last_row, MAX_ROW_NUMBER)
        if column_index < MAX_COLUMN_COUNT and first_row < last_row:
            flags = self._flags_by_column.setdefault(column_index, bytearray())
            flags.extend(bytes(max(0, last_row + 1 - len(flags))))
            flags[first_row + 1 : last_row + 1] = b"\x01" * (last_row - first_row)

    def fill_row(self, row_number: int, row: list[Cell], previous_row: list[Cell]) -> None:
        for index, flags in self._flags_by_column.items():
            if row_number < len(flags) and flags[row_number] and index < len(previous_row):
                row.extend([""] * (index + 1 - len(row)))
                row[index] = previous_row[index]


def scan_sheet(archive: ZipFile, path: str) -> MergedRows:
    """Return the merged cells, which follow the rows in the XML. Refuse too many rows at once."""
    merged_rows, row_count = MergedRows(), 0
    with archive.open(path) as file:
        for chunk in _read_whole_tags(file):
            row_count += sum(
                b"</v>" in row or b"</is>" in row for row in chunk.split(b"</row>")[:-1]
            )
            for letters, first_row, last_row in _MERGED_RANGE.findall(chunk):
                column_index = column_index_from_string(letters.decode()) - 1
                merged_rows.add_range(column_index, int(first_row), int(last_row))
    if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
        raise build_row_limit_error()
    return merged_rows


def _read_whole_tags(file: IO[bytes]) -> Iterator[bytes]:
    remainder = b""
    while chunk := file.read(MEGABYTE):
        complete_tags, closing_bracket, remainder = (remainder + chunk).rpartition(b">")
        yield complete_tags + closing_bracket
