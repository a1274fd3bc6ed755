"""Which sites a user belongs to, and the rule that each site keeps an administrator."""

from collections.abc import Collection

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role, SiteMembershipModel, UserModel
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error
from beltround.sites.models import SiteModel


def lock_user_administration(session: Session) -> None:
    """Serialise changes to users, so that two of them cannot together remove the last admin."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("user_administration"))))


def load_site_ids(session: Session, user_id: int) -> set[int]:
    return set(session.scalars(select(SiteMembershipModel.site_id).filter_by(user_id=user_id)))


def is_manageable(admin: AuthenticatedUser, site_ids: Collection[int]) -> bool:
    """Whether `admin` may change the account of a user who belongs to `site_ids`."""
    return bool(site_ids) and admin.site_ids.issuperset(site_ids)


def add_memberships(
    session: Session,
    admin: AuthenticatedUser,
    user_id: int,
    site_ids: Collection[int],
    phone: str | None,
) -> None:
    """A membership that already exists keeps its phone."""
    if not admin.site_ids.issuperset(site_ids):
        raise build_not_found_error("site")
    if site_ids:
        values = [{"user_id": user_id, "site_id": site_id, "phone": phone} for site_id in site_ids]
        session.execute(insert(SiteMembershipModel).values(values).on_conflict_do_nothing())


def replace_memberships(
    session: Session,
    admin: AuthenticatedUser,
    user_id: int,
    site_ids: Collection[int],
    phone: str | None,
) -> None:
    """Memberships of sites that are not `admin`'s stay as they are."""
    add_memberships(session, admin, user_id, site_ids, phone)
    session.execute(
        delete(SiteMembershipModel).where(
            SiteMembershipModel.user_id == user_id,
            SiteMembershipModel.site_id.in_(admin.site_ids.difference(site_ids)),
        )
    )


def set_phone(session: Session, admin: AuthenticatedUser, user_id: int, phone: str | None) -> None:
    """Sites that are not `admin`'s keep theirs."""
    session.execute(
        update(SiteMembershipModel)
        .where(
            SiteMembershipModel.user_id == user_id,
            admin.restrict_to_sites(SiteMembershipModel.site_id),
        )
        .values(phone=phone)
    )


def require_remaining_admins(session: Session, site_ids: Collection[int]) -> None:
    """Call it after the change; the error rolls the change back."""
    administered_site_ids = (
        select(SiteMembershipModel.site_id)
        .join(UserModel)
        .where(UserModel.role == Role.ADMIN, UserModel.is_active)
    )
    site_name = session.scalar(
        select(SiteModel.name).where(
            SiteModel.id.in_(site_ids), SiteModel.id.not_in(administered_site_ids)
        )
    )
    if site_name:
        detail = f"{site_name} would have no administrator. Make someone else one first."
        raise ApiError(ErrorCode.LAST_ADMIN, detail)
