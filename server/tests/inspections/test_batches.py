from concurrent.futures import ThreadPoolExecutor

import pytest

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role
from beltround.core.errors import ApiError
from beltround.inspections.schemas import InspectionCreate
from beltround.inspections.submission import Submission, submit_inspections
from tests.support.records import build_answers, build_inspection


@pytest.fixture
def submit_batch(database, site):
    def submit_batch(*authors_and_bodies):
        submissions = []
        for author, json in authors_and_bodies:
            user = AuthenticatedUser(author.user.id, Role.TECHNICIAN, frozenset({site.site_id}))
            body = InspectionCreate.model_validate(json)
            submissions.append(Submission(user, body, body.submitted_at))
        with database.sessions.begin() as session:
            return submit_inspections(session, submissions)

    return submit_batch


def test_keeps_each_author_with_their_own_events(submit_batch, site, technician, second_technician):
    submit_batch(
        (technician, build_inspection(site, build_answers("corrective"))),
        (second_technician, build_inspection(site, build_answers("critical"))),
    )
    priorities = [
        [event["priority"] for event in author.get("/me/events").json()["items"]]
        for author in (technician, second_technician)
    ]
    assert priorities == [["corrective"], ["critical"]]


def test_creates_one_record_for_an_id_that_a_batch_holds_twice(submit_batch, site, technician):
    body = build_inspection(site)
    records = submit_batch((technician, body), (technician, body))
    assert [record.is_created for record in records] == [True, False]


def test_refuses_a_batch_in_which_two_authors_use_one_id(
    submit_batch, site, technician, second_technician
):
    body = build_inspection(site)
    with pytest.raises(ApiError):
        submit_batch((technician, body), (second_technician, body))


def test_accepts_valid_inspections_that_arrive_with_invalid_ones(site, technician):
    bodies = [build_inspection(site), build_inspection(site, templateVersion=9)] * 4
    with ThreadPoolExecutor(len(bodies)) as executor:
        responses = executor.map(lambda body: technician.post("/inspections", body), bodies)
    assert [response.is_success for response in responses] == [True, False] * 4
