import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  deliverOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { advanceClock, anonymousClient, clock, db } from '../../../test/testServer.js';
import { photos } from '../../db/schema/photos.js';
import { MINUTE_MS } from '../../utils/time.js';

let buyer;
let seller;

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller();
});

it('puts an accepted order on the way at pickup', async () => {
  const order = await createAcceptedOrder({ seller, buyer });
  advanceClock(MINUTE_MS);

  const response = await seller.client.post(`/orders/${order.id}/pickup`);

  expect(response.body).toMatchObject({
    status: 'on_the_way',
    pickedUpAt: clock.getNow().toISOString(),
  });
});

it('refuses a delivery without a proof photo', async () => {
  const order = await createOnTheWayOrder({ seller, buyer });

  const response = await seller.client.post(`/orders/${order.id}/deliver`);

  expect(response.body.fieldErrors).toEqual({ proof: 'Expected a file' });
});

it('refuses a proof that is not an image', async () => {
  const order = await createOnTheWayOrder({ seller, buyer });

  const response = await seller.client
    .post(`/orders/${order.id}/deliver`)
    .attach('proof', Buffer.from('plain text'), 'proof.jpg');

  expect(response.body.code).toBe('INVALID_IMAGE');
});

it('records the delivery and the payment with a proof photo', async () => {
  const order = await createOnTheWayOrder({ seller, buyer });
  advanceClock(MINUTE_MS);

  const response = await deliverOrder(seller, order);

  expect(response.body).toMatchObject({
    status: 'delivered',
    deliveredAt: clock.getNow().toISOString(),
    paymentReceived: true,
  });
});

it('returns the unchanged order when a delivery is repeated', async () => {
  const order = await createDeliveredOrder({ seller, buyer });

  const response = await deliverOrder(seller, order);

  expect(response.body).toEqual(order);
});

it('stores one photo for concurrent deliveries', async () => {
  const order = await createOnTheWayOrder({ seller, buyer });

  await runConcurrently(5, () => deliverOrder(seller, order));

  expect(await db.$count(photos)).toBe(1);
});

it('stores no photo for a refused delivery', async () => {
  const order = await createAcceptedOrder({ seller, buyer });

  await deliverOrder(seller, order);

  expect(await db.$count(photos)).toBe(0);
});

it.each(['buyer', 'seller'])('serves the proof photo to the %s', async (role) => {
  const user = { buyer, seller }[role];
  const { proofPath } = await getOrder(user, await createDeliveredOrder({ seller, buyer }));

  const response = await user.client.get(proofPath).expect('Content-Type', 'image/jpeg');

  expect((await sharp(response.body).metadata()).format).toBe('jpeg');
});

it('refuses the proof photo without a token', async () => {
  const order = await createDeliveredOrder({ seller, buyer });

  const response = await anonymousClient.get(order.proofPath);

  expect(response.body.code).toBe('UNAUTHENTICATED');
});

it('has no proof photo before the delivery', async () => {
  const order = await createOnTheWayOrder({ seller, buyer });

  const response = await buyer.client.get(`/orders/${order.id}/proof`);

  expect(response.body.code).toBe('NOT_FOUND');
});
