from uuid import uuid4

import pytest

from beltround.inspection_templates.service import publish_version
from dev.checklists import DAILY
from tests.support.administration import change_template
from tests.support.api import assert_problem
from tests.support.records import (
    build_answer,
    build_answers,
    post_inspection,
    submit_inspection,
    upload_photo,
)

INVALID_FIELDS = {
    "id is not a UUID": {"id": "1"},
    "non-numeric templateId": {"templateId": "abc"},
    "huge templateId": {"templateId": "9" * 30},
    "huge templateVersion": {"templateVersion": 2**31},
    "year 1": {"startedAt": "0001-01-01T00:00:00+10:00"},
    "year 9999": {"submittedAt": "9999-12-31T23:59:59-10:00"},
    "no UTC offset": {"submittedAt": "2026-01-08T00:00:00"},
    "NaN latitude": {"lat": float("nan")},
    "infinite longitude": {"lng": float("inf")},
    "latitude out of range": {"lat": 90.1},
    "NUL in comment": {"answers": build_answers(comment="a\x00b")},
    "lone surrogate in comment": {"answers": build_answers(comment="a\ud83d")},
    "1,001-character comment": {"answers": build_answers(comment="x" * 1001)},
    "six photos": {"answers": build_answers(photoIds=[str(uuid4()) for _ in range(6)])},
    "201 answers": {"answers": [build_answer("q1", "ok")] * 201},
}
INVALID_ANSWERS = {
    "unknown question": [*build_answers(), build_answer("q9", "ok")],
    "NUL in question id": [*build_answers(), build_answer("q\x00", None)],
    "repeated question": [*build_answers(), build_answer("q1", "critical")],
    "choice of another question": build_answers(choiceId="q2-critical"),
    "empty choice id": build_answers(choiceId=""),
    "lone surrogate in choice id": build_answers(choiceId="\ud83d"),
}


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_rejects_invalid_field_and_stores_nothing(technician, fields):
    assert_problem(post_inspection(technician, **fields), 422, "invalid_input")
    assert technician.list_items("/me/inspections") == []


@pytest.mark.parametrize("answers", INVALID_ANSWERS.values(), ids=INVALID_ANSWERS)
def test_rejects_answers_that_do_not_match_the_template(technician, answers):
    assert_problem(post_inspection(technician, answers), 422, "invalid_answer")


def test_accepts_a_1000_character_comment(technician):
    assert post_inspection(technician, build_answers(comment="é" * 1000)).status_code == 201


def test_long_comment_error_names_the_field_and_limit(technician):
    detail = post_inspection(technician, build_answers(comment="x" * 1001)).json()["detail"]
    assert "comment" in detail
    assert "1000" in detail


@pytest.mark.parametrize(
    "answers", [[build_answer("q1", "ok")], build_answers("ok", None)], ids=["absent", "no choice"]
)
def test_rejects_an_unanswered_required_question(technician, answers):
    problem = assert_problem(post_inspection(technician, answers), 422, "answer_required")
    assert problem["detail"] == "Question 2 needs an answer: “Are all nip guards in place?”"


def test_keeps_a_comment_without_a_choice_on_an_optional_question(technician):
    answer = build_answer("q3", None, comment="Daylight, not checked")
    assert submit_inspection(technician, [*build_answers(), answer])["answers"][2] == answer


def test_rejects_photos_on_a_question_that_takes_none(technician, site, database):
    questions = [question.model_copy(update={"allow_photo": False}) for question in DAILY.questions]
    change_template(database, site, publish_version, DAILY.name, questions)
    answers = build_answers(photoIds=[upload_photo(technician)])
    assert_problem(post_inspection(technician, answers, templateVersion=2), 422, "invalid_answer")


def test_rejects_an_unpublished_version(technician):
    assert_problem(post_inspection(technician, templateVersion=2), 404, "not_found")


def test_rejects_a_conveyor_id_that_differs_from_the_template(technician, other_site):
    response = post_inspection(technician, conveyorId=str(other_site.conveyor_id))
    assert_problem(response, 422, "conveyor_mismatch")
