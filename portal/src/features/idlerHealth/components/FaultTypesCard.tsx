import { mdiWrenchOutline } from '@mdi/js';

import { Card } from '../../../shared/components';
import { BarList, CardMessage, DefinitionsButton } from '../../../shared/dashboards';
import { colors } from '../../../shared/theme/theme';
import { FAULT_TYPE_LABELS } from '../../../shared/utils/idlerLabels';
import { formatNumber } from '../../../shared/utils/text';
import type { HealthCardProps } from './types';

export function FaultTypesCard({ health, links }: HealthCardProps) {
  return (
    <Card
      title="Fault types"
      description="Logged in this period"
      action={<DefinitionsButton terms={['Fault types']} />}
      isFlush
    >
      {health.faultTypes.length > 0 ? (
        <BarList
          bars={health.faultTypes.map(({ type, faultCount }) => ({
            label: FAULT_TYPE_LABELS[type],
            segments: [{ size: faultCount, color: colors.primary }],
            value: formatNumber(faultCount),
            link: links.buildFaultsLink({ type }),
          }))}
        />
      ) : (
        <CardMessage icon={mdiWrenchOutline}>No fault was logged in this period.</CardMessage>
      )}
    </Card>
  );
}
