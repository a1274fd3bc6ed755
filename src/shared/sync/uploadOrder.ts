import type { QueueEntry } from '../database/schema';

/** The entries that may upload now: critical ones first, then oldest first, as `entries` is. */
export function selectUploadableEntries(entries: QueueEntry[]): QueueEntry[] {
  const pendingKeys = new Set<string>();
  const uploadable: QueueEntry[] = [];
  for (const entry of entries) {
    if (entry.state === 'rejected') continue;
    const { orderingKey } = entry;
    const isBlocked = entry.waitsForEarlier && orderingKey !== null && pendingKeys.has(orderingKey);
    if (entry.state === 'queued' && !isBlocked) uploadable.push(entry);
    if (orderingKey !== null) pendingKeys.add(orderingKey);
  }
  return [
    ...uploadable.filter((entry) => entry.isCritical),
    ...uploadable.filter((entry) => !entry.isCritical),
  ];
}
