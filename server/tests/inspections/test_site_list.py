import pytest

from tests.support.csv_files import read_csv_rows
from tests.support.records import build_answers, submit_inspection


@pytest.fixture
def path(site):
    return f"/sites/{site.site_id}/inspections"


@pytest.fixture
def ids_by_outcome(technician, second_technician):
    authors = {"ok": technician, "critical": second_technician, "corrective": technician}
    return {
        outcome: submit_inspection(author, build_answers(outcome))["id"]
        for outcome, author in authors.items()
    }


def list_ids(reader, path, **params):
    return [item["id"] for page in reader.list_pages(path, **params) for item in page]


def test_late_upload_is_listed_first(planner, technician, path, ids_by_outcome):
    late_inspection = submit_inspection(technician, submittedAt="2020-01-01T00:00:00Z")
    assert list_ids(planner, path)[0] == late_inspection["id"]


@pytest.mark.parametrize("outcome", ["ok", "corrective", "critical"])
def test_filters_by_outcome(planner, path, ids_by_outcome, outcome):
    assert list_ids(planner, path, outcome=outcome) == [ids_by_outcome[outcome]]


def test_filters_by_conveyor(planner, path, ids_by_outcome, site, other_site):
    assert planner.get(path, conveyorId=site.conveyor_id).json()["totalCount"] == 3
    assert planner.get(path, conveyorId=other_site.conveyor_id).json()["totalCount"] == 0


def test_searches_by_technician(planner, path, ids_by_outcome):
    assert list_ids(planner, path, search="second") == [ids_by_outcome["critical"]]


def test_findings_sort_puts_the_worst_first(planner, path, ids_by_outcome):
    expected_ids = [ids_by_outcome[outcome] for outcome in ("critical", "corrective", "ok")]
    assert list_ids(planner, path, sort="findings", limit=1) == expected_ids


@pytest.mark.parametrize("sort", ["received", "conveyor", "template", "technician"])
def test_pages_keep_the_order_of_the_whole_list(planner, path, ids_by_outcome, sort):
    assert list_ids(planner, path, sort=sort, limit=1) == list_ids(planner, path, sort=sort)


def test_export_has_site_times_and_numeric_coordinates(planner, technician, path):
    submit_inspection(technician)
    [row] = read_csv_rows(planner.get(f"{path}/export"))
    assert (row["Submitted"], row["Latitude"]) == ("2026-01-08 08:30:00", "-22.69412")
