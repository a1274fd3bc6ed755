"""Draws sheets of QR labels."""

from collections.abc import Sequence
from functools import lru_cache
from io import BytesIO

from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from beltround.reports.pdf import theme
from beltround.reports.pdf.fonts import BOLD, REGULAR, make_printable, register_fonts
from beltround.reports.pdf.qr_code import draw_qr_code
from beltround.reports.schemas import Label
from beltround.reports.sheet_layouts import SheetLayout

# A label is designed at this size, and scaled to its stock.
DESIGN_WIDTH = 63.5 * mm
DESIGN_HEIGHT = 38.1 * mm
QR_SIZE = 34 * mm
QR_LEFT = 1.5 * mm
TEXT_LEFT = QR_LEFT + QR_SIZE
RIGHT_MARGIN = 3 * mm
LINE_HEIGHT_RATIO = 1.2
SHRINK_RATIO = 0.92


def render_label_sheets(
    title: str, labels: Sequence[Label], layout: SheetLayout, used_label_count: int
) -> bytes:
    register_fonts()
    output = BytesIO()
    page_width, page_height = layout.page_size
    canvas = Canvas(output, pagesize=(page_width * mm, page_height * mm), initialFontName=REGULAR)
    canvas.setTitle(title)
    canvas.setViewerPreference("PrintScaling", "None")
    width, height = (length * mm for length in layout.label_size)
    scale = min(width / DESIGN_WIDTH, height / DESIGN_HEIGHT)

    for index, label in enumerate(labels, start=used_label_count):
        cell_index = index % layout.labels_per_sheet
        if index > 0 and cell_index == 0:
            canvas.showPage()
        left, bottom = layout.get_cell_origin(cell_index)
        canvas.saveState()
        canvas.translate(left * mm, bottom * mm + (height - DESIGN_HEIGHT * scale) / 2)
        canvas.scale(scale, scale)
        _draw_label(canvas, label, text_width=width / scale - TEXT_LEFT - RIGHT_MARGIN)
        canvas.restoreState()
    canvas.save()
    return output.getvalue()


def _draw_label(canvas: Canvas, label: Label, text_width: float) -> None:
    draw_qr_code(canvas, label.link, QR_LEFT, (DESIGN_HEIGHT - QR_SIZE) / 2, QR_SIZE)
    top = DESIGN_HEIGHT - 4.5 * mm
    for text, font_name, max_size, box_height, color in (
        (label.heading, BOLD, 9, 4.5 * mm, theme.PRIMARY),
        (label.code, BOLD, 17, 9 * mm, theme.TEXT),
        (label.description, REGULAR, 8.5, 10.5 * mm, theme.TEXT),
        (label.site_name, REGULAR, 6.5, 5.5 * mm, theme.SECONDARY_TEXT),
    ):
        size, lines = _fit_text(text, font_name, max_size, text_width, box_height)
        leading = size * LINE_HEIGHT_RATIO
        text_object = canvas.beginText(
            TEXT_LEFT, top - (box_height - leading * len(lines)) / 2 - size
        )
        text_object.setFont(font_name, size, leading)
        text_object.setFillColor(color)
        text_object.textLines(lines)
        canvas.drawText(text_object)
        top -= box_height


@lru_cache(maxsize=8)
def _fit_text(
    text: str, font_name: str, size: float, width: float, height: float
) -> tuple[float, list[str]]:
    """Return the largest font size up to `size` at which all of `text` fits, and its lines."""
    printable_text = make_printable(text)
    while True:
        lines = simpleSplit(printable_text, font_name, size, width)
        is_narrow_enough = all(stringWidth(line, font_name, size) <= width for line in lines)
        if is_narrow_enough and len(lines) * size * LINE_HEIGHT_RATIO <= height:
            return size, lines
        size *= SHRINK_RATIO
