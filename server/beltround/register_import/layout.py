"""Finds the table, its header row and what each column holds; asks where the file is ambiguous."""

from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from openpyxl.utils import get_column_letter

from beltround.core.errors import ApiError, ErrorCode
from beltround.register_import.delimited_text import open_delimited_text
from beltround.register_import.headers import (
    FIELD_LABELS,
    REQUIRED_FIELDS,
    is_unused_header,
    match_field,
)
from beltround.register_import.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT
from beltround.register_import.refusals import build_question, build_unreadable_error
from beltround.register_import.schemas import (
    FileColumn,
    FileLayout,
    ImportAnswers,
    ImportQuestion,
    RegisterField,
)
from beltround.register_import.tables import Row, Table
from beltround.register_import.text_values import POSITIONS, format_cell, normalize_word
from beltround.register_import.workbook import ZIP_SIGNATURE, open_workbook

SAMPLE_COUNT = 3
MIN_MATCHED_HEADER_COUNT = 3
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class _Candidate:
    table: Table
    first_rows: list[Row]
    header_index: int
    matched_count: int

    @property
    def header(self) -> Row:
        return self.first_rows[self.header_index]


def open_table(data: bytes, answers: ImportAnswers) -> tuple[Table, FileLayout]:
    if data.startswith(_COMPOUND_FILE_SIGNATURE):
        raise build_unreadable_error(
            "This is an old Excel file (XLS), or it has a password. "
            "Save it as XLSX or CSV, without a password."
        )
    tables = open_workbook(data) if data.startswith(ZIP_SIGNATURE) else open_delimited_text(data)
    candidate = _choose_candidate(tables, answers)
    layout = FileLayout(
        sheet=candidate.table.sheet,
        header_row=candidate.header_index + 1,
        columns=list(_describe_columns(candidate, answers)),
    )
    if detail := _find_column_question(layout.columns, is_answered=bool(answers.columns)):
        raise build_question(ImportQuestion.COLUMNS, detail, layout=layout)
    return candidate.table, layout


def _choose_candidate(tables: Sequence[Table], answers: ImportAnswers) -> _Candidate:
    candidates = [
        candidate
        for table in tables
        if answers.sheet in (None, table.sheet) and (candidate := _find_header(table))
    ]
    if not candidates:
        raise build_unreadable_error(
            "This file has no row of column headers above its rollers. Add one, as in the "
            "template, with conveyor, station, chainage, position, slot and part number."
        )
    recognized = [item for item in candidates if item.matched_count >= MIN_MATCHED_HEADER_COUNT]
    sheets = [item.table.sheet for item in recognized or candidates if item.table.sheet]
    if len(sheets) > 1:
        detail = "Several sheets of this workbook could be a register. Choose the one to import."
        raise build_question(ImportQuestion.SHEET, detail, sheets)
    return max(candidates, key=lambda item: (item.matched_count, len(item.header)))


def _find_header(table: Table) -> _Candidate | None:
    rows: list[Row] = []
    # The wrong delimiter can break the quoting. With the right one, the full pass reports it.
    with suppress(ApiError):
        rows.extend(
            row[:MAX_COLUMN_COUNT] for row in islice(table.read_rows(), HEADER_SEARCH_ROW_COUNT)
        )
    candidates = []
    for index, row in enumerate(rows):
        matched_count = len(set(map(match_field, row)) - {None})
        if matched_count >= MIN_MATCHED_HEADER_COUNT:
            candidates.append(_Candidate(table, rows, index, matched_count))
    if candidates:
        return max(candidates, key=lambda item: item.matched_count)
    return _find_unrecognized_header(table, rows)


def _find_unrecognized_header(table: Table, rows: list[Row]) -> _Candidate | None:
    """Take the first full row, unless it is a roller: as a header, that roller would be lost."""
    for index, row in enumerate(rows):
        words = [word for cell in row if (word := normalize_word(cell))]
        if len(words) >= len(REQUIRED_FIELDS):
            is_roller = any(word in POSITIONS or word.isdigit() for word in words)
            return None if is_roller else _Candidate(table, rows, index, 0)
    return None


def _describe_columns(candidate: _Candidate, answers: ImportAnswers) -> Iterator[FileColumn]:
    if answers.columns and len(answers.columns) != len(candidate.header):
        detail = f"This file has {len(candidate.header)} columns, not {len(answers.columns)}."
        raise ApiError(ErrorCode.INVALID_INPUT, detail)
    data_rows = candidate.first_rows[candidate.header_index + 1 :]
    for index, header in enumerate(candidate.header):
        field = answers.columns[index] if answers.columns else match_field(header)
        values = dict.fromkeys(format_cell(row[index]) for row in data_rows if index < len(row))
        yield FileColumn(
            letter=get_column_letter(index + 1),
            header=format_cell(header),
            field=None if field == "ignored" else field,
            samples=list(filter(None, values))[:SAMPLE_COUNT],
        )


def _find_column_question(columns: Sequence[FileColumn], *, is_answered: bool) -> str | None:
    """Return the question about `columns`, if there is one."""
    fields = [column.field for column in columns]
    for field in RegisterField:
        if fields.count(field) > 1:
            letters = " and ".join(column.letter for column in columns if column.field is field)
            return f"Columns {letters} could each hold the {FIELD_LABELS[field]}. Choose one."
    missing_fields = [field for field in RegisterField if field not in fields]
    if labels := [FIELD_LABELS[field] for field in missing_fields if field in REQUIRED_FIELDS]:
        return f"No column was recognised for: {', '.join(labels)}. Choose it, or add it."
    unknown_headers = [
        f"“{column.header}”" if column.header else f"column {column.letter}"
        for column in columns
        if column.field is None and column.samples and not is_unused_header(column.header)
    ]
    if missing_fields and unknown_headers and not is_answered:
        labels = [FIELD_LABELS[field] for field in missing_fields]
        return (
            f"No column was recognised for: {', '.join(labels)}. "
            f"Check whether it is in {' or '.join(unknown_headers)}."
        )
    return None
