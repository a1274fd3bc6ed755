import { t } from 'i18next';

import type { QueueEntry, UploadFailure } from '../database/schema';
import type { UploadActivity } from './SyncQueue';

function describeFailure(failure: UploadFailure): string {
  if (failure.reason === 'refused') return failure.detail;
  if (failure.reason === 'photoFileMissing') {
    return t('sync.failures.photoFileMissing', { count: failure.photoIds.length });
  }
  return t(`sync.failures.${failure.reason}`);
}

function describeDelay(delayMs: number): string {
  const secondCount = Math.max(Math.ceil(delayMs / 1000), 1);
  return secondCount < 60
    ? t('sync.nextTrySeconds', { count: secondCount })
    : t('sync.nextTryMinutes', { count: Math.round(secondCount / 60) });
}

/** What is happening to a queue entry, and why, in the user's words. */
export function describeUpload(
  entry: QueueEntry,
  activity: UploadActivity | undefined,
  isOnline: boolean,
  now: number,
): string {
  const cause = entry.failure ? describeFailure(entry.failure) : '';
  if (entry.state === 'rejected') return cause;
  if (entry.state === 'exhausted') {
    return `${cause} ${t('sync.exhausted', { count: entry.attemptCount })}`;
  }
  if (!isOnline) return t('sync.waitingForSignal');
  if (!activity) return t('sync.waitingForTurn');
  if (activity.phase === 'photo') return t('sync.uploadingPhoto', activity);
  if (activity.phase === 'record') return t('sync.uploadingRecord');
  return `${cause} ${describeDelay(activity.nextAttemptAt - now)}`.trim();
}
