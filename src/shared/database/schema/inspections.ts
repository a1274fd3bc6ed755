import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Conveyor, EventStation, Template } from '../../api/types';

export interface DraftAnswer {
  choiceId: string | null;
  comment: string;
  /** A copy, which outlives the station's removal. Sent only while the choice is a finding. */
  station?: EventStation | null;
}

/** Keyed by question id. */
export type DraftAnswers = Partial<Record<string, DraftAnswer>>;

/**
 * An inspection is a draft until it has `submittedAt`. It is then queued or failed while it has a
 * sync queue entry, and synced once it has none.
 */
export const inspections = sqliteTable('inspections', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  // Copies from the day the draft started, which a later bundle does not change.
  conveyor: text('conveyor', { mode: 'json' }).$type<Conveyor>().notNull(),
  template: text('template', { mode: 'json' }).$type<Template>().notNull(),
  answers: text('answers', { mode: 'json' }).$type<DraftAnswers>().notNull(),
  questionIndex: integer('question_index').notNull(),
  startedAt: text('started_at').notNull(),
  submittedAt: text('submitted_at'),
  lat: real('lat'),
  lng: real('lng'),
});

export type InspectionRow = typeof inspections.$inferSelect;
