import { beforeEach, expect, it } from 'vitest';
import { countOutcomes, runConcurrently } from '../../../test/concurrency.js';
import {
  createDeliveredOrder,
  createOnTheWayOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller, updateSellerProfile } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { advanceClock } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/time.js';

let buyer;
let seller;
let order;

function sendRating(fields = {}) {
  return buyer.client.post('/ratings').send({ orderId: order.id, stars: 5, ...fields });
}

async function getSellerProfile() {
  const response = await seller.client.get('/sellers/me');
  return response.body;
}

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller();
  order = await createDeliveredOrder({ seller, buyer });
});

it('offers a rating for a delivered order', async () => {
  expect(await getOrder(buyer, order)).toMatchObject({ canRate: true, rating: null });
});

it("updates the seller's average", async () => {
  await updateSellerProfile(seller, { ratingAvg: 5, ratingCount: 3 });

  await sendRating({ stars: 4 });

  expect((await getOrder(buyer, order)).seller).toMatchObject({ ratingAvg: 4.75, ratingCount: 4 });
});

it('does not offer a rating again', async () => {
  await sendRating({ stars: 4 });

  expect(await getOrder(buyer, order)).toMatchObject({
    rating: { stars: 4, comment: null },
    canRate: false,
  });
});

it('returns the rating with its trimmed comment', async () => {
  const response = await sendRating({ stars: 5, comment: ' Chegou rápido 👍 ' });

  expect(response.body).toMatchObject({ orderId: order.id, stars: 5, comment: 'Chegou rápido 👍' });
});

it('allows one of 5 concurrent ratings of an order', async () => {
  const responses = await runConcurrently(5, () => sendRating());

  expect(countOutcomes(responses)).toEqual({ OK: 1, ALREADY_RATED: 4 });
});

it('includes every concurrent rating in the average', async () => {
  const ratings = [];
  for (const stars of [1, 2, 2, 4, 5, 5, 5]) {
    const { id: orderId } = await createDeliveredOrder({ seller, buyer });
    ratings.push({ orderId, stars });
  }

  await Promise.all(ratings.map(sendRating));

  expect(await getSellerProfile()).toMatchObject({ ratingAvg: 24 / 7, ratingCount: 7 });
});

it('allows a rating 7 days after the delivery', async () => {
  advanceClock(7 * DAY_MS);

  const response = await sendRating();

  expect(response.status).toBe(200);
});

it('refuses a rating after more than 7 days', async () => {
  advanceClock(7 * DAY_MS + 1);

  const response = await sendRating();

  expect(response.body.code).toBe('RATING_PERIOD_EXPIRED');
});

it('does not offer a rating after more than 7 days', async () => {
  advanceClock(7 * DAY_MS + 1);

  expect((await getOrder(buyer, order)).canRate).toBe(false);
});

it('refuses an order that is not delivered', async () => {
  const activeOrder = await createOnTheWayOrder({ seller, buyer });

  const response = await sendRating({ orderId: activeOrder.id });

  expect(response.body.code).toBe('INVALID_ORDER_STATUS');
});

it("refuses another buyer's order", async () => {
  const otherOrder = await createDeliveredOrder({ seller });

  const response = await sendRating({ orderId: otherOrder.id });

  expect(response.body.code).toBe('NOT_FOUND');
});

it("refuses the order's seller", async () => {
  const response = await seller.client.post('/ratings').send({ orderId: order.id, stars: 5 });

  expect(response.body.code).toBe('FORBIDDEN');
});

it.each([0, 6, 4.5])('refuses %d stars', async (stars) => {
  const response = await sendRating({ stars });

  expect(response.body.fieldErrors).toHaveProperty('stars');
});

it('refuses a comment over 300 characters', async () => {
  const response = await sendRating({ comment: 'a'.repeat(301) });

  expect(response.body.fieldErrors).toHaveProperty('comment');
});
