import pytest

from tests.support.api import assert_problem, read_json, run_in_parallel
from tests.support.records import post_inspection, submit_inspection
from tests.support.templates import build_content, build_edit, build_question


@pytest.fixture
def path(site):
    return f"/templates/{site.template_id}"


def post_template(admin, content=None):
    body = {"conveyorId": str(admin.site.conveyor_id), "content": content or build_content()}
    return admin.post("/templates", body)


def list_bundle_templates(user):
    return user.get(f"/sites/{user.site.site_id}/bundle").json()["templates"]


def list_bundle_versions(user):
    return [(template["name"], template["version"]) for template in list_bundle_templates(user)]


def test_new_template_stays_off_phones_until_published(admin):
    read_json(post_template(admin), 201)
    assert list_bundle_versions(admin) == [("Daily walk", 1)]


def test_saved_draft_does_not_change_the_published_version(admin, path):
    admin.put(f"{path}/draft", build_edit())
    assert admin.get(path).json()["content"] == build_content()
    assert list_bundle_versions(admin) == [("Daily walk", 1)]


def test_draft_may_be_incomplete(admin, path):
    content = build_content(build_question(text="", labels=[""]))
    assert read_json(admin.put(f"{path}/draft", build_edit(content)))["content"] == content


def test_publishing_sends_a_new_version_to_phones_and_ends_the_draft(admin, path):
    admin.put(f"{path}/draft", build_edit())
    template = read_json(admin.post(f"{path}/versions", build_edit(edit_count=1)), 201)
    assert template["hasDraft"] is False
    assert list_bundle_versions(admin) == [("Belt check", 2)]


def test_published_questions_are_numbered_in_the_order_sent(admin, path):
    content = build_content(build_question("second"), build_question("first"))
    admin.post(f"{path}/versions", build_edit(content))
    questions = list_bundle_templates(admin)[0]["questions"]
    assert [(item["id"], item["order"]) for item in questions] == [("second", 1), ("first", 2)]


def test_earlier_version_keeps_its_wording(admin, path):
    admin.post(f"{path}/versions", build_edit())
    assert admin.get(f"{path}/versions/1").json()["name"] == "Daily walk"


def test_version_list_counts_inspections(admin, technician, path):
    submit_inspection(technician)
    versions = admin.post(f"{path}/versions", build_edit()).json()["versions"]
    assert [(item["version"], item["inspectionCount"]) for item in versions] == [(2, 0), (1, 1)]


@pytest.mark.parametrize(
    ("questions", "expected_detail"),
    [
        ([], "Add at least one question."),
        ([build_question(text="  ")], "Question 1 has no text."),
        ([build_question(labels=["Good"])], "Question 1 needs at least 2 choices."),
        ([build_question(labels=["Good", ""])], "Question 1 has a choice without a label."),
        ([build_question(labels=["Ok", "OK"])], "Question 1 has two choices with the same label."),
    ],
)
def test_refuses_to_publish_an_incomplete_template(admin, path, questions, expected_detail):
    response = admin.post(f"{path}/versions", build_edit({"name": "A", "questions": questions}))
    assert assert_problem(response, 422, "template_incomplete")["detail"] == expected_detail


@pytest.mark.parametrize(
    ("questions", "expected_text"),
    [
        ([build_question(f"q{index}") for index in range(201)], "200"),
        ([build_question(labels="abcdefghijklm")], "12"),
        ([build_question(), build_question()], "unique"),
    ],
)
def test_refuses_content_past_a_limit(admin, questions, expected_text):
    response = post_template(admin, build_content(*questions))
    assert expected_text in assert_problem(response, 422, "invalid_input")["detail"]


def test_stale_editor_cannot_overwrite_a_newer_save(admin, path):
    admin.put(f"{path}/draft", build_edit(build_content(name="First")))
    assert_problem(admin.put(f"{path}/draft", build_edit()), 409, "edit_conflict")
    assert admin.get(path).json()["content"]["name"] == "First"


def test_repeated_publish_creates_one_version(admin, path):
    run_in_parallel(*[lambda: admin.post(f"{path}/versions", build_edit())] * 4)
    assert admin.get(path).json()["currentVersion"] == 2


def test_discarding_a_draft_returns_to_the_published_version(admin, path):
    admin.put(f"{path}/draft", build_edit())
    admin.delete(f"{path}/draft")
    assert admin.get(path).json()["content"]["name"] == "Daily walk"


def test_discarding_an_unpublished_template_deletes_it(admin):
    path = f"/templates/{post_template(admin).json()['id']}"
    admin.delete(f"{path}/draft")
    assert_problem(admin.get(path), 404, "not_found")


def test_retired_template_rejects_inspections_until_restored(admin, technician, path):
    admin.post(f"{path}/retire")
    assert_problem(post_inspection(technician), 422, "template_retired")
    admin.post(f"{path}/restore")
    assert post_inspection(technician).status_code == 201


def test_copy_publishes_the_current_version_and_not_the_draft(admin, site, path):
    conveyor = admin.post(f"/sites/{site.site_id}/conveyors", {"code": "B", "name": "B"}).json()
    admin.put(f"{path}/draft", build_edit())
    read_json(admin.post(f"{path}/copies", {"conveyorIds": [conveyor["id"]]}), 201)
    source, copy = list_bundle_templates(admin)
    assert (copy["conveyorId"], copy["questions"]) == (conveyor["id"], source["questions"])


def test_copy_to_a_conveyor_of_another_site_copies_nothing(admin, site, other_site, path):
    conveyor_ids = [str(site.conveyor_id), str(other_site.conveyor_id)]
    assert_problem(admin.post(f"{path}/copies", {"conveyorIds": conveyor_ids}), 404, "not_found")
    assert len(admin.list_items(f"/sites/{site.site_id}/templates")) == 1


def test_starter_checklist_can_be_published_unchanged(admin, path):
    content = admin.get("/starter-checklist").json()
    template = read_json(admin.post(f"{path}/versions", build_edit(content)), 201)
    assert template["questionCount"] == 30
