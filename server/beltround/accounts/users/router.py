from fastapi import APIRouter

from beltround.accounts.access import ADMIN_ROLES
from beltround.accounts.caller import CallerDep
from beltround.accounts.users import queries, service
from beltround.accounts.users.schemas import (
    Invitation,
    PasswordLink,
    SiteUser,
    SiteUserPage,
    UserInvite,
    UserUpdate,
)
from beltround.core.dependencies import SettingsDep
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id

router = APIRouter(prefix="/sites/{site_id}/users", tags=["users"])


@router.get("")
def list_users(site_id: Id, caller: CallerDep, page: PageRequestDep) -> SiteUserPage:
    with caller.begin(ADMIN_ROLES) as (session, admin):
        return queries.list_users(session, admin, site_id, page)


@router.post("", status_code=201)
def invite_user(
    site_id: Id, body: UserInvite, caller: CallerDep, settings: SettingsDep
) -> Invitation:
    with caller.begin(ADMIN_ROLES) as (session, admin):
        return service.invite_user(session, settings, admin, site_id, body)


@router.put("/{user_id}")
def update_user(site_id: Id, user_id: Id, body: UserUpdate, caller: CallerDep) -> SiteUser:
    with caller.begin(ADMIN_ROLES) as (session, admin):
        return service.update_user(session, admin, site_id, user_id, body)


@router.post("/{user_id}/deactivate")
def deactivate_user(site_id: Id, user_id: Id, caller: CallerDep) -> SiteUser:
    with caller.begin(ADMIN_ROLES) as (session, admin):
        return service.set_user_active(session, admin, site_id, user_id, is_active=False)


@router.post("/{user_id}/reactivate")
def reactivate_user(site_id: Id, user_id: Id, caller: CallerDep) -> SiteUser:
    with caller.begin(ADMIN_ROLES) as (session, admin):
        return service.set_user_active(session, admin, site_id, user_id, is_active=True)


@router.post("/{user_id}/password-links", status_code=201)
def send_password_link(
    site_id: Id, user_id: Id, caller: CallerDep, settings: SettingsDep
) -> PasswordLink:
    with caller.begin(ADMIN_ROLES) as (session, admin):
        return service.send_password_link(session, settings, admin, site_id, user_id)
