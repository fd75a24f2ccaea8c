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
