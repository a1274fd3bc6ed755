"""Reads the visible sheets of an XLSX workbook, a row at a time."""

import re
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import partial
from io import BytesIO
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl.reader.excel import ExcelReader

from beltround.core.body_limit import MEGABYTE
from beltround.core.errors import ApiError, ErrorCode
from beltround.register_import.limits import MAX_COLUMN_COUNT, MAX_UNZIPPED_BYTES
from beltround.register_import.number_formats import apply_number_format
from beltround.register_import.refusals import build_unreadable_error
from beltround.register_import.sheet_scan import MergedRows, scan_sheet
from beltround.register_import.tables import Cell, Row, Table

ZIP_SIGNATURE = b"PK\x03\x04"
# What zipfile, the XML parser and openpyxl raise for a damaged workbook.
_READ_ERRORS = (
    BadZipFile,
    zlib.error,
    EOFError,
    OSError,
    RuntimeError,
    ParseError,
    LookupError,
    TypeError,
    ValueError,
)
# How a workbook stores a control character, such as the carriage return of a line break.
_ESCAPED_CHARACTER = re.compile("_x(00[0-9A-F]{2})_")


def open_workbook(data: bytes) -> list[Table]:
    with _refuse_damaged_workbook():
        unzipped_bytes = sum(member.file_size for member in ZipFile(BytesIO(data)).infolist())
        if unzipped_bytes > MAX_UNZIPPED_BYTES:
            raise ApiError(
                ErrorCode.REGISTER_TOO_LARGE,
                f"This workbook unzips to more than {MAX_UNZIPPED_BYTES // MEGABYTE} MB, which is "
                "the limit. Save it as CSV, or split it.",
            )
        reader = ExcelReader(BytesIO(data), read_only=True, data_only=True, keep_links=False)
        reader.read()
        paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
        return [
            Table(
                partial(_read_rows, sheet, scan_sheet(reader.archive, paths[sheet.title])),
                sheet=sheet.title,
            )
            for sheet in reader.wb.worksheets
            if sheet.sheet_state == "visible"
        ]


@contextmanager
def _refuse_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except _READ_ERRORS:
        raise build_unreadable_error(
            "This file is damaged, or is not an Excel workbook. Open it and save it as XLSX or CSV."
        ) from None


def _read_rows(sheet: Any, merged_rows: MergedRows) -> Iterator[Row]:
    # Some programs declare a wrong size, at which openpyxl would silently stop.
    sheet.reset_dimensions()
    previous_row: list[Cell] = []
    with _refuse_damaged_workbook():
        for row_number, cells in enumerate(sheet.iter_rows(), 1):
            row = [_convert_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]
            merged_rows.fill_row(row_number, row, previous_row)
            yield row
            previous_row = row


def _convert_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return _ESCAPED_CHARACTER.sub(lambda match: chr(int(match[1], 16)), value)
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    return apply_number_format(float(value), cell.number_format)
