import pytest

from tests.support.api import assert_problem
from tests.support.registers import (
    HEADER,
    ROWS,
    build_csv,
    build_workbook,
    change_row,
    import_register,
    post_register,
    read_stored_rows,
    save_workbook,
)

AMBIGUOUS_DATE_FILE = build_csv([change_row(ROWS[0], installed_at="03/04/2024")])
AMBIGUOUS_CHAINAGE_FILE = build_csv([change_row(ROWS[0], chainage_m="1.250")], delimiter=";")


def get_question(admin, content, **answers):
    return assert_problem(post_register(admin, content, **answers), 422, "register_ambiguous")


def build_two_sheet_file():
    workbook = build_workbook(ROWS[:3])
    second_sheet = workbook.create_sheet("Return")
    second_sheet.append(HEADER)
    second_sheet.append(ROWS[5])
    return save_workbook(workbook)


def test_asks_when_every_date_is_ambiguous(admin):
    problem = get_question(admin, AMBIGUOUS_DATE_FILE)
    assert (problem["question"], problem["options"]) == ("date_order", ["03/04/2024"])


@pytest.mark.parametrize(
    ("order", "expected_date"), [("day_first", "2024-04-03"), ("month_first", "2024-03-04")]
)
def test_uses_the_chosen_date_order(admin, order, expected_date):
    import_register(admin, AMBIGUOUS_DATE_FILE, dateOrder=order)
    assert read_stored_rows(admin)[0][-1] == expected_date


def test_does_not_ask_when_day_and_month_are_equal(admin):
    import_register(admin, build_csv([change_row(ROWS[0], installed_at="05/05/2024")]))
    assert read_stored_rows(admin)[0][-1] == "2024-05-05"


def test_asks_whether_a_mark_is_for_decimals_or_thousands(admin):
    assert get_question(admin, AMBIGUOUS_CHAINAGE_FILE)["question"] == "decimal_mark"


@pytest.mark.parametrize(("mark", "expected_chainage"), [("point", "1.25"), ("comma", "1250")])
def test_uses_the_chosen_decimal_mark(admin, mark, expected_chainage):
    import_register(admin, AMBIGUOUS_CHAINAGE_FILE, decimalMark=mark)
    assert read_stored_rows(admin)[0][2] == expected_chainage


def test_another_chainage_decides_the_decimal_mark(admin):
    rows = [change_row(ROWS[5], chainage_m="1.250"), change_row(ROWS[0], chainage_m="2,4")]
    import_register(admin, build_csv(rows, delimiter=";"))
    assert [row[2] for row in read_stored_rows(admin)] == ["1250", "2.4"]


@pytest.mark.parametrize(
    ("header", "expected_text"),
    [
        (change_row(HEADER, slot="Which one"), "recognised for: slot"),
        (change_row(HEADER, item_number="Part"), "Columns F and G"),
        (change_row(HEADER, installed_at="Put in"), "“Put in”"),
        (change_row(HEADER, rated_life_days="Rated life (hours)"), "rated life in days"),
    ],
)
def test_asks_about_an_unclear_header(admin, header, expected_text):
    problem = get_question(admin, build_csv(header=header))
    assert problem["question"] == "columns"
    assert expected_text in problem["detail"]


def test_shows_samples_of_each_column(admin):
    layout = get_question(admin, build_csv(header=change_row(HEADER, slot="Lage")))["layout"]
    assert layout["columns"][4] == {
        "letter": "E",
        "header": "Lage",
        "field": None,
        "samples": ["left", "centre", "right"],
    }


def test_uses_the_chosen_columns_for_headers_in_another_language(admin):
    import_register(
        admin, build_csv(header=[f"Spalte {name[::-1]}" for name in HEADER]), columns=HEADER
    )
    assert read_stored_rows(admin) == ROWS


def test_leaves_out_an_ignored_column(admin):
    import_register(admin, build_csv(), columns=change_row(HEADER, installed_at="ignored"))
    assert {row[-1] for row in read_stored_rows(admin)} == {""}


def test_asks_which_of_several_sheets_to_import(admin):
    problem = get_question(admin, build_two_sheet_file())
    assert (problem["question"], problem["options"]) == ("sheet", ["Sheet", "Return"])


def test_uses_the_chosen_sheet(admin):
    import_register(admin, build_two_sheet_file(), sheet="Return")
    assert read_stored_rows(admin) == [ROWS[5]]
