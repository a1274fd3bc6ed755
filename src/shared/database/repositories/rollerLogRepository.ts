import {
  and,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  lte,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { RollerLog } from '../../api/types';
import type { EffectiveLog } from '../../rules/rollerState';
import { matchIds, upsertRows } from '../bulkWrite';
import type { Queries } from '../Database';
import {
  type LocalLog,
  type LogDraft,
  type QueueEntry,
  type RollerLogRow,
  rollerLogs,
  rollers,
  siteBundles,
  type StationRow,
  stations,
  syncQueue,
} from '../schema';

export interface StoredLog extends Pick<RollerLogRow, 'log' | 'revision'> {
  /** Null once the log has synced. */
  queueEntry: QueueEntry | null;
}

function buildRow(siteId: string, log: LocalLog) {
  const isOpenFault = log.kind === 'fault' && log.resolvedAt === null;
  return { id: log.id, siteId, rollerId: log.rollerId, isOpenFault, log };
}

/** A queued log stays even when a bundle shows that the server has it: its upload reads it. */
function matchSynced(queries: Queries, siteId: string) {
  const queuedIds = queries.select({ id: syncQueue.recordId }).from(syncQueue);
  return and(
    eq(rollerLogs.siteId, siteId),
    isNotNull(rollerLogs.revision),
    notInArray(rollerLogs.id, queuedIds),
  );
}

export async function insertLocalLog(
  queries: Queries,
  log: LocalLog,
  sourceDraft: LogDraft,
): Promise<void> {
  await queries.insert(rollerLogs).values({ ...buildRow(sourceDraft.siteId, log), sourceDraft });
}

export function storeServerLogs(
  queries: Queries,
  siteId: string,
  logs: RollerLog[],
): Promise<void> {
  return upsertRows(queries, rollerLogs, logs, (log) => ({
    ...buildRow(siteId, log),
    revision: log.revision,
    receivedAt: log.receivedAt,
    sourceDraft: null,
  }));
}

export async function findLog(queries: Queries, logId: string): Promise<RollerLogRow | null> {
  const [row] = await queries.select().from(rollerLogs).where(eq(rollerLogs.id, logId));
  return row ?? null;
}

export function listRollerLogs(queries: Queries, rollerId: string): Promise<StoredLog[]> {
  return queries
    .select({ log: rollerLogs.log, revision: rollerLogs.revision, queueEntry: syncQueue })
    .from(rollerLogs)
    .leftJoin(syncQueue, eq(syncQueue.recordId, rollerLogs.id))
    .where(eq(rollerLogs.rollerId, rollerId));
}

/**
 * The logs that decide what rollers show: open faults, and logs newer than the stored bundle.
 * Oldest first, without rejected ones. Without `rollerIds`, those of the whole site.
 */
export function listEffectiveLogs(
  queries: Queries,
  siteId: string,
  rollerIds?: string[],
): Promise<(EffectiveLog & { station: StationRow })[]> {
  const { revision } = rollerLogs;
  const storedRevision = queries
    .select({ revision: siteBundles.revision })
    .from(siteBundles)
    .where(eq(siteBundles.siteId, siteId));
  const bundleRevision = sql`coalesce(${storedRevision}, 0)`;
  const matchSite = (condition: SQL) => and(eq(rollerLogs.siteId, siteId), condition);
  const rejectedIds = queries
    .select({ id: syncQueue.recordId })
    .from(syncQueue)
    .where(eq(syncQueue.state, 'rejected'));
  const isPending = sql`(${revision} is null or ${revision} > ${bundleRevision})`.mapWith(Boolean);
  return queries
    .select({ log: rollerLogs.log, isPending, station: stations })
    .from(rollerLogs)
    .innerJoin(rollers, eq(rollers.id, rollerLogs.rollerId))
    .innerJoin(stations, eq(stations.id, rollers.stationId))
    .where(
      and(
        // The site is repeated so that each alternative can use its index.
        or(
          matchSite(eq(rollerLogs.isOpenFault, true)),
          matchSite(isNull(revision)),
          matchSite(gt(revision, bundleRevision)),
        ),
        notInArray(rollerLogs.id, rejectedIds),
        rollerIds && matchIds(rollerLogs.rollerId, rollerIds),
      ),
    )
    .orderBy(sql`${revision} nulls last`, sql`${rollerLogs}.rowid`);
}

export async function deleteLog(queries: Queries, logId: string): Promise<void> {
  await queries.delete(rollerLogs).where(eq(rollerLogs.id, logId));
}

export async function deleteSyncedLogs(queries: Queries, siteId: string): Promise<void> {
  await queries.delete(rollerLogs).where(matchSynced(queries, siteId));
}

/** Keeps open faults, and logs whose effect the bundle of `bundleRevision` lacks. */
export async function deleteLogsReceivedBefore(
  queries: Queries,
  siteId: string,
  time: string,
  bundleRevision: number,
): Promise<void> {
  await queries
    .delete(rollerLogs)
    .where(
      and(
        matchSynced(queries, siteId),
        eq(rollerLogs.isOpenFault, false),
        lt(rollerLogs.receivedAt, time),
        lte(rollerLogs.revision, bundleRevision),
      ),
    );
}
