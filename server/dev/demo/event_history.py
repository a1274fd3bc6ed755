"""Moves seeded events through their statuses by age, and marks their alerts as sent."""

from datetime import UTC, datetime, timedelta
from random import Random

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from beltround.alerts.models import AlertDeliveryModel, DeliveryStatus
from beltround.events.models import EventModel, EventPriority, EventStatus

ALERT_DELAY = timedelta(seconds=1)
ACKNOWLEDGED_AGE = timedelta(days=2)
CLOSED_AGE = timedelta(days=12)
CLOSING_NOTES = [
    "Repaired on day shift.",
    "Fixed during the planned shutdown.",
    "Adjusted, then checked under load.",
    "Parts fitted and work order closed.",
]


def add_event_history(session: Session, planner_id: int) -> None:
    """Call it after every record is seeded, so that the worker finds nothing to send."""
    random, now = Random(204), datetime.now(UTC)
    events = session.scalars(
        select(EventModel)
        .where(EventModel.status == EventStatus.OPEN)
        .order_by(EventModel.created_at.desc(), EventModel.id)
    )
    has_recent_closure = False
    for event in events:
        age = now - event.created_at
        if age > ACKNOWLEDGED_AGE:
            event.status = EventStatus.ACKNOWLEDGED
            event.acknowledged_at = event.created_at + timedelta(minutes=random.randint(5, 180))
            event.acknowledged_by_id = planner_id
        if age > CLOSED_AGE:
            event.status = EventStatus.CLOSED
            event.closed_at = event.created_at + timedelta(hours=random.randint(4, 200))
            event.closed_by_id = planner_id
            event.closed_note = random.choice(CLOSING_NOTES)
            if not has_recent_closure:
                event.closed_at, has_recent_closure = now, True
    _mark_alerts_sent(session)


def _mark_alerts_sent(session: Session) -> None:
    sent_at = EventModel.created_at + ALERT_DELAY
    session.execute(
        update(EventModel)
        .where(EventModel.priority == EventPriority.CRITICAL)
        .values(notified_at=sent_at)
    )
    session.execute(
        update(AlertDeliveryModel)
        .where(AlertDeliveryModel.event_id == EventModel.id)
        .values(status=DeliveryStatus.SENT, attempt_count=1, sent_at=sent_at)
    )
