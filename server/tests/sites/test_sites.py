import pytest

from beltround.core.dates import get_site_today
from tests.support.api import assert_problem, read_json
from tests.support.records import post_inspection

SITE = {"name": "North Pit", "timezone": "America/Santiago"}


def test_creator_belongs_to_the_new_site(admin):
    site = read_json(admin.post("/sites", SITE), 201)
    assert site["id"] in admin.get("/me").json()["siteIds"]


def test_observation_starts_today_in_the_site_timezone(admin):
    site = admin.post("/sites", SITE | {"timezone": "Pacific/Kiritimati"}).json()
    today = get_site_today("Pacific/Kiritimati")
    assert site["observationStartDate"] == today.isoformat()


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " \n "},
        {"name": "x" * 101},
        {"name": "a\x00"},
        {"timezone": "Mars/Olympus"},
        {"observationStartDate": "2999-01-01"},
    ],
)
def test_rejects_invalid_site(admin, fields):
    assert_problem(admin.post("/sites", SITE | fields), 422, "invalid_input")


def test_accepts_a_listed_timezone(admin):
    names = [timezone["name"] for timezone in admin.list_items("/timezones")]
    assert {"Australia/Perth", "Asia/Kolkata", "UTC"} <= set(names)
    assert admin.post("/sites", SITE | {"timezone": names[0]}).status_code == 201


def test_edit_reaches_phones(admin, technician, site):
    bundle_path = f"/sites/{site.site_id}/bundle"
    revision = technician.get(bundle_path).json()["revision"]
    admin.put(f"/sites/{site.site_id}", SITE)
    assert technician.get("/me").json()["sites"] == [SITE | {"id": str(site.site_id)}]
    assert technician.get(bundle_path).json()["revision"] > revision


def test_edit_without_a_start_date_keeps_the_stored_one(admin, site):
    admin.put(f"/sites/{site.site_id}", SITE | {"observationStartDate": "2020-02-03"})
    assert admin.put(f"/sites/{site.site_id}", SITE).json()["observationStartDate"] == "2020-02-03"


def test_archived_site_leaves_phones_but_stays_in_the_portal(admin, technician, site):
    admin.post(f"/sites/{site.site_id}/archive")
    assert technician.get("/me").json()["sites"] == []
    [listed_site] = admin.list_items("/sites")
    assert listed_site["archivedAt"] is not None


def test_archived_site_accepts_queued_records(admin, technician, site):
    admin.post(f"/sites/{site.site_id}/archive")
    assert post_inspection(technician).status_code == 201


def test_restored_site_returns_to_phones(admin, technician, site):
    admin.post(f"/sites/{site.site_id}/archive")
    admin.post(f"/sites/{site.site_id}/restore")
    assert technician.get("/me").json()["siteIds"] == [str(site.site_id)]


def test_setup_progress_counts_only_what_is_in_use(admin, site):
    admin.post(f"/templates/{site.template_id}/retire")
    admin.post(f"/sites/{site.site_id}/users/{site.users['technician'].id}/deactivate")
    progress = admin.get(f"/sites/{site.site_id}/setup-progress").json()
    expected = {"conveyorCount": 1, "templateCount": 0, "technicianCount": 1, "recipientCount": 4}
    assert progress.items() >= expected.items()


def test_moving_west_brings_the_start_of_records_back_to_today(admin):
    # 25 hours apart, so their dates differ at any time of day.
    site = read_json(admin.post("/sites", SITE | {"timezone": "Pacific/Kiritimati"}), 201)
    moved = read_json(admin.put(f"/sites/{site['id']}", site | {"timezone": "Pacific/Pago_Pago"}))
    assert moved["observationStartDate"] == get_site_today("Pacific/Pago_Pago").isoformat()
