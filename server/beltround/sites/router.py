from fastapi import APIRouter

from beltround.accounts.access import ADMIN_ROLES, REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.sites import administration, conveyors, setup_progress
from beltround.sites.setup_schemas import (
    ConveyorDetail,
    ConveyorDetailPage,
    ConveyorInput,
    SetupProgress,
    SiteDetail,
    SiteDetailPage,
    SiteInput,
    TimezonePage,
)

router = APIRouter(tags=["sites"])


@router.get("/sites")
def list_sites(caller: CallerDep, page: PageRequestDep) -> SiteDetailPage:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return administration.list_sites(session, user, page)


@router.get("/timezones")
def list_timezones(caller: CallerDep) -> TimezonePage:
    with caller.begin(ADMIN_ROLES):
        return administration.list_timezones()


@router.post("/sites", status_code=201)
def create_site(body: SiteInput, caller: CallerDep) -> SiteDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return administration.create_site(session, user, body)


@router.put("/sites/{site_id}")
def update_site(site_id: Id, body: SiteInput, caller: CallerDep) -> SiteDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return administration.update_site(session, user, site_id, body)


@router.post("/sites/{site_id}/archive")
def archive_site(site_id: Id, caller: CallerDep) -> SiteDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return administration.set_site_archived(session, user, site_id, is_archived=True)


@router.post("/sites/{site_id}/restore")
def restore_site(site_id: Id, caller: CallerDep) -> SiteDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return administration.set_site_archived(session, user, site_id, is_archived=False)


@router.get("/sites/{site_id}/setup-progress")
def get_setup_progress(site_id: Id, caller: CallerDep) -> SetupProgress:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return setup_progress.get_setup_progress(session, user, site_id)


@router.get("/sites/{site_id}/conveyors")
def list_conveyors(site_id: Id, caller: CallerDep, page: PageRequestDep) -> ConveyorDetailPage:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return conveyors.list_conveyors(session, user, site_id, page)


@router.post("/sites/{site_id}/conveyors", status_code=201)
def create_conveyor(site_id: Id, body: ConveyorInput, caller: CallerDep) -> ConveyorDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return conveyors.add_conveyor(session, user, site_id, body)


@router.put("/conveyors/{conveyor_id}")
def update_conveyor(conveyor_id: Id, body: ConveyorInput, caller: CallerDep) -> ConveyorDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return conveyors.update_conveyor(session, user, conveyor_id, body)


@router.post("/conveyors/{conveyor_id}/archive")
def archive_conveyor(conveyor_id: Id, caller: CallerDep) -> ConveyorDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return conveyors.set_conveyor_archived(session, user, conveyor_id, is_archived=True)


@router.post("/conveyors/{conveyor_id}/restore")
def restore_conveyor(conveyor_id: Id, caller: CallerDep) -> ConveyorDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return conveyors.set_conveyor_archived(session, user, conveyor_id, is_archived=False)
