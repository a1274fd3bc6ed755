"""Stations, and the register as a whole."""

from typing import Annotated, Any

from fastapi import APIRouter, Query, Response

from beltround.accounts.access import ADMIN_ROLES, REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.core.xlsx_export import XLSX_MEDIA_TYPE
from beltround.register import export, queries, ranges, station_list, stations
from beltround.register.schemas import (
    DryRunQuery,
    FileFormat,
    RegisterStation,
    RegisterStationPage,
    RegisterSummary,
    StationCreate,
    StationInput,
    StationRangeCreate,
    StationRangeSummary,
)
from beltround.register.station_list import StationFiltersDep
from beltround.sites.service import get_site

FormatQuery = Annotated[FileFormat, Query(alias="format")]
FILE_ROUTE_ARGUMENTS: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {"text/csv": {}, XLSX_MEDIA_TYPE: {}}}},
}

router = APIRouter(tags=["register"])


@router.get("/sites/{site_id}/register")
def get_register_summary(site_id: Id, caller: CallerDep) -> RegisterSummary:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return queries.summarize_register(session, user, site_id)


@router.get("/sites/{site_id}/register/export", **FILE_ROUTE_ARGUMENTS)
def export_register(
    site_id: Id,
    caller: CallerDep,
    file_format: FormatQuery = FileFormat.CSV,
    conveyor_id: Annotated[Id | None, Query(alias="conveyorId")] = None,
) -> Response:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return export.export_register(session, user, site_id, conveyor_id, file_format)


@router.get("/sites/{site_id}/register/template", **FILE_ROUTE_ARGUMENTS)
def download_register_template(
    site_id: Id, caller: CallerDep, file_format: FormatQuery = FileFormat.XLSX
) -> Response:
    with caller.begin(ADMIN_ROLES) as (session, user):
        timezone = get_site(session, user, site_id).timezone
    return export.build_register_response("idler-register-template", [], timezone, file_format)


@router.get("/sites/{site_id}/stations")
def list_stations(
    site_id: Id, caller: CallerDep, filters: StationFiltersDep, page: PageRequestDep
) -> RegisterStationPage:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return station_list.list_stations(session, user, site_id, filters, page)


@router.post("/conveyors/{conveyor_id}/stations", status_code=201)
def create_station(conveyor_id: Id, body: StationCreate, caller: CallerDep) -> RegisterStation:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return stations.add_station(session, user, conveyor_id, body)


@router.post("/conveyors/{conveyor_id}/station-ranges")
def create_station_range(
    conveyor_id: Id, body: StationRangeCreate, caller: CallerDep, is_dry_run: DryRunQuery = False
) -> StationRangeSummary:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return ranges.add_station_range(session, user, conveyor_id, body, is_dry_run=is_dry_run)


@router.get("/stations/{station_id}")
def get_station(station_id: Id, caller: CallerDep) -> RegisterStation:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return queries.load_station(session, stations.get_station(session, user, station_id).id)


@router.put("/stations/{station_id}")
def update_station(station_id: Id, body: StationInput, caller: CallerDep) -> RegisterStation:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return stations.update_station(session, user, station_id, body)


@router.post("/stations/{station_id}/archive")
def archive_station(station_id: Id, caller: CallerDep) -> RegisterStation:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return stations.set_station_archived(session, user, station_id, is_archived=True)


@router.post("/stations/{station_id}/restore")
def restore_station(station_id: Id, caller: CallerDep) -> RegisterStation:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return stations.set_station_archived(session, user, station_id, is_archived=False)
