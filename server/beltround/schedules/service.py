from datetime import UTC, datetime

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.inspection_templates.queries import get_template
from beltround.inspections.open_findings import list_open_findings
from beltround.live.changes import Entity, publish_change
from beltround.schedules.queries import select_active_templates
from beltround.schedules.schemas import InspectionStatus, TemplateInterval
from beltround.sites.models import SiteModel


def set_interval(
    session: Session, user: AuthenticatedUser, template_id: int, body: TemplateInterval
) -> TemplateInterval:
    template = get_template(session, user, template_id)
    if template.interval_days != body.interval_days:
        template.interval_days = body.interval_days
        template.scheduled_at = datetime.now(UTC)
        site_id = template.site_id
        publish_change(session, Entity.INSPECTION_STATUS, site_id, [site_id], author_id=None)
    return body


def get_inspection_status(session: Session, site: SiteModel) -> InspectionStatus:
    return InspectionStatus(
        generated_at=datetime.now(UTC),
        templates=session.execute(select_active_templates(site.id)).all(),
        open_findings=list_open_findings(session, site.id),
    )
