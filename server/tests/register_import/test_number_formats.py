"""A workbook's number format decides how a code reads, and never changes a measurement."""

import pytest

from tests.support.registers import (
    HEADER,
    ROWS,
    build_workbook,
    change_row,
    import_register,
    list_row_errors,
    read_stored_rows,
    save_workbook,
)


def build_formatted_workbook(column, value, number_format):
    workbook = build_workbook([change_row(ROWS[0], **{column: value})])
    workbook.active.cell(2, HEADER.index(column) + 1).number_format = number_format
    return save_workbook(workbook)


@pytest.mark.parametrize(
    ("value", "number_format", "expected_code"),
    [
        (21, '"C-"0000', "C-0021"),
        (21, r"\C000", "C021"),
        (21, '0000"A"', "0021A"),
        (121, r"00\-00", "01-21"),
        (12345, "00-00", "123-45"),
        (1.1, "0.00", "1.10"),
        (1.125, "0.00", "1.125"),
        (21, "0.00", "21"),
        (100231, "#,##0", "100231"),
        (1234, "##-##", "12-34"),
        (21, '"C-"#000;[Red]-0', "C-021"),
        (21, "_-* #,##0_-", "21"),
    ],
)
def test_reads_a_code_with_its_format(admin, value, number_format, expected_code):
    import_register(admin, build_formatted_workbook("station", value, number_format))
    assert read_stored_rows(admin) == [change_row(ROWS[0], station=expected_code)]


@pytest.mark.parametrize(
    ("value", "number_format"),
    [(1.25, "0.000"), (2.437, "0.0"), (2.4, "0000"), (1.25, '0.000" m"'), (120.5, '"CH "0.0')],
)
def test_reads_a_chainage_by_its_value(admin, value, number_format):
    import_register(admin, build_formatted_workbook("chainage_m", value, number_format))
    assert float(read_stored_rows(admin)[0][HEADER.index("chainage_m")]) == value


@pytest.mark.parametrize(
    ("column", "value", "number_format", "expected_text"),
    [
        ("diameter_mm", 6, '0" in"', "6 in"),
        ("chainage_m", 1.25, r'0.00\ "km"', "1.25 km"),
        ("chainage_m", 1.234, '0.0" km"', "1.234 km"),
        ("chainage_m", 1.25, '#.##" km"', "1.25 km"),
        ("chainage_m", 1.25, 'General" km"', "1.25 km"),
        ("chainage_m", 1250, '#,##0" ft";[Red]-#,##0" ft"', "1250 ft"),
    ],
)
def test_refuses_a_number_shown_in_another_unit(admin, column, value, number_format, expected_text):
    [error] = list_row_errors(admin, build_formatted_workbook(column, value, number_format))
    assert (error["column"], error["value"]) == (column, expected_text)


def test_skips_a_row_of_formatted_zeros(admin):
    workbook = build_workbook([*ROWS, [0] * len(HEADER)])
    for cell in workbook.active[workbook.active.max_row]:
        cell.number_format = "0.00"
    import_register(admin, save_workbook(workbook))
    assert read_stored_rows(admin) == ROWS
