import { mdiRecordCircleOutline } from '@mdi/js';

import {
  buildActionsColumn,
  Card,
  DataTable,
  Page,
  useServerTable,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { omitEmptyFilters, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { useIsAdmin, useSite } from '../../../shared/session/workspace';
import { ConflictList } from '../components/rollers/ConflictList';
import { AddMenu, ExportMenu, ImportButton } from '../components/stations/RegisterActions';
import { RegisterTiles } from '../components/stations/RegisterTiles';
import { EditStationDialog, StationActions } from '../components/stations/StationActions';
import { STATION_COLUMNS } from '../components/stations/stationColumns';
import { STATION_FILTERS, StationFilterBar } from '../components/stations/StationFilterBar';
import { listStations, type Station } from '../stationApi';

export function RegisterPage() {
  const site = useSite();
  const isAdmin = useIsAdmin();
  const { filters, isFiltered, resetFilters } = useUrlFilters(STATION_FILTERS);
  const source = useServerTable({
    queryKey: ['stations', site.id, filters],
    sortKeys: ['chainage', 'code'],
    defaultDirection: 'asc',
    fetchPage: (request) => listStations(site.id, { ...omitEmptyFilters(filters), ...request }),
  });
  const dialog = useDialog<Station>();
  const actionsColumn = buildActionsColumn((station: Station) => (
    <StationActions station={station} onEdit={() => dialog.open(station)} />
  ));
  return (
    <Page
      title="Idler register"
      actions={
        <>
          <ExportMenu conveyorId={filters.conveyorId} />
          {isAdmin && <AddMenu conveyorId={filters.conveyorId} />}
          {isAdmin && <ImportButton label="Import" />}
        </>
      }
    >
      <RegisterTiles />
      <ConflictList />
      <Card isFlush>
        <StationFilterBar />
        <DataTable
          label="Stations"
          source={source}
          columns={isAdmin ? [...STATION_COLUMNS, actionsColumn] : STATION_COLUMNS}
          getRowId={(station) => station.id}
          onResetFilters={isFiltered ? resetFilters : undefined}
          empty={{
            icon: mdiRecordCircleOutline,
            title: 'No idlers mapped yet',
            message: isAdmin
              ? 'Import the spreadsheet that you already have, or add a range of evenly spaced stations.'
              : 'Ask your site administrator to import the idler register.',
            action: isAdmin && <ImportButton label="Import a spreadsheet" />,
          }}
        />
      </Card>
      {dialog.subject && <EditStationDialog station={dialog.subject} onClose={dialog.close} />}
    </Page>
  );
}
