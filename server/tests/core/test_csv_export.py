from io import BytesIO
from zoneinfo import ZoneInfo

import pytest

from beltround.core.csv_export import escape_text, write_csv


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-2 mm", "@SUM(A1)", "  =1", "\tx", "\uff1d1", "'a", "007", "3/4", "1E5"]
)
def test_escapes_text_that_a_spreadsheet_would_change(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "CV-101", "127A", "6204", "2 rollers = noisy"])
def test_leaves_other_text_alone(text):
    assert escape_text(text) == text


def test_file_has_a_byte_order_mark_and_quotes_text():
    output = BytesIO()
    write_csv({"Name": str, "Length": len}, ["é;x"], ZoneInfo("UTC"), output)
    assert output.getvalue().decode() == '\ufeff"Name","Length"\r\n"é;x",3\r\n'
