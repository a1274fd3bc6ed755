"""Version 2 rewords question 2 and removes its critical choice."""

import pytest

from beltround.inspection_templates.service import publish_version
from dev.checklists import DAILY
from tests.support.administration import change_template
from tests.support.api import assert_problem
from tests.support.records import build_answers, post_inspection, submit_inspection

CRITICAL_ANSWERS = build_answers("ok", "critical")


@pytest.fixture(autouse=True)
def _publish_second_version(database, site):
    first, second, third = DAILY.questions
    reworded = second.model_copy(update={"text": "Guards fitted?", "choices": second.choices[:1]})
    change_template(database, site, publish_version, "Daily round", [first, reworded, third])


def test_first_version_draft_still_alerts(technician):
    submit_inspection(technician, CRITICAL_ANSWERS)
    [event] = technician.list_items("/me/events")
    assert event["alert"]["state"] == "pending"


def test_inspection_shows_the_wording_of_its_own_version(technician):
    inspection_id = submit_inspection(technician, CRITICAL_ANSWERS)["id"]
    detail = technician.get(f"/inspections/{inspection_id}").json()
    assert detail["templateName"] == "Daily walk"
    assert detail["questions"][1]["text"] == "Are all nip guards in place?"


def test_event_shows_the_wording_of_its_own_version(technician):
    submit_inspection(technician, CRITICAL_ANSWERS)
    [event] = technician.list_items("/me/events")
    assert event["inspection"]["templateName"] == "Daily walk"
    assert event["inspection"]["questionText"] == "Are all nip guards in place?"


def test_second_version_rejects_the_removed_choice(technician):
    response = post_inspection(technician, CRITICAL_ANSWERS, templateVersion=2)
    assert_problem(response, 422, "invalid_answer")
