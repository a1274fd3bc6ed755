"""What faults, clearances and replacements have in common."""

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from beltround.idlers.models import RollerModel
from beltround.sites.lock_timeout import limit_lock_wait
from beltround.sites.service import lock_site
from tests.support.administration import archive_conveyor, delete_memberships
from tests.support.api import assert_problem, run_in_parallel
from tests.support.idlers import (
    ROLLER_KEY,
    build_clearance,
    build_fault,
    build_replacement,
    list_history,
    log_clearance,
    log_fault,
    log_replacement,
    set_archived,
)
from tests.support.locks import hold_site_lock, start_blocked_request

BUILDERS = {
    "/faults": build_fault,
    "/fault-clearances": build_clearance,
    "/replacements": build_replacement,
}


@pytest.fixture(params=BUILDERS)
def path(request):
    return request.param


@pytest.fixture
def body(path, site):
    return BUILDERS[path](site)


def test_returns_200_and_the_stored_log_for_a_duplicate_id(technician, path, body):
    first, second = technician.post(path, body), technician.post(path, body)
    assert (first.status_code, second.status_code) == (201, 200)
    assert second.json() == first.json()


def test_ten_parallel_posts_store_one_log(technician, path, body):
    responses = run_in_parallel(*[lambda: technician.post(path, body)] * 10)
    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]
    assert len(list_history(technician)) == 1


def test_accepts_a_resend_after_the_author_lost_the_site(technician, path, body, run_sql):
    technician.post(path, body)
    run_sql(delete_memberships(technician.user))
    assert technician.post(path, body).status_code == 200


def test_refuses_the_id_of_another_author(technician, second_technician, path, body):
    technician.post(path, body)
    assert_problem(second_technician.post(path, body), 409, "id_conflict")


def test_refuses_a_roller_of_another_site(other_planner, path, body):
    assert_problem(other_planner.post(path, body), 404, "not_found")


def test_takes_the_author_from_the_token(technician, planner, path, body):
    log = technician.post(path, body | {"loggedBy": str(planner.user.id)}).json()
    assert (log["loggedBy"], log["loggedByName"]) == (str(technician.user.id), "Test Technician")


def test_accepts_a_phone_clock_in_1970(technician, path, body):
    assert technician.post(path, body | {"loggedAt": "1970-01-01T00:00:00Z"}).status_code == 201


def test_accepts_an_archived_roller_and_conveyor(technician, site, path, body, database, run_sql):
    set_archived(database, site, RollerModel, body["rollerId"])
    run_sql(archive_conveyor(site))
    assert technician.post(path, body).status_code == 201


def test_answers_503_while_the_site_stays_locked(technician, site, path, body, database):
    with hold_site_lock(database, site):
        assert_problem(technician.post(path, body), 503, "site_busy")


def test_accepts_a_resend_after_a_lock_timeout(technician, site, path, body, database):
    with hold_site_lock(database, site):
        technician.post(path, body)
    assert technician.post(path, body).status_code == 201


def test_waits_for_a_lock_that_is_released_in_time(technician, site, path, body, database):
    with database.sessions() as session:
        lock_site(session, site.site_id)
        with start_blocked_request(session, lambda: technician.post(path, body)) as request:
            assert not request.done()
    assert request.result().status_code == 201


def test_logs_of_a_locked_site_release_the_pool_for_other_sites(
    technician, other_planner, site, database, settings
):
    def post_fault():
        return technician.post("/faults", build_fault(site))

    with hold_site_lock(database, site):
        *responses, other_site_response = run_in_parallel(
            *[post_fault] * settings.database_pool_size,
            lambda: other_planner.get("/me"),
        )
    assert {response.json()["code"] for response in responses} == {"site_busy"}
    assert other_site_response.status_code == 200


def test_lock_timeout_ends_with_its_transaction(database):
    with database.engine.connect() as connection:
        with Session(connection) as session, session.begin(), limit_lock_wait(session):
            assert session.scalar(text("SHOW lock_timeout")) == "3s"
        assert connection.scalar(text("SHOW lock_timeout")) == "0"


def test_history_pages_every_kind_newest_first(technician, second_technician, site):
    log_replacement(technician, loggedAt="2026-01-03T00:00:00Z")
    fault = log_fault(technician, loggedAt="2026-01-01T00:00:00Z")
    log_clearance(technician, faultId=fault["id"], loggedAt="2026-01-02T00:00:00Z")
    log_fault(technician, "C-0002 left")
    pages = second_technician.list_pages(f"/rollers/{site.roller_ids[ROLLER_KEY]}/history", limit=2)
    kinds = [[log["kind"] for log in page] for page in pages]
    assert kinds == [["replacement", "clearance"], ["fault"]]


def test_history_of_another_site_is_not_found(other_planner, site):
    response = other_planner.get(f"/rollers/{site.roller_ids[ROLLER_KEY]}/history")
    assert_problem(response, 404, "not_found")
