"""A grid of cells, whatever the file's format."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date

# Only a workbook has numbers and dates. An empty cell is "".
Cell = str | float | date
Row = Sequence[Cell]


@dataclass(frozen=True)
class Table:
    read_rows: Callable[[], Iterator[Row]]
    """Starts an independent pass from row 1, with empty rows included."""
    sheet: str | None = None
    delimiter: str | None = None
