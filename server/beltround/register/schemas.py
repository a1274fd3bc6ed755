from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import AfterValidator, Field, StringConstraints

from beltround.analytics.locations import RollerLocation
from beltround.core.schemas import STORABLE_TEXT, Id, Schema
from beltround.core.sorting import CountedPage
from beltround.core.text import NOT_BLANK, SINGLE_LINE
from beltround.idlers.log_schemas import FaultLog, ReplacementLog
from beltround.idlers.models import RollerSlot, StationPosition
from beltround.idlers.schemas import (
    MAX_PART_NUMBER_LENGTH,
    IdlerStation,
    Part,
    PartNumber,
    Roller,
    Specification,
)

MAX_CODE_LENGTH = MAX_PART_NUMBER_LENGTH
MAX_CHAINAGE = 200_000
CHAINAGE_DECIMALS = 3
MAX_DIAMETER_MM = 2000
MAX_LENGTH_MM = 10_000
MAX_RATED_LIFE_DAYS = 36_500
MIN_INSTALL_DATE = date(1950, 1, 1)

Code = Annotated[
    str, StringConstraints(max_length=MAX_CODE_LENGTH), STORABLE_TEXT, SINGLE_LINE, NOT_BLANK
]
Chainage = Annotated[
    float,
    Field(ge=0, le=MAX_CHAINAGE),
    AfterValidator(lambda value: round(value, CHAINAGE_DECIMALS)),
]
DryRunQuery = Annotated[bool, Query(alias="dryRun", description="Report, and store nothing.")]


class FileFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


class RollerInput(Schema):
    part_number: PartNumber
    """A part of the catalogue, which supplies the specification."""
    installed_at: Annotated[date, Field(ge=MIN_INSTALL_DATE)] | None = None


class RollerCreate(RollerInput):
    slot: RollerSlot


class RollerSetInput(RollerInput):
    slots: Annotated[set[RollerSlot], Field(min_length=1)]


class StationInput(Schema):
    code: Code
    chainage: Chainage
    position: StationPosition


class StationCreate(StationInput, RollerSetInput):
    pass


class StationRangeCreate(RollerSetInput):
    first_code: Code
    last_code: Code
    first_chainage: Chainage
    spacing: Annotated[float, Field(ge=0.01, le=1000)]
    position: StationPosition


class StationRangeSummary(Schema):
    station_count: int
    roller_count: int
    last_code: str
    last_chainage: float


class RegisterRoller(Roller):
    item_number: str | None
    archived_at: datetime | None


class RegisterStation(IdlerStation):
    site_id: Id
    conveyor_code: str
    archived_at: datetime | None
    rollers: list[RegisterRoller]
    """From left to right, archived ones included."""


class RegisterStationPage(CountedPage[RegisterStation]):
    pass


class RegisterSummary(Schema):
    """Counts of what is not archived."""

    conveyor_count: int
    station_count: int
    roller_count: int
    faulty_roller_count: int
    undated_roller_count: int


class RollerDetail(RegisterRoller):
    station: RegisterStation
    open_faults: list[FaultLog]
    latest_replacement_id: UUID | None
    """The replacement that fitted the present part: the one that can be voided."""


class ReplacementConflict(RollerLocation):
    replacement: ReplacementLog


class ReplacementConflictPage(CountedPage[ReplacementConflict]):
    pass


class PartInput(Schema):
    part_number: Code
    item_number: Code | None = None
    diameter_mm: Annotated[int, Field(ge=1, le=MAX_DIAMETER_MM)]
    length_mm: Annotated[int, Field(ge=1, le=MAX_LENGTH_MM)]
    bearing: Code
    rated_life_days: Annotated[int, Field(ge=1, le=MAX_RATED_LIFE_DAYS)]


class CataloguePart(Part):
    archived_at: datetime | None
    roller_count: int
    """Rollers in service that have this part."""


class CataloguePartPage(CountedPage[CataloguePart]):
    pass


class UnknownPart(Specification):
    """A part number that technicians confirmed, with the specification of the part it replaced."""

    replaced_part_number: str
    replacement_count: int
    last_replaced_at: date
    last_logged_by_name: str
    last_roller_id: Id


class UnknownPartPage(CountedPage[UnknownPart]):
    pass


class UnknownPartMatch(Schema):
    part_number: PartNumber
    """The unknown part number, as it was typed."""
