"""Closes several events with one note."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import build_not_found_error
from beltround.core.schemas import Id, Schema
from beltround.events.models import EventModel, EventStatus
from beltround.events.schemas import EventClose
from beltround.events.transitions import mark_closed

MAX_EVENT_COUNT = 200


class EventBulkClose(EventClose):
    event_ids: Annotated[list[Id], Field(min_length=1, max_length=MAX_EVENT_COUNT)]


class EventBulkCloseResult(Schema):
    closed_count: int
    already_closed_count: int
    """These keep their earlier note."""


def close_events(
    session: Session, user: AuthenticatedUser, body: EventBulkClose
) -> EventBulkCloseResult:
    """Close all of the events, or none if one of them is not in the user's sites."""
    events = session.scalars(
        select(EventModel)
        .where(EventModel.id.in_(body.event_ids), user.restrict_to_sites(EventModel.site_id))
        # A fixed lock order keeps overlapping requests from deadlocking.
        .order_by(EventModel.id)
        .with_for_update()
    ).all()
    if len(events) != len(set(body.event_ids)):
        raise build_not_found_error("event")
    unclosed_events = [event for event in events if event.status is not EventStatus.CLOSED]
    for event in unclosed_events:
        mark_closed(session, event, user.id, body.note, datetime.now(UTC))
    return EventBulkCloseResult(
        closed_count=len(unclosed_events), already_closed_count=len(events) - len(unclosed_events)
    )
