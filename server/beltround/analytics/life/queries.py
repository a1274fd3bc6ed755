"""Loads the ages of each part's rollers, as one row of arrays per part."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from typing import Any

from sqlalchemy import Date, Integer, Label, SQLColumnExpression, cast, func, select, type_coerce
from sqlalchemy.orm import Session

from beltround.analytics.locations import IS_IN_SERVICE, LEFT_SERVICE_AT, select_rollers
from beltround.analytics.outcomes import IS_DATED, IS_PREVENTIVE
from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.models import RollerModel
from beltround.idlers.rollers import IS_EFFECTIVE_REPLACEMENT
from beltround.sites.models import SiteModel


@dataclass
class PartAges:
    rated_life_days: int = 0
    failure_ages: list[int] = field(default_factory=list)
    preventive_ages: list[int] = field(default_factory=list)
    running_ages: list[int] = field(default_factory=list)
    # Of rollers that left the register while they still ran.
    archived_ages: list[int] = field(default_factory=list)
    entry_ages: list[int] = field(default_factory=list)
    # Rollers in service whose install date is unknown.
    undated_count: int = 0


def load_part_ages(session: Session, site: SiteModel, today: date) -> dict[str, PartAges]:
    parts: defaultdict[str, PartAges] = defaultdict(PartAges)
    _add_ended_lives(session, site, parts)
    _add_fitted_rollers(session, site, today, parts)
    return parts


def _add_ended_lives(session: Session, site: SiteModel, parts: dict[str, PartAges]) -> None:
    entry_age = _subtract_dates(site.observation_start_date, ReplacementModel.previous_installed_at)
    rows = session.execute(
        select(
            ReplacementModel.old_part_number,
            func.max(ReplacementModel.old_rated_life_days).label("rated_life_days"),
            _aggregate_ages("failure_ages", ReplacementModel.service_days, ~IS_PREVENTIVE),
            _aggregate_ages("preventive_ages", ReplacementModel.service_days, IS_PREVENTIVE),
            _aggregate_ages("entry_ages", entry_age, entry_age > 0),
        )
        .where(
            ReplacementModel.site_id == site.id,
            ReplacementModel.replaced_at >= site.observation_start_date,
            IS_EFFECTIVE_REPLACEMENT,
            IS_DATED,
        )
        .group_by(ReplacementModel.old_part_number)
    )
    for row in rows:
        part = parts[row.old_part_number]
        part.rated_life_days = row.rated_life_days
        part.failure_ages, part.preventive_ages = row.failure_ages or [], row.preventive_ages or []
        part.entry_ages += row.entry_ages or []


def _add_fitted_rollers(
    session: Session, site: SiteModel, today: date, parts: dict[str, PartAges]
) -> None:
    last_day = func.coalesce(cast(func.timezone(site.timezone, LEFT_SERVICE_AT), Date), today)
    age = _subtract_dates(last_day, RollerModel.installed_at)
    entry_age = _subtract_dates(site.observation_start_date, RollerModel.installed_at)
    rows = session.execute(
        select_rollers(
            site.id,
            RollerModel.part_number,
            func.max(RollerModel.rated_life_days).label("rated_life_days"),
            _aggregate_ages("running_ages", age, IS_IN_SERVICE & (age >= 0)),
            _aggregate_ages("archived_ages", age, ~IS_IN_SERVICE & (age >= 0)),
            _aggregate_ages("entry_ages", func.least(entry_age, age), (entry_age > 0) & (age >= 0)),
            func.count()
            .filter(IS_IN_SERVICE, RollerModel.installed_at.is_(None))
            .label("undated_count"),
        )
        .where(IS_IN_SERVICE | (last_day >= site.observation_start_date))
        .group_by(RollerModel.part_number)
    )
    for row in rows:
        part = parts[row.part_number]
        part.rated_life_days, part.undated_count = row.rated_life_days, row.undated_count
        part.running_ages, part.archived_ages = row.running_ages or [], row.archived_ages or []
        part.entry_ages += row.entry_ages or []


def _subtract_dates(later: Any, earlier: SQLColumnExpression[Any]) -> SQLColumnExpression[int]:
    return type_coerce(later - earlier, Integer)


def _aggregate_ages(
    name: str, column: SQLColumnExpression[Any], condition: SQLColumnExpression[bool]
) -> Label[Any]:
    """Aggregate into an array, which is null when no row meets `condition`."""
    return func.array_agg(column).filter(condition).label(name)
