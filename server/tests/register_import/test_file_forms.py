"""However people save or type a register, it gives the rows of the canonical file."""

import csv
import unicodedata
from datetime import date

import pytest

from tests.support.registers import (
    HEADER,
    ROWS,
    build_csv,
    build_workbook,
    change_rows,
    import_register,
    read_stored_rows,
    save_workbook,
)

TYPED_HEADER = [
    "Conveyor ID",
    "Frame No",
    "Chainage (m)",
    "Strand",
    "Side",
    "Part No.",
    "Stock code",
    "Dia. [mm]",
    "Face length",
    "Bearing type",
    "Rated Life (days)",
    "Date installed",
]
SLOT_CODES = {"left": "LH", "centre": "C", "right": "R.H.", "single": "Single"}


def format_dates(pattern):
    return change_rows(installed_at=lambda text: date.fromisoformat(text).strftime(pattern))


def build_european_csv():
    rows = change_rows(
        format_dates("%d.%m.%Y"),
        chainage_m=lambda text: text.replace(".", ","),
        position=str.title,
        slot=SLOT_CODES.get,
    )
    rows = [[""] * 12, TYPED_HEADER, *rows, [""] * 12]
    return build_csv(rows, ["Idler register", *[""] * 11], "cp1252", delimiter=";")


def build_typed_workbook():
    rows = change_rows(
        station=lambda text: int(text) if text.isdigit() else text,
        chainage_m=float,
        item_number=int,
        length_mm=int,
        installed_at=date.fromisoformat,
    )
    workbook = build_workbook([[], [*TYPED_HEADER, "Comments"], *rows[:3], [], *rows[3:]], ["Site"])
    for row in workbook.active.iter_rows():
        row[1].number_format, row[6].number_format = "0000", "00000000"
    return save_workbook(workbook)


def build_merged_workbook():
    workbook = build_workbook()
    for cell_range in ("A2:A7", "B2:B4", "C2:C4", "L2:L4", "L5:L6"):
        workbook.active.merge_cells(cell_range)
    return save_workbook(workbook)


def build_workbook_with_merged_headers():
    workbook = build_workbook([["", "", "(m)", *[""] * 4, "mm", "mm", "", "days"], *ROWS])
    for letter in "ABDEFGJL":
        workbook.active.merge_cells(f"{letter}1:{letter}2")
    return save_workbook(workbook)


def build_workbook_with_other_sheets():
    workbook = build_workbook()
    workbook.create_sheet("Read me", 0).append(["Updated after the shutdown"])
    workbook.copy_worksheet(workbook.worksheets[1]).sheet_state = "hidden"
    return save_workbook(workbook)


FILES = {
    "canonical": build_csv,
    "european excel": build_european_csv,
    "utf-8 with bom": lambda: build_csv(encoding="utf-8-sig", quoting=csv.QUOTE_ALL),
    "windows-1252": lambda: build_csv(encoding="cp1252"),
    "utf-16 with tabs": lambda: build_csv(encoding="utf-16", delimiter="\t"),
    "carriage returns": lambda: build_csv(lineterminator="\r"),
    "separator line": lambda: b"sep=;\n" + build_csv(delimiter=";"),
    "spaces around cells": lambda: build_csv().replace(b",", " ,\N{NO-BREAK SPACE}".encode()),
    "zero-width spaces": lambda: build_csv(change_rows(station=lambda text: f"\u200b{text}")),
    "reversed columns": lambda: build_csv([row[::-1] for row in ROWS], HEADER[::-1]),
    "repeated header": lambda: build_csv([*ROWS[:3], HEADER, *ROWS[3:]]),
    "heading and total": lambda: build_csv([["Head end"], *ROWS, ["Total", "6"]]),
    "trailing cell left out": lambda: build_csv([*ROWS[:5], ROWS[5][:-1]]),
    "protected codes": lambda: build_csv(
        change_rows(station="'{}".format, item_number='="{}"'.format)
    ),
    "units": lambda: build_csv(change_rows(chainage_m="{} m".format, length_mm="{}mm".format)),
    "chainage prefix": lambda: build_csv(change_rows(chainage_m="CH {}".format)),
    "nouns after position and slot": lambda: build_csv(
        change_rows(position="{} idler".format, slot="{} roller".format)
    ),
    "wing rollers": lambda: build_csv(
        change_rows(slot=lambda text: text.replace("left", "LH wing"))
    ),
    "thousands": lambda: build_csv(
        change_rows(
            chainage_m=lambda text: f"{float(text):,}", length_mm=lambda text: f"{int(text):,}"
        )
    ),
    "row of units": lambda: build_csv([["", "", "(m)", *[""] * 4, "mm", "mm", "", "days"], *ROWS]),
    "exponents": lambda: build_csv(change_rows(chainage_m=lambda text: f"{float(text):E}")),
    "full-width digits": lambda: build_csv(
        change_rows(length_mm=lambda text: text.replace("6", "\uff16"))
    ),
    "trailing decimals": lambda: build_csv(change_rows(diameter_mm="{}.000".format)),
    "placeholder date": lambda: build_csv([*ROWS[:5], [*ROWS[5][:-1], "N/A"]]),
    "day first": lambda: build_csv(format_dates("%d/%m/%Y")),
    "month first": lambda: build_csv(format_dates("%m/%d/%y")),
    "month name": lambda: build_csv(format_dates("%d-%b-%y")),
    "long date": lambda: build_csv(format_dates("%A, %B %d, %Y")),
    "date with time": lambda: build_csv(format_dates("%Y-%m-%d 00:00:00")),
    "day serials": lambda: build_csv(
        change_rows(installed_at={"2024-11-28": "45624", "2023-02-07": "44964"}.get)
    ),
    "workbook of text": lambda: save_workbook(build_workbook()),
    "workbook of numbers and dates": build_typed_workbook,
    "workbook with merged cells": build_merged_workbook,
    "workbook with headers merged into the row of units": build_workbook_with_merged_headers,
    "workbook with other sheets": build_workbook_with_other_sheets,
}


@pytest.mark.parametrize("form", FILES)
def test_gives_the_canonical_rows(admin, form):
    import_register(admin, FILES[form]())
    assert read_stored_rows(admin) == ROWS


def test_a_later_date_decides_the_order_of_earlier_ones(admin):
    import_register(admin, build_csv(format_dates("%d/%m/%Y")[::-1]))
    assert read_stored_rows(admin) == ROWS[::-1]


def test_composes_accented_letters(admin):
    rows = change_rows(bearing=lambda _text: "6305 étanche")
    import_register(admin, unicodedata.normalize("NFD", build_csv(rows).decode()).encode())
    assert read_stored_rows(admin) == rows


def test_reports_the_rows_that_it_left_out_as_notes(admin):
    assert import_register(admin, FILES["heading and total"]())["noteRows"] == [2, 9]
