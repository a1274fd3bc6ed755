"""Drafts, publishes, retires and copies templates."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error
from beltround.inspection_templates import queries, service
from beltround.inspection_templates.builder_schemas import (
    TemplateContent,
    TemplateCreate,
    TemplateDetail,
    TemplateEdit,
    TemplateSummaryPage,
)
from beltround.inspection_templates.models import TemplateDraftModel, TemplateModel
from beltround.inspection_templates.publishing import build_questions
from beltround.sites.conveyors import get_conveyor
from beltround.sites.service import lock_site


def create_draft(session: Session, user: AuthenticatedUser, body: TemplateCreate) -> TemplateDetail:
    template = service.create_template(session, get_conveyor(session, user, body.conveyor_id))
    _store_draft(session, template, body.content)
    return queries.load_detail(session, template)


def save_draft(
    session: Session, user: AuthenticatedUser, template_id: int, edit: TemplateEdit
) -> TemplateDetail:
    template = _begin_edit(session, user, template_id, edit.edit_count)
    _store_draft(session, template, edit.content)
    return queries.load_detail(session, template)


def discard_draft(session: Session, user: AuthenticatedUser, template_id: int) -> None:
    """A template that was never published has no history, so it is deleted with its draft."""
    template = _lock_template(session, user, template_id)
    template.edit_count += 1
    _delete_draft(session, template)
    if template.current_version == 0:
        session.delete(template)


def publish_content(
    session: Session, user: AuthenticatedUser, template_id: int, edit: TemplateEdit
) -> TemplateDetail:
    template = _begin_edit(session, user, template_id, edit.edit_count)
    service.publish_version(session, template, edit.content.name, build_questions(edit.content))
    _delete_draft(session, template)
    return queries.load_detail(session, template)


def set_retired(
    session: Session, user: AuthenticatedUser, template_id: int, *, is_retired: bool
) -> TemplateDetail:
    template = _lock_template(session, user, template_id)
    change_template = service.retire_template if is_retired else service.restore_template
    change_template(session, template)
    return queries.load_detail(session, template)


def copy_to_conveyors(
    session: Session, user: AuthenticatedUser, template_id: int, conveyor_ids: Sequence[int]
) -> TemplateSummaryPage:
    """Publish the current version on each conveyor. An unpublished template is copied as drafts."""
    source = queries.get_template(session, user, template_id)
    conveyors = [get_conveyor(session, user, conveyor_id) for conveyor_id in set(conveyor_ids)]
    if source.current_version:
        content = queries.load_version_content(session, source, source.current_version)
    else:
        content = queries.load_latest_content(session, source)
    copy_ids = []
    # Sites are locked in id order, so that concurrent copies cannot deadlock.
    for conveyor in sorted(conveyors, key=lambda conveyor: (conveyor.site_id, conveyor.id)):
        template = service.create_template(session, conveyor)
        template.interval_days = source.interval_days
        copy_ids.append(template.id)
        if source.current_version:
            service.publish_version(session, template, content.name, build_questions(content))
        else:
            _store_draft(session, template, content)
    session.flush()
    query = queries.SELECT_SUMMARIES.where(TemplateModel.id.in_(copy_ids))
    rows = session.execute(query.order_by(TemplateModel.id)).all()
    return TemplateSummaryPage(items=rows, next_cursor=None)


def _lock_template(session: Session, user: AuthenticatedUser, template_id: int) -> TemplateModel:
    lock_site(session, queries.get_template(session, user, template_id).site_id)
    template = session.get(TemplateModel, template_id, populate_existing=True)
    if template is None:
        raise build_not_found_error("template")
    return template


def _begin_edit(
    session: Session, user: AuthenticatedUser, template_id: int, expected_edit_count: int
) -> TemplateModel:
    template = _lock_template(session, user, template_id)
    if template.edit_count != expected_edit_count:
        raise ApiError(ErrorCode.EDIT_CONFLICT)
    template.edit_count += 1
    return template


def _store_draft(session: Session, template: TemplateModel, content: TemplateContent) -> None:
    values = content.model_dump(mode="json")
    session.merge(TemplateDraftModel(template_id=template.id, saved_at=datetime.now(UTC), **values))


def _delete_draft(session: Session, template: TemplateModel) -> None:
    session.execute(delete(TemplateDraftModel).where(TemplateDraftModel.template_id == template.id))
