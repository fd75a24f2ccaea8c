import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Photo } from '../../platform/types';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.75;

/** Re-encodes a photo as a JPEG whose longer side is at most MAX_SIDE_PX. */
export async function compressPhoto({ uri }: Photo): Promise<Photo> {
  // A camera can report the size before its EXIF rotation, so the decoded image is measured.
  const decodedImage = await ImageManipulator.manipulate(uri).renderAsync();
  const image = await limitImageSize(decodedImage);
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

async function limitImageSize(image: ImageRef): Promise<ImageRef> {
  if (Math.max(image.width, image.height) <= MAX_SIDE_PX) return image;

  const size = image.width > image.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
  return ImageManipulator.manipulate(image).resize(size).renderAsync();
}
