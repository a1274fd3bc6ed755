"""The parts catalogue."""

from fastapi import APIRouter

from beltround.accounts.access import ADMIN_ROLES, REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.register import part_list, parts
from beltround.register.part_list import PartFiltersDep
from beltround.register.schemas import (
    CataloguePart,
    CataloguePartPage,
    PartInput,
    UnknownPartMatch,
    UnknownPartPage,
)

router = APIRouter(tags=["catalogue"])


@router.get("/sites/{site_id}/parts")
def list_parts(
    site_id: Id, caller: CallerDep, filters: PartFiltersDep, page: PageRequestDep
) -> CataloguePartPage:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return part_list.list_parts(session, user, site_id, filters, page)


@router.get("/sites/{site_id}/unknown-parts")
def list_unknown_parts(site_id: Id, caller: CallerDep, page: PageRequestDep) -> UnknownPartPage:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return part_list.list_unknown_parts(session, user, site_id, page)


@router.post("/sites/{site_id}/parts", status_code=201)
def create_part(site_id: Id, body: PartInput, caller: CallerDep) -> CataloguePart:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return parts.add_part(session, user, site_id, body)


@router.put("/parts/{part_id}")
def update_part(part_id: Id, body: PartInput, caller: CallerDep) -> CataloguePart:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return parts.update_part(session, user, part_id, body)


@router.post("/parts/{part_id}/matches")
def match_unknown_part(part_id: Id, body: UnknownPartMatch, caller: CallerDep) -> CataloguePart:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return parts.match_unknown_part(session, user, part_id, body.part_number)


@router.post("/parts/{part_id}/archive")
def archive_part(part_id: Id, caller: CallerDep) -> CataloguePart:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return parts.set_part_archived(session, user, part_id, is_archived=True)


@router.post("/parts/{part_id}/restore")
def restore_part(part_id: Id, caller: CallerDep) -> CataloguePart:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return parts.set_part_archived(session, user, part_id, is_archived=False)
