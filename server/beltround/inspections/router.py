from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter, Response

from beltround.accounts.caller import CallerDep
from beltround.core.idempotency import describe_idempotent_route
from beltround.core.pagination import PageRequestDep
from beltround.inspections import service
from beltround.inspections.schemas import (
    Inspection,
    InspectionCreate,
    InspectionDetail,
    InspectionSummaryPage,
)
from beltround.inspections.submission import submit_inspection
from beltround.sites.schemas import SiteIdQuery

router = APIRouter(tags=["inspections"])


@router.post("/inspections", **describe_idempotent_route(Inspection))
def create_inspection(body: InspectionCreate, caller: CallerDep) -> Response:
    with caller.begin() as (session, user):
        return submit_inspection(session, user, body, datetime.now(UTC)).build_response()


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
