from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, PrimaryKey


class EventSourceType(StrEnum):
    INSPECTION_ANSWER = auto()
    FAULT = auto()


class EventPriority(StrEnum):
    CORRECTIVE = auto()
    CRITICAL = auto()


class EventStatus(StrEnum):
    OPEN = auto()
    ACKNOWLEDGED = auto()
    CLOSED = auto()


class EventModel(Base):
    """Holds a copy of its finding, so that lists read every source type the same way."""

    __tablename__ = "events"
    __table_args__ = (
        Index(None, "source_id"),
        Index(None, "site_id", "created_at", "id"),
        Index(None, "site_id", "status", "closed_at"),
        Index(None, "logged_by_id", "created_at", "id"),
        Index(
            None,
            "conveyor_id",
            postgresql_where=text("status <> 'closed' AND question_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"))
    conveyor_id: Mapped[int] = mapped_column(ForeignKey("conveyors.id"))
    source_type: Mapped[EventSourceType]
    # The id of the inspection or fault.
    source_id: Mapped[UUID]
    logged_by_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    logged_at: Mapped[datetime]
    created_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]

    priority: Mapped[EventPriority]
    title: Mapped[str]
    comment: Mapped[str | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    station_id: Mapped[int | None] = mapped_column(ForeignKey("idler_stations.id"))
    # These five are null unless the source is an inspection answer.
    template_id: Mapped[int | None] = mapped_column(BigInteger)
    question_id: Mapped[str | None]
    question_section: Mapped[str | None]
    question_text: Mapped[str | None]
    choice_label: Mapped[str | None]

    status: Mapped[EventStatus] = mapped_column(server_default=EventStatus.OPEN.value)
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
    closed_at: Mapped[datetime | None]
    closed_by_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
    closed_note: Mapped[str | None]
    notified_at: Mapped[datetime | None]
