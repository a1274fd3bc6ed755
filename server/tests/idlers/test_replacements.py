from datetime import datetime
from uuid import uuid4

import pytest

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role
from beltround.core.errors import ApiError
from beltround.idlers.log_schemas import ReplacementCreate
from beltround.idlers.replacements import submit_replacement
from tests.support.api import assert_problem, run_in_parallel
from tests.support.idlers import (
    build_replacement,
    get_past_date,
    get_roller,
    list_history,
    log_fault,
    log_replacement,
)
from tests.support.records import upload_photo

IMPACT_PART_NUMBER = "RI-159-380-6308"


def post_replacement(author, **fields):
    return author.post("/replacements", build_replacement(author.site, **fields))


def test_computes_service_days_and_premature_itself(technician):
    log = log_replacement(technician, serviceDays=900, premature=False)
    assert (log["serviceDays"], log["premature"]) == (300, True)


def test_judges_premature_by_the_rated_life_of_the_removed_part(technician):
    assert log_replacement(technician, newPartNumber=IMPACT_PART_NUMBER)["premature"]


def test_unknown_install_date_gives_no_service_days(technician):
    log = log_replacement(technician, "C-0003 left", previousInstalledAt=None)
    assert (log["serviceDays"], log["premature"], log["hasConflict"]) == (None, False, False)


def test_resets_the_install_date(technician):
    log_replacement(technician, replacedAt=get_past_date(2))
    roller = get_roller(technician)
    assert (roller["installedAt"], roller["status"]) == (get_past_date(2), "replaced")


def test_catalogue_part_updates_the_specification(technician):
    log_replacement(technician, newPartNumber=IMPACT_PART_NUMBER)
    roller = get_roller(technician)
    assert (roller["diameterMm"], roller["ratedLifeDays"]) == (159, 540)


def test_unknown_part_keeps_the_specification(technician):
    log_replacement(technician, newPartNumber=" ZZ-1 ")
    roller = get_roller(technician)
    assert (roller["partNumber"], roller["ratedLifeDays"]) == ("ZZ-1", 1000)


def test_rejects_replaced_at_before_installed_at(technician):
    response = post_replacement(technician, replacedAt=get_past_date(301))
    problem = assert_problem(response, 422, "date_before_install")
    assert problem["detail"] == "Date is before install date"


def test_rejection_leaves_the_id_free(technician):
    log_id = str(uuid4())
    response = post_replacement(technician, id=log_id, replacedAt=get_past_date(-1))
    assert_problem(response, 422, "date_in_future")
    assert post_replacement(technician, id=log_id).status_code == 201


def test_today_begins_at_midnight_in_the_site_timezone(technician, site, database):
    user = AuthenticatedUser(technician.user.id, Role.TECHNICIAN, frozenset({site.site_id}))
    fields = {"replacedAt": "2026-01-11", "previousInstalledAt": None}
    body = ReplacementCreate.model_validate(build_replacement(site, "C-0003 left", **fields))

    def submit_at(instant):
        with database.sessions.begin() as session:
            return submit_replacement(session, user, body, datetime.fromisoformat(instant))

    with pytest.raises(ApiError, match="future"):
        submit_at("2026-01-10T15:59:59Z")
    assert submit_at("2026-01-10T16:00:00Z").is_created


@pytest.mark.parametrize(
    "fields",
    [
        {"newPartNumber": " "},
        {"newPartNumber": "x" * 41},
        {"reason": "other"},
        {"replacedAt": "2026-02-30"},
    ],
)
def test_rejects_invalid_fields(technician, fields):
    assert_problem(post_replacement(technician, **fields), 422, "invalid_input")


def test_resolves_the_linked_and_ticked_faults_and_closes_their_events(technician, planner):
    linked, ticked = log_fault(technician), log_fault(technician, type="noisy")
    log_replacement(
        technician, reason="fault", faultId=linked["id"], resolvedFaultIds=[ticked["id"]]
    )
    assert [event["status"] for event in planner.list_items("/events")] == ["closed", "closed"]
    assert get_roller(technician)["status"] == "replaced"


def test_fault_that_the_form_did_not_show_stays_open(technician, second_technician):
    log_fault(second_technician, loggedAt="2020-01-01T00:00:00Z")
    log_replacement(technician)
    assert get_roller(technician)["status"] == "faulty"


def test_resolved_fault_keeps_its_photos_and_comment(technician, planner):
    photo_id = upload_photo(technician)
    fault_id = log_fault(technician, comment="Hot", photoIds=[photo_id])["id"]
    log_replacement(technician, reason="fault", faultId=fault_id)
    [fault] = [log for log in list_history(planner) if log["kind"] == "fault"]
    assert (fault["comment"], fault["photoIds"]) == ("Hot", [photo_id])
    assert planner.get(f"/photos/{photo_id}").status_code == 200


def test_drops_a_link_to_a_fault_that_the_server_lacks(technician):
    log = log_replacement(technician, reason="fault", faultId=str(uuid4()))
    assert (log["faultId"], log["reason"]) == (None, "failed")


def test_drops_a_link_to_a_fault_of_another_roller(technician):
    log_replacement(technician, resolvedFaultIds=[log_fault(technician, "C-0002 left")["id"]])
    assert get_roller(technician, "C-0002 left")["status"] == "faulty"


def test_second_phone_to_replace_a_roller_has_a_conflict_and_changes_nothing(
    technician, second_technician, planner
):
    fault_id = log_fault(technician)["id"]
    log_replacement(technician, replacedAt=get_past_date(1))
    roller = get_roller(technician)
    second_log = log_replacement(
        second_technician, replacedAt=get_past_date(2), newPartNumber="ZZ-1", faultId=fault_id
    )
    assert second_log["hasConflict"]
    assert get_roller(technician) == roller
    assert planner.list_items("/events")[0]["status"] == "open"


def test_only_one_of_two_simultaneous_replacements_applies(technician, second_technician):
    logs = run_in_parallel(
        lambda: log_replacement(technician), lambda: log_replacement(second_technician)
    )
    assert sorted(log["hasConflict"] for log in logs) == [False, True]


def test_consecutive_replacements_have_no_conflict(technician):
    log_replacement(technician, replacedAt=get_past_date(10))
    log = log_replacement(technician, previousInstalledAt=get_past_date(10))
    assert (log["hasConflict"], log["serviceDays"]) == (False, 10)
