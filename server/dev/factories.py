"""Creates the rows that demo data and isolated test sites share."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from beltround.accounts.models import SiteMembershipModel, UserModel
from beltround.inspection_templates.models import TemplateModel
from beltround.inspection_templates.service import create_template, publish_version
from beltround.sites.models import ConveyorModel, SiteModel
from dev.checklists import Checklist

DEFAULT_TIMEZONE = "Australia/Perth"


def add_site(session: Session, name: str, timezone: str = DEFAULT_TIMEZONE) -> SiteModel:
    site = SiteModel(name=name, timezone=timezone)
    session.add(site)
    session.flush()
    return site


def add_user(
    session: Session, user: UserModel, sites: Sequence[SiteModel], phone: str
) -> UserModel:
    session.add(user)
    session.flush()
    session.add_all(
        SiteMembershipModel(user_id=user.id, site_id=site.id, phone=phone) for site in sites
    )
    return user


def add_template(session: Session, conveyor: ConveyorModel, checklist: Checklist) -> TemplateModel:
    template = create_template(session, conveyor)
    publish_version(session, template, checklist.name, checklist.questions)
    return template
