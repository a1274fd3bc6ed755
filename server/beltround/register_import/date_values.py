"""Parses the cells that hold dates. A `ValueError`'s message is shown to the user."""

import re
from collections.abc import Callable
from contextlib import suppress
from datetime import date, timedelta

from openpyxl.utils.datetime import WINDOWS_EPOCH

from beltround.core.dates import format_date
from beltround.register.schemas import MIN_INSTALL_DATE
from beltround.register_import.schemas import DateOrder
from beltround.register_import.tables import Cell
from beltround.register_import.text_values import clean_cell, fold_cell, is_placeholder

_MONTH_NAMES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
_WEEKDAY = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ")
_TIME = re.compile(
    r"(t|,? )\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([ap]m)? ?(z|utc|gmt|[+-]\d\d(:?\d\d)?)?$"
)

_SEPARATOR = r"(?:[-/.,] ?| )"
_DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
_MONTH_NAME = rf"(?P<month>{'|'.join(_MONTH_NAMES)})[a-z]*"
_YEAR = r"(?P<year>\d{4}|\d\d)"
_UNAMBIGUOUS_FORMS = [
    rf"(?P<year>\d{{4}}){_SEPARATOR}(?P<month>\d\d?){_SEPARATOR}{_DAY}\.?",
    rf"(?P<year>\d{{4}}){_SEPARATOR}{_MONTH_NAME}{_SEPARATOR}{_DAY}",
    r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)",
    rf"{_DAY}{_SEPARATOR}?{_MONTH_NAME}{_SEPARATOR}?{_YEAR}",
    rf"{_MONTH_NAME}{_SEPARATOR}{_DAY}{_SEPARATOR}{_YEAR}",
]
_FORMS = {
    order: [re.compile(form, re.ASCII) for form in [*_UNAMBIGUOUS_FORMS, numeric_form]]
    for order, numeric_form in {
        DateOrder.DAY_FIRST: rf"{_DAY}{_SEPARATOR}(?P<month>\d\d?){_SEPARATOR}{_YEAR}",
        DateOrder.MONTH_FIRST: rf"(?P<month>\d\d?){_SEPARATOR}{_DAY}{_SEPARATOR}{_YEAR}",
    }.items()
}
# Excel's count of days, which shows when a date cell loses its format. These start in 1982.
_DAY_SERIAL = re.compile(r"([3-7]\d{4})([.,]\d+)?", re.ASCII)
# As in POSIX, a two-digit year from this one on is in the 1900s.
_FIRST_YEAR_OF_1900S = 69


def read_date(cell: Cell) -> dict[DateOrder, date]:
    """Return the cell's value under each order that can read it."""
    if isinstance(cell, date):
        return dict.fromkeys(DateOrder, cell)
    text = _TIME.sub("", _WEEKDAY.sub("", fold_cell(cell)))
    if serial := _DAY_SERIAL.fullmatch(text):
        return dict.fromkeys(DateOrder, WINDOWS_EPOCH.date() + timedelta(days=int(serial[1])))
    readings = {}
    for order, forms in _FORMS.items():
        if match := next(filter(None, (form.fullmatch(text) for form in forms)), None):
            with suppress(ValueError):
                readings[order] = _build_date(**match.groupdict())
    return readings


def parse_install_date(
    cell: Cell, today: date, get_date_order: Callable[[Cell], DateOrder]
) -> date | None:
    """`get_date_order` is called only for a value whose reading depends on it."""
    if is_placeholder(clean_cell(cell)):
        return None
    readings = read_date(cell)
    if not readings:
        raise ValueError("This is not a date. Use a form such as 2025-12-31, or leave it empty.")
    installed_at = readings.get(DateOrder.DAY_FIRST)
    if installed_at != readings.get(DateOrder.MONTH_FIRST):
        order = get_date_order(cell)
        installed_at = readings.get(order)
    if installed_at is None:
        raise ValueError(f"This column is read {order.replace('_', ' ')}, but this date is not.")
    if installed_at > today:
        raise ValueError(f"{format_date(installed_at)} is in the future.")
    if installed_at < MIN_INSTALL_DATE:
        raise ValueError(f"This is before {MIN_INSTALL_DATE.year}. Leave an unknown date empty.")
    return installed_at


def _build_date(year: str, month: str, day: str) -> date:
    century = 0
    if len(year) == 2:
        century = 1900 if int(year) >= _FIRST_YEAR_OF_1900S else 2000
    month_number = int(month) if month.isdigit() else _MONTH_NAMES.index(month) + 1
    return date(century + int(year), month_number, int(day))
