import { mdiAlertCircle, mdiArchiveOutline, mdiCheck, mdiSwapHorizontal } from '@mdi/js';

import type { Tone } from '../../../shared/theme/theme';
import type { Roller } from '../rollerApi';
import type { Station } from '../stationApi';

const STATUSES: Record<Roller['status'] | 'archived', { tone: Tone; icon: string; label: string }> =
  {
    ok: { tone: 'ok', icon: mdiCheck, label: 'OK' },
    faulty: { tone: 'critical', icon: mdiAlertCircle, label: 'Faulty' },
    replaced: { tone: 'info', icon: mdiSwapHorizontal, label: 'Replaced' },
    archived: { tone: 'neutral', icon: mdiArchiveOutline, label: 'Archived' },
  };

export function describeRollerStatus({ status, archivedAt }: Roller) {
  return STATUSES[archivedAt ? 'archived' : status];
}

export function listRollersInUse({ rollers }: Station): Roller[] {
  return rollers.filter(({ archivedAt }) => !archivedAt);
}
