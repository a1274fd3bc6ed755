"""Parses the cells that hold codes and words. A `ValueError`'s message is shown to the user."""

import re
import unicodedata
from collections.abc import Mapping
from datetime import date
from typing import TypeVar

from openpyxl.cell.cell import ERROR_CODES

from beltround.core.text import collapse_whitespace
from beltround.idlers.models import RollerSlot, StationPosition
from beltround.register.schemas import MAX_CODE_LENGTH
from beltround.register_import.tables import Cell, FormattedNumber

ValueT = TypeVar("ValueT")

MAX_SHOWN_LENGTH = 60
REQUIRED_MESSAGE = "This cell is empty. Every roller needs a value here."

_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
_ROUNDED_NUMBER = re.compile(r"\d[.,]\d+E\+\d+", re.IGNORECASE)
_DITTO_MARK = re.compile(r"""["\u201c\u201d\u3003]|''?|ditto|(same )?as above""", re.IGNORECASE)
# The noun in "Carry idler", "Centre roller" or "LH wing roller".
_TRAILING_NOUNS = re.compile("(wing|side|strand)?(idler|roller|roll|frame|station)?$")
_PLACEHOLDER = re.compile(r"[-\u2013\u2014?]*|n/?a|n\.a\.|nan|null|none|unknown|tb[acd]", re.I)


def _index_by_word(words_by_value: Mapping[ValueT, str]) -> dict[str, ValueT]:
    return {word: value for value, words in words_by_value.items() for word in words.split()}


POSITIONS = _index_by_word(
    {
        StationPosition.CARRY: "carry carrying carryside trough troughed troughing c",
        StationPosition.RETURN: "return returnside flatreturn vreturn veereturn ret rtn r",
        StationPosition.IMPACT: "impact imp i",
    }
)
SLOTS = _index_by_word(
    {
        RollerSlot.LEFT: "left l lh lhs lefthand outerleft leftouter",
        RollerSlot.INNER_LEFT: "innerleft leftinner innerlh lhinner il",
        RollerSlot.CENTRE: "centre center c ctr middle mid",
        RollerSlot.INNER_RIGHT: "innerright rightinner innerrh rhinner ir",
        RollerSlot.RIGHT: "right r rh rhs righthand outerright rightouter",
        RollerSlot.SINGLE: "single s flat",
    }
)


def unescape_text(text: str) -> str:
    """Remove the apostrophe or the ="…" with which a file keeps a spreadsheet from converting."""
    if text.startswith("'"):
        return text[1:].lstrip()
    return match[1] if (match := _TEXT_FORMULA.fullmatch(text)) else text


def clean_cell(cell: Cell) -> str:
    if isinstance(cell, FormattedNumber):
        cell = cell.text
    elif not isinstance(cell, str):
        return cell.isoformat() if isinstance(cell, date) else f"{cell:.15g}"
    if not cell.isascii():
        cell = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", cell))
    return unescape_text(collapse_whitespace(cell))


def format_cell(cell: Cell) -> str:
    """Return a cell's text for a message."""
    text = clean_cell(cell)
    return text if len(text) <= MAX_SHOWN_LENGTH else f"{text[:MAX_SHOWN_LENGTH]}…"


def fold_cell(cell: Cell) -> str:
    """Return the text of a word, number or date in lower case, without full-width forms."""
    return unicodedata.normalize("NFKC", clean_cell(cell)).casefold()


def normalize_word(cell: Cell) -> str:
    return "".join(filter(str.isalnum, fold_cell(cell)))


def is_placeholder(text: str) -> bool:
    """Whether `text` is empty, or a way of typing that the value is not known."""
    return _PLACEHOLDER.fullmatch(text) is not None


def parse_optional_code(cell: Cell) -> str | None:
    text = clean_cell(cell)
    if isinstance(cell, date):
        raise ValueError("The spreadsheet turned this into a date. Format the column as text.")
    if len(text) > MAX_CODE_LENGTH:
        raise ValueError(f"This has {len(text)} characters. The limit is {MAX_CODE_LENGTH}.")
    if text in ERROR_CODES:
        raise ValueError("This is a spreadsheet error. Correct the formula, or type the value.")
    if _ROUNDED_NUMBER.fullmatch(text):
        raise ValueError("The spreadsheet rounded this number. Format the column as text.")
    if _DITTO_MARK.fullmatch(text):
        raise ValueError("This stands for the value above. Fill that value down instead.")
    if "\x00" in text:
        raise ValueError("This contains a control character. Type the value again.")
    return text or None


def parse_code(cell: Cell) -> str:
    if (code := parse_optional_code(cell)) is None:
        raise ValueError(REQUIRED_MESSAGE)
    return code


def parse_item_number(cell: Cell) -> str | None:
    return None if is_placeholder(clean_cell(cell)) else parse_code(cell)


def _look_up_word(values_by_word: Mapping[str, ValueT], cell: Cell) -> ValueT | None:
    word = normalize_word(cell)
    return values_by_word.get(word) or values_by_word.get(_TRAILING_NOUNS.sub("", word))


def parse_position(cell: Cell) -> str:
    if position := _look_up_word(POSITIONS, cell):
        return position.value
    raise ValueError("Use carry, return or impact.")


def parse_slot(cell: Cell) -> str:
    if slot := _look_up_word(SLOTS, cell):
        return slot.value
    raise ValueError("Use left, centre, right, single, inner left or inner right.")
