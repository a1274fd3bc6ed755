"""The documents' typeface, and text that it can print."""

import unicodedata
from functools import cache
from importlib.resources import files
from io import BytesIO

from fontTools import ttLib
from fontTools.varLib.instancer import instantiateVariableFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

REGULAR = "Inter-Regular"
BOLD = "Inter-Bold"

_FONT_FILE = files("fontpkg_inter") / "files" / "Inter[opsz,wght].ttf"
_BOLD_WEIGHT = 700
_POSTSCRIPT_NAME_ID = 6
# ReportLab reads none of these, and instancing them takes several seconds.
_UNUSED_TABLES = ("GDEF", "GPOS", "GSUB", "HVAR", "MVAR", "STAT")

# Inter has these symbols under another code point.
_EQUIVALENTS = str.maketrans(
    {
        "\N{DIAMETER SIGN}": "\N{EMPTY SET}",
        "\N{HEAVY CHECK MARK}": "\N{CHECK MARK}",
        "\N{HEAVY BALLOT X}": "\N{BALLOT X}",
        "\t": "    ",
    }
)
# Selectors and hyphenation hints, which have no appearance of their own.
_INVISIBLE_CHARACTERS = frozenset(
    "\N{SOFT HYPHEN}\N{ZERO WIDTH JOINER}\N{VARIATION SELECTOR-15}\N{VARIATION SELECTOR-16}"
)


@cache
def register_fonts() -> frozenset[str]:
    """Return the characters that the fonts have."""
    source = _FONT_FILE.read_bytes()
    registerFont(TTFont(REGULAR, BytesIO(source)))

    # ReportLab draws only the default weight of a variable font.
    font = ttLib.TTFont(BytesIO(source))
    for tag in _UNUSED_TABLES:
        del font[tag]
    instantiateVariableFont(
        font, {"wght": _BOLD_WEIGHT, "opsz": None}, inplace=True, optimize=False
    )
    # ReportLab takes two fonts with one PostScript name for the same font.
    for record in font["name"].names:
        if record.nameID == _POSTSCRIPT_NAME_ID:
            record.string = BOLD
    bold_file = BytesIO()
    font.save(bold_file)
    registerFont(TTFont(BOLD, BytesIO(bold_file.getvalue())))
    return frozenset(chr(code) for code in font.getBestCmap() if code >= ord(" "))


def make_printable(text: str) -> str:
    """Write each character that the fonts lack as its code point, such as [U+6F22]."""
    supported_characters = register_fonts()
    lines = unicodedata.normalize("NFC", text).translate(_EQUIVALENTS).splitlines()
    return "\n".join(
        "".join(
            character if character in supported_characters else f"[U+{ord(character):04X}]"
            for character in line
            if character not in _INVISIBLE_CHARACTERS
        )
        for line in lines
    )
