import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LogKind } from './rollerLogs';

export type RecordKind = 'inspection' | LogKind;

/**
 * - `queued`: uploads without the user's help.
 * - `exhausted`: out of attempts. It may be on the server, so it can only be retried.
 * - `rejected`: known not to be on the server, so it can also be edited or discarded.
 */
export type QueueState = 'queued' | 'exhausted' | 'rejected';

export type UploadFailure =
  | { reason: 'refused'; detail: string }
  | { reason: 'photoFileMissing'; photoIds: string[] }
  | { reason: 'network' | 'photoStalled' | 'server' | 'device' };

export const syncQueue = sqliteTable('sync_queue', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  recordId: text('record_id').notNull().unique(),
  kind: text('kind').$type<RecordKind>().notNull(),
  siteId: text('site_id').notNull(),
  title: text('title').notNull(),
  isCritical: integer('is_critical', { mode: 'boolean' }).notNull(),
  /** An entry with `waitsForEarlier` uploads after the earlier entries that share this key. */
  orderingKey: text('ordering_key'),
  waitsForEarlier: integer('waits_for_earlier', { mode: 'boolean' }).notNull(),
  state: text('state').$type<QueueState>().notNull(),
  attemptCount: integer('attempt_count').notNull(),
  failure: text('failure', { mode: 'json' }).$type<UploadFailure>(),
});

export type QueueEntry = typeof syncQueue.$inferSelect;
