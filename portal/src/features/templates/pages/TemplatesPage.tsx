import { Button } from '@mantine/core';
import { mdiFileDocumentEditOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import {
  ActionMenu,
  AddButton,
  buildActionsColumn,
  Card,
  ConveyorFilter,
  DataTable,
  Page,
  SearchFilterBar,
  useLocalTable,
} from '../../../shared/components';
import { useDialog } from '../../../shared/hooks/useDialog';
import { parseId, parseText, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { getConveyorsQuery } from '../../../shared/services/conveyorApi';
import { useSite } from '../../../shared/session/workspace';
import { matchesSearch } from '../../../shared/utils/text';
import { CopyTemplateDialog } from '../components/CopyTemplateDialog';
import { NewTemplateDialog } from '../components/NewTemplateDialog';
import { TEMPLATE_COLUMNS, TEMPLATE_SORT_VALUES } from '../components/templateColumns';
import { useTemplateActions } from '../hooks/useTemplateActions';
import { getTemplatesQuery, type TemplateSummary } from '../templateApi';

const FILTERS = { search: parseText, conveyorId: parseId };

function RowActions({ template, onCopy }: { template: TemplateSummary; onCopy: () => void }) {
  const subject = `${template.name} on ${template.conveyorCode}`;
  return <ActionMenu subject={subject} actions={useTemplateActions(template, onCopy)} />;
}

export function TemplatesPage() {
  const site = useSite();
  const urlFilters = useUrlFilters(FILTERS);
  const { filters, setFilters, isFiltered, resetFilters } = urlFilters;
  const source = useLocalTable({
    query: useQuery(getTemplatesQuery(site.id)),
    sortValues: TEMPLATE_SORT_VALUES,
    isIncluded: ({ name, conveyorId, conveyorCode, conveyorName }) =>
      (!filters.conveyorId || conveyorId === filters.conveyorId) &&
      matchesSearch(filters.search, [name, conveyorCode, conveyorName]),
  });
  const conveyorsQuery = useQuery(getConveyorsQuery(site.id));
  const conveyors = conveyorsQuery.data?.filter((item) => !item.archivedAt);
  const newDialog = useDialog();
  const copyDialog = useDialog<TemplateSummary>();
  const addButton =
    conveyors?.length === 0 ? (
      <Button component={Link} to="/conveyors">
        Add a conveyor first
      </Button>
    ) : (
      <AddButton label="New template" onClick={() => newDialog.open()} />
    );
  const actionsColumn = buildActionsColumn((template: TemplateSummary) => (
    <RowActions template={template} onCopy={() => copyDialog.open(template)} />
  ));

  return (
    <Page
      title="Templates"
      description="The questions that technicians answer at each conveyor."
      actions={addButton}
    >
      <Card isFlush>
        <SearchFilterBar label="Search templates" urlFilters={urlFilters}>
          <ConveyorFilter
            value={filters.conveyorId}
            onChange={(conveyorId) => setFilters({ conveyorId })}
          />
        </SearchFilterBar>
        <DataTable
          label="Templates"
          source={source}
          columns={[...TEMPLATE_COLUMNS, actionsColumn]}
          getRowId={(template) => template.id}
          onResetFilters={isFiltered ? resetFilters : undefined}
          empty={{
            icon: mdiFileDocumentEditOutline,
            title: 'No templates yet',
            message: 'Start from the ready-made conveyor checklist, or write your own questions.',
            action: addButton,
          }}
        />
      </Card>
      {newDialog.isOpen && !conveyorsQuery.isPending && (
        <NewTemplateDialog conveyors={conveyors ?? []} onClose={newDialog.close} />
      )}
      {copyDialog.subject && (
        <CopyTemplateDialog template={copyDialog.subject} onClose={copyDialog.close} />
      )}
    </Page>
  );
}
