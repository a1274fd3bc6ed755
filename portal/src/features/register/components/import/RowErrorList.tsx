import { Code, Text } from '@mantine/core';

import { Card, Notice } from '../../../../shared/components';
import { formatCount, formatNumber } from '../../../../shared/utils/text';
import type { ImportProblem } from '../../importApi';
import { PlainTable } from '../PlainTable';

export function RowErrorList({ problem: { errors, errorCount } }: { problem: ImportProblem }) {
  return (
    <>
      <Notice tone="critical">
        Nothing was imported. Correct the file in your spreadsheet, save it, and choose it again.
      </Notice>
      <Card
        title={`${formatCount(errorCount, 'error')} to correct`}
        description={errorCount > errors.length && `These are the first ${errors.length}.`}
        isFlush
      >
        <PlainTable
          label="Errors"
          headers={['Row', 'Column', 'Value', 'What to do']}
          rows={errors.map(({ row, column, columnLetter, value, message }) => [
            <Text key="row" inherit fw={600}>
              {formatNumber(row)}
            </Text>,
            [columnLetter, column].filter(Boolean).join(' · ') || 'Whole row',
            value && (
              <Code key="value" fz="xs" style={{ overflowWrap: 'anywhere' }}>
                {value}
              </Code>
            ),
            message,
          ])}
        />
      </Card>
    </>
  );
}
