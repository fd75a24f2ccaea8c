import { describe, expect, it } from 'vitest';
import {
  createAcceptedOrder,
  createPendingOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import {
  createApprovedSeller,
  createDraftSeller,
  createOnlineSeller,
  getSellerRow,
  listNearbySellers,
  updateSellerProfile,
} from '../../../test/factories/sellers.js';
import { clock, dependencies } from '../../../test/testServer.js';
import { setAvailability } from './setAvailability.js';

function goOnline(seller, position = { lat: -30.03, lng: -51.21 }) {
  return seller.client.put('/sellers/me/availability').send({ online: true, ...position });
}

function goOffline(seller) {
  return seller.client.put('/sellers/me/availability').send({ online: false });
}

describe('going online', () => {
  it('stores the position and its time in the profile', async () => {
    const seller = await createApprovedSeller();

    await goOnline(seller, { lat: -30.028765, lng: -51.204321 });

    expect((await seller.client.get('/sellers/me')).body).toMatchObject({
      online: true,
      lastLat: -30.028765,
      lastLng: -51.204321,
      lastSeenAt: clock.getNow().toISOString(),
    });
  });

  it('resets the count of expired offers', async () => {
    const seller = await createApprovedSeller();
    await updateSellerProfile(seller, { consecutiveExpiredOfferCount: 3 });

    await goOnline(seller);

    expect((await getSellerRow(seller)).consecutiveExpiredOfferCount).toBe(0);
  });

  it('requires a position', async () => {
    const { body } = await goOnline(await createApprovedSeller(), {});

    expect(Object.keys(body.fieldErrors)).toEqual(['lat', 'lng']);
  });

  it.each(['draft', 'pending_review', 'rejected'])(
    'is refused with verification=%s',
    async (verification) => {
      const seller = await createDraftSeller();
      await updateSellerProfile(seller, { verification });

      const response = await goOnline(seller);

      expect(response).toMatchObject({ status: 409, body: { code: 'SELLER_NOT_APPROVED' } });
    },
  );

  it('is refused while a deletion request is pending', async () => {
    const seller = await createApprovedSeller({ deletionRequestedAt: clock.getNow() });

    const response = await goOnline(seller);

    expect(response.body.code).toBe('FORBIDDEN');
  });

  it('is refused for a seller who was suspended after the request was authenticated', async () => {
    const seller = await createApprovedSeller({ suspendedAt: clock.getNow() });

    const result = setAvailability(dependencies, seller.id, { online: true, lat: -30, lng: -51 });

    await expect(result).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
  });

  it('is refused while billing is blocked', async () => {
    const seller = await createApprovedSeller();
    await updateSellerProfile(seller, { billingBlocked: true });

    const response = await goOnline(seller);

    expect(response).toMatchObject({ status: 409, body: { code: 'BILLING_BLOCKED' } });
  });
});

describe('going offline', () => {
  it('removes only that seller from the nearby list', async () => {
    const seller = await createOnlineSeller();
    const otherSeller = await createOnlineSeller();

    await goOffline(seller);

    expect(await listNearbySellers()).toMatchObject([{ id: otherSeller.id }]);
  });

  it('cancels a pending offer', async () => {
    const seller = await createOnlineSeller();
    const order = await createPendingOrder({ seller });

    await goOffline(seller);

    expect(await getOrder(seller, order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'seller_unavailable',
    });
  });

  it('leaves an active order unchanged', async () => {
    const seller = await createOnlineSeller();
    const order = await createAcceptedOrder({ seller });

    await goOffline(seller);

    expect((await getOrder(seller, order)).status).toBe('accepted');
  });

  it('is allowed while billing is blocked', async () => {
    const seller = await createOnlineSeller();
    await updateSellerProfile(seller, { billingBlocked: true });

    expect((await goOffline(seller)).body.online).toBe(false);
  });
});
