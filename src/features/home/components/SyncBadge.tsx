import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../shared/components/HeaderButton';
import type { IconName } from '../../../shared/components/Icon';
import type { QueueEntry } from '../../../shared/database/schema';
import { useIsOnline, useQueueEntries } from '../../../shared/hooks/useSyncState';

function getBadgeIcon(entries: QueueEntry[] | undefined, isOnline: boolean): IconName {
  if (!entries) return 'cloud-outline';
  if (entries.some((entry) => entry.state !== 'queued')) return 'cloud-alert-outline';
  if (entries.length > 0) return 'cloud-upload-outline';
  return isOnline ? 'cloud-check-outline' : 'cloud-off-outline';
}

export function SyncBadge({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { data: entries } = useQueueEntries();
  const count = entries?.length ?? 0;
  const status = count > 0 ? t('sync.badgeWaiting', { count }) : t('sync.badgeSynced');
  return (
    <HeaderButton
      icon={getBadgeIcon(entries, useIsOnline())}
      label={entries ? status : t('sync.badgeUnknown')}
      count={count}
      onPress={onPress}
    />
  );
}
