import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createPhoto,
  FACE_FIXTURES_DIRECTORY,
  readFaceFixture,
} from '../../test/factories/photos.js';
import { normalizePhoto } from '../modules/files/photos.js';
import { createFaceDetector } from './faceDetector.js';

const FACE_COUNT_BY_PREFIX = { no: 0, one: 1, two: 2 };
const fileNames = readdirSync(FACE_FIXTURES_DIRECTORY).filter((name) => name.endsWith('.jpg'));
const faceDetector = createFaceDetector();

function getExpectedCount(fileName: string) {
  return FACE_COUNT_BY_PREFIX[fileName.split('-')[0]];
}

async function countFaces(upload: Buffer) {
  return faceDetector.countFaces(await normalizePhoto(upload));
}

describe.each(fileNames)('%s', (fileName) => {
  const expectedCount = getExpectedCount(fileName);

  it(`has a face count of ${expectedCount}`, async () => {
    expect(await countFaces(readFaceFixture(fileName))).toBe(expectedCount);
  });

  it.each([90, 180, 270])('has the same count when rotated by %i degrees', async (degrees) => {
    const photo = await sharp(readFaceFixture(fileName)).autoOrient().rotate(degrees).toBuffer();

    expect(await countFaces(photo)).toBe(expectedCount);
  });
});

it('finds the face in a greyscale photo', async () => {
  const photo = await sharp(readFaceFixture('one-face-hopper.jpg')).toColourspace('b-w').toBuffer();

  expect(await countFaces(photo)).toBe(1);
});

it.each([
  [1, 1],
  [1600, 1],
])('finds no face in a photo of %i x %i pixels', async (width, height) => {
  expect(await countFaces(await createPhoto({ width, height }))).toBe(0);
});

it("does not reuse one photo's result for the next", async () => {
  const fileNamesByCount = ['no-face-brick.jpg', 'one-face-hopper.jpg', 'two-faces.jpg'];
  // Each count follows each other count once.
  const expectedCounts = [0, 1, 2, 0, 2, 1, 0];
  const jpegs = await Promise.all(
    expectedCounts.map((count) => normalizePhoto(readFaceFixture(fileNamesByCount[count]))),
  );

  const counts = await Promise.all(jpegs.map(faceDetector.countFaces));

  expect(counts).toEqual(expectedCounts);
});
