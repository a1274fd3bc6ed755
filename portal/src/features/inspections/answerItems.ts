import type { Schemas } from '../../shared/api/types';

export interface AnswerItem {
  question: Schemas['Question'];
  answer?: Schemas['AnswerDetail'];
  /** Undefined for an optional question that was skipped. */
  choice?: Schemas['Choice'];
  event?: Schemas['InspectionEvent'];
}

/** Every question of the version that was answered, in order. */
export function buildAnswerItems(inspection: Schemas['InspectionDetail']): AnswerItem[] {
  return inspection.questions.map((question) => {
    const answer = inspection.answers.find(({ questionId }) => questionId === question.id);
    return {
      question,
      answer,
      choice: question.choices.find(({ id }) => id === answer?.choiceId),
      event: inspection.events.find(({ questionId }) => questionId === question.id),
    };
  });
}

/** Critical first. */
export function listFindings(items: AnswerItem[]): AnswerItem[] {
  return (['critical', 'corrective'] as const).flatMap((outcome) =>
    items.filter(({ choice }) => choice?.outcome === outcome),
  );
}
