import { createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoFiles } from '../../src/shared/device/DeviceServices';

const store = createStore('beltround-photos', 'files');

export const browserPhotoFiles: PhotoFiles = {
  async saveFile(temporaryUri, localPath) {
    const response = await fetch(temporaryUri);
    await set(localPath, await response.blob(), store);
  },

  async getFileUri(localPath) {
    const blob = await get<Blob>(localPath, store);
    return blob ? URL.createObjectURL(blob) : null;
  },

  getUploadPart: async (localPath) => (await get<Blob>(localPath, store)) ?? null,

  deleteFile: (localPath) => del(localPath, store),

  deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),

  async getDirectorySizeBytes(directoryPath) {
    return (await entries<string, Blob>(store))
      .filter(([localPath]) => localPath.startsWith(`${directoryPath}/`))
      .reduce((sizeBytes, [, blob]) => sizeBytes + blob.size, 0);
  },
};
