"""Replacements in equal sections of each conveyor, from tail to head."""

from bisect import bisect_right
from collections import Counter
from datetime import date

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, case, cast, func, select
from sqlalchemy.orm import Session

from beltround.analytics.health.high_rate import select_high_rate_stations
from beltround.analytics.health.scope import HealthScope
from beltround.analytics.locations import IS_IN_SERVICE, IS_STATION_IN_SERVICE, select_rollers
from beltround.core.schemas import Id, Schema
from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.models import IdlerStationModel, RollerModel
from beltround.sites.models import ConveyorModel, SiteModel

SECTION_COUNT = 40
# The ratios to the average at which levels 2, 3 and 4 start.
LEVEL_RATIOS = (1, 1.5, 3)
# Keeps the section width positive when every chainage is 0.
MIN_LENGTH = 1.0


class HeatSection(Schema):
    start_chainage: float
    end_chainage: float
    roller_count: int
    replacement_count: int
    level: int
    """0 without replacements; otherwise 1 to 4, by replacements per roller against the average."""
    high_rate_station_count: int


class HeatStrip(Schema):
    conveyor_id: Id
    conveyor_code: str
    length: float
    """The chainage of the last station."""
    sections: list[HeatSection]


class ConveyorLength(Schema):
    id: int
    code: str
    length: float


def list_conveyor_lengths(
    session: Session, site_id: int, conveyor_id: int | None
) -> list[ConveyorLength]:
    """Leave out conveyors that have no station in service."""
    length = func.greatest(func.max(IdlerStationModel.chainage), MIN_LENGTH)
    query = (
        select(ConveyorModel.id, ConveyorModel.code, length.label("length"))
        .join(IdlerStationModel)
        .where(IdlerStationModel.site_id == site_id, IS_STATION_IN_SERVICE)
        .group_by(ConveyorModel.id)
        .order_by(ConveyorModel.code)
    )
    if conveyor_id:
        query = query.where(ConveyorModel.id == conveyor_id)
    return [ConveyorLength.model_validate(row) for row in session.execute(query)]


def build_section_index(conveyors: list[ConveyorLength]) -> ColumnElement[int]:
    """Return the section of a station on one of `conveyors`, which must not be empty."""
    length: SQLColumnExpression[float] = case(
        {conveyor.id: conveyor.length for conveyor in conveyors},
        value=IdlerStationModel.conveyor_id,
    )
    index = func.floor(IdlerStationModel.chainage * SECTION_COUNT / length)
    return cast(func.least(func.greatest(index, 0), SECTION_COUNT - 1), Integer)


def list_heat_strips(
    session: Session, site: SiteModel, scope: HealthScope, today: date
) -> list[HeatStrip]:
    conveyors = list_conveyor_lengths(session, site.id, scope.conveyor_id)
    if not conveyors:
        return []
    section_key = (IdlerStationModel.conveyor_id, build_section_index(conveyors).label("section"))
    per_roller = (
        select(ReplacementModel.roller_id, func.count().label("replacement_count"))
        # The outer query keeps only the chosen conveyor.
        .where(HealthScope(scope.period).build_replacement_filter(site))
        .group_by(ReplacementModel.roller_id)
        .subquery()
    )
    rows = session.execute(
        select_rollers(
            site.id,
            *section_key,
            func.count().filter(IS_IN_SERVICE).label("roller_count"),
            func.coalesce(func.sum(per_roller.c.replacement_count), 0).label("replacement_count"),
        )
        .outerjoin_from(RollerModel, per_roller, per_roller.c.roller_id == RollerModel.id)
        .where(IdlerStationModel.conveyor_id.in_(conveyor.id for conveyor in conveyors))
        .group_by(*section_key)
    ).all()
    roller_counts = Counter({row[:2]: row.roller_count for row in rows})
    replacement_counts = Counter({row[:2]: int(row.replacement_count) for row in rows})
    high_rate_query = select_high_rate_stations(site, scope.conveyor_id, today)
    high_rate_rows = session.execute(high_rate_query.with_only_columns(*section_key))
    high_rate_counts = Counter(row[:2] for row in high_rate_rows)
    average_rate = replacement_counts.total() / max(roller_counts.total(), 1)

    def build_section(conveyor: ConveyorLength, index: int) -> HeatSection:
        key = (conveyor.id, index)
        return HeatSection(
            start_chainage=conveyor.length * index / SECTION_COUNT,
            end_chainage=conveyor.length * (index + 1) / SECTION_COUNT,
            roller_count=roller_counts[key],
            replacement_count=replacement_counts[key],
            level=get_heat_level(replacement_counts[key], roller_counts[key] * average_rate),
            high_rate_station_count=high_rate_counts[key],
        )

    return [
        HeatStrip(
            conveyor_id=conveyor.id,
            conveyor_code=conveyor.code,
            length=conveyor.length,
            sections=[build_section(conveyor, index) for index in range(SECTION_COUNT)],
        )
        for conveyor in conveyors
    ]


def get_heat_level(replacement_count: int, expected_count: float) -> int:
    if replacement_count == 0:
        return 0
    # The floor keeps a single replacement at a quiet site from looking like a cluster.
    return 1 + bisect_right(LEVEL_RATIOS, replacement_count / max(expected_count, 1))
