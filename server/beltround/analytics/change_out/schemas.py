from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from beltround.analytics.locations import RollerLocation
from beltround.core.schemas import Id, Schema
from beltround.core.sorting import CountedPage
from beltround.idlers.log_models import FaultSeverity, FaultType
from beltround.idlers.log_schemas import MAX_RESOLVED_FAULT_COUNT, CalendarDate
from beltround.idlers.schemas import PartNumber

MAX_CHANGE_OUT_COUNT = 1000


class ChangeOutFault(Schema):
    id: UUID
    type: FaultType
    severity: FaultSeverity
    comment: str | None
    received_at: datetime


class ChangeOutItem(RollerLocation):
    part_number: str
    item_number: str | None
    installed_at: date | None
    age_days: int | None
    rated_life_days: int
    is_past_rated_life: bool
    faults: list[ChangeOutFault]
    """The open faults, most severe first."""


class PartTotal(Schema):
    part_number: str
    item_number: str | None
    quantity: int


class ChangeOutPage(CountedPage[ChangeOutItem]):
    part_totals: list[PartTotal]
    """Of the whole list, not only this page."""
    has_register: bool
    """Whether the chosen conveyors have any roller in service."""


class ChangedRoller(Schema):
    id: UUID
    """The id of the replacement. Sending it again changes nothing."""
    roller_id: Id
    new_part_number: PartNumber
    previous_installed_at: CalendarDate | None
    """The install date that the list showed."""
    resolved_fault_ids: list[UUID] = Field(max_length=MAX_RESOLVED_FAULT_COUNT)
    """The faults that the list showed. Without any, the reason is `preventive`."""


class ChangeOutCreate(Schema):
    replaced_at: CalendarDate
    rollers: Annotated[list[ChangedRoller], Field(min_length=1, max_length=MAX_CHANGE_OUT_COUNT)]

    @model_validator(mode="after")
    def validate_unique_rollers(self) -> Self:
        roller_ids = {roller.roller_id for roller in self.rollers}
        replacement_ids = {roller.id for roller in self.rollers}
        if min(len(roller_ids), len(replacement_ids)) < len(self.rollers):
            raise ValueError("A roller is listed twice")
        return self


class ChangeOutResult(Schema):
    replaced_count: int
    conflict_count: int
    """Rollers that someone else had replaced since the list was loaded. These await review."""
