import { mdiCheckAll } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import { OUTCOMES, type Stat, StatTiles } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { getEventCountsQuery } from '../eventApi';
import type { EventFilters } from '../eventFilters';

export function EventCountTiles({ onOpen }: { onOpen: (filters: Partial<EventFilters>) => void }) {
  const { data: counts } = useQuery(getEventCountsQuery(useSite().id));
  const priorityStats = (['critical', 'corrective'] as const).map((priority): Stat => ({
    ...OUTCOMES[priority],
    tone: counts?.[priority] ? priority : 'neutral',
    value: counts?.[priority],
    caption: 'open or acknowledged',
    onClick: () => onOpen({ priority }),
  }));
  const closedStat: Stat = {
    label: 'Closed today',
    icon: mdiCheckAll,
    tone: 'ok',
    value: counts?.closedToday,
    caption: 'since midnight, site time',
  };
  return <StatTiles stats={[...priorityStats, closedStat]} />;
}
