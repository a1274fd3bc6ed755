from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from beltround.inspection_templates.models import TemplateModel
from beltround.sites.service import advance_revision
from tests.support.api import assert_problem, read_json
from tests.support.idlers import get_past_date
from tests.support.records import submit_inspection


def get_past_time(age_days):
    return datetime.now(UTC) - timedelta(days=age_days)


def inspect_days_ago(author, age_days):
    return submit_inspection(author, submittedAt=get_past_time(age_days).isoformat())


def put_interval(admin, interval_days):
    path = f"/templates/{admin.site.template_id}/interval"
    return admin.put(path, {"intervalDays": interval_days})


def get_template_status(reader):
    [status] = read_json(reader.get(f"/sites/{reader.site.site_id}/inspection-status"))["templates"]
    return status


def get_schedule(reader):
    return read_json(reader.get(f"/sites/{reader.site.site_id}/schedule"))


@pytest.fixture
def schedule_weekly(site, run_sql):
    def schedule_weekly(age_days):
        values = {"interval_days": 7, "scheduled_at": get_past_time(age_days)}
        run_sql(update(TemplateModel).where(TemplateModel.id == site.template_id).values(values))

    return schedule_weekly


def test_interval_reaches_phones_without_a_new_version(admin, technician, site):
    read_json(put_interval(admin, 7))
    assert get_template_status(technician)["intervalDays"] == 7
    assert read_json(admin.get(f"/templates/{site.template_id}"))["currentVersion"] == 1


def test_null_removes_the_interval(admin):
    put_interval(admin, 7)
    put_interval(admin, None)
    assert get_schedule(admin)["templates"] == []


@pytest.mark.parametrize("interval_days", [0, -1, 1826, 1.5, "7", True])
def test_rejects_an_invalid_interval(admin, interval_days):
    assert_problem(put_interval(admin, interval_days), 422, "invalid_input")


def test_saving_the_same_interval_keeps_the_due_date(admin, schedule_weekly):
    schedule_weekly(age_days=10)
    put_interval(admin, 7)
    assert get_schedule(admin)["templates"][0]["dueOn"] == get_past_date(3)


def test_copy_keeps_the_interval(admin, site):
    put_interval(admin, 7)
    response = admin.post(
        f"/templates/{site.template_id}/copies", {"conveyorIds": [site.conveyor_id]}
    )
    assert read_json(response, 201)["items"][0]["intervalDays"] == 7


def test_last_done_is_the_latest_by_anyone_whatever_the_upload_order(technician, planner):
    latest = inspect_days_ago(planner, 2)
    inspect_days_ago(technician, 5)
    assert get_template_status(technician)["lastDoneAt"] == latest["submittedAt"]


@pytest.mark.parametrize("submitted_at", ["2099-01-01T00:00:00Z", "1970-01-01T00:00:00Z"])
def test_wrong_phone_clock_counts_as_done_when_received(technician, submitted_at):
    inspection = submit_inspection(technician, submittedAt=submitted_at)
    assert get_template_status(technician)["lastDoneAt"] == inspection["receivedAt"]


def test_lists_an_overdue_template(planner, schedule_weekly):
    schedule_weekly(age_days=30)
    inspect_days_ago(planner, 9)
    [template] = get_schedule(planner)["templates"]
    assert (template["state"], template["overdueDays"]) == ("overdue", 2)


def test_counts_on_time_and_missed_within_the_period(planner, schedule_weekly):
    schedule_weekly(age_days=400)
    for age_days in (200, 94, 87, 80, 3):
        inspect_days_ago(planner, age_days)
    schedule = get_schedule(planner)
    assert (schedule["onTimeCount"], schedule["missedCount"]) == (2, 10)


def test_counts_nothing_from_before_the_interval_was_set(admin):
    inspect_days_ago(admin, 40)
    put_interval(admin, 7)
    schedule = get_schedule(admin)
    assert (schedule["onTimeCount"], schedule["missedCount"]) == (0, 0)


@pytest.mark.parametrize(
    "path", ["/templates/{site.template_id}/retire", "/conveyors/{site.conveyor_id}/archive"]
)
def test_template_that_phones_do_not_offer_is_never_due(admin, site, schedule_weekly, path):
    schedule_weekly(age_days=30)
    read_json(admin.post(path.format(site=site)))
    assert get_schedule(admin)["templates"] == []


def test_time_spent_retired_is_not_missed(admin, site, schedule_weekly):
    schedule_weekly(age_days=30)
    admin.post(f"/templates/{site.template_id}/retire")
    admin.post(f"/templates/{site.template_id}/restore")
    assert get_schedule(admin)["missedCount"] == 0


def test_inspection_counts_while_an_import_holds_the_site(technician, site, database):
    with database.sessions.begin() as session:
        advance_revision(session, site.site_id)
        inspection = inspect_days_ago(technician, 1)
        assert get_template_status(technician)["lastDoneAt"] == inspection["submittedAt"]
