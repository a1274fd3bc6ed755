"""Submits 18 months of inspections through the same code as a phone."""

from datetime import UTC, datetime, timedelta

from beltround.inspection_templates.models import TemplateModel
from beltround.inspection_templates.schemas import Outcome, Question
from beltround.inspections.schemas import AnswerCreate, InspectionCreate
from beltround.inspections.submission import Submission, submit_inspection
from dev.checklists import WEEKLY, Checklist
from dev.demo.generator import HISTORY_DAYS, SITE_LATITUDE, SITE_LONGITUDE, RecordGenerator

PHOTO_HISTORY_DAYS = 10
OUTCOME_WEIGHTS = {Outcome.OK: 1.0, Outcome.CORRECTIVE: 0.06, Outcome.CRITICAL: 0.003}
# By age in days, then by section: the newest events always include both priorities.
FIXED_OUTCOMES = {
    0: {"Belt tracking": Outcome.CORRECTIVE, "Nip guards": Outcome.CRITICAL},
    1: {"Belt cleaners": Outcome.CORRECTIVE, "Walkway lighting": Outcome.CORRECTIVE},
    3: {"Pull-wire": Outcome.CRITICAL, "Spillage": Outcome.CORRECTIVE},
}


class InspectionHistory(RecordGenerator):
    def add_inspections(
        self, template: TemplateModel, checklist: Checklist, *, interval_days: int, offset_days: int
    ) -> None:
        newest_age_days = offset_days + (0 if checklist is WEEKLY else interval_days // 2)
        for age_days in reversed(range(newest_age_days, HISTORY_DAYS, interval_days)):
            age = timedelta(days=age_days, minutes=self._random.randint(20, 90))
            submitted_at = datetime.now(UTC) - age
            body = InspectionCreate(
                id=self._generate_id(),
                template_id=template.id,
                template_version=template.current_version,
                conveyor_id=template.conveyor_id,
                started_at=submitted_at - timedelta(minutes=self._random.randint(15, 50)),
                submitted_at=submitted_at,
                lat=round(SITE_LATITUDE + self._random.uniform(-0.004, 0.004), 5),
                lng=round(SITE_LONGITUDE + self._random.uniform(-0.004, 0.004), 5),
                answers=[
                    self._build_answer(checklist, question, age_days)
                    for question in checklist.questions
                ],
            )
            received_at = submitted_at + timedelta(seconds=self._random.randint(2, 240))
            submit_inspection(self._session, Submission(self._technician, body, received_at))

    def _build_answer(
        self, checklist: Checklist, question: Question, age_days: int
    ) -> AnswerCreate:
        fixed_outcome = FIXED_OUTCOMES.get(age_days, {}).get(question.section or "")
        choices = [item for item in question.choices if fixed_outcome in (None, item.outcome)]
        [choice] = self._random.choices(
            choices, [OUTCOME_WEIGHTS[item.outcome] for item in choices]
        )
        answer = AnswerCreate(question_id=question.id, choice_id=choice.id)
        if choice.outcome is not Outcome.OK:
            answer.comment = checklist.sample_comments[question.id]
            if age_days <= PHOTO_HISTORY_DAYS:
                is_critical = choice.outcome is Outcome.CRITICAL
                photo_count = 2 if is_critical else self._random.randint(0, 1)
                answer.photo_ids = [self._upload_photo() for _ in range(photo_count)]
        return answer
