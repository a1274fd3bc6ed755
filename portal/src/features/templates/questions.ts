import type { Outcome, Schemas } from '../../shared/api/types';

export type Content = Schemas['TemplateContent'];
export type Question = Schemas['DraftQuestion'];
export type Choice = Schemas['DraftChoice'];

export const MAX_QUESTION_COUNT = 200;
export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 12;

export const OUTCOME_EFFECTS: Record<Outcome, string | null> = {
  ok: null,
  corrective: 'Raises a corrective event',
  critical: 'Raises a critical event and alerts',
};

export function createChoice(outcome: Outcome): Choice {
  return { id: crypto.randomUUID(), label: '', outcome };
}

export function createQuestion(): Question {
  return {
    id: crypto.randomUUID(),
    text: '',
    section: null,
    required: true,
    allowPhoto: true,
    choices: [createChoice('ok'), createChoice('corrective')],
  };
}

export function duplicateQuestion(question: Question): Question {
  const choices = question.choices.map((choice) => ({ ...choice, id: crypto.randomUUID() }));
  return { ...question, id: crypto.randomUUID(), choices };
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  return items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]!);
}

// These three point at the field that the server would refuse to publish.

export function findTextError({ text }: Question): string | null {
  return text.trim() ? null : 'Write the question.';
}

export function findChoiceError({ choices }: Question, choiceIndex: number): string | null {
  const labels = choices.map(({ label }) => label.trim().toLowerCase());
  const label = labels[choiceIndex];
  if (!label) return 'Name this choice.';
  return labels.indexOf(label) < choiceIndex ? 'Another choice has this name.' : null;
}

export function isComplete(question: Question): boolean {
  return (
    !findTextError(question) &&
    question.choices.every((_choice, index) => !findChoiceError(question, index))
  );
}
