import { mdiViewDashboardOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';

import { Card, EmptyState, LivePill, Page } from '../../../shared/components';
import { CardGrid, DashboardState } from '../../../shared/dashboards';
import { useSite } from '../../../shared/session/workspace';
import { ScheduleCard } from '../../schedules';
import { ConveyorFaultsCard } from '../components/ConveyorFaultsCard';
import { EventAgesCard } from '../components/EventAgesCard';
import { OverviewTiles } from '../components/OverviewTiles';
import { RecentInspectionsCard } from '../components/RecentInspectionsCard';
import { UndeliveredAlertsCard } from '../components/UndeliveredAlertsCard';
import { getOverviewQuery } from '../overviewApi';

export function OverviewPage() {
  const query = useQuery(getOverviewQuery(useSite().id));
  return (
    <Page title="Overview" badges={<LivePill />}>
      <DashboardState query={query}>
        {(overview) =>
          overview.hasRecords ? (
            <>
              <OverviewTiles {...overview} />
              <ScheduleCard />
              <CardGrid>
                <EventAgesCard {...overview} />
                <ConveyorFaultsCard {...overview} />
                <RecentInspectionsCard {...overview} />
                <UndeliveredAlertsCard {...overview} />
              </CardGrid>
            </>
          ) : (
            <>
              <Card>
                <EmptyState
                  icon={mdiViewDashboardOutline}
                  tone="neutral"
                  title="No records from this site yet"
                  message="Events, alerts and faults appear here once a technician uploads the first inspection or idler log."
                />
              </Card>
              <ScheduleCard />
            </>
          )
        }
      </DashboardState>
    </Page>
  );
}
