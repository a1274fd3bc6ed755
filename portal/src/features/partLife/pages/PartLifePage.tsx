import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';

import { Page } from '../../../shared/components';
import {
  DashboardState,
  DefinitionsButton,
  EmptyRegister,
  getPartLivesQuery,
} from '../../../shared/dashboards';
import { parseText, useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { useIsAdmin, useSite } from '../../../shared/session/workspace';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { ObservationStartDialog } from '../components/ObservationStartDialog';
import { PartDetail } from '../components/PartDetail';
import { PartsCard } from '../components/PartsCard';

export function PartLifePage() {
  const site = useSite();
  const isAdmin = useIsAdmin();
  const { filters } = useUrlFilters({ part: parseText });
  const query = useQuery(getPartLivesQuery(site.id));
  const [isEditingStart, startDialog] = useDisclosure();
  return (
    <Page
      title="Part life"
      badges={<DefinitionsButton terms={['Survival', 'Failures', 'Preventive replacements']} />}
      description={`From the replacements logged since ${formatCalendarDate(site.observationStartDate)}, and the rollers still running.`}
      actions={
        isAdmin && (
          <Button variant="default" onClick={startDialog.open}>
            Change start of records
          </Button>
        )
      }
    >
      <DashboardState query={query}>
        {(lives) => {
          const part =
            lives.items.find(({ partNumber }) => partNumber === filters.part) ?? lives.items[0];
          if (!part) return <EmptyRegister />;
          return (
            <>
              <PartDetail part={part} lives={lives} />
              <PartsCard selectedPart={part} forecastDays={lives.forecastDays} />
            </>
          );
        }}
      </DashboardState>
      {isEditingStart && <ObservationStartDialog onClose={startDialog.close} />}
    </Page>
  );
}
