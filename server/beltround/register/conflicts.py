"""Lists the replacements that wait for a planner to confirm or void them."""

from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.analytics.locations import ROLLER_LOCATION_COLUMNS, select_rollers
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortKey, SortOrder, build_timestamp_key, count_rows
from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.logs import REPLACEMENTS
from beltround.idlers.models import RollerModel
from beltround.register.schemas import ReplacementConflict, ReplacementConflictPage

_OLDEST_FIRST = SortOrder(
    [build_timestamp_key(ReplacementModel.received_at), SortKey(ReplacementModel.id, UUID)]
)


def list_conflicts(
    session: Session, user: AuthenticatedUser, site_id: int, page: PageRequest
) -> ReplacementConflictPage:
    is_conflict = and_(
        user.restrict_to_sites(ReplacementModel.site_id, site_id),
        ReplacementModel.has_conflict,
        ReplacementModel.voided_at.is_(None),
    )
    query = (
        select_rollers(site_id, ReplacementModel.id, *ROLLER_LOCATION_COLUMNS)
        .join_from(RollerModel, ReplacementModel)
        .where(is_conflict)
    )
    rows, next_cursor = _OLDEST_FIRST.fetch_page(session, query, page)
    is_on_page = ReplacementModel.id.in_([row.id for row in rows])
    logs = {log.id: log for log in REPLACEMENTS.list_logs(session, is_on_page)}
    return ReplacementConflictPage(
        items=[
            ReplacementConflict.model_validate(row._asdict() | {"replacement": logs[row.id]})
            for row in rows
        ],
        next_cursor=next_cursor,
        total_count=count_rows(session, select(ReplacementModel.id).where(is_conflict)),
    )
