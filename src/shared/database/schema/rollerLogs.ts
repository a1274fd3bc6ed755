import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FaultLog, ReplacementLog, RollerLog } from '../../api/types';
import type { RollerRow, StationRow } from './idlers';

export type LogKind = RollerLog['kind'];

/** A log without the fields that it gains on the server. */
export type LocalLog<Kind extends LogKind = LogKind> = {
  [Key in Kind]: Omit<Extract<RollerLog, { kind: Key }>, 'revision' | 'receivedAt' | 'syncState'>;
}[Kind];

/** A roller as the user sees it, with the effect of the logs that no bundle includes yet. */
export interface RollerState extends RollerRow {
  /** Worst first. */
  openFaults: LocalLog<'fault'>[];
}

export interface StationState extends StationRow {
  /** From left to right. */
  rollers: RollerState[];
}

export interface ReplacementEntry {
  reason: ReplacementLog['reason'] | null;
  faultId: string | null;
  reasonText: string;
  partNumber: string;
}

export interface LogForms {
  fault: { type: FaultLog['type'] | null; severity: FaultLog['severity'] | null; comment: string };
  clearance: { note: string };
  replacement: {
    /** Null means today. */
    replacedAt: string | null;
    isWholeSet: boolean;
    untickedFaultIds: string[];
    /** What the user changed from the defaults, by roller id. */
    entries: Partial<Record<string, Partial<ReplacementEntry>>>;
  };
}

/** The station as it was when the form opened, which a later bundle does not change. */
export interface StationSnapshot {
  conveyorCode: string;
  station: StationState;
}

/** The autosaved form of a log. Its id becomes the log's id. */
export const logDrafts = sqliteTable('log_drafts', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  kind: text('kind').$type<LogKind>().notNull(),
  rollerId: text('roller_id').notNull(),
  /** The fault that a clearance is for. */
  faultId: text('fault_id'),
  snapshot: text('snapshot', { mode: 'json' }).$type<StationSnapshot>().notNull(),
  /** Null until the user changes something. */
  form: text('form', { mode: 'json' }).$type<LogForms[LogKind]>(),
  lat: real('lat'),
  lng: real('lng'),
});

export type LogDraft<Kind extends LogKind = LogKind> = {
  [Key in Kind]: Omit<typeof logDrafts.$inferSelect, 'kind' | 'form'> & {
    kind: Key;
    form: LogForms[Key] | null;
  };
}[Kind];

/** The site's open faults and recent logs, and the user's own unsynced logs. */
export const rollerLogs = sqliteTable('roller_logs', {
  id: text('id').primaryKey(),
  siteId: text('site_id').notNull(),
  rollerId: text('roller_id').notNull(),
  // These two are null until the server has the log.
  revision: integer('revision'),
  receivedAt: text('received_at'),
  isOpenFault: integer('is_open_fault', { mode: 'boolean' }).notNull(),
  log: text('log', { mode: 'json' }).$type<LocalLog>().notNull(),
  /** What to reopen if the server rejects the log. */
  sourceDraft: text('source_draft', { mode: 'json' }).$type<LogDraft>(),
});

export type RollerLogRow = typeof rollerLogs.$inferSelect;
