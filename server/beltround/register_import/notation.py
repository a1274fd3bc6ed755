"""Decides a column's date order or decimal mark from a value that only one of them can read."""

from collections.abc import Callable, Iterator, Mapping
from functools import lru_cache, partial
from itertools import islice
from typing import TypeVar

from beltround.register_import.date_values import read_date
from beltround.register_import.limits import MAX_ROW_NUMBER
from beltround.register_import.number_values import METRES, read_number
from beltround.register_import.refusals import build_question
from beltround.register_import.schemas import (
    DateOrder,
    DecimalMark,
    FileLayout,
    ImportAnswers,
    ImportQuestion,
    RegisterField,
)
from beltround.register_import.tables import Cell, Table
from beltround.register_import.text_values import format_cell

NotationT = TypeVar("NotationT")


class Notation:
    """Each decision is made when the first value needs it, in a pass of its own over the file."""

    def __init__(self, table: Table, layout: FileLayout, answers: ImportAnswers) -> None:
        self._table = table
        self._layout = layout
        self._date_order = answers.date_order
        self._decimal_mark = answers.decimal_mark

    def get_date_order(self, cell: Cell) -> DateOrder:
        self._date_order = self._date_order or self._detect(RegisterField.INSTALLED_AT, read_date)
        if self._date_order is None:
            text = format_cell(cell)
            detail = f"Dates such as {text} can be read day first or month first. Choose one."
            raise build_question(ImportQuestion.DATE_ORDER, detail, [text], self._layout)
        return self._date_order

    def get_decimal_mark(self, cell: Cell) -> DecimalMark:
        self._decimal_mark = self._decimal_mark or self._detect(
            RegisterField.CHAINAGE_M, partial(read_number, unit=METRES)
        )
        # A program that separates cells by commas writes decimal points.
        if self._decimal_mark is None and self._table.delimiter == "," and "." in str(cell):
            self._decimal_mark = DecimalMark.POINT
        if self._decimal_mark is None:
            text = format_cell(cell)
            detail = f"In chainages such as {text}, the mark can be for decimals or thousands."
            raise build_question(ImportQuestion.DECIMAL_MARK, detail, [text], self._layout)
        return self._decimal_mark

    def _detect(
        self, field: RegisterField, read_cell: Callable[[Cell], Mapping[NotationT, object]]
    ) -> NotationT | None:
        for readings in map(lru_cache(maxsize=4096)(read_cell), self._read_column(field)):
            if len(readings) == 1:
                return next(iter(readings))
        return None

    def _read_column(self, field: RegisterField) -> Iterator[Cell]:
        index = [column.field for column in self._layout.columns].index(field)
        rows = islice(self._table.read_rows(), self._layout.header_row, MAX_ROW_NUMBER)
        return (row[index] for row in rows if index < len(row))
