import pytest

from tests.support.api import assert_problem
from tests.support.idlers import (
    get_bundle,
    get_past_date,
    get_roller,
    log_clearance,
    log_fault,
    log_replacement,
)

OTHER_PART_NUMBER = "RI-159-380-6308"


def review(planner, log, action):
    return planner.post(f"/replacements/{log['id']}/{action}")


def list_conflicts(planner):
    return planner.list_items(f"/sites/{planner.site.site_id}/replacement-conflicts")


def get_event(planner):
    return planner.list_items("/events")[0]


def replace_for_fault(technician, fault):
    return log_replacement(technician, reason="fault", faultId=fault["id"])


@pytest.fixture
def first_log(technician):
    return log_replacement(technician, replacedAt=get_past_date(10))


@pytest.fixture
def conflict(first_log, second_technician):
    return log_replacement(second_technician, newPartNumber=OTHER_PART_NUMBER)


def test_lists_a_conflict_with_its_roller(planner, conflict):
    [item] = list_conflicts(planner)
    assert (item["stationCode"], item["replacement"]["id"]) == ("C-0001", conflict["id"])


def test_confirming_ends_the_life_of_the_present_part(planner, conflict):
    log = review(planner, conflict, "confirm").json()
    assert (log["hasConflict"], log["serviceDays"]) == (False, 10)
    assert get_roller(planner)["partNumber"] == OTHER_PART_NUMBER


def test_confirming_twice_changes_nothing_more(planner, conflict):
    assert (
        review(planner, conflict, "confirm").json() == review(planner, conflict, "confirm").json()
    )


def test_cannot_confirm_a_date_before_the_present_install(planner, technician, first_log):
    conflict = log_replacement(technician, replacedAt=get_past_date(20))
    assert_problem(review(planner, conflict, "confirm"), 422, "date_before_install")


def test_voiding_a_conflict_leaves_the_roller_as_it_is(planner, conflict):
    roller = get_roller(planner)
    review(planner, conflict, "void")
    assert (get_roller(planner), list_conflicts(planner)) == (roller, [])


def test_cannot_confirm_a_voided_log(planner, conflict):
    review(planner, conflict, "void")
    assert_problem(review(planner, conflict, "confirm"), 409, "replacement_voided")


def test_voiding_the_latest_restores_the_part_the_date_and_the_status(planner, technician):
    roller = get_roller(planner)
    review(planner, log_replacement(technician, newPartNumber=OTHER_PART_NUMBER), "void")
    assert get_roller(planner) == roller


def test_cannot_void_an_earlier_replacement_of_the_same_day(planner, technician):
    earlier_log = log_replacement(technician)
    log_replacement(technician, previousInstalledAt=get_past_date(0))
    assert_problem(review(planner, earlier_log, "void"), 409, "replacement_not_latest")


def test_voiding_reopens_the_fault_and_its_event(planner, technician):
    review(planner, replace_for_fault(technician, log_fault(technician)), "void")
    assert (get_roller(planner)["status"], get_event(planner)["status"]) == ("faulty", "open")


def test_voiding_leaves_closed_an_event_that_a_planner_had_closed(planner, technician):
    fault = log_fault(technician)
    planner.post(f"/events/{get_event(planner)['id']}/close", {"note": "Work order raised"})
    review(planner, replace_for_fault(technician, fault), "void")
    assert get_event(planner)["closedNote"] == "Work order raised"


def test_voiding_leaves_resolved_a_fault_that_was_also_cleared(planner, technician):
    fault = log_fault(technician)
    log = replace_for_fault(technician, fault)
    log_clearance(technician, faultId=fault["id"])
    review(planner, log, "void")
    assert (get_roller(planner)["status"], get_event(planner)["status"]) == ("ok", "closed")


def test_voiding_reaches_the_incremental_bundle(planner, technician):
    log = replace_for_fault(technician, log_fault(technician))
    revision = get_bundle(planner)["revision"]
    review(planner, log, "void")
    bundle = get_bundle(planner, sinceRevision=revision)
    assert bundle["replacements"][0]["voidedAt"] is not None
    assert (bundle["faults"][0]["resolvedAt"], bundle["rollers"][0]["status"]) == (None, "faulty")
