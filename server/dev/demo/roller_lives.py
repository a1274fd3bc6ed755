"""Simulates the lives of one roller at a site that ran for years before logging began."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from typing import NamedTuple

from beltround.idlers.log_models import ReplacementReason
from beltround.idlers.schemas import Specification
from dev.demo.generator import HISTORY_DAYS
from dev.idler_register import POLYMER_PART

SITE_AGE_DAYS = 2400
PREVENTIVE_SHARE = 0.1
# No life ends this recently, so that every open fault is on the roller now fitted.
MIN_REPLACEMENT_AGE_DAYS = 10


class Weibull(NamedTuple):
    scale_days: float
    shape: float


BAD_STATION_LIFE = Weibull(scale_days=50, shape=2.0)
POOR_PART_LIFE = Weibull(scale_days=400, shape=1.5)


@dataclass(frozen=True)
class EndedLife:
    installed_at: date | None
    replaced_at: date
    reason: ReplacementReason


def get_life_distribution(part: Specification, *, is_bad_station: bool) -> Weibull:
    if is_bad_station:
        return BAD_STATION_LIFE
    if part is POLYMER_PART:
        return POOR_PART_LIFE
    return Weibull(scale_days=part.rated_life_days * 2.4, shape=2.0)


def simulate_lives(
    random: Random, distribution: Weibull, today: date, *, is_first_date_unknown: bool
) -> tuple[list[EndedLife], date | None]:
    """Return the lives that ended within the logged history, and the current install date."""
    lives: list[EndedLife] = []
    age_days = SITE_AGE_DAYS - random.randint(0, 60)
    while True:
        is_date_unknown = is_first_date_unknown and not lives
        installed_at = None if is_date_unknown else today - timedelta(days=age_days)
        age_days -= max(1, round(random.weibullvariate(*distribution)))
        if age_days < MIN_REPLACEMENT_AGE_DAYS:
            return lives, installed_at
        if age_days < HISTORY_DAYS:
            replaced_at = today - timedelta(days=age_days)
            lives.append(EndedLife(installed_at, replaced_at, _choose_reason(random)))


def _choose_reason(random: Random) -> ReplacementReason:
    if random.random() < PREVENTIVE_SHARE:
        return ReplacementReason.PREVENTIVE
    return random.choice([ReplacementReason.FAILED, ReplacementReason.WORN])
