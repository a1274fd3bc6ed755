from tests.support.api import assert_problem, run_in_parallel

CONVEYOR = {"code": "CV-900", "name": "Reclaim"}


def post_conveyor(admin, **fields):
    return admin.post(f"/sites/{admin.site.site_id}/conveyors", CONVEYOR | fields)


def list_bundle_codes(user):
    bundle = user.get(f"/sites/{user.site.site_id}/bundle").json()
    return [conveyor["code"] for conveyor in bundle["conveyors"]]


def test_new_conveyor_reaches_phones(admin, technician):
    post_conveyor(admin, code="  CV-900 ")
    assert "CV-900" in list_bundle_codes(technician)


def test_rejects_a_code_that_differs_only_in_case(admin):
    problem = assert_problem(post_conveyor(admin, code="cv-101"), 409, "conveyor_code_in_use")
    assert "Primary crusher discharge" in problem["detail"]


def test_parallel_requests_create_one_conveyor(admin):
    responses = run_in_parallel(*[lambda: post_conveyor(admin)] * 4)
    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_edit_may_keep_its_own_code(admin, site):
    response = admin.put(f"/conveyors/{site.conveyor_id}", {"code": "CV-101", "name": "Renamed"})
    assert response.json()["name"] == "Renamed"


def test_edit_rejects_the_code_of_another_conveyor(admin, site):
    post_conveyor(admin)
    response = admin.put(f"/conveyors/{site.conveyor_id}", CONVEYOR)
    assert_problem(response, 409, "conveyor_code_in_use")


def test_archived_conveyor_leaves_phones_but_stays_in_the_portal(admin, technician, site):
    admin.post(f"/conveyors/{site.conveyor_id}/archive")
    assert "CV-101" not in list_bundle_codes(technician)
    assert admin.list_items(f"/sites/{site.site_id}/conveyors")[0]["archivedAt"] is not None


def test_restored_conveyor_returns_to_phones(admin, technician, site):
    admin.post(f"/conveyors/{site.conveyor_id}/archive")
    admin.post(f"/conveyors/{site.conveyor_id}/restore")
    assert "CV-101" in list_bundle_codes(technician)
