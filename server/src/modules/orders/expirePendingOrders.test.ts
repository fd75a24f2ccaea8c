import { beforeEach, describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createPendingOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import {
  createOnlineSeller,
  setSellerOnline,
  updateSellerProfile,
} from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { listNotificationKinds } from '../../../test/notifications.js';
import { advanceClock, clock, dependencies } from '../../../test/testServer.js';
import { HOUR_MS } from '../../utils/time.js';
import { expirePendingOrders } from './expirePendingOrders.js';

let buyer;
let seller;

/** Lets `offerCount` offers expire, one at a time, while the seller keeps sending pings. */
async function ignoreOffers(offerCount) {
  for (let index = 0; index < offerCount; index++) {
    await createPendingOrder({ seller, buyer });
    advanceClock(60_000);
    await expirePendingOrders(dependencies);
    await updateSellerProfile(seller, { lastSeenAt: clock.getNow() });
  }
}

async function isSellerOnline() {
  const { body: profile } = await seller.client.get('/sellers/me');
  return profile.online;
}

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller({ priceCents: 9_500 });
});

it('expires a cash order that is ignored for 60 seconds', async () => {
  const order = await createPendingOrder({
    seller,
    buyer,
    paymentMethod: 'cash',
    changeForCents: 10_000,
  });
  advanceClock(60_000);

  await expirePendingOrders(dependencies);

  expect((await getOrder(buyer, order)).status).toBe('expired');
});

it('notifies the buyer of the expiry', async () => {
  await ignoreOffers(1);

  expect(await listNotificationKinds(buyer)).toEqual(['order_expired']);
});

it('notifies the seller of the missed offer', async () => {
  await ignoreOffers(1);

  expect(await listNotificationKinds(seller)).toEqual(['offer_expired', 'new_offer']);
});

it('leaves an offer pending 1 ms before its deadline', async () => {
  const order = await createPendingOrder({ seller, buyer });
  advanceClock(59_999);

  await expirePendingOrders(dependencies);

  expect((await getOrder(buyer, order)).status).toBe('pending');
});

it('leaves an accepted order unchanged', async () => {
  const order = await createAcceptedOrder({ seller, buyer });
  advanceClock(60_000);

  await expirePendingOrders(dependencies);

  expect((await getOrder(buyer, order)).status).toBe('accepted');
});

it('ends the order at its deadline when the job runs late', async () => {
  const order = await createPendingOrder({ seller, buyer });
  advanceClock(HOUR_MS);

  await expirePendingOrders(dependencies);

  expect((await getOrder(buyer, order)).endedAt).toBe(order.expiresAt);
});

it('expires each offer once when the job runs on several instances', async () => {
  await runConcurrently(2, () => createPendingOrder({ buyer }));
  advanceClock(60_000);

  await runConcurrently(4, () => expirePendingOrders(dependencies));

  expect(await listNotificationKinds(buyer)).toEqual(['order_expired', 'order_expired']);
});

describe('consecutive expired offers', () => {
  it('leave the seller online after two', async () => {
    await ignoreOffers(2);

    expect(await isSellerOnline()).toBe(true);
  });

  it('take the seller offline after three', async () => {
    await ignoreOffers(3);

    expect(await isSellerOnline()).toBe(false);
  });

  it('notify the seller after three', async () => {
    await ignoreOffers(3);

    expect(await listNotificationKinds(seller)).toContain('offline_missed_offers');
  });

  it('are counted from zero after a decline', async () => {
    await ignoreOffers(2);
    const order = await createPendingOrder({ seller, buyer });
    await seller.client.post(`/orders/${order.id}/decline`);

    await ignoreOffers(2);

    expect(await isSellerOnline()).toBe(true);
  });

  it('are counted from zero after an accept', async () => {
    await ignoreOffers(2);
    await createDeliveredOrder({ seller, buyer });

    await ignoreOffers(2);

    expect(await isSellerOnline()).toBe(true);
  });

  it('are counted from zero after the seller was taken offline', async () => {
    await ignoreOffers(3);
    await setSellerOnline(seller);

    await ignoreOffers(2);

    expect(await isSellerOnline()).toBe(true);
  });
});
