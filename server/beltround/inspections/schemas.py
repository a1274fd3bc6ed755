from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from beltround.core.pagination import Page
from beltround.core.schemas import MAX_INTEGER, Comment, Id, Latitude, Longitude, Schema, Timestamp
from beltround.events.models import EventPriority, EventStatus
from beltround.events.schemas import EventStation
from beltround.inspection_templates.schemas import MAX_QUESTION_COUNT, Question
from beltround.photos.schemas import PhotoIds


class Answer(Schema):
    question_id: str
    choice_id: str | None = None
    comment: str | None = None
    photo_ids: list[UUID]
    station_id: Id | None = None
    """A station of the inspected conveyor. Only a corrective or critical answer names one."""


# A subclass, so that a response takes the request's answers without validating them again.
class AnswerCreate(Answer):
    choice_id: str | None = None
    """Null only for an optional question that has just a comment or photos."""
    comment: Comment | None = None
    photo_ids: PhotoIds = Field(default_factory=list)


class InspectionCreate(Schema):
    id: UUID
    template_id: Id
    template_version: Annotated[int, Field(ge=1, le=MAX_INTEGER)]
    conveyor_id: Id
    started_at: Timestamp
    submitted_at: Timestamp
    lat: Latitude | None = None
    lng: Longitude | None = None
    answers: Annotated[list[AnswerCreate], Field(max_length=MAX_QUESTION_COUNT)]


class InspectionHeader(Schema):
    id: UUID
    site_id: Id
    template_id: Id
    template_version: int
    conveyor_id: Id
    technician_id: Id
    submitted_at: datetime
    received_at: datetime


class InspectionContent(Schema):
    started_at: datetime
    lat: float | None
    lng: float | None


class Inspection(InspectionContent, InspectionHeader):
    answers: list[Answer]
    status: Literal["synced"] = "synced"


class InspectionSummary(InspectionHeader):
    template_name: str
    conveyor_code: str
    conveyor_name: str
    technician_name: str
    corrective_count: int
    critical_count: int


class InspectionSummaryPage(Page[InspectionSummary]):
    pass


class InspectionEvent(Schema):
    id: Id
    question_id: str
    priority: EventPriority
    status: EventStatus


class AnswerDetail(Answer):
    station: EventStation | None


class InspectionDetail(InspectionContent, InspectionSummary):
    answers: list[AnswerDetail]
    questions: tuple[Question, ...]
    """The wording of the version that was answered."""
    events: list[InspectionEvent]
