import { beforeEach, expect, it } from 'vitest';
import { collectEvents, getPayloads } from '../../../test/events.js';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  createPendingOrder,
  deliverOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller, updateCatalogItem } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { listNotificationKinds } from '../../../test/notifications.js';

let buyer;
let seller;

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller();
});

it('emits every status to the buyer with an increasing version', async () => {
  const events = await collectEvents(buyer, () => createDeliveredOrder({ seller, buyer }));

  const updates = getPayloads(events, 'order:update').toSorted((a, b) => a.version - b.version);
  expect(updates).toMatchObject([
    { version: 1, status: 'pending' },
    { version: 2, status: 'accepted' },
    { version: 3, status: 'on_the_way' },
    { version: 4, status: 'delivered' },
  ]);
});

it.each(['buyer', 'seller'])('emits the order as the %s may see it', async (role) => {
  const user = { buyer, seller }[role];
  const order = await createOnTheWayOrder({ seller, buyer });

  const events = await collectEvents(user, () => deliverOrder(seller, order));

  expect(getPayloads(events, 'order:update')).toEqual([await getOrder(user, order)]);
});

it('emits no event to a third user', async () => {
  const otherBuyer = await createBuyer();

  const events = await collectEvents(otherBuyer, () => createDeliveredOrder({ seller, buyer }));

  expect(events).toEqual([]);
});

it('emits no update for an accept that was rolled back', async () => {
  const order = await createPendingOrder({ seller, buyer });
  await updateCatalogItem(seller.item, { stock: 0 });

  const events = await collectEvents(seller, () =>
    seller.client.post(`/orders/${order.id}/accept`),
  );

  expect(getPayloads(events, 'order:update')).toEqual([]);
});

it('emits a new version of a rated order', async () => {
  const order = await createDeliveredOrder({ seller, buyer });

  const events = await collectEvents(buyer, () =>
    buyer.client.post('/ratings').send({ orderId: order.id, stars: 4 }),
  );

  expect(getPayloads(events, 'order:update')).toMatchObject([
    { version: order.version + 1, rating: { stars: 4 } },
  ]);
});

it('emits no update of a rated order to the seller', async () => {
  const order = await createDeliveredOrder({ seller, buyer });

  const events = await collectEvents(seller, () =>
    buyer.client.post('/ratings').send({ orderId: order.id, stars: 1 }).expect(200),
  );

  expect(getPayloads(events, 'order:update')).toEqual([]);
});

it('notifies the seller of an offer, with the order as refId', async () => {
  const order = await createPendingOrder({ seller, buyer });

  const { body: inbox } = await seller.client.get('/notifications');

  expect(inbox.items).toMatchObject([{ type: 'new_order', refId: order.id }]);
});

it('notifies the buyer of each step of a delivery', async () => {
  await createDeliveredOrder({ seller, buyer });

  expect(await listNotificationKinds(buyer)).toEqual([
    'order_delivered',
    'order_on_the_way',
    'order_accepted',
  ]);
});

it('notifies the buyer of a decline', async () => {
  const order = await createPendingOrder({ seller, buyer });

  await seller.client.post(`/orders/${order.id}/decline`);

  expect(await listNotificationKinds(buyer)).toEqual(['order_declined']);
});

it("notifies the buyer of the seller's cancellation", async () => {
  const order = await createAcceptedOrder({ seller, buyer });

  await seller.client.post(`/orders/${order.id}/cancel`).send({ reason: 'vehicle_problem' });

  expect(await listNotificationKinds(buyer)).toContain('order_cancelled_by_seller');
});

it("notifies the seller of the buyer's cancellation", async () => {
  const order = await createPendingOrder({ seller, buyer });

  await buyer.client.post(`/orders/${order.id}/cancel`);

  expect(await listNotificationKinds(seller)).toContain('order_cancelled_by_buyer');
});
