import type { Choice, EventPriority, Outcome, Question } from '../api/types';
import type { DraftAnswer, DraftAnswers } from '../database/schema';

export interface AnsweredQuestions {
  template: { questions: Question[] };
  answers: DraftAnswers;
}

export type OutcomeCounts = Record<Outcome | 'unanswered', number>;

export function findChoice(question: Question, answer: DraftAnswer | undefined): Choice | null {
  return question.choices.find((choice) => choice.id === answer?.choiceId) ?? null;
}

export function countOutcomes({ template, answers }: AnsweredQuestions): OutcomeCounts {
  const counts = { ok: 0, corrective: 0, critical: 0, unanswered: 0 };
  for (const question of template.questions) {
    counts[findChoice(question, answers[question.id])?.outcome ?? 'unanswered'] += 1;
  }
  return counts;
}

export function countMissingRequired({ template, answers }: AnsweredQuestions): number {
  return template.questions.filter(
    (question) => question.required && !findChoice(question, answers[question.id]),
  ).length;
}

/** True for a corrective or critical choice. */
export function isFinding(choice: Choice | null): choice is Choice & { outcome: EventPriority } {
  return choice !== null && choice.outcome !== 'ok';
}
