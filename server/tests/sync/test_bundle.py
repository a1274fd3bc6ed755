from beltround.inspection_templates import service as template_service
from beltround.sites.models import ConveyorModel
from dev.checklists import GUARDS
from tests.support.administration import archive_conveyor, change_template
from tests.support.api import run_in_parallel
from tests.support.idlers import get_bundle


def test_holds_only_the_conveyors_of_the_site(technician, site, other_site):
    assert get_bundle(technician)["conveyors"] == [
        {
            "id": str(site.conveyor_id),
            "siteId": str(site.site_id),
            "code": "CV-101",
            "name": "Primary crusher discharge",
        }
    ]


def test_holds_templates_with_questions_and_choices(technician, other_site):
    [template] = get_bundle(technician)["templates"]
    assert template["questions"][1] == {
        "id": "q2",
        "order": 2,
        "text": "Are all nip guards in place?",
        "section": "Nip guards",
        "required": True,
        "allowPhoto": True,
        "choices": [
            {"id": "q2-ok", "label": "All in place", "outcome": "ok"},
            {"id": "q2-critical", "label": "Guard missing", "outcome": "critical"},
        ],
    }


def test_holds_only_the_current_version(technician, site, database):
    change_template(database, site, template_service.publish_version, "Guards", GUARDS.questions)
    [template] = get_bundle(technician)["templates"]
    assert (template["version"], template["name"]) == (2, "Guards")


def test_omits_an_unpublished_template(technician, site, database):
    with database.sessions.begin() as session:
        template_service.create_template(session, session.get_one(ConveyorModel, site.conveyor_id))
    assert len(get_bundle(technician)["templates"]) == 1


def test_omits_a_retired_template(technician, site, database):
    change_template(database, site, template_service.retire_template)
    assert get_bundle(technician)["templates"] == []


def test_omits_an_archived_conveyor_and_its_templates(technician, site, run_sql):
    run_sql(archive_conveyor(site))
    bundle = get_bundle(technician)
    assert (bundle["conveyors"], bundle["templates"]) == ([], [])


def test_parallel_changes_each_advance_the_revision(technician, site, database):
    def publish_version():
        change_template(database, site, template_service.publish_version, "New", GUARDS.questions)

    initial_revision = get_bundle(technician)["revision"]
    run_in_parallel(*[publish_version] * 5)
    bundle = get_bundle(technician)
    assert (bundle["revision"], bundle["templates"][0]["version"]) == (initial_revision + 5, 6)


def test_holds_the_same_rows_when_they_take_several_fetches(technician, monkeypatch):
    expected_bundle = get_bundle(technician)
    monkeypatch.setattr("beltround.sync.service.FETCH_ROW_COUNT", 2)
    assert len(expected_bundle["rollers"]) > 2
    assert get_bundle(technician) == expected_bundle
