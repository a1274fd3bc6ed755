import { subDays } from 'date-fns';
import { randomUUID } from 'expo-crypto';

import type { Database } from '../database/Database';
import {
  deletePhotos,
  findPhoto,
  insertPhoto,
  listStoredPhotosSyncedBefore,
  updatePhotos,
} from '../database/repositories/photoRepository';
import type { PhotoRow } from '../database/schema';
import type { DeviceServices } from '../device/DeviceServices';
import { type Clock, getIsoTime } from '../utils/clock';
import { logError } from '../utils/logError';

export const MAX_PHOTOS_PER_FIELD = 5;
export const SYNCED_PHOTO_RETENTION_DAYS = 7;

export type PhotoTarget = Pick<PhotoRow, 'recordId' | 'fieldKey'>;

/** Keeps one user's photo files and their database rows in step. */
export class PhotoStore {
  private readonly directoryPath: string;

  constructor(
    userId: string,
    private readonly database: Database,
    private readonly device: Pick<DeviceServices, 'photoPicker' | 'photoFiles'>,
    private readonly clock: Clock,
  ) {
    this.directoryPath = `photos/${userId}`;
  }

  async attachPhoto({ recordId, fieldKey }: PhotoTarget, originalUri: string): Promise<void> {
    const id = randomUUID();
    const localPath = `${this.directoryPath}/${id}.jpg`;
    const compressedUri = await this.device.photoPicker.compressPhoto(originalUri);
    await this.device.photoFiles.saveFile(compressedUri, localPath);
    const photo = { id, recordId, fieldKey, localPath, takenAt: getIsoTime(this.clock) };
    await this.database.write((queries) => insertPhoto(queries, photo));
    // A failure leaves the file for the OS to purge, and must not report the photo as unsaved.
    await this.device.photoFiles.deleteTemporaryFile(originalUri).catch(logError);
  }

  async removePhotos(photoIds: string[]): Promise<void> {
    await this.deleteFiles(await this.database.write((queries) => deletePhotos(queries, photoIds)));
  }

  /** Call after the rows' transaction has committed, so that no row outlives its file. */
  async deleteFiles(photos: PhotoRow[]): Promise<void> {
    for (const { localPath } of photos) {
      if (localPath) await this.device.photoFiles.deleteFile(localPath);
    }
  }

  /** Null when this phone has no copy. */
  async getLocalUri(photoId: string): Promise<string | null> {
    const photo = await this.database.read((queries) => findPhoto(queries, photoId));
    return photo?.localPath ? this.device.photoFiles.getFileUri(photo.localPath) : null;
  }

  async getUploadPart({ localPath }: PhotoRow): Promise<Blob | null> {
    return localPath ? this.device.photoFiles.getUploadPart(localPath) : null;
  }

  async deleteExpiredCopies(): Promise<void> {
    const cutoff = subDays(this.clock.getTime(), SYNCED_PHOTO_RETENTION_DAYS).toISOString();
    const expired = await this.database.read((queries) =>
      listStoredPhotosSyncedBefore(queries, cutoff),
    );
    if (expired.length === 0) return;
    await this.deleteFiles(expired);
    const photoIds = expired.map((photo) => photo.id);
    await this.database.write((queries) => updatePhotos(queries, photoIds, { localPath: null }));
  }

  getSizeBytes(): Promise<number> {
    return this.device.photoFiles.getDirectorySizeBytes(this.directoryPath);
  }
}
