import { mdiPackageVariantClosed } from '@mdi/js';

import {
  AddButton,
  ArchivableActions,
  buildActionsColumn,
  Card,
  DataTable,
  MenuFilter,
  Page,
  SearchFilterBar,
  useServerTable,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { createEnumParser, parseText, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { useSite } from '../../../shared/session/workspace';
import { archivePart, listParts, type Part, restorePart } from '../catalogueApi';
import { PART_COLUMNS } from '../components/partColumns';
import { PartDialog } from '../components/PartDialog';
import { UnknownParts } from '../components/UnknownParts';

const PART_FILTERS = { search: parseText, state: createEnumParser(['', 'archived']) };

export function CataloguePage() {
  const site = useSite();
  const urlFilters = useUrlFilters(PART_FILTERS);
  const { filters, setFilters, isFiltered, resetFilters } = urlFilters;
  const parameters = { search: filters.search, archived: filters.state === 'archived' };
  const source = useServerTable({
    queryKey: ['parts', site.id, parameters],
    sortKeys: ['partNumber', 'diameter', 'ratedLife', 'rollerCount'],
    defaultDirection: 'asc',
    fetchPage: (request) => listParts(site.id, { ...parameters, ...request }),
  });
  const dialog = useDialog<Part>();
  const addButton = <AddButton label="Add part" onClick={() => dialog.open()} />;
  const actionsColumn = buildActionsColumn((part: Part) => (
    <ArchivableActions
      name={part.partNumber}
      isArchived={Boolean(part.archivedAt)}
      warning="Phones stop suggesting this part. Rollers that have it keep it."
      archive={() => archivePart(part.id)}
      restore={() => restorePart(part.id)}
      onEdit={() => dialog.open(part)}
    />
  ));
  return (
    <Page title="Catalogue" description="The rollers that this site fits." actions={addButton}>
      <UnknownParts />
      <Card isFlush>
        <SearchFilterBar label="Search part, item or bearing" urlFilters={urlFilters}>
          <MenuFilter
            name="Status"
            value={filters.state}
            options={[
              { value: '', label: 'In use' },
              { value: 'archived', label: 'Archived' },
            ]}
            onChange={(state) => setFilters({ state })}
          />
        </SearchFilterBar>
        <DataTable
          label="Parts"
          source={source}
          columns={[...PART_COLUMNS, actionsColumn]}
          getRowId={(part) => part.id}
          onResetFilters={isFiltered ? resetFilters : undefined}
          empty={{
            icon: mdiPackageVariantClosed,
            title: 'No parts yet',
            message:
              'Importing an idler register adds its parts. You can also add them one by one.',
            action: addButton,
          }}
        />
      </Card>
      {dialog.isOpen && <PartDialog part={dialog.subject} onClose={dialog.close} />}
    </Page>
  );
}
