"""The idlers of an isolated test site: one station of each kind, and any number more."""

from datetime import date, timedelta
from random import Random

from sqlalchemy.orm import Session

from beltround.core.dates import get_site_today
from beltround.idlers.models import StationPosition
from beltround.sites.models import ConveyorModel, SiteModel
from dev import idler_register as register
from dev.idler_register import NewStation, StationRange

DAYS_IN_SERVICE = 300
UNDATED_STATION_CODE = "C-0003"
RANGES = [
    StationRange(
        StationPosition.IMPACT, range(1, 2), 0.4, 0, register.TROUGH, register.IMPACT_PART
    ),
    StationRange(
        StationPosition.CARRY, range(1, 4), 1.2, 1.2, register.TROUGH, register.CARRY_PART
    ),
    StationRange(
        StationPosition.CARRY, range(4, 5), 4.8, 0, register.DEEP_TROUGH, register.SHORT_CARRY_PART
    ),
    StationRange(
        StationPosition.RETURN, range(1, 2), 3, 0, register.FLAT, register.FLAT_RETURN_PART
    ),
    StationRange(StationPosition.RETURN, range(2, 3), 6, 0, register.VEE, register.VEE_RETURN_PART),
]


def add_test_idlers(
    session: Session, site: SiteModel, conveyor: ConveyorModel, extra_station_count: int
) -> dict[str, int]:
    """Return the ids of the fixed stations' rollers, by keys such as "C-0001 centre"."""
    today = get_site_today(site.timezone)
    stations = [station for item in RANGES for station in item.build_stations()]
    for station in stations:
        if station.code != UNDATED_STATION_CODE:
            for roller in station.rollers:
                roller.installed_at = today - timedelta(days=DAYS_IN_SERVICE)
    register.add_catalogue(session, site.id)
    extra_stations = _build_extra_stations(extra_station_count, today)
    register.add_stations(session, conveyor, stations + extra_stations)
    return {
        f"{station.code} {roller.slot}": roller.id
        for station in stations
        for roller in station.rollers
    }


def _build_extra_stations(count: int, today: date) -> list[NewStation]:
    random, numbers = Random(count), range(5, 5 + count)
    extra_range = StationRange(
        StationPosition.CARRY, numbers, 6.2, 1.2, register.TROUGH, register.CARRY_PART
    )
    stations = list(extra_range.build_stations())
    for station in stations:
        for roller in station.rollers:
            roller.installed_at = today - timedelta(days=random.randint(1, 1500))
    return stations
