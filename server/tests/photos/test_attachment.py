from uuid import uuid4

import pytest

from tests.support.administration import add_membership
from tests.support.api import assert_problem
from tests.support.records import (
    build_answers,
    build_inspection,
    post_inspection,
    post_photo,
    submit_inspection,
    upload_photo,
)


@pytest.fixture
def attached_photo_id(technician):
    photo_id = upload_photo(technician)
    submit_inspection(technician, build_answers(photoIds=[photo_id]))
    return photo_id


def test_only_the_uploader_reads_an_unattached_photo(technician, planner):
    assert_problem(planner.get(f"/photos/{upload_photo(technician)}"), 404, "not_found")


def test_only_the_uploader_attaches_a_photo(technician, second_technician):
    answers = build_answers(photoIds=[upload_photo(technician)])
    assert_problem(post_inspection(second_technician, answers), 422, "photo_missing")


def test_site_members_read_an_attached_photo(attached_photo_id, second_technician):
    assert second_technician.get(f"/photos/{attached_photo_id}").status_code == 200


def test_another_site_cannot_read_an_attached_photo(attached_photo_id, other_planner):
    assert_problem(other_planner.get(f"/photos/{attached_photo_id}"), 404, "not_found")


def test_photo_cannot_move_to_another_site(attached_photo_id, technician, other_site, run_sql):
    run_sql(add_membership(technician.user, other_site))
    body = build_inspection(other_site, build_answers(photoIds=[attached_photo_id]))
    assert_problem(technician.post("/inspections", body), 409, "photo_in_use")


def test_photo_missing_names_only_the_missing_photos(technician):
    missing_id = str(uuid4())
    answers = build_answers(photoIds=[upload_photo(technician), missing_id])
    problem = assert_problem(post_inspection(technician, answers), 422, "photo_missing")
    assert problem["photoIds"] == [missing_id]


def test_record_is_accepted_once_the_missing_photo_is_uploaded(technician, site):
    photo_id = str(uuid4())
    body = build_inspection(site, build_answers(photoIds=[photo_id]))
    technician.post("/inspections", body)
    post_photo(technician, photo_id=photo_id)
    assert technician.post("/inspections", body).status_code == 201
