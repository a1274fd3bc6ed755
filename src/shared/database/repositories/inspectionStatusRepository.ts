import { and, eq, inArray, isNotNull, isNull, ne, notInArray, or } from 'drizzle-orm';

import type { InspectionStatus } from '../../api/types';
import type { Queries } from '../Database';
import {
  type InspectionRow,
  inspections,
  inspectionStatuses,
  pendingInspections,
  syncQueue,
} from '../schema';

export interface PendingInspection extends InspectionRow {
  submittedAt: string;
}

export interface StoredInspectionStatus {
  /** Null until the site's first download. */
  status: InspectionStatus | null;
  /** Without the rejected ones, which the server is known to lack. */
  pending: PendingInspection[];
}

/** The tables whose writes can change the result of `readInspectionStatus`. */
export const INSPECTION_STATUS_TABLES = [inspectionStatuses, pendingInspections, syncQueue];

function selectPending(queries: Queries) {
  return queries
    .select({ inspection: inspections })
    .from(pendingInspections)
    .innerJoin(inspections, eq(inspections.id, pendingInspections.inspectionId))
    .leftJoin(syncQueue, eq(syncQueue.recordId, inspections.id));
}

function matchSubmitted(siteId: string) {
  return and(eq(inspections.siteId, siteId), isNotNull(inspections.submittedAt));
}

export async function readInspectionStatus(
  queries: Queries,
  siteId: string,
): Promise<StoredInspectionStatus> {
  const [row] = await queries
    .select()
    .from(inspectionStatuses)
    .where(eq(inspectionStatuses.siteId, siteId));
  const pendingRows = await selectPending(queries).where(
    and(matchSubmitted(siteId), or(isNull(syncQueue.state), ne(syncQueue.state, 'rejected'))),
  );
  return {
    status: row?.status ?? null,
    pending: pendingRows.map(({ inspection }) => inspection as PendingInspection),
  };
}

export async function markInspectionPending(queries: Queries, inspectionId: string): Promise<void> {
  await queries.insert(pendingInspections).values({ inspectionId }).onConflictDoNothing();
}

export async function listSyncedPendingIds(queries: Queries, siteId: string): Promise<string[]> {
  const rows = await selectPending(queries).where(
    and(matchSubmitted(siteId), isNull(syncQueue.state)),
  );
  return rows.map(({ inspection }) => inspection.id);
}

/** `includedIds` are the pending inspections that had synced before `status` was requested. */
export async function storeInspectionStatus(
  queries: Queries,
  siteId: string,
  status: InspectionStatus,
  includedIds: string[],
): Promise<void> {
  await queries
    .insert(inspectionStatuses)
    .values({ siteId, status })
    .onConflictDoUpdate({ target: inspectionStatuses.siteId, set: { status } });
  await queries
    .delete(pendingInspections)
    .where(inArray(pendingInspections.inspectionId, includedIds));
}

export async function deleteOtherStatuses(queries: Queries, siteIds: string[]): Promise<void> {
  await queries.delete(inspectionStatuses).where(notInArray(inspectionStatuses.siteId, siteIds));
}
