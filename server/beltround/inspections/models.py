from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base


class InspectionModel(Base):
    __tablename__ = "inspections"
    __table_args__ = (
        ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["template_versions.template_id", "template_versions.version"],
        ),
        Index(None, "technician_id", "submitted_at", "id"),
        Index(None, "site_id", "received_at", "id"),
        Index(None, "template_id", "done_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"))
    conveyor_id: Mapped[int] = mapped_column(ForeignKey("conveyors.id"))
    template_id: Mapped[int] = mapped_column(BigInteger)
    template_version: Mapped[int]
    technician_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    # These two come from the phone's clock, which may be wrong.
    started_at: Mapped[datetime]
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # What due dates count from: the phone's time if it is plausible, otherwise the server's.
    done_at: Mapped[datetime] = mapped_column(
        Computed(
            "CASE WHEN submitted_at <= received_at "
            "AND received_at - submitted_at < '365 days'::interval "
            "THEN submitted_at ELSE received_at END",
            persisted=True,
        )
    )
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # A list of `Answer`. Answers never change and are always read with their inspection.
    answers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    corrective_count: Mapped[int]
    critical_count: Mapped[int]
