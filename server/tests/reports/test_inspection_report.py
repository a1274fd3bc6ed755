import subprocess
import sys

import pytest
from PIL import Image
from sqlalchemy import update

from beltround.reports.pdf import photos
from beltround.sites.models import ConveyorModel
from tests.support.api import assert_problem, read_json, run_in_parallel
from tests.support.idlers import get_roller
from tests.support.pdf_files import list_image_sizes, open_pdf, read_text
from tests.support.records import build_answers, encode_image, submit_inspection, upload_photo
from tests.support.templates import build_edit

EXIF_ORIENTATION_TAG = 0x0112


def create_report(author, answers=None, **fields):
    inspection = submit_inspection(author, answers, **fields)
    return open_pdf(author.get(f"/inspections/{inspection['id']}/report"))


def read_report_with_comment(author, comment, outcome="corrective"):
    return read_text(create_report(author, build_answers(outcome, comment=comment)))


@pytest.mark.parametrize(
    "expected_text",
    [
        "Daily walk",
        "CV-101 · Primary crusher discharge",
        "Test Site",
        "Test Technician",
        "8 Jan 2026, 08:30",
        "Australia/Perth",
        "-22.69412, 117.79305",
        "No corrective or critical answers.",
        "Not answered",
    ],
)
def test_report_states(technician, expected_text):
    assert expected_text in read_text(create_report(technician))


def test_omits_a_conveyor_name_that_repeats_the_code(technician, site, run_sql):
    run_sql(update(ConveyorModel).where(ConveyorModel.id == site.conveyor_id).values(name="CV-101"))
    assert "CV-101" in read_text(create_report(technician)).splitlines()


def test_says_when_the_location_is_missing(technician):
    assert "Not recorded" in read_text(create_report(technician, lat=None, lng=None))


def test_critical_findings_come_before_corrective_ones_and_the_answers(technician):
    text = read_text(create_report(technician, build_answers("corrective", "critical")))
    findings, answers = text.split("All answers")
    assert findings.index("Guard missing") < findings.index("Drifting")
    assert answers.index("Drifting") < answers.index("Guard missing")


def test_finding_shows_the_status_of_its_event(technician, planner):
    inspection = submit_inspection(technician, build_answers("corrective"))
    [event] = technician.list_items("/me/events")
    read_json(planner.post(f"/events/{event['id']}/acknowledge"))
    response = planner.get(f"/inspections/{inspection['id']}/report")
    assert "Event acknowledged" in read_text(open_pdf(response))


def test_finding_names_its_station(technician):
    answers = build_answers("corrective", stationId=get_roller(technician)["stationId"])
    assert "Station C-0001 (carry) at 1.2 m" in read_text(create_report(technician, answers))


def test_uses_the_wording_of_the_answered_version(technician, admin, site):
    assert admin.post(f"/templates/{site.template_id}/versions", build_edit()).is_success
    assert "Tracking true" in read_text(create_report(technician, templateVersion=1))


@pytest.mark.parametrize(
    "comment",
    [
        "Crème brûlée, Łódź, Việt, İstanbul, straße",
        "Ράουλο φθαρμένο. Ролик изношен",
        "Ø152 at 85 °C ± 2, gap ≥ 5 mm → ✓ ½ m² €",
        "<b>bold</b> <img src='x'/> <br/> &amp; &#65; a < b & c (\\) %s {0}",
        "First line\nSecond line",
    ],
)
def test_comment_prints_as_typed(technician, comment):
    assert comment in read_report_with_comment(technician, comment)


@pytest.mark.parametrize(
    ("comment", "expected_text"),
    [
        ("Cafe\N{COMBINING ACUTE ACCENT}", "Café"),
        ("Hot 漢 🔥", "Hot [U+6F22] [U+1F525]"),
        ("Bell\x07", "Bell[U+0007]"),
        ("Done ✔\N{VARIATION SELECTOR-16} now", "Done ✓ now"),
    ],
)
def test_no_character_disappears(technician, comment, expected_text):
    assert expected_text in read_report_with_comment(technician, comment)


@pytest.mark.parametrize("outcome", ["ok", "critical"])
@pytest.mark.parametrize("comment", ["Ж\n" * 500, "Ж" * 1000], ids=["lines", "word"])
def test_longest_comment_prints_whole(technician, comment, outcome):
    assert read_report_with_comment(technician, comment, outcome).count("Ж") == comment.count("Ж")


def test_pages_are_numbered(technician):
    document = create_report(technician, build_answers(comment="Line\n" * 50))
    assert f"Page 1 of {len(document)}" in " ".join(read_text(document).split())


@pytest.mark.parametrize("outcome", ["ok", "critical"])
def test_prints_each_photo_once(technician, outcome):
    photo_ids = [upload_photo(technician) for _ in range(5)]
    document = create_report(technician, build_answers(outcome, photoIds=photo_ids))
    assert list_image_sizes(document) == [(1000, 750)] * 5


def test_photo_is_upright(technician):
    exif = Image.Exif()
    exif[EXIF_ORIENTATION_TAG] = 6
    answers = build_answers(photoIds=[upload_photo(technician, encode_image(exif=exif))])
    assert list_image_sizes(create_report(technician, answers)) == [(750, 1000)]


def test_many_photos_print_as_thumbnails(technician, monkeypatch):
    monkeypatch.setattr(photos, "MAX_PRINT_SIZE_PHOTO_COUNT", 1)
    answers = build_answers(photoIds=[upload_photo(technician), upload_photo(technician)])
    assert list_image_sizes(create_report(technician, answers)) == [(480, 360)] * 2


def test_says_when_a_photo_file_is_gone(technician, settings):
    photo_id = upload_photo(technician)
    next(settings.media_directory.rglob(f"{photo_id}.jpg")).unlink()
    document = create_report(technician, build_answers(photoIds=[photo_id]))
    assert "1 photo is no longer on the server." in read_text(document)


def test_technician_cannot_print_a_colleagues_inspection(technician, second_technician):
    path = f"/inspections/{submit_inspection(technician)['id']}/report"
    assert_problem(second_technician.get(path), 404, "not_found")


def test_parallel_requests_each_get_a_whole_report(technician):
    path = f"/inspections/{submit_inspection(technician)['id']}/report"
    responses = run_in_parallel(*[lambda: technician.get(path)] * 4)
    assert all("All answers" in read_text(open_pdf(response)) for response in responses)


def test_api_starts_without_the_pdf_libraries():
    script = "import sys, beltround.app; print({'reportlab', 'fontTools'} & sys.modules.keys())"
    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "set()"
