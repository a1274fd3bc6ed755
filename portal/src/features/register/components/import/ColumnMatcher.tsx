import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { useState } from 'react';

import type { Schemas } from '../../../../shared/api/types';
import { Card, Pill, SummaryTable } from '../../../../shared/components';
import { FIELDS, type RegisterField } from '../../fields';
import type { ImportAnswers } from '../../importApi';

type ColumnChoice = RegisterField | 'ignored';

const OPTIONS = [
  { value: 'ignored', label: 'Leave out' },
  ...Object.entries(FIELDS).map(([value, { label }]) => ({ value, label })),
];

function findMappingError(choices: ColumnChoice[]): string | undefined {
  for (const [field, { label, isRequired }] of Object.entries(FIELDS)) {
    const count = choices.filter((choice) => choice === field).length;
    if (count > 1) return `Only one column can be ${label}.`;
    if (count === 0 && isRequired) return `Choose the column for ${label}.`;
  }
  return undefined;
}

interface Props {
  layout: Schemas['FileLayout'];
  description: string;
  onAnswer: (answers: ImportAnswers) => void;
}

export function ColumnMatcher({ layout, description, onAnswer }: Props) {
  const [choices, setChoices] = useState(() =>
    layout.columns.map(({ field }): ColumnChoice => field ?? 'ignored'),
  );
  const mappingError = findMappingError(choices);

  function setChoice(columnIndex: number, newChoice: ColumnChoice): void {
    setChoices(choices.map((choice, index) => (index === columnIndex ? newChoice : choice)));
  }

  return (
    <Card
      title="Match the columns"
      description={description}
      isFlush
      action={
        <Group gap={12}>
          <Text size="sm" c="red" fw={500} role="status">
            {mappingError}
          </Text>
          <Button disabled={Boolean(mappingError)} onClick={() => onAnswer({ columns: choices })}>
            Continue
          </Button>
        </Group>
      }
    >
      <SummaryTable
        label="Columns of the file"
        rows={layout.columns.map((column, index) => ({ ...column, index }))}
        getRowId={({ letter }) => letter}
        columns={[
          {
            label: 'Column in your file',
            render: ({ letter, header, samples, index }) => (
              <Group gap={8} fw={600}>
                {header ? `${letter} · ${header}` : letter}
                {choices[index] === 'ignored' && samples.length > 0 && (
                  <Pill tone="corrective" label="Left out" />
                )}
              </Group>
            ),
          },
          { label: 'First values', render: ({ samples }) => samples.join(' · ') || 'Empty' },
          {
            label: 'Import as',
            isCompact: true,
            render: ({ letter, index }) => (
              <NativeSelect
                aria-label={`Column ${letter}`}
                data={OPTIONS}
                w={190}
                value={choices[index]}
                onChange={({ target }) => setChoice(index, target.value as ColumnChoice)}
              />
            ),
          },
        ]}
      />
    </Card>
  );
}
