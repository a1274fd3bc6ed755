import { Button } from '@mantine/core';
import { mdiCheckAll } from '@mdi/js';
import { useState } from 'react';

import type { SiteEvent } from '../../../shared/api/types';
import {
  Card,
  DataTable,
  DownloadButton,
  LivePill,
  Page,
  SelectionBar,
  useServerTable,
} from '../../../shared/components';
import { useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { useSite } from '../../../shared/session/workspace';
import { CloseEventsDialog } from '../components/CloseEventsDialog';
import { EVENT_COLUMNS } from '../components/eventColumns';
import { EventCountTiles } from '../components/EventCountTiles';
import { EventFilterBar } from '../components/EventFilterBar';
import { exportEvents, listEvents } from '../eventApi';
import { buildListParameters, EVENT_FILTERS } from '../eventFilters';

const isClosable = (event: SiteEvent) => event.status !== 'closed';

export function EventsPage() {
  const site = useSite();
  const { filters, defaults, setFilters, isFiltered, resetFilters } = useUrlFilters(EVENT_FILTERS);
  const parameters = buildListParameters(filters);
  const source = useServerTable({
    queryKey: ['events', site.id, parameters],
    sortKeys: ['raised', 'title', 'conveyor', 'priority', 'status'],
    defaultDirection: 'desc',
    fetchPage: (request) => listEvents(site.id, { ...parameters, ...request }),
  });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [closingEvents, setClosingEvents] = useState<SiteEvent[] | null>(null);
  // Only what is on screen can be closed, whatever was ticked under other filters.
  const selectedEvents = source.rows.filter(
    (event) => selectedIds.includes(event.id) && isClosable(event),
  );
  const { sort, direction } = source;

  return (
    <Page
      title="Events"
      badges={<LivePill />}
      actions={
        <DownloadButton
          download={() => exportEvents(site.id, { ...parameters, sort, direction })}
        />
      }
    >
      <EventCountTiles onOpen={(changes) => setFilters({ ...defaults, ...changes })} />
      <Card isFlush>
        <EventFilterBar />
        <DataTable
          label="Events"
          source={source}
          columns={EVENT_COLUMNS}
          getRowId={(event) => event.id}
          onResetFilters={isFiltered ? resetFilters : undefined}
          selection={{
            selectedIds: selectedEvents.map(({ id }) => id),
            onChange: setSelectedIds,
            isSelectable: isClosable,
            getLabel: (event) => event.title,
          }}
          empty={{
            icon: mdiCheckAll,
            title: 'Nothing needs attention',
            message: 'Corrective and critical findings appear here as soon as they are uploaded.',
          }}
        />
      </Card>
      <SelectionBar selectedCount={selectedEvents.length} onClear={() => setSelectedIds([])}>
        <Button onClick={() => setClosingEvents(selectedEvents)}>Close with note</Button>
      </SelectionBar>
      {closingEvents && (
        <CloseEventsDialog events={closingEvents} onClose={() => setClosingEvents(null)} />
      )}
    </Page>
  );
}
