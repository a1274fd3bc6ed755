"""One site's events as a table: filtered, searched and sorted."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Any

from fastapi import Query
from sqlalchemy import ColumnElement, Select, case, or_, select
from sqlalchemy.orm import Session

from beltround.accounts.models import UserModel
from beltround.core import sorting
from beltround.core.pagination import PageRequest
from beltround.core.periods import PeriodDep
from beltround.core.schemas import Id
from beltround.core.sorting import CountedPage, SortDirection, SortOrder
from beltround.core.text import SearchQuery, build_search_filter
from beltround.events.models import EventModel, EventPriority, EventStatus
from beltround.events.queries import build_event, select_events
from beltround.events.repeat_matching import build_repeat_count
from beltround.events.schemas import Event
from beltround.idlers.models import IdlerStationModel
from beltround.sites.models import ConveyorModel, SiteModel


class EventSort(StrEnum):
    RAISED = auto()
    PRIORITY = auto()
    STATUS = auto()
    TITLE = auto()
    CONVEYOR = auto()


class SiteEventPage(CountedPage[Event]):
    pass


def _build_rank_key(column: Any, members: type[StrEnum]) -> sorting.SortKey:
    ranks = [(column == member, index) for index, member in enumerate(members)]
    return sorting.build_integer_key(case(*ranks))


_TIME_KEYS = [
    sorting.build_timestamp_key(EventModel.created_at),
    sorting.build_id_key(EventModel.id),
]
_LEADING_KEYS = {
    EventSort.RAISED: [],
    EventSort.PRIORITY: [_build_rank_key(EventModel.priority, EventPriority)],
    EventSort.STATUS: [_build_rank_key(EventModel.status, EventStatus)],
    EventSort.TITLE: [sorting.build_text_key(EventModel.title)],
    EventSort.CONVEYOR: [sorting.build_text_key(ConveyorModel.code)],
}
_TEXT_COLUMNS = [
    EventModel.title,
    EventModel.question_text,
    EventModel.comment,
    EventModel.closed_note,
]


def _match_word(word: str, site_id: int) -> ColumnElement[bool]:
    """Search the names once in their own tables, instead of looking them up for every event."""
    conveyor_ids = select(ConveyorModel.id).where(
        build_search_filter(word, [ConveyorModel.code, ConveyorModel.name])
    )
    user_ids = select(UserModel.id).where(build_search_filter(word, [UserModel.name]))
    station_ids = select(IdlerStationModel.id).where(
        IdlerStationModel.site_id == site_id, build_search_filter(word, [IdlerStationModel.code])
    )
    return or_(
        EventModel.conveyor_id.in_(conveyor_ids.correlate(None)),
        EventModel.logged_by_id.in_(user_ids.correlate(None)),
        EventModel.station_id.in_(station_ids.correlate(None)),
        build_search_filter(word, _TEXT_COLUMNS),
    )


@dataclass
class EventListQuery:
    period: PeriodDep
    statuses: Annotated[list[EventStatus] | None, Query(alias="status")] = None
    priority: EventPriority | None = None
    conveyor_id: Annotated[Id | None, Query(alias="conveyorId")] = None
    search: SearchQuery = ""
    sort: EventSort = EventSort.RAISED
    direction: SortDirection = SortDirection.DESC

    def build_order(self) -> SortOrder:
        return SortOrder([*_LEADING_KEYS[self.sort], *_TIME_KEYS], self.direction)

    def apply_filters(
        self, query: Select[*tuple[Any, ...]], site: SiteModel
    ) -> Select[*tuple[Any, ...]]:
        """`query` must join events to their conveyors."""
        query = query.where(
            EventModel.site_id == site.id,
            self.period.build_filter(EventModel.created_at, site.timezone),
            *(_match_word(word, site.id) for word in self.search.split()),
        )
        if self.statuses:
            query = query.where(EventModel.status.in_(set(self.statuses)))
        if self.priority:
            query = query.where(EventModel.priority == self.priority)
        if self.conveyor_id:
            query = query.where(EventModel.conveyor_id == self.conveyor_id)
        return query


def list_site_events(
    session: Session, site: SiteModel, list_query: EventListQuery, page: PageRequest
) -> SiteEventPage:
    # Only the rows of the page are joined to their people, sources and deliveries.
    id_query = list_query.apply_filters(select(EventModel.id).join(ConveyorModel), site)
    order = list_query.build_order()
    id_rows, next_cursor = order.fetch_page(session, id_query, page)
    query = select_events().where(EventModel.id.in_(row.id for row in id_rows))
    query = query.add_columns(build_repeat_count())
    # A search with few matches has just read every event, and counting would do so again.
    is_only_page = page.cursor is None and next_cursor is None
    return SiteEventPage(
        items=[build_event(row) for row in session.execute(order.sort_query(query))],
        next_cursor=next_cursor,
        total_count=len(id_rows) if is_only_page else sorting.count_rows(session, id_query),
    )
