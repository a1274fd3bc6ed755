"""Turns the rows below the header into values, one roller at a time."""

import re
from collections.abc import Callable, Iterator
from datetime import date
from functools import lru_cache, partial
from itertools import islice

from beltround.register.schemas import MAX_DIAMETER_MM, MAX_LENGTH_MM, MAX_RATED_LIFE_DAYS
from beltround.register_import import text_values
from beltround.register_import.date_values import parse_install_date
from beltround.register_import.headers import is_expected_unit
from beltround.register_import.limits import MAX_LISTED_ROW_COUNT, MAX_ROW_COUNT, MAX_ROW_NUMBER
from beltround.register_import.notation import Notation
from beltround.register_import.number_values import (
    DAYS,
    MILLIMETRES,
    parse_chainage,
    parse_whole_number,
)
from beltround.register_import.refusals import build_row_limit_error
from beltround.register_import.row_errors import RowErrors
from beltround.register_import.schemas import FileLayout, RegisterField
from beltround.register_import.tables import Cell, Row, Table
from beltround.register_import.text_values import clean_cell, format_cell

Parser = Callable[[Cell], object]

# Per column. Registers repeat their values, so most cells are parsed by a lookup.
PARSER_CACHE_SIZE = 8192
_TOTAL_LABEL = re.compile(r"(grand |sub-?)?totals?\b|sum\b", re.IGNORECASE)
_SHIFTED_MESSAGE = (
    "This row has more cells than the header. Put quotes around a value that contains “{}”."
)


def build_parsers(notation: Notation, today: date) -> dict[RegisterField, Parser]:
    parse_millimetres = partial(parse_whole_number, unit=MILLIMETRES, unit_name="millimetres")
    return {
        RegisterField.CONVEYOR: text_values.parse_code,
        RegisterField.STATION: text_values.parse_code,
        RegisterField.CHAINAGE_M: lambda cell: parse_chainage(cell, notation.get_decimal_mark),
        RegisterField.POSITION: text_values.parse_position,
        RegisterField.SLOT: text_values.parse_slot,
        RegisterField.PART_NUMBER: text_values.parse_code,
        RegisterField.ITEM_NUMBER: text_values.parse_item_number,
        RegisterField.DIAMETER_MM: partial(parse_millimetres, maximum=MAX_DIAMETER_MM),
        RegisterField.LENGTH_MM: partial(parse_millimetres, maximum=MAX_LENGTH_MM),
        RegisterField.BEARING: text_values.parse_optional_code,
        RegisterField.RATED_LIFE_DAYS: lambda cell: parse_whole_number(
            cell, DAYS, "days", MAX_RATED_LIFE_DAYS
        ),
        RegisterField.INSTALLED_AT: lambda cell: parse_install_date(
            cell, today, notation.get_date_order
        ),
    }


class RowReader:
    def __init__(
        self,
        table: Table,
        layout: FileLayout,
        parsers: dict[RegisterField, Parser],
        errors: RowErrors,
    ) -> None:
        self._table = table
        self._layout = layout
        self._errors = errors
        self._indexes = {
            column.field: index for index, column in enumerate(layout.columns) if column.field
        }
        self._parsers = [
            (index, lru_cache(PARSER_CACHE_SIZE)(parsers[field]))
            for field, index in self._indexes.items()
        ]
        self.fields = list(self._indexes)
        self.note_rows: list[int] = []

    def read_rollers(self) -> Iterator[list[object]]:
        """Yield each valid row's number, followed by its values for `fields`."""
        column_count, filled_row_count = len(self._layout.columns), 0
        rows = islice(enumerate(self._table.read_rows(), 1), self._layout.header_row, None)
        for row_number, row in rows:
            is_filled = any(row)
            filled_row_count += is_filled
            if filled_row_count > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
                raise build_row_limit_error()
            if not is_filled:
                continue
            if len(row) < column_count:
                row = [*row, *[""] * (column_count - len(row))]
            elif self._table.delimiter and any(map(clean_cell, row[column_count:])):
                message = _SHIFTED_MESSAGE.format(self._table.delimiter)
                self._errors.add_error(row_number, None, None, message)
                continue
            try:
                values = [row_number, *[parse(row[index]) for index, parse in self._parsers]]
            except ValueError:
                self._report_row(row_number, row)
            else:
                yield values

    def _report_row(self, row_number: int, row: Row) -> None:
        texts = [text for cell in row if (text := clean_cell(cell))]
        if not texts:
            return
        if self._is_note(row, texts):
            if len(self.note_rows) < MAX_LISTED_ROW_COUNT:
                self.note_rows.append(row_number)
            return
        for field, (index, parse) in zip(self.fields, self._parsers, strict=True):
            try:
                parse(row[index])
            except ValueError as error:
                self._errors.add_error(row_number, field, format_cell(row[index]), str(error))

    def _is_note(self, row: Row, texts: list[str]) -> bool:
        """Whether the row is a repeated header, the units, a heading, a footnote or a total."""
        if all(
            format_cell(row[index]) == self._layout.columns[index].header
            or is_expected_unit(field, row[index])
            for field, index in self._indexes.items()
        ):
            return True
        position = clean_cell(row[self._indexes[RegisterField.POSITION]])
        slot = clean_cell(row[self._indexes[RegisterField.SLOT]])
        if position or slot:
            return False
        return len(texts) == 1 or _TOTAL_LABEL.match(texts[0]) is not None
