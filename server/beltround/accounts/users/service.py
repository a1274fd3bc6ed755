from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role, SiteMembershipModel, UserModel
from beltround.accounts.oauth.store import revoke_user_families
from beltround.accounts.password_links import service as links
from beltround.accounts.password_links.tokens import build_link_url
from beltround.accounts.users import memberships
from beltround.accounts.users.joining import prepare_for_new_site
from beltround.accounts.users.queries import load_user
from beltround.accounts.users.schemas import (
    Invitation,
    PasswordLink,
    SiteUser,
    UserDetails,
    UserInvite,
    UserUpdate,
)
from beltround.core.contacts import parse_email, parse_phone
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error
from beltround.core.settings import Settings
from beltround.sites.service import get_site


def find_user_by_email(session: Session, email: str) -> UserModel | None:
    return session.scalar(select(UserModel).where(UserModel.email == email))


def invite_user(
    session: Session, settings: Settings, admin: AuthenticatedUser, site_id: int, body: UserInvite
) -> Invitation:
    site = get_site(session, admin, site_id)
    email, phone = parse_email(body.email), parse_phone(body.phone, site.timezone)
    memberships.lock_user_administration(session)
    if existing_user := find_user_by_email(session, email):
        _prepare_existing_user(session, admin, existing_user, site_id, body.role)
    user = existing_user or UserModel(name=body.name, email=email, role=body.role)
    session.add(user)
    session.flush()
    memberships.add_memberships(session, admin, user.id, {site_id, *body.site_ids}, phone)
    link = None if existing_user else _send_link(session, settings, admin, user)
    return Invitation(user=load_user(session, admin, site_id, user.id), password_link=link)


def update_user(
    session: Session, admin: AuthenticatedUser, site_id: int, user_id: int, body: UserUpdate
) -> SiteUser:
    user = _lock_member(session, admin, site_id, user_id)
    phone = None
    if body.details:
        _update_account(session, admin, user, body.details)
        phone = _update_phone(session, admin, site_id, user_id, body.details.phone)
    previous_site_ids = admin.site_ids & memberships.load_site_ids(session, user_id)
    if admin.site_ids.intersection(body.site_ids) - previous_site_ids:
        prepare_for_new_site(session, admin, user)
    memberships.replace_memberships(session, admin, user_id, body.site_ids, phone)
    administered_site_ids = body.site_ids if user.role is Role.ADMIN else []
    links.revoke_shown_links(session, user_id, previous_site_ids.difference(administered_site_ids))
    memberships.require_remaining_admins(session, admin.site_ids)
    return load_user(session, admin, site_id, user_id)


def set_user_active(
    session: Session, admin: AuthenticatedUser, site_id: int, user_id: int, *, is_active: bool
) -> SiteUser:
    user = _lock_member(session, admin, site_id, user_id)
    _require_manageable(session, admin, user)
    user.is_active = is_active
    if not is_active:
        # Otherwise reactivation would revive the sign-in of a lost phone.
        revoke_user_families(session, user_id)
        links.revoke_links(session, user_id)
        links.revoke_shown_links(session, user_id, admin.site_ids)
        memberships.require_remaining_admins(session, admin.site_ids)
    return load_user(session, admin, site_id, user_id)


def send_password_link(
    session: Session, settings: Settings, admin: AuthenticatedUser, site_id: int, user_id: int
) -> PasswordLink:
    user = _lock_member(session, admin, site_id, user_id)
    _require_manageable(session, admin, user)
    if not user.is_active:
        raise ApiError(ErrorCode.USER_DEACTIVATED)
    return _send_link(session, settings, admin, user)


def _prepare_existing_user(
    session: Session, admin: AuthenticatedUser, user: UserModel, site_id: int, role: Role
) -> None:
    if session.get(SiteMembershipModel, (user.id, site_id)):
        raise ApiError(ErrorCode.EMAIL_IN_USE, f"{user.name} already uses this email at this site.")
    # A role applies to all of a user's sites, so joining must not grant one that was not chosen.
    if user.role is not role:
        detail = f"This email already has an account as {user.role}. Choose that role to add it."
        raise ApiError(ErrorCode.EMAIL_IN_USE, detail)
    # The lock keeps a link from setting a password between the check and the revocation.
    session.refresh(user, with_for_update={"key_share": True})
    prepare_for_new_site(session, admin, user)


def _lock_member(
    session: Session, admin: AuthenticatedUser, site_id: int, user_id: int
) -> UserModel:
    memberships.lock_user_administration(session)
    if site_id not in admin.site_ids or not session.get(SiteMembershipModel, (user_id, site_id)):
        raise build_not_found_error("user")
    return session.get_one(UserModel, user_id, with_for_update={"key_share": True})


def _require_manageable(session: Session, admin: AuthenticatedUser, user: UserModel) -> None:
    if not memberships.is_manageable(admin, memberships.load_site_ids(session, user.id)):
        raise ApiError(ErrorCode.USER_SHARED)


def _update_account(
    session: Session, admin: AuthenticatedUser, user: UserModel, details: UserDetails
) -> None:
    email = parse_email(details.email)
    if (details.name, email, details.role) != (user.name, user.email, user.role):
        _require_manageable(session, admin, user)
    if email != user.email:
        if find_user_by_email(session, email):
            raise ApiError(ErrorCode.EMAIL_IN_USE)
        links.revoke_links(session, user.id)
        user.is_email_confirmed = False
    user.name, user.email, user.role = details.name, email, details.role


def _update_phone(
    session: Session, admin: AuthenticatedUser, site_id: int, user_id: int, typed_phone: str | None
) -> str | None:
    """Return `typed_phone` as E.164."""
    stored_phone = session.get_one(SiteMembershipModel, (user_id, site_id)).phone
    phone = parse_phone(typed_phone, get_site(session, admin, site_id).timezone, stored_phone)
    # An unchanged number may be another administrator's, so it must not replace other sites' ones.
    if phone != stored_phone:
        memberships.set_phone(session, admin, user_id, phone)
    return phone


def _send_link(
    session: Session, settings: Settings, admin: AuthenticatedUser, user: UserModel
) -> PasswordLink:
    link = links.replace_links(session, user)
    link.shown_to_id = admin.id
    links.schedule_link_email(session, link)
    return PasswordLink(url=build_link_url(settings, link.id), expires_at=link.expires_at)
