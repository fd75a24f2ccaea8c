import { randomInt } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { countOutcomes } from '../../../test/concurrency.js';
import { createDraftSeller, updateSellerProfile } from '../../../test/factories/sellers.js';
import { createBuyer, createReviewer } from '../../../test/factories/users.js';
import {
  approveSeller,
  createPendingSeller,
  createRejectedSeller,
  rejectSeller,
  submitVerification,
} from '../../../test/factories/verifications.js';
import { connectSocket, waitForEvent } from '../../../test/sockets.js';
import { advanceClock, clock, dependencies } from '../../../test/testServer.js';
import { getSellerProfile } from '../sellers/profile.js';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

describe.each([
  ['approve', 'approved', approveSeller],
  ['reject', 'rejected', rejectSeller],
])('%s', (action, expectedStatus, reviewSeller) => {
  it(`sets the verification to ${expectedStatus}`, async () => {
    const response = await reviewSeller(await createPendingSeller());

    expect(response.body.verification).toBe(expectedStatus);
  });

  it('notifies the seller', async () => {
    const seller = await createPendingSeller();
    const notification = waitForEvent(await connectSocket(seller), 'notification:new');

    await reviewSeller(seller);

    expect(await notification).toMatchObject({ kind: `verification_${expectedStatus}` });
  });

  it('refuses a verification that was already reviewed', async () => {
    const response = await reviewSeller(await createRejectedSeller());

    expect(response).toMatchObject({ status: 409, body: { code: 'ALREADY_REVIEWED' } });
  });

  it('accepts the submittedAt of the latest submission', async () => {
    const seller = await createPendingSeller();

    const response = await reviewSeller(seller, { submittedAt: clock.getNow() });

    expect(response.status).toBe(200);
  });

  it('refuses the submittedAt of a submission that the seller has replaced', async () => {
    const submittedAt = clock.getNow();
    const seller = await createRejectedSeller();
    advanceClock(1000);
    await submitVerification(seller);

    const response = await reviewSeller(seller, { submittedAt });

    expect(response.body.message).toContain('is not the latest submission');
  });

  it.each([
    ['a draft seller', createDraftSeller],
    ['a buyer', createBuyer],
  ])('answers 404 for %s', async (_description, createUser) => {
    const response = await reviewSeller(await createUser());

    expect(response.status).toBe(404);
  });

  it('is forbidden to the seller', async () => {
    const seller = await createPendingSeller();

    const response = await seller.client.post(`/verifications/${seller.id}/${action}`);

    expect(response.status).toBe(403);
  });
});

it('generates a referral code of 6 characters without O, I, 0 or 1 at approval', async () => {
  const seller = await createPendingSeller();

  await approveSeller(seller);

  const { referralCode } = await getSellerProfile(dependencies, seller.id);
  expect(referralCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
});

it('generates another referral code when the first is in use', async () => {
  await updateSellerProfile(await createDraftSeller(), { referralCode: 'AAAAAA' });
  const seller = await createPendingSeller();
  const alphabetIndexes = [0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 1];
  for (const index of alphabetIndexes) randomInt.mockReturnValueOnce(index);

  await approveSeller(seller);

  expect((await getSellerProfile(dependencies, seller.id)).referralCode).toBe('BBBBBB');
});

it('records the reviewer and the time', async () => {
  const seller = await createPendingSeller();
  const reviewer = await createReviewer();

  const response = await reviewer.client.post(`/verifications/${seller.id}/approve`);

  expect(response.body).toMatchObject({
    reviewedBy: reviewer.id,
    reviewedAt: clock.getNow().toISOString(),
  });
});

it("shows the seller a rejection's reason", async () => {
  const seller = await createPendingSeller();

  await rejectSeller(seller, { reason: 'A foto está cortada' });

  expect((await seller.client.get('/sellers/me')).body.rejectReason).toBe('A foto está cortada');
});

it('refuses a rejection with a blank reason', async () => {
  const response = await rejectSeller(await createPendingSeller(), { reason: '  ' });

  expect(response.body.fieldErrors).toHaveProperty('reason');
});

it('applies only one of several concurrent reviews', async () => {
  const seller = await createPendingSeller();
  const reviewer = await createReviewer();

  const responses = await Promise.all(
    ['approve', 'reject', 'approve', 'reject'].map((action) =>
      reviewer.client.post(`/verifications/${seller.id}/${action}`).send({ reason: 'Ilegível' }),
    ),
  );

  expect(countOutcomes(responses)).toEqual({ OK: 1, ALREADY_REVIEWED: 3 });
});
