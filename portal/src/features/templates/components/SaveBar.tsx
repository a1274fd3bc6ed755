import { Button, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { flushSync } from 'react-dom';

import { hasErrorCode } from '../../../shared/api/errors';
import { refreshQueries } from '../../../shared/api/queryClient';
import { confirmAction } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import type { TemplateEditor } from '../hooks/useTemplateEditor';
import { isComplete } from '../questions';
import { publishTemplate, saveDraft, type Template } from '../templateApi';
import classes from './builder.module.css';

interface Props {
  template: Template;
  editor: TemplateEditor;
}

export function SaveBar({ template, editor }: Props) {
  const { content, editCount, isDirty } = editor;
  const hasChanges = isDirty || template.hasDraft;
  const nextVersion = template.currentVersion + 1;

  async function sendEdit(send: typeof saveDraft) {
    try {
      return { sentContent: content, saved: await send(template.id, { content, editCount }) };
    } catch (error) {
      // The newer template makes the editor stale, which offers the choice between the two.
      if (hasErrorCode(error, 'edit_conflict')) await refreshQueries();
      throw error;
    }
  }

  function finishSave({ sentContent, saved }: Awaited<ReturnType<typeof sendEdit>>): void {
    editor.finishSave(sentContent, saved);
  }

  const draftSave = useAction({
    run: () => sendEdit(saveDraft),
    failureTitle: 'Draft not saved',
    onSuccess: finishSave,
  });

  function handleSave(): void {
    if (!content.name.trim()) revealErrors('template-name');
    else if (isDirty && !draftSave.isPending) draftSave.mutate();
  }

  function revealErrors(elementId: string, questionId?: string): void {
    flushSync(() => {
      editor.setShowsErrors(true);
      if (questionId) editor.selectQuestion(questionId);
    });
    document.getElementById(elementId)?.scrollIntoView({ block: 'center' });
    document.querySelector<HTMLElement>('main [aria-invalid="true"]')?.focus();
  }

  function handlePublish(): void {
    const incomplete = content.questions.find((question) => !isComplete(question));
    if (!content.name.trim()) return revealErrors('template-name');
    if (incomplete) return revealErrors(`question-${incomplete.id}`, incomplete.id);
    confirmAction({
      title: `Publish version ${nextVersion}?`,
      message: template.retiredAt
        ? 'The template is retired, so phones get this version only once you restore it.'
        : 'Phones get it the next time they connect. Inspections that are already under way keep the version that they started with.',
      confirmLabel: 'Publish',
      run: () => sendEdit(publishTemplate),
      successMessage: `Version ${nextVersion} published`,
      onSuccess: (result) => {
        finishSave(result);
        editor.setShowsErrors(false);
      },
    });
  }

  useHotkeys([['mod+S', handleSave]], []);

  if (editor.isStale && isDirty && !draftSave.isPending) return <ConflictBar editor={editor} />;
  const storedStatus = template.hasDraft ? 'Draft saved. Phones do not have it yet.' : 'No changes';
  return (
    <div className={classes.saveBar} data-idle={!hasChanges || undefined}>
      <Text
        size="sm"
        fw={isDirty ? 600 : 400}
        c={isDirty ? undefined : 'dimmed'}
        flex={1}
        role="status"
      >
        {isDirty ? 'Unsaved changes' : storedStatus}
      </Text>
      <Button
        variant="default"
        disabled={!isDirty}
        loading={draftSave.isPending}
        onClick={handleSave}
      >
        Save draft
      </Button>
      <Button disabled={!hasChanges || draftSave.isPending} onClick={handlePublish}>
        Publish
      </Button>
    </div>
  );
}

function ConflictBar({ editor }: { editor: TemplateEditor }) {
  return (
    <div className={classes.saveBar} role="alert">
      <Text size="sm" fw={600} flex={1}>
        Someone else has saved this template meanwhile.
      </Text>
      <Button variant="default" onClick={editor.discardEdit}>
        Use theirs
      </Button>
      <Button onClick={editor.keepEdit}>Keep mine</Button>
    </div>
  );
}
