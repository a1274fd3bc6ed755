from typing import Annotated

from fastapi import APIRouter, Path

from beltround.accounts.access import ADMIN_ROLES
from beltround.accounts.caller import CallerDep
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import MAX_INTEGER, Id
from beltround.inspection_templates import builder, queries
from beltround.inspection_templates.builder_schemas import (
    TemplateContent,
    TemplateCopy,
    TemplateCreate,
    TemplateDetail,
    TemplateEdit,
    TemplateSummaryPage,
)
from beltround.inspection_templates.starter import load_starter_checklist

router = APIRouter(tags=["templates"])


@router.get("/starter-checklist")
def get_starter_checklist(caller: CallerDep) -> TemplateContent:
    with caller.begin(ADMIN_ROLES):
        return load_starter_checklist()


@router.get("/sites/{site_id}/templates")
def list_templates(site_id: Id, caller: CallerDep, page: PageRequestDep) -> TemplateSummaryPage:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return queries.list_templates(session, user, site_id, page)


@router.post("/templates", status_code=201)
def create_template(body: TemplateCreate, caller: CallerDep) -> TemplateDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return builder.create_draft(session, user, body)


@router.get("/templates/{template_id}")
def get_template(template_id: Id, caller: CallerDep) -> TemplateDetail:
    with caller.begin(ADMIN_ROLES, is_snapshot=True) as (session, user):
        return queries.load_detail(session, queries.get_template(session, user, template_id))


@router.put("/templates/{template_id}/draft")
def save_template_draft(template_id: Id, body: TemplateEdit, caller: CallerDep) -> TemplateDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return builder.save_draft(session, user, template_id, body)


@router.delete("/templates/{template_id}/draft", status_code=204)
def discard_template_draft(template_id: Id, caller: CallerDep) -> None:
    with caller.begin(ADMIN_ROLES) as (session, user):
        builder.discard_draft(session, user, template_id)


@router.post("/templates/{template_id}/versions", status_code=201)
def publish_template(template_id: Id, body: TemplateEdit, caller: CallerDep) -> TemplateDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return builder.publish_content(session, user, template_id, body)


@router.get("/templates/{template_id}/versions/{version}")
def get_template_version(
    template_id: Id, version: Annotated[int, Path(ge=1, le=MAX_INTEGER)], caller: CallerDep
) -> TemplateContent:
    with caller.begin(ADMIN_ROLES) as (session, user):
        template = queries.get_template(session, user, template_id)
        return queries.load_version_content(session, template, version)


@router.post("/templates/{template_id}/retire")
def retire_template(template_id: Id, caller: CallerDep) -> TemplateDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return builder.set_retired(session, user, template_id, is_retired=True)


@router.post("/templates/{template_id}/restore")
def restore_template(template_id: Id, caller: CallerDep) -> TemplateDetail:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return builder.set_retired(session, user, template_id, is_retired=False)


@router.post("/templates/{template_id}/copies", status_code=201)
def copy_template(template_id: Id, body: TemplateCopy, caller: CallerDep) -> TemplateSummaryPage:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return builder.copy_to_conveyors(session, user, template_id, body.conveyor_ids)
