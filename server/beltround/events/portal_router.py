"""The event routes behind the portal's table."""

from typing import Annotated

from fastapi import APIRouter, Depends, Response

from beltround.accounts.access import REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.csv_export import CSV_ROUTE_ARGUMENTS
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.events import bulk_close, export, site_list
from beltround.events.bulk_close import EventBulkClose, EventBulkCloseResult
from beltround.events.site_list import EventListQuery, SiteEventPage
from beltround.sites.service import get_site

router = APIRouter(tags=["events"])

EventListQueryDep = Annotated[EventListQuery, Depends()]


@router.get("/sites/{site_id}/events")
def list_site_events(
    site_id: Id, caller: CallerDep, query: EventListQueryDep, page: PageRequestDep
) -> SiteEventPage:
    with caller.begin(REVIEWER_ROLES, is_snapshot=True) as (session, user):
        return site_list.list_site_events(session, get_site(session, user, site_id), query, page)


@router.get("/sites/{site_id}/events/export", **CSV_ROUTE_ARGUMENTS)
def export_site_events(site_id: Id, caller: CallerDep, query: EventListQueryDep) -> Response:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return export.export_events(session, get_site(session, user, site_id), query)


@router.post("/events/bulk-close")
def close_events(body: EventBulkClose, caller: CallerDep) -> EventBulkCloseResult:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return bulk_close.close_events(session, user, body)
