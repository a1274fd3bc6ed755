import { useQuery } from '@tanstack/react-query';

import { StatTiles } from '../../../../shared/components';
import { useUrlFilters } from '../../../../shared/hooks/useUrlFilters';
import { useSite } from '../../../../shared/session/workspace';
import { formatCount } from '../../../../shared/utils/text';
import { getRegisterSummaryQuery } from '../../stationApi';
import { STATION_FILTERS } from './StationFilterBar';

export function RegisterTiles() {
  const { data: summary } = useQuery(getRegisterSummaryQuery(useSite().id));
  const { defaults, setFilters } = useUrlFilters(STATION_FILTERS);
  if (summary?.rollerCount === 0) return null;
  return (
    <StatTiles
      stats={[
        {
          label: 'Stations',
          value: summary?.stationCount,
          caption: summary && `on ${formatCount(summary.conveyorCount, 'conveyor')}`,
        },
        { label: 'Rollers', value: summary?.rollerCount, caption: 'in service' },
        {
          label: 'Faulty rollers',
          value: summary?.faultyRollerCount,
          caption: 'with an open fault',
          onClick: () => setFilters({ ...defaults, state: 'faulty' }),
        },
        {
          label: 'No install date',
          value: summary?.undatedRollerCount,
          caption: 'left out of part life',
          onClick: () => setFilters({ ...defaults, state: 'undated' }),
        },
      ]}
    />
  );
}
