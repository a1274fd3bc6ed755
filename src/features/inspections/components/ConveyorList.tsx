import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BundleLoadState } from '../../../shared/components/BundleLoadState';
import { EmptyState } from '../../../shared/components/EmptyState';
import { RefreshFailedNotice } from '../../../shared/components/notices';
import { TabList } from '../../../shared/components/TabList';
import { useCheckAgainAction } from '../../../shared/hooks/useCheckAgainAction';
import { useBundleError } from '../../../shared/hooks/useSyncState';
import { useSession } from '../../../shared/session/contexts';
import { useConveyorGroups } from '../hooks/useConveyorGroups';
import { useOpenTemplate } from '../hooks/useOpenTemplate';
import { ConveyorCard } from './ConveyorCard';

export function ConveyorList({ siteId, header }: { siteId: string; header: ReactNode }) {
  const { t } = useTranslation();
  const { inspectionStatusSync } = useSession();
  const query = useConveyorGroups(siteId);
  const groups = query.data;
  const bundleError = useBundleError(siteId);
  const statusRefresh = useStore(inspectionStatusSync.statuses, (statuses) => statuses[siteId]);
  const statusError = statusRefresh?.phase === 'failed' ? statusRefresh.error : null;
  const checkAgain = useCheckAgainAction();
  const openRow = useOpenTemplate();

  return (
    <TabList
      items={groups ?? []}
      keyExtractor={(group) => group.conveyor.id}
      renderItem={(group) => (
        <ConveyorCard group={group} onOpen={(row) => openRow.run(group.conveyor, row)} />
      )}
      header={
        <>
          {header}
          {groups && (
            <RefreshFailedNotice error={bundleError ?? statusError} onRetry={checkAgain.onPress} />
          )}
        </>
      }
      placeholder={
        groups ? (
          <EmptyState
            icon="clipboard-text-outline"
            title={t('inspections.emptyTitle')}
            message={t('inspections.emptyMessage')}
            action={checkAgain}
          />
        ) : (
          <BundleLoadState siteId={siteId} query={query} />
        )
      }
    />
  );
}
