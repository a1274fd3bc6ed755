"""Status transitions. Callers lock the event's row first, so that the first actor wins."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.models import UserModel
from beltround.core.errors import ApiError, ErrorCode
from beltround.events.models import EventModel, EventSourceType, EventStatus
from beltround.live.changes import Entity, publish_change


def mark_acknowledged(session: Session, event: EventModel, user_id: int) -> None:
    if event.status is EventStatus.CLOSED:
        closer = session.get_one(UserModel, event.closed_by_id)
        raise ApiError(ErrorCode.EVENT_CLOSED, f"{closer.name} has already closed this event.")
    if event.status is EventStatus.ACKNOWLEDGED:
        return
    event.status = EventStatus.ACKNOWLEDGED
    event.acknowledged_at = datetime.now(UTC)
    event.acknowledged_by_id = user_id
    publish_event_change(session, event)


def mark_closed(
    session: Session, event: EventModel, user_id: int, note: str, closed_at: datetime
) -> None:
    if event.status is EventStatus.CLOSED:
        return
    event.status = EventStatus.CLOSED
    event.closed_at = closed_at
    event.closed_by_id = user_id
    event.closed_note = note
    publish_event_change(session, event)


def lock_fault_events(
    session: Session, site_id: int, fault_ids: Collection[UUID]
) -> Sequence[EventModel]:
    """Lock the faults' unclosed events in id order, as a bulk close does."""
    return session.scalars(
        select(EventModel)
        .where(
            EventModel.site_id == site_id,
            EventModel.source_type == EventSourceType.FAULT,
            EventModel.source_id.in_(fault_ids),
            EventModel.status != EventStatus.CLOSED,
        )
        .order_by(EventModel.id)
        .with_for_update()
    ).all()


def publish_event_change(session: Session, event: EventModel) -> None:
    publish_change(session, Entity.EVENT, event.site_id, [event.id], author_id=event.logged_by_id)


def reopen_fault_events(
    session: Session, fault_ids: Collection[UUID], event_ids: Collection[int]
) -> None:
    """Reopen those of `event_ids` that belong to the faults."""
    events = session.scalars(
        select(EventModel)
        .where(EventModel.id.in_(event_ids), EventModel.source_id.in_(fault_ids))
        .order_by(EventModel.id)
        .with_for_update()
    ).all()
    for event in events:
        event.status = EventStatus.ACKNOWLEDGED if event.acknowledged_at else EventStatus.OPEN
        event.closed_at = event.closed_by_id = event.closed_note = None
        publish_event_change(session, event)
