"""One site's inspections as a table or a CSV file: filtered, searched and sorted."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query, Response
from sqlalchemy import Select
from sqlalchemy.orm import Session

from beltround.accounts.models import UserModel
from beltround.core import sorting
from beltround.core.csv_export import Cell, build_csv_response
from beltround.core.pagination import PageRequest
from beltround.core.periods import PeriodDep
from beltround.core.schemas import Id
from beltround.core.sorting import CountedPage, SortDirection, SortOrder
from beltround.core.text import SearchQuery, build_search_filter
from beltround.inspection_templates.models import TemplateVersionModel
from beltround.inspection_templates.schemas import Outcome
from beltround.inspections.models import InspectionModel
from beltround.inspections.schemas import InspectionSummary
from beltround.inspections.service import select_summaries
from beltround.sites.models import ConveyorModel, SiteModel


class InspectionSort(StrEnum):
    RECEIVED = auto()
    CONVEYOR = auto()
    TEMPLATE = auto()
    TECHNICIAN = auto()
    FINDINGS = auto()


class SiteInspectionPage(CountedPage[InspectionSummary]):
    pass


_TIME_KEYS = [
    sorting.build_timestamp_key(InspectionModel.received_at),
    sorting.SortKey(InspectionModel.id, UUID),
]
_LEADING_KEYS = {
    InspectionSort.RECEIVED: [],
    InspectionSort.CONVEYOR: [sorting.build_text_key(ConveyorModel.code)],
    InspectionSort.TEMPLATE: [sorting.build_text_key(TemplateVersionModel.name)],
    InspectionSort.TECHNICIAN: [sorting.build_text_key(UserModel.name)],
    InspectionSort.FINDINGS: [
        sorting.build_integer_key(InspectionModel.critical_count),
        sorting.build_integer_key(InspectionModel.corrective_count),
    ],
}
_OUTCOME_FILTERS = {
    Outcome.OK: InspectionModel.critical_count + InspectionModel.corrective_count == 0,
    Outcome.CORRECTIVE: InspectionModel.corrective_count > 0,
    Outcome.CRITICAL: InspectionModel.critical_count > 0,
}
_SEARCH_COLUMNS = [
    TemplateVersionModel.name,
    UserModel.name,
    ConveyorModel.code,
    ConveyorModel.name,
]
_CSV_COLUMNS: dict[str, Callable[[Any], Cell]] = {
    "Received": lambda row: row.received_at,
    "Conveyor": lambda row: row.conveyor_code,
    "Conveyor name": lambda row: row.conveyor_name,
    "Template": lambda row: row.template_name,
    "Version": lambda row: row.template_version,
    "Technician": lambda row: row.technician_name,
    "Started": lambda row: row.started_at,
    "Submitted": lambda row: row.submitted_at,
    "Critical findings": lambda row: row.critical_count,
    "Corrective findings": lambda row: row.corrective_count,
    "Latitude": lambda row: row.lat,
    "Longitude": lambda row: row.lng,
}


@dataclass
class InspectionListQuery:
    period: PeriodDep
    outcome: Annotated[Outcome | None, Query(description="`ok` means no findings.")] = None
    conveyor_id: Annotated[Id | None, Query(alias="conveyorId")] = None
    search: SearchQuery = ""
    sort: InspectionSort = InspectionSort.RECEIVED
    direction: SortDirection = SortDirection.DESC

    def build_order(self) -> SortOrder:
        return SortOrder([*_LEADING_KEYS[self.sort], *_TIME_KEYS], self.direction)

    def select_rows(self, site: SiteModel) -> Select[*tuple[Any, ...]]:
        query = select_summaries().where(
            InspectionModel.site_id == site.id,
            self.period.build_filter(InspectionModel.received_at, site.timezone),
            build_search_filter(self.search, _SEARCH_COLUMNS),
        )
        if self.outcome:
            query = query.where(_OUTCOME_FILTERS[self.outcome])
        if self.conveyor_id:
            query = query.where(InspectionModel.conveyor_id == self.conveyor_id)
        return query


def list_site_inspections(
    session: Session, site: SiteModel, list_query: InspectionListQuery, page: PageRequest
) -> SiteInspectionPage:
    query = list_query.select_rows(site)
    rows, next_cursor = list_query.build_order().fetch_page(session, query, page)
    total_count = sorting.count_rows(session, query)
    return SiteInspectionPage(items=rows, next_cursor=next_cursor, total_count=total_count)


def export_inspections(
    session: Session, site: SiteModel, list_query: InspectionListQuery
) -> Response:
    query = list_query.build_order().sort_query(list_query.select_rows(site))
    rows = session.execute(query, execution_options={"yield_per": 1000})
    return build_csv_response("inspections", _CSV_COLUMNS, rows, site.timezone)
