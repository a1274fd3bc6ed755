from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from beltround.events.models import EventModel
from tests.support.api import assert_problem
from tests.support.csv_files import read_csv_rows
from tests.support.idlers import log_fault
from tests.support.records import create_event


@pytest.fixture
def path(site):
    return f"/sites/{site.site_id}/events"


@pytest.fixture
def event_ids(technician):
    priorities = ["corrective", "critical", "corrective"]
    return [create_event(technician, priority)["id"] for priority in priorities]


def list_ids(reader, path, **params):
    return [event["id"] for page in reader.list_pages(path, **params) for event in page]


def test_total_count_covers_all_pages_of_the_filter(planner, path, event_ids):
    assert planner.get(path, priority="corrective", limit=1).json()["totalCount"] == 2


@pytest.mark.parametrize("direction", ["asc", "desc"])
@pytest.mark.parametrize("sort", ["raised", "priority", "status", "title", "conveyor"])
def test_pages_keep_the_order_of_the_whole_list(planner, path, event_ids, sort, direction):
    whole_list = list_ids(planner, path, sort=sort, direction=direction)
    assert sorted(whole_list) == sorted(event_ids)
    assert list_ids(planner, path, sort=sort, direction=direction, limit=1) == whole_list


def test_priority_sort_puts_critical_first_then_newest(planner, path, event_ids):
    assert list_ids(planner, path, sort="priority") == [event_ids[index] for index in (1, 2, 0)]


def test_cursor_of_another_sort_is_refused(planner, path, event_ids):
    cursor = planner.get(path, limit=1).json()["nextCursor"]
    assert_problem(planner.get(path, sort="title", cursor=cursor), 422, "invalid_cursor")


def test_search_needs_every_word_in_any_field(planner, technician, path, event_ids):
    event = create_event(technician, comment="Near the tail")
    assert list_ids(planner, path, search="TAIL cv-101 technician") == [event["id"]]


def test_search_takes_wildcards_literally(planner, path, event_ids):
    assert list_ids(planner, path, search="%") == []


def test_search_rejects_a_null_character(planner, path):
    assert_problem(planner.get(path, search="\x00"), 422, "invalid_input")


def test_days_are_those_of_the_site_timezone(planner, path, event_ids, run_sql):
    # 00:30 on 9 January in Perth.
    created_at = datetime(2026, 1, 8, 16, 30, tzinfo=UTC)
    run_sql(update(EventModel).filter_by(id=int(event_ids[0])).values(created_at=created_at))
    assert list_ids(planner, path, **{"from": "2026-01-09", "to": "2026-01-09"}) == event_ids[:1]
    assert list_ids(planner, path, to="2026-01-08") == []


def test_accepts_the_widest_dates(planner, path, event_ids):
    assert len(list_ids(planner, path, **{"from": "0001-01-01", "to": "9999-12-31"})) == 3


def test_export_follows_the_filters(planner, path, event_ids):
    rows = read_csv_rows(planner.get(f"{path}/export", priority="critical"))
    assert [(row["Event"], row["Priority"]) for row in rows] == [(event_ids[1], "Critical")]


def test_export_locates_a_fault_found_by_its_station(planner, technician, path, event_ids):
    log_fault(technician, "C-0001 centre")
    [row] = read_csv_rows(planner.get(f"{path}/export", search="c-0001"))
    assert (row["Station"], row["Position"], row["Slot"]) == ("C-0001", "Carry", "Centre")


def test_export_keeps_a_formula_as_text(planner, technician, path):
    create_event(technician, comment='=SUM(1,2)\n"é"')
    assert read_csv_rows(planner.get(f"{path}/export"))[0]["Comment"] == '\'=SUM(1,2)\n"é"'


def test_bulk_close_keeps_the_note_of_an_event_that_was_closed(planner, path, event_ids):
    planner.post(f"/events/{event_ids[0]}/close", {"note": "First"})
    result = planner.post("/events/bulk-close", {"eventIds": event_ids, "note": "Bulk"}).json()
    assert result == {"closedCount": 2, "alreadyClosedCount": 1}
    assert [event["closedNote"] for event in planner.list_items(path)] == ["Bulk", "Bulk", "First"]


def test_bulk_close_with_an_event_of_another_site_closes_none(
    planner, other_planner, path, event_ids
):
    body = {"eventIds": [*event_ids, create_event(other_planner)["id"]], "note": "Bulk"}
    assert_problem(planner.post("/events/bulk-close", body), 404, "not_found")
    assert list_ids(planner, path, status="closed") == []
