import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../store/useSettingsStore';
import { useIsOnline } from '../hooks/useSyncState';
import { describeError } from '../utils/describeError';
import { Banner } from './Banner';

/** Shown from the tap on a critical choice until its record has synced. */
export function CriticalNotice() {
  const { t } = useTranslation();
  return <Banner tone="critical" icon="phone-alert" message={t('criticalNotice')} />;
}

export function OfflineNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="neutral" icon="cloud-off-outline" message={t('sync.offline')} />;
}

export function NotSavedNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="critical"
      icon="content-save-alert-outline"
      message={t('errors.notSaved')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

/** Above cached data whose refresh failed. Offline, `OfflineNotice` already says why. */
export function RefreshFailedNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!useIsOnline() || !error) return null;
  return (
    <Banner
      tone="corrective"
      icon="sync-alert"
      message={t('errors.notRefreshed', { cause: describeError(error) })}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function OtherUsersNotice({ currentUserId }: { currentUserId: string | null }) {
  const { t } = useTranslation();
  const unsentRecords = useSettingsStore((state) => state.unsentRecords);
  return Object.entries(unsentRecords)
    .filter(([userId, { recordCount }]) => userId !== currentUserId && recordCount > 0)
    .map(([userId, { userName, recordCount }]) => (
      <Banner
        key={userId}
        tone="info"
        icon="account-clock-outline"
        message={t('sync.otherUser', { userName, count: recordCount })}
      />
    ));
}
