import type { AnswerDetail, Choice, EventStation, Question } from '../../shared/api/types';

export interface AnswerItem {
  questionIndex: number;
  question: Question;
  choice: Choice | null;
  comment: string | null;
  photoIds: string[];
  station: EventStation | null;
}

/** One item for each question, answered or not. */
export function buildAnswerItems(questions: Question[], answers: AnswerDetail[]): AnswerItem[] {
  const answersByQuestionId = new Map(answers.map((answer) => [answer.questionId, answer]));
  return questions.map((question, questionIndex) => {
    const answer = answersByQuestionId.get(question.id);
    return {
      questionIndex,
      question,
      choice: question.choices.find((choice) => choice.id === answer?.choiceId) ?? null,
      comment: answer?.comment ?? null,
      photoIds: answer?.photoIds ?? [],
      station: answer?.station ?? null,
    };
  });
}

function getAttentionRank({ question, choice }: AnswerItem): number {
  if (!choice) return question.required ? 0 : 3;
  return choice.outcome === 'critical' ? 1 : 2;
}

/** Everything that is not an OK answer, the most urgent first. */
export function selectAttentionItems(items: AnswerItem[]): AnswerItem[] {
  return items
    .filter((item) => item.choice?.outcome !== 'ok')
    .sort((first, second) => getAttentionRank(first) - getAttentionRank(second));
}
