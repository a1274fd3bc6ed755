from typing import Annotated

from fastapi import APIRouter, Query

from beltround.accounts.access import REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.events import repeats, service
from beltround.events.models import EventPriority, EventStatus
from beltround.events.repeats import EventRepeats
from beltround.events.schemas import Event, EventClose, EventCounts, EventPage
from beltround.sites.schemas import SiteIdQuery

router = APIRouter(tags=["events"])


@router.get("/events")
def list_events(
    caller: CallerDep,
    page: PageRequestDep,
    site_id: SiteIdQuery = None,
    statuses: Annotated[list[EventStatus] | None, Query(alias="status")] = None,
    priority: EventPriority | None = None,
) -> EventPage:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return service.list_events(session, user, site_id, statuses, priority, page)


@router.get("/me/events")
def list_own_events(
    caller: CallerDep, page: PageRequestDep, site_id: SiteIdQuery = None
) -> EventPage:
    with caller.begin() as (session, user):
        return service.list_own_events(session, user, site_id, page)


@router.get("/events/counts")
def count_events(site_id: Annotated[Id, Query(alias="siteId")], caller: CallerDep) -> EventCounts:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return service.count_events(session, user, site_id)


@router.get("/events/{event_id}")
def get_event(event_id: Id, caller: CallerDep) -> Event:
    with caller.begin() as (session, user):
        return service.get_event(session, user, event_id)


@router.get("/events/{event_id}/repeats")
def list_event_repeats(event_id: Id, caller: CallerDep) -> EventRepeats:
    with caller.begin(REVIEWER_ROLES, is_snapshot=True) as (session, user):
        return repeats.list_repeats(session, user, event_id)


@router.post("/events/{event_id}/acknowledge")
def acknowledge_event(event_id: Id, caller: CallerDep) -> Event:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return service.acknowledge_event(session, user, event_id)


@router.post("/events/{event_id}/close")
def close_event(event_id: Id, body: EventClose, caller: CallerDep) -> Event:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return service.close_event(session, user, event_id, body.note)
