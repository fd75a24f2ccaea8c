import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { z } from 'zod';
import { getOnlyRow } from '../../db/queries.js';
import { photos } from '../../db/schema/photos.js';
import type { ServiceContext } from '../../dependencies.js';
import { ApiError } from '../../errors.js';

const MAX_INPUT_PIXELS = 25_000_000;
const MAX_SIDE_PIXELS = 1600;

// Uploads are untrusted, so every decoder is disabled except those for photo formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** The response of a route with `responseContentType: 'image/jpeg'`. */
export const jpegSchema = z.custom<Buffer>().meta({ type: 'string', format: 'binary' });

/** Decodes an upload and re-encodes it as an upright JPEG without metadata. */
export async function normalizePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throw new ApiError('INVALID_IMAGE', 'The file is empty');

  // metadata() reads only the header, so the size is checked before any pixel is decoded.
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidImage);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `${width}x${height} exceeds ${MAX_INPUT_PIXELS} pixels`,
    );
  }

  return image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(throwInvalidImage);
}

function throwInvalidImage(): never {
  throw new ApiError('INVALID_IMAGE', 'The file is not a complete JPEG, PNG or WebP image');
}

/** Stores the output of `normalizePhoto` and returns its id. */
export async function savePhoto({ db }: ServiceContext, jpeg: Buffer): Promise<string> {
  return getOnlyRow(await db.insert(photos).values({ jpeg }).returning({ id: photos.id })).id;
}

/** The caller checks that the user may see the photo. */
export async function readPhoto({ db }: ServiceContext, photoId: string): Promise<Buffer> {
  const [photo] = await db.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) throw new ApiError('NOT_FOUND', `photoId=${photoId} does not exist`);
  return photo.jpeg;
}
