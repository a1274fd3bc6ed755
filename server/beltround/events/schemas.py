from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from beltround.core.pagination import Page
from beltround.core.schemas import Id, Note, Schema
from beltround.events.models import EventPriority, EventSourceType, EventStatus
from beltround.idlers.log_models import FaultSeverity, FaultType
from beltround.idlers.models import RollerSlot, StationPosition


class AlertState(StrEnum):
    NOT_REQUIRED = auto()
    PENDING = auto()
    SENT = auto()
    NOT_ALERTED = auto()


class EventAlert(Schema):
    state: AlertState
    recipient_count: int
    """People."""
    sent_count: int
    """Messages handed over, out of `deliveryCount`."""
    delivery_count: int


class EventInspection(Schema):
    id: UUID
    template_name: str
    question_id: str
    question_text: str
    choice_label: str


class EventStation(Schema):
    id: Id
    code: str
    chainage: float
    position: StationPosition


class EventFault(Schema):
    id: UUID
    roller_id: Id
    slot: RollerSlot
    part_number: str
    type: FaultType
    severity: FaultSeverity
    is_open: bool
    """The roller stays faulty while this is true, even after the event is closed."""


class Event(Schema):
    id: Id
    site_id: Id
    source_type: EventSourceType
    source_id: UUID
    priority: EventPriority
    status: EventStatus
    title: str
    created_at: datetime
    """When the server received the record."""
    logged_at: datetime
    """When the record was made, by the phone's clock."""
    logged_by_name: str
    conveyor_id: Id
    conveyor_code: str
    conveyor_name: str
    station: EventStation | None
    inspection: EventInspection | None
    fault: EventFault | None
    comment: str | None
    photo_ids: list[UUID]
    lat: float | None
    lng: float | None
    acknowledged_at: datetime | None
    acknowledged_by_name: str | None
    closed_at: datetime | None
    closed_by_name: str | None
    closed_note: str | None
    notified_at: datetime | None
    alert: EventAlert
    repeat_count: int = 0
    """Other unclosed events of this question and conveyor. Counted in planners' lists only."""


class EventPage(Page[Event]):
    pass


class EventCounts(Schema):
    critical: int
    """Critical events that are not closed."""
    corrective: int
    """Corrective events that are not closed."""
    closed_today: int


class EventClose(Schema):
    note: Note
