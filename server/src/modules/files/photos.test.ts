import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createDecompressionBomb, createPhoto } from '../../../test/factories/photos.js';
import { normalizePhoto } from './photos.js';

const SVG_IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';

it('removes EXIF data', async () => {
  const upload = await sharp(await createPhoto())
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '30/1 2/1 0/1' } })
    .toBuffer();

  const jpeg = await normalizePhoto(upload);

  expect(await sharp(upload).metadata()).toHaveProperty('exif');
  expect(await sharp(jpeg).metadata()).not.toHaveProperty('exif');
});

it('rotates the pixels by the EXIF orientation', async () => {
  const upload = await sharp(await createPhoto({ width: 40, height: 20 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const jpeg = await normalizePhoto(upload);

  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 20, height: 40 });
});

it('scales the longer side down to 1600 pixels', async () => {
  const jpeg = await normalizePhoto(await createPhoto({ width: 3200, height: 800 }));

  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1600, height: 400 });
});

it.each(['png', 'webp'])('converts a %s image to JPEG', async (format) => {
  const upload = await sharp(await createPhoto())
    .toFormat(format)
    .toBuffer();

  const jpeg = await normalizePhoto(upload);

  expect((await sharp(jpeg).metadata()).format).toBe('jpeg');
});

it('refuses a JPEG whose pixel data is truncated', async () => {
  const photo = await createPhoto({ width: 800, height: 600 });
  const upload = photo.subarray(0, photo.length / 2);

  await expect(normalizePhoto(upload)).rejects.toMatchObject({ code: 'INVALID_IMAGE' });
});

it.each([
  ['an empty file', ''],
  ['a text file', 'plain text'],
  ['an SVG image', SVG_IMAGE],
])('refuses %s', async (_case, content) => {
  const upload = Buffer.from(content);

  await expect(normalizePhoto(upload)).rejects.toMatchObject({ code: 'INVALID_IMAGE' });
});

it('refuses a photo over 25 megapixels', async () => {
  const upload = await createPhoto({ width: 5001, height: 5000 });

  await expect(normalizePhoto(upload)).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
});

it('refuses a decompression bomb from its header', async () => {
  const upload = await createDecompressionBomb();

  await expect(normalizePhoto(upload)).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
});
