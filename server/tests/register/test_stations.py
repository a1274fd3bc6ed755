import pytest

from tests.support.api import assert_problem
from tests.support.idlers import ROLLER_KEY, get_bundle, get_roller, log_fault, log_replacement
from tests.support.registers import RANGE, ROLLER, STATION, list_station_codes, list_stations


def post_station(admin, **fields):
    return admin.post(f"/conveyors/{admin.site.conveyor_id}/stations", STATION | fields)


def post_range(admin, query="", **fields):
    return admin.post(f"/conveyors/{admin.site.conveyor_id}/station-ranges{query}", RANGE | fields)


def put_roller(admin, **fields):
    return admin.put(f"/rollers/{admin.site.roller_ids[ROLLER_KEY]}", ROLLER | fields)


def test_pages_stations_by_chainage(planner, site):
    pages = planner.list_pages(f"/sites/{site.site_id}/stations", limit=2)
    chainages = [station["chainage"] for page in pages for station in page]
    assert chainages == [0.4, 1.2, 2.4, 3, 3.6, 4.8, 6]


def test_sorts_codes_naturally(admin):
    for code in ("X128", "X127A", "X9", "X127"):
        post_station(admin, code=code)
    assert list_station_codes(admin, search="x", sort="code") == ["X9", "X127", "X127A", "X128"]


@pytest.mark.parametrize(
    ("search", "expected_codes"),
    [
        ("c3", ["C-0003"]),
        ("cv-101 2", ["C-0002", "R-0002"]),
        ("rv-133", ["R-0002"]),
        ("418833", ["I-0001"]),
        ("%", []),
        ("([\\", []),
    ],
)
def test_searches_codes_parts_and_item_numbers(planner, search, expected_codes):
    assert list_station_codes(planner, search=search) == expected_codes


def test_filters_by_open_faults(planner):
    log_fault(planner)
    assert list_station_codes(planner, state="faulty") == ["C-0001"]


def test_summary_counts_rollers_in_service(admin, site):
    admin.post(f"/rollers/{site.roller_ids['C-0003 left']}/archive")
    summary = admin.get(f"/sites/{site.site_id}/register").json()
    assert (summary["rollerCount"], summary["undatedRollerCount"]) == (19, 2)


def test_new_station_has_its_rollers_from_left_to_right(admin):
    rollers = post_station(admin, slots=["right", "left"]).json()["rollers"]
    assert [(item["slot"], item["diameterMm"]) for item in rollers] == [
        ("left", 152),
        ("right", 152),
    ]


def test_carry_and_impact_stations_cannot_share_a_code(admin):
    assert_problem(post_station(admin, code="i-0001"), 409, "station_code_in_use")


def test_carry_and_return_stations_can_share_a_code(admin):
    assert post_station(admin, code="R-0001").status_code == 201


def test_refuses_a_part_that_the_catalogue_lacks(admin):
    assert_problem(post_station(admin, partNumber="Nothing"), 422, "part_not_in_catalogue")


def test_edited_station_reaches_the_incremental_bundle(admin):
    revision = get_bundle(admin)["revision"]
    admin.put(f"/stations/{get_roller(admin)['stationId']}", STATION)
    stations = get_bundle(admin, sinceRevision=revision)["stations"]
    assert [(item["code"], item["chainage"]) for item in stations] == [("C-0050", 60)]


def test_archived_station_leaves_phones_with_its_rollers(admin):
    revision, station_id = get_bundle(admin)["revision"], get_roller(admin)["stationId"]
    admin.post(f"/stations/{station_id}/archive")
    deleted_ids = get_bundle(admin, sinceRevision=revision)["deletedIds"]
    assert (deleted_ids["stations"], len(deleted_ids["rollers"])) == ([station_id], 3)


def test_archived_station_is_listed_apart_until_restored(admin):
    station_id = get_roller(admin)["stationId"]
    admin.post(f"/stations/{station_id}/archive")
    assert list_station_codes(admin, state="archived") == ["C-0001"]
    admin.post(f"/stations/{station_id}/restore")
    assert list_station_codes(admin, state="archived") == []


def test_range_numbers_and_spaces_its_stations(admin):
    post_range(admin)
    stations = [(item["code"], item["chainage"]) for item in list_stations(admin)[-4:]]
    assert stations == [("C-0098", 100), ("C-0099", 101.2), ("C-0100", 102.4), ("C-0101", 103.6)]


def test_range_dry_run_counts_and_stores_nothing(admin):
    summary = post_range(admin, "?dryRun=true", lastCode="C-2697").json()
    assert (summary["rollerCount"], summary["lastChainage"]) == (7800, 3218.8)
    assert len(list_stations(admin)) == 7


def test_range_that_overlaps_a_station_adds_nothing(admin):
    problem = assert_problem(post_range(admin, firstCode="C-0004"), 409, "station_code_in_use")
    assert "C-0004" in problem["detail"]
    assert len(list_stations(admin)) == 7


@pytest.mark.parametrize("last_code", ["R-0101", "C-0097", "C-99999", "End"])
def test_refuses_an_impossible_range(admin, last_code):
    assert_problem(post_range(admin, lastCode=last_code), 422, "invalid_range")


def test_refuses_a_second_roller_in_a_slot(admin):
    path = f"/stations/{get_roller(admin)['stationId']}/rollers"
    assert_problem(admin.post(path, ROLLER | {"slot": "left"}), 409, "slot_in_use")


def test_corrected_roller_takes_the_specification_of_its_part(admin):
    put_roller(admin, partNumber="RI-159-380-6308")
    roller = get_roller(admin)
    assert (roller["ratedLifeDays"], roller["installedAt"]) == (540, "2025-06-01")


def test_refuses_a_future_install_date(admin):
    assert_problem(put_roller(admin, installedAt="2999-01-01"), 422, "date_in_future")


def test_an_edit_cannot_overwrite_a_replacement(admin):
    log_replacement(admin)
    assert_problem(put_roller(admin), 409, "roller_replaced")
