import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAcceptedOrder,
  createOnTheWayOrder,
  createPendingOrder,
  deliverOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import {
  createCatalogItem,
  createOnlineSeller,
  getStock,
  sendPing,
} from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { advanceClock, clock } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/time.js';

let buyer;
let seller;

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller({ stock: 5 });
});

describe("a buyer's cancellation of a pending order", () => {
  it('ends the order as buyer_request', async () => {
    const order = await createPendingOrder({ seller, buyer });

    const response = await buyer.client.post(`/orders/${order.id}/cancel`);

    expect(response.body).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'buyer',
      cancelReason: 'buyer_request',
      endedAt: clock.getNow().toISOString(),
    });
  });

  it('leaves the stock unchanged', async () => {
    const order = await createPendingOrder({ seller, buyer, qty: 2 });

    await buyer.client.post(`/orders/${order.id}/cancel`).expect(200);

    expect(await getStock(seller.item)).toBe(5);
  });
});

describe("a buyer's cancellation of an active order", () => {
  let order;

  beforeEach(async () => {
    order = await createOnTheWayOrder({ seller, buyer, qty: 2 });
  });

  it('is refused until 10 minutes after the last ping', async () => {
    advanceClock(5 * MINUTE_MS);
    await sendPing(seller).expect(200);
    advanceClock(10 * MINUTE_MS - 1);

    const response = await buyer.client.post(`/orders/${order.id}/cancel`);

    expect(response.body.code).toBe('INVALID_ORDER_STATUS');
  });

  it('is seller_unresponsive after 10 minutes without a ping', async () => {
    advanceClock(10 * MINUTE_MS);

    const response = await buyer.client.post(`/orders/${order.id}/cancel`);

    expect(response.body.cancelReason).toBe('seller_unresponsive');
  });

  it('is refused until 45 minutes after acceptance while pings arrive', async () => {
    advanceClock(45 * MINUTE_MS - 1);
    await sendPing(seller).expect(200);

    const response = await buyer.client.post(`/orders/${order.id}/cancel`);

    expect(response.body.code).toBe('INVALID_ORDER_STATUS');
  });

  it('is seller_unresponsive 45 minutes after acceptance although pings arrive', async () => {
    advanceClock(45 * MINUTE_MS);
    await sendPing(seller).expect(200);

    const response = await buyer.client.post(`/orders/${order.id}/cancel`);

    expect(response.body.cancelReason).toBe('seller_unresponsive');
  });

  it('restores the stock', async () => {
    advanceClock(10 * MINUTE_MS);

    await buyer.client.post(`/orders/${order.id}/cancel`);

    expect(await getStock(seller.item)).toBe(5);
  });

  it('is refused once the order was delivered', async () => {
    advanceClock(45 * MINUTE_MS);
    await deliverOrder(seller, order);

    const response = await buyer.client.post(`/orders/${order.id}/cancel`);

    expect(response.body.code).toBe('INVALID_ORDER_STATUS');
  });
});

describe("a seller's cancellation", () => {
  it.each([
    'buyer_request',
    'buyer_absent',
    'address_not_found',
    'no_empty_container',
    'payment_failed',
    'out_of_stock',
    'vehicle_problem',
  ])('records the reason %s', async (reason) => {
    const order = await createAcceptedOrder({ seller, buyer });

    const response = await seller.client.post(`/orders/${order.id}/cancel`).send({ reason });

    expect(response.body).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'seller',
      cancelReason: reason,
    });
  });

  it('shows the buyer the note of reason=other', async () => {
    const order = await createAcceptedOrder({ seller, buyer });

    await seller.client
      .post(`/orders/${order.id}/cancel`)
      .send({ reason: 'other', note: 'Rua alagada' });

    expect((await getOrder(buyer, order)).cancelNote).toBe('Rua alagada');
  });

  it('restores the stock of every line', async () => {
    const water = await createCatalogItem(seller, { category: 'water', stock: 8 });
    const lines = [
      { item: seller.item, qty: 2 },
      { item: water, qty: 3 },
    ];
    const order = await createOnTheWayOrder({ seller, buyer, lines });

    await seller.client.post(`/orders/${order.id}/cancel`).send({ reason: 'buyer_absent' });

    expect([await getStock(seller.item), await getStock(water)]).toEqual([5, 8]);
  });

  it('succeeds although an item was deleted after acceptance', async () => {
    const order = await createAcceptedOrder({ seller, buyer });
    await seller.client.delete(`/catalog/${seller.item.id}`);

    const response = await seller.client
      .post(`/orders/${order.id}/cancel`)
      .send({ reason: 'out_of_stock' });

    expect(response.body.status).toBe('cancelled');
  });
});
