"""Reads, adds, corrects and archives single rollers."""

from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import ApiError, ErrorCode
from beltround.idlers.log_models import FaultModel
from beltround.idlers.logs import FAULTS
from beltround.idlers.models import RollerModel
from beltround.idlers.rollers import lock_roller
from beltround.register.fitting import get_fitted_values, require_past_date
from beltround.register.queries import load_station
from beltround.register.replacement_review import find_latest_replacement_id
from beltround.register.schemas import RollerCreate, RollerDetail, RollerInput
from beltround.register.stations import get_station
from beltround.sites.service import advance_revision


def describe_roller(session: Session, roller: RollerModel) -> RollerDetail:
    station = load_station(session, roller.station_id)
    return RollerDetail(
        **dict(next(item for item in station.rollers if item.id == roller.id)),
        station=station,
        open_faults=FAULTS.list_logs(
            session, FaultModel.roller_id == roller.id, FaultModel.resolved_at.is_(None)
        ),
        latest_replacement_id=find_latest_replacement_id(session, roller.id),
    )


def add_roller(
    session: Session, user: AuthenticatedUser, station_id: int, body: RollerCreate
) -> RollerDetail:
    station = get_station(session, user, station_id)
    revision = advance_revision(session, station.site_id)
    key = {"site_id": station.site_id, "station_id": station.id, "slot": body.slot}
    if other := session.scalar(select(RollerModel).filter_by(**key)):
        detail = "This slot has an archived roller. Restore it." if other.archived_at else None
        raise ApiError(ErrorCode.SLOT_IN_USE, detail)
    roller = RollerModel(
        **key, **get_fitted_values(session, station.site_id, body), revision=revision
    )
    session.add(roller)
    return describe_roller(session, roller)


def update_roller(
    session: Session, user: AuthenticatedUser, roller_id: int, body: RollerInput
) -> RollerDetail:
    roller = lock_roller(session, user, roller_id)
    if roller.has_replacement:
        raise ApiError(ErrorCode.ROLLER_REPLACED)
    if body.part_number == roller.part_number:
        require_past_date(session, roller.site_id, body.installed_at)
        roller.installed_at = body.installed_at
    else:
        for field, value in get_fitted_values(session, roller.site_id, body).items():
            setattr(roller, field, value)
    return describe_roller(session, roller)


def set_roller_archived(
    session: Session, user: AuthenticatedUser, roller_id: int, *, is_archived: bool
) -> RollerDetail:
    roller = lock_roller(session, user, roller_id)
    roller.archived_at = (roller.archived_at or datetime.now(UTC)) if is_archived else None
    return describe_roller(session, roller)
