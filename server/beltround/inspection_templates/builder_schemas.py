"""Templates as the portal's builder edits them. A draft may be incomplete."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from beltround.core.pagination import Page
from beltround.core.schemas import MAX_INTEGER, STORABLE_TEXT, Id, Schema
from beltround.core.text import SINGLE_LINE, Name
from beltround.inspection_templates.schemas import MAX_QUESTION_COUNT, Outcome

MAX_CHOICE_COUNT = 12
MAX_COPY_COUNT = 200

ItemId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,40}$")]


class DraftChoice(Schema):
    id: ItemId
    label: Annotated[str, StringConstraints(max_length=100), STORABLE_TEXT, SINGLE_LINE]
    outcome: Outcome


class DraftQuestion(Schema):
    id: ItemId
    """Stays the same from one version to the next."""
    text: Annotated[str, StringConstraints(max_length=300), STORABLE_TEXT, SINGLE_LINE]
    section: Annotated[str, StringConstraints(max_length=60), STORABLE_TEXT, SINGLE_LINE] | None
    required: bool
    allow_photo: bool
    choices: Annotated[list[DraftChoice], Field(max_length=MAX_CHOICE_COUNT)]

    @model_validator(mode="after")
    def validate_choice_ids(self) -> Self:
        _validate_unique_ids(self.choices)
        return self


class TemplateContent(Schema):
    name: Name
    questions: Annotated[list[DraftQuestion], Field(max_length=MAX_QUESTION_COUNT)]

    @model_validator(mode="after")
    def validate_question_ids(self) -> Self:
        _validate_unique_ids(self.questions)
        return self


def _validate_unique_ids(items: Sequence[DraftChoice | DraftQuestion]) -> None:
    if len({item.id for item in items}) != len(items):
        raise ValueError("Each id must be unique")


class TemplateCreate(Schema):
    conveyor_id: Id
    content: TemplateContent


class TemplateEdit(Schema):
    content: TemplateContent
    edit_count: Annotated[int, Field(ge=0, le=MAX_INTEGER)]
    """The `editCount` that was loaded. Another value means that someone else has saved since."""


class TemplateCopy(Schema):
    conveyor_ids: Annotated[list[Id], Field(min_length=1, max_length=MAX_COPY_COUNT)]


class TemplateSummary(Schema):
    id: Id
    site_id: Id
    conveyor_id: Id
    conveyor_code: str
    conveyor_name: str
    is_conveyor_archived: bool
    name: str
    current_version: int
    """0 until the first version is published."""
    question_count: int
    interval_days: int | None
    has_draft: bool
    updated_at: datetime
    retired_at: datetime | None


class TemplateSummaryPage(Page[TemplateSummary]):
    pass


class TemplateVersionSummary(Schema):
    version: int
    name: str
    question_count: int
    inspection_count: int
    published_at: datetime


class TemplateDetail(TemplateSummary):
    content: TemplateContent
    """The draft, or else the current version."""
    edit_count: int
    versions: list[TemplateVersionSummary]
    """Newest first."""
