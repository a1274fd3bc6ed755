"""Accepts replacements, and applies them to their rollers."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.dates import format_date, get_site_date
from beltround.core.errors import ApiError
from beltround.core.idempotency import StoredRecord
from beltround.idlers.faults import find_roller_faults, resolve_faults
from beltround.idlers.log_models import ReplacementModel, ReplacementReason
from beltround.idlers.log_schemas import ReplacementCreate, ReplacementLog
from beltround.idlers.logs import REPLACEMENTS
from beltround.idlers.models import SPECIFICATION_FIELDS, PartModel, RollerModel
from beltround.idlers.rollers import lock_roller, update_roller_status
from beltround.idlers.rules import calculate_service_life, find_date_error
from beltround.idlers.schemas import Specification
from beltround.sites.service import get_site


def submit_replacement(
    session: Session, user: AuthenticatedUser, body: ReplacementCreate, received_at: datetime
) -> StoredRecord[ReplacementLog]:
    def create_replacement() -> ReplacementModel | None:
        roller = lock_roller(session, user, body.roller_id)
        today = get_site_date(received_at, get_site(session, user, roller.site_id).timezone)
        if error_code := find_date_error(body.previous_installed_at, body.replaced_at, today):
            raise ApiError(error_code)
        values = (
            dict(body)
            | _link_faults(session, roller, body)
            | describe_ended_life(roller, body.previous_installed_at, body.replaced_at)
            | {
                "is_unknown_part": _find_part(session, roller, body.new_part_number) is None,
                "has_conflict": body.previous_installed_at != roller.installed_at,
            }
        )
        replacement = REPLACEMENTS.insert_row(session, user, roller, received_at, values)
        if replacement and not replacement.has_conflict:
            apply_replacement(session, roller, replacement)
        return replacement

    return REPLACEMENTS.store_log_once(session, user, body.id, create_replacement)


def describe_ended_life(
    removed_part: RollerModel | Specification, installed_at: date | None, replaced_at: date
) -> dict[str, Any]:
    """Return the columns of `ReplacementModel` that describe the part that was removed."""
    service_life = calculate_service_life(installed_at, replaced_at, removed_part.rated_life_days)
    return {
        "previous_installed_at": installed_at,
        **{f"old_{field}": getattr(removed_part, field) for field in SPECIFICATION_FIELDS},
        **service_life._asdict(),
    }


def apply_replacement(session: Session, roller: RollerModel, replacement: ReplacementModel) -> None:
    """Fit the new part to a locked roller, and resolve the faults that the log names."""
    replacement.revision = replacement.applied_revision = roller.revision
    roller.installed_at = replacement.replaced_at
    roller.part_number = replacement.new_part_number
    if part := _find_part(session, roller, replacement.new_part_number):
        for field in SPECIFICATION_FIELDS:
            setattr(roller, field, getattr(part, field))

    faults = find_roller_faults(session, roller, replacement.resolved_fault_ids)
    for fault in faults:
        fault.replacement_id = fault.replacement_id or replacement.id
    note = f"Roller replaced on {format_date(replacement.replaced_at)} with {roller.part_number}."
    replacement.closed_event_ids = resolve_faults(session, faults, replacement, note)
    update_roller_status(session, roller)


def _link_faults(session: Session, roller: RollerModel, body: ReplacementCreate) -> dict[str, Any]:
    faults = find_roller_faults(session, roller, [body.fault_id, *body.resolved_fault_ids])
    fault_ids = [fault.id for fault in faults]
    fault_id = body.fault_id if body.fault_id in fault_ids else None
    is_link_dropped = body.reason is ReplacementReason.FAULT and fault_id is None
    return {
        "reason": ReplacementReason.FAILED if is_link_dropped else body.reason,
        "fault_id": fault_id,
        "resolved_fault_ids": fault_ids,
    }


def _find_part(session: Session, roller: RollerModel, part_number: str) -> PartModel | None:
    return session.scalar(
        select(PartModel).where(
            PartModel.site_id == roller.site_id, PartModel.part_number == part_number
        )
    )
