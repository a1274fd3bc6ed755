"""Accepts inspections from phones.

This is the busiest write, so it takes a batch at a time, with one statement for each step.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.bulk_insert import build_bulk_insert, encode_rows
from beltround.core.dates import format_day
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.idempotency import StoredRecord
from beltround.events.creation import EventSource, Finding, create_events
from beltround.events.models import EventPriority, EventSourceType
from beltround.inspection_templates.schemas import Outcome
from beltround.inspection_templates.service import PublishedVersion, load_published_versions
from beltround.inspections.answers import SelectedChoice, validate_answers
from beltround.inspections.models import InspectionModel
from beltround.inspections.schemas import Inspection, InspectionCreate
from beltround.inspections.stations import StationsById, load_named_stations, validate_stations
from beltround.live.changes import Entity, publish_change
from beltround.photos.service import attach_photos
from beltround.sites.service import get_site

_SELECT_INSPECTIONS = select(InspectionModel).where(InspectionModel.id == any_(bindparam("ids")))
_COLUMN_NAMES = [column.name for column in InspectionModel.__table__.columns if not column.computed]
_INSERT_INSPECTIONS = (
    build_bulk_insert(InspectionModel, _COLUMN_NAMES)
    .on_conflict_do_nothing()
    .returning(InspectionModel.id)
)


class Submission(NamedTuple):
    user: AuthenticatedUser
    body: InspectionCreate
    received_at: datetime


class _AcceptedSubmission(NamedTuple):
    user: AuthenticatedUser
    inspection: Inspection
    findings: list[Finding]


def submit_inspections(
    session: Session, submissions: Sequence[Submission]
) -> list[StoredRecord[Inspection]]:
    """Store each new inspection and return the stored one for each resend. Any refusal raises."""
    ids = [submission.body.id for submission in submissions]
    # Looked up before any check, so that a stored inspection is never refused on a resend.
    stored = _load_inspections(session, ids)
    new_submissions = {item.body.id: item for item in submissions if item.body.id not in stored}
    created = _create_inspections(session, list(new_submissions.values()))
    stored |= created
    if concurrent_ids := [item for item in ids if item not in stored]:
        stored |= _load_inspections(session, concurrent_ids)

    records = []
    for user, body, _ in submissions:
        if stored[body.id].technician_id != user.id:
            raise ApiError(ErrorCode.ID_CONFLICT)
        is_created = created.pop(body.id, None) is not None
        records.append(StoredRecord(stored[body.id], is_created))
    return records


def _load_inspections(session: Session, ids: list[UUID]) -> dict[UUID, Inspection]:
    rows = session.connection().execute(_SELECT_INSPECTIONS, {"ids": ids})
    return {row.id: Inspection.model_validate(row) for row in rows}


def _create_inspections(
    session: Session, submissions: Sequence[Submission]
) -> dict[UUID, Inspection]:
    """Leave out an inspection whose id a concurrent transaction has just stored."""
    if not submissions:
        return {}
    templates = load_published_versions(
        session, {(body.template_id, body.template_version) for _, body, _ in submissions}
    )
    stations = load_named_stations(
        session, (answer for _, body, _ in submissions for answer in body.answers)
    )
    accepted = [_accept_submission(session, item, templates, stations) for item in submissions]
    rows = encode_rows(_build_row(item) for item in accepted)
    inserted_ids = set(session.connection().scalars(_INSERT_INSPECTIONS, rows))
    inserted = [item for item in accepted if item.inspection.id in inserted_ids]

    create_events(
        session,
        [
            (_build_event_source(inspection), finding)
            for _, inspection, findings in inserted
            for finding in findings
        ],
    )
    for user, inspection, _ in inserted:
        site_id = inspection.site_id
        photo_ids = [photo_id for answer in inspection.answers for photo_id in answer.photo_ids]
        attach_photos(session, user, site_id, photo_ids)
        publish_change(session, Entity.INSPECTION, site_id, [inspection.id], author_id=user.id)
    return {item.inspection.id: item.inspection for item in inserted}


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

    selections = [
        selection
        for selection in validate_answers(template.questions, body.answers)
        if selection.choice.outcome is not Outcome.OK
    ]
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
