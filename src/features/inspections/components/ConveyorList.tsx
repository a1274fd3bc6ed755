import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conveyor } from '../../../shared/api/types';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadState } from '../../../shared/components/LoadState';
import { RefreshFailedNotice } from '../../../shared/components/notices';
import { TabList } from '../../../shared/components/TabList';
import { useAction } from '../../../shared/hooks/useAction';
import { useCheckAgainAction } from '../../../shared/hooks/useCheckAgainAction';
import { useBundleStatus } from '../../../shared/hooks/useSyncState';
import { useSession } from '../../../shared/session/contexts';
import { getIsoTime } from '../../../shared/utils/clock';
import type { TemplateRowData } from '../conveyorGroups';
import { openDraft } from '../drafts';
import { useConveyorGroups } from '../hooks/useConveyorGroups';
import { ConveyorCard } from './ConveyorCard';

export function ConveyorList({ siteId, header }: { siteId: string; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, clock } = useSession();
  const { data: groups, error, refetch } = useConveyorGroups(siteId);
  const bundleStatus = useBundleStatus(siteId);
  const bundleError = bundleStatus?.phase === 'failed' ? bundleStatus.error : null;
  const checkAgain = useCheckAgainAction();

  const openRow = useAction(async (conveyor: Conveyor, { template, draft }: TemplateRowData) => {
    const inspectionId =
      draft?.id ??
      (await database.write((queries) =>
        openDraft(queries, conveyor, template, getIsoTime(clock)),
      ));
    navigation.navigate('InspectionStep', { inspectionId });
  });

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
          {groups && <RefreshFailedNotice error={bundleError} onRetry={checkAgain.onPress} />}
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
          <LoadState
            error={groups === null ? bundleError : error}
            onRetry={groups === null ? checkAgain.onPress : refetch}
          />
        )
      }
    />
  );
}
