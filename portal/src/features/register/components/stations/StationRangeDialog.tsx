import { SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useDebouncedValue } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';

import { describeError } from '../../../../shared/api/errors';
import { FormDialog, Notice } from '../../../../shared/components';
import { formatChainage } from '../../../../shared/utils/idlerLabels';
import { formatCount } from '../../../../shared/utils/text';
import { showSuccess } from '../../../../shared/utils/toasts';
import { createStationRange } from '../../stationApi';
import { buildFitting, FITTING_ERROR_FIELDS, FittingFields } from '../FittingFields';
import * as fields from './stationFields';

const PREVIEW_DELAY_MS = 300;

function getInitialValues(conveyorId: string) {
  const range = { firstCode: '', lastCode: '', firstChainage: '0', spacing: '1.2' };
  return { ...fields.getNewStationValues(conveyorId), ...range };
}

type RangeValues = ReturnType<typeof getInitialValues>;

function sendRange(values: RangeValues, dryRun: boolean) {
  const body = {
    firstCode: values.firstCode,
    lastCode: values.lastCode,
    firstChainage: Number(values.firstChainage),
    spacing: Number(values.spacing),
    position: values.position,
    slots: fields.ROLLER_SETS[values.rollerSet],
    ...buildFitting(values),
  };
  return createStationRange(values.conveyorId!, body, { dryRun });
}

export function StationRangeDialog(props: { conveyorId: string; onClose: () => void }) {
  const form = useForm({
    initialValues: getInitialValues(props.conveyorId),
    validate: {
      ...fields.NEW_STATION_RULES,
      firstCode: isNotEmpty('Enter the first code.'),
      lastCode: isNotEmpty('Enter the last code.'),
      firstChainage: fields.validateChainage,
      spacing: (spacing) =>
        Number(spacing) >= 0.01 && Number(spacing) <= 1000 ? null : 'Enter 0.01 to 1,000 m.',
    },
  });
  return (
    <FormDialog
      title="Add a range of stations"
      description="Evenly spaced and numbered from tail to head, each with the same rollers."
      form={form}
      size={620}
      submitLabel="Add stations"
      save={(values) => sendRange(values, false)}
      errorFields={{
        ...FITTING_ERROR_FIELDS,
        station_code_in_use: 'firstCode',
        invalid_range: 'lastCode',
      }}
      onSaved={({ stationCount }) => showSuccess(`${formatCount(stationCount, 'station')} added`)}
      onClose={props.onClose}
    >
      <fields.ConveyorSelect {...form.getInputProps('conveyorId')} />
      <SimpleGrid cols={2}>
        <TextInput
          label="First code"
          placeholder="C-0001"
          maxLength={40}
          data-autofocus
          {...form.getInputProps('firstCode')}
        />
        <TextInput
          label="Last code"
          placeholder="C-2600"
          maxLength={40}
          {...form.getInputProps('lastCode')}
        />
        <fields.MetresInput label="First chainage (m)" {...form.getInputProps('firstChainage')} />
        <fields.MetresInput label="Spacing (m)" {...form.getInputProps('spacing')} />
        <fields.PositionSelect {...form.getInputProps('position')} />
        <fields.RollerSetSelect {...form.getInputProps('rollerSet')} />
        <FittingFields form={form} />
      </SimpleGrid>
      {form.isValid() && Object.keys(form.errors).length === 0 ? (
        <RangePreview values={form.values} />
      ) : (
        <Notice tone="neutral">Complete the form to see what it adds.</Notice>
      )}
    </FormDialog>
  );
}

function RangePreview(props: { values: RangeValues }) {
  const [values] = useDebouncedValue(props.values, PREVIEW_DELAY_MS);
  const { data: range, error } = useQuery({
    queryKey: ['stationRange', values],
    queryFn: () => sendRange(values, true),
    // Once the range is saved, a refetch would report it as a clash with itself.
    staleTime: 'static',
    gcTime: 0,
  });
  if (error) return <Notice tone="corrective">{describeError(error)}</Notice>;
  if (!range) return <Notice tone="neutral">Checking…</Notice>;
  return (
    <Notice tone="info">
      Adds {formatCount(range.stationCount, 'station')} with{' '}
      {formatCount(range.rollerCount, 'roller')}, ending with {range.lastCode} at{' '}
      {formatChainage(range.lastChainage)}.
    </Notice>
  );
}
