"""Adds, edits and archives parts. The rollers that have a part follow its changes."""

from datetime import UTC, datetime
from typing import Any

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import ApiError, ErrorCode
from beltround.idlers.log_models import FaultModel, ReplacementModel
from beltround.idlers.models import PartModel, RollerModel
from beltround.register.fitting import get_specification
from beltround.register.part_list import load_part
from beltround.register.schemas import CataloguePart, PartInput
from beltround.sites.service import advance_revision, get_site

_LOGGED_PART_NUMBERS = (
    (FaultModel, FaultModel.part_number),
    (ReplacementModel, ReplacementModel.old_part_number),
    (ReplacementModel, ReplacementModel.new_part_number),
)


def add_part(
    session: Session, user: AuthenticatedUser, site_id: int, body: PartInput
) -> CataloguePart:
    """Adding an unknown part number adopts it: its rollers get the part's specification."""
    revision = advance_revision(session, get_site(session, user, site_id).id)
    _require_unused_number(session, site_id, body.part_number, part_id=None)
    part = PartModel(**dict(body), site_id=site_id, revision=revision)
    session.add(part)
    _update_rollers(session, part, part.part_number, get_specification(part))
    return load_part(session, part)


def update_part(
    session: Session, user: AuthenticatedUser, part_id: int, body: PartInput
) -> CataloguePart:
    part = _lock_part(session, user, part_id)
    _require_unused_number(session, part.site_id, body.part_number, part.id)
    old_number, old_values = part.part_number, get_specification(part)
    for field, value in body:
        setattr(part, field, value)
    if part.part_number != old_number:
        _update_rollers(session, part, part.part_number, get_specification(part))
        _rename_in_logs(session, part, old_number)
    if changed_values := dict(get_specification(part).items() - old_values.items()):
        _update_rollers(session, part, old_number, changed_values)
    return load_part(session, part)


def match_unknown_part(
    session: Session, user: AuthenticatedUser, part_id: int, unknown_number: str
) -> CataloguePart:
    """Correct a mistyped part number to this part, in rollers and in their logs."""
    part = _lock_part(session, user, part_id)
    catalogue_query = select(PartModel.id).filter_by(site_id=part.site_id)
    if session.scalar(catalogue_query.filter_by(part_number=unknown_number)):
        raise ApiError(ErrorCode.PART_NUMBER_IN_USE)
    _update_rollers(session, part, unknown_number, get_specification(part))
    _rename_in_logs(session, part, unknown_number)
    return load_part(session, part)


def set_part_archived(
    session: Session, user: AuthenticatedUser, part_id: int, *, is_archived: bool
) -> CataloguePart:
    part = _lock_part(session, user, part_id)
    part.archived_at = (part.archived_at or datetime.now(UTC)) if is_archived else None
    return load_part(session, part)


def _lock_part(session: Session, user: AuthenticatedUser, part_id: int) -> PartModel:
    part = user.require_site_row(session.get(PartModel, part_id), "part")
    revision = advance_revision(session, part.site_id)
    session.refresh(part)
    part.revision = revision
    return part


def _require_unused_number(
    session: Session, site_id: int, part_number: str, part_id: int | None
) -> None:
    other = session.scalar(
        select(PartModel)
        .where(PartModel.site_id == site_id, PartModel.id != part_id)
        .where(func.lower(PartModel.part_number) == func.lower(part_number))
    )
    if other:
        advice = " It is archived: restore it instead." if other.archived_at else ""
        detail = f"The catalogue already has {other.part_number}.{advice}"
        raise ApiError(ErrorCode.PART_NUMBER_IN_USE, detail)


def _update_rollers(
    session: Session, part: PartModel, fitted_number: str, values: dict[str, Any]
) -> None:
    session.execute(
        update(RollerModel)
        .filter_by(site_id=part.site_id, part_number=fitted_number)
        .values(values | {"revision": part.revision})
    )


def _rename_in_logs(session: Session, part: PartModel, old_number: str) -> None:
    """Statistics group lives by part number, so a part keeps its history under the new one."""
    for model, column in _LOGGED_PART_NUMBERS:
        session.execute(
            update(model)
            .where(model.site_id == part.site_id, column == old_number)
            .values({column: part.part_number, model.revision: part.revision})
        )
