import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RollerSlot, StationPosition } from '../../api/types';

function createSpecificationColumns() {
  return {
    partNumber: text('part_number').notNull(),
    diameterMm: integer('diameter_mm').notNull(),
    lengthMm: integer('length_mm').notNull(),
    bearing: text('bearing').notNull(),
    ratedLifeDays: integer('rated_life_days').notNull(),
  };
}

export const stations = sqliteTable('stations', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  conveyorId: text('conveyor_id').notNull(),
  code: text('code').notNull(),
  chainage: real('chainage').notNull(),
  position: text('position').$type<StationPosition>().notNull(),
  // These three come from `getStationKeys`.
  sortKey: text('sort_key').notNull(),
  compactCode: text('compact_code').notNull(),
  shortCode: text('short_code').notNull(),
});

/** As the server last sent them. `applyPendingLogs` adds the effect of newer logs. */
export const rollers = sqliteTable('rollers', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  stationId: text('station_id').notNull(),
  slot: text('slot').$type<RollerSlot>().notNull(),
  ...createSpecificationColumns(),
  installedAt: text('installed_at'),
  hasReplacement: integer('has_replacement', { mode: 'boolean' }).notNull(),
});

export const parts = sqliteTable('parts', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  itemNumber: text('item_number'),
  ...createSpecificationColumns(),
});

export type StationRow = typeof stations.$inferSelect;
export type RollerRow = typeof rollers.$inferSelect;
