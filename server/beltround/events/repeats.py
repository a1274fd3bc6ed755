"""Lists an event's repeats, so that a planner can close them with it."""

from sqlalchemy import select
from sqlalchemy.orm import Session, aliased

from beltround.accounts.access import AuthenticatedUser
from beltround.core.schemas import Schema
from beltround.events.models import EventModel
from beltround.events.queries import build_event, select_events
from beltround.events.repeat_matching import MAX_REPEAT_COUNT, match_repeats
from beltround.events.schemas import Event
from beltround.events.service import get_event


class EventRepeat(Schema):
    event: Event
    is_same_finding: bool
    """It has the same answer and station, so one repair probably ends both."""


class EventRepeats(Schema):
    items: list[EventRepeat]
    """Oldest first."""


def list_repeats(session: Session, user: AuthenticatedUser, event_id: int) -> EventRepeats:
    event = get_event(session, user, event_id)
    repeat = aliased(EventModel)
    repeat_ids = session.scalars(
        select(repeat.id)
        .join_from(EventModel, repeat, match_repeats(EventModel, repeat))
        .where(EventModel.id == event_id)
        .order_by(repeat.created_at, repeat.id)
        .limit(MAX_REPEAT_COUNT)
    ).all()
    rows = session.execute(
        select_events()
        .where(EventModel.id.in_(repeat_ids))
        .order_by(EventModel.created_at, EventModel.id)
    )
    return EventRepeats(
        items=[
            EventRepeat(event=item, is_same_finding=_get_finding(item) == _get_finding(event))
            for item in map(build_event, rows)
        ]
    )


def _get_finding(event: Event) -> tuple[object, ...]:
    return (event.priority, event.inspection and event.inspection.choice_label, event.station)
