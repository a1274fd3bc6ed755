from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from beltround.accounts.access import REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.csv_export import CSV_ROUTE_ARGUMENTS
from beltround.core.idempotency import describe_idempotent_route
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.inspections import service, site_list
from beltround.inspections.intake import InspectionIntake, Upload
from beltround.inspections.schemas import (
    Inspection,
    InspectionCreate,
    InspectionDetail,
    InspectionSummaryPage,
)
from beltround.inspections.site_list import InspectionListQuery, SiteInspectionPage
from beltround.sites.schemas import SiteIdQuery
from beltround.sites.service import get_site

router = APIRouter(tags=["inspections"])

InspectionListQueryDep = Annotated[InspectionListQuery, Depends()]


@router.post("/inspections", **describe_idempotent_route(Inspection))
async def create_inspection(
    body: InspectionCreate, caller: CallerDep, request: Request
) -> Response:
    intake: InspectionIntake = request.app.state.inspection_intake
    record = await intake.store_upload(Upload(caller, body, datetime.now(UTC)))
    return record.build_response()


@router.get("/me/inspections")
def list_own_inspections(
    caller: CallerDep, page: PageRequestDep, site_id: SiteIdQuery = None
) -> InspectionSummaryPage:
    with caller.begin() as (session, user):
        return service.list_own_inspections(session, user, site_id, page)


@router.get("/inspections/{inspection_id}")
def get_inspection(inspection_id: UUID, caller: CallerDep) -> InspectionDetail:
    with caller.begin() as (session, user):
        return service.get_inspection(session, user, inspection_id)


@router.get("/sites/{site_id}/inspections")
def list_site_inspections(
    site_id: Id, caller: CallerDep, query: InspectionListQueryDep, page: PageRequestDep
) -> SiteInspectionPage:
    with caller.begin(REVIEWER_ROLES, is_snapshot=True) as (session, user):
        site = get_site(session, user, site_id)
        return site_list.list_site_inspections(session, site, query, page)


@router.get("/sites/{site_id}/inspections/export", **CSV_ROUTE_ARGUMENTS)
def export_site_inspections(
    site_id: Id, caller: CallerDep, query: InspectionListQueryDep
) -> Response:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return site_list.export_inspections(session, get_site(session, user, site_id), query)
