"""A roller's history."""

from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base
from beltround.idlers.models import Revision


class FaultType(StrEnum):
    SEIZED = auto()
    NOISY = auto()
    SHELL_WORN = auto()
    BEARING_FAILURE = auto()
    MISALIGNED = auto()
    OTHER = auto()


class FaultSeverity(StrEnum):
    MINOR = auto()
    NEEDS_REPAIR = auto()
    CRITICAL = auto()


class ReplacementReason(StrEnum):
    FAULT = auto()
    FAILED = auto()
    WORN = auto()
    PREVENTIVE = auto()
    OTHER = auto()


class RollerLogModel(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"))
    roller_id: Mapped[int] = mapped_column(ForeignKey("rollers.id"), index=True)
    logged_by_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    # From the phone's clock, which may be wrong.
    logged_at: Mapped[datetime]
    received_at: Mapped[datetime]
    revision: Mapped[Revision]


class FaultModel(RollerLogModel):
    __tablename__ = "faults"
    __table_args__ = (
        Index(None, "site_id", "revision"),
        Index(None, "site_id", "received_at"),
        Index(None, "site_id", postgresql_where=text("resolved_at IS NULL")),
    )

    type: Mapped[FaultType]
    severity: Mapped[FaultSeverity]
    comment: Mapped[str | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # The part that was fitted when the fault arrived.
    part_number: Mapped[str]
    # Null while the fault is open.
    resolved_at: Mapped[datetime | None]
    # The first log of each kind that resolved it. Two phones can send one of each.
    replacement_id: Mapped[UUID | None]
    clearance_id: Mapped[UUID | None]


class FaultClearanceModel(RollerLogModel):
    __tablename__ = "fault_clearances"
    __table_args__ = (Index(None, "site_id", "revision"), Index(None, "site_id", "received_at"))

    # Null when the server lacked the fault.
    fault_id: Mapped[UUID | None] = mapped_column(ForeignKey("faults.id"))
    note: Mapped[str]


class ReplacementModel(RollerLogModel):
    """Ends one life of a roller. It counts only while it has no conflict and is not voided."""

    __tablename__ = "replacements"
    __table_args__ = (
        Index(None, "site_id", "revision"),
        Index(None, "site_id", "received_at"),
        Index(None, "site_id", "replaced_at"),
    )

    reason: Mapped[ReplacementReason]
    reason_text: Mapped[str | None]
    fault_id: Mapped[UUID | None] = mapped_column(ForeignKey("faults.id"))
    resolved_fault_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    replaced_at: Mapped[date]
    new_part_number: Mapped[str]
    # The catalogue lacked `new_part_number` when the log arrived.
    is_unknown_part: Mapped[bool]

    # The life that ended. Voiding the log restores these to the roller.
    previous_installed_at: Mapped[date | None]
    old_part_number: Mapped[str]
    old_diameter_mm: Mapped[int]
    old_length_mm: Mapped[int]
    old_bearing: Mapped[str]
    old_rated_life_days: Mapped[int]
    service_days: Mapped[int | None]
    premature: Mapped[bool]
    # The events that this log closed, as opposed to those that a planner had closed before.
    closed_event_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), server_default="{}")

    has_conflict: Mapped[bool]
    # The site revision at which it changed the roller, which orders those of one day.
    applied_revision: Mapped[int | None] = mapped_column(BigInteger)
    voided_at: Mapped[datetime | None]
    voided_by_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
