"""Writes XLSX downloads in which users' text stays text."""

import re
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO
from typing import Any, Generic, NamedTuple, TypeVar

from fastapi import Response
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.xml.constants import MAX_ROW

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
# Characters that XML cannot hold, and the start of text that would be read as their escape.
_ESCAPED_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


class SheetColumn(NamedTuple, Generic[RowT]):
    width: int
    """In characters."""
    get_value: Callable[[RowT], CellValue]
    number_format: str = "General"
    """For the cells that a user adds."""
    choices: Sequence[str] = ()
    """Offered in a drop-down list."""


@dataclass(frozen=True)
class Sheet(Generic[RowT]):
    title: str
    columns: Mapping[str, SheetColumn[RowT]]
    rows: Iterable[RowT]


def build_xlsx_response(name: str, sheets: Sequence[Sheet[Any]], timezone: str) -> Response:
    """`name` is an ASCII stem for the file name, which ends with today's date in `timezone`."""
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        _write_sheet(workbook.create_sheet(sheet.title), sheet)
    content = BytesIO()
    workbook.save(content)
    file_name = f"{name}-{get_site_today(timezone)}.xlsx"
    return build_download_response(content.getvalue(), file_name, XLSX_MEDIA_TYPE)


def _write_sheet(worksheet: Any, sheet: Sheet[Any]) -> None:
    worksheet.freeze_panes = "A2"
    worksheet.print_title_rows = "1:1"
    header_cells = []
    for number, (label, column) in enumerate(sheet.columns.items(), 1):
        letter = get_column_letter(number)
        worksheet.column_dimensions[letter].width = column.width
        worksheet.column_dimensions[letter].number_format = column.number_format
        if column.choices:
            formula, cells = f'"{",".join(column.choices)}"', f"{letter}2:{letter}{MAX_ROW}"
            worksheet.data_validations.append(DataValidation("list", formula, sqref=cells))
        header_cells.append(WriteOnlyCell(worksheet, label))
        header_cells[-1].font = Font(bold=True)
    worksheet.append(header_cells)
    for row in sheet.rows:
        worksheet.append(
            [_build_cell(worksheet, column.get_value(row)) for column in sheet.columns.values()]
        )


def _build_cell(worksheet: Any, value: CellValue) -> Any:
    if not isinstance(value, str):
        return value
    text = _ESCAPED_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", value)
    cell = WriteOnlyCell(worksheet, text)
    # openpyxl would store text that starts with "=" as a formula, and "#N/A" as an error.
    cell.data_type = "s"
    return cell
