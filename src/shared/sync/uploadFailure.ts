import { NetworkError, ProblemError } from '../api/errors';
import type { UploadFailure } from '../database/schema';

export class PhotoFileMissingError extends Error {
  constructor(readonly photoIds: string[]) {
    super(`No local file for photos ${photoIds.join(', ')}`);
  }
}

export function classifyFailure(error: unknown, wasUploadingPhoto: boolean): UploadFailure {
  if (error instanceof PhotoFileMissingError) {
    return { reason: 'photoFileMissing', photoIds: error.photoIds };
  }
  if (error instanceof ProblemError) {
    const canRetry = error.isTransient || error.problem.code === 'photo_missing';
    return canRetry ? { reason: 'server' } : { reason: 'refused', detail: error.problem.detail };
  }
  if (error instanceof NetworkError) {
    return { reason: wasUploadingPhoto ? 'photoStalled' : 'network' };
  }
  return { reason: 'device' };
}

/** True when no retry can succeed until the user or an administrator changes something. */
export function isRejection({ reason }: UploadFailure): boolean {
  return reason === 'refused' || reason === 'photoFileMissing';
}
