"""Writes XLSX downloads in which users' text stays text."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO
from typing import Any, Generic, NamedTuple, TypeVar

from fastapi import Response
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from beltround.core.dates import get_site_today
from beltround.core.downloads import build_download_response

RowT = TypeVar("RowT")
CellValue = str | int | float | date | None

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_ROUTE_ARGUMENTS: dict[str, Any] = {
    "response_class": Response,
    "responses": {
        200: {"content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
}
MAX_ROW_INDEX = 1_048_575
_WORKBOOK_OPTIONS = {"constant_memory": True, "default_date_format": "yyyy-mm-dd"}


class SheetColumn(NamedTuple, Generic[RowT]):
    width: int
    """In characters."""
    get_value: Callable[[RowT], CellValue]
    number_format: str = "General"
    """It also applies to the cells that a user adds."""
    choices: Sequence[str] = ()
    """Offered in a drop-down list."""


@dataclass(frozen=True)
class Sheet(Generic[RowT]):
    title: str
    columns: Mapping[str, SheetColumn[RowT]]
    rows: Iterable[RowT]


def build_xlsx_response(name: str, sheets: Sequence[Sheet[Any]], timezone: str) -> Response:
    """`name` is an ASCII stem for the file name, which ends with today's date in `timezone`."""
    content = BytesIO()
    with Workbook(content, _WORKBOOK_OPTIONS) as workbook:
        for sheet in sheets:
            worksheet = workbook.add_worksheet(sheet.title)
            _write_header(workbook, worksheet, sheet.columns)
            _write_rows(worksheet, sheet)
    file_name = f"{name}-{get_site_today(timezone)}.xlsx"
    return build_download_response(content.getvalue(), file_name, XLSX_MEDIA_TYPE)


def _write_header(
    workbook: Workbook, worksheet: Worksheet, columns: Mapping[str, SheetColumn[Any]]
) -> None:
    worksheet.freeze_panes(1, 0)
    worksheet.repeat_rows(0)
    header_format = workbook.add_format({"bold": True})
    for index, (label, column) in enumerate(columns.items()):
        column_format = workbook.add_format({"num_format": column.number_format})
        worksheet.set_column(index, index, column.width, column_format)
        worksheet.write_string(0, index, label, header_format)
        if column.choices:
            validation = {"validate": "list", "source": list(column.choices), "show_error": False}
            worksheet.data_validation(1, index, MAX_ROW_INDEX, index, validation)


def _write_rows(worksheet: Worksheet, sheet: Sheet[Any]) -> None:
    for row_index, row in enumerate(sheet.rows, 1):
        for column_index, column in enumerate(sheet.columns.values()):
            value = column.get_value(row)
            # `write` would store text that looks like a formula or a URL as one.
            write_cell = worksheet.write_string if isinstance(value, str) else worksheet.write
            write_cell(row_index, column_index, value)
