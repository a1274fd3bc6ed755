import { Group } from '@mantine/core';

import type { Schemas } from '../api/types';
import { OutcomePill } from './statusPills';

export function FindingPills({ criticalCount, correctiveCount }: Schemas['InspectionSummary']) {
  return (
    <Group gap={6}>
      {criticalCount > 0 && <OutcomePill outcome="critical" label={`${criticalCount} critical`} />}
      {correctiveCount > 0 && (
        <OutcomePill outcome="corrective" label={`${correctiveCount} corrective`} />
      )}
      {criticalCount + correctiveCount === 0 && <OutcomePill outcome="ok" label="No findings" />}
    </Group>
  );
}
