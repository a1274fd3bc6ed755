"""Sites and conveyors as the portal edits them."""

from datetime import date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from beltround.core.pagination import Page
from beltround.core.schemas import STORABLE_TEXT, Schema
from beltround.core.text import NOT_BLANK, SINGLE_LINE, Name
from beltround.sites.schemas import Conveyor, Site


@cache
def _load_timezones() -> set[str]:
    # These two are files of the zone database that browsers and phones do not know.
    return available_timezones() - {"Factory", "localtime"}


def _validate_timezone(timezone: str) -> str:
    if timezone not in _load_timezones():
        raise ValueError("Use a timezone name such as Australia/Perth")
    return timezone


ConveyorCode = Annotated[
    str, StringConstraints(max_length=40), STORABLE_TEXT, SINGLE_LINE, NOT_BLANK
]


class SiteInput(Schema):
    name: Name
    timezone: Annotated[str, StringConstraints(max_length=64), AfterValidator(_validate_timezone)]
    observation_start_date: date | None = None
    """Defaults to today for a new site, and to the stored date otherwise."""
    high_rate_threshold: Annotated[int, Field(ge=1, le=90)] | None = None
    """Defaults to 3 for a new site, and to the stored value otherwise."""


class SiteDetail(Site):
    observation_start_date: date
    """The day from which every roller replacement has been logged."""
    high_rate_threshold: int
    """The number of changes in 90 days from which a station has a high rate of change."""
    archived_at: datetime | None


class SiteDetailPage(Page[SiteDetail]):
    pass


class Timezone(Schema):
    name: str
    country_code: str | None


class TimezonePage(Page[Timezone]):
    pass


class SetupProgress(Schema):
    """Counts of what is in use: nothing archived, retired, unpublished or deactivated."""

    conveyor_count: int
    template_count: int
    roller_count: int
    technician_count: int
    recipient_count: int


class ConveyorInput(Schema):
    code: ConveyorCode
    name: Name


class ConveyorDetail(Conveyor):
    archived_at: datetime | None


class ConveyorDetailPage(Page[ConveyorDetail]):
    pass
