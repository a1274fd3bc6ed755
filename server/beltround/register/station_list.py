"""Searches, filters and sorts a site's stations."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated

from fastapi import Depends, Query
from pydantic import FiniteFloat
from sqlalchemy import ColumnElement, Text, func, or_, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.pagination import PageRequest
from beltround.core.schemas import Id
from beltround.core.sorting import (
    SortDirection,
    SortKey,
    SortOrder,
    build_id_key,
    build_text_key,
    count_rows,
)
from beltround.core.text import SearchQuery
from beltround.idlers.models import (
    IdlerStationModel,
    PartModel,
    RollerModel,
    RollerStatus,
    StationPosition,
)
from beltround.register.queries import build_stations, select_stations
from beltround.register.schemas import RegisterStationPage
from beltround.sites.models import ConveyorModel

MAX_SEARCH_WORD_COUNT = 6


class StationSort(StrEnum):
    CHAINAGE = auto()
    CODE = auto()


class StationState(StrEnum):
    FAULTY = auto()
    REPLACED = auto()
    UNDATED = auto()
    ARCHIVED = auto()


@dataclass(frozen=True)
class StationFilters:
    search: SearchQuery = ""
    conveyor_id: Annotated[Id | None, Query(alias="conveyorId")] = None
    position: StationPosition | None = None
    state: StationState | None = None
    sort: StationSort = StationSort.CHAINAGE
    direction: SortDirection = SortDirection.ASC


StationFiltersDep = Annotated[StationFilters, Depends()]

# The prefix, the first number padded, then the code itself: 9 < 127 < 127A < 128.
NATURAL_CODE = func.concat(
    func.substring(IdlerStationModel.code, r"^\D*"),
    func.lpad(func.substring(IdlerStationModel.code, r"\d+"), 10, "0"),
    IdlerStationModel.code,
    type_=Text,
)
_SORT_KEYS = {
    StationSort.CHAINAGE: SortKey(IdlerStationModel.chainage, FiniteFloat),
    StationSort.CODE: build_text_key(NATURAL_CODE),
}
_ROLLER_STATE_FILTERS = {
    StationState.FAULTY: RollerModel.status == RollerStatus.FAULTY,
    StationState.REPLACED: RollerModel.has_replacement.is_(True),
    StationState.UNDATED: RollerModel.installed_at.is_(None),
}


def list_stations(
    session: Session,
    user: AuthenticatedUser,
    site_id: int,
    filters: StationFilters,
    page: PageRequest,
) -> RegisterStationPage:
    query = select_stations().where(
        user.restrict_to_sites(IdlerStationModel.site_id, site_id),
        ConveyorModel.archived_at.is_(None),
        IdlerStationModel.archived_at.is_not(None) == (filters.state is StationState.ARCHIVED),
        *(_match_word(site_id, word) for word in filters.search.split()[:MAX_SEARCH_WORD_COUNT]),
    )
    if filters.conveyor_id:
        query = query.where(IdlerStationModel.conveyor_id == filters.conveyor_id)
    if filters.position:
        query = query.where(IdlerStationModel.position == filters.position)
    if filters.state in _ROLLER_STATE_FILTERS:
        query = query.where(_match_roller(site_id, _ROLLER_STATE_FILTERS[filters.state]))
    keys = [
        build_text_key(ConveyorModel.code),
        _SORT_KEYS[filters.sort],
        build_id_key(IdlerStationModel.id),
    ]
    rows, next_cursor = SortOrder(keys, filters.direction).fetch_page(session, query, page)
    return RegisterStationPage(
        items=build_stations(session, rows),
        next_cursor=next_cursor,
        total_count=count_rows(session, query),
    )


def _match_word(site_id: int, word: str) -> ColumnElement[bool]:
    """Match part of a station code, the start of a conveyor or part number, or an item number."""
    pattern = _build_code_pattern(word)
    part_numbers = select(PartModel.part_number).where(
        PartModel.site_id == site_id, PartModel.item_number.regexp_match(f"^{pattern}$", "i")
    )
    has_part = or_(
        RollerModel.part_number.istartswith(word, autoescape=True),
        RollerModel.part_number.in_(part_numbers),
    )
    return or_(
        IdlerStationModel.code.regexp_match(pattern, "i"),
        ConveyorModel.code.istartswith(word, autoescape=True),
        _match_roller(site_id, has_part),
    )


def _build_code_pattern(word: str) -> str:
    """Return a regular expression that ignores punctuation and leading zeros: c932 is C-0932."""
    tokens = [
        rf"(?<!\d)0*{token.lstrip('0') or 0}" if token.isdigit() else token
        for token in re.findall(r"[0-9]+|[^\W\d_]+", word)
    ]
    return r"[\W_]*".join(tokens) or re.escape(word)


def _match_roller(site_id: int, condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return IdlerStationModel.id.in_(
        select(RollerModel.station_id).where(
            RollerModel.site_id == site_id, RollerModel.archived_at.is_(None), condition
        )
    )
