from enum import StrEnum, auto

from pydantic import ConfigDict

from beltround.core.schemas import Id, Schema

MAX_QUESTION_COUNT = 200


class Outcome(StrEnum):
    OK = auto()
    CORRECTIVE = auto()
    CRITICAL = auto()


class Choice(Schema):
    model_config = ConfigDict(frozen=True)

    id: str
    label: str
    outcome: Outcome


class Question(Schema):
    model_config = ConfigDict(frozen=True)

    id: str
    """Unique within a template version."""
    order: int
    """Starts at 1."""
    text: str
    section: str | None
    required: bool
    allow_photo: bool
    choices: tuple[Choice, ...]


class Template(Schema):
    id: Id
    site_id: Id
    conveyor_id: Id
    name: str
    version: int
    questions: tuple[Question, ...]
