import { useTranslation } from 'react-i18next';

import type { EventStatus, Outcome } from '../api/types';
import type { QueueEntry } from '../database/schema';
import type { Tone } from '../theme';
import type { IconName } from './Icon';
import { Pill } from './Pill';

export const OUTCOME_ICONS: Record<Outcome, IconName> = {
  ok: 'check-circle',
  corrective: 'wrench',
  critical: 'alert-octagon',
};

const EVENT_STATUS_STYLES: Record<EventStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'neutral', icon: 'circle-outline' },
  acknowledged: { tone: 'info', icon: 'eye-outline' },
  closed: { tone: 'ok', icon: 'check' },
};

const SYNC_STATUS_STYLES = {
  queued: { tone: 'info', icon: 'cloud-upload-outline' },
  synced: { tone: 'ok', icon: 'cloud-check-outline' },
  failed: { tone: 'critical', icon: 'cloud-alert-outline' },
} as const;

export type SyncStatus = keyof typeof SYNC_STATUS_STYLES;

/** `entry` is the queue entry of a submitted record, if it still has one. */
export function getSyncStatus(entry: QueueEntry | null | undefined): SyncStatus {
  if (!entry) return 'synced';
  return entry.state === 'queued' ? 'queued' : 'failed';
}

export function OutcomePill({ outcome, label }: { outcome: Outcome; label?: string }) {
  const { t } = useTranslation();
  return (
    <Pill tone={outcome} icon={OUTCOME_ICONS[outcome]} label={label ?? t(`outcomes.${outcome}`)} />
  );
}

export function EventStatusPill({ status }: { status: EventStatus }) {
  const { t } = useTranslation();
  return <Pill {...EVENT_STATUS_STYLES[status]} label={t(`eventStatuses.${status}`)} />;
}

export function SyncStatusPill({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  return <Pill {...SYNC_STATUS_STYLES[status]} label={t(`sync.statuses.${status}`)} />;
}
