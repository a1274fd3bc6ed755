import json

import pytest

from beltround.core.migrations import SERVER_DIRECTORY
from tests.support.api import read_json
from tests.support.idlers import get_roller, log_fault
from tests.support.records import build_answers, create_event, submit_inspection
from tests.support.templates import build_content, build_edit, build_question

CASES = json.loads((SERVER_DIRECTORY.parent / "test" / "sameQuestionCases.json").read_text())


def list_repeats(planner, event):
    items = planner.list_items(f"/events/{event['id']}/repeats")
    return [(item["event"]["id"], item["isSameFinding"]) for item in items]


@pytest.fixture
def report(admin, site):
    """Publish a question, in a new template unless `template` is given, and raise its event."""

    def report(template=None, conveyor_id=site.conveyor_id, **question_fields):
        content = build_content(build_question(**question_fields))
        body = {"conveyorId": conveyor_id, "content": content}
        template = template or read_json(admin.post("/templates", body), 201)
        edit = build_edit(content, template["editCount"])
        template = read_json(admin.post(f"/templates/{template['id']}/versions", edit), 201)
        source = {"templateId": template["id"], "templateVersion": template["currentVersion"]}
        answers = [{"questionId": content["questions"][0]["id"], "choiceId": "c1"}]
        submit_inspection(admin, answers, conveyorId=conveyor_id, **source)
        return template, admin.list_items("/me/events", limit=1)[0]

    return report


def test_lists_the_other_events_of_the_question_oldest_first(technician, planner):
    first, second, third = (create_event(technician) for _ in range(3))
    submit_inspection(technician, build_answers("ok", "critical"))
    assert list_repeats(planner, second) == [(first["id"], True), (third["id"], True)]


def test_another_answer_or_station_is_not_the_same_finding(planner):
    event = create_event(planner)
    create_event(planner, "critical")
    create_event(planner, stationId=get_roller(planner)["stationId"])
    assert [is_same for _, is_same in list_repeats(planner, event)] == [False, False]


def test_closed_event_is_no_repeat(planner):
    first, second = create_event(planner), create_event(planner)
    planner.post(f"/events/{first['id']}/close", {"note": "Done"})
    assert list_repeats(planner, second) == []


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_matches_the_same_question(planner, report, case):
    template, _ = report()
    fields = {key: "other" for key in ("id", "text", "section") if case[key] == "other"}
    _, event = report(template if case["template"] == "same" else None, **fields)
    assert bool(list_repeats(planner, event)) is case["expected"]


def test_same_question_on_another_conveyor_is_no_repeat(admin, site, report):
    body = {"code": "CV-900", "name": "Reclaim"}
    conveyor = read_json(admin.post(f"/sites/{site.site_id}/conveyors", body), 201)
    report(conveyor_id=conveyor["id"])
    assert list_repeats(admin, report()[1]) == []


@pytest.mark.parametrize("path", ["/events", "/sites/{site.site_id}/events"])
def test_planners_lists_count_repeats(planner, site, path):
    create_event(planner)
    create_event(planner)
    log_fault(planner)
    events = planner.list_items(path.format(site=site))
    assert [event["repeatCount"] for event in events] == [0, 1, 1]


def test_technicians_list_does_not_count_repeats(technician, planner):
    create_event(planner)
    assert create_event(technician)["repeatCount"] == 0
