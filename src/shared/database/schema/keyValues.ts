import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Cached API responses and other values that only their user may see. */
export const keyValues = sqliteTable('key_values', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
