"""The page size, header and footer of a report."""

from reportlab.lib.colors import white
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from beltround.reports.pdf import theme
from beltround.reports.pdf.fonts import BOLD, REGULAR

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 16 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
BOTTOM_MARGIN = 22 * mm
HEADER_HEIGHT = 17 * mm

_FOOTER_TOP = 17 * mm
_FOOTER_FONT_SIZE = 7.5
_PAGE_COUNT_LEFT = PAGE_WIDTH - MARGIN - 3 * mm
_PAGE_COUNT_FORM = "pageCount"


class PageCountCanvas(Canvas):
    """Footers refer to a form, which is filled in once the number of pages is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        self.beginForm(_PAGE_COUNT_FORM)
        self.setFont(REGULAR, _FOOTER_FONT_SIZE)
        self.setFillColor(theme.SECONDARY_TEXT)
        self.drawString(_PAGE_COUNT_LEFT, _FOOTER_TOP - 3 - _FOOTER_FONT_SIZE, str(page_count))
        self.endForm()
        super().save()


def draw_header(canvas: Canvas) -> None:
    bottom = PAGE_HEIGHT - MARGIN - HEADER_HEIGHT
    canvas.saveState()
    outline = canvas.beginPath()
    outline.roundRect(MARGIN, bottom, CONTENT_WIDTH, HEADER_HEIGHT, 4 * mm)
    canvas.clipPath(outline, stroke=0)
    canvas.linearGradient(
        MARGIN, bottom, PAGE_WIDTH - MARGIN, bottom, theme.HEADER_GRADIENT, (0, 0.6, 1)
    )
    theme.draw_logo(canvas, MARGIN + 3.5 * mm, bottom + 3.5 * mm, 10 * mm)
    canvas.setFillColor(white)
    canvas.setFont(BOLD, 14)
    canvas.drawString(MARGIN + 16.5 * mm, bottom + 6.8 * mm, "Inspection report")
    canvas.setFont(BOLD, 10)
    canvas.drawRightString(PAGE_WIDTH - MARGIN - 5 * mm, bottom + 7.2 * mm, "Beltround")
    canvas.restoreState()


def draw_footer(canvas: Canvas, text: str) -> None:
    canvas.saveState()
    canvas.setStrokeColor(theme.BORDER)
    canvas.setLineWidth(0.5)
    canvas.line(MARGIN, _FOOTER_TOP, PAGE_WIDTH - MARGIN, _FOOTER_TOP)
    paragraph = theme.build_paragraph(text, _FOOTER_FONT_SIZE, theme.SECONDARY_TEXT)
    _width, height = paragraph.wrap(CONTENT_WIDTH - 25 * mm, _FOOTER_TOP)
    paragraph.drawOn(canvas, MARGIN, _FOOTER_TOP - 3 - height)
    canvas.setFont(REGULAR, _FOOTER_FONT_SIZE)
    canvas.setFillColor(theme.SECONDARY_TEXT)
    canvas.drawRightString(
        _PAGE_COUNT_LEFT, _FOOTER_TOP - 3 - _FOOTER_FONT_SIZE, f"Page {canvas.getPageNumber()} of "
    )
    canvas.doForm(_PAGE_COUNT_FORM)
    canvas.restoreState()
