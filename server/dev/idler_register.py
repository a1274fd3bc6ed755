"""The parts and stations of demo data and isolated test sites."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import insert
from sqlalchemy.orm import Session

from beltround.core.statistics import analyze_after_insert
from beltround.idlers.models import (
    IdlerStationModel,
    PartModel,
    RollerModel,
    RollerSlot,
    StationPosition,
)
from beltround.idlers.rules import get_roller_status
from beltround.idlers.schemas import Specification
from beltround.sites.models import ConveyorModel
from beltround.sites.service import advance_revision

FLAT = (RollerSlot.SINGLE,)
VEE = (RollerSlot.LEFT, RollerSlot.RIGHT)
TROUGH = (RollerSlot.LEFT, RollerSlot.CENTRE, RollerSlot.RIGHT)
DEEP_TROUGH = (*TROUGH, RollerSlot.INNER_LEFT, RollerSlot.INNER_RIGHT)


def _build_part(
    prefix: str, diameter_mm: int, length_mm: int, bearing: int, rated_life_days: int
) -> Specification:
    return Specification(
        part_number=f"{prefix}-{diameter_mm}-{length_mm}-{bearing}",
        diameter_mm=diameter_mm,
        length_mm=length_mm,
        bearing=f"{bearing} 2RS",
        rated_life_days=rated_life_days,
    )


CARRY_PART = _build_part("RS", 152, 530, 6306, 1000)
SHORT_CARRY_PART = _build_part("RS", 152, 380, 6306, 1000)
POLYMER_PART = _build_part("PX", 152, 530, 6305, 900)
IMPACT_PART = _build_part("RI", 159, 380, 6308, 540)
FLAT_RETURN_PART = _build_part("RR", 127, 1600, 6305, 1200)
VEE_RETURN_PART = _build_part("RV", 133, 800, 6305, 1200)
PARTS = (CARRY_PART, SHORT_CARRY_PART, POLYMER_PART, IMPACT_PART, FLAT_RETURN_PART, VEE_RETURN_PART)


@dataclass
class NewRoller:
    slot: RollerSlot
    part: Specification
    installed_at: date | None = None
    has_replacement: bool = False
    id: int = field(init=False)


@dataclass
class NewStation:
    code: str
    chainage: float
    position: StationPosition
    rollers: list[NewRoller]


@dataclass(frozen=True)
class StationRange:
    """Evenly spaced stations with one kind of set."""

    position: StationPosition
    numbers: range
    first_chainage: float
    spacing: float
    slots: Sequence[RollerSlot]
    part: Specification

    def build_stations(self) -> Iterator[NewStation]:
        for index, number in enumerate(self.numbers):
            yield NewStation(
                code=f"{self.position[0].upper()}-{number:04d}",
                chainage=round(self.first_chainage + index * self.spacing, 1),
                position=self.position,
                rollers=[NewRoller(slot, self.part) for slot in self.slots],
            )


def add_catalogue(session: Session, site_id: int) -> None:
    revision = advance_revision(session, site_id)
    session.add_all(
        PartModel(**dict(part), site_id=site_id, item_number=f"004188{index}", revision=revision)
        for index, part in enumerate(PARTS, 30)
    )


def add_stations(session: Session, conveyor: ConveyorModel, stations: Sequence[NewStation]) -> None:
    """Insert the stations with their rollers, and set each roller's `id`."""
    scope = {"site_id": conveyor.site_id, "revision": advance_revision(session, conveyor.site_id)}
    station_ids = session.connection().scalars(
        insert(IdlerStationModel).returning(IdlerStationModel.id, sort_by_parameter_order=True),
        [
            scope
            | {"conveyor_id": conveyor.id}
            | {"code": station.code, "chainage": station.chainage, "position": station.position}
            for station in stations
        ],
    )
    analyze_after_insert(session, IdlerStationModel, len(stations))
    placed_rollers = [
        (station_id, roller)
        for station_id, station in zip(station_ids, stations, strict=True)
        for roller in station.rollers
    ]
    roller_ids = session.connection().scalars(
        insert(RollerModel).returning(RollerModel.id, sort_by_parameter_order=True),
        [
            scope | {"station_id": station_id} | _get_roller_values(roller)
            for station_id, roller in placed_rollers
        ],
    )
    for roller_id, (_, roller) in zip(roller_ids, placed_rollers, strict=True):
        roller.id = roller_id
    analyze_after_insert(session, RollerModel, len(placed_rollers))


def _get_roller_values(roller: NewRoller) -> dict[str, object]:
    return vars(roller.part) | {
        "slot": roller.slot,
        "installed_at": roller.installed_at,
        "has_replacement": roller.has_replacement,
        "status": get_roller_status(has_open_fault=False, has_replacement=roller.has_replacement),
    }
