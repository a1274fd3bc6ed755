from tests.support.api import read_json
from tests.support.idlers import get_roller, log_fault
from tests.support.records import create_event


def list_open_findings(reader):
    return read_json(reader.get(f"/sites/{reader.site.site_id}/inspection-status"))["openFindings"]


def test_technician_sees_another_authors_finding_without_its_details(technician, planner, site):
    event = create_event(planner, comment="Private")
    [finding] = list_open_findings(technician)
    assert finding == {
        "conveyorId": str(site.conveyor_id),
        "templateId": str(site.template_id),
        "questionId": "q1",
        "questionSection": event["title"].split(":")[0],
        "questionText": event["inspection"]["questionText"],
        "choiceLabel": event["inspection"]["choiceLabel"],
        "priority": "corrective",
        "stationCode": None,
        "stationPosition": None,
        "reportedAt": event["createdAt"],
        "reportCount": 1,
    }


def test_repeats_are_one_finding_dated_by_the_first(technician):
    first_event, _ = create_event(technician), create_event(technician)
    [finding] = list_open_findings(technician)
    assert (finding["reportedAt"], finding["reportCount"]) == (first_event["createdAt"], 2)


def test_each_station_is_a_finding_of_its_own(technician):
    create_event(technician)
    create_event(technician, stationId=get_roller(technician)["stationId"])
    assert [item["stationCode"] for item in list_open_findings(technician)] == [None, "C-0001"]


def test_acknowledged_finding_is_still_open(planner):
    planner.post(f"/events/{create_event(planner)['id']}/acknowledge")
    assert len(list_open_findings(planner)) == 1


def test_closed_finding_is_left_out(planner):
    planner.post(f"/events/{create_event(planner)['id']}/close", {"note": "Done"})
    assert list_open_findings(planner) == []


def test_roller_fault_is_left_out(technician):
    log_fault(technician)
    assert list_open_findings(technician) == []
