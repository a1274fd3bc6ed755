import { Box } from '@mantine/core';
import { mdiBellCheckOutline } from '@mdi/js';

import type { SiteEvent } from '../../../shared/api/types';
import {
  AlertPill,
  Card,
  type Column,
  SummaryTable,
  TimeCell,
  TitleCell,
} from '../../../shared/components';
import { CardMessage, DefinitionsButton } from '../../../shared/dashboards';
import { formatNumber } from '../../../shared/utils/text';
import type { Overview } from '../overviewApi';

export const UNDELIVERED_ALERTS_ID = 'undelivered-alerts';

const COLUMNS: Column<SiteEvent>[] = [
  {
    label: 'Event',
    render: (row) => (
      <TitleCell title={row.title} subtitle={row.conveyorCode} to={`/events/${row.id}`} />
    ),
  },
  { label: 'Alert', isCompact: true, render: (row) => <AlertPill alert={row.alert} /> },
  { label: 'Raised', isCompact: true, render: (row) => <TimeCell timestamp={row.createdAt} /> },
];

export function UndeliveredAlertsCard({ undeliveredAlerts, undeliveredAlertCount }: Overview) {
  const isTruncated = undeliveredAlerts.length < undeliveredAlertCount;
  return (
    <Box id={UNDELIVERED_ALERTS_ID} tabIndex={-1} display="grid" bdrs={16}>
      <Card
        title="Undelivered alerts"
        description={
          isTruncated &&
          `The newest ${undeliveredAlerts.length} of ${formatNumber(undeliveredAlertCount)}`
        }
        action={<DefinitionsButton terms={['Undelivered alerts']} />}
        isFlush
      >
        {undeliveredAlerts.length > 0 ? (
          <SummaryTable
            label="Undelivered alerts"
            columns={COLUMNS}
            rows={undeliveredAlerts}
            getRowId={(row) => row.id}
          />
        ) : (
          <CardMessage icon={mdiBellCheckOutline} tone="ok">
            No alert is waiting. One that cannot reach every recipient appears here.
          </CardMessage>
        )}
      </Card>
    </Box>
  );
}
