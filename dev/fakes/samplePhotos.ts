import { Asset } from 'expo-asset';
import type { Photo } from '../../src/platform/types';

export const SAMPLE_PHOTOS = {
  'One face': require('./images/one-face.jpg'),
  'No face': require('./images/no-face.jpg'),
  Doorstep: require('./images/doorstep.jpg'),
  Document: require('./images/document.jpg'),
};

export type SampleName = keyof typeof SAMPLE_PHOTOS;

export function getSamplePhoto(name: SampleName): Photo {
  const { uri, width, height } = Asset.fromModule(SAMPLE_PHOTOS[name]);
  return { uri, width: width ?? 0, height: height ?? 0 };
}
