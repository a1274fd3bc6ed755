"""Finds the errors that involve more than one row, or the stored register."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.orm import Session

from beltround.register_import.headers import FIELD_LABELS
from beltround.register_import.planning import PART_PROPERTIES
from beltround.register_import.row_errors import RowErrors
from beltround.register_import.schemas import RegisterField

FETCH_ROW_COUNT = 5000


class Check(NamedTuple):
    """`query` selects `row_number`, `value` and the other names that `message` refers to."""

    field: RegisterField
    query: str
    message: str


def _build_station_check(field: RegisterField) -> Check:
    return Check(
        field,
        f"""
        SELECT file.row_number, file.{field}::text AS value, file.station_row,
            station.{field}::text AS first_value
        FROM file_rollers AS file
        JOIN file_stations AS station ON station.row_number = file.station_row
        WHERE file.{field} <> station.{field} AND file.row_number = file.roller_row
        """,
        "Row {station_row} has {first_value} for the same station. Make them agree.",
    )


def _build_specification_check(field: RegisterField) -> Check:
    return Check(
        field,
        f"""
        SELECT row_number, NULL AS value, part_number FROM planned_parts WHERE {field} IS NULL
        """,
        f"{{part_number}} is not in the catalogue yet, so it needs its {FIELD_LABELS[field]}.",
    )


_DUPLICATE_CHECK = Check(
    RegisterField.SLOT,
    "SELECT row_number, slot AS value, roller_row FROM file_rollers WHERE row_number <> roller_row",
    "This is a duplicate of row {roller_row}: the same conveyor, station and slot.",
)
_ITEM_NUMBER_CHECK = Check(
    RegisterField.ITEM_NUMBER,
    """
    SELECT file.row_number, file.item_number AS value, part.part_number, part.item_number
    FROM file_rollers AS file JOIN file_parts AS part USING (part_key)
    WHERE file.item_number <> part.item_number
    """,
    "An earlier row gives {part_number} the item number {item_number}. A part has only one.",
)
_LOST_ZEROS_CHECK = Check(
    RegisterField.STATION,
    """
    SELECT file.row_number, file.station AS value, stored.code
    FROM planned_stations AS file
    JOIN idler_stations AS stored
        ON stored.site_id = :site_id AND stored.conveyor_id = file.conveyor_id
        AND stored.is_return_strand = file.is_return_strand
        AND ltrim(stored.code, '0') = ltrim(file.station, '0')
    WHERE file.action = 'added' AND stored.archived_at IS NULL
        AND NOT EXISTS (SELECT FROM planned_stations AS other WHERE other.id = stored.id)
    """,
    "The register has this station as {code}. Format the column as text, to keep leading zeros.",
)

FILE_CHECKS = (
    _DUPLICATE_CHECK,
    _build_station_check(RegisterField.CHAINAGE_M),
    _build_station_check(RegisterField.POSITION),
    _ITEM_NUMBER_CHECK,
)
PLAN_CHECKS = (
    _LOST_ZEROS_CHECK,
    *(_build_specification_check(RegisterField(name)) for name in PART_PROPERTIES),
)


def run_checks(session: Session, site_id: int, checks: Iterable[Check], errors: RowErrors) -> None:
    for check in checks:
        statement = text(check.query).execution_options(yield_per=FETCH_ROW_COUNT)
        for row in session.execute(statement, {"site_id": site_id}).mappings():
            message = check.message.format_map(row)
            errors.add_error(row["row_number"], check.field, row["value"], message)
