import { mdiDomain } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import type { Site } from '../../../shared/api/types';
import {
  AddButton,
  ArchivableActions,
  ArchivePill,
  buildActionsColumn,
  Card,
  type Column,
  DataTable,
  IconTile,
  Page,
  TitleCell,
  useLocalTable,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { accountQuery } from '../../../shared/services/accountApi';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { SiteDialog } from '../components/SiteDialog';
import { archiveSite, restoreSite } from '../siteApi';
import { getTimezoneCity } from '../timezones';

const SORT_VALUES = {
  name: (site: Site) => site.name,
  timezone: (site: Site) => getTimezoneCity(site.timezone),
  status: (site: Site) => site.archivedAt ?? '',
};

const COLUMNS: Column<Site, keyof typeof SORT_VALUES>[] = [
  {
    label: 'Site',
    sortKey: 'name',
    render: ({ name, archivedAt }) => (
      <TitleCell
        title={name}
        leading={<IconTile icon={mdiDomain} tone={archivedAt ? 'neutral' : 'ok'} size={36} />}
      />
    ),
  },
  { label: 'Timezone', sortKey: 'timezone', render: SORT_VALUES.timezone },
  { label: 'Start of records', render: (site) => formatCalendarDate(site.observationStartDate) },
  { label: 'Status', sortKey: 'status', render: (site) => <ArchivePill {...site} /> },
];

export function SitesPage() {
  const query = useQuery({ ...accountQuery, select: ({ sites }) => sites });
  const source = useLocalTable({ query, sortValues: SORT_VALUES });
  const dialog = useDialog<Site>();
  const addButton = <AddButton label="New site" onClick={() => dialog.open()} />;
  const actionsColumn = buildActionsColumn((site: Site) => (
    <ArchivableActions
      name={site.name}
      isArchived={Boolean(site.archivedAt)}
      warning="Phones stop listing this site."
      archive={() => archiveSite(site.id)}
      restore={() => restoreSite(site.id)}
      onEdit={() => dialog.open(site)}
    />
  ));
  return (
    <Page
      title="Sites"
      description="The mines, quarries and ports that you manage."
      actions={addButton}
      isSiteIndependent
    >
      <Card isFlush>
        <DataTable
          label="Sites"
          source={source}
          columns={[...COLUMNS, actionsColumn]}
          getRowId={(site) => site.id}
          empty={{
            icon: mdiDomain,
            title: 'No sites yet',
            message: 'A site holds its own conveyors, templates, people and history.',
            action: addButton,
          }}
        />
      </Card>
      {dialog.isOpen && <SiteDialog site={dialog.subject} onClose={dialog.close} />}
    </Page>
  );
}
