import { Checkbox, NumberInput, Select, SimpleGrid, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';

import type { Conveyor } from '../../../shared/api/types';
import { Card, CardColumns, RadioCards } from '../../../shared/components';
import { POSITION_LABELS } from '../../../shared/utils/idlerLabels';
import { buildLabelParameters, DEFAULT_OPTIONS, type LabelOptions } from '../labelOptions';
import { LabelSummaryCard } from './LabelSummaryCard';
import { StationCodeInput } from './StationCodeInput';

const STATION_CHOICES = [
  { value: 'all', label: 'All positions' },
  ...Object.entries(POSITION_LABELS).map(([value, label]) => ({ value, label: `${label} only` })),
  { value: 'none', label: 'No stations' },
];

const SHEET_CHOICES: { value: LabelOptions['sheet']; label: string; description: string }[] = [
  { value: 'a4_small', label: 'A4, 21 labels', description: '63.5 × 38.1 mm, like Avery L7160' },
  { value: 'a4_large', label: 'A4, 8 labels', description: '99.1 × 67.7 mm, like Avery L7165' },
  { value: 'letter', label: 'US Letter, 10 labels', description: '4 × 2 in, like Avery 5163' },
];

export function LabelForm(props: { conveyor: Conveyor; conveyorField: ReactNode }) {
  const { conveyor, conveyorField } = props;
  const form = useForm({ initialValues: DEFAULT_OPTIONS });
  const { position, includeStations } = buildLabelParameters(form.values);
  const rangeProps = { conveyor, position, disabled: !includeStations };
  return (
    <CardColumns aside={<LabelSummaryCard conveyorId={conveyor.id} options={form.values} />}>
      <Card title="What to label">
        <Stack>
          <SimpleGrid cols={2}>
            {conveyorField}
            <Select label="Stations" data={STATION_CHOICES} {...form.getInputProps('stations')} />
            <StationCodeInput
              label="From station"
              placeholder="The tail"
              {...rangeProps}
              {...form.getInputProps('fromStation')}
            />
            <StationCodeInput
              label="To station"
              placeholder="The head"
              {...rangeProps}
              {...form.getInputProps('toStation')}
            />
          </SimpleGrid>
          <Checkbox
            label="Start with the conveyor’s own label"
            description="Scanning it lists the conveyor’s inspection templates."
            {...form.getInputProps('includeConveyor', { type: 'checkbox' })}
          />
        </Stack>
      </Card>
      <Card title="Paper">
        <Stack>
          <RadioCards
            label="Label sheet"
            options={SHEET_CHOICES}
            {...form.getInputProps('sheet')}
          />
          <NumberInput
            label="Labels already used"
            description="Left blank at the start of the first sheet."
            allowDecimal={false}
            allowNegative={false}
            min={0}
            maxLength={2}
            maw={300}
            {...form.getInputProps('usedLabelCount')}
          />
        </Stack>
      </Card>
    </CardColumns>
  );
}
