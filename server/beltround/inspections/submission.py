"""Accepts inspections from phones.

This is the busiest write, so it takes a batch at a time, with one statement for each step.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.bulk_insert import build_bulk_insert, encode_rows
from beltround.core.dates import format_day
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.idempotency import StoredRecord, store_once
from beltround.events.creation import EventSource, Finding, create_events
from beltround.events.models import EventPriority, EventSourceType
from beltround.inspection_templates.service import PublishedVersion, load_published_versions
from beltround.inspections.answers import SelectedChoice, validate_answers
from beltround.inspections.models import InspectionModel
from beltround.inspections.schemas import Inspection, InspectionCreate
from beltround.inspections.stations import StationsById, load_named_stations, validate_stations
from beltround.live.changes import Entity, publish_change
from beltround.photos.service import attach_photos
from beltround.sites.service import get_site

_COLUMN_NAMES = [column.name for column in InspectionModel.__table__.columns if not column.computed]
_INSERT_INSPECTIONS = (
    build_bulk_insert(InspectionModel, _COLUMN_NAMES)
    .on_conflict_do_nothing()
    .execution_options(preserve_rowcount=True)
)


class Submission(NamedTuple):
    user: AuthenticatedUser
    body: InspectionCreate
    received_at: datetime


class _AcceptedSubmission(NamedTuple):
    user: AuthenticatedUser
    inspection: Inspection
    findings: list[Finding]


def submit_inspection(session: Session, submission: Submission) -> StoredRecord[Inspection]:
    def find_own_inspection() -> Inspection | None:
        row = session.get(InspectionModel, submission.body.id)
        is_own_row = row is not None and row.technician_id == submission.user.id
        return Inspection.model_validate(row) if is_own_row else None

    def insert_inspection() -> Inspection | None:
        inspections = create_inspections(session, [submission])
        return inspections[0] if inspections else None

    return store_once(find_own_inspection, insert_inspection)


def create_inspections(
    session: Session, submissions: Sequence[Submission]
) -> list[Inspection] | None:
    """Store all of `submissions` with their events. Any refusal raises.

    Return None if an id is taken. The caller must then roll back the rows of the other ids.
    """
    templates = load_published_versions(
        session, {(body.template_id, body.template_version) for _, body, _ in submissions}
    )
    stations = load_named_stations(
        session, (answer for _, body, _ in submissions for answer in body.answers)
    )
    accepted = [_accept_submission(session, item, templates, stations) for item in submissions]
    rows = encode_rows(_build_row(item) for item in accepted)
    if session.connection().execute(_INSERT_INSPECTIONS, rows).rowcount < len(accepted):
        return None

    create_events(
        session,
        [
            (_build_event_source(inspection), finding)
            for _, inspection, findings in accepted
            for finding in findings
        ],
    )
    for user, inspection, _ in accepted:
        site_id = inspection.site_id
        photo_ids = [photo_id for answer in inspection.answers for photo_id in answer.photo_ids]
        attach_photos(session, user, site_id, photo_ids)
        publish_change(session, Entity.INSPECTION, site_id, [inspection.id], author_id=user.id)
    return [item.inspection for item in accepted]


def _accept_submission(
    session: Session,
    submission: Submission,
    templates: Mapping[tuple[int, int], PublishedVersion],
    stations: StationsById,
) -> _AcceptedSubmission:
    user, body, received_at = submission
    template = user.require_site_row(
        templates.get((body.template_id, body.template_version)), "template"
    )
    if template.conveyor_id != body.conveyor_id:
        raise ApiError(ErrorCode.CONVEYOR_MISMATCH)
    if template.retired_at:
        day = format_day(template.retired_at, get_site(session, user, template.site_id).timezone)
        raise ApiError(ErrorCode.TEMPLATE_RETIRED, f"This template was retired on {day}.")

    selections = validate_answers(template.questions, body.answers)
    validate_stations(body, selections, stations)
    findings = [_build_finding(body.template_id, selection) for selection in selections]
    values = {"site_id": template.site_id, "technician_id": user.id, "received_at": received_at}
    return _AcceptedSubmission(user, Inspection.model_validate(vars(body) | values), findings)


def _build_row(accepted: _AcceptedSubmission) -> dict[str, object]:
    priorities = [finding.priority for finding in accepted.findings]
    return vars(accepted.inspection) | {
        "corrective_count": priorities.count(EventPriority.CORRECTIVE),
        "critical_count": priorities.count(EventPriority.CRITICAL),
    }


def _build_finding(template_id: int, selection: SelectedChoice) -> Finding:
    question, choice, answer = selection
    subject = question.section or question.text
    separator = " " if subject.endswith(("?", ".", ":")) else ": "
    return Finding(
        priority=EventPriority(choice.outcome),
        title=f"{subject}{separator}{choice.label}",
        comment=answer.comment,
        photo_ids=answer.photo_ids,
        station_id=answer.station_id,
        template_id=template_id,
        question_id=question.id,
        question_section=question.section,
        question_text=question.text,
        choice_label=choice.label,
    )


def _build_event_source(inspection: Inspection) -> EventSource:
    return EventSource(
        source_type=EventSourceType.INSPECTION_ANSWER,
        source_id=inspection.id,
        site_id=inspection.site_id,
        conveyor_id=inspection.conveyor_id,
        logged_by_id=inspection.technician_id,
        logged_at=inspection.submitted_at,
        created_at=inspection.received_at,
        lat=inspection.lat,
        lng=inspection.lng,
    )
