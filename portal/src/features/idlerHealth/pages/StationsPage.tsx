import { DataTable, useServerTable } from '../../../shared/components';
import { NO_ROWS, RowsPage } from '../../../shared/dashboards';
import { omitEmptyFilters, parseId, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { useSite } from '../../../shared/session/workspace';
import { idlerHealthSection } from '..';
import { useStationColumns } from '../components/useStationColumns';
import { type HighRateStations, listHighRateStations } from '../healthApi';

export function StationsPage() {
  const site = useSite();
  const { filters } = useUrlFilters({ conveyorId: parseId });
  const source = useServerTable({
    queryKey: ['highRateStations', site.id, filters],
    sortKeys: ['changes'],
    defaultDirection: 'desc',
    fetchPage: ({ cursor, limit }) =>
      listHighRateStations(site.id, { ...omitEmptyFilters(filters), cursor, limit }),
  });
  const firstDay = (source.query.data as HighRateStations | undefined)?.firstDay;
  return (
    <RowsPage
      title="High rate of change"
      term="High rate of change"
      parent={idlerHealthSection}
      scope={{ ...filters, from: firstDay }}
      details={[`${site.highRateThreshold} or more changes`]}
    >
      <DataTable
        label="Stations"
        source={source}
        columns={useStationColumns(firstDay ?? '', site.highRateThreshold)}
        getRowId={(row) => row.stationId}
        empty={NO_ROWS}
      />
    </RowsPage>
  );
}
