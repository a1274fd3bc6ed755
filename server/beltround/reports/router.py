from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from beltround.accounts.access import REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.dependencies import SettingsDep
from beltround.core.schemas import Id
from beltround.reports import service
from beltround.reports.labels import list_labels, summarize_labels
from beltround.reports.schemas import LabelQuery, LabelSummary
from beltround.sites.conveyors import get_conveyor

PDF_ROUTE_ARGUMENTS: dict[str, Any] = {
    "response_class": Response,
    "responses": {
        200: {
            "content": {service.PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
        }
    },
}

# Documents are drawn after the transaction, so that a long one holds no database connection.
router = APIRouter(tags=["reports"])

LabelQueryDep = Annotated[LabelQuery, Depends()]


@router.get("/inspections/{inspection_id}/report", **PDF_ROUTE_ARGUMENTS)
def download_inspection_report(
    inspection_id: UUID, caller: CallerDep, settings: SettingsDep
) -> Response:
    with caller.begin() as (session, user):
        report = service.load_inspection_report(
            session, user, settings.media_directory, inspection_id
        )
    return service.build_report_response(report)


@router.get("/conveyors/{conveyor_id}/station-labels", **PDF_ROUTE_ARGUMENTS)
def download_station_labels(conveyor_id: Id, caller: CallerDep, query: LabelQueryDep) -> Response:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        conveyor = get_conveyor(session, user, conveyor_id)
        labels = list_labels(session, conveyor, query)
    return service.build_labels_response(conveyor.code, labels, query)


@router.get("/conveyors/{conveyor_id}/station-labels/summary")
def get_label_summary(conveyor_id: Id, caller: CallerDep, query: LabelQueryDep) -> LabelSummary:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        labels = list_labels(session, get_conveyor(session, user, conveyor_id), query)
    return summarize_labels(labels, query)
