"""Raises events, and their alerts, for any kind of record."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from beltround.alerts.scheduling import schedule_alerts
from beltround.core.bulk_insert import build_bulk_insert, encode_rows
from beltround.events.models import EventModel, EventPriority, EventSourceType
from beltround.live.changes import Entity, publish_change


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
    template_id: int | None = None
    question_id: str | None = None
    question_section: str | None = None
    question_text: str | None = None
    choice_label: str | None = None


_INSERT_EVENTS = build_bulk_insert(
    EventModel, [field.name for field in (*fields(EventSource), *fields(Finding))]
).returning(EventModel.id, EventModel.priority, EventModel.site_id, EventModel.logged_by_id)


def create_events(session: Session, findings: Sequence[tuple[EventSource, Finding]]) -> None:
    """Create one event per finding, in the transaction of the records that reported them."""
    if not findings:
        return
    rows = encode_rows(vars(source) | vars(finding) for source, finding in findings)
    events = session.connection().execute(_INSERT_EVENTS, rows).all()
    for site_id, author_id in {(event.site_id, event.logged_by_id) for event in events}:
        group = [row for row in events if (row.site_id, row.logged_by_id) == (site_id, author_id)]
        critical_ids = [event.id for event in group if event.priority is EventPriority.CRITICAL]
        schedule_alerts(session, site_id, critical_ids)
        event_ids = [event.id for event in group]
        publish_change(session, Entity.EVENT, site_id, event_ids, author_id=author_id)
