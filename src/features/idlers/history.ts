import type { RollerLog } from '../../shared/api/types';
import type { StoredLog } from '../../shared/database/repositories/rollerLogRepository';
import type { RollerState } from '../../shared/database/schema';

export interface HistoryItem extends StoredLog {
  /** Null for any other log, and for a fault that was rejected or that no bundle has brought yet. */
  faultState: 'open' | 'resolved' | null;
}

/** The phone's logs and the server's as one list: open faults, then the rest, newest first. */
export function mergeHistory(
  roller: RollerState,
  storedLogs: StoredLog[],
  serverLogs: RollerLog[],
): HistoryItem[] {
  const storedIds = new Set(storedLogs.map(({ log }) => log.id));
  const openIds = new Set(roller.openFaults.map(({ id }) => id));
  const olderLogs = serverLogs
    .filter(({ id }) => !storedIds.has(id))
    .map((log) => ({ log, revision: log.revision, queueEntry: null }));

  function getFaultState({ log, queueEntry }: StoredLog): HistoryItem['faultState'] {
    if (log.kind !== 'fault' || queueEntry?.state === 'rejected') return null;
    if (openIds.has(log.id)) return 'open';
    return storedIds.has(log.id) || log.resolvedAt ? 'resolved' : null;
  }

  return [...storedLogs, ...olderLogs]
    .map((item) => ({ ...item, faultState: getFaultState(item) }))
    .sort(
      (first, second) =>
        Number(second.faultState === 'open') - Number(first.faultState === 'open') ||
        Date.parse(second.log.loggedAt) - Date.parse(first.log.loggedAt),
    );
}
