"""Reads and changes the roller that a log is about."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.idlers.log_models import FaultModel, ReplacementModel
from beltround.idlers.models import RollerModel
from beltround.idlers.rules import get_roller_status
from beltround.sites.service import advance_revision

IS_EFFECTIVE_REPLACEMENT = ~ReplacementModel.has_conflict & ReplacementModel.voided_at.is_(None)


def get_roller(session: Session, user: AuthenticatedUser, roller_id: int) -> RollerModel:
    """Return an archived roller too: a phone may have logged against it while offline."""
    return user.require_site_row(session.get(RollerModel, roller_id), "roller")


def lock_roller(session: Session, user: AuthenticatedUser, roller_id: int) -> RollerModel:
    """Return the roller under its site's lock. Stamp its new `revision` on the logs that change."""
    roller = get_roller(session, user, roller_id)
    revision = advance_revision(session, roller.site_id)
    # Another log may have changed it while this one waited for the lock.
    session.refresh(roller)
    roller.revision = revision
    return roller


def update_roller_status(session: Session, roller: RollerModel) -> None:
    """Derive the status from the logs. Call it after any change to a locked roller's logs."""
    has_open_fault, has_replacement = session.execute(
        select(
            exists().where(FaultModel.roller_id == roller.id, FaultModel.resolved_at.is_(None)),
            exists().where(ReplacementModel.roller_id == roller.id, IS_EFFECTIVE_REPLACEMENT),
        )
    ).one()
    roller.has_replacement = has_replacement
    roller.status = get_roller_status(
        has_open_fault=has_open_fault, has_replacement=has_replacement
    )
