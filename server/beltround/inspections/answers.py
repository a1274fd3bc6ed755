"""Validates answers against a template version."""

from collections.abc import Sequence
from typing import NamedTuple

from beltround.core.errors import ApiError, ErrorCode
from beltround.inspection_templates.schemas import Choice, Outcome, Question
from beltround.inspections.schemas import AnswerCreate


class SelectedChoice(NamedTuple):
    question: Question
    choice: Choice
    answer: AnswerCreate


def validate_answers(
    questions: Sequence[Question], answers: Sequence[AnswerCreate]
) -> list[SelectedChoice]:
    """Return the corrective and critical choices that `answers` select, in question order."""
    answers_by_question_id = {answer.question_id: answer for answer in answers}
    if len(answers_by_question_id) < len(answers):
        raise ApiError(ErrorCode.INVALID_ANSWER, "A question has more than one answer.")
    if answers_by_question_id.keys() - {question.id for question in questions}:
        raise ApiError(ErrorCode.INVALID_ANSWER, "An answer is for a question this template lacks.")

    selected_choices = []
    for question in questions:
        answer = answers_by_question_id.get(question.id)
        if answer and answer.photo_ids and not question.allow_photo:
            detail = f"Question {question.order} does not take photos."
            raise ApiError(ErrorCode.INVALID_ANSWER, detail)
        if answer and answer.choice_id is not None:
            choice = _get_choice(question, answer)
            if choice.outcome is not Outcome.OK:
                selected_choices.append(SelectedChoice(question, choice, answer))
        elif question.required:
            detail = f"Question {question.order} needs an answer: “{question.text}”"
            raise ApiError(ErrorCode.ANSWER_REQUIRED, detail)
    return selected_choices


def _get_choice(question: Question, answer: AnswerCreate) -> Choice:
    for choice in question.choices:
        if choice.id == answer.choice_id:
            return choice
    detail = f"The answer to question {question.order} is not one of its choices."
    raise ApiError(ErrorCode.INVALID_ANSWER, detail)
