from datetime import date
from enum import StrEnum, auto

from pydantic import Field

from beltround.core.pagination import Page
from beltround.core.schemas import Schema


class FitStatus(StrEnum):
    FITTED = auto()
    TOO_FEW_FAILURES = auto()
    UNDETERMINED = auto()


class FailurePattern(StrEnum):
    """Where the shape's interval lies: below 1, around it, or above it."""

    EARLY_LIFE = auto()
    UNCLEAR = auto()
    WEAR_OUT = auto()


class Interval(Schema):
    """A 95% confidence interval."""

    lower: float
    upper: float


class SurvivalPoint(Schema):
    age_days: int
    fitted: float
    observed: float | None
    """The Kaplan-Meier estimate; null at ages outside the data."""


class PartLife(Schema):
    """The fields from `shape` on are null, and `curve` is empty, unless `status` is `fitted`."""

    part_number: str
    item_number: str | None
    rated_life_days: int
    failure_count: int
    censored_count: int
    """Running rollers, preventive replacements and rollers that left the register."""
    preventive_count: int
    running_count: int
    """Rollers in service with a known install date."""
    undated_count: int
    """Rollers in service without one."""
    status: FitStatus
    shape: float | None = None
    shape_interval: Interval | None = None
    scale_days: float | None = None
    scale_days_interval: Interval | None = None
    b10_days: float | None = None
    b10_days_interval: Interval | None = None
    failure_pattern: FailurePattern | None = None
    is_short_lived: bool | None = None
    """The whole B10 interval is under half the rated life."""
    rated_life_survival: float | None = None
    expected_failure_count: float | None = None
    """Among the running rollers, within `forecastDays`."""
    expected_undated_failure_count: float | None = None
    """Among the undated rollers, if they fail at the rate of the running ones."""
    curve: list[SurvivalPoint] = Field(default_factory=list)


class PartLifePage(Page[PartLife]):
    """Every part is on the one page, shortest B10 for its rated life first."""

    observation_start_date: date
    forecast_days: int
    min_failure_count: int
