"""Loads a report's content, and turns content into PDF responses."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime
from pathlib import Path
from threading import Lock
from uuid import UUID

from fastapi import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.dates import get_site_date
from beltround.core.downloads import build_download_response
from beltround.inspections.service import get_inspection
from beltround.photos.models import PhotoModel
from beltround.photos.schemas import PhotoSize
from beltround.photos.storage import get_photo_path
from beltround.reports.schemas import InspectionReport, Label, LabelQuery
from beltround.reports.sheet_layouts import SHEET_LAYOUTS
from beltround.sites.service import get_site

PDF_MEDIA_TYPE = "application/pdf"

# ReportLab's font objects are not thread-safe. One document at a time also bounds memory.
_RENDER_LOCK = Lock()


def load_inspection_report(
    session: Session, user: AuthenticatedUser, media_directory: Path, inspection_id: UUID
) -> InspectionReport:
    inspection = get_inspection(session, user, inspection_id)
    site = get_site(session, user, inspection.site_id)
    photo_ids = [photo_id for answer in inspection.answers for photo_id in answer.photo_ids]
    photo_paths = {
        photo.id: {
            size: get_photo_path(media_directory, photo.remote_key, size) for size in PhotoSize
        }
        for photo in session.scalars(select(PhotoModel).where(PhotoModel.id.in_(photo_ids)))
    }
    return InspectionReport(inspection, site.name, site.timezone, datetime.now(UTC), photo_paths)


def build_report_response(report: InspectionReport) -> Response:
    from beltround.reports.pdf.inspection_report import render_inspection_report

    with _RENDER_LOCK:
        content = render_inspection_report(report)
    submitted_on = get_site_date(report.inspection.submitted_at, report.timezone)
    name = f"inspection {report.inspection.conveyor_code} {submitted_on}"
    return _build_pdf_response(content, name)


def build_labels_response(
    conveyor_code: str, labels: Sequence[Label], query: LabelQuery
) -> Response:
    from beltround.reports.pdf.label_sheets import render_label_sheets

    name, layout = f"Labels {conveyor_code}", SHEET_LAYOUTS[query.sheet]
    with _RENDER_LOCK:
        content = render_label_sheets(name, labels, layout, query.used_label_count)
    return _build_pdf_response(content, name)


def _build_pdf_response(content: bytes, name: str) -> Response:
    file_stem = "-".join(re.findall(r"[a-z0-9]+", name.lower()))
    return build_download_response(content, f"{file_stem}.pdf", PDF_MEDIA_TYPE)
