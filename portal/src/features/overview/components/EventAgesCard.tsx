import { mdiCheckAll } from '@mdi/js';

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
import { formatNumber } from '../../../shared/utils/text';
import type { Overview } from '../overviewApi';

const COLORS = { Critical: tones.critical.graphic, Corrective: tones.corrective.graphic };

function describeAge({ minAgeDays, maxAgeDays }: Schemas['EventAgeBand']): string {
  if (maxAgeDays === null) return `Over ${minAgeDays - 1} days`;
  return maxAgeDays === 0 ? 'Today' : `${minAgeDays} to ${maxAgeDays} days`;
}

export function EventAgesCard({ openEvents, eventAgeBands }: Overview) {
  const { buildLink } = useRowsLink();
  const hasEvents = openEvents.critical + openEvents.corrective > 0;
  return (
    <Card
      title="Open events by age"
      description={hasEvents && <Legend colors={COLORS} />}
      action={<DefinitionsButton terms={['Open events']} />}
      isFlush
    >
      {hasEvents ? (
        <BarList
          bars={eventAgeBands.map((band) => ({
            label: describeAge(band),
            segments: [
              { size: band.critical, color: COLORS.Critical },
              { size: band.corrective, color: COLORS.Corrective },
            ],
            value: formatNumber(band.critical + band.corrective),
            caption: band.critical > 0 ? `${formatNumber(band.critical)} critical` : undefined,
            link: buildLink('/events', { from: band.firstDay ?? '', to: band.lastDay ?? '' }),
          }))}
        />
      ) : (
        <CardMessage icon={mdiCheckAll} tone="ok">
          No event is waiting for a planner.
        </CardMessage>
      )}
    </Card>
  );
}
