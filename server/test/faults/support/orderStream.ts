// Buyer and seller pairs that place, accept and end orders until the server process fails.
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { orders } from '../../../src/db/schema/orders.js';
import { WAIT_OPTIONS } from '../../backends.js';
import { runConcurrently } from '../../concurrency.js';
import { deliverOrder, placeOrder } from '../../factories/orders.js';
import { createOnlineSeller, getStock } from '../../factories/sellers.js';
import { createBuyer } from '../../factories/users.js';
import { db } from '../../testServer.js';
import { bindUser } from './serverProcess.js';

const PAIR_COUNT = 6;
const ORDER_COUNT_BEFORE_FAULT = 18;
const INITIAL_STOCK = 9000;
const QTY = 2;

/**
 * Calls `injectFault` while every pair is sending requests. A pair stops at its first failure,
 * which is returned in `errors`.
 */
export async function runOrderStream(server, injectFault) {
  const pairs = await runConcurrently(PAIR_COUNT, async () => ({
    buyer: bindUser(await createBuyer(), server),
    seller: bindUser(await createOnlineSeller({ stock: INITIAL_STOCK }), server),
  }));
  const placements = [];
  const errors = pairs.map((pair) => repeatOrders(pair, placements).catch((error) => error));

  await vi.waitUntil(() => placements.length >= ORDER_COUNT_BEFORE_FAULT, WAIT_OPTIONS);
  await injectFault();
  return { pairs, placements, errors: await Promise.all(errors) };
}

/** Appends each attempt to `placements`, and sets its `orderId` when the server acknowledges it. */
async function repeatOrders({ buyer, seller }, placements) {
  for (let index = 0; ; index += 1) {
    const placement = { request: { buyer, seller, qty: QTY, idempotencyKey: randomUUID() } };
    placements.push(placement);
    const { body: order } = await placeOrder(placement.request).expect(assertSuccess);
    placement.orderId = order.id;

    const sendAction = (action: string, body = {}) =>
      seller.client.post(`/orders/${order.id}/${action}`).send(body).expect(assertSuccess);
    await sendAction('accept');
    await sendAction('pickup');
    if (index % 2 === 0) assertSuccess(await deliverOrder(seller, order));
    else await sendAction('cancel', { reason: 'buyer_absent' });
  }
}

function assertSuccess(response) {
  if (response.error) throw response.error;
}

/** Sends every placement again with its Idempotency-Key, as the app does after a lost response. */
export async function retryPlacements({ placements }, server) {
  for (const { request } of placements) {
    await placeOrder({ ...request, buyer: bindUser(request.buyer, server) }).expect(200);
  }
}

export async function listStoredOrderIds() {
  return (await db.select().from(orders)).map((order) => order.id);
}

export function listStocks({ pairs }) {
  return Promise.all(pairs.map(({ seller }) => getStock(seller.item)));
}

/** Each seller's initial stock, less the units of their accepted orders that were not cancelled. */
export async function calculateExpectedStocks({ pairs }) {
  const soldOrders = (await db.select().from(orders)).filter(
    (order) => order.acceptedAt && order.status !== 'cancelled',
  );
  return pairs.map(({ seller }) => {
    const orderCount = soldOrders.filter((order) => order.sellerId === seller.id).length;
    return INITIAL_STOCK - QTY * orderCount;
  });
}
