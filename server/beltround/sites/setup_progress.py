"""What the guided set-up has left to do for a site."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role, SiteMembershipModel, UserModel
from beltround.alerts.service import load_all_recipients
from beltround.core.sorting import count_rows
from beltround.idlers.models import RollerModel
from beltround.inspection_templates.models import TemplateModel
from beltround.register.queries import select_rollers_in_service
from beltround.sites.models import ConveyorModel
from beltround.sites.setup_schemas import SetupProgress


def get_setup_progress(session: Session, user: AuthenticatedUser, site_id: int) -> SetupProgress:
    conveyors = select(ConveyorModel.id).where(
        user.restrict_to_sites(ConveyorModel.site_id, site_id), ConveyorModel.archived_at.is_(None)
    )
    templates = conveyors.join(TemplateModel).where(
        TemplateModel.current_version > 0, TemplateModel.retired_at.is_(None)
    )
    technicians = (
        select(UserModel.id)
        .join(SiteMembershipModel)
        .where(SiteMembershipModel.site_id == site_id)
        .where(UserModel.role == Role.TECHNICIAN, UserModel.is_active)
    )
    return SetupProgress(
        conveyor_count=count_rows(session, conveyors),
        template_count=count_rows(session, templates),
        roller_count=count_rows(session, select_rollers_in_service(site_id, RollerModel.id)),
        technician_count=count_rows(session, technicians),
        recipient_count=len(load_all_recipients(session, site_id)),
    )
