"""Any file is imported, or refused with a reason. The test client raises a server error."""

from io import BytesIO
from zipfile import ZipFile

import hypothesis
import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE

from tests.support.api import sign_in_as
from tests.support.registers import (
    HEADER,
    ROWS,
    build_csv,
    build_workbook,
    import_register,
    post_register,
    read_stored_rows,
    save_workbook,
)

# A refusal takes milliseconds, so these afford more examples than the OpenAPI operations.
more_examples = hypothesis.settings(max_examples=4 * hypothesis.settings().max_examples)

ENCODINGS = st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"])
DELIMITERS = st.sampled_from(",;\t|")
TEXT_CELLS = st.one_of(
    st.text(st.characters(codec="utf-8")),
    st.text("0123456789.,+-/ e:'mT", max_size=12),
    st.from_regex(r"[0-9]{1,5}[-/. ]([0-9]{1,3}|Feb|sept)[-/. ][0-9]{1,5}", fullmatch=True),
    st.sampled_from(["", "\x00", "\\N", "nan", "²", "9" * 5000, "İ" * 40, *HEADER, *ROWS[0]]),
)
WORKBOOK_CELLS = st.one_of(
    TEXT_CELLS.map(lambda text: ILLEGAL_CHARACTERS_RE.sub("", text)),
    st.sampled_from(["_x0000_", "=1/0", "#N/A", None]),
    *(st.integers(), st.floats(), st.booleans(), st.datetimes(), st.times()),
)
XML_FRAGMENTS = st.sampled_from([b"", b"0", b"-1", b"1e999", b"nan", b"9" * 30, b"ZZZZ1", b"d"])


@st.composite
def generate_tables(draw, cells):
    """Return the header and the rows of a valid register, with up to three cells replaced."""
    table = [list(row) for row in [HEADER, *ROWS]]
    for _ in range(draw(st.integers(1, 3))):
        row = table[draw(st.integers(0, len(ROWS)))]
        row[draw(st.integers(0, len(HEADER) - 1))] = draw(cells)
    return table[1:], table[0]


@st.composite
def generate_damaged_copies(draw, content):
    start = draw(st.integers(0, len(content)))
    return (
        content[:start] + draw(st.binary(max_size=8)) + content[start + draw(st.integers(0, 8)) :]
    )


@st.composite
def generate_workbooks_with_a_changed_xml_value(draw):
    source, output = ZipFile(BytesIO(save_workbook(build_workbook()))), BytesIO()
    parts = ["xl/worksheets/sheet1.xml", "xl/workbook.xml", "xl/styles.xml", "[Content_Types].xml"]
    changed_name = draw(st.sampled_from(parts))
    with ZipFile(output, "w") as archive:
        for name in source.namelist():
            segments = source.read(name).split(b'"')
            if name == changed_name:
                # Every second segment is an attribute's value.
                index = draw(st.sampled_from(range(1, len(segments), 2)))
                segments[index] = draw(XML_FRAGMENTS)
            archive.writestr(name, b'"'.join(segments))
    return output.getvalue()


def assert_imported_or_refused(admin, content):
    response = post_register(admin, content, is_dry_run=True)
    assert response.status_code == 200 or response.json()["code"].startswith("register_")


@more_examples
@given(content=st.binary() | generate_damaged_copies(build_csv()))
def test_damaged_text(admin, content):
    assert_imported_or_refused(admin, content)


@more_examples
@given(content=generate_damaged_copies(save_workbook(build_workbook())))
def test_damaged_archive(admin, content):
    assert_imported_or_refused(admin, content)


# openpyxl warns about the damaged parts that it skips.
@pytest.mark.filterwarnings("ignore::UserWarning:openpyxl")
@more_examples
@given(content=generate_workbooks_with_a_changed_xml_value())
def test_damaged_workbook_xml(admin, content):
    assert_imported_or_refused(admin, content)


@more_examples
@given(table=generate_tables(TEXT_CELLS), delimiter=DELIMITERS)
def test_any_text_cell(admin, table, delimiter):
    assert_imported_or_refused(admin, build_csv(*table, delimiter=delimiter))


@more_examples
@given(table=generate_tables(WORKBOOK_CELLS))
def test_any_workbook_cell(admin, table):
    assert_imported_or_refused(admin, save_workbook(build_workbook(*table)))


@given(order=st.permutations(range(len(HEADER))), encoding=ENCODINGS, delimiter=DELIMITERS)
def test_column_order_and_dialect_do_not_change_the_result(
    client, create_site, order, encoding, delimiter
):
    admin = sign_in_as(client, create_site(), "admin")
    header, *rows = ([row[index] for index in order] for row in [HEADER, *ROWS])
    import_register(admin, build_csv(rows, header, encoding, delimiter=delimiter))
    assert sorted(read_stored_rows(admin)) == sorted(ROWS)
