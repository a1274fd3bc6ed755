"""Changes that a site administrator makes."""

from sqlalchemy import delete, func, insert, update

from beltround.accounts.models import SiteMembershipModel, UserModel
from beltround.inspection_templates.models import TemplateModel
from beltround.sites.models import ConveyorModel


def update_user(user, **values):
    return update(UserModel).where(UserModel.id == user.id).values(values)


def add_membership(user, site):
    return insert(SiteMembershipModel).values(user_id=user.id, site_id=site.site_id)


def update_memberships(user, **values):
    return update(SiteMembershipModel).where(SiteMembershipModel.user_id == user.id).values(values)


def delete_memberships(user):
    return delete(SiteMembershipModel).where(SiteMembershipModel.user_id == user.id)


def archive_conveyor(site):
    statement = update(ConveyorModel).where(ConveyorModel.id == site.conveyor_id)
    return statement.values(archived_at=func.now())


def change_template(database, site, service_function, *arguments):
    with database.sessions.begin() as session:
        service_function(session, session.get_one(TemplateModel, site.template_id), *arguments)
