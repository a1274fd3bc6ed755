import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { DownloadButton, Page, SelectMenu } from '../../../shared/components';
import {
  CardGrid,
  DashboardState,
  DefinitionsButton,
  EmptyRegister,
  exportReplacementRows,
} from '../../../shared/dashboards';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import {
  createEnumParser,
  omitEmptyFilters,
  parseId,
  useUrlFilters,
} from '../../../shared/hooks/useUrlFilters';
import { getConveyorsQuery } from '../../../shared/services/conveyorApi';
import { useSite } from '../../../shared/session/workspace';
import { EarlyFailuresByMonthCard } from '../components/EarlyFailuresByMonthCard';
import { EarlyFailuresByPartCard } from '../components/EarlyFailuresByPartCard';
import { FaultTypesCard } from '../components/FaultTypesCard';
import { HealthTiles } from '../components/HealthTiles';
import { HeatStripsCard } from '../components/HeatStripsCard';
import { HighRateCard } from '../components/HighRateCard';
import { SurvivalByPartCard } from '../components/SurvivalByPartCard';
import { getIdlerHealthQuery } from '../healthApi';
import { useHealthLinks } from '../useHealthLinks';

const FILTERS = {
  conveyorId: parseId,
  days: createEnumParser(['365', '30', '90', '182', '730', 'all']),
};

const PERIODS = [
  { value: '30', label: 'Last 30 days' },
  { value: '90', label: 'Last 90 days' },
  { value: '182', label: 'Last 6 months' },
  { value: '365', label: 'Last 12 months' },
  { value: '730', label: 'Last 2 years' },
  { value: 'all', label: 'All time' },
] as const;

export function IdlerHealthPage() {
  const site = useSite();
  const { getPastDate } = useSiteDates();
  const { filters, setFilters } = useUrlFilters(FILTERS);
  const scope = {
    conveyorId: filters.conveyorId,
    from: filters.days === 'all' ? '' : getPastDate(Number(filters.days) - 1),
  };
  const query = useQuery({
    ...getIdlerHealthQuery(site.id, scope),
    placeholderData: keepPreviousData,
  });
  const { data: conveyors = [] } = useQuery(getConveyorsQuery(site.id));
  const conveyorOptions = conveyors
    .filter(({ archivedAt }) => !archivedAt)
    .map(({ id, code }) => ({ value: id, label: code }));
  const links = useHealthLinks(scope);

  return (
    <Page
      title="Idler health"
      badges={
        <DefinitionsButton
          terms={['Rollers in service', 'Open faults', 'Early failures', 'High rate of change']}
        />
      }
      actions={
        <>
          <SelectMenu
            name="Conveyor"
            value={filters.conveyorId}
            options={[{ value: '', label: 'All conveyors' }, ...conveyorOptions]}
            onChange={(conveyorId) => setFilters({ conveyorId })}
          />
          <SelectMenu
            name="Period"
            value={filters.days}
            options={[...PERIODS]}
            onChange={(days) => setFilters({ days })}
          />
          <DownloadButton
            disabled={!query.data?.health.earlyFailures.overall.replacementCount}
            download={() => exportReplacementRows(site.id, omitEmptyFilters(scope))}
          >
            Export
          </DownloadButton>
        </>
      }
    >
      <DashboardState query={query}>
        {({ health, stations }) =>
          health.rollerCount === 0 ? (
            <EmptyRegister />
          ) : (
            <>
              <HealthTiles health={health} stations={stations} links={links} />
              <HeatStripsCard health={health} links={links} />
              <CardGrid>
                <SurvivalByPartCard />
                <HighRateCard stations={stations} links={links} />
              </CardGrid>
              <EarlyFailuresByMonthCard health={health} links={links} />
              <CardGrid>
                <EarlyFailuresByPartCard health={health} links={links} />
                <FaultTypesCard health={health} links={links} />
              </CardGrid>
            </>
          )
        }
      </DashboardState>
    </Page>
  );
}
