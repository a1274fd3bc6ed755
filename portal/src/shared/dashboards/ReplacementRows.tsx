import { Group } from '@mantine/core';

import type { Schemas } from '../api/types';
import {
  type Column,
  DataTable,
  DownloadButton,
  Pill,
  TextCell,
  useServerTable,
} from '../components';
import {
  createEnumParser,
  omitEmptyFilters,
  parseDate,
  parseId,
  parseText,
  useUrlFilters,
} from '../hooks/useUrlFilters';
import { useSite } from '../session/workspace';
import { formatCalendarDate } from '../utils/dates';
import { REASON_LABELS } from '../utils/idlerLabels';
import { exportReplacementRows, listReplacementRows } from './dashboardApi';
import { formatDays } from './formats';
import { ROLLER_COLUMNS } from './rollerColumns';
import { NO_ROWS, type ParentPage, RowsPage } from './RowsPage';

const FILTERS = {
  outcome: createEnumParser(['', 'early_failure', 'failure', 'preventive']),
  conveyorId: parseId,
  stationId: parseId,
  partNumber: parseText,
  section: (parameter: string | null) => (/^\d\d?$/.test(parameter ?? '') ? parameter! : ''),
  from: parseDate,
  to: parseDate,
};

const TERMS = {
  '': 'Replacements',
  early_failure: 'Early failures',
  failure: 'Failures',
  preventive: 'Preventive replacements',
} as const;

const COLUMNS: Column<Schemas['ReplacementRow'], Schemas['ReplacementSort']>[] = [
  ...ROLLER_COLUMNS,
  { label: 'Part removed', render: (row) => <TextCell>{row.oldPartNumber}</TextCell> },
  { label: 'Reason', render: (row) => REASON_LABELS[row.reason] },
  {
    label: 'Lasted',
    sortKey: 'service_days',
    render: ({ serviceDays, isEarlyFailure }) => (
      <Group gap="2px 8px">
        {serviceDays === null ? 'Unknown' : formatDays(serviceDays)}
        {isEarlyFailure && <Pill tone="corrective" label="Early" />}
      </Group>
    ),
  },
  { label: 'Rated life', isSecondary: true, render: (row) => formatDays(row.oldRatedLifeDays) },
  {
    label: 'Replaced',
    sortKey: 'replaced',
    firstDirection: 'desc',
    isCompact: true,
    render: (row) => formatCalendarDate(row.replacedAt),
  },
];

/** The page of replacements that the URL's filters select. */
export function ReplacementRows({ parent }: { parent: ParentPage }) {
  const site = useSite();
  const { filters } = useUrlFilters(FILTERS);
  const section = filters.section ? Number(filters.section) : undefined;
  const parameters = { ...omitEmptyFilters(filters), section };
  const source = useServerTable({
    queryKey: ['replacementRows', site.id, parameters],
    sortKeys: ['replaced', 'service_days'],
    defaultDirection: 'desc',
    fetchPage: (request) => listReplacementRows(site.id, { ...parameters, ...request }),
  });
  const { sort, direction } = source;
  return (
    <RowsPage
      title={TERMS[filters.outcome]}
      term={TERMS[filters.outcome]}
      parent={parent}
      scope={filters}
      details={[
        filters.stationId && source.rows[0]?.stationCode,
        section !== undefined && `Section ${section + 1} from the tail`,
        filters.partNumber,
      ]}
      actions={
        <DownloadButton
          download={() => exportReplacementRows(site.id, { ...parameters, sort, direction })}
        />
      }
    >
      <DataTable
        label="Replacements"
        source={source}
        columns={COLUMNS}
        getRowId={(row) => row.id}
        empty={NO_ROWS}
      />
    </RowsPage>
  );
}
