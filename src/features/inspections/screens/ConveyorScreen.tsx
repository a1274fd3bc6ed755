import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useCheckAgainAction } from '../../../shared/hooks/useCheckAgainAction';
import { useRefreshControl } from '../../../shared/hooks/useRefreshControl';
import { useCurrentUser } from '../../../shared/session/contexts';
import { ConveyorCard } from '../components/ConveyorCard';
import { useConveyorGroups } from '../hooks/useConveyorGroups';
import { useOpenTemplate } from '../hooks/useOpenTemplate';

/** The templates of the conveyor whose label was scanned. */
export function ConveyorScreen({ route }: ScreenProps<'Conveyor'>) {
  const { t } = useTranslation();
  const { siteId, conveyorId } = route.params;
  const site = useCurrentUser().sites.find(({ id }) => id === siteId);
  const { data: groups, error, refetch } = useConveyorGroups(siteId);
  const openRow = useOpenTemplate();
  const refreshControl = useRefreshControl();
  const checkAgain = useCheckAgainAction();

  const title = t('scanner.conveyor.title');
  if (groups === undefined) return <LoadingScreen title={title} error={error} onRetry={refetch} />;
  const group = groups?.find(({ conveyor }) => conveyor.id === conveyorId);
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={site?.name} />}
      refreshControl={refreshControl}
    >
      {group ? (
        <ConveyorCard group={group} onOpen={(row) => openRow.run(group.conveyor, row)} />
      ) : (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('scanner.conveyor.emptyTitle')}
          message={t('inspections.emptyMessage')}
          action={checkAgain}
        />
      )}
    </Screen>
  );
}
