"""Records a shutdown's replacements in one transaction."""

from datetime import datetime

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.analytics.change_out.schemas import ChangedRoller, ChangeOutCreate, ChangeOutResult
from beltround.analytics.locations import ROLLER_LOCATION_COLUMNS, RollerLocation, select_rollers
from beltround.core.dates import format_date
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error
from beltround.events.transitions import lock_fault_events
from beltround.idlers.labels import format_slot
from beltround.idlers.log_models import ReplacementReason
from beltround.idlers.log_schemas import ReplacementCreate
from beltround.idlers.models import RollerModel
from beltround.idlers.replacements import submit_replacement
from beltround.sites.service import get_site, lock_site


def record_change_out(
    session: Session,
    user: AuthenticatedUser,
    site_id: int,
    body: ChangeOutCreate,
    received_at: datetime,
) -> ChangeOutResult:
    """Store every replacement, or none. A resend returns the same counts."""
    lock_site(session, get_site(session, user, site_id).id)
    locations = _load_locations(session, site_id, [roller.roller_id for roller in body.rollers])
    # Locking these roller by roller could deadlock with a bulk close.
    fault_ids = [fault_id for roller in body.rollers for fault_id in roller.resolved_fault_ids]
    lock_fault_events(session, site_id, fault_ids)
    conflict_count = 0
    for roller in body.rollers:
        replacement = ReplacementCreate(
            **dict(roller),
            reason=_get_reason(roller),
            fault_id=next(iter(roller.resolved_fault_ids), None),
            replaced_at=body.replaced_at,
            logged_at=received_at,
        )
        try:
            stored = submit_replacement(session, user, replacement, received_at)
        except ApiError as error:
            if error.code is ErrorCode.DATE_BEFORE_INSTALL and roller.previous_installed_at:
                location = locations[roller.roller_id]
                error.detail += (
                    f": {location.conveyor_code} {location.station_code}"
                    f" {format_slot(location.slot).lower()} was installed on"
                    f" {format_date(roller.previous_installed_at)}."
                )
            raise
        conflict_count += stored.record.has_conflict
    return ChangeOutResult(
        replaced_count=len(body.rollers) - conflict_count, conflict_count=conflict_count
    )


def _get_reason(roller: ChangedRoller) -> ReplacementReason:
    return ReplacementReason.FAULT if roller.resolved_fault_ids else ReplacementReason.PREVENTIVE


def _load_locations(
    session: Session, site_id: int, roller_ids: list[int]
) -> dict[int, RollerLocation]:
    query = select_rollers(site_id, *ROLLER_LOCATION_COLUMNS).where(RollerModel.id.in_(roller_ids))
    rows = session.execute(query).all()
    if len(rows) != len(roller_ids):
        raise build_not_found_error("roller")
    return {row.roller_id: RollerLocation.model_validate(row) for row in rows}
