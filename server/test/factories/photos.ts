import { readFileSync } from 'node:fs';
import sharp from 'sharp';

export const FACE_FIXTURES_DIRECTORY = new URL('../fixtures/faces/', import.meta.url);

export function readFaceFixture(fileName: string) {
  return readFileSync(new URL(fileName, FACE_FIXTURES_DIRECTORY));
}

/** A JPEG of one colour. */
export function createPhoto({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
}

/** A small JPEG whose header declares 3,600 megapixels. */
export async function createDecompressionBomb() {
  const jpeg = await createPhoto();
  // The start-of-frame segment holds the height at byte 5 and the width at byte 7.
  const frameOffset = jpeg.indexOf('ffc0', 'hex');
  jpeg.writeUInt16BE(60_000, frameOffset + 5);
  jpeg.writeUInt16BE(60_000, frameOffset + 7);
  return jpeg;
}
