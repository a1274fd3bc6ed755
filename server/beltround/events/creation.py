"""Raises events, and their alerts, for any kind of record."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from beltround.alerts.scheduling import schedule_alerts
from beltround.events.models import EventModel, EventPriority, EventSourceType
from beltround.live.changes import Entity, publish_change

_INSERT_EVENTS = insert(EventModel).returning(EventModel.id, EventModel.priority)


@dataclass(frozen=True)
class EventSource:
    """The record that reported the findings. The fields are columns of `EventModel`."""

    source_type: EventSourceType
    source_id: UUID
    site_id: int
    conveyor_id: int
    logged_by_id: int
    logged_at: datetime
    created_at: datetime
    lat: float | None
    lng: float | None


@dataclass(frozen=True)
class Finding:
    """One thing that needs work. The fields are columns of `EventModel`."""

    priority: EventPriority
    title: str
    comment: str | None
    photo_ids: Sequence[UUID]
    station_id: int | None = None
    question_id: str | None = None
    question_text: str | None = None
    choice_label: str | None = None


def create_events(session: Session, source: EventSource, findings: Sequence[Finding]) -> list[int]:
    """Create one event per finding in the record's transaction, and return their ids."""
    if not findings:
        return []
    values = [vars(source) | vars(finding) for finding in findings]
    events = session.connection().execute(_INSERT_EVENTS, values).all()
    critical_ids = [event.id for event in events if event.priority is EventPriority.CRITICAL]
    schedule_alerts(session, source.site_id, critical_ids)
    event_ids = [event.id for event in events]
    publish_change(session, Entity.EVENT, source.site_id, event_ids, author_id=source.logged_by_id)
    return event_ids
