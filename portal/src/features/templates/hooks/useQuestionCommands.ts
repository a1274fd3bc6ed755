import { useMemo } from 'react';

import { moveItem, type Question } from '../questions';
import type { TemplateEditor } from './useTemplateEditor';

export type QuestionCommands = ReturnType<typeof useQuestionCommands>;

/** The result keeps its identity while the user types, so that only the edited card renders. */
export function useQuestionCommands({ updateContent, selectQuestion }: TemplateEditor) {
  return useMemo(() => {
    function updateQuestions(update: (questions: Question[]) => Question[]): void {
      updateContent((content) => ({ ...content, questions: update(content.questions) }));
    }
    return {
      select: selectQuestion,
      insert(index: number, question: Question): void {
        // Undo can bring back a question that a discarded edit has already restored.
        updateQuestions((questions) =>
          questions.filter(({ id }) => id !== question.id).toSpliced(index, 0, question),
        );
        selectQuestion(question.id);
      },
      update: (index: number, changes: Partial<Question>) =>
        updateQuestions((questions) => questions.with(index, { ...questions[index]!, ...changes })),
      move: (fromIndex: number, toIndex: number) =>
        updateQuestions((questions) => moveItem(questions, fromIndex, toIndex)),
      remove: (index: number) => updateQuestions((questions) => questions.toSpliced(index, 1)),
    };
  }, [updateContent, selectQuestion]);
}
