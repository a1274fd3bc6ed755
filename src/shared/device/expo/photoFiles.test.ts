import { expoPhotoFiles } from './photoFiles';

const mockFileSystem = { container: '', uris: new Set<string>() };

jest.mock('expo-file-system', () => ({
  Paths: {
    get document() {
      return `${mockFileSystem.container}/Documents`;
    },
  },
  File: class {
    uri: string;
    parentDirectory = { create() {} };
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockFileSystem.uris.has(this.uri);
    }
    delete() {
      mockFileSystem.uris.delete(this.uri);
    }
    async move(destination: { uri: string }) {
      mockFileSystem.uris.delete(this.uri);
      mockFileSystem.uris.add(destination.uri);
    }
  },
}));

beforeEach(async () => {
  mockFileSystem.container = 'file:///old';
  mockFileSystem.uris = new Set(['file:///old/Caches/small.jpg']);
  await expoPhotoFiles.saveFile('file:///old/Caches/small.jpg', 'photos/1/a.jpg');
});

it('moves a photo out of the cache directory, which the OS may purge', () => {
  expect([...mockFileSystem.uris]).toEqual(['file:///old/Documents/photos/1/a.jpg']);
});

it('finds a photo after an update has moved the container', async () => {
  mockFileSystem.container = 'file:///new';
  mockFileSystem.uris = new Set(['file:///new/Documents/photos/1/a.jpg']);

  expect(await expoPhotoFiles.getUploadPart('photos/1/a.jpg')).toMatchObject({
    uri: 'file:///new/Documents/photos/1/a.jpg',
    type: 'image/jpeg',
  });
});

it('has no upload part for a missing file', async () => {
  expect(await expoPhotoFiles.getUploadPart('photos/1/missing.jpg')).toBeNull();
});

it('deletes a temporary file by its URI', async () => {
  mockFileSystem.uris.add('file:///old/Caches/original.jpg');
  await expoPhotoFiles.deleteTemporaryFile('file:///old/Caches/original.jpg');

  expect([...mockFileSystem.uris]).toEqual(['file:///old/Documents/photos/1/a.jpg']);
});
