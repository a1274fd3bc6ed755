import pytest
from PIL import ImageDraw
from sqlalchemy import update

from beltround.idlers.models import IdlerStationModel
from beltround.reports import labels
from beltround.sites.models import ConveyorModel
from dev.checklists import DAILY
from dev.isolated_site import create_isolated_site
from tests.support.api import assert_problem, read_json, sign_in_as
from tests.support.idlers import get_bundle, set_archived
from tests.support.pdf_files import (
    SCAN_DPI,
    open_pdf,
    read_text,
    render_page,
    scan_barcodes,
    scan_links,
)

WALKING_ORDER = ["I-0001", "C-0001", "C-0002", "R-0001", "C-0003", "C-0004", "R-0002"]
PIXELS_PER_MM = SCAN_DPI / 25.4


def get_labels(user, **params):
    return user.get(f"/conveyors/{user.site.conveyor_id}/station-labels", **params)


def get_station_ids(user):
    return {station["code"]: station["id"] for station in get_bundle(user)["stations"]}


def scan_station_codes(user, **params):
    """Resolve each label through the bundle, as a phone does."""
    prefix = f"beltround://sites/{user.site.site_id}/stations/"
    codes = {prefix + station_id: code for code, station_id in get_station_ids(user).items()}
    document = open_pdf(get_labels(user, includeConveyor=False, **params))
    return [codes[link] for link in scan_links(document)]


@pytest.fixture
def long_conveyor_planner(client, database):
    with database.sessions.begin() as session:
        site = create_isolated_site(session, DAILY, extra_station_count=20)
    return sign_in_as(client, site, "planner")


@pytest.mark.parametrize("sheet", ["a4_small", "a4_large", "letter"])
def test_labels_resolve_to_all_stations_in_walking_order(planner, sheet):
    assert scan_station_codes(planner, sheet=sheet) == WALKING_ORDER


def test_first_label_is_the_conveyors(planner, site):
    expected_link = f"beltround://sites/{site.site_id}/conveyors/{site.conveyor_id}"
    assert scan_links(open_pdf(get_labels(planner)))[0] == expected_link


def test_conveyor_label_prints_alone(planner):
    assert len(scan_links(open_pdf(get_labels(planner, includeStations=False)))) == 1


def test_conveyor_label_omits_a_name_that_repeats_the_code(planner, site, run_sql):
    run_sql(update(ConveyorModel).where(ConveyorModel.id == site.conveyor_id).values(name="CV-101"))
    response = get_labels(planner, includeStations=False)
    assert read_text(open_pdf(response)) == "Conveyor\nCV-101\nTest Site"


def test_label_names_its_station(planner):
    response = get_labels(planner, includeConveyor=False, fromStation="C-0002", toStation="C-0002")
    assert read_text(open_pdf(response)) == "CV-101\nC-0002\nCarry\n2.4 m\nTest Site"


def test_range_includes_both_ends_in_any_letter_case(planner):
    codes = scan_station_codes(planner, fromStation=" c-0002", toStation="c-0003")
    assert codes == ["C-0002", "R-0001", "C-0003"]


def test_position_limits_the_stations(planner):
    assert scan_station_codes(planner, position="return") == ["R-0001", "R-0002"]


def test_archived_station_has_no_label(planner, database, site):
    set_archived(database, site, IdlerStationModel, get_station_ids(planner)["R-0001"])
    assert scan_station_codes(planner, position="return") == ["R-0002"]


def test_label_reads_under_a_smear(planner):
    image = render_page(open_pdf(get_labels(planner, includeStations=False))[0])
    [barcode] = scan_barcodes(image)
    corner = barcode.position.top_left
    smear = [corner.x + 10 * PIXELS_PER_MM, corner.y + 10 * PIXELS_PER_MM]
    ImageDraw.Draw(image).circle([value + 20 for value in smear], 4 * PIXELS_PER_MM, fill="black")
    assert [item.text for item in scan_barcodes(image)] == [barcode.text]


def test_used_labels_stay_blank(planner):
    document = open_pdf(get_labels(planner, includeStations=False, usedLabelCount=20))
    [barcode] = scan_barcodes(render_page(document[0]))
    corner = barcode.position.top_left
    assert 139.3 < corner.x / PIXELS_PER_MM < 150
    assert 243.8 < corner.y / PIXELS_PER_MM < 255


def test_labels_continue_on_further_sheets(long_conveyor_planner):
    document = open_pdf(get_labels(long_conveyor_planner))
    assert [len(scan_barcodes(render_page(page))) for page in document] == [21, 7]


def test_summary_counts_the_labels_and_sheets(long_conveyor_planner):
    path = f"/conveyors/{long_conveyor_planner.site.conveyor_id}/station-labels/summary"
    summary = read_json(long_conveyor_planner.get(path, usedLabelCount=15))
    assert (summary["labelCount"], summary["sheetCount"]) == (28, 3)
    assert (summary["firstLabel"]["code"], summary["lastLabel"]["code"]) == ("CV-101", "C-0024")


def test_long_text_prints_whole(planner, site, run_sql):
    code, name = "Förderband-Ø1200/Ж-" + "9" * 11, "<b>Überlandband</b> " + "long name " * 8
    conveyor = update(ConveyorModel).where(ConveyorModel.id == site.conveyor_id)
    run_sql(conveyor.values(code=code, name=name))
    response = get_labels(planner, includeStations=False)
    assert read_text(open_pdf(response)).split()[1:-2] == [code, *name.split()]
    assert response.headers["content-disposition"].isascii()


@pytest.mark.parametrize(
    ("params", "expected_detail"),
    [
        ({"fromStation": "C-9"}, "CV-101 has no station “C-9”."),
        ({"toStation": "C-0001", "position": "return"}, "CV-101 has no return station “C-0001”."),
        ({"fromStation": "C-0003", "toStation": "C-0001"}, "“C-0003” comes after “C-0001”."),
        ({"includeStations": False, "includeConveyor": False}, "There are no labels"),
        ({"usedLabelCount": 21}, "This sheet has 21 labels"),
    ],
)
def test_explains_a_choice_that_cannot_be_printed(planner, params, expected_detail):
    problem = assert_problem(get_labels(planner, **params), 422, "invalid_input")
    assert problem["detail"].startswith(expected_detail)


def test_refuses_a_null_character(planner):
    assert_problem(get_labels(planner, fromStation="\x00"), 422, "invalid_input")


def test_refuses_more_stations_than_the_limit(planner, monkeypatch):
    monkeypatch.setattr(labels, "MAX_STATION_COUNT", 6)
    assert "up to 6 stations" in assert_problem(get_labels(planner), 422, "invalid_input")["detail"]


def test_refuses_an_archived_conveyor(planner, database, site):
    set_archived(database, site, ConveyorModel, site.conveyor_id)
    assert "archived" in assert_problem(get_labels(planner), 422, "invalid_input")["detail"]
