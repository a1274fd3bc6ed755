from beltround.inspection_templates.service import publish_version
from dev.checklists import DAILY
from tests.support.administration import change_template
from tests.support.records import (
    build_answer,
    build_answers,
    create_event,
    submit_inspection,
    upload_photo,
)


def test_ok_answers_raise_no_event(technician, planner):
    submit_inspection(technician)
    assert planner.list_items("/events") == []


def test_each_corrective_or_critical_answer_raises_one_event(technician, planner):
    submit_inspection(
        technician, [*build_answers("ok", "critical"), build_answer("q3", "corrective")]
    )
    assert sorted(
        (event["title"], event["priority"]) for event in planner.list_items("/events")
    ) == [
        ("Nip guards: Guard missing", "critical"),
        ("Walkway lighting: Lamps out", "corrective"),
    ]


def test_event_describes_its_answer(technician, planner, site):
    photo_id = upload_photo(technician)
    answers = build_answers("corrective", comment="Running left", photoIds=[photo_id])
    inspection = submit_inspection(technician, answers)
    [event] = planner.list_items("/events", siteId=site.site_id)
    assert event == {
        "id": event["id"],
        "siteId": str(site.site_id),
        "sourceType": "inspection_answer",
        "sourceId": inspection["id"],
        "priority": "corrective",
        "status": "open",
        "title": "Belt tracking: Drifting to one side",
        "createdAt": inspection["receivedAt"],
        "loggedAt": inspection["submittedAt"],
        "loggedByName": "Test Technician",
        "conveyorId": str(site.conveyor_id),
        "conveyorCode": "CV-101",
        "conveyorName": "Primary crusher discharge",
        "inspection": {
            "id": inspection["id"],
            "templateName": "Daily walk",
            "questionId": "q1",
            "questionText": "Is the belt tracking centrally?",
            "choiceLabel": "Drifting to one side",
        },
        "station": None,
        "fault": None,
        "comment": "Running left",
        "photoIds": [photo_id],
        "lat": inspection["lat"],
        "lng": inspection["lng"],
        "acknowledgedAt": None,
        "acknowledgedByName": None,
        "closedAt": None,
        "closedByName": None,
        "closedNote": None,
        "notifiedAt": None,
        "repeatCount": 0,
        "alert": {"state": "not_required", "recipientCount": 0, "sentCount": 0, "deliveryCount": 0},
    }


def test_title_uses_the_question_when_it_has_no_section(technician, planner, site, database):
    questions = [question.model_copy(update={"section": None}) for question in DAILY.questions]
    change_template(database, site, publish_version, DAILY.name, questions)
    submit_inspection(technician, build_answers("ok", "critical"), templateVersion=2)
    [event] = planner.list_items("/events")
    assert event["title"] == "Are all nip guards in place? Guard missing"


def test_critical_event_waits_to_alert_recipients_and_planners(technician):
    assert create_event(technician, "critical")["alert"] == {
        "state": "pending",
        "recipientCount": 4,
        "sentCount": 0,
        "deliveryCount": 8,
    }
