import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync } from 'expo-image-picker';

import { expoPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function compressImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///small.jpg' }));
  const resize = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync, release() {} });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, renderAsync, release() {} });
  await expoPhotoPicker.compressPhoto('file:///original.heic');
  return { resize, saveAsync };
}

describe('compressPhoto', () => {
  it.each([
    [3000, 4000, [[{ height: 1600 }]]],
    [4000, 3000, [[{ width: 1600 }]]],
    [1600, 1200, []],
    [800, 600, []],
  ])(
    'limits the long edge of a %i × %i image to 1,600 px',
    async (width, height, expectedCalls) => {
      const { resize } = await compressImage(width, height);

      expect(resize.mock.calls).toEqual(expectedCalls);
    },
  );

  it('saves a JPEG of quality 0.8', async () => {
    const { saveAsync } = await compressImage(800, 600);

    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });
});

it.each([
  [{ canceled: false, assets: [{ uri: 'file:///taken.jpg' }] }, ['file:///taken.jpg']],
  [{ canceled: true, assets: null }, []],
  [{ code: 'ERR_CAMERA', message: 'Failed' }, []],
  [null, []],
])('recoverPhotos turns the pending result %j into %j', async (result, expectedUris) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await expoPhotoPicker.recoverPhotos()).toEqual(expectedUris);
});
