from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from beltround.register_import import service
from tests.support.api import run_in_parallel
from tests.support.idlers import (
    PART_NUMBER,
    get_bundle,
    get_past_date,
    get_roller,
    log_fault,
    log_replacement,
)
from tests.support.registers import (
    HEADER,
    ROWS,
    build_csv,
    change_row,
    change_rows,
    count_changes,
    find_part,
    import_register,
    list_station_codes,
    list_stations,
    read_stored_rows,
)

FIRST_IMPORT = {"conveyor added": 1, "part added": 3, "station added": 3, "roller added": 6}
OLD_REGISTER = build_csv(
    [["CV-101", "C-0001", "1.2", "carry", "centre", PART_NUMBER, "2020-01-15"]],
    [*HEADER[:6], "installed_at"],
)


def test_creates_missing_conveyors_and_parts(admin):
    assert count_changes(import_register(admin)) == FIRST_IMPORT


def test_dry_run_reports_the_same_and_stores_nothing(admin):
    bundle = get_bundle(admin)
    assert count_changes(import_register(admin, is_dry_run=True)) == FIRST_IMPORT
    assert get_bundle(admin) == bundle


def test_the_same_file_twice_changes_nothing(admin):
    import_register(admin)
    revision = get_bundle(admin)["revision"]
    assert count_changes(import_register(admin)) == {}
    assert get_bundle(admin)["revision"] == revision


def test_simultaneous_imports_add_each_roller_once(admin):
    run_in_parallel(*[lambda: import_register(admin)] * 3)
    assert read_stored_rows(admin) == ROWS


def test_matches_codes_in_any_case(admin):
    import_register(admin)
    rows = change_rows(conveyor=str.lower, station=str.lower, part_number=str.lower)
    assert count_changes(import_register(admin, build_csv(rows))) == {}


def test_keeps_rollers_that_the_file_lacks(admin):
    import_register(admin)
    import_register(admin, build_csv(ROWS[:1]))
    assert read_stored_rows(admin) == ROWS


def test_empty_cells_keep_stored_values(admin):
    import_register(admin)
    assert count_changes(import_register(admin, build_csv([row[:6] for row in ROWS]))) == {}


def test_takes_a_missing_specification_from_the_catalogue(admin):
    import_register(admin, build_csv([[*ROWS[0][:5], PART_NUMBER]], HEADER[:6]))
    assert read_stored_rows(admin)[0][7:11] == ["152", "530", "6306 2RS", "1000"]


@pytest.mark.parametrize(("item_number", "expected"), [("730015", "00730015"), ("55", "55")])
def test_updates_an_item_number_unless_it_only_lost_its_zeros(admin, item_number, expected):
    import_register(admin)
    import_register(admin, build_csv([change_row(ROWS[0], item_number=item_number)]))
    assert find_part(admin, "IMP-178")["itemNumber"] == expected


def test_previews_each_changed_value(admin):
    assert import_register(admin, OLD_REGISTER, is_dry_run=True)["preview"] == [
        {
            "subject": "roller",
            "action": "changed",
            "row": 2,
            "name": "CV-101 · C-0001 · centre",
            "differences": [
                {
                    "field": "installed_at",
                    "storedValue": get_past_date(300),
                    "fileValue": "2020-01-15",
                }
            ],
        }
    ]


def test_only_changed_rows_reach_the_incremental_bundle(admin):
    import_register(admin)
    revision = get_bundle(admin)["revision"]
    rows = [*ROWS[:5], change_row(ROWS[5], chainage_m="1261", installed_at="2022-02-02")]
    import_register(admin, build_csv(rows))
    bundle = get_bundle(admin, sinceRevision=revision)
    assert [station["chainage"] for station in bundle["stations"]] == [1261]
    assert [roller["installedAt"] for roller in bundle["rollers"]] == ["2022-02-02"]


def test_a_field_replacement_stands_against_an_old_register(admin, technician):
    log_replacement(technician, newPartNumber="RI-159-380-6308")
    roller = get_roller(admin)
    assert count_changes(import_register(admin, OLD_REGISTER)) == {"roller kept": 1}
    assert get_roller(admin) == roller


def test_leaves_an_archived_station_archived(admin):
    import_register(admin)
    [station] = list_stations(admin, search="127A")
    admin.post(f"/stations/{station['id']}/archive")
    assert count_changes(import_register(admin)) == {"station archived": 1, "roller archived": 2}


def test_keeps_leading_zeros_and_finds_the_code_without_them(admin):
    import_register(admin)
    assert list_station_codes(admin, search="127a") == ["0127A"]


def test_a_critical_fault_is_accepted_while_a_file_is_staged(admin, technician, monkeypatch):
    is_staged, is_fault_stored, stage_rollers = Event(), Event(), service.stage_rollers

    def stage_rollers_and_wait(*arguments):
        row_count = stage_rollers(*arguments)
        is_staged.set()
        assert is_fault_stored.wait(timeout=30)
        return row_count

    monkeypatch.setattr(service, "stage_rollers", stage_rollers_and_wait)
    with ThreadPoolExecutor() as executor:
        pending_import = executor.submit(import_register, admin)
        assert is_staged.wait(timeout=30)
        log_fault(technician, severity="critical")
        is_fault_stored.set()
        assert count_changes(pending_import.result()) == FIRST_IMPORT
    assert technician.list_items("/me/events")[0]["alert"]["state"] == "pending"
