import { mdiRecordCircleOutline } from '@mdi/js';

import type { Schemas } from '../../../shared/api/types';
import { Card } from '../../../shared/components';
import {
  BarList,
  CardMessage,
  DefinitionsButton,
  Legend,
  useRowsLink,
} from '../../../shared/dashboards';
import { tones } from '../../../shared/theme/theme';
import { formatNumber, getDistinctConveyorName } from '../../../shared/utils/text';
import type { Overview } from '../overviewApi';

const COLORS = {
  Critical: tones.critical.graphic,
  'Needs repair': tones.corrective.graphic,
  Minor: tones.info.graphic,
};

function describeCounts(counts: Schemas['FaultCounts'] | null) {
  if (!counts) return { segments: [], value: '–', caption: 'not mapped' };
  return {
    segments: [
      { size: counts.critical, color: COLORS.Critical },
      { size: counts.needsRepair, color: COLORS['Needs repair'] },
      { size: counts.minor, color: COLORS.Minor },
    ],
    value: formatNumber(counts.total),
    caption: counts.critical > 0 ? `${formatNumber(counts.critical)} critical` : undefined,
  };
}

export function ConveyorFaultsCard({ openFaults, conveyors }: Overview) {
  const { buildLink } = useRowsLink();
  return (
    <Card
      title="Open faults by conveyor"
      description={openFaults && <Legend colors={COLORS} />}
      action={<DefinitionsButton terms={['Open faults']} />}
      isFlush
    >
      {openFaults ? (
        <BarList
          bars={conveyors.map(({ conveyorId, ...conveyor }) => ({
            label: conveyor.conveyorCode,
            description: getDistinctConveyorName(conveyor.conveyorCode, conveyor.conveyorName),
            link: buildLink('/overview/faults', { status: 'open', conveyorId }),
            ...describeCounts(conveyor.openFaults),
          }))}
        />
      ) : (
        <CardMessage icon={mdiRecordCircleOutline}>
          Roller faults can be logged once the idler register is imported.
        </CardMessage>
      )}
    </Card>
  );
}
