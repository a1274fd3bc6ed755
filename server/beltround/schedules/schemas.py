from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from beltround.core.schemas import Id, Schema
from beltround.inspections.open_findings import OpenFinding
from beltround.schedules.due_dates import DueState

MAX_INTERVAL_DAYS = 1825


class TemplateInterval(Schema):
    interval_days: Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS, strict=True)] | None
    """Null for a template that is never due."""


class TemplateStatus(Schema):
    template_id: Id
    interval_days: int | None
    scheduled_at: datetime
    """Stands in for `lastDoneAt` in the due date of a template that was never done."""
    last_done_at: datetime | None


class InspectionStatus(Schema):
    """What a phone needs, beside the bundle, to show due dates and open findings offline."""

    generated_at: datetime
    templates: list[TemplateStatus]
    open_findings: list[OpenFinding]


class ScheduledTemplate(Schema):
    template_id: Id
    template_name: str
    conveyor_id: Id
    conveyor_code: str
    conveyor_name: str
    interval_days: int
    last_done_at: datetime | None
    due_on: date
    state: DueState
    overdue_days: int
    on_time_count: int
    missed_count: int


class SiteSchedule(Schema):
    templates: list[ScheduledTemplate]
    """Those that have an interval, earliest due date first."""
    period_days: int
    """The counts cover this many days, today included."""
    on_time_count: int
    missed_count: int
