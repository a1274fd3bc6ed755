from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from beltround.core.pagination import Page
from beltround.core.schemas import Comment, Id, Latitude, Longitude, Note, Schema, Timestamp
from beltround.idlers.log_models import FaultSeverity, FaultType, ReplacementReason
from beltround.idlers.schemas import PartNumber
from beltround.photos.schemas import PhotoIds

MAX_RESOLVED_FAULT_COUNT = 1000

CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1))]


class FaultCreate(Schema):
    id: UUID
    roller_id: Id
    type: FaultType
    severity: FaultSeverity
    comment: Comment | None = None
    photo_ids: PhotoIds = Field(default_factory=list)
    logged_at: Timestamp
    lat: Latitude | None = None
    lng: Longitude | None = None


class FaultClearanceCreate(Schema):
    id: UUID
    fault_id: UUID | None
    roller_id: Id | None = None
    """With it, the clearance is accepted even when the server lacks the fault."""
    note: Note
    logged_at: Timestamp


class ReplacementCreate(Schema):
    id: UUID
    roller_id: Id
    reason: ReplacementReason
    reason_text: Note | None = None
    """Required when the reason is `other`."""
    fault_id: UUID | None = None
    resolved_fault_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_RESOLVED_FAULT_COUNT
    )
    new_part_number: PartNumber
    replaced_at: CalendarDate
    previous_installed_at: CalendarDate | None
    """The install date that the author saw."""
    logged_at: Timestamp

    @model_validator(mode="after")
    def validate_reason_text(self) -> Self:
        if self.reason is ReplacementReason.OTHER and self.reason_text is None:
            raise ValueError("Say why the roller was replaced")
        return self


class RollerLogHeader(Schema):
    id: UUID
    roller_id: Id
    logged_by: Id
    logged_by_name: str
    logged_at: datetime
    received_at: datetime
    revision: int
    """Bundles from this revision on include the log's effect on its roller."""
    sync_state: Literal["synced"] = "synced"


class FaultLog(RollerLogHeader):
    kind: Literal["fault"] = "fault"
    type: FaultType
    severity: FaultSeverity
    comment: str | None
    photo_ids: list[UUID]
    lat: float | None
    lng: float | None
    resolved_at: datetime | None
    """Null while the fault is open."""


class FaultClearance(RollerLogHeader):
    kind: Literal["clearance"] = "clearance"
    fault_id: UUID | None
    note: str


class ReplacementLog(RollerLogHeader):
    kind: Literal["replacement"] = "replacement"
    reason: ReplacementReason
    reason_text: str | None
    fault_id: UUID | None
    resolved_fault_ids: list[UUID]
    """Includes `faultId`."""
    old_part_number: str
    new_part_number: str
    previous_installed_at: date | None
    replaced_at: date
    service_days: int | None
    premature: bool
    has_conflict: bool
    voided_at: datetime | None


RollerLog = Annotated[FaultLog | FaultClearance | ReplacementLog, Field(discriminator="kind")]


class RollerLogPage(Page[RollerLog]):
    pass
