from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, CreatedAt, PrimaryKey


class SiteModel(Base):
    __tablename__ = "sites"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    timezone: Mapped[str]
    # Counts changes to the site's bundle; see `advance_revision`.
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[CreatedAt]
    # The day from which every roller replacement has been logged.
    observation_start_date: Mapped[date] = mapped_column(server_default=func.current_date())
    # The number of changes in 90 days from which a station has a high rate of change.
    high_rate_threshold: Mapped[int] = mapped_column(server_default="3")
    # An archived site leaves phones' site lists, but still accepts their queued records.
    archived_at: Mapped[datetime | None]


class ConveyorModel(Base):
    __tablename__ = "conveyors"
    __table_args__ = (UniqueConstraint("site_id", "code"),)

    id: Mapped[PrimaryKey]
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"))
    code: Mapped[str]
    name: Mapped[str]
    archived_at: Mapped[datetime | None]
    # The site revision of the last change to this row.
    revision: Mapped[int] = mapped_column(BigInteger)
