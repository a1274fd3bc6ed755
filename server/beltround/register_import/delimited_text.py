"""Reads comma-, semicolon- and tab-separated text."""

import csv
from collections.abc import Iterator
from functools import partial
from io import BytesIO, TextIOWrapper

import charset_normalizer

from beltround.register_import.refusals import build_unreadable_error
from beltround.register_import.tables import Row, Table

DELIMITERS = ",;\t|"
_NOT_TEXT = "This file is neither text nor an Excel workbook. Save it as XLSX or CSV UTF-8."


def open_delimited_text(data: bytes) -> list[Table]:
    """Return one reading per delimiter. The header row shows which is right."""
    match = charset_normalizer.from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise build_unreadable_error(_NOT_TEXT)
    return [
        Table(partial(_read_rows, data, match.encoding, delimiter), delimiter=delimiter)
        for delimiter in DELIMITERS
    ]


def _read_rows(data: bytes, encoding: str, delimiter: str) -> Iterator[Row]:
    lines = TextIOWrapper(BytesIO(data), encoding, newline="")
    # Without `strict`, an unclosed quote silently swallows the rows after it.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_count = 0
    try:
        for row in reader:
            row_count += 1
            yield row
    except csv.Error:
        raise build_unreadable_error(
            f'Row {row_count + 1} has a misplaced quotation mark (") or a very long cell. '
            "Correct it, or save the file as XLSX."
        ) from None
    except UnicodeError:
        raise build_unreadable_error(_NOT_TEXT) from None
