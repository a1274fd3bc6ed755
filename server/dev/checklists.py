"""Loads the question sets in checklists.toml."""

import tomllib
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from beltround.inspection_templates.schemas import Choice, Outcome, Question

_SOURCE = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Checklist:
    name: str
    questions: tuple[Question, ...]
    # What a technician might write about a finding, by question id.
    sample_comments: dict[str, str]


def _build_question(order: int, topic: dict[str, Any]) -> Question:
    outcomes = [outcome for outcome in Outcome if outcome in topic]
    return Question(
        id=f"q{order}",
        order=order,
        text=topic["text"],
        section=topic["section"],
        required=topic.get("required", True),
        allow_photo=True,
        choices=[
            Choice(id=f"q{order}-{outcome}", label=topic[outcome], outcome=outcome)
            for outcome in outcomes
        ],
    )


def _load_checklist(key: str) -> Checklist:
    definition = _SOURCE["checklists"][key]
    topics = [_SOURCE["topics"][topic_key] for topic_key in definition["topics"]]
    questions = tuple(_build_question(order, topic) for order, topic in enumerate(topics, 1))
    comments = {
        question.id: topic["comment"] for question, topic in zip(questions, topics, strict=True)
    }
    return Checklist(definition["name"], questions, comments)


WEEKLY = _load_checklist("weekly")
DAILY = _load_checklist("daily")
GUARDS = _load_checklist("guards")
SHUTDOWN = _load_checklist("shutdown")
