"""Accepts an inspection from a phone.

This is the busiest write, so its statements are built once and run on the session's connection,
which skips the ORM's per-statement work.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.dates import format_day
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.idempotency import StoredRecord, store_once
from beltround.events.creation import EventSource, Finding, create_events
from beltround.events.models import EventPriority, EventSourceType
from beltround.inspection_templates.schemas import Outcome
from beltround.inspection_templates.service import PublishedVersion, get_published_version
from beltround.inspections.answers import SelectedChoice, validate_answers
from beltround.inspections.models import InspectionModel
from beltround.inspections.schemas import Inspection, InspectionCreate
from beltround.live.changes import Entity, publish_change
from beltround.photos.service import attach_photos
from beltround.sites.service import get_site

_SELECT_OWN_INSPECTION = select(InspectionModel).where(
    InspectionModel.id == bindparam("id"),
    InspectionModel.technician_id == bindparam("technician_id"),
)
_INSERT_INSPECTION = insert(InspectionModel).on_conflict_do_nothing().returning(InspectionModel.id)


def submit_inspection(
    session: Session, user: AuthenticatedUser, body: InspectionCreate, received_at: datetime
) -> StoredRecord[Inspection]:
    return store_once(
        lambda: _find_own_inspection(session, user, body.id),
        lambda: _insert_inspection(session, user, body, received_at),
    )


def _find_own_inspection(
    session: Session, user: AuthenticatedUser, inspection_id: UUID
) -> Inspection | None:
    parameters = {"id": inspection_id, "technician_id": user.id}
    row = session.connection().execute(_SELECT_OWN_INSPECTION, parameters).first()
    return Inspection.model_validate(row) if row else None


def _insert_inspection(
    session: Session, user: AuthenticatedUser, body: InspectionCreate, received_at: datetime
) -> Inspection | None:
    template = _get_accepting_template(session, user, body)
    findings = [
        _build_finding(selection)
        for selection in validate_answers(template.questions, body.answers)
        if selection.choice.outcome is not Outcome.OK
    ]
    priorities = [finding.priority for finding in findings]
    values = dict(body) | {
        "site_id": template.site_id,
        "technician_id": user.id,
        "received_at": received_at,
        "answers": body.model_dump(mode="json", include={"answers"})["answers"],
        "corrective_count": priorities.count(EventPriority.CORRECTIVE),
        "critical_count": priorities.count(EventPriority.CRITICAL),
    }
    if session.connection().scalar(_INSERT_INSPECTION, values) is None:
        return None

    inspection = Inspection.model_validate(values)
    photo_ids = [photo_id for answer in body.answers for photo_id in answer.photo_ids]
    attach_photos(session, user, inspection.site_id, photo_ids)
    create_events(session, _build_event_source(inspection), findings)
    publish_change(session, Entity.INSPECTION, template.site_id, [body.id], author_id=user.id)
    return inspection


def _get_accepting_template(
    session: Session, user: AuthenticatedUser, body: InspectionCreate
) -> PublishedVersion:
    template = get_published_version(session, user, body.template_id, body.template_version)
    if template.conveyor_id != body.conveyor_id:
        raise ApiError(ErrorCode.CONVEYOR_MISMATCH)
    if template.retired_at:
        day = format_day(template.retired_at, get_site(session, user, template.site_id).timezone)
        raise ApiError(ErrorCode.TEMPLATE_RETIRED, f"This template was retired on {day}.")
    return template


def _build_finding(selection: SelectedChoice) -> Finding:
    question, choice, answer = selection
    subject = question.section or question.text
    separator = " " if subject.endswith(("?", ".", ":")) else ": "
    return Finding(
        priority=EventPriority(choice.outcome),
        title=f"{subject}{separator}{choice.label}",
        comment=answer.comment,
        photo_ids=answer.photo_ids,
        question_id=question.id,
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
