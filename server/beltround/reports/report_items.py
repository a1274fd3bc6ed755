"""Joins an inspection's questions with their answers and events."""

from dataclasses import dataclass

from beltround.inspection_templates.schemas import Choice, Outcome, Question
from beltround.inspections.schemas import AnswerDetail, InspectionDetail, InspectionEvent


@dataclass(frozen=True)
class ReportItem:
    question: Question
    answer: AnswerDetail | None
    choice: Choice | None
    event: InspectionEvent | None

    @property
    def outcome(self) -> Outcome | None:
        return self.choice.outcome if self.choice else None


def list_report_items(inspection: InspectionDetail) -> list[ReportItem]:
    """Return one item for each question, answered or not."""
    answers = {answer.question_id: answer for answer in inspection.answers}
    events = {event.question_id: event for event in inspection.events}
    items = []
    for question in inspection.questions:
        answer = answers.get(question.id)
        choices = (item for item in question.choices if answer and item.id == answer.choice_id)
        items.append(ReportItem(question, answer, next(choices, None), events.get(question.id)))
    return items


def list_findings(items: list[ReportItem]) -> list[ReportItem]:
    """Return the critical items, then the corrective ones."""
    outcomes = (Outcome.CRITICAL, Outcome.CORRECTIVE)
    return [item for outcome in outcomes for item in items if item.outcome is outcome]
