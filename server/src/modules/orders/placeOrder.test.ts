import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { countOutcomes, runConcurrently } from '../../../test/concurrency.js';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createPendingOrder,
  placeOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller, updateSellerProfile } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { listNotificationKinds } from '../../../test/notifications.js';
import { advanceClock, clock, dependencies } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/time.js';
import { placeOrder as placeOrderWithoutHttp } from './placeOrder.js';

let buyer;
let seller;

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller({ distanceKm: 1.234 });
});

describe('a new order', () => {
  it('is pending and expires 60 seconds later', async () => {
    const { body: order } = await placeOrder({ seller, buyer });

    expect(order.status).toBe('pending');
    expect(Date.parse(order.expiresAt) - Date.parse(order.serverTime)).toBe(60_000);
  });

  it("holds the seller's distance rounded to 0.1 km", async () => {
    const { body: order } = await placeOrder({ seller, buyer });

    expect(order.distanceKm).toBe(1.2);
  });

  it('is refused while a deletion request is pending', async () => {
    const deletingBuyer = await createBuyer({ deletionRequestedAt: clock.getNow() });

    const response = await placeOrder({ seller, buyer: deletingBuyer });

    expect(response.body.code).toBe('FORBIDDEN');
  });

  it("is refused for another buyer's address", async () => {
    const otherBuyer = await createBuyer();

    const response = await placeOrder({ seller, buyer, addressId: otherBuyer.address.id });

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('is refused for a buyer who was suspended after the request was authenticated', async () => {
    const suspendedBuyer = await createBuyer({ suspendedAt: clock.getNow() });
    const request = { buyerId: suspendedBuyer.id, idempotencyKey: 'checkout-1', input: {} };

    const placement = placeOrderWithoutHttp(dependencies, request);

    await expect(placement).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
  });
});

describe("the seller's availability", () => {
  it('refuses an unknown seller', async () => {
    const response = await placeOrder({ seller, buyer, sellerId: randomUUID() });

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('refuses an offline seller', async () => {
    await updateSellerProfile(seller, { online: false });

    const response = await placeOrder({ seller, buyer });

    expect(response.body.code).toBe('SELLER_OFFLINE');
  });

  it('refuses a seller whose last ping is 2 minutes old', async () => {
    advanceClock(2 * MINUTE_MS);

    const response = await placeOrder({ seller, buyer });

    expect(response.body.code).toBe('SELLER_OFFLINE');
  });

  it('refuses a seller with an active order', async () => {
    await createAcceptedOrder({ seller });

    const response = await placeOrder({ seller, buyer });

    expect(response.body.code).toBe('SELLER_BUSY');
  });

  it('allows a seller with another pending offer', async () => {
    await createPendingOrder({ seller });

    const response = await placeOrder({ seller, buyer });

    expect(response.body.status).toBe('pending');
  });
});

describe('the open order limit', () => {
  it('allows 3 of 6 concurrent orders to different sellers', async () => {
    const sellers = await runConcurrently(6, () => createOnlineSeller());

    const responses = await Promise.all(sellers.map((seller) => placeOrder({ seller, buyer })));

    expect(countOutcomes(responses)).toEqual({ OK: 3, OPEN_ORDER_LIMIT_REACHED: 3 });
  });

  it('counts active orders', async () => {
    await runConcurrently(3, () => createAcceptedOrder({ buyer }));

    const response = await placeOrder({ seller, buyer });

    expect(response.body.code).toBe('OPEN_ORDER_LIMIT_REACHED');
  });

  it('does not count ended orders', async () => {
    await runConcurrently(3, () => createDeliveredOrder({ buyer }));

    const response = await placeOrder({ seller, buyer });

    expect(response.body.status).toBe('pending');
  });
});

describe('the Idempotency-Key', () => {
  const idempotencyKey = 'checkout-1';

  it('creates one order from 20 concurrent requests', async () => {
    const orders = await runConcurrently(20, () =>
      createPendingOrder({ seller, buyer, idempotencyKey }),
    );

    const { body: history } = await buyer.client.get('/orders');
    expect(history.items).toHaveLength(1);
    expect(new Set(orders.map((order) => order.id))).toEqual(new Set([history.items[0].id]));
  });

  it('returns the original order although accepting it made the seller busy', async () => {
    const order = await createAcceptedOrder({ seller, buyer, idempotencyKey });

    const response = await placeOrder({ seller, buyer, idempotencyKey });

    expect(response.body).toMatchObject({ id: order.id, status: 'accepted' });
  });

  it("identifies its order in the buyer's history", async () => {
    await createPendingOrder({ seller, buyer, idempotencyKey });

    const { body: history } = await buyer.client.get('/orders');

    expect(history.items).toMatchObject([{ idempotencyKey }]);
  });

  it('does not notify the seller of a retry', async () => {
    await createPendingOrder({ seller, buyer, idempotencyKey });

    await placeOrder({ seller, buyer, idempotencyKey });

    expect(await listNotificationKinds(seller)).toEqual(['new_offer']);
  });

  it('is refused with a different body', async () => {
    await createPendingOrder({ seller, buyer, idempotencyKey, qty: 1 });

    const response = await placeOrder({ seller, buyer, idempotencyKey, qty: 2 });

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it('stays usable after a refused request', async () => {
    await placeOrder({ seller, buyer, idempotencyKey, expectedSubtotalCents: 1 }).expect(409);

    const response = await placeOrder({ seller, buyer, idempotencyKey });

    expect(response.body.status).toBe('pending');
  });

  it('is scoped to the buyer', async () => {
    await createPendingOrder({ seller, idempotencyKey });

    const response = await placeOrder({ seller, buyer, idempotencyKey });

    expect(response.body.buyerId).toBe(buyer.id);
  });
});
