from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from beltround.core.xlsx_export import Sheet, SheetColumn, build_xlsx_response


@pytest.mark.parametrize(
    "text", ["=1+1", "#N/A", "007", "3/4", "bell\x07", "_x0041_", "{=1}", "<r>a</r>", " a "]
)
def test_text_stays_text(text):
    sheet = Sheet("Rows", {"Text": SheetColumn(10, lambda row: row)}, [text])
    response = build_xlsx_response("rows", [sheet], "UTC")
    cell = load_workbook(BytesIO(response.body))["Rows"]["A2"]
    assert (cell.data_type, unescape(cell.value)) == ("s", text)
