import asyncio

import pytest

from beltround.accounts.caller import Caller
from beltround.accounts.tokens import decode_access_token
from beltround.core.errors import ErrorCode
from beltround.inspections.intake import Upload
from beltround.inspections.schemas import InspectionCreate
from tests.support.records import build_answers, build_inspection


@pytest.fixture
def submit_batch(client, settings, database):
    """Return the stored record or the error of each upload."""

    def build_upload(author, json):
        caller = Caller(database, decode_access_token(settings, author.token))
        body = InspectionCreate.model_validate(json)
        return Upload(caller, body, body.submitted_at)

    async def store_uploads(uploads):
        intake = client.app.state.inspection_intake
        return await asyncio.gather(*map(intake.store_upload, uploads), return_exceptions=True)

    def submit_batch(*authors_and_bodies):
        uploads = [build_upload(author, json) for author, json in authors_and_bodies]
        return client.portal.call(store_uploads, uploads)

    return submit_batch


def list_event_priorities(author):
    return [event["priority"] for event in author.get("/me/events").json()["items"]]


def test_keeps_each_author_with_their_own_events(submit_batch, site, technician, second_technician):
    submit_batch(
        (technician, build_inspection(site, build_answers("corrective"))),
        (second_technician, build_inspection(site, build_answers("critical"))),
    )
    assert list_event_priorities(technician) == ["corrective"]
    assert list_event_priorities(second_technician) == ["critical"]


def test_creates_one_record_for_an_id_that_a_batch_holds_twice(submit_batch, site, technician):
    body = build_inspection(site, build_answers("corrective"))
    records = submit_batch((technician, body), (technician, body))
    assert sorted(record.is_created for record in records) == [False, True]
    assert list_event_priorities(technician) == ["corrective"]


def test_raises_the_events_of_an_inspection_that_arrives_with_a_resend(
    submit_batch, site, technician
):
    stored_body = build_inspection(site)
    submit_batch((technician, stored_body))
    new_body = build_inspection(site, build_answers("corrective"))
    records = submit_batch((technician, stored_body), (technician, new_body))
    assert [record.is_created for record in records] == [False, True]
    assert list_event_priorities(technician) == ["corrective"]


def test_refuses_one_of_two_authors_who_use_one_id(
    submit_batch, site, technician, second_technician
):
    body = build_inspection(site)
    results = submit_batch((technician, body), (second_technician, body))
    error_codes = [result.code for result in results if isinstance(result, Exception)]
    assert error_codes == [ErrorCode.ID_CONFLICT]


def test_accepts_a_valid_inspection_that_arrives_with_an_invalid_one(
    submit_batch, site, technician
):
    record, error = submit_batch(
        (technician, build_inspection(site)),
        (technician, build_inspection(site, templateVersion=9)),
    )
    assert (record.is_created, error.code) == (True, ErrorCode.NOT_FOUND)
