import { List, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useState } from 'react';

import type { Schemas } from '../../../shared/api/types';
import { FormDialog } from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { useSite } from '../../../shared/session/workspace';
import { formatCount } from '../../../shared/utils/text';
import { showSuccess } from '../../../shared/utils/toasts';
import { recordChangeOut } from '../changeOutApi';
import type { Tick } from '../useTicks';

interface Props {
  ticks: Tick[];
  onRecorded: () => void;
  onClose: () => void;
}

function describeResult({ replacedCount, conflictCount }: Schemas['ChangeOutResult']): string {
  const summary = `${formatCount(replacedCount, 'roller')} recorded as replaced`;
  if (conflictCount === 0) return summary;
  return `${summary}. Someone else had already logged ${conflictCount}: review that in the idler register.`;
}

export function RecordChangeOutDialog({ ticks, onRecorded, onClose }: Props) {
  const site = useSite();
  const today = useSiteDates().getPastDate(0);
  // Every attempt sends the same ids, so one whose response was lost is not stored twice.
  const [rollers] = useState(() => ticks.map((tick) => ({ ...tick, id: crypto.randomUUID() })));
  const form = useForm({
    initialValues: { replacedAt: today },
    validate: { replacedAt: isNotEmpty('Choose the day of the change.') },
  });
  const faultyCount = ticks.filter(({ resolvedFaultIds }) => resolvedFaultIds.length > 0).length;
  const preventiveCount = ticks.length - faultyCount;
  return (
    <FormDialog
      title={`Record ${formatCount(ticks.length, 'roller')} as replaced`}
      form={form}
      submitLabel="Record"
      save={({ replacedAt }) => recordChangeOut(site.id, { replacedAt, rollers })}
      errorFields={{ date_before_install: 'replacedAt', date_in_future: 'replacedAt' }}
      onSaved={(result) => {
        onRecorded();
        showSuccess(describeResult(result));
      }}
      onClose={onClose}
    >
      <List size="sm" spacing={4} c="dimmed">
        <List.Item>Each gets a new roller of the part that is listed.</List.Item>
        {faultyCount > 0 && (
          <List.Item>
            The listed faults of {formatCount(faultyCount, 'roller')} are resolved, and their events
            closed.
          </List.Item>
        )}
        {preventiveCount > 0 && (
          <List.Item>
            {formatCount(preventiveCount, 'roller')} without a fault will count as preventive.
          </List.Item>
        )}
      </List>
      <TextInput
        type="date"
        label="Replaced on"
        max={today}
        data-autofocus
        {...form.getInputProps('replacedAt')}
      />
    </FormDialog>
  );
}
