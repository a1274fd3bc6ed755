from tests.support.api import assert_problem
from tests.support.idlers import PART_NUMBER, get_bundle, get_roller, list_history, log_replacement
from tests.support.registers import PART, find_part


def edit_part(admin, **fields):
    part = find_part(admin, PART_NUMBER)
    return admin.put(f"/parts/{part['id']}", part | fields)


def list_unknown_parts(admin):
    return admin.list_items(f"/sites/{admin.site.site_id}/unknown-parts")


def test_pages_parts_by_their_roller_count(planner, site):
    path = f"/sites/{site.site_id}/parts"
    pages = planner.list_pages(path, sort="rollerCount", direction="desc", limit=4)
    assert [part["rollerCount"] for page in pages for part in page] == [9, 5, 3, 2, 1, 0]


def test_refuses_a_part_number_that_differs_only_in_case(admin, site):
    response = admin.post(
        f"/sites/{site.site_id}/parts", PART | {"partNumber": PART_NUMBER.lower()}
    )
    assert_problem(response, 409, "part_number_in_use")


def test_edited_specification_reaches_the_fitted_rollers(admin):
    revision = get_bundle(admin)["revision"]
    edit_part(admin, ratedLifeDays=1200)
    rollers = get_bundle(admin, sinceRevision=revision)["rollers"]
    assert [roller["ratedLifeDays"] for roller in rollers] == [1200] * 9


def test_edited_item_number_sends_phones_no_rollers(admin):
    revision = get_bundle(admin)["revision"]
    edit_part(admin, itemNumber="77")
    bundle = get_bundle(admin, sinceRevision=revision)
    assert (bundle["catalogue"][0]["itemNumber"], bundle["rollers"]) == ("77", [])


def test_renamed_part_keeps_its_rollers_and_history(admin):
    log_replacement(admin)
    assert edit_part(admin, partNumber="RS-NEW").json()["rollerCount"] == 9
    [log] = list_history(admin)
    assert (log["oldPartNumber"], log["newPartNumber"]) == ("RS-NEW", "RS-NEW")


def test_archived_part_leaves_the_phones_catalogue(admin):
    revision, part_id = get_bundle(admin)["revision"], find_part(admin, PART_NUMBER)["id"]
    admin.post(f"/parts/{part_id}/archive")
    assert get_bundle(admin, sinceRevision=revision)["deletedIds"]["catalogue"] == [part_id]


def test_lists_an_unknown_part_number_once(admin, technician):
    for roller_key in ("C-0001 left", "C-0001 right"):
        log_replacement(technician, roller_key, newPartNumber="HD-159-530")
    [part] = list_unknown_parts(admin)
    assert (part["partNumber"], part["replacementCount"]) == ("HD-159-530", 2)


def test_adopting_an_unknown_part_gives_its_rollers_the_specification(admin, technician, site):
    log_replacement(technician, newPartNumber=PART["partNumber"])
    admin.post(f"/sites/{site.site_id}/parts", PART)
    assert (get_roller(admin)["ratedLifeDays"], list_unknown_parts(admin)) == (1400, [])


def test_matching_corrects_a_mistyped_part_number(admin, technician):
    log_replacement(technician, newPartNumber="ri159")
    admin.post(f"/parts/{find_part(admin, 'RI-159')['id']}/matches", {"partNumber": "ri159"})
    assert (get_roller(admin)["ratedLifeDays"], list_unknown_parts(admin)) == (540, [])


def test_matching_cannot_merge_two_catalogue_parts(admin):
    path = f"/parts/{find_part(admin, 'RI-159')['id']}/matches"
    assert_problem(admin.post(path, {"partNumber": PART_NUMBER}), 409, "part_number_in_use")
