import { beforeEach, describe, expect, it } from 'vitest';
import { waitUntilBlocked } from '../../../test/backends.js';
import { collectEvents, getPayloads } from '../../../test/events.js';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  createPendingOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import {
  createOnlineSeller,
  getSellerRow,
  listNearbySellers,
  sendPing,
} from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { advanceClock, applicationName, clock, dependencies } from '../../../test/testServer.js';
import { runInTransaction } from '../../db/transaction.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { cancelOpenOrders } from '../orders/cancelOpenOrders.js';

let seller;
let buyer;

beforeEach(async () => {
  seller = await createOnlineSeller();
  buyer = await createBuyer();
});

/** Sends a ping from `seller` and returns the `ping` payloads that `user` receives. */
async function collectPings(user, pingOptions = {}) {
  const events = await collectEvents(user, () => sendPing(seller, pingOptions).expect(200));
  return getPayloads(events, 'ping');
}

describe('presence', () => {
  it('moves the seller in the nearby list', async () => {
    await sendPing(seller, { distanceKm: 2.5 });

    expect(await listNearbySellers()).toMatchObject([{ distanceKm: 2.5 }]);
  });

  it('lists the seller again after a gap in pings', async () => {
    advanceClock(10 * MINUTE_MS);

    await sendPing(seller);

    expect(await listNearbySellers()).toMatchObject([{ id: seller.id }]);
  });

  it('does not put an offline seller online', async () => {
    await seller.client.put('/sellers/me/availability').send({ online: false });

    const { body } = await sendPing(seller);

    expect(body.online).toBe(false);
  });

  it("records the server's time instead of the phone's", async () => {
    advanceClock(MINUTE_MS);

    await sendPing(seller, { at: '2035-01-01T00:00:00-03:00' });

    expect((await getSellerRow(seller)).lastSeenAt).toEqual(clock.getNow());
  });
});

describe('the response', () => {
  it('holds the pending offers, oldest first', async () => {
    const olderOffer = await createPendingOrder({ seller });
    const newerOffer = await createPendingOrder({ seller });

    const { body } = await sendPing(seller);

    expect(body.pendingOffers).toMatchObject([{ id: olderOffer.id }, { id: newerOffer.id }]);
  });

  it("shows only the district of an offer's buyer", async () => {
    await createPendingOrder({ seller });

    const [offer] = (await sendPing(seller)).body.pendingOffers;

    expect(offer.buyer).toBeNull();
    expect(offer.addressSnapshot).toEqual({
      district: 'Bom Fim',
      city: 'Porto Alegre',
      state: 'RS',
    });
  });

  it('omits an overdue offer before the expiry job has run', async () => {
    await createPendingOrder({ seller });
    advanceClock(60 * SECOND_MS);

    expect((await sendPing(seller)).body.pendingOffers).toEqual([]);
  });

  it('holds the id of the active order', async () => {
    const order = await createAcceptedOrder({ seller });

    expect((await sendPing(seller)).body.activeOrderId).toBe(order.id);
  });

  it("holds the distance to the active order's address", async () => {
    await createAcceptedOrder({ seller });

    const { body } = await sendPing(seller, { distanceKm: 0.4 });

    expect(body.orderPing.distanceKm).toBe(0.4);
  });

  it('omits an order that ended while the ping waited for a lock', async () => {
    await createAcceptedOrder({ seller });

    const { pendingResponse } = await runInTransaction(dependencies, async (transaction) => {
      await cancelOpenOrders(transaction, seller);
      const pendingResponse = Promise.resolve(sendPing(seller));
      await waitUntilBlocked({ applicationName });
      return { pendingResponse };
    });

    expect((await pendingResponse).body.activeOrderId).toBeNull();
  });
});

describe('tracking', () => {
  it('sends the exact position, distance and estimate to the buyer of the active order', async () => {
    const order = await createOnTheWayOrder({ seller, buyer });
    const position = { lat: -30.028765, lng: -51.204321, heading: 225 };

    const pings = await collectPings(buyer, position);

    const at = clock.getNow().toISOString();
    expect(pings).toEqual([{ orderId: order.id, ...position, at, distanceKm: 0.8, etaMinutes: 3 }]);
  });

  it('continues when the seller goes offline during the delivery', async () => {
    await createOnTheWayOrder({ seller, buyer });
    await seller.client.put('/sellers/me/availability').send({ online: false });

    expect(await collectPings(buyer)).toHaveLength(1);
  });

  it.each([-1, null, undefined])('reads heading=%s as unknown', async (heading) => {
    await createAcceptedOrder({ seller, buyer });

    expect(await collectPings(buyer, { heading })).toMatchObject([{ heading: null }]);
  });

  it('keeps the latest ping on the order', async () => {
    const order = await createOnTheWayOrder({ seller, buyer });
    await sendPing(seller, { distanceKm: 0.9 });

    await sendPing(seller, { distanceKm: 0.4 });

    expect((await getOrder(buyer, order)).lastPing.distanceKm).toBe(0.4);
  });

  it('sends nothing to the buyer of a pending order', async () => {
    await createPendingOrder({ seller, buyer });

    expect(await collectPings(buyer)).toEqual([]);
  });

  it('sends nothing after the order was delivered', async () => {
    await createDeliveredOrder({ seller, buyer });

    expect(await collectPings(buyer)).toEqual([]);
  });

  it('sends nothing to another buyer', async () => {
    await createOnTheWayOrder({ seller, buyer });

    expect(await collectPings(await createBuyer())).toEqual([]);
  });
});

it.each([
  ['lat', 91],
  ['lng', '-51.2'],
  ['heading', 361],
  ['at', 'yesterday'],
])('refuses %s=%j', async (field, value) => {
  const { body } = await sendPing(seller, { [field]: value });

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});
