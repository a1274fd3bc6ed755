import { useTranslation } from 'react-i18next';

import type { Site } from '../../../shared/api/types';
import { BundleLoadState } from '../../../shared/components/BundleLoadState';
import { EmptyState } from '../../../shared/components/EmptyState';
import { RefreshFailedNotice } from '../../../shared/components/notices';
import { TabList } from '../../../shared/components/TabList';
import { useCheckAgainAction } from '../../../shared/hooks/useCheckAgainAction';
import { useLogDrafts } from '../../../shared/hooks/useLogDrafts';
import { useBundleError } from '../../../shared/hooks/useSyncState';
import { useCurrentUser } from '../../../shared/session/contexts';
import { useSettingsStore } from '../../../store/useSettingsStore';
import { DraftList } from '../components/DraftList';
import { StationList } from '../components/StationList';
import { useConveyorSummaries } from '../hooks/useStations';

export function IdlersScreen({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { siteIds } = useCurrentUser();
  const query = useConveyorSummaries(site.id);
  const conveyors = query.data;
  const selectedId = useSettingsStore((state) => state.selectedConveyorId);
  const bundleError = useBundleError(site.id);
  const checkAgain = useCheckAgainAction();
  // A draft from a site that the user has lost has no list of its own, so every list shows it.
  const drafts = useLogDrafts().filter(
    ({ siteId }) => siteId === site.id || !siteIds.includes(siteId),
  );
  const notices = (
    <>
      {conveyors && <RefreshFailedNotice error={bundleError} onRetry={checkAgain.onPress} />}
      <DraftList drafts={drafts} />
    </>
  );

  const firstMapped = conveyors?.find(({ stationCount }) => stationCount > 0);
  if (conveyors && firstMapped) {
    const conveyor = conveyors.find(({ id }) => id === selectedId) ?? firstMapped;
    return (
      <StationList key={conveyor.id} conveyor={conveyor} conveyors={conveyors} notices={notices} />
    );
  }

  return (
    <TabList
      items={[]}
      renderItem={() => <></>}
      header={notices}
      placeholder={
        conveyors ? (
          <EmptyState
            icon="circle-double"
            title={t('idlers.list.emptyTitle')}
            message={t('idlers.list.emptyMessage')}
            action={checkAgain}
          />
        ) : (
          <BundleLoadState siteId={site.id} query={query} />
        )
      }
    />
  );
}
