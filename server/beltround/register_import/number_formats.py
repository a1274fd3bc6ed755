"""Applies the Excel number formats that show a code or a unit: "C-"0000, 00-00 or #,##0" ft"."""

import re
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from beltround.register_import.tables import FormattedNumber

_PLACEHOLDERS = ("0", "#", "?")
_ESCAPED_TEXT = r'"[^"]*"|\\.'
_LITERAL = rf"{_ESCAPED_TEXT}|[- ]"
_TOKEN = rf"[0#?]|{_LITERAL}"
# Colours, padding, thousands separators, and the sections for negative numbers, zero and text.
_DECORATION = re.compile(rf"({_ESCAPED_TEXT})|\[[^\]<=>]*\]|[_*].|,|;.*")
_NUMBER_FORMAT = re.compile(rf"((?:{_TOKEN})+)(?:\.(0*)[#?]*((?:{_LITERAL})*))?")


class _NumberFormat(NamedTuple):
    whole_tokens: list[str]
    min_decimal_count: int
    suffix: str


def apply_number_format(value: float, number_format: str) -> float | FormattedNumber:
    """Return `value` itself if `number_format` is of another kind. No digit is rounded away."""
    parsed_format = _parse_number_format(number_format)
    if parsed_format is None or value < 0:
        return value
    whole_digits, _, decimals = f"{Decimal(f'{value:.15g}'):f}".partition(".")
    fraction = f".{decimals.ljust(parsed_format.min_decimal_count, '0')}" if decimals else ""
    whole_part, trailing_text = _fill_placeholders(parsed_format.whole_tokens, whole_digits)
    return FormattedNumber(value, whole_part + fraction + trailing_text + parsed_format.suffix)


def _fill_placeholders(tokens: list[str], digits: str) -> tuple[str, str]:
    """Return the text up to the last digit, and the text after it."""
    texts = [_unquote(token) for token in tokens]
    indexes = [index for index, token in enumerate(tokens) if token in _PLACEHOLDERS]
    for index in reversed(indexes):
        # The first placeholder also takes the digits for which there is no other.
        digit_count = len(digits) if index == indexes[0] else 1
        texts[index] = digits[-digit_count:] or ("0" if tokens[index] == "0" else "")
        digits = digits[:-digit_count]
    return "".join(texts[: indexes[-1] + 1]), "".join(texts[indexes[-1] + 1 :])


@lru_cache(maxsize=256)
def _parse_number_format(number_format: str) -> _NumberFormat | None:
    if number_format == "General":
        return None
    match = _NUMBER_FORMAT.fullmatch(_DECORATION.sub(r"\1", number_format.replace("General", "0")))
    if match is None:
        return None
    whole_part, decimals, suffix = match.groups("")
    tokens = re.findall(_TOKEN, whole_part)
    if not any(token in _PLACEHOLDERS for token in tokens):
        return None
    return _NumberFormat(
        tokens, len(decimals), "".join(map(_unquote, re.findall(_LITERAL, suffix)))
    )


def _unquote(token: str) -> str:
    return token[1:-1] if token.startswith('"') else token.removeprefix("\\")
