import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAcceptedOrder,
  createDeliveredOrder,
  createOnTheWayOrder,
  createPendingOrder,
  getOrder,
} from '../../../test/factories/orders.js';
import { createOnlineSeller, getStock } from '../../../test/factories/sellers.js';
import { createBuyer } from '../../../test/factories/users.js';
import { listNotificationKinds } from '../../../test/notifications.js';
import { dependencies } from '../../../test/testServer.js';
import { runInTransaction } from '../../db/transaction.js';
import { cancelOpenOrders, cancelPendingOffers } from './cancelOpenOrders.js';
import { listOpenOrders } from './openOrders.js';

let buyer;
let seller;

function cancelOffersOf(user) {
  return runInTransaction(dependencies, (transaction) =>
    cancelPendingOffers(transaction, [user.id]),
  );
}

function cancelOrdersOf(user) {
  return runInTransaction(dependencies, (transaction) => cancelOpenOrders(transaction, user));
}

beforeEach(async () => {
  buyer = await createBuyer();
  seller = await createOnlineSeller({ stock: 5 });
});

describe('cancelPendingOffers', () => {
  it('cancels an offer as seller_unavailable', async () => {
    const order = await createPendingOrder({ seller, buyer });

    await cancelOffersOf(seller);

    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'system',
      cancelReason: 'seller_unavailable',
    });
  });

  it('notifies the buyer', async () => {
    await createPendingOrder({ seller, buyer });

    await cancelOffersOf(seller);

    expect(await listNotificationKinds(buyer)).toEqual(['order_declined']);
  });

  it('leaves an active order unchanged', async () => {
    const order = await createAcceptedOrder({ seller, buyer });

    await cancelOffersOf(seller);

    expect((await getOrder(buyer, order)).status).toBe('accepted');
  });

  it("leaves another seller's offer unchanged", async () => {
    const order = await createPendingOrder({ buyer });

    await cancelOffersOf(seller);

    expect((await getOrder(buyer, order)).status).toBe('pending');
  });
});

describe('cancelOpenOrders', () => {
  it("cancels a buyer's open orders with every seller", async () => {
    await createPendingOrder({ buyer });
    await createAcceptedOrder({ buyer });
    await createOnTheWayOrder({ buyer });

    await cancelOrdersOf(buyer);

    expect(await listOpenOrders(dependencies, buyer)).toEqual([]);
  });

  it.each(['buyer', 'seller'])("restores the stock of a %s's active order", async (role) => {
    await createAcceptedOrder({ seller, buyer, qty: 2 });

    await cancelOrdersOf({ buyer, seller }[role]);

    expect(await getStock(seller.item)).toBe(5);
  });

  it("notifies the buyer of a seller's active order", async () => {
    await createAcceptedOrder({ seller, buyer });

    await cancelOrdersOf(seller);

    expect(await listNotificationKinds(buyer)).toContain('order_cancelled_by_seller');
  });

  it("notifies the seller of a buyer's order", async () => {
    await createAcceptedOrder({ seller, buyer });

    await cancelOrdersOf(buyer);

    expect(await listNotificationKinds(seller)).toContain('order_cancelled_by_buyer');
  });

  it('leaves a delivered order unchanged', async () => {
    const order = await createDeliveredOrder({ seller, buyer });

    await cancelOrdersOf(seller);

    expect((await getOrder(buyer, order)).status).toBe('delivered');
  });

  it("leaves another buyer's order unchanged", async () => {
    await createPendingOrder({ seller, buyer });
    const otherOrder = await createPendingOrder({ seller });

    await cancelOrdersOf(buyer);

    expect((await getOrder(seller, otherOrder)).status).toBe('pending');
  });
});
