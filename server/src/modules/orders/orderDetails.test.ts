import { describe, expect, it } from 'vitest';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  createPendingOrder,
  deliverOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';

describe.each([
  ['buyer', createBuyer],
  ['seller', createOnlineSeller],
])('another %s', (_role, createUser) => {
  it('does not receive the order', async () => {
    const order = await createAcceptedOrder();
    const otherUser = await createUser();

    const response = await otherUser.client.get(`/orders/${order.id}`);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('does not receive the order in their history', async () => {
    await createAcceptedOrder();
    const otherUser = await createUser();

    const response = await otherUser.client.get('/orders');

    expect(response.body.items).toEqual([]);
  });

  it('does not receive the proof photo', async () => {
    const order = await createDeliveredOrder();
    const otherUser = await createUser();

    const response = await otherUser.client.get(order.proofPath);

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('cannot cancel the order', async () => {
    const order = await createPendingOrder();
    const otherUser = await createUser();

    const response = await otherUser.client
      .post(`/orders/${order.id}/cancel`)
      .send({ reason: 'buyer_request' });

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

it.each(['accept', 'decline', 'pickup'])('refuses %s from another seller', async (action) => {
  const order = await createPendingOrder();
  const otherSeller = await createOnlineSeller();

  const response = await otherSeller.client.post(`/orders/${order.id}/${action}`);

  expect(response.body.code).toBe('NOT_FOUND');
});

it('refuses deliver from another seller', async () => {
  const order = await createOnTheWayOrder();

  const response = await deliverOrder(await createOnlineSeller(), order);

  expect(response.body.code).toBe('NOT_FOUND');
});
