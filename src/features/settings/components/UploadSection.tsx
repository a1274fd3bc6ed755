import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { RowCard } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { ListRow } from '../../../shared/components/ListRow';
import { LoadState } from '../../../shared/components/LoadState';
import { CriticalNotice } from '../../../shared/components/notices';
import { QueueEntryRow } from '../../../shared/components/QueueEntryRow';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Text } from '../../../shared/components/Text';
import { getValue } from '../../../shared/database/repositories/keyValueRepository';
import { keyValues } from '../../../shared/database/schema';
import { useAction } from '../../../shared/hooks/useAction';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { useQueueEntries } from '../../../shared/hooks/useSyncState';
import { useSession } from '../../../shared/session/contexts';
import { LAST_SYNCED_AT_KEY } from '../../../shared/sync/uploadRecord';
import { formatDayAndTime } from '../../../shared/utils/dates';

function useLastSyncedText(): string | undefined {
  const { t } = useTranslation();
  const timezone = useSiteTimezone();
  const now = useNow();
  const { data: syncedAt } = useLocalQuery({
    key: [LAST_SYNCED_AT_KEY],
    tables: [keyValues],
    read: (queries) => getValue(queries, LAST_SYNCED_AT_KEY),
  });
  if (!syncedAt) return undefined;
  return t('settings.lastSynced', { time: formatDayAndTime(syncedAt, timezone, now) });
}

export function UploadSection() {
  const { t } = useTranslation();
  const { syncQueue, connection } = useSession();
  const { data: entries, error, refetch } = useQueueEntries();
  const lastSyncedText = useLastSyncedText();
  const retryAll = useAction(() =>
    Promise.all([syncQueue.retryAll(['exhausted', 'rejected']), connection.probe()]),
  );
  if (!entries) return <LoadState error={error} onRetry={refetch} />;

  const count = entries.length;
  return (
    <>
      {entries.some((entry) => entry.isCritical) && <CriticalNotice />}
      <SectionLabel
        label={count > 0 ? t('settings.waiting', { count }) : t('settings.uploads')}
        detail={lastSyncedText}
      />
      <RowCard>
        {entries.map((entry) => (
          <QueueEntryRow key={entry.recordId} entry={entry} />
        ))}
        {count === 0 && (
          <ListRow leading={<IconTile icon="cloud-check-outline" tone="ok" />}>
            <Text variant="row">{t('settings.allSynced')}</Text>
            <Text variant="secondary">{t('settings.allSyncedMessage')}</Text>
          </ListRow>
        )}
      </RowCard>
      {count > 0 && (
        <Button
          label={t('settings.retryAll')}
          icon="sync"
          isLoading={retryAll.isPending}
          onPress={retryAll.run}
        />
      )}
    </>
  );
}
