import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const photos = sqliteTable('photos', {
  id: text('id').primaryKey(),
  recordId: text('record_id').notNull(),
  /** The photo field within the record: the question id, for an inspection. */
  fieldKey: text('field_key').notNull(),
  /** Null once the local copy has been deleted, some days after `recordSyncedAt`. */
  localPath: text('local_path'),
  /** Null until the photo has been uploaded. */
  remoteKey: text('remote_key'),
  takenAt: text('taken_at').notNull(),
  recordSyncedAt: text('record_synced_at'),
});

export type PhotoRow = typeof photos.$inferSelect;
