import pytest
from sqlalchemy import func, update

from beltround.events.models import EventModel
from tests.support.analytics import read_dashboard
from tests.support.idlers import get_past_date, log_fault
from tests.support.records import create_event, submit_inspection


@pytest.fixture
def update_event(run_sql):
    def update_event(event, **values):
        run_sql(update(EventModel).where(EventModel.id == int(event["id"])).values(values))

    return update_event


def test_site_without_records_says_so(planner):
    assert not read_dashboard(planner, "overview")["hasRecords"]


def test_one_fault_is_a_record(planner):
    log_fault(planner, severity="minor")
    assert read_dashboard(planner, "overview")["hasRecords"]


def test_counts_acknowledged_events_but_not_closed_ones(planner):
    create_event(planner, "critical")
    planner.post(f"/events/{create_event(planner)['id']}/acknowledge")
    planner.post(f"/events/{create_event(planner)['id']}/close", {"note": "Done"})
    assert read_dashboard(planner, "overview")["openEvents"] == {"critical": 1, "corrective": 1}


@pytest.mark.parametrize(
    ("age_days", "local_time", "expected_counts"),
    [
        (0, "00:00", [1, 0, 0, 0]),
        (1, "23:59", [0, 1, 0, 0]),
        (7, "00:00", [0, 1, 0, 0]),
        (8, "23:59", [0, 0, 1, 0]),
        (30, "00:00", [0, 0, 1, 0]),
        (31, "23:59", [0, 0, 0, 1]),
    ],
)
def test_ages_events_by_the_site_calendar(
    planner, update_event, age_days, local_time, expected_counts
):
    update_event(create_event(planner), created_at=f"{get_past_date(age_days)}T{local_time}+08:00")
    bands = read_dashboard(planner, "overview")["eventAgeBands"]
    assert [band["corrective"] for band in bands] == expected_counts


def test_lists_only_unclosed_critical_events_that_were_not_delivered(planner, update_event):
    undelivered = create_event(planner, "critical")
    update_event(create_event(planner, "critical"), notified_at=func.now())
    planner.post(f"/events/{create_event(planner, 'critical')['id']}/close", {"note": "Done"})
    create_event(planner, "corrective")
    overview = read_dashboard(planner, "overview")
    assert [event["id"] for event in overview["undeliveredAlerts"]] == [undelivered["id"]]


def test_lists_the_six_newest_inspections(planner):
    ids = [submit_inspection(planner)["id"] for _ in range(7)]
    inspections = read_dashboard(planner, "overview")["recentInspections"]
    assert [inspection["id"] for inspection in inspections] == ids[:0:-1]


def test_conveyor_without_idlers_has_no_fault_count(admin, site):
    admin.post(f"/sites/{site.site_id}/conveyors", {"code": "CV-900", "name": "Reclaim"})
    log_fault(admin)
    mapped, unmapped = read_dashboard(admin, "overview")["conveyors"]
    assert (mapped["openFaults"]["needsRepair"], unmapped["openFaults"]) == (1, None)
