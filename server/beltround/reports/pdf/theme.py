"""The colours, text styles and logo of the documents."""

import re
from html import escape
from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor, white
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

from beltround.reports.pdf.fonts import BOLD, REGULAR, make_printable


class Tone(NamedTuple):
    text: Color
    background: Color


PRIMARY = HexColor("#0E6B50")
ACCENT = HexColor("#D9873E")
CANVAS = HexColor("#F5F4F1")
BORDER = HexColor("#D1D5DB")
TEXT = HexColor("#111827")
SECONDARY_TEXT = HexColor("#4B5563")
HEADER_GRADIENT = (HexColor("#0A5C45"), HexColor("#12785A"), HexColor("#5F6B38"))
OK = Tone(HexColor("#14632F"), HexColor("#DCF5E6"))
CORRECTIVE = Tone(HexColor("#8A4307"), HexColor("#FEF0D3"))
CRITICAL = Tone(HexColor("#A31818"), HexColor("#FDE3E1"))
NEUTRAL = Tone(HexColor("#374151"), HexColor("#ECEAE5"))

LINE_HEIGHT_RATIO = 1.35
_LOGO_VIEW_SIZE = 112


def build_paragraph(
    text: str, size: float = 10, color: Color = TEXT, *, is_bold: bool = False
) -> Paragraph:
    """Print `text` literally: markup in it stays text, and line breaks and spaces are kept."""
    markup = escape(make_printable(text), quote=False).replace("\n", "<br/>")
    style = ParagraphStyle(
        "text",
        fontName=BOLD if is_bold else REGULAR,
        fontSize=size,
        leading=size * LINE_HEIGHT_RATIO,
        textColor=color,
    )
    return Paragraph(re.sub(r"(?<= ) ", "&nbsp;", markup), style)


def draw_logo(canvas: Canvas, left: float, bottom: float, size: float) -> None:
    canvas.saveState()
    scale = size / _LOGO_VIEW_SIZE
    # The coordinates below are those of logo.svg, whose y axis points down.
    canvas.transform(scale, 0, 0, -scale, left, bottom + size)
    canvas.setFillColor(white)
    canvas.roundRect(0, 0, _LOGO_VIEW_SIZE, _LOGO_VIEW_SIZE, 28, stroke=0, fill=1)
    canvas.setLineCap(1)
    canvas.setStrokeColor(ACCENT)
    canvas.setLineWidth(5)
    canvas.lines([(26, 43, 44, 60), (44, 60, 68, 60), (68, 60, 86, 43)])
    canvas.setStrokeColor(PRIMARY)
    canvas.setLineWidth(9.5)
    canvas.lines([(24, 55, 37, 67), (49, 72, 63, 72), (75, 67, 88, 55)])
    canvas.restoreState()
