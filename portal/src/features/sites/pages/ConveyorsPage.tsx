import { Anchor, Group } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import type { Conveyor } from '../../../shared/api/types';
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
  SearchFilterBar,
  TitleCell,
  useLocalTable,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { parseText, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { getConveyorsQuery } from '../../../shared/services/conveyorApi';
import { useSite } from '../../../shared/session/workspace';
import { conveyorIcon } from '../../../shared/theme/icons';
import { getDistinctConveyorName, matchesSearch } from '../../../shared/utils/text';
import { ConveyorDialog } from '../components/ConveyorDialog';
import { archiveConveyor, restoreConveyor } from '../siteApi';

const RELATED_LISTS = {
  Templates: '/templates',
  Inspections: '/inspections',
  Events: '/events',
  Labels: '/labels',
};

const SORT_VALUES = {
  code: (conveyor: Conveyor) => conveyor.code,
  status: (conveyor: Conveyor) => conveyor.archivedAt ?? '',
};

const COLUMNS: Column<Conveyor, keyof typeof SORT_VALUES>[] = [
  {
    label: 'Conveyor',
    sortKey: 'code',
    render: ({ code, name, archivedAt }) => (
      <TitleCell
        title={code}
        subtitle={getDistinctConveyorName(code, name)}
        leading={<IconTile icon={conveyorIcon} tone={archivedAt ? 'neutral' : 'ok'} size={36} />}
      />
    ),
  },
  {
    label: 'Go to',
    render: ({ id }) => (
      <Group gap="4px 20px">
        {Object.entries(RELATED_LISTS).map(([label, path]) => (
          <Anchor key={path} component={Link} to={`${path}?conveyorId=${id}`} inherit fw={600}>
            {label}
          </Anchor>
        ))}
      </Group>
    ),
  },
  { label: 'Status', sortKey: 'status', render: (conveyor) => <ArchivePill {...conveyor} /> },
];

export function ConveyorsPage() {
  const urlFilters = useUrlFilters({ search: parseText });
  const { filters, isFiltered, resetFilters } = urlFilters;
  const source = useLocalTable({
    query: useQuery(getConveyorsQuery(useSite().id)),
    sortValues: SORT_VALUES,
    isIncluded: ({ code, name }) => matchesSearch(filters.search, [code, name]),
  });
  const dialog = useDialog<Conveyor>();
  const addButton = <AddButton label="Add conveyor" onClick={() => dialog.open()} />;
  const actionsColumn = buildActionsColumn((conveyor: Conveyor) => (
    <ArchivableActions
      name={conveyor.code}
      isArchived={Boolean(conveyor.archivedAt)}
      warning="Phones stop listing this conveyor, its templates and its idlers."
      archive={() => archiveConveyor(conveyor.id)}
      restore={() => restoreConveyor(conveyor.id)}
      onEdit={() => dialog.open(conveyor)}
    />
  ));
  return (
    <Page title="Conveyors" description="The belts that this site inspects." actions={addButton}>
      <Card isFlush>
        <SearchFilterBar label="Search conveyors" urlFilters={urlFilters} />
        <DataTable
          label="Conveyors"
          source={source}
          columns={[...COLUMNS, actionsColumn]}
          getRowId={(conveyor) => conveyor.id}
          onResetFilters={isFiltered ? resetFilters : undefined}
          empty={{
            icon: conveyorIcon,
            title: 'No conveyors yet',
            message:
              'Add each conveyor by the code on its sign. Templates and idlers belong to it.',
            action: addButton,
          }}
        />
      </Card>
      {dialog.isOpen && <ConveyorDialog conveyor={dialog.subject} onClose={dialog.close} />}
    </Page>
  );
}
