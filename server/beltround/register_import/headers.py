"""Recognises column headers."""

import re

from beltround.register_import.schemas import RegisterField
from beltround.register_import.tables import Cell
from beltround.register_import.text_values import normalize_word

FIELD_LABELS = {
    RegisterField.CONVEYOR: "conveyor",
    RegisterField.STATION: "station",
    RegisterField.CHAINAGE_M: "chainage in metres",
    RegisterField.POSITION: "position",
    RegisterField.SLOT: "slot",
    RegisterField.PART_NUMBER: "part number",
    RegisterField.ITEM_NUMBER: "item number",
    RegisterField.DIAMETER_MM: "diameter in millimetres",
    RegisterField.LENGTH_MM: "length in millimetres",
    RegisterField.BEARING: "bearing",
    RegisterField.RATED_LIFE_DAYS: "rated life in days",
    RegisterField.INSTALLED_AT: "install date",
}
REQUIRED_FIELDS = tuple(RegisterField)[:6]

_NUMBER = "(no|nr|num|number|code|id|ref|tag)?"
_MILLIMETRES = "(in(?=m))?(mm|millimetres|millimeters)?"
# These match a header without its spaces and punctuation. One with another unit matches none.
_PATTERNS = {
    RegisterField.CONVEYOR: f"(conveyor|conveyer|conv|cv|belt){_NUMBER}",
    RegisterField.STATION: f"((idler)?(station|stn|frame)|idlerset|idler){_NUMBER}",
    RegisterField.CHAINAGE_M: "(chainage|ch|distance|distancefromtail)(in(?=m))?(m|metres|meters)?",
    RegisterField.POSITION: "(station|idler|frame)?position|pos|strand|(station|idler|frame)type",
    RegisterField.SLOT: "(roller|roll)?(slot|side)|(roller|roll)(position|pos)",
    RegisterField.PART_NUMBER: f"(roller)?part{_NUMBER}|pn",
    RegisterField.ITEM_NUMBER: f"(site)?(item|stock){_NUMBER}|(material|sap)(no|number|code)|sku",
    RegisterField.DIAMETER_MM: f"(roller|shell)?(diameter|diam|dia|od|ø){_MILLIMETRES}",
    RegisterField.LENGTH_MM: f"(roller|shell|face)?(length|len){_MILLIMETRES}",
    RegisterField.BEARING: f"(bearings?|brg)(type|size|{_NUMBER})",
    RegisterField.RATED_LIFE_DAYS: "(rated|design|expected)?life(in(?=d))?(days|d)?",
    RegisterField.INSTALLED_AT: "(date(of)?)?(install|installed|installation|fitted)(at|on|date)?"
    "(yyyymmdd|ddmmyyyy|mmddyyyy)?",
}
_UNITS = {
    RegisterField.CHAINAGE_M: "m|metres|meters",
    RegisterField.DIAMETER_MM: "mm",
    RegisterField.LENGTH_MM: "mm",
    RegisterField.RATED_LIFE_DAYS: "d|days",
    RegisterField.INSTALLED_AT: "date|yyyymmdd|ddmmyyyy|mmddyyyy",
}
_UNUSED_HEADER = re.compile("comments?|notes?|remarks?|description|status|condition|unnamed")


def match_field(header: Cell) -> RegisterField | None:
    normalized_header = normalize_word(header)
    return next(
        (field for field, text in _PATTERNS.items() if re.fullmatch(text, normalized_header)), None
    )


def is_unused_header(header: Cell) -> bool:
    """Whether the column plainly holds nothing that the register stores."""
    return _UNUSED_HEADER.fullmatch(normalize_word(header)) is not None


def is_expected_unit(field: RegisterField, cell: Cell) -> bool:
    """Whether `cell`, in a row of units under the headers, is empty or the field's own unit."""
    return re.fullmatch(f"({_UNITS.get(field, '')})?", normalize_word(cell)) is not None
