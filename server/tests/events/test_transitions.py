import pytest

from tests.support.api import assert_problem, run_in_parallel
from tests.support.records import create_event


@pytest.fixture
def event_path(technician):
    return f"/events/{create_event(technician)['id']}"


def acknowledge_event(actor, event_path):
    return actor.post(f"{event_path}/acknowledge")


def close_event(actor, event_path, note="Repaired"):
    return actor.post(f"{event_path}/close", {"note": note})


def test_acknowledge_records_who_and_when(planner, event_path):
    event = acknowledge_event(planner, event_path).json()
    assert (event["status"], event["acknowledgedByName"]) == ("acknowledged", "Test Planner")
    assert event["acknowledgedAt"] is not None


def test_closes_straight_from_open(admin, event_path):
    event = close_event(admin, event_path, " Belt retrained ").json()
    assert (event["status"], event["closedByName"]) == ("closed", "Test Admin")
    assert (event["closedNote"], event["acknowledgedAt"]) == ("Belt retrained", None)


def test_close_keeps_the_acknowledgement(planner, second_planner, event_path):
    acknowledge_event(planner, event_path)
    event = close_event(second_planner, event_path).json()
    assert (event["acknowledgedByName"], event["closedByName"]) == (
        "Test Planner",
        "Second Planner",
    )


def test_second_acknowledge_changes_nothing(planner, second_planner, event_path):
    event = acknowledge_event(planner, event_path).json()
    assert acknowledge_event(second_planner, event_path).json() == event


def test_second_close_keeps_the_first_actor_and_note(planner, second_planner, event_path):
    event = close_event(planner, event_path).json()
    assert close_event(second_planner, event_path, "Another note").json() == event


def test_parallel_closes_agree_on_one_actor(planner, second_planner, event_path):
    first, second = run_in_parallel(
        lambda: close_event(planner, event_path, "First"),
        lambda: close_event(second_planner, event_path, "Second"),
    )
    assert first.json() == second.json() == planner.get(event_path).json()


def test_acknowledging_a_closed_event_is_409_naming_who_closed_it(
    planner, second_planner, event_path
):
    close_event(planner, event_path)
    problem = assert_problem(acknowledge_event(second_planner, event_path), 409, "event_closed")
    assert problem["detail"] == "Test Planner has already closed this event."


@pytest.mark.parametrize("note", [None, "  ", "x" * 1001, "a\x00", "\ud83d"], ids=ascii)
def test_invalid_note_leaves_the_event_open(planner, event_path, note):
    assert_problem(close_event(planner, event_path, note), 422, "invalid_input")
    assert planner.get(event_path).json()["status"] == "open"


@pytest.mark.parametrize("change_event", [acknowledge_event, close_event])
def test_technician_cannot_change_their_own_event(technician, event_path, change_event):
    assert_problem(change_event(technician, event_path), 403, "forbidden")


@pytest.mark.parametrize("change_event", [acknowledge_event, close_event])
def test_planner_of_another_site_gets_404(other_planner, event_path, change_event):
    assert_problem(change_event(other_planner, event_path), 404, "not_found")
