"""The test conveyor is 6 m long, so each of its 40 sections is 0.15 m."""

import pytest
from sqlalchemy import func

from beltround.analytics.health.heat_strip import get_heat_level
from tests.support.analytics import read_dashboard, replace_roller
from tests.support.idlers import ROLLER_KEY


def get_section_values(reader, field):
    [strip] = read_dashboard(reader, "idler-health")["heatStrips"]
    return {index: item[field] for index, item in enumerate(strip["sections"]) if item[field]}


def test_counts_replacements_by_chainage(planner):
    replace_roller(planner, "I-0001 left")
    replace_roller(planner, "I-0001 right")
    replace_roller(planner, "R-0001 single")
    assert get_section_values(planner, "replacementCount") == {2: 2, 20: 1}


def test_last_station_is_in_the_last_section(planner):
    replace_roller(planner, "R-0002 left")
    assert get_section_values(planner, "replacementCount") == {39: 1}


def test_leaves_out_a_voided_replacement(planner, mark_voided):
    mark_voided(replace_roller(planner))
    assert get_section_values(planner, "replacementCount") == {}


def test_marks_the_section_of_a_high_rate_station(planner):
    for age_days in (30, 20, 10):
        replace_roller(planner, "R-0001 single", age_days=age_days)
    assert get_section_values(planner, "highRateStationCount") == {20: 1}


def test_section_lists_its_rows(planner, site):
    replacement = replace_roller(planner, "R-0001 single")
    replace_roller(planner)
    params = {"conveyorId": site.conveyor_id, "section": 20}
    page = read_dashboard(planner, "idler-health/replacements", **params)
    assert [row["id"] for row in page["items"]] == [replacement["id"]]


def test_section_of_another_site_has_no_rows(planner, other_site, other_planner):
    replace_roller(other_planner, "R-0001 single")
    params = {"conveyorId": other_site.conveyor_id, "section": 20}
    assert read_dashboard(planner, "idler-health/replacements", **params)["items"] == []


def test_archived_roller_is_not_in_service(planner, site, update_roller):
    update_roller(ROLLER_KEY, archived_at=func.now())
    assert read_dashboard(planner, "idler-health")["rollerCount"] == len(site.roller_ids) - 1


@pytest.mark.parametrize(
    ("replacement_count", "expected_count", "expected_level"),
    [(0, 10, 0), (9, 10, 1), (10, 10, 2), (15, 10, 3), (29, 10, 3), (30, 10, 4), (1, 0.01, 2)],
)
def test_level_compares_with_the_average(replacement_count, expected_count, expected_level):
    assert get_heat_level(replacement_count, expected_count) == expected_level
