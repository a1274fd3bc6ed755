from io import BytesIO

import pytest
from openpyxl import load_workbook
from sqlalchemy import func, update

from beltround.idlers.models import IdlerStationModel
from tests.support.analytics import read_dashboard
from tests.support.idlers import PART_NUMBER, ROLLER_KEY, get_past_date, log_clearance, log_fault


def list_roller_keys(reader, **params):
    pages = reader.list_pages(f"/sites/{reader.site.site_id}/change-out-list", limit=2, **params)
    return [f"{item['stationCode']} {item['slot']}" for page in pages for item in page]


def test_lists_faulty_rollers_from_tail_to_head_and_left_to_right(planner):
    expected = [
        "I-0001 right",
        "C-0002 left",
        "R-0001 single",
        "C-0004 left",
        "C-0004 inner_left",
        "C-0004 centre",
    ]
    for roller_key in reversed(expected):
        log_fault(planner, roller_key)
    assert list_roller_keys(planner) == expected


def test_sorts_codes_naturally_at_one_chainage(planner, site, run_sql):
    for old_code, code in {"C-0001": "128", "C-0002": "127A", "C-0003": "99"}.items():
        log_fault(planner, f"{old_code} left")
        run_sql(
            update(IdlerStationModel)
            .where(IdlerStationModel.site_id == site.site_id, IdlerStationModel.code == old_code)
            .values(code=code, chainage=0)
        )
    assert list_roller_keys(planner) == ["99 left", "127A left", "128 left"]


def test_lists_a_roller_once_with_its_worst_fault_first(planner):
    log_fault(planner, type="noisy", severity="minor")
    log_fault(planner, type="seized", severity="critical")
    [item] = read_dashboard(planner, "change-out-list")["items"]
    assert [fault["type"] for fault in item["faults"]] == ["seized", "noisy"]


def test_leaves_out_a_cleared_fault(planner):
    log_clearance(planner, faultId=log_fault(planner)["id"])
    assert list_roller_keys(planner) == []


def test_leaves_out_an_archived_roller(planner, update_roller):
    log_fault(planner)
    update_roller(ROLLER_KEY, archived_at=func.now())
    assert list_roller_keys(planner) == []


@pytest.mark.parametrize(
    ("age_days", "is_included", "expected"),
    [(1001, True, [ROLLER_KEY]), (1000, True, []), (1001, False, [])],
)
def test_adds_rollers_past_rated_life_on_request(
    planner, update_roller, age_days, is_included, expected
):
    update_roller(ROLLER_KEY, installed_at=get_past_date(age_days))
    assert list_roller_keys(planner, includePastRatedLife=is_included) == expected


def test_faulty_roller_with_an_unknown_install_date_has_no_age(planner):
    log_fault(planner, "C-0003 left")
    [item] = read_dashboard(planner, "change-out-list")["items"]
    assert (item["ageDays"], item["isPastRatedLife"]) == (None, False)


def test_totals_cover_every_page(planner):
    for roller_key in ("C-0001 left", "C-0002 left", "I-0001 left"):
        log_fault(planner, roller_key)
    assert read_dashboard(planner, "change-out-list", limit=1)["partTotals"] == [
        {"partNumber": "RI-159-380-6308", "itemNumber": "00418833", "quantity": 1},
        {"partNumber": PART_NUMBER, "itemNumber": "00418830", "quantity": 2},
    ]


def test_filters_by_conveyor(planner, site, other_site, other_planner):
    log_fault(planner)
    log_fault(other_planner, "C-0002 left")
    assert list_roller_keys(planner, conveyorId=[other_site.conveyor_id]) == []
    both_ids = [site.conveyor_id, other_site.conveyor_id]
    assert list_roller_keys(planner, conveyorId=both_ids) == [ROLLER_KEY]


def test_exports_the_list_and_the_store_totals(planner, site):
    log_fault(planner, type="shell_worn", comment="=Thin")
    response = planner.get(f"/sites/{site.site_id}/change-out-list/export")
    rollers, totals = (list(sheet.values)[1:] for sheet in load_workbook(BytesIO(response.content)))
    location = ("CV-101", "C-0001", 1.2, "Carry", "Centre")
    work = ("Shell worn (needs repair)", PART_NUMBER, "00418830")
    assert [(*row[1:9], row[-1]) for row in rollers] == [(*location, *work, "=Thin")]
    assert totals == [(PART_NUMBER, "00418830", 1)]
