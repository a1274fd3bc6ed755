import { Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useState } from 'react';

import type { Schemas, SiteEvent } from '../../../shared/api/types';
import { FormDialog, Notice } from '../../../shared/components';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import { showSuccess } from '../../../shared/utils/toasts';
import { closeEvents } from '../eventApi';
import { RepeatCheckboxes } from './RepeatCheckboxes';

const MAX_NOTE_LENGTH = 1000;

function describeResult({ closedCount, alreadyClosedCount }: Schemas['EventBulkCloseResult']) {
  const summary = `${formatCount(closedCount, 'event')} closed`;
  if (alreadyClosedCount === 0) return summary;
  return `${summary}. Someone else had already closed ${alreadyClosedCount}, and their note stands.`;
}

interface Props {
  events: SiteEvent[];
  /** Offered for closing with the same note. One that arrives later starts unticked. */
  repeats?: Schemas['EventRepeat'][];
  onClose: () => void;
}

export function CloseEventsDialog({ events, repeats = [], onClose }: Props) {
  const [repeatIds, setRepeatIds] = useState(() =>
    repeats.filter(({ isSameFinding }) => isSameFinding).map(({ event }) => event.id),
  );
  const form = useForm({
    initialValues: { note: '' },
    validate: { note: isNotEmpty('Write a short note first.') },
  });
  const selectedRepeats = repeats
    .map(({ event }) => event)
    .filter(({ id }) => repeatIds.includes(id));
  const eventIds = [...events, ...selectedRepeats].map(({ id }) => id);
  const title = eventIds.length === 1 ? 'Close event' : `Close ${eventIds.length} events`;
  return (
    <FormDialog
      title={title}
      description={events.length === 1 ? events[0]?.title : 'Each event gets the same note.'}
      form={form}
      submitLabel={title}
      save={({ note }) => closeEvents(eventIds, note)}
      onSaved={(result) => showSuccess(describeResult(result))}
      onClose={onClose}
    >
      <Textarea
        label="Closing note"
        placeholder="What was done, or why no work is needed"
        description={`${formatNumber(form.values.note.length)} of ${formatNumber(MAX_NOTE_LENGTH)} characters. Closing cannot be undone.`}
        maxLength={MAX_NOTE_LENGTH}
        autosize
        minRows={4}
        data-autofocus
        {...form.getInputProps('note')}
      />
      {repeats.length > 0 && (
        <RepeatCheckboxes repeats={repeats} selectedIds={repeatIds} onChange={setRepeatIds} />
      )}
      {events.some(({ fault }) => fault?.isOpen) && (
        <Notice tone="corrective">
          Closing a fault’s event leaves its roller faulty. It stays so until the roller is replaced
          or the fault is cleared.
        </Notice>
      )}
    </FormDialog>
  );
}
