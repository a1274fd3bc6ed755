"""The faults behind a figure."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.analytics.health.scope import HealthScopeDep
from beltround.analytics.locations import (
    IS_OPEN_FAULT,
    ROLLER_LOCATION_COLUMNS,
    RollerLocation,
    select_faults,
)
from beltround.core import sorting
from beltround.core.pagination import PageRequest
from beltround.core.sorting import CountedPage, SortDirection, SortKey, SortOrder
from beltround.idlers.log_models import FaultModel, FaultSeverity, FaultType
from beltround.sites.models import SiteModel


class FaultRow(RollerLocation):
    id: UUID
    type: FaultType
    severity: FaultSeverity
    part_number: str
    received_at: datetime
    resolved_at: datetime | None


class FaultRowPage(CountedPage[FaultRow]):
    pass


@dataclass
class FaultRowQuery:
    scope: HealthScopeDep
    type: FaultType | None = None
    is_open_only: Annotated[
        bool, Query(alias="openOnly", description="Only open faults on rollers in service.")
    ] = False
    direction: SortDirection = SortDirection.DESC


def list_fault_rows(
    session: Session, site: SiteModel, row_query: FaultRowQuery, page: PageRequest
) -> FaultRowPage:
    query = select_faults(
        site.id,
        *ROLLER_LOCATION_COLUMNS,
        FaultModel.id,
        FaultModel.type,
        FaultModel.severity,
        FaultModel.part_number,
        FaultModel.received_at,
        FaultModel.resolved_at,
    ).where(row_query.scope.build_fault_filter(site))
    if row_query.type:
        query = query.where(FaultModel.type == row_query.type)
    if row_query.is_open_only:
        query = query.where(IS_OPEN_FAULT)
    keys = [sorting.build_timestamp_key(FaultModel.received_at), SortKey(FaultModel.id, UUID)]
    rows, next_cursor = SortOrder(keys, row_query.direction).fetch_page(session, query, page)
    total_count = sorting.count_rows(session, select(query.subquery()))
    return FaultRowPage(items=rows, next_cursor=next_cursor, total_count=total_count)
