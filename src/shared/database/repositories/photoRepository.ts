import { and, eq, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';

import type { Queries } from '../Database';
import { type PhotoRow, photos } from '../schema';

export async function insertPhoto(
  queries: Queries,
  photo: typeof photos.$inferInsert,
): Promise<void> {
  await queries.insert(photos).values(photo);
}

export async function findPhoto(queries: Queries, photoId: string): Promise<PhotoRow | null> {
  const [row] = await queries.select().from(photos).where(eq(photos.id, photoId));
  return row ?? null;
}

/** In the order in which they were attached. */
export function listRecordPhotos(queries: Queries, recordId: string): Promise<PhotoRow[]> {
  return queries
    .select()
    .from(photos)
    .where(eq(photos.recordId, recordId))
    .orderBy(sql`rowid`);
}

export function getFieldPhotoIds(recordPhotos: PhotoRow[], fieldKey: string): string[] {
  return recordPhotos.filter((photo) => photo.fieldKey === fieldKey).map((photo) => photo.id);
}

export async function listRecordIdsWithPendingPhotos(queries: Queries): Promise<Set<string>> {
  const rows = await queries
    .select({ recordId: photos.recordId })
    .from(photos)
    .where(isNull(photos.remoteKey));
  return new Set(rows.map((row) => row.recordId));
}

export function listStoredPhotosSyncedBefore(queries: Queries, time: string): Promise<PhotoRow[]> {
  return queries
    .select()
    .from(photos)
    .where(and(isNotNull(photos.localPath), lt(photos.recordSyncedAt, time)));
}

export async function updatePhotos(
  queries: Queries,
  photoIds: string[],
  changes: Partial<Pick<PhotoRow, 'localPath' | 'remoteKey' | 'recordSyncedAt'>>,
): Promise<void> {
  await queries.update(photos).set(changes).where(inArray(photos.id, photoIds));
}

export function deletePhotos(queries: Queries, photoIds: string[]): Promise<PhotoRow[]> {
  return queries.delete(photos).where(inArray(photos.id, photoIds)).returning();
}

export function deleteRecordPhotos(queries: Queries, recordId: string): Promise<PhotoRow[]> {
  return queries.delete(photos).where(eq(photos.recordId, recordId)).returning();
}
