import type { ApiClient } from '../api/ApiClient';
import { NetworkError, ProblemError } from '../api/errors';
import type { Database } from '../database/Database';
import { setValue } from '../database/repositories/keyValueRepository';
import { listRecordPhotos, updatePhotos } from '../database/repositories/photoRepository';
import { deleteQueueEntry } from '../database/repositories/syncQueueRepository';
import type { PhotoRow, QueueEntry } from '../database/schema';
import type { PhotoStore } from '../photos/PhotoStore';
import { uploadPhoto } from '../services/photoApi';
import { type Clock, getIsoTime } from '../utils/clock';
import { recordHandlers } from './handlers';
import { PhotoFileMissingError } from './uploadFailure';

export const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

export interface UploadDependencies {
  api: ApiClient;
  database: Database;
  photoStore: PhotoStore;
  clock: Clock;
}

export type UploadProgress =
  { phase: 'photo'; photoNumber: number; photoCount: number } | { phase: 'record' };

function checkResponseId(response: { id: string }, expectedId: string): void {
  if (response.id !== expectedId) {
    throw new NetworkError(`Response has id ${response.id}, expected ${expectedId}`);
  }
}

async function uploadPhotos(
  { api, database, photoStore }: UploadDependencies,
  photos: PhotoRow[],
  reportProgress: (progress: UploadProgress) => void,
): Promise<void> {
  const missingPhotoIds: string[] = [];
  for (const [index, photo] of photos.entries()) {
    if (photo.remoteKey !== null) continue;
    const file = await photoStore.getUploadPart(photo);
    if (!file) {
      missingPhotoIds.push(photo.id);
      continue;
    }
    reportProgress({ phase: 'photo', photoNumber: index + 1, photoCount: photos.length });
    const uploaded = await uploadPhoto(api, photo.id, file);
    checkResponseId(uploaded, photo.id);
    const { remoteKey } = uploaded;
    await database.write((queries) => updatePhotos(queries, [photo.id], { remoteKey }));
  }
  if (missingPhotoIds.length > 0) throw new PhotoFileMissingError(missingPhotoIds);
}

/** One attempt: the photos, then the record. Removes the queue entry on success. */
export async function uploadRecord(
  dependencies: UploadDependencies,
  { kind, recordId }: QueueEntry,
  reportProgress: (progress: UploadProgress) => void,
): Promise<void> {
  const { api, database, clock } = dependencies;
  const handler = recordHandlers[kind];
  const photos = await database.read((queries) => listRecordPhotos(queries, recordId));
  const photoIds = photos.map((photo) => photo.id);
  await uploadPhotos(dependencies, photos, reportProgress);

  reportProgress({ phase: 'record' });
  try {
    const stored = await handler.sendRecord(api, database, recordId, photos);
    checkResponseId(stored, recordId);
    const syncedAt = getIsoTime(clock);
    await database.write(async (queries) => {
      await handler.storeResponse?.(queries, stored);
      await updatePhotos(queries, photoIds, { recordSyncedAt: syncedAt });
      await setValue(queries, LAST_SYNCED_AT_KEY, syncedAt);
      await deleteQueueEntry(queries, recordId);
    });
  } catch (error) {
    if (error instanceof ProblemError && error.problem.code === 'photo_missing') {
      const missingIds = error.problem.photoIds ?? photoIds;
      await database.write((queries) => updatePhotos(queries, missingIds, { remoteKey: null }));
    }
    throw error;
  }
}
