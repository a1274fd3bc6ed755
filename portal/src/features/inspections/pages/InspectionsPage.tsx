import { mdiClipboardCheckOutline } from '@mdi/js';

import {
  Card,
  ConveyorFilter,
  DataTable,
  DownloadButton,
  LivePill,
  MenuFilter,
  Page,
  PeriodFilter,
  SearchFilterBar,
  useServerTable,
} from '../../../shared/components';
import {
  createEnumParser,
  omitEmptyFilters,
  parseDate,
  parseId,
  parseText,
  useUrlFilters,
} from '../../../shared/hooks/useUrlFilters';
import { useSite } from '../../../shared/session/workspace';
import { INSPECTION_COLUMNS } from '../components/inspectionColumns';
import { exportInspections, listInspections } from '../inspectionApi';

const FILTERS = {
  search: parseText,
  outcome: createEnumParser(['', 'critical', 'corrective', 'ok']),
  conveyorId: parseId,
  from: parseDate,
  to: parseDate,
};

export function InspectionsPage() {
  const site = useSite();
  const urlFilters = useUrlFilters(FILTERS);
  const { filters, setFilters, isFiltered, resetFilters } = urlFilters;
  const parameters = omitEmptyFilters(filters);
  const source = useServerTable({
    queryKey: ['inspections', site.id, parameters],
    sortKeys: ['received', 'template', 'conveyor', 'technician', 'findings'],
    defaultDirection: 'desc',
    fetchPage: (request) => listInspections(site.id, { ...parameters, ...request }),
  });
  const exportParameters = { ...parameters, sort: source.sort, direction: source.direction };

  return (
    <Page
      title="Inspections"
      badges={<LivePill />}
      actions={<DownloadButton download={() => exportInspections(site.id, exportParameters)} />}
    >
      <Card isFlush>
        <SearchFilterBar label="Search inspections" urlFilters={urlFilters}>
          <MenuFilter
            name="Result"
            value={filters.outcome}
            onChange={(outcome) => setFilters({ outcome })}
            options={[
              { value: '', label: 'Any result' },
              { value: 'critical', label: 'Critical findings' },
              { value: 'corrective', label: 'Corrective findings' },
              { value: 'ok', label: 'No findings' },
            ]}
          />
          <ConveyorFilter
            value={filters.conveyorId}
            onChange={(conveyorId) => setFilters({ conveyorId })}
          />
          <PeriodFilter value={filters} onChange={setFilters} />
        </SearchFilterBar>
        <DataTable
          label="Inspections"
          source={source}
          columns={INSPECTION_COLUMNS}
          getRowId={(inspection) => inspection.id}
          onResetFilters={isFiltered ? resetFilters : undefined}
          empty={{
            icon: mdiClipboardCheckOutline,
            title: 'No inspections yet',
            message: 'An inspection appears here the moment a technician’s phone uploads it.',
          }}
        />
      </Card>
    </Page>
  );
}
