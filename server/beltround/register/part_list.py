"""Lists the catalogue, and the part numbers that it lacks."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Any

from fastapi import Depends, Query
from sqlalchemy import Select, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import UserModel
from beltround.core.pagination import PageRequest
from beltround.core.sorting import (
    SortDirection,
    SortKey,
    SortOrder,
    build_id_key,
    build_integer_key,
    build_text_key,
    count_rows,
)
from beltround.core.text import SearchQuery, build_search_filter
from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.models import PartModel, RollerModel
from beltround.idlers.schemas import PartNumber
from beltround.register.queries import select_rollers_in_service
from beltround.register.schemas import CataloguePart, CataloguePartPage, UnknownPartPage


class PartSort(StrEnum):
    PART_NUMBER = "partNumber"
    DIAMETER = auto()
    RATED_LIFE = "ratedLife"
    ROLLER_COUNT = "rollerCount"


@dataclass(frozen=True)
class PartFilters:
    search: SearchQuery = ""
    is_archived: Annotated[bool, Query(alias="archived")] = False
    sort: PartSort = PartSort.PART_NUMBER
    direction: SortDirection = SortDirection.ASC


PartFiltersDep = Annotated[PartFilters, Depends()]


def list_parts(
    session: Session, user: AuthenticatedUser, site_id: int, filters: PartFilters, page: PageRequest
) -> CataloguePartPage:
    conditions = [
        user.restrict_to_sites(PartModel.site_id, site_id),
        PartModel.archived_at.is_not(None) == filters.is_archived,
        build_search_filter(
            filters.search, [PartModel.part_number, PartModel.item_number, PartModel.bearing]
        ),
    ]
    query = _select_parts(site_id).where(*conditions)
    sort_key = {
        PartSort.PART_NUMBER: build_text_key(PartModel.part_number),
        PartSort.DIAMETER: build_integer_key(PartModel.diameter_mm),
        PartSort.RATED_LIFE: build_integer_key(PartModel.rated_life_days),
        PartSort.ROLLER_COUNT: build_integer_key(query.selected_columns.roller_count),
    }[filters.sort]
    order = SortOrder([sort_key, build_id_key(PartModel.id)], filters.direction)
    rows, next_cursor = order.fetch_page(session, query, page)
    total_count = count_rows(session, select(PartModel.id).where(*conditions))
    return CataloguePartPage(items=rows, next_cursor=next_cursor, total_count=total_count)


def load_part(session: Session, part: PartModel) -> CataloguePart:
    session.flush()
    query = _select_parts(part.site_id).where(PartModel.id == part.id)
    return CataloguePart.model_validate(session.execute(query).one())


def list_unknown_parts(
    session: Session, user: AuthenticatedUser, site_id: int, page: PageRequest
) -> UnknownPartPage:
    log = ReplacementModel
    is_in_catalogue = exists().where(
        PartModel.site_id == site_id, PartModel.part_number == log.new_part_number
    )
    latest_logs = (
        select(
            log.new_part_number.label("part_number"),
            log.old_part_number.label("replaced_part_number"),
            log.old_diameter_mm.label("diameter_mm"),
            log.old_length_mm.label("length_mm"),
            log.old_bearing.label("bearing"),
            log.old_rated_life_days.label("rated_life_days"),
            log.replaced_at.label("last_replaced_at"),
            log.roller_id.label("last_roller_id"),
            UserModel.name.label("last_logged_by_name"),
            func.count().over(partition_by=log.new_part_number).label("replacement_count"),
        )
        .join(UserModel, UserModel.id == log.logged_by_id)
        .where(user.restrict_to_sites(log.site_id, site_id), log.voided_at.is_(None))
        .where(log.is_unknown_part, ~is_in_catalogue)
        .ext(distinct_on(log.new_part_number))
        .order_by(log.new_part_number, log.replaced_at.desc())
        .subquery()
    )
    query = select(latest_logs)
    order = SortOrder([SortKey(latest_logs.c.part_number, PartNumber)])
    rows, next_cursor = order.fetch_page(session, query, page)
    total_count = count_rows(session, query)
    return UnknownPartPage(items=rows, next_cursor=next_cursor, total_count=total_count)


def _select_parts(site_id: int) -> Select[*tuple[Any, ...]]:
    counts = (
        select_rollers_in_service(site_id, RollerModel.part_number, func.count().label("total"))
        .group_by(RollerModel.part_number)
        .subquery()
    )
    return select(
        PartModel.__table__, func.coalesce(counts.c.total, 0).label("roller_count")
    ).outerjoin_from(PartModel, counts, counts.c.part_number == PartModel.part_number)
