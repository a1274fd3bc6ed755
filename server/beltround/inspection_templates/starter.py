"""The conveyor checklist that a new template can start from."""

import tomllib
from functools import cache
from pathlib import Path

from beltround.inspection_templates.builder_schemas import (
    DraftChoice,
    DraftQuestion,
    TemplateContent,
)
from beltround.inspection_templates.schemas import Outcome


@cache
def load_starter_checklist() -> TemplateContent:
    source = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    questions = [
        DraftQuestion(
            id=key,
            text=topic["text"],
            section=topic["section"],
            required=topic.get("required", True),
            allow_photo=True,
            choices=[
                DraftChoice(id=f"{key}-{outcome}", label=topic[outcome], outcome=outcome)
                for outcome in Outcome
                if outcome in topic
            ],
        )
        for key, topic in source["questions"].items()
    ]
    return TemplateContent(name=source["name"], questions=questions)
