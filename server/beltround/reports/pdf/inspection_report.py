"""Draws the report of one inspection."""

from collections import Counter
from collections.abc import Iterator
from datetime import datetime
from io import BytesIO
from itertools import groupby
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from reportlab import rl_config
from reportlab.lib.colors import white
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    KeepTogether,
    PageTemplate,
    Spacer,
    Table,
)

from beltround.core.dates import format_day_and_time
from beltround.reports.pdf import report_page as page
from beltround.reports.pdf import theme
from beltround.reports.pdf.answer_blocks import (
    OUTCOME_APPEARANCES,
    PhotoPaths,
    build_answer_row,
    build_finding,
)
from beltround.reports.pdf.fonts import register_fonts
from beltround.reports.pdf.photos import prepare_photos
from beltround.reports.pdf.theme import build_paragraph
from beltround.reports.report_items import ReportItem, list_findings, list_report_items
from beltround.reports.schemas import InspectionReport
from beltround.sites.labels import describe_conveyor

# ASCII85 encoding, the default, makes photos a quarter larger and is slow in pure Python.
rl_config.useA85 = 0


def render_inspection_report(report: InspectionReport) -> bytes:
    register_fonts()
    inspection = report.inspection
    submitted_at = format_day_and_time(inspection.submitted_at, report.timezone)
    title = f"{inspection.conveyor_code} · {inspection.template_name} · {submitted_at}"
    printed_at = format_day_and_time(report.printed_at, report.timezone)

    def decorate_page(canvas: Canvas, _document: BaseDocTemplate) -> None:
        if canvas.getPageNumber() == 1:
            page.draw_header(canvas)
        page.draw_footer(canvas, f"{title}\nReference {inspection.id} · Printed {printed_at}")

    output = BytesIO()
    height = page.PAGE_HEIGHT - page.MARGIN - page.BOTTOM_MARGIN
    frame = Frame(page.MARGIN, page.BOTTOM_MARGIN, page.CONTENT_WIDTH, height, 0, 0, 0, 0)
    document = BaseDocTemplate(
        output,
        pagesize=(page.PAGE_WIDTH, page.PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=decorate_page)],
        title=title,
        author=inspection.technician_name,
        subject="Inspection report",
        creator="Beltround",
        lang="en",
    )
    with TemporaryDirectory() as directory:
        photo_paths = prepare_photos(report, Path(directory))
        document.build(list(_build_content(report, photo_paths)), canvasmaker=page.PageCountCanvas)
    return output.getvalue()


def _build_content(report: InspectionReport, photo_paths: PhotoPaths) -> Iterator[Flowable]:
    inspection = report.inspection
    items = list_report_items(inspection)
    yield Spacer(0, page.HEADER_HEIGHT + 6 * mm)
    yield build_paragraph(inspection.template_name, 19, is_bold=True)
    conveyor = describe_conveyor(inspection.conveyor_code, inspection.conveyor_name)
    yield build_paragraph(conveyor, 12, theme.SECONDARY_TEXT)
    yield Spacer(0, 4 * mm)
    yield _build_facts(report)
    yield Spacer(0, 3 * mm)
    yield _build_counts(items)

    findings: list[Flowable] = [build_finding(item, photo_paths) for item in list_findings(items)]
    no_findings = build_paragraph("No corrective or critical answers.", color=theme.SECONDARY_TEXT)
    yield from _keep_blocks_whole([_build_heading("Findings")], findings or [no_findings])

    headings = [_build_heading("All answers")]
    for section, section_items in groupby(items, key=lambda item: item.question.section):
        if section:
            headings += [
                Spacer(0, 3 * mm),
                build_paragraph(section, 10, theme.PRIMARY, is_bold=True),
            ]
        rows: list[Flowable] = [build_answer_row(item, photo_paths) for item in section_items]
        yield from _keep_blocks_whole(headings, rows)
        headings = []


def _keep_blocks_whole(headings: list[Flowable], blocks: list[Flowable]) -> list[Flowable]:
    """Avoid a page break inside a block, and between `headings` and the first block."""
    return [KeepTogether([*headings, blocks[0]]), *(KeepTogether([block]) for block in blocks[1:])]


def _build_heading(text: str) -> Flowable:
    heading = build_paragraph(text, 14, is_bold=True)
    heading.style.spaceBefore, heading.style.spaceAfter = 7 * mm, 2 * mm
    return heading


def _build_facts(report: InspectionReport) -> Table:
    inspection = report.inspection

    def format_time(timestamp: datetime) -> str:
        return format_day_and_time(timestamp, report.timezone)

    has_location = inspection.lat is not None and inspection.lng is not None
    facts = {
        "Site": report.site_name,
        "Technician": inspection.technician_name,
        "Location": f"{inspection.lat:.5f}, {inspection.lng:.5f}"
        if has_location
        else "Not recorded",
        "Template version": str(inspection.template_version),
        "Started": format_time(inspection.started_at),
        "Submitted": format_time(inspection.submitted_at),
        "Received": format_time(inspection.received_at),
        "Times are in": report.timezone.replace("_", " "),
    }
    cells = [
        [build_paragraph(name, 8, theme.SECONDARY_TEXT), build_paragraph(value, 9.5, is_bold=True)]
        for name, value in facts.items()
    ]
    style: list[Any] = [
        ("BACKGROUND", (0, 0), (-1, -1), theme.CANVAS),
        ("ROUNDEDCORNERS", [3 * mm] * 4),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 10),
        ("TOPPADDING", (0, 0), (-1, 0), 9),
        ("BOTTOMPADDING", (0, -1), (-1, -1), 9),
    ]
    return Table([cells[:4], cells[4:]], page.CONTENT_WIDTH / 4, style=style)


def _build_counts(items: list[ReportItem]) -> Table:
    counts = Counter(item.outcome for item in items)
    cells = []
    style: list[Any] = [
        ("ROUNDEDCORNERS", [3 * mm] * 4),
        ("INNERGRID", (0, 0), (-1, -1), 3, white),
        ("LEFTPADDING", (0, 0), (-1, -1), 10),
        ("TOPPADDING", (0, 0), (-1, -1), 7),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 7),
    ]
    for index, (outcome, (symbol, word, outcome_tone)) in enumerate(OUTCOME_APPEARANCES.items()):
        tone = outcome_tone if counts[outcome] else theme.NEUTRAL
        count = build_paragraph(str(counts[outcome]), 18, tone.text, is_bold=True)
        cells.append([count, build_paragraph(f"{symbol} {word}", 9, tone.text)])
        style.append(("BACKGROUND", (index, 0), (index, 0), tone.background))
    return Table([cells], page.CONTENT_WIDTH / len(cells), style=style)
