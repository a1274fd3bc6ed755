"""Unauthenticated routes for development and end-to-end tests."""

from typing import Annotated, Literal

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy.orm import Session

from beltround.core.dependencies import DatabaseDep, SettingsDep
from beltround.core.errors import build_not_found_error
from beltround.core.schemas import Id, Schema
from beltround.inspection_templates import service as template_service
from beltround.inspection_templates.models import TemplateModel
from dev import checklists
from dev.fake_messenger import FakeMessenger, RecordedMessage
from dev.isolated_site import IsolatedSite, create_isolated_site

router = APIRouter(prefix="/dev")


class IsolatedSiteOptions(Schema):
    template: Literal["daily", "weekly"] = "daily"
    extra_station_count: Annotated[int, Field(ge=0, le=200_000)] = 0


@router.get("/messages")
def list_messages(settings: SettingsDep) -> list[RecordedMessage]:
    return FakeMessenger(settings).list_messages()


@router.post("/test-sites", status_code=201)
def create_test_site(
    database: DatabaseDep, options: IsolatedSiteOptions | None = None
) -> IsolatedSite:
    options = options or IsolatedSiteOptions()
    checklist = checklists.WEEKLY if options.template == "weekly" else checklists.DAILY
    with database.sessions.begin() as session:
        return create_isolated_site(session, checklist, options.extra_station_count)


@router.post("/templates/{template_id}/retire", status_code=204)
def retire_template(template_id: Id, database: DatabaseDep) -> None:
    with database.sessions.begin() as session:
        template_service.retire_template(session, _get_template(session, template_id))


@router.post("/templates/{template_id}/restore", status_code=204)
def restore_template(template_id: Id, database: DatabaseDep) -> None:
    with database.sessions.begin() as session:
        template_service.restore_template(session, _get_template(session, template_id))


def _get_template(session: Session, template_id: int) -> TemplateModel:
    template = session.get(TemplateModel, template_id)
    if template is None:
        raise build_not_found_error("template")
    return template
