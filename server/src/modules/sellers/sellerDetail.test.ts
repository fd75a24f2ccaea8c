import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import { createAcceptedOrder } from '../../../test/factories/orders.js';
import {
  createCatalogItem,
  createDraftSeller,
  createOnlineSeller,
  sendPing,
  updateSellerProfile,
} from '../../../test/factories/sellers.js';
import { BUYER_POSITION, createBuyer } from '../../../test/factories/users.js';
import { advanceClock, clock } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/time.js';

async function getAsBuyer(path, query = BUYER_POSITION) {
  const buyer = await createBuyer();
  return buyer.client.get(path).query(query);
}

async function createSellerWithCode(referralCode, fields = {}) {
  const seller = await createOnlineSeller(fields);
  await updateSellerProfile(seller, { referralCode });
  return seller;
}

function lookUpCodeRepeatedly(buyer, code, count) {
  return runConcurrently(count, () => buyer.client.get(`/sellers/by-code/${code}`));
}

describe('by id', () => {
  it('returns an online seller with the distance and estimate', async () => {
    const seller = await createOnlineSeller({ distanceKm: 3 });

    const { body } = await getAsBuyer(`/sellers/${seller.id}`);

    expect(body).toMatchObject({ isOnline: true, isBusy: false, distanceKm: 3, etaMinutes: 15 });
  });

  it('has no distance when the query has no position', async () => {
    const seller = await createOnlineSeller();

    const { body } = await getAsBuyer(`/sellers/${seller.id}`, {});

    expect(body).toMatchObject({ distanceKm: null, etaMinutes: null });
  });

  it('refuses lat without lng', async () => {
    const seller = await createOnlineSeller();

    const { body } = await getAsBuyer(`/sellers/${seller.id}`, { lat: -30 });

    expect(body.code).toBe('VALIDATION_FAILED');
  });

  it('lists the active items, in stock or not', async () => {
    const seller = await createOnlineSeller({ stock: 0 });
    await createCatalogItem(seller, { active: false });

    const { body } = await getAsBuyer(`/sellers/${seller.id}`);

    expect(body.catalog).toMatchObject([{ id: seller.item.id, stock: 0 }]);
  });

  it('marks a seller with an active order as busy', async () => {
    const order = await createAcceptedOrder();

    const { body } = await getAsBuyer(`/sellers/${order.sellerId}`);

    expect(body.isBusy).toBe(true);
  });

  it('marks a seller whose last ping is 2 minutes old as offline', async () => {
    const seller = await createOnlineSeller();
    advanceClock(2 * MINUTE_MS);

    const { body } = await getAsBuyer(`/sellers/${seller.id}`);

    expect(body.isOnline).toBe(false);
  });

  it('has no position or distance for an offline seller', async () => {
    const seller = await createOnlineSeller();
    await updateSellerProfile(seller, { online: false });

    const { body } = await getAsBuyer(`/sellers/${seller.id}`);

    expect(body).toMatchObject({ lat: null, lng: null, distanceKm: null, etaMinutes: null });
  });

  it('does not find a seller who is not approved', async () => {
    const seller = await createDraftSeller();

    expect((await getAsBuyer(`/sellers/${seller.id}`)).status).toBe(404);
  });

  it.each(['suspendedAt', 'purgedAt'])('does not find a seller with %s set', async (field) => {
    const seller = await createOnlineSeller({ [field]: clock.getNow() });

    expect((await getAsBuyer(`/sellers/${seller.id}`)).status).toBe(404);
  });
});

describe('by referral code', () => {
  it('opens the store of an online seller 20 km away', async () => {
    const seller = await createSellerWithCode('K7MQ4X', { distanceKm: 20 });

    const { body } = await getAsBuyer('/sellers/by-code/K7MQ4X');

    expect(body).toMatchObject({
      id: seller.id,
      distanceKm: 20,
      catalog: [{ id: seller.item.id }],
    });
  });

  it('ignores letter case and spaces', async () => {
    const seller = await createSellerWithCode('K7MQ4X');

    const { body } = await getAsBuyer(`/sellers/by-code/${encodeURIComponent(' k7m q4x ')}`);

    expect(body.id).toBe(seller.id);
  });

  it.each(['ZZZZZZ', 'K7MQ4', 'K7MQ40', 'K7MQ4_'])('does not find the code %s', async (code) => {
    await createSellerWithCode('K7MQ4X');

    const { body } = await getAsBuyer(`/sellers/by-code/${code}`);

    expect(body.code).toBe('NOT_FOUND');
  });

  it('refuses the code of an offline seller', async () => {
    await updateSellerProfile(await createSellerWithCode('K7MQ4X'), { online: false });

    const response = await getAsBuyer('/sellers/by-code/K7MQ4X');

    expect(response).toMatchObject({ status: 409, body: { code: 'SELLER_OFFLINE' } });
  });

  it('limits a buyer after 20 unknown codes', async () => {
    const buyer = await createBuyer();
    await lookUpCodeRepeatedly(buyer, 'ZZZZZZ', 20);

    const { body } = await buyer.client.get('/sellers/by-code/K7MQ4X');

    expect(body.code).toBe('RATE_LIMITED');
  });

  it('does not count a known code towards the limit', async () => {
    await createSellerWithCode('K7MQ4X');
    const buyer = await createBuyer();
    await lookUpCodeRepeatedly(buyer, 'K7MQ4X', 20);

    const response = await buyer.client.get('/sellers/by-code/K7MQ4X');

    expect(response.status).toBe(200);
  });
});

describe.each(['/sellers/nearby', '/sellers/:id', '/sellers/by-code/K7MQ4X'])('%s', (path) => {
  it.each(['52998224725', '51991234567'])('omits the CPF or phone %s', async (privateValue) => {
    const seller = await createSellerWithCode('K7MQ4X', { phone: '51991234567' });
    await updateSellerProfile(seller, { cpf: '52998224725' });

    const { text } = await getAsBuyer(path.replace(':id', seller.id));

    expect(text).toContain(seller.id);
    expect(text).not.toContain(privateValue);
  });

  it('holds the position only rounded to 3 decimals', async () => {
    const seller = await createSellerWithCode('K7MQ4X');
    await sendPing(seller, { lat: -30.028765, lng: -51.204321 });

    const { text } = await getAsBuyer(path.replace(':id', seller.id));

    expect(text.match(/-?\d+\.\d{2,}/g)).toEqual(['-30.029', '-51.204']);
  });
});
