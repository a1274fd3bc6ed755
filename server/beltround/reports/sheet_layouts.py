"""The label stock that sheets can be printed on."""

from dataclasses import dataclass
from enum import StrEnum, auto
from math import ceil


class SheetFormat(StrEnum):
    A4_SMALL = auto()
    A4_LARGE = auto()
    LETTER = auto()


@dataclass(frozen=True)
class SheetLayout:
    """Lengths are in millimetres. The grid of labels is centred on the page, and rows touch."""

    page_size: tuple[float, float]
    label_size: tuple[float, float]
    column_count: int
    row_count: int
    column_gap: float

    @property
    def labels_per_sheet(self) -> int:
        return self.column_count * self.row_count

    def count_sheets(self, cell_count: int) -> int:
        return ceil(cell_count / self.labels_per_sheet)

    def get_cell_origin(self, cell_index: int) -> tuple[float, float]:
        """Return a label's bottom left corner, measured from the page's bottom left corner."""
        row, column = divmod(cell_index, self.column_count)
        (page_width, page_height), (width, height) = self.page_size, self.label_size
        column_pitch = width + self.column_gap
        left = (page_width - self.column_count * column_pitch + self.column_gap) / 2
        top = (page_height + self.row_count * height) / 2
        return left + column * column_pitch, top - (row + 1) * height


SHEET_LAYOUTS = {
    SheetFormat.A4_SMALL: SheetLayout((210, 297), (63.5, 38.1), 3, 7, column_gap=2.5),
    SheetFormat.A4_LARGE: SheetLayout((210, 297), (99.1, 67.7), 2, 4, column_gap=2.5),
    SheetFormat.LETTER: SheetLayout((215.9, 279.4), (101.6, 50.8), 2, 5, column_gap=4.8),
}
