import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../DeviceServices';

// The document directory, because the OS may purge the cache directory before an upload.
function getFile(localPath: string): File {
  return new File(Paths.document, localPath);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const expoPhotoFiles: PhotoFiles = {
  async saveFile(temporaryUri, localPath) {
    const destination = getFile(localPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination);
  },

  async getFileUri(localPath) {
    const file = getFile(localPath);
    return file.exists ? file.uri : null;
  },

  async getUploadPart(localPath) {
    const file = getFile(localPath);
    if (!file.exists) return null;
    // React Native's FormData streams a file from this descriptor, which the DOM types lack.
    return { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
  },

  async deleteFile(localPath) {
    deleteIfPresent(getFile(localPath));
  },

  async deleteTemporaryFile(temporaryUri) {
    deleteIfPresent(new File(temporaryUri));
  },

  async getDirectorySizeBytes(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
};
