import { mdiBellCheckOutline, mdiBellOffOutline, mdiRecordCircleOutline } from '@mdi/js';

import { OUTCOMES, type Stat, StatTiles } from '../../../shared/components';
import { useRowsLink } from '../../../shared/dashboards';
import { formatNumber } from '../../../shared/utils/text';
import type { Overview } from '../overviewApi';
import { UNDELIVERED_ALERTS_ID } from './UndeliveredAlertsCard';

export function OverviewTiles({ openEvents, undeliveredAlertCount, openFaults }: Overview) {
  const { buildLink, openLink } = useRowsLink();
  const eventStats = (['critical', 'corrective'] as const).map((priority): Stat => ({
    label: `${OUTCOMES[priority].label} events`,
    value: openEvents[priority],
    caption: 'open or acknowledged',
    icon: OUTCOMES[priority].icon,
    tone: openEvents[priority] > 0 ? priority : 'neutral',
    onClick: () => openLink(buildLink('/events', { priority })),
  }));
  const hasUndeliveredAlerts = undeliveredAlertCount > 0;
  return (
    <StatTiles
      stats={[
        ...eventStats,
        {
          label: 'Undelivered alerts',
          value: undeliveredAlertCount,
          caption: 'on open critical events',
          icon: hasUndeliveredAlerts ? mdiBellOffOutline : mdiBellCheckOutline,
          tone: hasUndeliveredAlerts ? 'critical' : 'ok',
          onClick: () => document.getElementById(UNDELIVERED_ALERTS_ID)?.focus(),
        },
        {
          label: 'Open faults',
          value: openFaults?.total,
          caption: openFaults
            ? `${formatNumber(openFaults.critical)} critical`
            : 'no idlers mapped',
          icon: mdiRecordCircleOutline,
          tone: 'info',
          onClick: () => openLink(buildLink('/overview/faults', { status: 'open' })),
        },
      ]}
    />
  );
}
