import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../DeviceServices';

const MAX_LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

function getAssetUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export const expoPhotoPicker: PhotoPicker = {
  async requestPermission(source) {
    // The system photo picker runs outside the app and needs no library permission.
    if (source === 'library') return true;
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async pickPhotos(source, maxCount) {
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          });
    return getAssetUris(result);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getAssetUris(result) : [];
  },

  async compressPhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The rendered size has the EXIF rotation applied; the size that the picker reports may not.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_LONG_EDGE_PX) {
      context.resize(width >= height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX });
    }
    const resized = await context.renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    [original, resized, context].forEach((nativeObject) => nativeObject.release());
    return saved.uri;
  },
};
