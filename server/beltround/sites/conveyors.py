"""Creates, edits and archives conveyors."""

from datetime import UTC, datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortOrder, build_id_key
from beltround.sites.models import ConveyorModel
from beltround.sites.service import advance_revision, create_conveyor, get_site, lock_site
from beltround.sites.setup_schemas import ConveyorDetail, ConveyorDetailPage, ConveyorInput

_OLDEST_FIRST = SortOrder([build_id_key(ConveyorModel.id)])


def get_conveyor(session: Session, user: AuthenticatedUser, conveyor_id: int) -> ConveyorModel:
    return user.require_site_row(session.get(ConveyorModel, conveyor_id), "conveyor")


def list_conveyors(
    session: Session, user: AuthenticatedUser, site_id: int, page: PageRequest
) -> ConveyorDetailPage:
    site_filter = user.restrict_to_sites(ConveyorModel.site_id, site_id)
    query = select(ConveyorModel.__table__).where(site_filter)
    rows, next_cursor = _OLDEST_FIRST.fetch_page(session, query, page)
    return ConveyorDetailPage(items=rows, next_cursor=next_cursor)


def add_conveyor(
    session: Session, user: AuthenticatedUser, site_id: int, body: ConveyorInput
) -> ConveyorDetail:
    lock_site(session, get_site(session, user, site_id).id)
    _require_unused_code(session, site_id, body.code, conveyor_id=None)
    return ConveyorDetail.model_validate(create_conveyor(session, site_id, body.code, body.name))


def update_conveyor(
    session: Session, user: AuthenticatedUser, conveyor_id: int, body: ConveyorInput
) -> ConveyorDetail:
    conveyor = get_conveyor(session, user, conveyor_id)
    conveyor.revision = advance_revision(session, conveyor.site_id)
    _require_unused_code(session, conveyor.site_id, body.code, conveyor_id)
    conveyor.code, conveyor.name = body.code, body.name
    return ConveyorDetail.model_validate(conveyor)


def set_conveyor_archived(
    session: Session, user: AuthenticatedUser, conveyor_id: int, *, is_archived: bool
) -> ConveyorDetail:
    conveyor = get_conveyor(session, user, conveyor_id)
    conveyor.revision = advance_revision(session, conveyor.site_id)
    conveyor.archived_at = (conveyor.archived_at or datetime.now(UTC)) if is_archived else None
    return ConveyorDetail.model_validate(conveyor)


def _require_unused_code(
    session: Session, site_id: int, code: str, conveyor_id: int | None
) -> None:
    """The caller holds the site's lock. `conveyor_id` may keep its own code."""
    other = session.scalar(
        select(ConveyorModel).where(
            ConveyorModel.site_id == site_id,
            func.lower(ConveyorModel.code) == func.lower(code),
            ConveyorModel.id != conveyor_id,
        )
    )
    if other:
        advice = " It is archived: restore it, or use another code." if other.archived_at else ""
        detail = f"{other.code} is already the code of “{other.name}”.{advice}"
        raise ApiError(ErrorCode.CONVEYOR_CODE_IN_USE, detail)
