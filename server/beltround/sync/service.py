from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.inspection_templates.models import TemplateModel, TemplateVersionModel
from beltround.inspection_templates.schemas import Template
from beltround.inspection_templates.service import QUESTIONS_JSON, parse_questions
from beltround.sites.models import ConveyorModel
from beltround.sites.schemas import Conveyor
from beltround.sites.service import get_site
from beltround.sync.schemas import SiteBundle


def get_site_bundle(session: Session, user: AuthenticatedUser, site_id: int) -> SiteBundle:
    """`session` must read one snapshot, so that the rows match the revision."""
    site = get_site(session, user, site_id)
    return SiteBundle(
        revision=site.revision,
        conveyors=_list_conveyors(session, site_id),
        templates=_list_templates(session, site_id),
    )


def _list_conveyors(session: Session, site_id: int) -> list[Conveyor]:
    conveyors = session.scalars(
        select(ConveyorModel)
        .where(ConveyorModel.site_id == site_id, ConveyorModel.archived_at.is_(None))
        .order_by(ConveyorModel.code)
    )
    return [Conveyor.model_validate(conveyor) for conveyor in conveyors]


def _list_templates(session: Session, site_id: int) -> list[Template]:
    rows = session.execute(
        select(TemplateModel, TemplateVersionModel.name, QUESTIONS_JSON)
        .join(TemplateVersionModel)
        .join(ConveyorModel, ConveyorModel.id == TemplateModel.conveyor_id)
        .where(
            TemplateModel.site_id == site_id,
            TemplateModel.retired_at.is_(None),
            TemplateVersionModel.version == TemplateModel.current_version,
            ConveyorModel.archived_at.is_(None),
        )
        .order_by(TemplateModel.id)
    )
    return [
        Template(
            id=template.id,
            site_id=template.site_id,
            conveyor_id=template.conveyor_id,
            name=name,
            version=template.current_version,
            questions=parse_questions(questions_json),
        )
        for template, name, questions_json in rows
    ]
