import { getDistinctConveyorName } from '../../../shared/utils/text';
import { Text } from '@mantine/core';

import type { Schemas } from '../../../shared/api/types';
import {
  type Column,
  FindingPills,
  TextCell,
  TimeCell,
  TitleCell,
} from '../../../shared/components';

type Inspection = Schemas['InspectionSummary'];

export const INSPECTION_COLUMNS: Column<Inspection, Schemas['InspectionSort']>[] = [
  {
    label: 'Inspection',
    sortKey: 'template',
    render: ({ id, templateName, templateVersion, technicianName }) => (
      <TitleCell
        title={templateName}
        subtitle={
          <>
            <Text span inherit hiddenFrom="lg">
              {technicianName} ·{' '}
            </Text>
            Version {templateVersion}
          </>
        }
        to={`/inspections/${id}`}
      />
    ),
  },
  {
    label: 'Conveyor',
    sortKey: 'conveyor',
    render: (row) => (
      <TitleCell
        title={row.conveyorCode}
        subtitle={getDistinctConveyorName(row.conveyorCode, row.conveyorName)}
      />
    ),
  },
  {
    label: 'Technician',
    sortKey: 'technician',
    isSecondary: true,
    render: (row) => <TextCell>{row.technicianName}</TextCell>,
  },
  {
    label: 'Findings',
    sortKey: 'findings',
    firstDirection: 'desc',
    render: (row) => <FindingPills {...row} />,
  },
  {
    label: 'Received',
    sortKey: 'received',
    firstDirection: 'desc',
    isCompact: true,
    render: (row) => <TimeCell timestamp={row.receivedAt} />,
  },
];
