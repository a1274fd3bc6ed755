from datetime import date
from typing import Annotated

from pydantic import StringConstraints

from beltround.core.schemas import STORABLE_TEXT, Id, Schema
from beltround.idlers.models import RollerSlot, RollerStatus, StationPosition

MAX_PART_NUMBER_LENGTH = 40

PartNumber = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PART_NUMBER_LENGTH),
    STORABLE_TEXT,
]


class Specification(Schema):
    part_number: str
    diameter_mm: int
    length_mm: int
    bearing: str
    rated_life_days: int


class Part(Specification):
    id: Id
    item_number: str | None


class IdlerStation(Schema):
    id: Id
    conveyor_id: Id
    code: str
    chainage: float
    """Metres from the tail."""
    position: StationPosition


class Roller(Specification):
    id: Id
    station_id: Id
    slot: RollerSlot
    installed_at: date | None
    status: RollerStatus
    has_replacement: bool
    """Whether the status is `replaced` once no fault is open."""
