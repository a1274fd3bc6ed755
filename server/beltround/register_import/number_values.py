"""Parses the cells that hold numbers. A `ValueError`'s message is shown to the user."""

import re
from collections.abc import Callable

from beltround.register.schemas import CHAINAGE_DECIMALS, MAX_CHAINAGE
from beltround.register_import.schemas import DecimalMark
from beltround.register_import.tables import Cell, FormattedNumber
from beltround.register_import.text_values import (
    REQUIRED_MESSAGE,
    clean_cell,
    fold_cell,
    is_placeholder,
)

METRES = re.compile(r"^ch\.? ?| ?(m|metres|meters)$")
MILLIMETRES = re.compile(r"^ø ?| ?mm$")
DAYS = re.compile(r" ?(d|days?)$")

_MARKS = {DecimalMark.POINT: (".", ","), DecimalMark.COMMA: (",", ".")}
# Thousands are grouped by the other mark, a space or an apostrophe; surveyors write 1+250.
_NUMBER_PATTERNS = {
    mark: re.compile(
        rf"(?=.*\d)([-+]?)([1-9]\d{{0,2}}(?:[{group} '\u2019]\d{{3}})+|\d+\+\d{{3}}|\d*)"
        rf"(?:[{decimal}](\d*))?(e[-+]?\d\d?)?",
        re.ASCII,
    )
    for mark, (decimal, group) in _MARKS.items()
}
_NOT_DIGIT = re.compile(r"\D")


def read_number(cell: Cell, unit: re.Pattern[str]) -> dict[DecimalMark, float]:
    """Return the cell's value under each decimal mark that can read it."""
    if isinstance(cell, float):
        return dict.fromkeys(DecimalMark, cell)
    text = unit.sub("", fold_cell(cell))
    # A format that adds another unit, such as 0" ft", is refused as that text would be.
    if isinstance(cell, FormattedNumber) and text.replace(".", "").isdigit():
        return dict.fromkeys(DecimalMark, cell.value)
    return {
        mark: float(f"{match[1]}0{_NOT_DIGIT.sub('', match[2])}.{match[3] or 0}{match[4] or ''}")
        for mark, pattern in _NUMBER_PATTERNS.items()
        if (match := pattern.fullmatch(text))
    }


def parse_chainage(cell: Cell, get_decimal_mark: Callable[[Cell], DecimalMark]) -> float:
    """`get_decimal_mark` is called only for a value such as 1,250, which has two readings."""
    readings = read_number(cell, METRES)
    values = set(readings.values())
    if not values:
        message = "Use a number of metres from the tail, such as 12.5."
        raise ValueError(message if clean_cell(cell) else REQUIRED_MESSAGE)
    chainage = values.pop() if len(values) == 1 else readings[get_decimal_mark(cell)]
    if not 0 <= chainage <= MAX_CHAINAGE:
        raise ValueError(f"Chainage must be between 0 and {MAX_CHAINAGE:,} metres.")
    return round(chainage, CHAINAGE_DECIMALS)


def parse_whole_number(
    cell: Cell, unit: re.Pattern[str], unit_name: str, maximum: int
) -> int | None:
    """Read 1,400 and 1.400 as thousands, and 152.000 as 152: the largest valid reading."""
    if is_placeholder(clean_cell(cell)):
        return None
    values = [value for value in read_number(cell, unit).values() if value.is_integer()]
    if valid_values := [int(value) for value in values if 1 <= value <= maximum]:
        return max(valid_values)
    raise ValueError(f"Use a whole number of {unit_name}, from 1 to {maximum:,}.")
