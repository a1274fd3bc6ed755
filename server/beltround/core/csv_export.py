"""Writes CSV downloads in which users' text stays text."""

import codecs
import csv
import re
from collections.abc import Callable, Iterable, Mapping
from datetime import date, datetime
from functools import partial
from typing import IO, Any, TypeVar
from zoneinfo import ZoneInfo

from fastapi import Response

from beltround.core.dates import get_site_today
from beltround.core.downloads import build_download_headers
from beltround.core.spooling import SpooledResponse

RowT = TypeVar("RowT")
Cell = str | int | float | date | datetime | None

CSV_ROUTE_ARGUMENTS: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
}
# The full-width signs start formulas too. An apostrophe is escaped so that escaping is reversible.
_FORMULA_START = re.compile(r"\s*[=+\-@\uff1d\uff0b\uff0d\uff20]|['\t\r\n]")
# Text such as 007, 1E5 or 3/4, which a spreadsheet would change into a number or a date.
_NUMBER_OR_DATE = re.compile(r"\s*\d[\d\s.,:/%eE+-]*")
_PLAIN_INTEGER = re.compile(r"0|[1-9]\d{0,10}")


def escape_text(text: str) -> str:
    """Put an apostrophe before text that a spreadsheet would evaluate or convert."""
    is_converted = _NUMBER_OR_DATE.fullmatch(text) and not _PLAIN_INTEGER.fullmatch(text)
    return f"'{text}" if _FORMULA_START.match(text) or is_converted else text


def build_csv_response(
    name: str, columns: Mapping[str, Callable[[RowT], Cell]], rows: Iterable[RowT], timezone: str
) -> Response:
    """`name` is an ASCII stem for the file name. Timestamps are written in `timezone`."""
    headers = build_download_headers(f"{name}-{get_site_today(timezone)}.csv")
    write_body = partial(write_csv, columns, rows, ZoneInfo(timezone))
    return SpooledResponse(write_body, "text/csv", headers)


def write_csv(
    columns: Mapping[str, Callable[[RowT], Cell]],
    rows: Iterable[RowT],
    zone: ZoneInfo,
    output: IO[bytes],
) -> None:
    # Excel reads a file without a byte order mark in the system's code page.
    writer = csv.writer(codecs.getwriter("utf-8-sig")(output), quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(columns)
    for row in rows:
        writer.writerow(_format_cell(get_cell(row), zone) for get_cell in columns.values())


def _format_cell(cell: Cell, zone: ZoneInfo) -> Cell:
    if isinstance(cell, datetime):
        return f"{cell.astimezone(zone):%Y-%m-%d %H:%M:%S}"
    return escape_text(cell) if isinstance(cell, str) else cell
