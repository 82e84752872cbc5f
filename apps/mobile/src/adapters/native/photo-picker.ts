import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../photo-picker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

async function convertToJpeg(uri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size is upright, whereas the picker's may ignore the EXIF orientation.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
    const isLandscape = original.width >= original.height;
    context.resize(isLandscape ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return { uri: jpeg.uri };
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    const photos: PickedPhoto[] = [];
    // Sequential, because a decoded 48-megapixel photo occupies about 200 MB.
    for (const asset of assets?.slice(0, maxCount) ?? []) {
      photos.push(await convertToJpeg(asset.uri));
    }
    return photos;
  },
};
