import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';

import type { Coordinates } from '../../device/DeviceServices';
import type { Queries } from '../Database';
import { type LogDraft, logDrafts, photos } from '../schema';

export async function insertLogDraft(queries: Queries, draft: LogDraft): Promise<void> {
  await queries.insert(logDrafts).values(draft);
}

export async function findLogDraft(queries: Queries, draftId: string): Promise<LogDraft | null> {
  const [row] = await queries.select().from(logDrafts).where(eq(logDrafts.id, draftId));
  return (row as LogDraft | undefined) ?? null;
}

/** Matches a form that was opened and left without a change or a photo. */
function matchBlank(queries: Queries) {
  const idsWithPhotos = queries.select({ id: photos.recordId }).from(photos);
  return and(isNull(logDrafts.form), notInArray(logDrafts.id, idsWithPhotos));
}

export async function listStartedLogDrafts(queries: Queries): Promise<LogDraft[]> {
  const rows = await queries
    .select()
    .from(logDrafts)
    .where(sql`not ${matchBlank(queries)}`)
    .orderBy(sql`rowid`);
  return rows as LogDraft[];
}

export async function updateLogDraft(
  queries: Queries,
  draftId: string,
  changes: Partial<Pick<typeof logDrafts.$inferSelect, 'form' | 'snapshot'>>,
): Promise<void> {
  await queries.update(logDrafts).set(changes).where(eq(logDrafts.id, draftId));
}

/** Keeps the first fix: a draft that is finished elsewhere still points at the roller. */
export async function setLogDraftCoordinates(
  queries: Queries,
  draftId: string,
  coordinates: Coordinates,
): Promise<void> {
  await queries
    .update(logDrafts)
    .set(coordinates)
    .where(and(eq(logDrafts.id, draftId), isNull(logDrafts.lat)));
}

export async function deleteLogDraft(queries: Queries, draftId: string): Promise<void> {
  await queries.delete(logDrafts).where(eq(logDrafts.id, draftId));
}

export async function deleteBlankLogDrafts(queries: Queries): Promise<void> {
  await queries.delete(logDrafts).where(matchBlank(queries));
}
