import pytest

from tests.support.analytics import read_dashboard, replace_roller
from tests.support.csv_files import read_csv_rows
from tests.support.idlers import PART_NUMBER, ROLLER_KEY, get_past_date, log_replacement


def get_early_failures(reader, **params):
    return read_dashboard(reader, "idler-health", **params)["earlyFailures"]


def get_overall_counts(reader, **params):
    overall = get_early_failures(reader, **params)["overall"]
    return overall["earlyCount"], overall["datedCount"], overall["replacementCount"]


def test_has_no_share_without_replacements(planner):
    early_failures = get_early_failures(planner)
    assert (early_failures["overall"]["share"], early_failures["byMonth"]) == (None, [])


@pytest.mark.parametrize(("service_days", "expected_share"), [(499, 1), (500, 0)])
def test_exactly_half_the_rated_life_is_not_early(
    planner, update_roller, service_days, expected_share
):
    update_roller(ROLLER_KEY, installed_at=get_past_date(service_days))
    replace_roller(planner)
    assert get_early_failures(planner)["overall"]["share"] == expected_share


def test_preventive_replacement_counts_only_in_the_denominator(planner):
    replace_roller(planner)
    replace_roller(planner, "C-0001 left", reason="preventive")
    assert get_early_failures(planner)["overall"]["share"] == 0.5


def test_unknown_install_date_stays_out_of_the_share(planner):
    replace_roller(planner)
    replace_roller(planner, "C-0003 left")
    assert get_overall_counts(planner) == (1, 1, 2)


def test_leaves_out_a_conflicting_replacement(planner):
    log_replacement(planner)
    log_replacement(planner)
    assert get_overall_counts(planner) == (1, 1, 1)


def test_leaves_out_a_voided_replacement(planner, mark_voided):
    mark_voided(replace_roller(planner))
    assert get_overall_counts(planner) == (0, 0, 0)


def test_period_includes_both_of_its_days(planner):
    for age_days in (21, 20, 10, 9):
        replace_roller(planner, age_days=age_days)
    period = {"from": get_past_date(20), "to": get_past_date(10)}
    assert get_overall_counts(planner, **period) == (2, 2, 2)


def test_filters_by_conveyor(planner, site, other_site, other_planner):
    replace_roller(planner)
    replace_roller(other_planner)
    assert get_overall_counts(planner, conveyorId=site.conveyor_id) == (1, 1, 1)
    assert get_overall_counts(planner, conveyorId=other_site.conveyor_id) == (0, 0, 0)


def test_groups_by_the_part_removed(planner):
    replace_roller(planner, newPartNumber="UNLISTED-1")
    # 300 days is more than half of this part's rated 540.
    replace_roller(planner, "I-0001 left")
    shares = [(part["partNumber"], part["share"]) for part in get_early_failures(planner)["byPart"]]
    assert shares == [(PART_NUMBER, 1), ("RI-159-380-6308", 0)]


def test_lists_every_month_and_clips_them_to_the_period(planner, update_roller):
    update_roller(ROLLER_KEY, installed_at="2023-06-01")
    replace_roller(planner, replacedAt="2024-01-31")
    replace_roller(planner, replacedAt="2024-03-01", reason="preventive")
    months = get_early_failures(planner, **{"from": "2024-01-15", "to": "2024-03-10"})["byMonth"]
    assert [(month["firstDay"], month["lastDay"], month["share"]) for month in months] == [
        ("2024-01-15", "2024-01-31", 1),
        ("2024-02-01", "2024-02-29", None),
        ("2024-03-01", "2024-03-10", 0),
    ]


def test_lists_the_rows_behind_the_count(planner):
    early_failure = replace_roller(planner)
    replace_roller(planner, "C-0001 left", reason="preventive")
    page = read_dashboard(planner, "idler-health/replacements", outcome="early_failure")
    assert [(row["id"], row["stationCode"]) for row in page["items"]] == [
        (early_failure["id"], "C-0001")
    ]


def test_pages_rows_by_service_days(planner, site):
    for age_days in (200, 190, 140):
        replace_roller(planner, age_days=age_days)
    path = f"/sites/{site.site_id}/idler-health/replacements"
    pages = planner.list_pages(path, sort="service_days", direction="asc", limit=2)
    assert [[row["serviceDays"] for row in page] for page in pages] == [[10, 50], [100]]


def test_export_keeps_a_part_number_as_text(planner, site):
    replace_roller(planner, age_days=5, newPartNumber="=1+1")
    replace_roller(planner)
    rows = read_csv_rows(planner.get(f"/sites/{site.site_id}/idler-health/replacements/export"))
    assert [row["Part removed"] for row in rows] == ["'=1+1", PART_NUMBER]
