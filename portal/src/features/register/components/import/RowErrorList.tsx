import { Code } from '@mantine/core';

import { Card, type Column, Notice, SummaryTable, TitleCell } from '../../../../shared/components';
import { formatCount, formatNumber } from '../../../../shared/utils/text';
import type { ImportProblem } from '../../importApi';

const COLUMNS: Column<ImportProblem['errors'][number]>[] = [
  { label: 'Row', isCompact: true, render: ({ row }) => <TitleCell title={formatNumber(row)} /> },
  {
    label: 'Column',
    render: ({ columnLetter, column }) =>
      [columnLetter, column].filter(Boolean).join(' · ') || 'Whole row',
  },
  { label: 'Value', render: ({ value }) => value && <Code fz="xs">{value}</Code> },
  { label: 'What to do', render: ({ message }) => message },
];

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
        <SummaryTable
          label="Errors"
          columns={COLUMNS}
          rows={errors}
          getRowId={(error) => `${error.row} ${error.columnLetter} ${error.message}`}
        />
      </Card>
    </>
  );
}
