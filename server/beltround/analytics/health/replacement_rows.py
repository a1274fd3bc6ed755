"""The replacements behind a figure, as a table or a CSV file."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query, Response
from sqlalchemy import false, func, select
from sqlalchemy.orm import Session

from beltround.analytics.health.heat_strip import (
    SECTION_COUNT,
    build_section_index,
    list_conveyor_lengths,
)
from beltround.analytics.health.scope import HealthScopeDep
from beltround.analytics.locations import (
    ROLLER_LOCATION_COLUMNS,
    AnySelect,
    RollerLocation,
    select_rollers,
)
from beltround.analytics.outcomes import IS_DATED, IS_EARLY_FAILURE, IS_PREVENTIVE
from beltround.core import sorting
from beltround.core.csv_export import Cell, build_csv_response
from beltround.core.pagination import PageRequest
from beltround.core.schemas import STORABLE_TEXT, Id
from beltround.core.sorting import CountedPage, SortDirection, SortKey, SortOrder
from beltround.idlers.labels import format_slot
from beltround.idlers.log_models import ReplacementModel, ReplacementReason
from beltround.idlers.models import IdlerStationModel, RollerModel
from beltround.idlers.schemas import MAX_PART_NUMBER_LENGTH
from beltround.sites.models import SiteModel


class LifeOutcome(StrEnum):
    """Each has a known `serviceDays`. `failure` is every reason but `preventive`."""

    EARLY_FAILURE = auto()
    FAILURE = auto()
    PREVENTIVE = auto()


class ReplacementSort(StrEnum):
    REPLACED = auto()
    SERVICE_DAYS = auto()


class ReplacementRow(RollerLocation):
    id: UUID
    replaced_at: date
    reason: ReplacementReason
    old_part_number: str
    old_rated_life_days: int
    service_days: int | None
    is_early_failure: bool


class ReplacementRowPage(CountedPage[ReplacementRow]):
    pass


_OUTCOME_FILTERS = {
    LifeOutcome.EARLY_FAILURE: IS_EARLY_FAILURE,
    LifeOutcome.FAILURE: IS_DATED & ~IS_PREVENTIVE,
    LifeOutcome.PREVENTIVE: IS_DATED & IS_PREVENTIVE,
}
_SORT_KEYS = {
    ReplacementSort.REPLACED: SortKey(ReplacementModel.replaced_at, date),
    ReplacementSort.SERVICE_DAYS: sorting.build_integer_key(
        func.coalesce(ReplacementModel.service_days, -1)
    ),
}
_CSV_COLUMNS: dict[str, Callable[[Any], Cell]] = {
    "Replaced": lambda row: row.replaced_at,
    "Conveyor": lambda row: row.conveyor_code,
    "Station": lambda row: row.station_code,
    "Chainage (m)": lambda row: row.chainage,
    "Position": lambda row: row.position.capitalize(),
    "Slot": lambda row: format_slot(row.slot),
    "Part removed": lambda row: row.old_part_number,
    "Reason": lambda row: row.reason.capitalize(),
    "Days in service": lambda row: row.service_days,
    "Rated life (days)": lambda row: row.old_rated_life_days,
    "Early failure": lambda row: "Yes" if row.is_early_failure else "No",
}


@dataclass
class ReplacementRowQuery:
    scope: HealthScopeDep
    outcome: LifeOutcome | None = None
    part_number: Annotated[
        str, Query(alias="partNumber", max_length=MAX_PART_NUMBER_LENGTH), STORABLE_TEXT
    ] = ""
    station_id: Annotated[Id | None, Query(alias="stationId")] = None
    section: Annotated[
        int | None, Query(ge=0, lt=SECTION_COUNT, description="An index into a heat strip.")
    ] = None
    sort: ReplacementSort = ReplacementSort.REPLACED
    direction: SortDirection = SortDirection.DESC

    def build_order(self) -> SortOrder:
        return SortOrder(
            [_SORT_KEYS[self.sort], SortKey(ReplacementModel.id, UUID)], self.direction
        )

    def select_ids(self, session: Session, site: SiteModel) -> AnySelect:
        query = select(ReplacementModel.id).where(self.scope.build_replacement_filter(site))
        if self.outcome:
            query = query.where(_OUTCOME_FILTERS[self.outcome])
        if self.part_number:
            query = query.where(ReplacementModel.old_part_number == self.part_number)
        if self.station_id or self.section is not None:
            query = query.join(RollerModel).join(IdlerStationModel)
        if self.station_id:
            query = query.where(IdlerStationModel.id == self.station_id)
        if self.section is not None:
            conveyors = list_conveyor_lengths(session, site.id, self.scope.conveyor_id)
            query = query.where(
                IdlerStationModel.conveyor_id.in_(conveyor.id for conveyor in conveyors),
                build_section_index(conveyors) == self.section if conveyors else false(),
            )
        return query


def list_replacement_rows(
    session: Session, site: SiteModel, row_query: ReplacementRowQuery, page: PageRequest
) -> ReplacementRowPage:
    id_query, order = row_query.select_ids(session, site), row_query.build_order()
    id_rows, next_cursor = order.fetch_page(session, id_query, page)
    query = _select_rows(site).where(ReplacementModel.id.in_(row.id for row in id_rows))
    return ReplacementRowPage(
        items=session.execute(order.sort_query(query)).all(),
        next_cursor=next_cursor,
        total_count=sorting.count_rows(session, id_query),
    )


def export_replacement_rows(
    session: Session, site: SiteModel, row_query: ReplacementRowQuery
) -> Response:
    id_query = row_query.select_ids(session, site).correlate(None)
    query = _select_rows(site).where(ReplacementModel.id.in_(id_query))
    rows = session.execute(
        row_query.build_order().sort_query(query), execution_options={"yield_per": 1000}
    )
    return build_csv_response("replacements", _CSV_COLUMNS, rows, site.timezone)


def _select_rows(site: SiteModel) -> AnySelect:
    return select_rollers(
        site.id,
        *ROLLER_LOCATION_COLUMNS,
        ReplacementModel.id,
        ReplacementModel.replaced_at,
        ReplacementModel.reason,
        ReplacementModel.old_part_number,
        ReplacementModel.old_rated_life_days,
        ReplacementModel.service_days,
        IS_EARLY_FAILURE.label("is_early_failure"),
    ).join_from(RollerModel, ReplacementModel)
