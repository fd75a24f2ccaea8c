import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import { createPhoto, readFaceFixture } from '../../../test/factories/photos.js';
import { createDraftSeller } from '../../../test/factories/sellers.js';
import { createReviewer } from '../../../test/factories/users.js';
import {
  approveSeller,
  createPendingSeller,
  createRejectedSeller,
  submitVerification,
} from '../../../test/factories/verifications.js';
import { anonymousClient, clock } from '../../../test/testServer.js';

async function getAsReviewer(path: string) {
  const reviewer = await createReviewer();
  return (await reviewer.client.get(path)).body;
}

async function listQueuedSellerIds(query = '') {
  const page = await getAsReviewer(`/verifications${query}`);
  return page.items.map((verification) => verification.sellerId);
}

describe('the queue', () => {
  it('lists the oldest submission first', async () => {
    const sellers = [await createPendingSeller(), await createPendingSeller()];

    expect(await listQueuedSellerIds()).toEqual(sellers.map((seller) => seller.id));
  });

  it('omits draft, rejected and approved sellers', async () => {
    await createDraftSeller();
    await createRejectedSeller();
    await approveSeller(await createPendingSeller());

    expect(await listQueuedSellerIds()).toEqual([]);
  });

  it('lists a resubmission last', async () => {
    const rejectedSeller = await createRejectedSeller();
    const pendingSeller = await createPendingSeller();

    await submitVerification(rejectedSeller);

    expect(await listQueuedSellerIds()).toEqual([pendingSeller.id, rejectedSeller.id]);
  });

  it('continues after 20 entries at nextCursor', async () => {
    await runConcurrently(20, createPendingSeller);
    const lastSeller = await createPendingSeller();

    const { nextCursor } = await getAsReviewer('/verifications');

    expect(await listQueuedSellerIds(`?cursor=${nextCursor}`)).toEqual([lastSeller.id]);
  });
});

describe('one verification', () => {
  it('shows the entered data and the time of submission', async () => {
    const fields = {
      name: 'Paulo Teixeira',
      cpf: '12345678909',
      phone: '51990000000',
      vehicle: 'motorcycle',
      vehiclePlate: 'JAB2C34',
      anpAuthorizationNumber: 'GLP/RS0012345',
    };
    const seller = await createPendingSeller(fields);

    const verification = await getAsReviewer(`/verifications/${seller.id}`);

    expect(verification).toMatchObject({ ...fields, submittedAt: clock.getNow().toISOString() });
  });

  it('does not exist before the seller submits', async () => {
    const seller = await createDraftSeller();

    expect(await getAsReviewer(`/verifications/${seller.id}`)).toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe.each(['selfie', 'document'])('the %s photo', (field) => {
  async function submitPhoto(photo?: Buffer) {
    const seller = await createPendingSeller({ [field]: photo });
    const verification = await getAsReviewer(`/verifications/${seller.id}`);
    return { seller, path: verification[`${field}Path`] };
  }

  it('is served to a reviewer at no more than 1600 pixels', async () => {
    const { path } = await submitPhoto(await createPhoto({ width: 2000, height: 1000 }));

    const metadata = await sharp(await getAsReviewer(path)).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 800 });
  });

  it('is served without EXIF data', async () => {
    const { path } = await submitPhoto(readFaceFixture('one-face-exif6.jpg'));

    const metadata = await sharp(await getAsReviewer(path)).metadata();

    expect(metadata.exif).toBeUndefined();
  });

  it('is not served to the seller', async () => {
    const { seller, path } = await submitPhoto();

    expect((await seller.client.get(path)).status).toBe(403);
  });

  it('is not served without a token', async () => {
    const { path } = await submitPhoto();

    expect((await anonymousClient.get(path)).status).toBe(401);
  });

  it("is not served under another seller's path", async () => {
    const { seller, path } = await submitPhoto();
    const otherSeller = await createPendingSeller();

    const body = await getAsReviewer(path.replace(seller.id, otherSeller.id));

    expect(body).toMatchObject({ code: 'NOT_FOUND' });
  });
});
