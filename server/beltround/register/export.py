"""Writes the register, or an empty one, in the format that the import reads."""

from collections.abc import Iterable, Sequence
from functools import partial
from operator import itemgetter
from typing import Any

from fastapi import Response
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.csv_export import build_csv_response, escape_text
from beltround.core.xlsx_export import CellValue, Sheet, SheetColumn, build_xlsx_response
from beltround.idlers.models import (
    IdlerStationModel,
    PartModel,
    RollerModel,
    RollerSlot,
    StationPosition,
)
from beltround.register.queries import IS_FITTED_PART, SLOT_ORDER, select_rollers_in_service
from beltround.register.schemas import FileFormat
from beltround.register_import.schemas import RegisterField
from beltround.register_import.text_values import unescape_text
from beltround.sites.models import ConveyorModel
from beltround.sites.service import get_site

FETCH_ROW_COUNT = 5000
COLUMN_WIDTH = 18

# A code that is typed into a text cell keeps its leading zeros.
_TEXT = "@"
# The database column and the spreadsheet's number format of each field.
_COLUMNS = {
    RegisterField.CONVEYOR: (ConveyorModel.code, _TEXT),
    RegisterField.STATION: (IdlerStationModel.code, _TEXT),
    RegisterField.CHAINAGE_M: (IdlerStationModel.chainage, "General"),
    RegisterField.POSITION: (IdlerStationModel.position, _TEXT),
    RegisterField.SLOT: (RollerModel.slot, _TEXT),
    RegisterField.PART_NUMBER: (RollerModel.part_number, _TEXT),
    RegisterField.ITEM_NUMBER: (PartModel.item_number, _TEXT),
    RegisterField.DIAMETER_MM: (RollerModel.diameter_mm, "General"),
    RegisterField.LENGTH_MM: (RollerModel.length_mm, "General"),
    RegisterField.BEARING: (RollerModel.bearing, _TEXT),
    RegisterField.RATED_LIFE_DAYS: (RollerModel.rated_life_days, "General"),
    RegisterField.INSTALLED_AT: (RollerModel.installed_at, "yyyy-mm-dd"),
}
_CHOICES: dict[RegisterField, Sequence[str]] = {
    RegisterField.POSITION: list(StationPosition),
    RegisterField.SLOT: list(RollerSlot),
}


def export_register(
    session: Session,
    user: AuthenticatedUser,
    site_id: int,
    conveyor_id: int | None,
    file_format: FileFormat,
) -> Response:
    site = get_site(session, user, site_id)
    query = (
        select_rollers_in_service(site_id, *(column for column, _format in _COLUMNS.values()))
        .outerjoin(PartModel, IS_FITTED_PART)
        .order_by(ConveyorModel.code, IdlerStationModel.is_return_strand)
        .order_by(IdlerStationModel.chainage, IdlerStationModel.id, SLOT_ORDER)
    )
    if conveyor_id:
        query = query.where(ConveyorModel.id == conveyor_id)
    rows = session.execute(query.execution_options(yield_per=FETCH_ROW_COUNT))
    return build_register_response("idler-register", rows, site.timezone, file_format)


def build_register_response(
    name: str, rows: Iterable[Sequence[Any]], timezone: str, file_format: FileFormat
) -> Response:
    if file_format is FileFormat.CSV:
        columns = {field.value: itemgetter(index) for index, field in enumerate(_COLUMNS)}
        return build_csv_response(name, columns, rows, timezone)
    sheet_columns = {
        field.value: SheetColumn(
            COLUMN_WIDTH, partial(_get_cell_value, index), number_format, _CHOICES.get(field, [])
        )
        for index, (field, (_column, number_format)) in enumerate(_COLUMNS.items())
    }
    return build_xlsx_response(name, [Sheet("Register", sheet_columns, rows)], timezone)


def _get_cell_value(index: int, row: Sequence[CellValue]) -> CellValue:
    """Escape only the text that the import would otherwise unescape."""
    value = row[index]
    return escape_text(value) if isinstance(value, str) and unescape_text(value) != value else value
