from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Response
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from beltround.accounts.access import REVIEWER_ROLES
from beltround.accounts.caller import Caller, CallerDep
from beltround.analytics import overview
from beltround.analytics.change_out import export, recording
from beltround.analytics.change_out.listing import ChangeOutList, ChangeOutQuery
from beltround.analytics.change_out.schemas import ChangeOutCreate, ChangeOutPage, ChangeOutResult
from beltround.analytics.health import fault_rows, high_rate, replacement_rows
from beltround.analytics.health import service as health_service
from beltround.analytics.health.scope import ConveyorIdQuery, HealthScopeDep
from beltround.analytics.life import service as life_service
from beltround.analytics.life.schemas import PartLifePage
from beltround.core.csv_export import CSV_ROUTE_ARGUMENTS
from beltround.core.dates import get_site_today
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.core.xlsx_export import XLSX_ROUTE_ARGUMENTS
from beltround.sites.models import SiteModel
from beltround.sites.service import get_site

router = APIRouter(prefix="/sites/{site_id}", tags=["analytics"])

ReplacementRowQueryDep = Annotated[replacement_rows.ReplacementRowQuery, Depends()]
FaultRowQueryDep = Annotated[fault_rows.FaultRowQuery, Depends()]
ChangeOutQueryDep = Annotated[ChangeOutQuery, Depends()]

# Until PostgreSQL has analysed a new site's rows, it expects one from each table and picks nested
# loops, which take quadratic time.
_AVOID_NESTED_LOOPS = select(func.set_config("enable_nestloop", "off", True))


@contextmanager
def _begin_snapshot(
    caller: Caller, site_id: int, *, has_large_joins: bool = True
) -> Iterator[tuple[Session, SiteModel, date]]:
    """Yield a session whose figures agree with each other, the site, and today's date there."""
    with caller.begin(REVIEWER_ROLES, is_snapshot=True) as (session, user):
        site = get_site(session, user, site_id)
        if has_large_joins:
            session.execute(_AVOID_NESTED_LOOPS)
        yield session, site, get_site_today(site.timezone)


@router.get("/overview")
def get_overview(site_id: Id, caller: CallerDep) -> overview.Overview:
    with _begin_snapshot(caller, site_id, has_large_joins=False) as (session, site, today):
        return overview.get_overview(session, site, today)


@router.get("/idler-health")
def get_idler_health(
    site_id: Id, caller: CallerDep, scope: HealthScopeDep
) -> health_service.IdlerHealth:
    with _begin_snapshot(caller, site_id) as (session, site, today):
        return health_service.get_idler_health(session, site, scope, today)


@router.get("/idler-health/high-rate-stations")
def list_high_rate_stations(
    site_id: Id, caller: CallerDep, page: PageRequestDep, conveyor_id: ConveyorIdQuery = None
) -> high_rate.HighRateStationPage:
    with _begin_snapshot(caller, site_id) as (session, site, today):
        return high_rate.list_high_rate_stations(session, site, conveyor_id, today, page)


@router.get("/idler-health/replacements")
def list_replacement_rows(
    site_id: Id, caller: CallerDep, query: ReplacementRowQueryDep, page: PageRequestDep
) -> replacement_rows.ReplacementRowPage:
    with _begin_snapshot(caller, site_id) as (session, site, _today):
        return replacement_rows.list_replacement_rows(session, site, query, page)


@router.get("/idler-health/replacements/export", **CSV_ROUTE_ARGUMENTS)
def export_replacement_rows(
    site_id: Id, caller: CallerDep, query: ReplacementRowQueryDep
) -> Response:
    with _begin_snapshot(caller, site_id) as (session, site, _today):
        return replacement_rows.export_replacement_rows(session, site, query)


@router.get("/idler-health/faults")
def list_fault_rows(
    site_id: Id, caller: CallerDep, query: FaultRowQueryDep, page: PageRequestDep
) -> fault_rows.FaultRowPage:
    with _begin_snapshot(caller, site_id) as (session, site, _today):
        return fault_rows.list_fault_rows(session, site, query, page)


@router.get("/part-life")
def list_part_lives(site_id: Id, caller: CallerDep) -> PartLifePage:
    with _begin_snapshot(caller, site_id) as (session, site, today):
        return life_service.list_part_lives(session, site, today)


@router.get("/change-out-list")
def get_change_out_list(
    site_id: Id, caller: CallerDep, query: ChangeOutQueryDep, page: PageRequestDep
) -> ChangeOutPage:
    with _begin_snapshot(caller, site_id) as (session, site, today):
        return ChangeOutList(session, site.id, query, today).fetch_page(page)


@router.get("/change-out-list/export", **XLSX_ROUTE_ARGUMENTS)
def export_change_out_list(site_id: Id, caller: CallerDep, query: ChangeOutQueryDep) -> Response:
    with _begin_snapshot(caller, site_id) as (session, site, today):
        change_out_list = ChangeOutList(session, site.id, query, today)
        return export.export_change_out_list(change_out_list, site.timezone)


@router.post("/change-outs")
def record_change_out(site_id: Id, body: ChangeOutCreate, caller: CallerDep) -> ChangeOutResult:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return recording.record_change_out(session, user, site_id, body, datetime.now(UTC))
