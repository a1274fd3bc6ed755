from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from beltround.inspection_templates import service as template_service
from beltround.inspection_templates.models import TemplateModel
from dev.checklists import WEEKLY
from tests.support.administration import archive_conveyor, change_template, delete_memberships
from tests.support.api import assert_problem, run_in_parallel, sign_in_as
from tests.support.records import (
    build_answer,
    build_answers,
    build_inspection,
    post_inspection,
    submit_inspection,
)


def test_returns_201_with_the_stored_record(technician, site):
    body = build_inspection(site, build_answers(comment="Tracking true 👍\n'; --"))
    response = technician.post("/inspections", body)
    inspection = response.json()
    assert response.status_code == 201
    assert inspection == body | {
        "siteId": str(site.site_id),
        "technicianId": str(technician.user.id),
        "status": "synced",
        "receivedAt": inspection["receivedAt"],
    }


@pytest.mark.parametrize("user_key", ["technician", "planner", "admin"])
def test_every_role_can_inspect(client, site, user_key):
    assert post_inspection(sign_in_as(client, site, user_key)).status_code == 201


def test_author_comes_from_the_token(technician, planner):
    inspection = submit_inspection(technician, technicianId=str(planner.user.id), status="draft")
    assert (inspection["technicianId"], inspection["status"]) == (str(technician.user.id), "synced")


def test_accepts_a_record_without_coordinates(technician):
    assert submit_inspection(technician, lat=None, lng=None)["lat"] is None


@pytest.mark.parametrize(
    "submitted_at", ["1970-01-01T00:00:00Z", "2026-01-07T23:00:00Z", "2099-01-01T00:00:00+23:00"]
)
def test_accepts_a_wrong_phone_clock_and_stores_its_own_time(technician, submitted_at):
    request_time = datetime.now(UTC)
    inspection = submit_inspection(technician, submittedAt=submitted_at)
    assert request_time <= datetime.fromisoformat(inspection["receivedAt"]) <= datetime.now(UTC)


def test_accepts_a_record_for_an_archived_conveyor(technician, site, run_sql):
    run_sql(archive_conveyor(site))
    assert post_inspection(technician).status_code == 201


def test_duplicate_id_returns_200_with_the_first_record(technician):
    inspection = submit_inspection(technician)
    response = post_inspection(technician, build_answers("critical"), id=inspection["id"])
    assert (response.status_code, response.json()) == (200, inspection)


def test_ten_parallel_posts_store_one_record_and_one_set_of_alerts(technician, site):
    body = build_inspection(site, build_answers("ok", "critical"))
    responses = run_in_parallel(*[lambda: technician.post("/inspections", body)] * 10)
    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]
    assert len(technician.list_items("/me/inspections")) == 1
    [event] = technician.list_items("/me/events")
    assert event["alert"]["deliveryCount"] == 8


def test_resend_with_a_new_token_is_a_duplicate(client, technician, site):
    inspection = submit_inspection(technician)
    assert (
        sign_in_as(client, site, "technician").post("/inspections", inspection).status_code == 200
    )


def test_resend_is_accepted_after_the_template_was_retired(technician, site, database):
    inspection = submit_inspection(technician)
    change_template(database, site, template_service.retire_template)
    assert technician.post("/inspections", inspection).status_code == 200


def test_resend_is_accepted_after_site_access_was_removed(technician, run_sql):
    inspection = submit_inspection(technician)
    run_sql(delete_memberships(technician.user))
    assert technician.post("/inspections", inspection).status_code == 200


def test_id_of_another_author_is_409(technician, second_technician):
    response = second_technician.post("/inspections", submit_inspection(technician))
    assert_problem(response, 409, "id_conflict")


def test_removed_site_access_is_rejected_with_the_reason(technician, run_sql):
    run_sql(delete_memberships(technician.user))
    problem = assert_problem(post_inspection(technician), 404, "not_found")
    assert "no longer have access" in problem["detail"]


def test_template_of_another_site_is_404(technician, other_site):
    assert_problem(technician.post("/inspections", build_inspection(other_site)), 404, "not_found")


def test_retired_template_is_rejected_with_the_day_in_the_site_timezone(technician, site, run_sql):
    statement = update(TemplateModel).where(TemplateModel.id == site.template_id)
    run_sql(statement.values(retired_at=datetime(2026, 1, 7, 17, tzinfo=UTC)))
    problem = assert_problem(post_inspection(technician), 422, "template_retired")
    assert problem["detail"] == "This template was retired on 8 Jan."


def test_rejected_id_is_accepted_once_the_template_is_restored(technician, site, database):
    body = build_inspection(site)
    change_template(database, site, template_service.retire_template)
    assert technician.post("/inspections", body).status_code == 422
    change_template(database, site, template_service.restore_template)
    assert technician.post("/inspections", body).status_code == 201


def test_accepts_22_answers(client, create_site):
    technician = sign_in_as(client, create_site(WEEKLY), "technician")
    answers = [build_answer(question.id, "ok") for question in WEEKLY.questions]
    assert len(submit_inspection(technician, answers)["answers"]) == 22


def test_failure_while_scheduling_alerts_stores_nothing(technician, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("scheduling failed")

    monkeypatch.setattr("beltround.events.creation.schedule_alerts", raise_error)
    with pytest.raises(RuntimeError, match="scheduling failed"):
        post_inspection(technician, build_answers("critical"))
    assert technician.list_items("/me/inspections") == technician.list_items("/me/events") == []
