"""A grid of cells, whatever the file's format."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple


class FormattedNumber(NamedTuple):
    """A column of codes takes the `text` that the workbook shows; one of numbers, the `value`."""

    value: float
    text: str

    def __bool__(self) -> bool:
        """Zero is false, as a float is, so that a row of formulas that give 0 counts as empty."""
        return bool(self.value)


# Only a workbook has numbers and dates. An empty cell is "".
Cell = str | float | FormattedNumber | date
Row = Sequence[Cell]


@dataclass(frozen=True)
class Table:
    read_rows: Callable[[], Iterator[Row]]
    """Starts an independent pass from row 1, with empty rows included."""
    sheet: str | None = None
    delimiter: str | None = None
