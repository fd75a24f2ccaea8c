import sharp from 'sharp';

/** A JPEG of one colour. */
export function createPhoto({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
}
