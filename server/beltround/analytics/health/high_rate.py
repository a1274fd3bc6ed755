"""Stations whose rollers are changed too often."""

from datetime import date, timedelta

from sqlalchemy import Float, cast, exists, func, select, true
from sqlalchemy.orm import Session

from beltround.analytics.health.scope import HealthScope
from beltround.analytics.locations import (
    IS_STATION_IN_SERVICE,
    STATION_LOCATION_COLUMNS,
    AnySelect,
    StationLocation,
)
from beltround.core import sorting
from beltround.core.pagination import PageRequest
from beltround.core.periods import Period
from beltround.core.sorting import CountedPage, SortDirection, SortOrder
from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.models import IdlerStationModel, RollerModel
from beltround.sites.models import ConveyorModel, SiteModel

WINDOW_DAYS = 90


class HighRateStation(StationLocation):
    change_count: int
    """Days on which any of the station's rollers was replaced."""
    replacement_count: int
    mean_service_days: float | None
    """Of the rollers removed; null when none had a known install date."""


class HighRateStationPage(CountedPage[HighRateStation]):
    has_replacements: bool
    """Whether any was logged in the window. Without one, an empty list means nothing."""
    threshold: int
    window_days: int
    first_day: date
    last_day: date


def get_window(today: date) -> Period:
    return Period(today - timedelta(days=WINDOW_DAYS - 1), today)


def select_high_rate_stations(site: SiteModel, conveyor_id: int | None, today: date) -> AnySelect:
    change_count = func.count(ReplacementModel.replaced_at.distinct())
    counts = (
        select(
            RollerModel.station_id,
            change_count.label("change_count"),
            func.count().label("replacement_count"),
            cast(func.avg(ReplacementModel.service_days), Float).label("mean_service_days"),
        )
        .join_from(ReplacementModel, RollerModel)
        .where(HealthScope(get_window(today)).build_replacement_filter(site))
        .group_by(RollerModel.station_id)
        .having(change_count >= site.high_rate_threshold)
        .subquery()
    )
    return (
        select(
            *STATION_LOCATION_COLUMNS,
            counts.c.change_count,
            counts.c.replacement_count,
            counts.c.mean_service_days,
        )
        .join_from(counts, IdlerStationModel, IdlerStationModel.id == counts.c.station_id)
        .join_from(IdlerStationModel, ConveyorModel)
        .where(IS_STATION_IN_SERVICE, ConveyorModel.id == conveyor_id if conveyor_id else true())
    )


def list_high_rate_stations(
    session: Session, site: SiteModel, conveyor_id: int | None, today: date, page: PageRequest
) -> HighRateStationPage:
    query = select_high_rate_stations(site, conveyor_id, today)
    most_changes_first = SortOrder(
        [
            sorting.build_integer_key(query.selected_columns.change_count),
            sorting.build_integer_key(query.selected_columns.replacement_count),
            sorting.build_id_key(IdlerStationModel.id),
        ],
        SortDirection.DESC,
    )
    rows, next_cursor = most_changes_first.fetch_page(session, query, page)
    is_in_window = HealthScope(get_window(today), conveyor_id).build_replacement_filter(site)
    return HighRateStationPage(
        has_replacements=session.scalar(select(exists().where(is_in_window))),
        items=rows,
        next_cursor=next_cursor,
        total_count=sorting.count_rows(session, select(query.subquery())),
        threshold=site.high_rate_threshold,
        window_days=WINDOW_DAYS,
        **vars(get_window(today)),
    )
