import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { QueueEntry } from '../database/schema';
import { useAction } from '../hooks/useAction';
import { useNow } from '../hooks/useNow';
import { useIsOnline } from '../hooks/useSyncState';
import { useSession } from '../session/contexts';
import { describeUpload } from '../sync/describeUpload';
import { discardRecord, reopenRecord, sendWithoutMissingPhotos } from '../sync/recordActions';
import { colors, tones } from '../theme';
import { confirmDeletion } from '../utils/confirmDeletion';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { ButtonRow } from './Stack';
import { Text } from './Text';

interface QueueEntryRowProps {
  entry: QueueEntry;
  /** Called when the user has taken the record out of the queue, to reopen or discard it. */
  onRemoved?: () => void;
}

/** A record that has not synced: what is happening to it, and what the user can do. */
export function QueueEntryRow({ entry, onRemoved }: QueueEntryRowProps) {
  const { syncQueue } = useSession();
  const activity = useStore(syncQueue.activities, (activities) => activities[entry.recordId]);
  const description = describeUpload(entry, activity, useIsOnline(), useNow(1000));
  const hasFailed = entry.state !== 'queued';
  const isUploading = activity !== undefined && activity.phase !== 'backoff';

  function renderIcon() {
    if (hasFailed) return <IconTile icon="cloud-alert-outline" tone="critical" />;
    if (isUploading) return <IconTile icon="cloud-upload-outline" tone="info" />;
    return <IconTile icon="clock-outline" tone="neutral" />;
  }

  return (
    <ListRow
      leading={renderIcon()}
      footer={hasFailed && <FailedEntryActions entry={entry} onRemoved={onRemoved} />}
    >
      <Text variant="row">{entry.title}</Text>
      <Text variant="secondary" color={hasFailed ? tones.critical.text : colors.textSecondary}>
        {description}
      </Text>
    </ListRow>
  );
}

function FailedEntryActions({ entry, onRemoved }: QueueEntryRowProps) {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const { recordId, kind, failure } = entry;

  const retry = useAction(() => session.syncQueue.retryRecord(recordId));
  const sendWithoutPhotos = useAction(() => sendWithoutMissingPhotos(session, recordId));
  const reopen = useAction(async () => {
    await reopenRecord(session, recordId);
    onRemoved?.();
    if (kind === 'inspection') navigation.navigate('InspectionStep', { inspectionId: recordId });
    else navigation.navigate('RollerLogForm', { draftId: recordId, kind });
  });
  const discard = useAction(async () => {
    const message = t('sync.discardMessage', { title: entry.title });
    if (!(await confirmDeletion({ title: t('sync.discardTitle'), message }))) return;
    await discardRecord(session, kind, recordId);
    onRemoved?.();
  });

  const buttonProps = { variant: 'secondary', isCompact: true, grow: 1 } as const;
  const isRejected = entry.state === 'rejected';
  return (
    <ButtonRow gap="sm">
      {isRejected && <Button {...buttonProps} label={t('actions.discard')} onPress={discard.run} />}
      {isRejected && (
        <Button {...buttonProps} label={t(`sync.reopen.${kind}`)} onPress={reopen.run} />
      )}
      {failure?.reason === 'photoFileMissing' ? (
        <Button
          {...buttonProps}
          label={t('sync.sendWithoutPhotos', { count: failure.photoIds.length })}
          onPress={sendWithoutPhotos.run}
        />
      ) : (
        <Button {...buttonProps} label={t('actions.retry')} onPress={retry.run} />
      )}
    </ButtonRow>
  );
}
