import { Autocomplete, Checkbox, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { FormDialog } from '../../../../shared/components';
import { useSiteDates } from '../../../../shared/hooks/useSiteDates';
import { FAULT_TYPE_LABELS, REASON_LABELS } from '../../../../shared/utils/idlerLabels';
import { showSuccess } from '../../../../shared/utils/toasts';
import { getPartsQuery } from '../../../catalogue';
import { recordReplacement, type Replacement, type RollerDetail } from '../../rollerApi';

export function ReplacementDialog(props: { roller: RollerDetail; onClose: () => void }) {
  // The log refers to the roller as the form first showed it. A change meanwhile is a conflict.
  const [{ id, roller }] = useState(() => ({ id: crypto.randomUUID(), roller: props.roller }));
  const { getPastDate, formatDay } = useSiteDates();
  const { data: parts } = useQuery(getPartsQuery(roller.station.siteId));
  const partNumbers = parts?.map(({ partNumber }) => partNumber);
  const faultIds = roller.openFaults.map((fault) => fault.id);
  const isUnknown = (text: string) =>
    Boolean(text.trim()) && partNumbers?.includes(text.trim()) === false;

  const form = useForm({
    initialValues: {
      reason: (faultIds.length > 0 ? 'fault' : null) as Replacement['reason'] | null,
      reasonText: '',
      replacedAt: getPastDate(0),
      newPartNumber: roller.partNumber,
      isUnknownPartConfirmed: false,
      resolvedFaultIds: faultIds,
    },
    validate: {
      reason: isNotEmpty('Choose a reason.'),
      reasonText: (text, { reason }) => (reason === 'other' && !text.trim() ? 'Say why.' : null),
      replacedAt: isNotEmpty('Enter the date.'),
      newPartNumber: isNotEmpty('Enter the part number.'),
      isUnknownPartConfirmed: (isConfirmed, { newPartNumber }) =>
        isUnknown(newPartNumber) && !isConfirmed ? 'Tick this, or choose a catalogue part.' : null,
      resolvedFaultIds: (ids, { reason }) =>
        reason === 'fault' && ids.length === 0 ? 'Tick the fault, or choose another reason.' : null,
    },
  });

  function saveReplacement({ reason, reasonText, ...values }: typeof form.values) {
    return recordReplacement({
      id,
      rollerId: roller.id,
      reason: reason!,
      reasonText: reason === 'other' ? reasonText : null,
      faultId: reason === 'fault' ? values.resolvedFaultIds[0] : null,
      resolvedFaultIds: values.resolvedFaultIds,
      newPartNumber: values.newPartNumber,
      replacedAt: values.replacedAt,
      previousInstalledAt: roller.installedAt,
      loggedAt: new Date().toISOString(),
    });
  }

  return (
    <FormDialog
      title="Record replacement"
      form={form}
      submitLabel="Save replacement"
      save={saveReplacement}
      errorFields={{ date_before_install: 'replacedAt', date_in_future: 'replacedAt' }}
      onSaved={({ hasConflict }) =>
        showSuccess(
          hasConflict ? 'Saved for review: the roller changed meanwhile' : 'Replacement recorded',
        )
      }
      onClose={props.onClose}
    >
      <SimpleGrid cols={2}>
        <Select
          label="Reason"
          placeholder="Choose a reason"
          data={Object.entries(REASON_LABELS)
            .filter(([reason]) => reason !== 'fault' || faultIds.length > 0)
            .map(([value, label]) => ({ value, label }))}
          {...form.getInputProps('reason')}
        />
        <TextInput
          type="date"
          label="Replacement date"
          min={roller.installedAt ?? undefined}
          max={getPastDate(0)}
          {...form.getInputProps('replacedAt')}
        />
      </SimpleGrid>
      {form.values.reason === 'other' && (
        <TextInput
          label="Why it was replaced"
          maxLength={1000}
          {...form.getInputProps('reasonText')}
        />
      )}
      <Autocomplete
        label="New part number"
        maxLength={40}
        limit={20}
        data={partNumbers}
        {...form.getInputProps('newPartNumber')}
      />
      {isUnknown(form.values.newPartNumber) && (
        <Checkbox
          label="This part is not in the catalogue. Record it anyway."
          {...form.getInputProps('isUnknownPartConfirmed', { type: 'checkbox' })}
        />
      )}
      {faultIds.length > 0 && (
        <Checkbox.Group
          label="Faults that this resolves"
          {...form.getInputProps('resolvedFaultIds')}
        >
          <Stack gap={10} my={4}>
            {roller.openFaults.map((fault) => (
              <Checkbox
                key={fault.id}
                value={fault.id}
                label={`${FAULT_TYPE_LABELS[fault.type]}, logged ${formatDay(fault.loggedAt)}`}
              />
            ))}
          </Stack>
        </Checkbox.Group>
      )}
    </FormDialog>
  );
}
