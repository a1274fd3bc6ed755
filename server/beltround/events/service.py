from collections.abc import Collection
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.dates import get_site_today
from beltround.core.errors import build_not_found_error
from beltround.core.pagination import PageRequest
from beltround.core.periods import Period
from beltround.core.sorting import SortDirection, SortOrder, build_id_key, build_timestamp_key
from beltround.events.models import EventModel, EventPriority, EventStatus
from beltround.events.queries import build_event, load_event, select_events
from beltround.events.repeat_matching import build_repeat_count
from beltround.events.schemas import Event, EventCounts, EventPage
from beltround.events.transitions import mark_acknowledged, mark_closed
from beltround.sites.service import get_site

NEWEST_FIRST = SortOrder(
    [build_timestamp_key(EventModel.created_at), build_id_key(EventModel.id)], SortDirection.DESC
)


def list_events(
    session: Session,
    user: AuthenticatedUser,
    site_id: int | None,
    statuses: Collection[EventStatus] | None,
    priority: EventPriority | None,
    page: PageRequest,
) -> EventPage:
    filters = [user.restrict_to_sites(EventModel.site_id, site_id)]
    if statuses:
        filters.append(EventModel.status.in_(set(statuses)))
    if priority:
        filters.append(EventModel.priority == priority)
    query = select_events().add_columns(build_repeat_count()).where(*filters)
    return _fetch_event_page(session, query, page)


def list_own_events(
    session: Session, user: AuthenticatedUser, site_id: int | None, page: PageRequest
) -> EventPage:
    site_filter = user.restrict_to_sites(EventModel.site_id, site_id)
    query = select_events().where(site_filter, EventModel.logged_by_id == user.id)
    return _fetch_event_page(session, query, page)


def count_events(session: Session, user: AuthenticatedUser, site_id: int) -> EventCounts:
    site = get_site(session, user, site_id)
    is_unclosed = EventModel.status.in_([EventStatus.OPEN, EventStatus.ACKNOWLEDGED])
    today = Period(first_day=get_site_today(site.timezone), last_day=None)
    is_closed_today = (EventModel.status == EventStatus.CLOSED) & today.build_filter(
        EventModel.closed_at, site.timezone
    )
    critical, corrective, closed_today = session.execute(
        select(
            func.count().filter(is_unclosed, EventModel.priority == EventPriority.CRITICAL),
            func.count().filter(is_unclosed, EventModel.priority == EventPriority.CORRECTIVE),
            func.count().filter(is_closed_today),
        ).where(EventModel.site_id == site_id, or_(is_unclosed, is_closed_today))
    ).one()
    return EventCounts(critical=critical, corrective=corrective, closed_today=closed_today)


def get_event(session: Session, user: AuthenticatedUser, event_id: int) -> Event:
    query = select_events().where(
        EventModel.id == event_id,
        user.restrict_to_readable_records(EventModel.site_id, EventModel.logged_by_id),
    )
    row = session.execute(query).first()
    if row is None:
        raise build_not_found_error("event")
    return build_event(row)


def acknowledge_event(session: Session, user: AuthenticatedUser, event_id: int) -> Event:
    mark_acknowledged(session, _lock_event(session, user, event_id), user.id)
    return load_event(session, event_id)


def close_event(session: Session, user: AuthenticatedUser, event_id: int, note: str) -> Event:
    mark_closed(session, _lock_event(session, user, event_id), user.id, note, datetime.now(UTC))
    return load_event(session, event_id)


def _lock_event(session: Session, user: AuthenticatedUser, event_id: int) -> EventModel:
    event = session.scalar(
        select(EventModel)
        .where(EventModel.id == event_id, user.restrict_to_sites(EventModel.site_id))
        .with_for_update()
    )
    if event is None:
        raise build_not_found_error("event")
    return event


def _fetch_event_page(
    session: Session, query: Select[*tuple[Any, ...]], page: PageRequest
) -> EventPage:
    rows, next_cursor = NEWEST_FIRST.fetch_page(session, query, page)
    return EventPage(items=[build_event(row) for row in rows], next_cursor=next_cursor)
