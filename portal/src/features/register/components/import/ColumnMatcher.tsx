import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { useState } from 'react';

import type { Schemas } from '../../../../shared/api/types';
import { Card, Pill } from '../../../../shared/components';
import { FIELDS, type RegisterField } from '../../fields';
import type { ImportAnswers } from '../../importApi';
import { PlainTable } from '../PlainTable';

type ColumnChoice = RegisterField | 'ignored';

const OPTIONS = [
  { value: 'ignored', label: 'Leave out' },
  ...Object.entries(FIELDS).map(([value, { label }]) => ({ value, label })),
];

function findMistake(choices: ColumnChoice[]): string | undefined {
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
  const mistake = findMistake(choices);
  return (
    <Card
      title="Match the columns"
      description={description}
      isFlush
      action={
        <Group gap={12}>
          <Text size="sm" c="red" fw={500} role="status">
            {mistake}
          </Text>
          <Button disabled={Boolean(mistake)} onClick={() => onAnswer({ columns: choices })}>
            Continue
          </Button>
        </Group>
      }
    >
      <PlainTable
        label="Columns of the file"
        isFullHeight
        headers={['Column in your file', 'First values', 'Import as']}
        rows={layout.columns.map(({ letter, header, samples }, index) => [
          <Group key="header" gap={8} fw={600}>
            {header ? `${letter} · ${header}` : letter}
            {choices[index] === 'ignored' && samples.length > 0 && (
              <Pill tone="corrective" label="Left out" />
            )}
          </Group>,
          <Text key="samples" inherit c="dimmed">
            {samples.join(' · ') || 'Empty'}
          </Text>,
          <NativeSelect
            key="choice"
            aria-label={`Column ${letter}`}
            data={OPTIONS}
            miw={180}
            my={-5}
            value={choices[index]}
            onChange={({ target }) =>
              setChoices(
                choices.map((choice, other) =>
                  other === index ? (target.value as ColumnChoice) : choice,
                ),
              )
            }
          />,
        ])}
      />
    </Card>
  );
}
