from uuid import uuid4

import pytest

from tests.support.api import assert_problem, run_in_parallel
from tests.support.idlers import (
    PART_NUMBER,
    build_clearance,
    build_fault,
    get_roller,
    list_history,
    log_clearance,
    log_fault,
)
from tests.support.records import upload_photo


@pytest.mark.parametrize(
    ("severity", "expected_priorities"),
    [("minor", []), ("needs_repair", ["corrective"]), ("critical", ["critical"])],
)
def test_severity_decides_the_event(technician, planner, severity, expected_priorities):
    log_fault(technician, severity=severity)
    assert [event["priority"] for event in planner.list_items("/events")] == expected_priorities


def test_minor_fault_makes_the_roller_faulty(technician):
    log_fault(technician, severity="minor")
    assert get_roller(technician)["status"] == "faulty"


def test_event_names_the_station_and_roller(technician):
    fault = log_fault(technician, comment="Hot")
    [event] = technician.list_items("/me/events")
    assert (event["title"], event["comment"]) == ("Centre roller seized", "Hot")
    assert (event["station"]["code"], event["station"]["chainage"]) == ("C-0001", 1.2)
    assert event["fault"] == {
        "id": fault["id"],
        "rollerId": fault["rollerId"],
        "slot": "centre",
        "partNumber": PART_NUMBER,
        "type": "seized",
        "severity": "needs_repair",
        "isOpen": True,
    }


def test_ten_parallel_posts_raise_one_event_with_one_set_of_alerts(technician, planner, site):
    body = build_fault(site, severity="critical")
    run_in_parallel(*[lambda: technician.post("/faults", body)] * 10)
    [event] = planner.list_items("/events")
    assert (event["alert"]["recipientCount"], event["alert"]["deliveryCount"]) == (4, 8)


def test_attached_photo_is_readable_by_the_site(technician, second_technician):
    photo_id = upload_photo(technician)
    log_fault(technician, photoIds=[photo_id])
    assert second_technician.get(f"/photos/{photo_id}").status_code == 200


def test_missing_photo_stores_nothing(technician, site):
    response = technician.post("/faults", build_fault(site, photoIds=[str(uuid4())]))
    assert_problem(response, 422, "photo_missing")
    assert (list_history(technician), get_roller(technician)["status"]) == ([], "ok")


@pytest.mark.parametrize(
    "fields", [{"type": "melted"}, {"severity": None}, {"comment": "x" * 1001}, {"comment": "\0"}]
)
def test_rejects_invalid_fields(technician, site, fields):
    assert_problem(technician.post("/faults", build_fault(site, **fields)), 422, "invalid_input")


def test_closing_the_event_leaves_the_roller_faulty(technician, planner):
    log_fault(technician)
    [event] = planner.list_items("/events")
    planner.post(f"/events/{event['id']}/close", {"note": "Scheduled"})
    assert get_roller(technician)["status"] == "faulty"


def test_clearance_resolves_the_fault_and_closes_its_event(technician, second_technician, planner):
    log_clearance(second_technician, faultId=log_fault(technician)["id"])
    [event] = planner.list_items("/events", status="closed")
    assert event["closedNote"] == "Fault cleared: Freed it"
    assert event["closedByName"] == "Second Technician"
    assert get_roller(technician)["status"] == "ok"


def test_clearance_leaves_other_faults_open(technician):
    log_fault(technician, type="noisy")
    log_clearance(technician, faultId=log_fault(technician)["id"])
    assert get_roller(technician)["status"] == "faulty"


def test_clearance_keeps_the_note_of_an_event_that_was_already_closed(technician, planner):
    fault = log_fault(technician)
    [event] = planner.list_items("/events")
    planner.post(f"/events/{event['id']}/close", {"note": "Scheduled"})
    log_clearance(technician, faultId=fault["id"])
    assert planner.get(f"/events/{event['id']}").json()["closedNote"] == "Scheduled"


def test_clearance_drops_a_link_to_a_fault_that_the_server_lacks(technician):
    assert log_clearance(technician)["faultId"] is None


def test_clearance_takes_its_roller_from_the_fault(technician):
    fault = log_fault(technician)
    clearance = log_clearance(technician, faultId=fault["id"], rollerId=None)
    assert clearance["rollerId"] == fault["rollerId"]


def test_clearance_cannot_reach_a_fault_of_another_site(technician, other_planner):
    log_clearance(other_planner, faultId=log_fault(technician)["id"])
    assert get_roller(technician)["status"] == "faulty"


def test_clearance_needs_a_note(technician, site):
    response = technician.post("/fault-clearances", build_clearance(site, note=" "))
    assert_problem(response, 422, "invalid_input")
