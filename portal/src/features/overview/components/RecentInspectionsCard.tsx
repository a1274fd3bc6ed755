import { Button } from '@mantine/core';
import { mdiClipboardCheckOutline } from '@mdi/js';
import { Link } from 'react-router';

import type { Schemas } from '../../../shared/api/types';
import {
  Card,
  type Column,
  FindingPills,
  SummaryTable,
  TimeCell,
  TitleCell,
} from '../../../shared/components';
import { CardMessage } from '../../../shared/dashboards';
import type { Overview } from '../overviewApi';

const COLUMNS: Column<Schemas['InspectionSummary']>[] = [
  {
    label: 'Inspection',
    render: (row) => (
      <TitleCell
        title={row.templateName}
        subtitle={`${row.conveyorCode} · ${row.technicianName}`}
        to={`/inspections/${row.id}`}
      />
    ),
  },
  { label: 'Findings', render: (row) => <FindingPills {...row} /> },
  { label: 'Received', isCompact: true, render: (row) => <TimeCell timestamp={row.receivedAt} /> },
];

export function RecentInspectionsCard({ recentInspections }: Overview) {
  return (
    <Card
      title="Recent inspections"
      action={
        <Button component={Link} to="/inspections" size="xs" variant="subtle">
          All inspections
        </Button>
      }
      isFlush
    >
      {recentInspections.length > 0 ? (
        <SummaryTable
          label="Recent inspections"
          columns={COLUMNS}
          rows={recentInspections}
          getRowId={(row) => row.id}
        />
      ) : (
        <CardMessage icon={mdiClipboardCheckOutline}>
          Inspections appear here as soon as they are uploaded.
        </CardMessage>
      )}
    </Card>
  );
}
