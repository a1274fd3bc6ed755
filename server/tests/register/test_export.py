from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.api import sign_in_as
from tests.support.idlers import log_replacement
from tests.support.registers import (
    HEADER,
    ROWS,
    build_csv,
    change_row,
    count_changes,
    import_register,
    read_stored_rows,
)

FORMATS = ["csv", "xlsx"]
AWKWARD_CODES = ["=1+1", "-5", "@SUM(A1)", "1E5", "3/4", "''A", "''0004", "_x0041_", '6" roll; a,b']


def export_register(reader, file_format, **params):
    path = f"/sites/{reader.site.site_id}/register/export"
    return reader.get(path, format=file_format, **params).content


@pytest.fixture
def awkward_rows(admin):
    rows = [
        change_row(ROWS[5], station=code, part_number=code, chainage_m=f"{index}.125")
        for index, code in enumerate(AWKWARD_CODES, 1)
    ]
    import_register(admin, build_csv([*ROWS[:5], *rows]))
    return read_stored_rows(admin)


@pytest.mark.parametrize("file_format", FORMATS)
def test_imports_again_without_changes(admin, technician, awkward_rows, file_format):
    log_replacement(technician, newPartNumber="Not in the catalogue")
    assert count_changes(import_register(admin, export_register(admin, file_format))) == {}


@pytest.mark.parametrize("file_format", FORMATS)
def test_copies_the_register_to_another_site(client, admin, other_site, awkward_rows, file_format):
    other_admin = sign_in_as(client, other_site, "admin")
    import_register(other_admin, export_register(admin, file_format))
    assert read_stored_rows(other_admin) == awkward_rows


def test_csv_escapes_formulas(admin, awkward_rows):
    assert '"\'=1+1"' in export_register(admin, "csv").decode()


def test_xlsx_stores_formulas_as_text(admin, awkward_rows):
    sheet = load_workbook(BytesIO(export_register(admin, "xlsx"))).active
    assert [cell.data_type for cell in sheet["B"] if cell.value == "=1+1"] == ["s"]


def test_exports_one_conveyor(admin, site):
    import_register(admin)
    assert b"BC-7" not in export_register(admin, "csv", conveyorId=site.conveyor_id)


def test_template_has_the_headers_and_keeps_codes_as_text(admin, site):
    content = admin.get(f"/sites/{site.site_id}/register/template").content
    sheet = load_workbook(BytesIO(content)).active
    assert list(sheet.values) == [tuple(HEADER)]
    assert sheet.column_dimensions["B"].number_format == "@"
