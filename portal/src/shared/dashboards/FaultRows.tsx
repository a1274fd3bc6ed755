import type { Schemas } from '../api/types';
import { type Column, DataTable, Pill, TextCell, TimeCell, useServerTable } from '../components';
import {
  createEnumParser,
  omitEmptyFilters,
  parseDate,
  parseId,
  useUrlFilters,
} from '../hooks/useUrlFilters';
import { useSite } from '../session/workspace';
import { FAULT_TYPE_LABELS, SEVERITIES } from '../utils/idlerLabels';
import { listFaultRows } from './dashboardApi';
import { ROLLER_COLUMNS } from './rollerColumns';
import { NO_ROWS, type ParentPage, RowsPage } from './RowsPage';

const FILTERS = {
  status: createEnumParser(['', 'open']),
  type: createEnumParser(['', ...(Object.keys(FAULT_TYPE_LABELS) as Schemas['FaultType'][])]),
  conveyorId: parseId,
  from: parseDate,
  to: parseDate,
};

const COLUMNS: Column<Schemas['FaultRow'], 'received'>[] = [
  ...ROLLER_COLUMNS,
  { label: 'Fault', render: (row) => FAULT_TYPE_LABELS[row.type] },
  { label: 'Severity', render: (row) => <Pill {...SEVERITIES[row.severity]} /> },
  { label: 'Part', isSecondary: true, render: (row) => <TextCell>{row.partNumber}</TextCell> },
  { label: 'Status', render: (row) => (row.resolvedAt ? 'Resolved' : 'Open') },
  {
    label: 'Received',
    sortKey: 'received',
    firstDirection: 'desc',
    isCompact: true,
    render: (row) => <TimeCell timestamp={row.receivedAt} />,
  },
];

/** The page of faults that the URL's filters select. */
export function FaultRows({ parent }: { parent: ParentPage }) {
  const site = useSite();
  const { status, ...filters } = useUrlFilters(FILTERS).filters;
  const parameters = { ...omitEmptyFilters(filters), openOnly: status === 'open' };
  const source = useServerTable({
    queryKey: ['faultRows', site.id, parameters],
    sortKeys: ['received'],
    defaultDirection: 'desc',
    fetchPage: ({ cursor, limit, direction }) =>
      listFaultRows(site.id, { ...parameters, cursor, limit, direction }),
  });
  return (
    <RowsPage
      title={parameters.openOnly ? 'Open faults' : 'Faults'}
      term={parameters.openOnly ? 'Open faults' : 'Fault types'}
      parent={parent}
      scope={filters}
      details={[filters.type && FAULT_TYPE_LABELS[filters.type]]}
    >
      <DataTable
        label="Faults"
        source={source}
        columns={COLUMNS}
        getRowId={(row) => row.id}
        empty={NO_ROWS}
      />
    </RowsPage>
  );
}
