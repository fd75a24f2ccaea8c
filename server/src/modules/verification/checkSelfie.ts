import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { normalizePhoto } from '../files/photos.js';

/** Returns the normalized JPEG, or throws INVALID_FACE_COUNT unless it shows exactly one face. */
export async function checkSelfie(
  { rateLimiters, faceDetector }: Dependencies,
  sellerId: string,
  upload: Buffer,
): Promise<Buffer> {
  await rateLimiters.selfieCheck.consumeAttempt(sellerId);

  const jpeg = await normalizePhoto(upload);
  const faceCount = await faceDetector.countFaces(jpeg);
  if (faceCount !== 1) {
    throw new ApiError('INVALID_FACE_COUNT', `Expected 1 face in the selfie, found ${faceCount}`);
  }
  return jpeg;
}
