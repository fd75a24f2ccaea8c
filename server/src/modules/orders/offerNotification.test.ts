import { beforeEach, expect, it } from 'vitest';
import { createPendingOrder } from '../../../test/factories/orders.js';
import { createOnlineSeller } from '../../../test/factories/sellers.js';
import { advanceClock, dependencies } from '../../../test/testServer.js';
import { expirePendingOrders } from './expirePendingOrders.js';

let seller;
let offer;

async function listUnreadNotifications() {
  const { body } = await seller.client.get('/notifications').expect(200);
  return body.items.filter(({ read }) => !read);
}

beforeEach(async () => {
  seller = await createOnlineSeller();
  offer = await createPendingOrder({ seller });
});

it.each(['accept', 'decline'])("marks an offer's notification as read on %s", async (answer) => {
  await seller.client.post(`/orders/${offer.id}/${answer}`).expect(200);

  expect(await listUnreadNotifications()).toEqual([]);
});

it("keeps another pending offer's notification unread", async () => {
  const otherOffer = await createPendingOrder({ seller });

  await seller.client.post(`/orders/${offer.id}/decline`).expect(200);

  expect(await listUnreadNotifications()).toMatchObject([{ refId: otherOffer.id }]);
});

it('leaves one unread notification for an expired offer', async () => {
  advanceClock(60_000);

  await expirePendingOrders(dependencies);

  expect(await listUnreadNotifications()).toMatchObject([{ kind: 'offer_expired' }]);
});
