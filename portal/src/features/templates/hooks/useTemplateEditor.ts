import { useCallback, useState } from 'react';

import type { Schemas } from '../../../shared/api/types';
import type { Content } from '../questions';
import type { Template } from '../templateApi';

export type TemplateEditor = ReturnType<typeof useTemplateEditor>;

/**
 * Shows the stored template until the first edit, and from then on the edit, with the `editCount`
 * that it started from. So a refetch never replaces typed text.
 */
export function useTemplateEditor(template: Template) {
  const [edit, setEdit] = useState<Schemas['TemplateEdit'] | null>(null);
  const { content, editCount } = edit ?? template;
  const [selectedId, selectQuestion] = useState(content.questions[0]?.id ?? null);
  const [showsErrors, setShowsErrors] = useState(false);
  const isDirty = edit !== null && JSON.stringify(content) !== JSON.stringify(template.content);

  const updateContent = useCallback(
    (update: (content: Content) => Content) =>
      setEdit((previousEdit) => {
        const base = previousEdit ?? template;
        return { content: update(base.content), editCount: base.editCount };
      }),
    [template],
  );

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
    finishSave,
    discardEdit: () => setEdit(null),
    /** Lets the next save replace what someone else saved. */
    keepEdit: () => setEdit({ content, editCount: template.editCount }),
  };
}
