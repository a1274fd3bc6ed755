from fastapi import APIRouter

from beltround.accounts.access import ADMIN_ROLES, REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.schemas import Id
from beltround.schedules import overview, service
from beltround.schedules.schemas import InspectionStatus, SiteSchedule, TemplateInterval
from beltround.sites.service import get_site

router = APIRouter(tags=["schedules"])


@router.put("/templates/{template_id}/interval")
def set_template_interval(
    template_id: Id, body: TemplateInterval, caller: CallerDep
) -> TemplateInterval:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return service.set_interval(session, user, template_id, body)


@router.get("/sites/{site_id}/inspection-status")
def get_inspection_status(site_id: Id, caller: CallerDep) -> InspectionStatus:
    with caller.begin(is_snapshot=True) as (session, user):
        return service.get_inspection_status(session, get_site(session, user, site_id))


@router.get("/sites/{site_id}/schedule")
def get_site_schedule(site_id: Id, caller: CallerDep) -> SiteSchedule:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return overview.get_site_schedule(session, get_site(session, user, site_id))
