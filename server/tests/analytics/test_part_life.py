from datetime import UTC, date, datetime, timedelta
from random import Random
from uuid import uuid4

import pytest
from scipy.stats import weibull_min
from sqlalchemy import insert

from beltround.analytics.life.queries import load_part_ages
from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.models import StationPosition
from beltround.idlers.replacements import describe_ended_life
from beltround.sites.models import ConveyorModel, SiteModel
from dev.idler_register import POLYMER_PART, TROUGH, StationRange, add_stations
from tests.support.analytics import get_part_life, read_dashboard, replace_roller
from tests.support.idlers import PART_NUMBER, ROLLER_KEY, get_past_date, log_replacement

# With C-0003, whose three install dates are unknown, these are the rollers of PART_NUMBER.
DATED_ROLLER_KEYS = [f"C-000{number} {slot}" for number in (1, 2) for slot in TROUGH]


@pytest.fixture(autouse=True)
def observe_for_200_days(update_site):
    update_site(observation_start_date=get_past_date(200))


@pytest.fixture
def load_ages(database, site):
    def load_ages():
        with database.sessions() as session:
            today = date.fromisoformat(get_past_date(0))
            return load_part_ages(session, session.get(SiteModel, site.site_id), today)[PART_NUMBER]

    return load_ages


@pytest.fixture
def simulate_site(database, site, update_site):
    """Add 6,000 slots that ran for eight years, and log only their last 180 days."""

    def simulate_site(shape, scale):
        random, today, lives = Random(7), date.fromisoformat(get_past_date(0)), []
        layout = StationRange(StationPosition.CARRY, range(10, 2010), 9, 1, TROUGH, POLYMER_PART)
        stations = list(layout.build_stations())
        rollers = [roller for station in stations for roller in station.rollers]
        for roller in rollers:
            roller.installed_at = today - timedelta(days=2920)
            while True:
                ended_at = roller.installed_at + timedelta(
                    round(random.weibullvariate(scale, shape))
                )
                if ended_at > today:
                    break
                if (today - ended_at).days <= 180:
                    lives.append((roller, roller.installed_at, ended_at))
                roller.installed_at = ended_at
        with database.sessions.begin() as session:
            add_stations(session, session.get(ConveyorModel, site.conveyor_id), stations)
            session.execute(insert(ReplacementModel), [build_row(*life) for life in lives])
        update_site(observation_start_date=get_past_date(180))
        return [(today - roller.installed_at).days for roller in rollers]

    def build_row(roller, installed_at, replaced_at):
        return describe_ended_life(POLYMER_PART, installed_at, replaced_at) | {
            "id": uuid4(),
            "site_id": site.site_id,
            "roller_id": roller.id,
            "logged_by_id": site.users["technician"].id,
            "logged_at": datetime.now(UTC),
            "received_at": datetime.now(UTC),
            "revision": 1,
            "reason": "failed",
            "resolved_fault_ids": [],
            "replaced_at": replaced_at,
            "new_part_number": POLYMER_PART.part_number,
            "is_unknown_part": False,
            "has_conflict": False,
        }

    return simulate_site


def test_recovers_the_parameters_of_a_site_logged_for_only_180_days(planner, simulate_site):
    simulate_site(shape=1.1, scale=1364)
    part = get_part_life(planner, POLYMER_PART.part_number)
    assert part["shape"] == pytest.approx(1.1, rel=0.06)
    assert part["scaleDays"] == pytest.approx(1364, rel=0.06)
    assert part["b10DaysInterval"]["lower"] < 176.3 < part["b10DaysInterval"]["upper"]


def test_observed_curve_follows_the_true_survival(planner, simulate_site):
    simulate_site(shape=1.1, scale=1364)
    curve = get_part_life(planner, POLYMER_PART.part_number)["curve"]
    curve = [point for point in curve if point["ageDays"] <= 2920]
    expected = weibull_min.sf([point["ageDays"] for point in curve], 1.1, scale=1364)
    assert [point["observed"] for point in curve] == pytest.approx(expected, abs=0.04)


def test_forecasts_failures_from_the_running_ages(planner, simulate_site):
    ages = simulate_site(shape=2.5, scale=1500)
    part = get_part_life(planner, POLYMER_PART.part_number)
    life = weibull_min(part["shape"], scale=part["scaleDays"])
    expected = (1 - life.sf([age + 90 for age in ages]) / life.sf(ages)).sum()
    assert part["expectedFailureCount"] == pytest.approx(expected)


@pytest.mark.parametrize(
    ("shape", "scale", "expected"),
    [(0.7, 1500, ("early_life", True)), (2.5, 1500, ("wear_out", False))],
)
def test_classifies_the_fit(planner, simulate_site, shape, scale, expected):
    simulate_site(shape, scale)
    part = get_part_life(planner, POLYMER_PART.part_number)
    assert (part["failurePattern"], part["isShortLived"]) == expected


@pytest.mark.parametrize(("failure_count", "expected"), [(4, "too_few_failures"), (5, "fitted")])
def test_needs_five_failures(planner, failure_count, expected):
    for index, roller_key in enumerate(DATED_ROLLER_KEYS[:failure_count]):
        replace_roller(planner, roller_key, age_days=20 + 30 * index)
    part = get_part_life(planner)
    assert (part["status"], part["b10Days"] is None) == (expected, expected != "fitted")


def test_identical_failure_ages_give_no_fit(planner):
    for roller_key in DATED_ROLLER_KEYS:
        replace_roller(planner, roller_key)
    part = get_part_life(planner)
    assert (part["status"], part["shape"], part["curve"]) == ("undetermined", None, [])


def test_scales_the_forecast_to_undated_rollers(planner):
    for index, roller_key in enumerate(DATED_ROLLER_KEYS):
        replace_roller(planner, roller_key, age_days=20 + 30 * index)
    part = get_part_life(planner)
    assert part["expectedUndatedFailureCount"] == pytest.approx(part["expectedFailureCount"] / 2)


def test_running_rollers_are_censored_and_undated_ones_left_out(planner):
    part = get_part_life(planner)
    assert (part["failureCount"], part["censoredCount"], part["undatedCount"]) == (0, 6, 3)


def test_preventive_replacement_is_censored(planner):
    replace_roller(planner, reason="preventive")
    part = get_part_life(planner)
    assert (part["failureCount"], part["censoredCount"]) == (0, 7)


def test_failure_counts_against_the_part_removed(planner):
    replace_roller(planner, newPartNumber="UNLISTED-1")
    counts = [get_part_life(planner, part)["failureCount"] for part in (PART_NUMBER, "UNLISTED-1")]
    assert counts == [1, 0]


def test_leaves_out_a_life_with_an_unknown_install_date(planner):
    replace_roller(planner, "C-0003 left")
    assert get_part_life(planner)["failureCount"] == 0


def test_leaves_out_conflicting_and_voided_replacements(planner, mark_voided):
    mark_voided(replace_roller(planner))
    log_replacement(planner, "C-0002 left", previousInstalledAt=get_past_date(299))
    assert get_part_life(planner)["failureCount"] == 0


@pytest.mark.parametrize(("age_days", "expected_ages"), [(200, [100]), (201, [])])
def test_leaves_out_lives_that_ended_before_observation(
    planner, load_ages, age_days, expected_ages
):
    replace_roller(planner, age_days=age_days)
    assert load_ages().failure_ages == expected_ages


def test_lives_enter_at_their_age_when_observation_began(planner, load_ages):
    replace_roller(planner, age_days=50)
    ages = load_ages()
    assert (ages.entry_ages, sorted(ages.running_ages)) == ([100] * 6, [50] + [300] * 5)


@pytest.mark.parametrize(("age_days", "expected_ages"), [(40, [260]), (201, [])])
def test_archived_roller_is_censored_on_that_day(update_roller, load_ages, age_days, expected_ages):
    # This is the previous day in UTC.
    update_roller(ROLLER_KEY, archived_at=f"{get_past_date(age_days)}T00:30+08:00")
    ages = load_ages()
    assert (ages.archived_ages, len(ages.running_ages)) == (expected_ages, 5)


def test_failure_rows_match_the_failure_count(planner):
    replace_roller(planner, age_days=250)
    replace_roller(planner, age_days=10)
    replace_roller(planner, reason="preventive")
    params = {"outcome": "failure", "partNumber": PART_NUMBER, "from": get_past_date(200)}
    rows = read_dashboard(planner, "idler-health/replacements", **params)
    assert rows["totalCount"] == get_part_life(planner)["failureCount"] == 1
