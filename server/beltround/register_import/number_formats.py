"""Applies the Excel number formats that show a number as a code: 0000, "C-"0000, 00-00 or 0.00."""

import re
from functools import lru_cache

from beltround.register_import.tables import FormattedNumber

_LITERAL = r'"[^"]*"|\\.|-'
_TOKEN = rf"0|{_LITERAL}"
_CODE_FORMAT = re.compile(rf"((?:{_TOKEN})+)(?:\.(0+)((?:{_LITERAL})*))?")


def apply_number_format(value: float, number_format: str) -> float | FormattedNumber:
    """Return `value` itself unless `number_format` shows all of it as a code."""
    tokens, decimal_count, suffix = _parse_code_format(number_format)
    digit_count = tokens.count("0")
    if digit_count == 0 or value < 0 or round(value, decimal_count) != value:
        return value
    whole_part, _, decimals = f"{value:.{decimal_count}f}".partition(".")
    digits = whole_part.zfill(digit_count)
    # The first 0 of the format also takes the digits for which there is no other.
    first_length = len(digits) - digit_count + 1
    digit_groups = iter([digits[:first_length], *digits[first_length:]])
    text = "".join(next(digit_groups) if token == "0" else _unquote(token) for token in tokens)
    fraction = "" if value.is_integer() else f".{decimals}"
    return FormattedNumber(value, text + fraction + suffix)


@lru_cache(maxsize=256)
def _parse_code_format(number_format: str) -> tuple[list[str], int, str]:
    """Return the tokens before the decimal point, the digit count after it, and the final text."""
    match = _CODE_FORMAT.fullmatch(number_format)
    if match is None:
        return [], 0, ""
    whole_part, decimals, suffix = match.groups("")
    suffix = "".join(map(_unquote, re.findall(_LITERAL, suffix)))
    return re.findall(_TOKEN, whole_part), len(decimals), suffix


def _unquote(token: str) -> str:
    return token[1:-1] if token.startswith('"') else token.removeprefix("\\")
