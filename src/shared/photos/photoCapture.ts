import { deleteValue, getValue, setValue } from '../database/repositories/keyValueRepository';
import type { PhotoSource } from '../device/DeviceServices';
import type { UserSession } from '../session/UserSession';
import type { PhotoTarget } from './PhotoStore';

const PENDING_CAPTURE_KEY = 'pendingCapture';

type CaptureDependencies = Pick<UserSession, 'database' | 'device' | 'photoStore'>;

/** Stored while the camera is open, because Android may kill the app behind it. */
export interface PendingCapture {
  target: PhotoTarget;
  maxCount: number;
  route: { name: string; params?: object };
}

async function attachPhotos(
  { database, photoStore }: CaptureDependencies,
  { target, maxCount }: PendingCapture,
  getUris: () => Promise<string[]>,
): Promise<void> {
  try {
    // Older Android pickers ignore the selection limit.
    for (const uri of (await getUris()).slice(0, maxCount)) {
      await photoStore.attachPhoto(target, uri);
    }
  } finally {
    await database.write((queries) => deleteValue(queries, PENDING_CAPTURE_KEY));
  }
}

export async function capturePhotos(
  dependencies: CaptureDependencies,
  source: PhotoSource,
  capture: PendingCapture,
): Promise<void> {
  const { database, device } = dependencies;
  await database.write((queries) =>
    setValue(queries, PENDING_CAPTURE_KEY, JSON.stringify(capture)),
  );
  await attachPhotos(dependencies, capture, () =>
    device.photoPicker.pickPhotos(source, capture.maxCount),
  );
}

/** Attaches the photo of a capture that the app did not survive, after returning to its form. */
export async function recoverCapture(
  dependencies: CaptureDependencies,
  openRoute: (route: PendingCapture['route']) => void,
): Promise<void> {
  const { database, device } = dependencies;
  const json = await database.read((queries) => getValue(queries, PENDING_CAPTURE_KEY));
  if (json === null) return;
  const capture = JSON.parse(json) as PendingCapture;
  openRoute(capture.route);
  await attachPhotos(dependencies, capture, () => device.photoPicker.recoverPhotos());
}
