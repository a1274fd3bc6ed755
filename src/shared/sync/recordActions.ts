import type { Queries } from '../database/Database';
import { deletePhotos, deleteRecordPhotos } from '../database/repositories/photoRepository';
import {
  deleteQueueEntry,
  findQueueEntry,
  UNATTEMPTED,
  updateQueueEntry,
} from '../database/repositories/syncQueueRepository';
import type { QueueEntry, RecordKind } from '../database/schema';
import { recordHandlers } from './handlers';
import type { UploadDependencies } from './uploadRecord';

type LocalStorage = Pick<UploadDependencies, 'database' | 'photoStore'>;

async function getRejectedEntry(queries: Queries, recordId: string): Promise<QueueEntry> {
  const entry = await findQueueEntry(queries, recordId);
  if (entry?.state !== 'rejected') {
    throw new Error(`Record ${recordId} must be rejected, but its state is ${entry?.state}`);
  }
  return entry;
}

export function reopenRecord({ database }: LocalStorage, recordId: string): Promise<void> {
  return database.write(async (queries) => {
    const { kind } = await getRejectedEntry(queries, recordId);
    await recordHandlers[kind].reopenRecord(queries, recordId);
    await deleteQueueEntry(queries, recordId);
  });
}

export function sendWithoutMissingPhotos(
  { database }: LocalStorage,
  recordId: string,
): Promise<void> {
  return database.write(async (queries) => {
    const { failure } = await getRejectedEntry(queries, recordId);
    if (failure?.reason === 'photoFileMissing') await deletePhotos(queries, failure.photoIds);
    await updateQueueEntry(queries, recordId, UNATTEMPTED);
  });
}

/** Deletes a draft or a rejected record, with its photos. */
export async function discardRecord(
  { database, photoStore }: LocalStorage,
  kind: RecordKind,
  recordId: string,
): Promise<void> {
  const deletedPhotos = await database.write(async (queries) => {
    if (await findQueueEntry(queries, recordId)) await getRejectedEntry(queries, recordId);
    await recordHandlers[kind].deleteRecord(queries, recordId);
    await deleteQueueEntry(queries, recordId);
    return deleteRecordPhotos(queries, recordId);
  });
  await photoStore.deleteFiles(deletedPhotos);
}
