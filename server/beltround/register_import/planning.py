"""Compares the staged file with the site's register.

Each `planned_` table has an `action`, the values to store, and the present ones as `stored_`
columns. Codes and part numbers match in any case, and keep their stored spelling.
"""

from sqlalchemy import text
from sqlalchemy.orm import Session

_PLAN_CONVEYORS = """
CREATE TEMP TABLE planned_conveyors ON COMMIT DROP AS
SELECT file.row_number, file.conveyor_key, stored.id,
    coalesce(stored.code, file.conveyor) AS conveyor,
    CASE WHEN stored.id IS NULL THEN 'added'
        WHEN stored.archived_at IS NOT NULL THEN 'archived' ELSE 'unchanged' END AS action
FROM (
    SELECT DISTINCT ON (conveyor_key) * FROM file_stations ORDER BY conveyor_key, row_number
) AS file
LEFT JOIN conveyors AS stored
    ON stored.site_id = :site_id AND lower(stored.code) = file.conveyor_key
"""
_PLAN_STATIONS = """
CREATE TEMP TABLE planned_stations ON COMMIT DROP AS
SELECT file.row_number, file.conveyor_key, file.is_return_strand, conveyor.conveyor,
    conveyor.id AS conveyor_id, stored.id, coalesce(stored.code, file.station) AS station,
    file.chainage_m, stored.chainage AS stored_chainage_m,
    file.position, stored.position AS stored_position,
    CASE WHEN conveyor.action = 'archived' OR stored.archived_at IS NOT NULL THEN 'archived'
        WHEN stored.id IS NULL THEN 'added'
        WHEN (file.chainage_m, file.position) = (stored.chainage, stored.position) THEN 'unchanged'
        ELSE 'changed' END AS action
FROM file_stations AS file
JOIN planned_conveyors AS conveyor USING (conveyor_key)
LEFT JOIN idler_stations AS stored
    ON stored.site_id = :site_id AND stored.conveyor_id = conveyor.id
    AND stored.is_return_strand = file.is_return_strand AND lower(stored.code) = file.station_key
"""
# The catalogue keeps its specification, and an item number that only lost its leading zeros.
_PLAN_PARTS = """
CREATE TEMP TABLE planned_parts ON COMMIT DROP AS
SELECT *,
    CASE WHEN id IS NULL THEN 'added'
        WHEN item_number IS NOT DISTINCT FROM stored_item_number THEN 'unchanged'
        ELSE 'changed' END AS action
FROM (
    SELECT file.row_number, file.part_key, stored.id, stored.item_number AS stored_item_number,
        CASE WHEN file.item_number = ltrim(stored.item_number, '0') THEN stored.item_number
            ELSE coalesce(file.item_number, stored.item_number) END AS item_number,
        coalesce(stored.part_number, file.part_number) AS part_number,
        {part_values}
    FROM file_parts AS file
    LEFT JOIN parts AS stored
        ON stored.site_id = :site_id AND lower(stored.part_number) = file.part_key
) AS matches
"""
_PART_VALUE = "coalesce(stored.{0}, file.{0}) AS {0}, stored.{0} AS stored_{0}"
_PLAN_ROLLERS = """
CREATE TEMP TABLE planned_rollers ON COMMIT DROP AS
SELECT *,
    CASE WHEN is_archived THEN 'archived'
        WHEN id IS NULL THEN 'added'
        WHEN (lower(part_number), diameter_mm, length_mm, bearing, rated_life_days, installed_at)
            IS NOT DISTINCT FROM (lower(stored_part_number), stored_diameter_mm, stored_length_mm,
                stored_bearing, stored_rated_life_days, stored_installed_at) THEN 'unchanged'
        WHEN has_replacement THEN 'kept'
        ELSE 'changed' END AS action
FROM (
    SELECT file.row_number, file.station_row, file.part_key, file.slot, station.conveyor,
        station.station, stored.id, stored.has_replacement,
        station.action = 'archived' OR stored.archived_at IS NOT NULL AS is_archived,
        part.part_number, stored.part_number AS stored_part_number,
        coalesce(file.installed_at, stored.installed_at) AS installed_at,
        stored.installed_at AS stored_installed_at,
        {roller_values}
    FROM file_rollers AS file
    JOIN planned_stations AS station ON station.row_number = file.station_row
    JOIN planned_parts AS part USING (part_key)
    LEFT JOIN rollers AS stored
        ON stored.site_id = :site_id AND stored.station_id = station.id AND stored.slot = file.slot
) AS matches
"""
# An empty cell keeps the value of a roller whose part stays; otherwise the part supplies it.
_ROLLER_VALUE = """
coalesce(
    file.{0}, CASE WHEN stored.part_number = part.part_number THEN stored.{0} END, part.{0}
) AS {0}, stored.{0} AS stored_{0}
"""
# Such as a technician's unknown part in an export: adopting it is the administrator's decision.
_DROP_UNUSED_NEW_PARTS = """
DELETE FROM planned_parts
WHERE action = 'added' AND NOT EXISTS (
    SELECT FROM planned_rollers AS roller
    WHERE roller.part_key = planned_parts.part_key AND roller.action IN ('added', 'changed')
)
"""
PART_PROPERTIES = ("diameter_mm", "length_mm", "bearing", "rated_life_days")


def plan_changes(session: Session, site_id: int) -> None:
    for statement in (
        _PLAN_CONVEYORS,
        _PLAN_STATIONS,
        _PLAN_PARTS.format(part_values=", ".join(map(_PART_VALUE.format, PART_PROPERTIES))),
        _PLAN_ROLLERS.format(roller_values=", ".join(map(_ROLLER_VALUE.format, PART_PROPERTIES))),
        _DROP_UNUSED_NEW_PARTS,
    ):
        session.execute(text(statement), {"site_id": site_id})
