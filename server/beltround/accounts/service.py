from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import SiteMembershipModel, UserModel
from beltround.accounts.schemas import CurrentUser
from beltround.sites.models import SiteModel


def get_current_user(session: Session, user: AuthenticatedUser) -> CurrentUser:
    account = session.get_one(UserModel, user.id)
    sites = session.scalars(
        select(SiteModel)
        .where(user.restrict_to_sites(SiteModel.id), SiteModel.archived_at.is_(None))
        .order_by(SiteModel.name, SiteModel.id)
    ).all()
    phone = session.scalar(
        select(SiteMembershipModel.phone)
        .where(SiteMembershipModel.user_id == user.id, SiteMembershipModel.phone.is_not(None))
        .order_by(SiteMembershipModel.site_id)
    )
    return CurrentUser(
        id=account.id,
        name=account.name,
        role=account.role,
        email=account.email,
        phone=phone,
        site_ids=[site.id for site in sites],
        sites=sites,
    )
