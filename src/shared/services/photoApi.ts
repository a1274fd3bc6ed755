import type { ApiClient } from '../api/ApiClient';
import type { Schemas } from '../api/types';

// Progress events stop once the file is in the socket buffer, which drains slowly on weak signal.
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

export type PhotoSize = 'thumbnail' | 'full';

export function uploadPhoto(
  api: ApiClient,
  photoId: string,
  file: Blob,
): Promise<Schemas['UploadedPhoto']> {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', file);
  return api.request({
    method: 'POST',
    url: '/photos',
    data: form,
    idleTimeoutMs: UPLOAD_IDLE_TIMEOUT_MS,
  });
}

export function getPhotoUrl(api: ApiClient, photoId: string, size: PhotoSize): string {
  return `${api.httpClient.baseUrl}/photos/${photoId}?size=${size}`;
}
