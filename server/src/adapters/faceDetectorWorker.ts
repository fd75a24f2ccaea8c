import sharp from 'sharp';
import { loadFaceModels } from './faceDetectorModels.js';

const INPUT_SIDE_PIXELS = 512;

interface Orientation {
  rotationDegrees: number;
  minFaceScore: number;
}

// Some Android phones save a sideways photo without an EXIF orientation. Each rotation is another
// chance of a false positive, so it requires a higher score.
const ORIENTATIONS: Orientation[] = [
  { rotationDegrees: 0, minFaceScore: 0.5 },
  { rotationDegrees: 90, minFaceScore: 0.9 },
  { rotationDegrees: 270, minFaceScore: 0.9 },
  { rotationDegrees: 180, minFaceScore: 0.9 },
];

// No top-level await: on Node 20, tsx loads a worker thread's modules as CommonJS.
const humanPromise = loadFaceModels();

export default async function countFaces(jpeg: Uint8Array): Promise<number> {
  for (const orientation of ORIENTATIONS) {
    const faceCount = await countFacesInOrientation(jpeg, orientation);
    if (faceCount > 0) return faceCount;
  }
  return 0;
}

async function countFacesInOrientation(
  jpeg: Uint8Array,
  { rotationDegrees, minFaceScore }: Orientation,
): Promise<number> {
  const human = await humanPromise;
  const pixels = await sharp(jpeg)
    .rotate(rotationDegrees)
    .resize(INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS, { fit: 'contain' })
    .raw()
    .toBuffer();

  const tensor = human.tf.tensor4d(pixels, [1, INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS, 3], 'float32');
  try {
    const { face: faces, error } = await human.detect(tensor);
    if (error) throw new Error(`Face detection failed: ${error}`);
    return faces.filter((face) => face.faceScore >= minFaceScore).length;
  } finally {
    tensor.dispose();
  }
}
