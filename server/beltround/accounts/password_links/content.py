"""The wording of invitation and password reset emails."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.models import SiteMembershipModel
from beltround.accounts.password_links.models import LinkPurpose, PasswordLinkModel
from beltround.accounts.password_links.service import LINK_LIFETIMES
from beltround.accounts.password_links.tokens import build_link_url
from beltround.alerts.email import Email
from beltround.core.settings import Settings
from beltround.sites.models import SiteModel
from beltround.web.rendering import render_template

SUBJECTS = {
    LinkPurpose.INVITATION: "You are invited to Beltround",
    LinkPurpose.RESET: "Choose a new Beltround password",
    LinkPurpose.FORGOTTEN_PASSWORD: "Reset your Beltround password",
}


def build_link_email(session: Session, settings: Settings, link: PasswordLinkModel) -> Email:
    site_names = session.scalars(
        select(SiteModel.name)
        .join(SiteMembershipModel)
        .where(SiteMembershipModel.user_id == link.user_id, SiteModel.archived_at.is_(None))
        .order_by(SiteModel.name)
    ).all()
    context = {
        "subject": SUBJECTS[link.purpose],
        "purpose": link.purpose,
        "user": link.user,
        "site_names": site_names,
        "link_url": build_link_url(settings, link.id),
        "lifetime": format_lifetime(link.purpose),
    }
    return Email(
        subject=SUBJECTS[link.purpose],
        text=render_template("password_email.txt", **context),
        html=render_template("password_email.html", **context),
    )


def format_lifetime(purpose: LinkPurpose) -> str:
    lifetime = LINK_LIFETIMES[purpose]
    if lifetime.days > 1:
        return f"{lifetime.days} days"
    hour_count = lifetime // timedelta(hours=1)
    return "1 hour" if hour_count == 1 else f"{hour_count} hours"
