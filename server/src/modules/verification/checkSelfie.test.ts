import { expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import { readFaceFixture } from '../../../test/factories/photos.js';
import { createDraftSeller } from '../../../test/factories/sellers.js';
import { submitVerification } from '../../../test/factories/verifications.js';
import { db, faceDetector } from '../../../test/testServer.js';
import { photos } from '../../db/schema/photos.js';

const SELFIE = readFaceFixture('one-face-dark.jpg');

function checkSelfie(seller, selfie = SELFIE) {
  return seller.client.post('/verification/selfie-check').attach('selfie', selfie, 'selfie.jpg');
}

async function createSellerWithChecks(checkCount: number) {
  const seller = await createDraftSeller();
  await runConcurrently(checkCount, () => checkSelfie(seller).expect(204));
  return seller;
}

it('accepts a selfie with one face', async () => {
  faceDetector.countFaces.mockResolvedValue(1);

  const response = await checkSelfie(await createDraftSeller());

  expect(response.status).toBe(204);
});

it.each([0, 2])('refuses a selfie with %i faces', async (faceCount) => {
  faceDetector.countFaces.mockResolvedValue(faceCount);

  const response = await checkSelfie(await createDraftSeller());

  expect(response).toMatchObject({ status: 409, body: { code: 'INVALID_FACE_COUNT' } });
});

it('does not store the selfie', async () => {
  await checkSelfie(await createDraftSeller());

  expect(await db.$count(photos)).toBe(0);
});

it.each([
  ['a truncated JPEG', 'INVALID_IMAGE', SELFIE.subarray(0, 10_000)],
  ['a text file', 'INVALID_IMAGE', Buffer.from('not an image')],
  ['an empty file', 'INVALID_IMAGE', Buffer.alloc(0)],
  ['a file over 5 MB', 'PAYLOAD_TOO_LARGE', Buffer.alloc(6_000_000)],
])('refuses %s with %s', async (_description, expectedCode, upload) => {
  const response = await checkSelfie(await createDraftSeller(), upload);

  expect(response.body.code).toBe(expectedCode);
});

it("refuses a seller's 21st check", async () => {
  const seller = await createSellerWithChecks(20);

  const response = await checkSelfie(seller);

  expect(response).toMatchObject({ status: 429, body: { code: 'RATE_LIMITED' } });
});

it('applies the same rate limit to a submission', async () => {
  const seller = await createSellerWithChecks(20);

  const response = await submitVerification(seller);

  expect(response.status).toBe(429);
});

it("does not count another seller's checks", async () => {
  await createSellerWithChecks(20);

  const response = await checkSelfie(await createDraftSeller());

  expect(response.status).toBe(204);
});
