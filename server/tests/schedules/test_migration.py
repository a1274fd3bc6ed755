"""Opens an inspection and its event that were stored before due dates and stations existed."""

import json
from types import SimpleNamespace

import pytest
from sqlalchemy import text

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role
from beltround.core.database import Database
from beltround.core.migrations import upgrade_schema
from beltround.inspections.service import get_inspection
from beltround.schedules.service import get_inspection_status
from dev.checklists import DAILY
from dev.databases import create_database_if_missing
from tests.support.environment import build_settings, reserve_database_url

INSPECTION_ID = "8d0c5f0e-3f43-4d2b-9a55-0c7f0f6f2a11"
ANSWER = {"questionId": "q1", "choiceId": "q1-corrective", "comment": "Worn", "photoIds": []}
PARAMETERS = {
    "id": INSPECTION_ID,
    "questions": json.dumps([question.model_dump(mode="json") for question in DAILY.questions]),
    "answers": json.dumps([ANSWER]),
}
INSERTS = """
    INSERT INTO sites (name, timezone) VALUES ('Pit', 'UTC');
    INSERT INTO users (name, email, role) VALUES ('Technician', 't@example.com', 'technician');
    INSERT INTO conveyors (site_id, code, name, revision) VALUES (1, 'CV-1', 'Feed', 1);
    INSERT INTO templates (site_id, conveyor_id, current_version, revision) VALUES (1, 1, 1, 1);
    INSERT INTO template_versions (template_id, version, name, questions)
    VALUES (1, 1, 'Daily', :questions);
    INSERT INTO inspections (id, site_id, conveyor_id, template_id, template_version,
        technician_id, started_at, submitted_at, received_at, answers, corrective_count,
        critical_count)
    VALUES (:id, 1, 1, 1, 1, 1, '2027-01-03', '2027-01-03', '2027-01-04', :answers, 1, 0);
    INSERT INTO events (site_id, conveyor_id, source_type, source_id, logged_by_id, logged_at,
        created_at, priority, title, photo_ids, question_id, question_text, choice_label)
    VALUES (1, 1, 'inspection_answer', :id, 1, '2027-01-03', '2027-01-04', 'corrective', 'Belt',
        '{}', 'q1', 'Belt?', 'Worn')
"""


@pytest.fixture(scope="module")
def session(tmp_path_factory):
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        database = Database(build_settings(database_url, tmp_path_factory.mktemp("media")))
        upgrade_schema(database.engine, "0003")
        with database.engine.begin() as connection:
            for statement in INSERTS.split(";"):
                connection.execute(text(statement), PARAMETERS)
        upgrade_schema(database.engine)
        with database.sessions.begin() as session:
            yield session
        database.engine.dispose()


def test_earlier_answers_open_without_a_station(session):
    user = AuthenticatedUser(1, Role.TECHNICIAN, frozenset({1}))
    answers = get_inspection(session, user, INSPECTION_ID).model_dump()["answers"]
    assert answers == [ANSWER | {"stationId": None, "station": None}]


def test_earlier_inspection_is_the_last_done(session):
    [template] = get_inspection_status(session, SimpleNamespace(id=1)).templates
    assert (template.last_done_at.day, template.interval_days) == (3, None)


def test_earlier_event_is_an_open_finding(session):
    [finding] = get_inspection_status(session, SimpleNamespace(id=1)).open_findings
    assert (finding.template_id, finding.question_section) == (1, DAILY.questions[0].section)
