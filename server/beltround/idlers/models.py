"""The register. Rows are archived, never deleted: phones learn of a removal from the row."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, PrimaryKey

# The site revision of the last change to a row.
Revision = Annotated[int, mapped_column(BigInteger)]

SPECIFICATION_FIELDS = ("part_number", "diameter_mm", "length_mm", "bearing", "rated_life_days")


class StationPosition(StrEnum):
    CARRY = auto()
    RETURN = auto()
    IMPACT = auto()


class RollerSlot(StrEnum):
    """Left and right are seen facing belt travel."""

    LEFT = auto()
    INNER_LEFT = auto()
    CENTRE = auto()
    INNER_RIGHT = auto()
    RIGHT = auto()
    SINGLE = auto()


class RollerStatus(StrEnum):
    OK = auto()
    FAULTY = auto()
    REPLACED = auto()


class SpecificationColumns:
    part_number: Mapped[str]
    diameter_mm: Mapped[int]
    length_mm: Mapped[int]
    bearing: Mapped[str]
    rated_life_days: Mapped[int]


class PartModel(SpecificationColumns, Base):
    __tablename__ = "parts"
    __table_args__ = (UniqueConstraint("site_id", "part_number"),)

    id: Mapped[PrimaryKey]
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"))
    item_number: Mapped[str | None]
    archived_at: Mapped[datetime | None]
    revision: Mapped[Revision]


class IdlerStationModel(Base):
    __tablename__ = "idler_stations"
    __table_args__ = (
        UniqueConstraint("conveyor_id", "is_return_strand", "code"),
        Index(None, "site_id", "revision"),
    )

    id: Mapped[PrimaryKey]
    # A copy of the conveyor's. It has no foreign key, whose check would slow bulk inserts.
    site_id: Mapped[int] = mapped_column(BigInteger)
    conveyor_id: Mapped[int] = mapped_column(ForeignKey("conveyors.id"))
    code: Mapped[str]
    # Metres from the tail.
    chainage: Mapped[float]
    position: Mapped[StationPosition]
    # Carry and impact stations share one strand, and so one series of codes.
    is_return_strand: Mapped[bool] = mapped_column(
        Computed("\"position\" = 'return'", persisted=True)
    )
    archived_at: Mapped[datetime | None]
    revision: Mapped[Revision]


class RollerModel(SpecificationColumns, Base):
    """A slot at a station, with the part now fitted. Its id survives replacement."""

    __tablename__ = "rollers"
    __table_args__ = (UniqueConstraint("station_id", "slot"), Index(None, "site_id", "revision"))

    id: Mapped[PrimaryKey]
    # A copy of the station's.
    site_id: Mapped[int] = mapped_column(BigInteger)
    station_id: Mapped[int] = mapped_column(ForeignKey("idler_stations.id"))
    slot: Mapped[RollerSlot]
    installed_at: Mapped[date | None]
    # These two follow from the logs; see `update_roller_status`.
    status: Mapped[RollerStatus] = mapped_column(server_default=RollerStatus.OK.value)
    has_replacement: Mapped[bool] = mapped_column(server_default=false())
    archived_at: Mapped[datetime | None]
    revision: Mapped[Revision]
