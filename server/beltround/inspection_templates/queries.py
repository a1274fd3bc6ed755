"""Reads templates for the portal."""

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import build_not_found_error
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortOrder, build_id_key
from beltround.inspection_templates.builder_schemas import (
    TemplateContent,
    TemplateDetail,
    TemplateSummaryPage,
    TemplateVersionSummary,
)
from beltround.inspection_templates.models import (
    TemplateDraftModel,
    TemplateModel,
    TemplateVersionModel,
)
from beltround.inspections.models import InspectionModel
from beltround.sites.models import ConveyorModel

_OLDEST_FIRST = SortOrder([build_id_key(TemplateModel.id)])
SELECT_SUMMARIES = (
    select(
        *TemplateModel.__table__.columns,
        ConveyorModel.code.label("conveyor_code"),
        ConveyorModel.name.label("conveyor_name"),
        ConveyorModel.archived_at.is_not(None).label("is_conveyor_archived"),
        func.coalesce(TemplateVersionModel.name, TemplateDraftModel.name).label("name"),
        func.json_array_length(
            func.coalesce(TemplateVersionModel.questions, TemplateDraftModel.questions)
        ).label("question_count"),
        TemplateDraftModel.template_id.is_not(None).label("has_draft"),
        func.coalesce(TemplateDraftModel.saved_at, TemplateVersionModel.published_at).label(
            "updated_at"
        ),
    )
    .join_from(TemplateModel, ConveyorModel)
    .outerjoin_from(TemplateModel, TemplateDraftModel)
    .outerjoin(
        TemplateVersionModel,
        and_(
            TemplateVersionModel.template_id == TemplateModel.id,
            TemplateVersionModel.version == TemplateModel.current_version,
        ),
    )
)


def get_template(session: Session, user: AuthenticatedUser, template_id: int) -> TemplateModel:
    return user.require_site_row(session.get(TemplateModel, template_id), "template")


def list_templates(
    session: Session, user: AuthenticatedUser, site_id: int, page: PageRequest
) -> TemplateSummaryPage:
    query = SELECT_SUMMARIES.where(user.restrict_to_sites(TemplateModel.site_id, site_id))
    rows, next_cursor = _OLDEST_FIRST.fetch_page(session, query, page)
    return TemplateSummaryPage(items=rows, next_cursor=next_cursor)


def load_detail(session: Session, template: TemplateModel) -> TemplateDetail:
    session.flush()
    row = session.execute(SELECT_SUMMARIES.where(TemplateModel.id == template.id)).mappings().one()
    content = load_latest_content(session, template)
    versions = _list_versions(session, template)
    return TemplateDetail.model_validate({**row, "content": content, "versions": versions})


def load_latest_content(session: Session, template: TemplateModel) -> TemplateContent:
    if draft := session.get(TemplateDraftModel, template.id):
        return TemplateContent.model_validate(draft)
    return load_version_content(session, template, template.current_version)


def load_version_content(
    session: Session, template: TemplateModel, version: int
) -> TemplateContent:
    published_version = session.get(TemplateVersionModel, (template.id, version))
    if published_version is None:
        raise build_not_found_error("version")
    return TemplateContent.model_validate(published_version)


def _list_versions(session: Session, template: TemplateModel) -> list[TemplateVersionSummary]:
    counts = (
        select(InspectionModel.template_version, func.count().label("inspection_count"))
        .where(InspectionModel.site_id == template.site_id)
        .where(InspectionModel.template_id == template.id)
        .group_by(InspectionModel.template_version)
        .subquery()
    )
    rows = session.execute(
        select(
            TemplateVersionModel.version,
            TemplateVersionModel.name,
            TemplateVersionModel.published_at,
            func.json_array_length(TemplateVersionModel.questions).label("question_count"),
            func.coalesce(counts.c.inspection_count, 0).label("inspection_count"),
        )
        .outerjoin(counts, counts.c.template_version == TemplateVersionModel.version)
        .where(TemplateVersionModel.template_id == template.id)
        .order_by(TemplateVersionModel.version.desc())
    )
    return [TemplateVersionSummary.model_validate(row) for row in rows]
