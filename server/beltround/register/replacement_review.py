"""A planner confirms a conflicting replacement, or voids one."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.dates import format_date
from beltround.core.errors import ApiError, ErrorCode
from beltround.events.transitions import reopen_fault_events
from beltround.idlers.faults import find_roller_faults
from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.log_schemas import ReplacementLog
from beltround.idlers.logs import REPLACEMENTS
from beltround.idlers.models import SPECIFICATION_FIELDS, RollerModel
from beltround.idlers.replacements import apply_replacement, describe_ended_life
from beltround.idlers.rollers import IS_EFFECTIVE_REPLACEMENT, lock_roller, update_roller_status


def find_latest_replacement_id(session: Session, roller_id: int) -> UUID | None:
    return session.scalar(
        select(ReplacementModel.id)
        .where(ReplacementModel.roller_id == roller_id, IS_EFFECTIVE_REPLACEMENT)
        .order_by(ReplacementModel.replaced_at.desc(), ReplacementModel.applied_revision.desc())
        .limit(1)
    )


def confirm_replacement(
    session: Session, user: AuthenticatedUser, replacement_id: UUID
) -> ReplacementLog:
    """Apply the log on top of the roller as it is now: it ends the life of the present part."""
    roller, replacement = _lock_replacement(session, user, replacement_id)
    if replacement.voided_at:
        raise ApiError(ErrorCode.REPLACEMENT_VOIDED)
    if replacement.has_conflict:
        if roller.installed_at and replacement.replaced_at < roller.installed_at:
            raise ApiError(
                ErrorCode.DATE_BEFORE_INSTALL,
                f"This replacement is dated before {format_date(roller.installed_at)}, when the "
                "present roller was installed. Void whichever of the two is wrong.",
            )
        ended_life = describe_ended_life(roller, roller.installed_at, replacement.replaced_at)
        for field, value in ended_life.items():
            setattr(replacement, field, value)
        replacement.has_conflict = False
        apply_replacement(session, roller, replacement)
    return _load_log(session, replacement)


def void_replacement(
    session: Session, user: AuthenticatedUser, replacement_id: UUID
) -> ReplacementLog:
    roller, replacement = _lock_replacement(session, user, replacement_id)
    if replacement.voided_at is None:
        is_applied = not replacement.has_conflict
        if is_applied and find_latest_replacement_id(session, roller.id) != replacement.id:
            raise ApiError(ErrorCode.REPLACEMENT_NOT_LATEST)
        replacement.voided_at, replacement.voided_by_id = datetime.now(UTC), user.id
        replacement.revision = roller.revision
        if is_applied:
            _revert_replacement(session, roller, replacement)
    return _load_log(session, replacement)


def _revert_replacement(
    session: Session, roller: RollerModel, replacement: ReplacementModel
) -> None:
    roller.installed_at = replacement.previous_installed_at
    for field in SPECIFICATION_FIELDS:
        setattr(roller, field, getattr(replacement, f"old_{field}"))

    reopened_fault_ids = []
    for fault in find_roller_faults(session, roller, replacement.resolved_fault_ids):
        # A fault names the first replacement that resolved it, and this one is the last.
        if fault.replacement_id != replacement.id:
            continue
        fault.replacement_id, fault.revision = None, roller.revision
        if fault.clearance_id is None:
            fault.resolved_at = None
            reopened_fault_ids.append(fault.id)
    reopen_fault_events(session, reopened_fault_ids, replacement.closed_event_ids)
    update_roller_status(session, roller)


def _lock_replacement(
    session: Session, user: AuthenticatedUser, replacement_id: UUID
) -> tuple[RollerModel, ReplacementModel]:
    replacement = user.require_site_row(
        session.get(ReplacementModel, replacement_id), "replacement"
    )
    roller = lock_roller(session, user, replacement.roller_id)
    # Another planner may have reviewed it while this one waited for the lock.
    session.refresh(replacement)
    return roller, replacement


def _load_log(session: Session, replacement: ReplacementModel) -> ReplacementLog:
    session.flush()
    return REPLACEMENTS.list_logs(session, ReplacementModel.id == replacement.id)[0]
