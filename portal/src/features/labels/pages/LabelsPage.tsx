import { Select } from '@mantine/core';
import { mdiQrcode } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import type { Conveyor } from '../../../shared/api/types';
import { Card, EmptyState, Page, QueryState } from '../../../shared/components';
import { parseId, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { getConveyorsQuery } from '../../../shared/services/conveyorApi';
import { useSite } from '../../../shared/session/workspace';
import { buildConveyorOption } from '../../../shared/utils/conveyorOption';
import { LabelForm } from '../components/LabelForm';

export function LabelsPage() {
  const query = useQuery(getConveyorsQuery(useSite().id));
  return (
    <Page
      title="QR labels"
      description="Scanning a label opens its station or conveyor in the app."
    >
      <QueryState query={query} isPage>
        {(conveyors) => <LabelsContent conveyors={conveyors.filter((item) => !item.archivedAt)} />}
      </QueryState>
    </Page>
  );
}

function LabelsContent({ conveyors }: { conveyors: Conveyor[] }) {
  const { filters, setFilters } = useUrlFilters({ conveyorId: parseId });
  const conveyor = conveyors.find(({ id }) => id === filters.conveyorId) ?? conveyors[0];
  if (!conveyor) {
    return (
      <Card isFlush>
        <EmptyState
          icon={mdiQrcode}
          title="Nothing to label yet"
          message="Labels can be printed once an administrator has added a conveyor to this site."
        />
      </Card>
    );
  }
  const conveyorField = (
    <Select
      label="Conveyor"
      data={conveyors.map(buildConveyorOption)}
      searchable
      value={conveyor.id}
      onChange={(conveyorId) => setFilters({ conveyorId: conveyorId ?? '' })}
    />
  );
  return <LabelForm conveyor={conveyor} conveyorField={conveyorField} />;
}
