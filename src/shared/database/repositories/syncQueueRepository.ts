import { eq, inArray } from 'drizzle-orm';

import type { Queries } from '../Database';
import { type QueueEntry, type QueueState, syncQueue } from '../schema';

export type NewQueueEntry = Pick<
  QueueEntry,
  'recordId' | 'kind' | 'siteId' | 'title' | 'isCritical'
> &
  Partial<Pick<QueueEntry, 'orderingKey' | 'waitsForEarlier'>>;

export const UNATTEMPTED = { state: 'queued', attemptCount: 0, failure: null } as const;

/** Call in the transaction that writes the record. */
export async function enqueueRecord(queries: Queries, entry: NewQueueEntry): Promise<void> {
  await queries.insert(syncQueue).values({ waitsForEarlier: false, ...entry, ...UNATTEMPTED });
}

/** Oldest first. */
export function listQueueEntries(queries: Queries): Promise<QueueEntry[]> {
  return queries.select().from(syncQueue).orderBy(syncQueue.sequence);
}

export async function findQueueEntry(
  queries: Queries,
  recordId: string,
): Promise<QueueEntry | null> {
  const [row] = await queries.select().from(syncQueue).where(eq(syncQueue.recordId, recordId));
  return row ?? null;
}

export async function updateQueueEntry(
  queries: Queries,
  recordId: string,
  changes: Partial<Pick<QueueEntry, 'state' | 'attemptCount' | 'failure'>>,
): Promise<void> {
  await queries.update(syncQueue).set(changes).where(eq(syncQueue.recordId, recordId));
}

export async function requeueEntries(queries: Queries, states: QueueState[]): Promise<void> {
  await queries.update(syncQueue).set(UNATTEMPTED).where(inArray(syncQueue.state, states));
}

export async function deleteQueueEntry(queries: Queries, recordId: string): Promise<void> {
  await queries.delete(syncQueue).where(eq(syncQueue.recordId, recordId));
}
