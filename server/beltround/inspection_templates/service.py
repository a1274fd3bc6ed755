from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache

from pydantic import TypeAdapter
from sqlalchemy import Text, any_, bindparam, cast, select
from sqlalchemy.orm import Session

from beltround.inspection_templates.models import TemplateModel, TemplateVersionModel
from beltround.inspection_templates.schemas import Question
from beltround.sites.models import ConveyorModel
from beltround.sites.service import advance_revision

QUESTIONS_JSON = cast(TemplateVersionModel.questions, Text).label("questions_json")

_questions_adapter = TypeAdapter(tuple[Question, ...])
_SELECT_VERSIONS = (
    select(
        TemplateModel.id,
        TemplateVersionModel.version,
        TemplateModel.site_id,
        TemplateModel.conveyor_id,
        TemplateModel.retired_at,
        QUESTIONS_JSON,
    )
    .join_from(TemplateModel, TemplateVersionModel)
    .where(
        TemplateModel.id == any_(bindparam("template_ids")),
        TemplateVersionModel.version == any_(bindparam("versions")),
    )
)


@dataclass(frozen=True)
class PublishedVersion:
    site_id: int
    conveyor_id: int
    retired_at: datetime | None
    questions: tuple[Question, ...]


@lru_cache(maxsize=256)
def parse_questions(questions_json: str) -> tuple[Question, ...]:
    """Parse a version's questions once. The cache is keyed by content, so it is never stale."""
    return _questions_adapter.validate_json(questions_json)


def load_published_versions(
    session: Session, keys: Collection[tuple[int, int]]
) -> dict[tuple[int, int], PublishedVersion]:
    """Return the versions that exist, by template id and version. The caller checks the site."""
    parameters = {
        "template_ids": [template_id for template_id, _ in keys],
        "versions": [version for _, version in keys],
    }
    return {
        (row.id, row.version): PublishedVersion(
            row.site_id, row.conveyor_id, row.retired_at, parse_questions(row.questions_json)
        )
        for row in session.connection().execute(_SELECT_VERSIONS, parameters)
    }


def create_template(session: Session, conveyor: ConveyorModel) -> TemplateModel:
    """Create a template with no version. Phones receive it after `publish_version`."""
    revision = advance_revision(session, conveyor.site_id)
    template = TemplateModel(site_id=conveyor.site_id, conveyor_id=conveyor.id, revision=revision)
    session.add(template)
    session.flush()
    return template


def publish_version(
    session: Session, template: TemplateModel, name: str, questions: Sequence[Question]
) -> None:
    template.revision = advance_revision(session, template.site_id)
    # Read again under the site's lock: another version may have been published meanwhile.
    session.refresh(template, ["current_version"])
    template.current_version += 1
    if template.current_version == 1:
        template.scheduled_at = datetime.now(UTC)
    session.add(
        TemplateVersionModel(
            template_id=template.id,
            version=template.current_version,
            name=name,
            questions=[question.model_dump(mode="json") for question in questions],
        )
    )
    session.flush()


def retire_template(session: Session, template: TemplateModel) -> None:
    template.revision = advance_revision(session, template.site_id)
    template.retired_at = template.retired_at or datetime.now(UTC)


def restore_template(session: Session, template: TemplateModel) -> None:
    template.revision = advance_revision(session, template.site_id)
    if template.retired_at:
        template.scheduled_at = datetime.now(UTC)
    template.retired_at = None
