from tests.support.administration import add_membership, delete_memberships
from tests.support.api import assert_problem
from tests.support.records import build_answers, build_inspection, submit_inspection


def test_summary_has_names_and_counts(technician):
    submit_inspection(technician, build_answers("corrective", "critical"))
    [summary] = technician.list_items("/me/inspections")
    expected_fields = {
        "templateName": "Daily walk",
        "conveyorCode": "CV-101",
        "conveyorName": "Primary crusher discharge",
        "technicianName": "Test Technician",
        "correctiveCount": 1,
        "criticalCount": 1,
    }
    assert summary.items() >= expected_fields.items()


def test_lists_newest_first(technician):
    for day in (2, 3, 1):
        submit_inspection(technician, submittedAt=f"2026-01-0{day}T00:00:00Z")
    days = [item["submittedAt"][:10] for item in technician.list_items("/me/inspections")]
    assert days == ["2026-01-03", "2026-01-02", "2026-01-01"]


def test_pages_records_with_equal_times_without_gaps(technician):
    expected_ids = sorted((submit_inspection(technician)["id"] for _ in range(4)), reverse=True)
    pages = technician.list_pages("/me/inspections", limit=2)
    assert [[item["id"] for item in page] for page in pages] == [expected_ids[:2], expected_ids[2:]]


def test_lists_only_the_callers_records(technician, planner):
    submit_inspection(technician)
    assert planner.list_items("/me/inspections") == []


def test_filters_by_site(technician, site, other_site, run_sql):
    run_sql(add_membership(technician.user, other_site))
    technician.post("/inspections", build_inspection(other_site))
    assert technician.list_items("/me/inspections", siteId=site.site_id) == []
    assert len(technician.list_items("/me/inspections")) == 1


def test_hides_records_of_a_removed_site(technician, run_sql):
    inspection = submit_inspection(technician)
    run_sql(delete_memberships(technician.user))
    assert technician.list_items("/me/inspections") == []
    assert_problem(technician.get(f"/inspections/{inspection['id']}"), 404, "not_found")


def test_detail_has_answers_and_current_event_statuses(technician, planner):
    inspection = submit_inspection(technician, build_answers("corrective", comment="Running left"))
    [event] = planner.list_items("/events")
    planner.post(f"/events/{event['id']}/acknowledge")
    detail = technician.get(f"/inspections/{inspection['id']}").json()
    assert detail["answers"] == [answer | {"station": None} for answer in inspection["answers"]]
    assert detail["events"] == [
        {"id": event["id"], "questionId": "q1", "priority": "corrective", "status": "acknowledged"}
    ]


def test_planner_and_admin_read_the_detail(technician, planner, admin):
    path = f"/inspections/{submit_inspection(technician)['id']}"
    assert planner.get(path).json() == admin.get(path).json() == technician.get(path).json()


def test_detail_is_404_for_another_technician(technician, second_technician):
    path = f"/inspections/{submit_inspection(technician)['id']}"
    assert_problem(second_technician.get(path), 404, "not_found")


def test_detail_is_404_for_a_planner_of_another_site(technician, other_planner):
    path = f"/inspections/{submit_inspection(technician)['id']}"
    assert_problem(other_planner.get(path), 404, "not_found")
