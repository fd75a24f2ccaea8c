import { describe, expect, it } from 'vitest';
import { createAcceptedOrder, createPendingOrder } from '../../../test/factories/orders.js';
import {
  createApprovedSeller,
  createCatalogItem,
  createOnlineSeller,
  getPositionAtDistance,
  listNearbySellers,
  sendPing,
  updateSellerProfile,
} from '../../../test/factories/sellers.js';
import { BUYER_POSITION, createBuyer } from '../../../test/factories/users.js';
import { advanceClock } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/time.js';

describe('which sellers are listed', () => {
  it('is empty while no seller is online', async () => {
    await createApprovedSeller();

    expect(await listNearbySellers()).toEqual([]);
  });

  it('lists a seller who goes online 3 km away, with price, rating and distance', async () => {
    const seller = await createApprovedSeller({ priceCents: 9900 });
    await updateSellerProfile(seller, { ratingAvg: 4.5, ratingCount: 2 });

    await seller.client
      .put('/sellers/me/availability')
      .send({ online: true, ...getPositionAtDistance(3) });

    expect(await listNearbySellers()).toMatchObject([
      { id: seller.id, lowestGasItem: { priceCents: 9900 }, ratingAvg: 4.5, distanceKm: 3 },
    ]);
  });

  it('uses a radius of 5 km by default', async () => {
    await createOnlineSeller({ name: 'Inside', distanceKm: 4.99 });
    await createOnlineSeller({ name: 'Outside', distanceKm: 5.01 });

    expect(await listNearbySellers()).toMatchObject([{ name: 'Inside' }]);
  });

  it('omits a seller whose last ping is 2 minutes old', async () => {
    await createOnlineSeller();

    advanceClock(2 * MINUTE_MS);

    expect(await listNearbySellers()).toEqual([]);
  });

  it('lists a seller with an active order as busy', async () => {
    await createAcceptedOrder();

    expect(await listNearbySellers()).toMatchObject([{ isBusy: true }]);
  });

  it('lists a seller with only a pending offer as free', async () => {
    await createPendingOrder();

    expect(await listNearbySellers()).toMatchObject([{ isBusy: false }]);
  });

  it('lists a seller who has no gas in stock', async () => {
    await createOnlineSeller({ stock: 0 });

    expect(await listNearbySellers()).toMatchObject([{ lowestGasItem: null }]);
  });
});

describe('sort order', () => {
  it('puts a nearer seller before a cheaper one', async () => {
    await createOnlineSeller({ name: 'Cheaper', distanceKm: 1.1, priceCents: 9000 });
    await createOnlineSeller({ name: 'Nearer', distanceKm: 1, priceCents: 12_000 });

    expect(await listNearbySellers()).toMatchObject([{ name: 'Nearer' }, { name: 'Cheaper' }]);
  });

  it('puts the cheaper seller first when the displayed distances are equal', async () => {
    await createOnlineSeller({ name: 'Nearer', distanceKm: 0.96, priceCents: 12_000 });
    await createOnlineSeller({ name: 'Cheaper', distanceKm: 1.04, priceCents: 9000 });

    expect(await listNearbySellers()).toMatchObject([{ name: 'Cheaper' }, { name: 'Nearer' }]);
  });

  it('puts a seller without gas last among equal distances', async () => {
    await createOnlineSeller({ name: 'No gas', stock: 0 });
    await createOnlineSeller({ name: 'Has gas', stock: 1 });

    expect(await listNearbySellers()).toMatchObject([{ name: 'Has gas' }, { name: 'No gas' }]);
  });
});

describe('lowestGasItem', () => {
  it('is the cheapest gas item of any size', async () => {
    const seller = await createOnlineSeller({ priceCents: 11_500 });
    await createCatalogItem(seller, { sizeLabel: '5 kg', priceCents: 6000 });

    expect(await listNearbySellers()).toMatchObject([{ lowestGasItem: { sizeLabel: '5 kg' } }]);
  });

  it.each([{ category: 'water' }, { active: false }, { stock: 0 }])(
    'ignores a cheaper item with %o',
    async (fields) => {
      const seller = await createOnlineSeller({ priceCents: 11_500 });
      await createCatalogItem(seller, { priceCents: 1800, ...fields });

      expect(await listNearbySellers()).toMatchObject([{ lowestGasItem: { priceCents: 11_500 } }]);
    },
  );

  it.each(['13 kg', 'P13', '13kg'])('has the size of sizeLabel=%s', async (sizeLabel) => {
    await createCatalogItem(await createOnlineSeller(), { sizeLabel: '5 kg', priceCents: 6000 });

    const sellers = await listNearbySellers({ sizeLabel });

    expect(sellers).toMatchObject([{ lowestGasItem: { sizeLabel: '13 kg' } }]);
  });

  it('is null for a seller without the requested size', async () => {
    await createOnlineSeller();

    const sellers = await listNearbySellers({ sizeLabel: '45 kg' });

    expect(sellers).toMatchObject([{ lowestGasItem: null }]);
  });

  it('has any size when sizeLabel is empty', async () => {
    const seller = await createOnlineSeller();

    const sellers = await listNearbySellers({ sizeLabel: '' });

    expect(sellers).toMatchObject([{ lowestGasItem: { id: seller.item.id } }]);
  });
});

it('estimates 15 minutes for 3 km', async () => {
  await createOnlineSeller({ distanceKm: 3 });

  expect(await listNearbySellers()).toMatchObject([{ etaMinutes: 15 }]);
});

it('gives an unrated seller a ratingAvg and ratingCount of 0', async () => {
  await createOnlineSeller();

  expect(await listNearbySellers()).toMatchObject([{ ratingAvg: 0, ratingCount: 0 }]);
});

it.each([
  ['a pole', { lat: 90, lng: 0 }, 0],
  ['the antipode', { lat: 0, lng: 180 }, 0],
  ['subnormal coordinates', { lat: 5e-324, lng: 5e-324 }, 1],
])('measures the distance from (0, 0) to %s', async (_name, position, expectedCount) => {
  await sendPing(await createOnlineSeller(), { lat: 0, lng: 0 });

  expect(await listNearbySellers(position)).toHaveLength(expectedCount);
});

it.each([
  ['lat', ''],
  ['lat', 91],
  ['lng', undefined],
  ['radiusKm', 0.9],
  ['radiusKm', 16],
])('refuses %s=%s', async (field, value) => {
  const buyer = await createBuyer();

  const response = await buyer.client
    .get('/sellers/nearby')
    .query({ ...BUYER_POSITION, [field]: value });

  expect(response.body.fieldErrors).toHaveProperty(field);
});
