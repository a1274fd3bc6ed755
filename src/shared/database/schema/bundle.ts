import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Question } from '../../api/types';

export const siteBundles = sqliteTable('site_bundles', {
  siteId: text('site_id').primaryKey(),
  revision: integer('revision').notNull(),
});

export const conveyors = sqliteTable('conveyors', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  code: text('code').notNull(),
  name: text('name').notNull(),
});

export const templates = sqliteTable('templates', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  conveyorId: text('conveyor_id').notNull(),
  name: text('name').notNull(),
  version: integer('version').notNull(),
  questions: text('questions', { mode: 'json' }).$type<Question[]>().notNull(),
});
