"""Describes the planned changes."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from sqlalchemy import RowMapping, text
from sqlalchemy.orm import Session

from beltround.register_import.planning import PART_PROPERTIES
from beltround.register_import.schemas import (
    ImportAction,
    ImportCounts,
    ImportSubject,
    PreviewItem,
    ValueDifference,
)

PREVIEW_ITEM_COUNT = 100


class _PlanTable(NamedTuple):
    name: str
    label_sql: str
    fields: Sequence[str]


_PLAN_TABLES = {
    ImportSubject.CONVEYOR: _PlanTable("planned_conveyors", "conveyor", []),
    ImportSubject.PART: _PlanTable(
        "planned_parts", "part_number", ["item_number", *PART_PROPERTIES]
    ),
    ImportSubject.STATION: _PlanTable(
        "planned_stations", "concat_ws(' · ', conveyor, station)", ["chainage_m", "position"]
    ),
    ImportSubject.ROLLER: _PlanTable(
        "planned_rollers",
        "concat_ws(' · ', conveyor, station, replace(slot, '_', ' '))",
        ["part_number", *PART_PROPERTIES, "installed_at"],
    ),
}


def count_actions(session: Session) -> ImportCounts:
    query = "SELECT action, count(*) FROM {} GROUP BY action"
    return ImportCounts.model_validate(
        {
            subject: dict(tuple(row) for row in session.execute(text(query.format(table.name))))
            for subject, table in _PLAN_TABLES.items()
        }
    )


def list_preview_items(session: Session, counts: ImportCounts) -> Iterator[PreviewItem]:
    for subject, table in _PLAN_TABLES.items():
        query = text(
            f"SELECT *, {table.label_sql} AS label FROM ("
            f"SELECT * FROM {table.name} WHERE action = :action ORDER BY row_number LIMIT :limit"
            ") AS first_rows ORDER BY row_number"
        )
        for action, count in getattr(counts, subject):
            if count == 0 or action == ImportAction.UNCHANGED:
                continue
            rows = session.execute(query, {"action": action, "limit": PREVIEW_ITEM_COUNT})
            for row in rows.mappings():
                yield PreviewItem(
                    subject=subject,
                    action=action,
                    row=row["row_number"],
                    name=row["label"],
                    differences=_list_differences(row, table.fields),
                )


def _list_differences(row: RowMapping, fields: Sequence[str]) -> list[ValueDifference]:
    return [
        ValueDifference(
            field=field,
            stored_value=_format_value(row[f"stored_{field}"]),
            file_value=_format_value(row[field]),
        )
        for field in fields
        if row[field] != row[f"stored_{field}"]
    ]


def _format_value(value: object) -> str | None:
    return None if value is None else str(value)
