from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import update

from beltround.events.models import EventModel
from tests.support.api import assert_problem
from tests.support.records import build_answers, create_event, submit_inspection


@pytest.fixture
def event_ids(technician, planner):
    """Oldest first: closed critical, acknowledged corrective, open corrective, open critical."""
    priorities = ["critical", "corrective", "corrective", "critical"]
    event_ids = [create_event(technician, priority)["id"] for priority in priorities]
    planner.post(f"/events/{event_ids[0]}/close", {"note": "Repaired"})
    planner.post(f"/events/{event_ids[1]}/acknowledge")
    return event_ids


@pytest.mark.parametrize(
    ("params", "expected_indexes"),
    [
        ({}, [3, 2, 1, 0]),
        ({"status": "open"}, [3, 2]),
        ({"status": ["open", "acknowledged"]}, [3, 2, 1]),
        ({"priority": "critical"}, [3, 0]),
        ({"status": "closed", "priority": "corrective"}, []),
    ],
)
def test_filters_and_lists_newest_first(planner, event_ids, params, expected_indexes):
    events = planner.list_items("/events", **params)
    assert [event["id"] for event in events] == [event_ids[index] for index in expected_indexes]


def test_pages_events_of_one_record_without_gaps(technician, planner):
    for _ in range(2):
        submit_inspection(technician, build_answers("corrective", "critical"))
    pages = planner.list_pages("/events", limit=1)
    assert pages == [[event] for event in planner.list_items("/events")]
    assert len(pages) == 4


def test_unfiltered_list_omits_other_sites(event_ids, other_planner):
    assert other_planner.list_items("/events") == []


@pytest.mark.parametrize("path", ["/events", "/events/counts"])
def test_technician_cannot_list_the_events_of_a_site(technician, site, path):
    assert_problem(technician.get(path, siteId=site.site_id), 403, "forbidden")


def test_technician_lists_only_their_own_events(technician, second_technician):
    event = create_event(technician)
    create_event(second_technician)
    assert technician.list_items("/me/events") == [event]


def test_author_planner_and_admin_read_the_same_event(technician, planner, admin):
    event = create_event(technician)
    for reader in (technician, planner, admin):
        assert reader.get(f"/events/{event['id']}").json() == event


def test_event_is_404_for_another_technician(technician, second_technician):
    response = second_technician.get(f"/events/{create_event(technician)['id']}")
    assert_problem(response, 404, "not_found")


def test_event_is_404_for_a_planner_of_another_site(technician, other_planner):
    assert_problem(other_planner.get(f"/events/{create_event(technician)['id']}"), 404, "not_found")


def test_counts_unclosed_events_by_priority(planner, site, event_ids):
    counts = planner.get("/events/counts", siteId=site.site_id).json()
    assert counts == {"critical": 1, "corrective": 2, "closedToday": 1}


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(0, 1), (-1, 0)])
def test_closed_today_starts_at_midnight_in_the_site_timezone(
    planner, site, event_ids, run_sql, offset_seconds, expected_count
):
    midnight = datetime.now(ZoneInfo("Australia/Perth")).replace(
        hour=0, minute=0, second=0, microsecond=0
    )
    statement = update(EventModel).where(EventModel.id == int(event_ids[0]))
    run_sql(statement.values(closed_at=midnight + timedelta(seconds=offset_seconds)))
    assert (
        planner.get("/events/counts", siteId=site.site_id).json()["closedToday"] == expected_count
    )
