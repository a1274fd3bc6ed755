import json
from datetime import date, datetime, timedelta

import pytest

from beltround.core.dates import get_site_date
from beltround.core.migrations import SERVER_DIRECTORY
from beltround.schedules.due_dates import Schedule, measure_punctuality

CASES = json.loads((SERVER_DIRECTORY.parent / "test" / "dueDateCases.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_due_date_and_state(case):
    def get_day(key):
        return case[key] and get_site_date(datetime.fromisoformat(case[key]), case["timezone"])

    schedule = Schedule(case["intervalDays"], get_day("scheduledAt"), get_day("lastDoneAt"))
    result = {"dueOn": schedule.due_on.isoformat(), "state": schedule.get_state(get_day("now"))}
    assert result == case["expected"]


def add_days(day_count):
    return date(2027, 1, 1) + timedelta(days=day_count)


@pytest.mark.parametrize(
    ("last_done", "done_days", "today", "expected"),
    [
        pytest.param(None, [7, 14], 21, (2, 0), id="on each due date"),
        pytest.param(None, [3, 3], 4, (1, 0), id="twice in a day counts once"),
        pytest.param(None, [9], 10, (0, 1), id="late is one miss"),
        pytest.param(None, [9, 16], 16, (1, 1), id="the interval restarts from a late one"),
        pytest.param(None, [], 22, (0, 3), id="one miss for each interval overdue"),
        pytest.param(-30, [], 4, (0, 0), id="misses before the period are left out"),
        pytest.param(-3, [5], 5, (0, 1), id="the first due date follows earlier work"),
    ],
)
def test_weekly_punctuality(last_done, done_days, today, expected):
    schedule = Schedule(7, add_days(0), last_done and add_days(last_done))
    days = map(add_days, done_days)
    assert measure_punctuality(schedule, days, add_days(0), add_days(today)) == expected
