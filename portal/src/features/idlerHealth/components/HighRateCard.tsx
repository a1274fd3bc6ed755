import { Button, Group } from '@mantine/core';
import { mdiCheck, mdiSwapHorizontal } from '@mdi/js';
import { Link } from 'react-router';

import { Card, SummaryTable } from '../../../shared/components';
import { CardMessage, DefinitionsButton } from '../../../shared/dashboards';
import { formatNumber } from '../../../shared/utils/text';
import type { HighRateStations } from '../healthApi';
import type { HealthLinks } from '../useHealthLinks';
import { useStationColumns } from './useStationColumns';

export function HighRateCard(props: { stations: HighRateStations; links: HealthLinks }) {
  const { items, totalCount, threshold, windowDays, firstDay, hasReplacements } = props.stations;
  const columns = useStationColumns(firstDay, threshold);
  return (
    <Card
      title="High rate of change"
      description={`In the last ${windowDays} days`}
      action={
        <Group gap={4}>
          {totalCount > items.length && (
            <Button component={Link} size="xs" variant="subtle" {...props.links.stationsLink}>
              All {formatNumber(totalCount)}
            </Button>
          )}
          <DefinitionsButton terms={['High rate of change']} />
        </Group>
      }
      isFlush
    >
      {totalCount > 0 && (
        <SummaryTable
          label="Stations"
          columns={columns}
          rows={items}
          getRowId={(row) => row.stationId}
        />
      )}
      {totalCount === 0 && hasReplacements && (
        <CardMessage icon={mdiCheck} tone="ok">
          {`No station has had ${threshold} or more changes.`}
        </CardMessage>
      )}
      {!hasReplacements && (
        <CardMessage icon={mdiSwapHorizontal}>
          No replacement has been logged in that time, so there is no rate to judge.
        </CardMessage>
      )}
    </Card>
  );
}
