from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from beltround.register_import import limits
from tests.support.api import assert_problem
from tests.support.idlers import get_bundle
from tests.support.records import encode_image
from tests.support.registers import (
    HEADER,
    ROWS,
    build_csv,
    build_workbook,
    change_row,
    change_rows,
    import_register,
    list_row_errors,
    post_register,
    save_workbook,
)


def build_zip(name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("column", "value", "expected_text"),
    [
        ("position", "retrun", "carry, return or impact"),
        ("slot", "", "left, centre"),
        ("conveyor", "", "empty"),
        ("conveyor", '"', "value above"),
        ("station", "''", "value above"),
        ("part_number", "Ditto", "value above"),
        ("bearing", "as above", "value above"),
        ("chainage_m", "-1", "between 0"),
        ("chainage_m", "12 ft", "metres"),
        ("chainage_m", "2.5", "Row 2 has 2.4"),
        ("position", "carry", "Row 2 has impact"),
        ("slot", "LH", "duplicate of row 2"),
        ("part_number", "P" * 41, "41 characters"),
        ("part_number", "#N/A", "spreadsheet error"),
        ("part_number", "IMP\x00", "control character"),
        ("item_number", "7.30015E+11", "rounded"),
        ("item_number", "123", "only one"),
        ("diameter_mm", "152.4", "whole number"),
        ("rated_life_days", "0", "from 1"),
        ("installed_at", "2025-02-30", "not a date"),
        ("installed_at", "2024", "not a date"),
        ("installed_at", "2999-01-01", "in the future"),
        ("installed_at", "1900-01-01", "before 1950"),
    ],
)
def test_names_the_row_the_column_and_the_cause(admin, column, value, expected_text):
    content = build_csv([ROWS[0], change_row(ROWS[1], **{column: value}), *ROWS[2:]])
    [error] = list_row_errors(admin, content)
    assert (error["row"], error["column"]) == (3, column)
    assert expected_text in error["message"]


def test_lists_every_error_in_row_order(admin):
    rows = [change_row(ROWS[0], position="retrun"), ROWS[1], ROWS[1], change_row(ROWS[3], slot="?")]
    assert [error["row"] for error in list_row_errors(admin, build_csv(rows))] == [2, 4, 5]


def test_counts_more_errors_than_it_lists(admin):
    problem = post_register(admin, build_csv([change_row(ROWS[0], slot="?")] * 250)).json()
    assert (len(problem["errors"]), problem["errorCount"]) == (200, 250)


def test_one_error_imports_nothing(admin):
    bundle = get_bundle(admin)
    list_row_errors(admin, build_csv([*ROWS, change_row(ROWS[0], position="retrun")]))
    assert get_bundle(admin) == bundle


def test_refuses_mixed_date_orders(admin):
    rows = [
        change_row(ROWS[0], installed_at="31/12/2023"),
        change_row(ROWS[1], installed_at="12/31/2023"),
    ]
    [error] = list_row_errors(admin, build_csv(rows))
    assert (error["row"], "read day first" in error["message"]) == (3, True)


def test_refuses_cells_that_shifted_past_the_header(admin):
    [error] = list_row_errors(admin, build_csv(ROWS[:1]).replace(b"2.4", b"2,4"))
    assert "more cells than the header" in error["message"]


def test_refuses_a_row_of_other_units(admin):
    errors = list_row_errors(admin, build_csv([["", "", "ft", *[""] * 4, "in", "in"], *ROWS]))
    assert {error["row"] for error in errors} == {2}


def test_refuses_a_code_that_became_a_date(admin):
    workbook = build_workbook([change_row(ROWS[0], station=date(2024, 3, 1))])
    assert "into a date" in list_row_errors(admin, save_workbook(workbook))[0]["message"]


def test_refuses_a_new_part_without_its_specification(admin):
    [error] = list_row_errors(admin, build_csv([change_row(ROWS[0], bearing="")]))
    assert "needs its bearing" in error["message"]


def test_refuses_a_stored_code_that_lost_its_leading_zeros(admin):
    import_register(admin)
    content = build_csv(change_rows(ROWS[:3], station=lambda code: code.lstrip("0")))
    assert "has this station as 0021" in list_row_errors(admin, content)[0]["message"]


UNREADABLE_FILES = {
    "is empty": lambda: b"",
    "no rollers": lambda: build_csv([]),
    "no row of column headers": lambda: build_csv(ROWS[1:], ROWS[0]),
    "old Excel file": lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500),
    "damaged": lambda: save_workbook(build_workbook())[:-100],
    "not an Excel workbook": lambda: build_zip("content.xml", "<document/>"),
    "neither text nor": encode_image,
    "Row 2 has a misplaced quotation mark": lambda: build_csv().replace(b"6310", b'"6310', 1),
}


@pytest.mark.parametrize("expected_text", UNREADABLE_FILES)
def test_says_why_a_file_cannot_be_read(admin, expected_text):
    response = post_register(admin, UNREADABLE_FILES[expected_text]())
    assert expected_text in assert_problem(response, 422, "register_unreadable")["detail"]


OVERSIZED_FILES = {
    "50 MB": lambda: bytes(limits.MAX_FILE_BYTES + 1),
    "200 MB": lambda: build_zip("xl/workbook.xml", bytes(limits.MAX_UNZIPPED_BYTES + 1)),
    "500,000 rows": lambda: build_csv([], HEADER[:6]) + b"A,1,1,c,l,P\n" * 500_001,
}


@pytest.mark.parametrize("limit", OVERSIZED_FILES)
def test_names_the_limit_that_a_file_passes(admin, limit):
    response = post_register(admin, OVERSIZED_FILES[limit]())
    assert limit in assert_problem(response, 413, "register_too_large")["detail"]
