"""Single rollers, and the review of their replacements."""

from uuid import UUID

from fastapi import APIRouter

from beltround.accounts.access import ADMIN_ROLES, REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.idlers.log_schemas import ReplacementLog
from beltround.idlers.rollers import get_roller
from beltround.register import conflicts, replacement_review, rollers
from beltround.register.schemas import (
    ReplacementConflictPage,
    RollerCreate,
    RollerDetail,
    RollerInput,
)

router = APIRouter(tags=["register"])


@router.post("/stations/{station_id}/rollers", status_code=201)
def create_roller(station_id: Id, body: RollerCreate, caller: CallerDep) -> RollerDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return rollers.add_roller(session, user, station_id, body)


@router.get("/rollers/{roller_id}")
def get_roller_detail(roller_id: Id, caller: CallerDep) -> RollerDetail:
    with caller.begin(REVIEWER_ROLES, is_snapshot=True) as (session, user):
        return rollers.describe_roller(session, get_roller(session, user, roller_id))


@router.put("/rollers/{roller_id}")
def update_roller(roller_id: Id, body: RollerInput, caller: CallerDep) -> RollerDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return rollers.update_roller(session, user, roller_id, body)


@router.post("/rollers/{roller_id}/archive")
def archive_roller(roller_id: Id, caller: CallerDep) -> RollerDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return rollers.set_roller_archived(session, user, roller_id, is_archived=True)


@router.post("/rollers/{roller_id}/restore")
def restore_roller(roller_id: Id, caller: CallerDep) -> RollerDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return rollers.set_roller_archived(session, user, roller_id, is_archived=False)


@router.get("/sites/{site_id}/replacement-conflicts")
def list_replacement_conflicts(
    site_id: Id, caller: CallerDep, page: PageRequestDep
) -> ReplacementConflictPage:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return conflicts.list_conflicts(session, user, site_id, page)


@router.post("/replacements/{replacement_id}/confirm")
def confirm_replacement(replacement_id: UUID, caller: CallerDep) -> ReplacementLog:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return replacement_review.confirm_replacement(session, user, replacement_id)


@router.post("/replacements/{replacement_id}/void")
def void_replacement(replacement_id: UUID, caller: CallerDep) -> ReplacementLog:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return replacement_review.void_replacement(session, user, replacement_id)
