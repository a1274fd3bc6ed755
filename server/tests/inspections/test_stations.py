import pytest

from beltround.idlers.models import IdlerStationModel
from tests.support.api import assert_problem, read_json
from tests.support.idlers import get_roller, set_archived
from tests.support.records import build_answers, create_event, post_inspection, submit_inspection


@pytest.fixture
def station_id(technician):
    return get_roller(technician)["stationId"]


def test_event_names_the_station(technician, station_id):
    assert create_event(technician, stationId=station_id)["station"]["code"] == "C-0001"


def test_detail_names_the_station_of_each_answer(technician, station_id):
    inspection = submit_inspection(technician, build_answers("critical", stationId=station_id))
    first, second = read_json(technician.get(f"/inspections/{inspection['id']}"))["answers"]
    assert (first["stationId"], first["station"]["code"]) == (station_id, "C-0001")
    assert second["station"] is None


def test_accepts_an_archived_station(technician, station_id, site, database):
    set_archived(database, site, IdlerStationModel, station_id)
    assert create_event(technician, stationId=station_id)["station"]["id"] == station_id


def test_rejects_a_station_of_another_conveyor(technician, other_planner):
    answers = build_answers("corrective", stationId=get_roller(other_planner)["stationId"])
    problem = assert_problem(post_inspection(technician, answers), 422, "invalid_answer")
    assert problem["detail"] == "The station in question 1 is not on this conveyor."


def test_rejects_an_unknown_station(technician):
    answers = build_answers("corrective", stationId=str(2**62))
    assert_problem(post_inspection(technician, answers), 422, "invalid_answer")


def test_rejects_a_station_on_an_ok_answer(technician, station_id):
    answers = build_answers("ok", stationId=station_id)
    assert_problem(post_inspection(technician, answers), 422, "invalid_answer")


def test_accepts_answers_without_the_station_field(technician):
    answers = [{"questionId": key, "choiceId": f"{key}-critical"} for key in ("q1", "q2")]
    assert submit_inspection(technician, answers)["answers"][0]["stationId"] is None
