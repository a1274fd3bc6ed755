import { useState } from 'react';

import type { Schemas } from '../../../shared/api/types';
import type { Content, Question } from '../questions';
import type { Template } from '../templateApi';

export type TemplateEditor = ReturnType<typeof useTemplateEditor>;

/**
 * Shows the stored template until the first edit, and from then on the edit, with the `editCount`
 * that it started from. So a refetch never replaces typed text.
 */
export function useTemplateEditor(template: Template) {
  const [edit, setEdit] = useState<Schemas['TemplateEdit'] | null>(null);
  const storedEdit = { content: template.content, editCount: template.editCount };
  const { content, editCount } = edit ?? storedEdit;
  const [selectedId, selectQuestion] = useState(content.questions[0]?.id ?? null);
  const [showsErrors, setShowsErrors] = useState(false);
  const isDirty = edit !== null && JSON.stringify(content) !== JSON.stringify(template.content);

  function updateContent(update: (content: Content) => Content): void {
    setEdit((previousEdit) => {
      const base = previousEdit ?? storedEdit;
      return { ...base, content: update(base.content) };
    });
  }

  function updateQuestions(update: (questions: Question[]) => Question[]): void {
    updateContent((current) => ({ ...current, questions: update(current.questions) }));
  }

  /** Takes the server's result, and keeps whatever was typed while `sentContent` was saving. */
  function finishSave(sentContent: Content, savedTemplate: Template): void {
    setEdit((latestEdit) =>
      !latestEdit || latestEdit.content === sentContent
        ? null
        : { ...latestEdit, editCount: savedTemplate.editCount },
    );
  }

  return {
    content,
    editCount,
    isDirty,
    /** Someone else has saved since this edit began. */
    isStale: edit !== null && edit.editCount < template.editCount,
    selectedId,
    selectQuestion,
    showsErrors,
    setShowsErrors,
    updateContent,
    updateQuestions,
    finishSave,
    discardEdit: () => setEdit(null),
    /** Lets the next save replace what someone else saved. */
    keepEdit: () => setEdit({ content, editCount: template.editCount }),
  };
}
