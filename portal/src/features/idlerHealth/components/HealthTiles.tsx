import { StatTiles } from '../../../shared/components';
import { formatShare, useRowsLink } from '../../../shared/dashboards';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import type { HighRateStations } from '../healthApi';
import type { HealthCardProps } from './types';

export function HealthTiles(props: HealthCardProps & { stations: HighRateStations }) {
  const { health, stations, links } = props;
  const { openLink } = useRowsLink();
  const { share, earlyCount, datedCount, replacementCount } = health.earlyFailures.overall;
  const reasonWithoutShare = replacementCount > 0 ? 'install dates unknown' : 'no replacements';
  return (
    <StatTiles
      stats={[
        {
          label: 'Rollers in service',
          value: health.rollerCount,
          caption: `on ${formatCount(health.heatStrips.length, 'conveyor')}`,
          onClick: () => openLink(links.registerLink),
        },
        {
          label: 'Open faults',
          value: health.openFaults.total,
          caption: `${formatNumber(health.openFaults.critical)} critical`,
          onClick: () => openLink(links.buildFaultsLink({ status: 'open', from: '' })),
        },
        {
          label: 'Early failures',
          value: share === null ? undefined : formatShare(share),
          caption:
            share === null
              ? reasonWithoutShare
              : `${formatNumber(earlyCount)} of ${formatCount(datedCount, 'replacement')}`,
          onClick: () => openLink(links.buildReplacementsLink({ outcome: 'early_failure' })),
        },
        {
          label: 'High rate of change',
          value: stations.hasReplacements ? formatCount(stations.totalCount, 'station') : undefined,
          caption: stations.hasReplacements
            ? `${stations.threshold} or more changes in ${stations.windowDays} days`
            : `no replacements in ${stations.windowDays} days`,
          onClick: () => openLink(links.stationsLink),
        },
      ]}
    />
  );
}
