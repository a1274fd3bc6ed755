"""Reads users as one administrator may see them."""

from typing import Any

from sqlalchemy import Row, Select, func, select, true
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import SiteMembershipModel, UserModel
from beltround.accounts.password_links.models import PasswordLinkModel
from beltround.accounts.users.memberships import is_manageable
from beltround.accounts.users.schemas import SiteUser, SiteUserPage, UserStatus
from beltround.alerts.models import AlertDeliveryModel
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortOrder, build_id_key

_OLDEST_FIRST = SortOrder([build_id_key(UserModel.id)])
_newest_link = (
    select(
        PasswordLinkModel.expires_at.label("link_expires_at"),
        AlertDeliveryModel.status.label("link_email_status"),
    )
    .outerjoin_from(PasswordLinkModel, AlertDeliveryModel)
    .where(PasswordLinkModel.user_id == UserModel.id, PasswordLinkModel.revoked_at.is_(None))
    .order_by(PasswordLinkModel.created_at.desc())
    .limit(1)
    .lateral()
)
_SELECT_USERS = select(
    *(UserModel.id, UserModel.name, UserModel.email, UserModel.role),
    UserModel.is_active,
    UserModel.password_hash.is_not(None).label("has_password"),
    func.array(
        select(SiteMembershipModel.site_id)
        .where(SiteMembershipModel.user_id == UserModel.id)
        .scalar_subquery()
    ).label("site_ids"),
    *_newest_link.columns,
).outerjoin_from(UserModel, _newest_link, true())


def list_users(
    session: Session, admin: AuthenticatedUser, site_id: int, page: PageRequest
) -> SiteUserPage:
    member_ids = select(SiteMembershipModel.user_id).where(
        admin.restrict_to_sites(SiteMembershipModel.site_id, site_id)
    )
    query = _select_users(site_id).where(UserModel.id.in_(member_ids))
    rows, next_cursor = _OLDEST_FIRST.fetch_page(session, query, page)
    return SiteUserPage(items=[_build_user(row, admin) for row in rows], next_cursor=next_cursor)


def load_user(session: Session, admin: AuthenticatedUser, site_id: int, user_id: int) -> SiteUser:
    session.flush()
    query = _select_users(site_id).where(UserModel.id == user_id)
    return _build_user(session.execute(query).one(), admin)


def _select_users(site_id: int) -> Select[*tuple[Any, ...]]:
    phone = select(SiteMembershipModel.phone).where(
        SiteMembershipModel.user_id == UserModel.id, SiteMembershipModel.site_id == site_id
    )
    return _SELECT_USERS.add_columns(phone.scalar_subquery().label("phone"))


def _build_user(row: Row[*tuple[Any, ...]], admin: AuthenticatedUser) -> SiteUser:
    status = UserStatus.ACTIVE if row.has_password else UserStatus.INVITED
    return SiteUser.model_validate(
        row._asdict()
        | {
            "status": status if row.is_active else UserStatus.DEACTIVATED,
            "site_ids": sorted(admin.site_ids.intersection(row.site_ids)),
            "is_manageable": is_manageable(admin, row.site_ids),
        }
    )
