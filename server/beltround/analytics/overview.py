"""What needs a planner's attention at a site."""

from datetime import date, timedelta

from sqlalchemy import and_, exists, func, select
from sqlalchemy.orm import Session

from beltround.analytics.open_faults import (
    ConveyorFaults,
    FaultCounts,
    count_open_faults,
    list_conveyor_faults,
)
from beltround.core.periods import Period
from beltround.core.schemas import Schema
from beltround.events.models import EventModel, EventPriority, EventStatus
from beltround.events.queries import build_event, select_events
from beltround.events.schemas import Event
from beltround.idlers.log_models import FaultModel, ReplacementModel
from beltround.inspections.models import InspectionModel
from beltround.inspections.schemas import InspectionSummary
from beltround.inspections.service import select_summaries
from beltround.sites.models import SiteModel

# (min_age_days, max_age_days), in the site's calendar days.
AGE_BANDS = ((0, 0), (1, 7), (8, 30), (31, None))
RECENT_INSPECTION_COUNT = 6
LISTED_ALERT_COUNT = 20


class OpenEventCounts(Schema):
    critical: int
    corrective: int


class EventAgeBand(OpenEventCounts):
    min_age_days: int
    max_age_days: int | None
    first_day: date | None
    last_day: date | None
    """With `firstDay`, the filter that lists these events."""


class Overview(Schema):
    has_records: bool
    """False until the site has received an inspection, a fault or a replacement."""
    open_events: OpenEventCounts
    """Events that are not closed."""
    event_age_bands: list[EventAgeBand]
    undelivered_alert_count: int
    undelivered_alerts: list[Event]
    """The newest critical events that are not closed and have not reached every recipient."""
    recent_inspections: list[InspectionSummary]
    open_faults: FaultCounts | None
    """Null when the register is empty."""
    conveyors: list[ConveyorFaults]


def get_overview(session: Session, site: SiteModel, today: date) -> Overview:
    age_bands = [_count_age_band(session, site, today, *band) for band in AGE_BANDS]
    conveyors = list_conveyor_faults(session, site.id)
    has_register = any(conveyor.open_faults for conveyor in conveyors)
    is_undelivered = and_(
        EventModel.site_id == site.id,
        EventModel.status != EventStatus.CLOSED,
        EventModel.priority == EventPriority.CRITICAL,
        EventModel.notified_at.is_(None),
    )
    undelivered_ids = session.scalars(select(EventModel.id).where(is_undelivered)).all()
    alert_rows = session.execute(
        select_events()
        .where(EventModel.id.in_(sorted(undelivered_ids)[-LISTED_ALERT_COUNT:]))
        .order_by(EventModel.id.desc())
    )
    inspections = session.execute(
        select_summaries()
        .where(InspectionModel.site_id == site.id)
        .order_by(InspectionModel.received_at.desc(), InspectionModel.id.desc())
        .limit(RECENT_INSPECTION_COUNT)
    ).all()
    return Overview(
        has_records=bool(inspections) or _has_roller_logs(session, site.id),
        open_events=OpenEventCounts(
            critical=sum(band.critical for band in age_bands),
            corrective=sum(band.corrective for band in age_bands),
        ),
        event_age_bands=age_bands,
        undelivered_alert_count=len(undelivered_ids),
        undelivered_alerts=[build_event(row) for row in alert_rows],
        recent_inspections=inspections,
        open_faults=count_open_faults(session, site.id, None) if has_register else None,
        conveyors=conveyors,
    )


def _count_age_band(
    session: Session, site: SiteModel, today: date, min_age_days: int, max_age_days: int | None
) -> EventAgeBand:
    period = Period(
        first_day=None if max_age_days is None else today - timedelta(days=max_age_days),
        last_day=today - timedelta(days=min_age_days),
    )
    critical, corrective = session.execute(
        select(
            func.count().filter(EventModel.priority == EventPriority.CRITICAL),
            func.count().filter(EventModel.priority == EventPriority.CORRECTIVE),
        ).where(
            EventModel.site_id == site.id,
            EventModel.status.in_([EventStatus.OPEN, EventStatus.ACKNOWLEDGED]),
            period.build_filter(EventModel.created_at, site.timezone),
        )
    ).one()
    return EventAgeBand(
        min_age_days=min_age_days,
        max_age_days=max_age_days,
        first_day=period.first_day,
        last_day=period.last_day,
        critical=critical,
        corrective=corrective,
    )


def _has_roller_logs(session: Session, site_id: int) -> bool:
    has_fault = exists().where(FaultModel.site_id == site_id)
    has_replacement = exists().where(ReplacementModel.site_id == site_id)
    return session.scalars(select(has_fault | has_replacement)).one()
