import {
  mdiAlertOctagon,
  mdiArchiveOutline,
  mdiCheck,
  mdiCheckCircle,
  mdiCircleOutline,
  mdiEyeOutline,
  mdiWrench,
} from '@mdi/js';

import type { Outcome, SiteEvent } from '../api/types';
import { Pill, type PillProps } from './Pill';

export const OUTCOMES: Record<Outcome, { icon: string; label: string }> = {
  ok: { icon: mdiCheckCircle, label: 'OK' },
  corrective: { icon: mdiWrench, label: 'Corrective' },
  critical: { icon: mdiAlertOctagon, label: 'Critical' },
};

const EVENT_STATUSES: Record<SiteEvent['status'], PillProps> = {
  open: { tone: 'neutral', icon: mdiCircleOutline, label: 'Open' },
  acknowledged: { tone: 'info', icon: mdiEyeOutline, label: 'Acknowledged' },
  closed: { tone: 'ok', icon: mdiCheck, label: 'Closed' },
};

export function OutcomePill({ outcome, label }: { outcome: Outcome; label?: string }) {
  const style = OUTCOMES[outcome];
  return (
    <Pill tone={outcome} icon={style.icon} label={label ?? style.label} canWrap={Boolean(label)} />
  );
}

export function EventStatusPill({ status }: { status: SiteEvent['status'] }) {
  return <Pill {...EVENT_STATUSES[status]} />;
}

export function ArchivePill({ archivedAt }: { archivedAt: string | null }) {
  if (archivedAt) return <Pill tone="neutral" icon={mdiArchiveOutline} label="Archived" />;
  return <Pill tone="ok" icon={mdiCheck} label="In use" />;
}
