from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import func, update

from beltround.sites.models import ConveyorModel
from tests.support.analytics import (
    EASTERN_TIMEZONE,
    WESTERN_TIMEZONE,
    read_dashboard,
    replace_roller,
)
from tests.support.api import assert_problem
from tests.support.idlers import ROLLER_KEY, log_replacement

SITE = {"name": "Pit", "timezone": "Australia/Perth"}


def list_stations(reader):
    return read_dashboard(reader, "idler-health/high-rate-stations")["items"]


def replace_on_days(author, age_days, roller_key=ROLLER_KEY, **fields):
    return [replace_roller(author, roller_key, age_days=age, **fields) for age in age_days]


@pytest.mark.parametrize(("oldest_age_days", "expected_count"), [(89, 1), (90, 0)])
def test_window_is_90_days_including_today(planner, oldest_age_days, expected_count):
    replace_on_days(planner, [oldest_age_days, 30, 0])
    assert len(list_stations(planner)) == expected_count


def test_rollers_changed_on_one_day_are_one_change(planner):
    for slot in ("left", "centre", "right"):
        replace_roller(planner, f"C-0001 {slot}")
    assert list_stations(planner) == []


def test_shows_both_counts_and_the_mean_life(planner):
    # Lives of 240, 30 and 30 days, and one of 300.
    replace_on_days(planner, [60, 30, 0])
    replace_roller(planner, "C-0001 left")
    [station] = list_stations(planner)
    counts = (station["changeCount"], station["replacementCount"], station["meanServiceDays"])
    assert counts == (3, 4, 150)


def test_counts_preventive_and_undated_replacements(planner):
    replace_on_days(planner, [60, 30, 0], "C-0003 left", reason="preventive")
    assert [station["stationCode"] for station in list_stations(planner)] == ["C-0003"]


def test_leaves_out_a_conflicting_replacement(planner):
    replace_on_days(planner, [60, 30])
    assert log_replacement(planner)["hasConflict"]
    assert list_stations(planner) == []


def test_leaves_out_a_voided_replacement(planner, mark_voided):
    mark_voided(replace_on_days(planner, [60, 30, 0])[-1])
    assert list_stations(planner) == []


def test_leaves_out_an_archived_conveyor(planner, site, run_sql):
    replace_on_days(planner, [60, 30, 0])
    is_conveyor = ConveyorModel.id == site.conveyor_id
    run_sql(update(ConveyorModel).where(is_conveyor).values(archived_at=func.now()))
    assert list_stations(planner) == []


@pytest.mark.parametrize(
    ("timezone", "expected_count"), [(WESTERN_TIMEZONE, 1), (EASTERN_TIMEZONE, 0)]
)
def test_window_ends_today_in_the_site_timezone(planner, update_site, timezone, expected_count):
    western_first_day = datetime.now(ZoneInfo(WESTERN_TIMEZONE)).date() - timedelta(days=89)
    replace_roller(planner, replacedAt=western_first_day.isoformat())
    update_site(timezone=timezone, high_rate_threshold=1)
    assert len(list_stations(planner)) == expected_count


def test_filters_by_conveyor(planner, other_site):
    replace_on_days(planner, [60, 30, 0])
    params = {"conveyorId": other_site.conveyor_id}
    assert read_dashboard(planner, "idler-health/high-rate-stations", **params)["items"] == []


@pytest.mark.parametrize(("age_days", "expected"), [(89, True), (90, False)])
def test_says_whether_the_window_has_any_replacement(planner, age_days, expected):
    replace_roller(planner, age_days=age_days)
    page = read_dashboard(planner, "idler-health/high-rate-stations")
    assert page["hasReplacements"] is expected


def test_admin_sets_the_threshold(admin, site):
    replace_on_days(admin, [30, 0])
    admin.put(f"/sites/{site.site_id}", SITE | {"highRateThreshold": 2})
    assert len(list_stations(admin)) == 1


def test_new_site_has_a_threshold_of_three(admin):
    assert admin.post("/sites", SITE).json()["highRateThreshold"] == 3


def test_rejects_a_threshold_of_zero(admin):
    assert_problem(admin.post("/sites", SITE | {"highRateThreshold": 0}), 422, "invalid_input")


def test_pages_the_most_changed_first(planner, site):
    replace_on_days(planner, [40, 30, 20, 10])
    replace_on_days(planner, [30, 20, 10], "C-0002 left")
    pages = planner.list_pages(f"/sites/{site.site_id}/idler-health/high-rate-stations", limit=1)
    assert [page[0]["stationCode"] for page in pages] == ["C-0001", "C-0002"]
