import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import {
  CriticalNotice,
  OfflineNotice,
  OtherUsersNotice,
} from '../../../shared/components/notices';
import { useQueueEntries } from '../../../shared/hooks/useSyncState';
import { useCurrentUser } from '../../../shared/session/contexts';
import { useHasCriticalDraft } from '../hooks/useHasCriticalDraft';
import { BundleProgress } from './BundleProgress';

export function HomeNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: entries = [] } = useQueueEntries();
  const hasCriticalDraft = useHasCriticalDraft();
  const failedCount = entries.filter((entry) => entry.state !== 'queued').length;
  return (
    <>
      {(hasCriticalDraft || entries.some((entry) => entry.isCritical)) && <CriticalNotice />}
      <OfflineNotice />
      <BundleProgress />
      {failedCount > 0 && (
        <Banner
          tone="corrective"
          icon="cloud-alert-outline"
          message={t('sync.failedNotice', { count: failedCount })}
          action={{ label: t('sync.seeWhy'), onPress: () => navigation.navigate('Settings') }}
        />
      )}
      <OtherUsersNotice currentUserId={user.id} />
    </>
  );
}
