import { and, desc, eq, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';

import type { Coordinates } from '../../device/DeviceServices';
import type { Queries } from '../Database';
import { type InspectionRow, inspections, syncQueue } from '../schema';

const MAX_SYNCED_ROW_COUNT = 50;

function matchDraft(inspectionId: string) {
  return and(eq(inspections.id, inspectionId), isNull(inspections.submittedAt));
}

export async function insertInspection(queries: Queries, row: InspectionRow): Promise<void> {
  await queries.insert(inspections).values(row);
}

export async function findInspection(
  queries: Queries,
  inspectionId: string,
): Promise<InspectionRow | null> {
  const [row] = await queries.select().from(inspections).where(eq(inspections.id, inspectionId));
  return row ?? null;
}

export function listDrafts(queries: Queries): Promise<InspectionRow[]> {
  return queries
    .select()
    .from(inspections)
    .where(isNull(inspections.submittedAt))
    .orderBy(inspections.startedAt);
}

/** Every unsynced inspection of the site, and the most recent synced ones. */
export async function listSubmittedInspections(
  queries: Queries,
  siteId: string,
): Promise<InspectionRow[]> {
  const queuedIds = queries.select({ id: syncQueue.recordId }).from(syncQueue);
  const isSubmitted = and(eq(inspections.siteId, siteId), isNotNull(inspections.submittedAt));
  const unsynced = await queries
    .select()
    .from(inspections)
    .where(and(isSubmitted, inArray(inspections.id, queuedIds)));
  const synced = await queries
    .select()
    .from(inspections)
    .where(and(isSubmitted, notInArray(inspections.id, queuedIds)))
    .orderBy(desc(inspections.submittedAt))
    .limit(MAX_SYNCED_ROW_COUNT);
  return [...unsynced, ...synced];
}

/** Does nothing once the inspection has been submitted. */
export async function updateDraft(
  queries: Queries,
  inspectionId: string,
  changes: Partial<Pick<InspectionRow, 'answers' | 'questionIndex' | 'submittedAt'>>,
): Promise<void> {
  await queries.update(inspections).set(changes).where(matchDraft(inspectionId));
}

/** Keeps the first fix: a draft that is finished in the office still points at the conveyor. */
export async function setDraftCoordinates(
  queries: Queries,
  inspectionId: string,
  coordinates: Coordinates,
): Promise<void> {
  await queries
    .update(inspections)
    .set(coordinates)
    .where(and(matchDraft(inspectionId), isNull(inspections.lat)));
}

export async function revertToDraft(queries: Queries, inspectionId: string): Promise<void> {
  await queries
    .update(inspections)
    .set({ submittedAt: null })
    .where(eq(inspections.id, inspectionId));
}

export async function deleteInspection(queries: Queries, inspectionId: string): Promise<void> {
  await queries.delete(inspections).where(eq(inspections.id, inspectionId));
}
