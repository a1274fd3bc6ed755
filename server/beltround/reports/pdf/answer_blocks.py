"""Lays out one answer: as a finding, or as a row of the full list."""

from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any
from uuid import UUID

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Image, Table

from beltround.alerts.content import describe_station
from beltround.inspection_templates.schemas import Outcome
from beltround.reports.pdf import theme
from beltround.reports.pdf.report_page import CONTENT_WIDTH
from beltround.reports.pdf.theme import build_paragraph
from beltround.reports.report_items import ReportItem

OUTCOME_APPEARANCES: dict[Outcome | None, tuple[str, str, theme.Tone]] = {
    Outcome.CRITICAL: ("⚠", "Critical", theme.CRITICAL),
    Outcome.CORRECTIVE: ("●", "Corrective", theme.CORRECTIVE),
    Outcome.OK: ("✓", "OK", theme.OK),
    None: ("○", "Skipped", theme.NEUTRAL),
}

NUMBER_WIDTH = 10 * mm
OUTCOME_WIDTH = 28 * mm
BODY_WIDTH = CONTENT_WIDTH - NUMBER_WIDTH - OUTCOME_WIDTH
PHOTO_GAP = 2 * mm
PHOTO_ASPECT_RATIO = 4 / 3

PhotoPaths = Mapping[UUID, Path]


def build_finding(item: ReportItem, photo_paths: PhotoPaths) -> Table:
    _symbol, _word, tone = OUTCOME_APPEARANCES[item.outcome]
    details = _build_details(item, photo_paths)
    facts = []
    if item.answer and item.answer.station:
        facts.append(f"Station {describe_station(item.answer.station)}")
    if item.event:
        facts.append(f"Event {item.event.status}")
    if facts:
        details.insert(0, build_paragraph(" · ".join(facts), 9, theme.SECONDARY_TEXT))
    style = [
        ("BACKGROUND", (0, 0), (-1, 0), tone.background),
        ("BOX", (0, 0), (-1, -1), 0.5, theme.BORDER),
        ("LINEBEFORE", (0, 0), (0, -1), 2, tone.text),
        ("TOPPADDING", (0, 1), (-1, 1), 6),
    ]
    table = _build_block(item, details, style)
    table.spaceAfter = 3 * mm
    return table


def build_answer_row(item: ReportItem, photo_paths: PhotoPaths) -> Table:
    """A finding's comment and photos are printed once, with the finding."""
    is_finding = item.outcome in (Outcome.CRITICAL, Outcome.CORRECTIVE)
    details = [] if is_finding else _build_details(item, photo_paths)
    return _build_block(item, details, [("LINEBELOW", (0, -1), (-1, -1), 0.5, theme.BORDER)])


def _build_block(item: ReportItem, details: Sequence[Flowable], style: Sequence[Any]) -> Table:
    symbol, word, tone = OUTCOME_APPEARANCES[item.outcome]
    heading_row = [
        build_paragraph(str(item.question.order), 9, theme.SECONDARY_TEXT),
        [
            build_paragraph(item.question.text, 9, theme.SECONDARY_TEXT),
            build_paragraph(item.choice.label if item.choice else "Not answered", is_bold=True),
        ],
        build_paragraph(f"{symbol} {word}", 9, tone.text, is_bold=True),
    ]
    common_style = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("RIGHTPADDING", (0, 0), (-1, -1), 0),
        ("LEFTPADDING", (1, 0), (1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, 0), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
    ]
    rows: list[Any] = [heading_row, *(["", detail, ""] for detail in details)]
    # With splitInRow, a comment that is longer than a page continues on the next.
    return Table(
        rows, [NUMBER_WIDTH, BODY_WIDTH, OUTCOME_WIDTH], style=[*common_style, *style], splitInRow=1
    )


def _build_details(item: ReportItem, paths: PhotoPaths) -> list[Flowable]:
    if item.answer is None:
        return []
    details: list[Flowable] = []
    if item.answer.comment:
        details.append(build_paragraph(item.answer.comment))
    found_paths = [paths[photo_id] for photo_id in item.answer.photo_ids if photo_id in paths]
    photos_per_row = 2 if len(found_paths) <= 2 else 3
    for index in range(0, len(found_paths), photos_per_row):
        details.append(
            _build_photo_row(found_paths[index : index + photos_per_row], photos_per_row)
        )
    if missing_count := len(item.answer.photo_ids) - len(found_paths):
        subject = "1 photo is" if missing_count == 1 else f"{missing_count} photos are"
        details.append(
            build_paragraph(f"{subject} no longer on the server.", 9, theme.NEUTRAL.text)
        )
    return details


def _build_photo_row(paths: Sequence[Path], photos_per_row: int) -> Table:
    max_width = BODY_WIDTH / photos_per_row - PHOTO_GAP
    images = [
        Image(str(path), max_width, max_width / PHOTO_ASPECT_RATIO, kind="proportional")
        for path in paths
    ]
    style = [(f"{side}PADDING", (0, 0), (-1, -1), 0) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")]
    column_widths = [image.drawWidth + PHOTO_GAP for image in images]
    return Table([images], column_widths, style=style, hAlign="LEFT")
