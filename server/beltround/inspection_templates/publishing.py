"""Turns a draft into the questions of a version, or says what it lacks."""

from beltround.core.errors import ApiError, ErrorCode
from beltround.inspection_templates.builder_schemas import DraftQuestion, TemplateContent
from beltround.inspection_templates.schemas import Question

MIN_CHOICE_COUNT = 2


def build_questions(content: TemplateContent) -> list[Question]:
    if not content.questions:
        raise ApiError(ErrorCode.TEMPLATE_INCOMPLETE, "Add at least one question.")
    questions = []
    for order, question in enumerate(content.questions, 1):
        if problem := _find_problem(question):
            raise ApiError(ErrorCode.TEMPLATE_INCOMPLETE, f"Question {order} {problem}.")
        values = question.model_dump() | {"order": order, "section": question.section or None}
        questions.append(Question.model_validate(values))
    return questions


def _find_problem(question: DraftQuestion) -> str | None:
    labels = [choice.label.lower() for choice in question.choices]
    if not question.text:
        return "has no text"
    if len(labels) < MIN_CHOICE_COUNT:
        return f"needs at least {MIN_CHOICE_COUNT} choices"
    if not all(labels):
        return "has a choice without a label"
    if len(set(labels)) < len(labels):
        return "has two choices with the same label"
    return None
