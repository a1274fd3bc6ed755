"""Reads one roller's faults, clearances and replacements as one list."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortDirection, SortKey, SortOrder, build_timestamp_key
from beltround.idlers.log_schemas import RollerLogPage
from beltround.idlers.logs import FAULT_CLEARANCES, FAULTS, REPLACEMENTS
from beltround.idlers.rollers import get_roller

_TABLES = (FAULTS, FAULT_CLEARANCES, REPLACEMENTS)
_log_keys = union_all(
    *(select(table.model.id, table.model.roller_id, table.model.logged_at) for table in _TABLES)
).subquery()
_NEWEST_FIRST = SortOrder(
    [build_timestamp_key(_log_keys.c.logged_at), SortKey(_log_keys.c.id, UUID)], SortDirection.DESC
)


def list_roller_history(
    session: Session, user: AuthenticatedUser, roller_id: int, page: PageRequest
) -> RollerLogPage:
    roller = get_roller(session, user, roller_id)
    query = select(_log_keys.c.id).where(_log_keys.c.roller_id == roller.id)
    rows, next_cursor = _NEWEST_FIRST.fetch_page(session, query, page)
    log_ids = [row.id for row in rows]
    logs = [
        log
        for table in _TABLES
        for log in table.list_logs(
            session, table.model.roller_id == roller.id, table.model.id.in_(log_ids)
        )
    ]
    logs.sort(key=lambda log: log_ids.index(log.id))
    return RollerLogPage(items=logs, next_cursor=next_cursor)
